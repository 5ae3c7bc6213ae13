import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '../../contracts/viewerLimits';
import { postToHost } from '../host';
import type { DocumentModel, DocumentView } from '../types';
import { accumulateSizes, clampNumber, findFirstIndex } from '../utilities';
import { addPinchGesture } from './pinchGesture';
import { SectionList } from './sectionList';

const PLACEHOLDER_HEIGHT = 1200;

type SectionFactory = (sectionIndex: number) => Promise<HTMLElement> | HTMLElement;

interface FlowContent extends Pick<DocumentModel, 'getParagraphs' | 'getOutline'> {
  /** The relative length of each section, for the percentage. */
  sectionWeights: number[];
  createSection: SectionFactory;
}

/** Returns a list of sections that wrap to the width of the screen. A pinch changes the text size. */
export function createFlowList(
  container: HTMLElement,
  sectionCount: number,
  createSection: SectionFactory,
  onMove: () => void,
): SectionList {
  const list = new SectionList(container, {
    className: 'flow',
    sectionCount,
    onMove,
    sizePlaceholder: element => (element.style.height = `${PLACEHOLDER_HEIGHT}px`),
    async mountSection(element, sectionIndex, signal) {
      const content = await createSection(sectionIndex);
      signal.throwIfAborted();
      signal.addEventListener('abort', () => (element.style.height = `${element.getBoundingClientRect().height}px`));
      element.replaceChildren(content);
      element.style.height = '';
      return { root: content.shadowRoot ?? content };
    },
  });

  const { style } = document.documentElement;
  const getTextScale = (): number => Number(style.getPropertyValue('--text-scale')) || 1;
  addPinchGesture(list.scroller, {
    onChange(factor) {
      const position = list.getPosition();
      style.setProperty('--text-scale', String(clampNumber(getTextScale() * factor, MIN_TEXT_SCALE, MAX_TEXT_SCALE)));
      void list.setPosition(position);
    },
    onEnd: () => postToHost({ type: 'textScaleChanged', textScale: getTextScale() }),
  });
  return list;
}

function createFlowView(
  { sectionWeights, createSection }: FlowContent,
  container: HTMLElement,
  onMove: () => void,
): DocumentView {
  const list = createFlowList(container, sectionWeights.length, createSection, onMove);
  const offsets = accumulateSizes(sectionWeights);
  const totalWeight = offsets.at(-1) || 1;
  return list.createView({
    getIndicator() {
      const { scrollHeight, clientHeight } = list.scroller;
      if (scrollHeight <= clientHeight) return null;
      const { sectionIndex, fraction } = list.getPosition(list.getScrollProgress() * clientHeight);
      const offset = offsets[sectionIndex]! + fraction * sectionWeights[sectionIndex]!;
      return { unit: 'percent', number: Math.round((100 * offset) / totalWeight), count: 100 };
    },
    goToNumber(percent) {
      const offset = (totalWeight * percent) / 100;
      const sectionIndex = findFirstIndex(sectionWeights.length, index => offsets[index + 1]! > offset);
      const fraction = (offset - offsets[sectionIndex]!) / sectionWeights[sectionIndex]!;
      return list.setPosition({ sectionIndex, fraction });
    },
  });
}

export function createFlowModel(content: FlowContent): DocumentModel {
  if (content.sectionWeights.length === 0) throw new Error('document has no sections');
  return {
    ...content,
    layout: 'flow',
    sectionCount: content.sectionWeights.length,
    createView: (container, onMove) => createFlowView(content, container, onMove),
  };
}
