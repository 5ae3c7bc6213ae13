import { applyCss } from './css';
import type { Properties } from './styles';
import { parseLength } from './xml';

const DEFAULT_TAB_DISTANCE = 47;

interface TabSettings {
  tabStops: Properties[];
  defaultDistance?: string;
  /** The point from which positions are measured, relative to the paragraph. */
  origin: number;
}

const settingsByParagraph = new WeakMap<Element, TabSettings>();

export function setTabStops(paragraph: HTMLElement, settings: TabSettings): void {
  if (!paragraph.querySelector('.odf-tab')) return;
  paragraph.classList.add('odf-tabbed');
  settingsByParagraph.set(paragraph, settings);
}

/** Returns the width that moves the text after `tab` to the next tab stop. */
function measureTab(paragraph: Element, tab: Element, nextTab?: Element): { width: number; hasLeader: boolean } {
  const { tabStops, defaultDistance, origin } = settingsByParagraph.get(paragraph)!;
  const bounds = paragraph.getBoundingClientRect();
  const x = tab.getBoundingClientRect().x - bounds.x;
  const getPosition = ({ position }: Properties): number => origin + (parseLength(position) ?? 0);
  // A hanging indent ends at an implicit tab stop.
  const tabStop = tabStops.find(stop => getPosition(stop) > x + 1 && (x > -1 || getPosition(stop) < 0));
  const distance = parseLength(defaultDistance) || DEFAULT_TAB_DISTANCE;
  const position = tabStop ? getPosition(tabStop) : Math.max(0, Math.ceil((x + 1) / distance) * distance);
  const segment = new Range();
  segment.selectNodeContents(paragraph);
  segment.setStartAfter(tab);
  if (nextTab) segment.setEndBefore(nextTab);
  const alignedFraction =
    tabStop?.type === 'center' ? 0.5 : Number(tabStop?.type === 'right' || tabStop?.type === 'char');
  return {
    width: Math.max(
      2,
      Math.min(position, bounds.width - 1) - x - alignedFraction * segment.getBoundingClientRect().width,
    ),
    hasLeader: Boolean(tabStop?.['leader-text']?.trim()),
  };
}

/** Sizes the tabs under `root` by measurement, since CSS has no tab stops. It takes one layout per tab of a paragraph. */
export function layOutTabs(root: HTMLElement): HTMLElement {
  const isDetached = !root.isConnected;
  let pendingParagraphs = Array.from(root.querySelectorAll('.odf-tabbed'), paragraph => {
    paragraph.classList.remove('odf-tabbed');
    return { paragraph, tabs: [...paragraph.querySelectorAll<HTMLElement>('.odf-tab')] };
  });
  if (isDetached) document.body.append(root);
  while (pendingParagraphs.length > 0) {
    const measurements = pendingParagraphs.map(({ paragraph, tabs }) => measureTab(paragraph, tabs[0]!, tabs[1]));
    measurements.forEach(({ width, hasLeader }, index) =>
      applyCss(pendingParagraphs[index]!.tabs.shift()!, {
        width: `${width}px`,
        'border-bottom': hasLeader ? '1px dotted' : undefined,
      }),
    );
    pendingParagraphs = pendingParagraphs.filter(({ tabs }) => tabs.length > 0);
  }
  if (isDetached) root.remove();
  return root;
}
