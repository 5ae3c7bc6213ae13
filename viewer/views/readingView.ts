import { createElement } from '../dom';
import type { DocumentView, TextSource } from '../types';
import { createFlowList } from './flowView';

/** Shows the text of a paged document reflowed to the width of the screen. */
export function createReadingView(source: TextSource, container: HTMLElement, onMove: () => void): DocumentView {
  async function createSection(pageIndex: number): Promise<HTMLElement> {
    const section = createElement('div', 'reading-page');
    for (const { text, isHeading } of await source.getParagraphs(pageIndex)) {
      section.append(createElement(isHeading ? 'h2' : 'p', '', text));
    }
    return section;
  }

  const list = createFlowList(container, source.sectionCount, createSection, onMove);
  return list.createView({
    getIndicator: () => ({ unit: 'page', number: list.getPosition().sectionIndex + 1, count: source.sectionCount }),
    goToNumber: number => list.setPosition({ sectionIndex: number - 1, fraction: 0 }),
  });
}
