import { createElement } from '../dom';
import type { DocumentView, TextSource } from '../types';
import { createFlowList } from './flowView';

const MAX_LIST_LABEL_LENGTH = 3;

/** Shows the text of a paged document reflowed to the width of the screen. */
export function createReadingView(source: TextSource, container: HTMLElement, onMove: () => void): DocumentView {
  async function createSection(pageIndex: number): Promise<HTMLElement> {
    const section = createElement('div', 'reading-page');
    for (const { text, isHeading } of await source.getParagraphs(pageIndex)) {
      const cells = text.split(/\t+/);
      // A tab after a short label is the indent of a list item.
      const isTableRow = cells.length > 2 || (cells.length === 2 && cells[0]!.length > MAX_LIST_LABEL_LENGTH);
      section.append(
        isTableRow
          ? createElement('div', 'table-row', ...cells.map(cell => createElement('div', '', cell)))
          : createElement(isHeading ? 'h2' : 'p', '', text),
      );
    }
    return section;
  }

  return createFlowList(container, source.sectionCount, createSection, onMove).createPageView('page');
}
