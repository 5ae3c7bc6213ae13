import { buildDocxTextLayer, DocxDocument, type DocxTextRunInfo, type HyperlinkTarget } from '@silurus/ooxml/docx';
import { createElement, followLink } from '../dom';
import { SOFT_HYPHEN } from '../text/documentText';
import type { DocumentModel, Paragraph, Renderer } from '../types';
import { memoize } from '../utilities';
import { createPagedModel, type PageSize } from '../views/pagedView';
import { joinRuns, loadOoxml } from './ooxml';

const PIXELS_PER_POINT = 4 / 3;
const HEADING_SIZE_RATIO = 1.15;
/** The path of a paragraph in a table is [table, row, cell, paragraph]. */
const ROW_PATH_LENGTH = 2;

function getSeparator(run: DocxTextRunInfo, previous?: DocxTextRunInfo): string {
  if (!previous) return '';
  if (run.source?.path[ROW_PATH_LENGTH] !== previous.source?.path[ROW_PATH_LENGTH]) return '\t';
  const gap = Math.max(run.x - previous.x - previous.w, previous.x - run.x - run.w);
  return gap > run.fontSize / 5 || run.y - previous.y > run.fontSize ? ' ' : '';
}

function groupParagraphs(runs: DocxTextRunInfo[]): Paragraph[] {
  const bodyFontSize = runs.map(run => run.fontSize).sort((first, second) => first - second)[runs.length >> 1] ?? 0;
  return joinRuns(
    runs.map((run, index) => ({
      text: run.optionalHyphenGlyph ? SOFT_HYPHEN : run.text,
      paragraphKey: `${run.source?.storyInstance}/${run.source?.path.slice(0, ROW_PATH_LENGTH).join()}`,
      separator: getSeparator(run, runs[index - 1]),
      isHeading: run.fontSize > bodyFontSize * HEADING_SIZE_RATIO,
    })),
  );
}

function createModel(docx: DocxDocument): DocumentModel {
  function getPageSize(pageIndex: number): PageSize {
    const { widthPt, heightPt } = docx.pageSize(pageIndex);
    return { width: widthPt * PIXELS_PER_POINT, height: heightPt * PIXELS_PER_POINT };
  }

  function collectRuns(pageIndex: number): Promise<DocxTextRunInfo[]> {
    return docx.collectPageRuns(pageIndex, { width: getPageSize(pageIndex).width });
  }

  function followHyperlink(target: HyperlinkTarget): void {
    if (target.kind === 'external') return followLink(target.url);
    const sectionIndex = docx.getBookmarkPage(target.ref);
    if (sectionIndex !== undefined) followLink({ sectionIndex, fraction: 0 });
  }

  return createPagedModel({
    unit: 'page',
    sectionCount: docx.pageCount,
    getPageSize,
    getParagraphs: memoize(async (pageIndex: number) => groupParagraphs(await collectRuns(pageIndex))),
    getOutline: async () =>
      (await docx.getOutline()).flatMap(({ text: title, level, pageIndex: sectionIndex }) =>
        sectionIndex === undefined ? [] : { title, level, position: { sectionIndex, fraction: 0 } },
      ),
    async createLayer(pageIndex) {
      const { width, height } = getPageSize(pageIndex);
      const layer = createElement('div', 'layer');
      buildDocxTextLayer(layer, await collectRuns(pageIndex), width, height, followHyperlink);
      return layer;
    },
    paintCanvas: (canvas, pageIndex, pixelWidth) => {
      const { width } = getPageSize(pageIndex);
      return docx.renderPage(canvas, pageIndex, { width, dpr: pixelWidth / width });
    },
  });
}

export const renderDocx: Renderer = async (source, showPreview) => {
  const docx = await loadOoxml(source, 'docx', (buffer, options) =>
    DocxDocument.load(buffer, { ...options, progressiveLayout: true }),
  );
  if (!docx.layoutComplete) await showPreview(createModel(docx));
  await docx.waitUntilLayoutComplete();
  return createModel(docx);
};
