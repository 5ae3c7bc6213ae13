import { buildDocxTextLayer, DocxDocument, type DocxTextRunInfo, type HyperlinkTarget } from '@silurus/ooxml/docx';
import { createElement, followLink } from '../dom';
import { SOFT_HYPHEN } from '../text/documentText';
import { findSourceText, getChartParagraphs, groupAdjacent, sortLogically, splitParagraphs } from '../text/runs';
import type { DocumentModel, DocumentSource, Paragraph, PreviewHandler, Renderer } from '../types';
import { memoizeByKey } from '../utilities';
import { createPagedModel, type PageSize } from '../views/pagedView';
import { createPreviewDocument } from './docxPreview';
import { loadOoxml } from './ooxml';

const PIXELS_PER_POINT = 4 / 3;
const HEADING_SIZE_RATIO = 1.15;
/** The source path of a paragraph in a table is [table, row, cell, paragraph]. */
const PATH_LENGTHS = { row: 2, cell: 3, paragraph: Infinity };
const UPPERCASE_PHRASE_PATTERN = /\p{Lu}[^\p{Ll}\t]+\p{Lu}(?!\p{Ll})/gu;

function groupRuns(runs: DocxTextRunInfo[], unit: keyof typeof PATH_LENGTHS): DocxTextRunInfo[][] {
  const getKey = ({ source }: DocxTextRunInfo): string =>
    `${source?.storyInstance}/${source?.path.slice(0, PATH_LENGTHS[unit]).join()}`;
  return groupAdjacent(runs, (previous, run) => getKey(previous) === getKey(run));
}

function isOnNextLine(previous: DocxTextRunInfo, run: DocxTextRunInfo): boolean {
  return run.y - previous.y > 0.8 * run.fontSize;
}

function joinRuns(runs: DocxTextRunInfo[]): string {
  const isAttached = (previous: DocxTextRunInfo, run: DocxTextRunInfo): boolean =>
    previous.optionalHyphenGlyph ??
    (!isOnNextLine(previous, run) &&
      Math.max(run.x - previous.x - previous.w, previous.x - run.x - run.w) < run.fontSize / 5);
  return groupAdjacent(runs, isAttached)
    .map(group => group.map(run => (run.optionalHyphenGlyph ? SOFT_HYPHEN : run.text)).join(''))
    .join(' ');
}

function groupParagraphs(runs: DocxTextRunInfo[], capitalizedText: string): Paragraph[] {
  const bodyFontSize = runs.map(run => run.fontSize).sort((first, second) => first - second)[runs.length >> 1] ?? 0;
  return groupRuns(runs, 'row').flatMap(row => {
    const text = groupRuns(row, 'cell').map(joinRuns).join('\t');
    return splitParagraphs(
      text.replace(UPPERCASE_PHRASE_PATTERN, phrase => findSourceText(phrase, capitalizedText) ?? phrase),
      row[0]!.fontSize > bodyFontSize * HEADING_SIZE_RATIO,
    );
  });
}

/** Returns the text, as typed, of the runs under `node` that are displayed in capitals. */
function collectCapitalizedText(node: unknown): string {
  if (typeof node !== 'object' || node === null) return '';
  const { allCaps, smallCaps, text } = node as { allCaps?: boolean; smallCaps?: boolean; text?: string };
  return (allCaps || smallCaps) && text ? text : Object.values(node).map(collectCapitalizedText).join('');
}

function createModel(docx: DocxDocument): DocumentModel {
  function getPageSize(pageIndex: number): PageSize {
    const { widthPt, heightPt } = docx.pageSize(pageIndex);
    return { width: widthPt * PIXELS_PER_POINT, height: heightPt * PIXELS_PER_POINT };
  }

  async function collectRuns(pageIndex: number): Promise<DocxTextRunInfo[]> {
    const runs = await docx.collectPageRuns(pageIndex, { width: getPageSize(pageIndex).width });
    return groupRuns(runs, 'paragraph')
      .flatMap(paragraph => groupAdjacent(paragraph, (previous, run) => !isOnNextLine(previous, run)))
      .flatMap(sortLogically);
  }

  let capitalizedText: string | undefined;
  async function readParagraphs(pageIndex: number): Promise<Paragraph[]> {
    capitalizedText ??= collectCapitalizedText(docx.document);
    const paragraphs = groupParagraphs(await collectRuns(pageIndex), capitalizedText);
    return [...paragraphs, ...getChartParagraphs(await docx.collectPageElements(pageIndex))];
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
    getParagraphs: memoizeByKey(readParagraphs),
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

function loadDocx(source: DocumentSource, onLayoutPartial?: () => void): Promise<DocxDocument> {
  return loadOoxml(source, 'docx', (buffer, options) =>
    DocxDocument.load(buffer, { ...options, progressiveLayout: true, onLayoutPartial }),
  );
}

/** The library parses a whole document before it lays out the first page, so a long one first shows a short copy. */
async function showFirstPages(source: DocumentSource, showPreview: PreviewHandler): Promise<DocxDocument | null> {
  const bytes = await createPreviewDocument(source);
  const preview = bytes && (await loadDocx({ ...source, bytes }));
  if (preview) await showPreview(createModel(preview));
  return preview;
}

export const renderDocx: Renderer = async (source, showPreview) => {
  let preview = await showFirstPages(source, showPreview).catch(console.warn);
  let handleLayoutPartial = (): void => {};
  const docx = await loadDocx(source, () => handleLayoutPartial());
  let isShown = false;
  handleLayoutPartial = () => {
    if (docx.layoutComplete || (preview && docx.pageCount < preview.pageCount)) return;
    showPreview(createModel(docx), isShown).catch(console.warn);
    isShown = true;
    preview?.destroy();
    preview = null;
  };
  handleLayoutPartial();
  await docx.waitUntilLayoutComplete();
  preview?.destroy();
  return createModel(docx);
};
