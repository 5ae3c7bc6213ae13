import { buildPptxTextLayer, PptxPresentation, type HyperlinkTarget, type PptxTextRunInfo } from '@silurus/ooxml/pptx';
import { createElement, followLink } from '../dom';
import type { DocumentModel, DocumentSource, Paragraph } from '../types';
import { memoize } from '../utilities';
import { createPagedModel } from '../views/pagedView';
import { joinRuns, loadOoxml } from './ooxml';

const SLIDE_WIDTH = 960;

/** Runs carry no paragraph index, so a new line is a new paragraph if its first word would have fitted on the last. */
function groupParagraphs(runs: PptxTextRunInfo[]): Paragraph[] {
  const titleFontSize = runs.reduce((maximum, run) => Math.max(maximum, run.fontSize), 0);
  let paragraphCount = 0;
  return joinRuns(
    runs.map((run, index) => {
      const previous = runs[index - 1] ?? run;
      const isSameShape = run.shapeX === previous.shapeX && run.shapeY === previous.shapeY;
      const isNextCell = !isSameShape && run.tableCell !== undefined && run.tableCell.row === previous.tableCell?.row;
      const isNewLine = run.inShapeY - previous.inShapeY > run.fontSize / 2;
      const firstWordWidth = (run.w * (run.text.search(/\s|$/) + 3)) / run.text.length;
      const isWrapped = /^\p{Ll}/u.test(run.text) || previous.inShapeX + previous.w + firstWordWidth > run.shapeW;
      if (isSameShape ? isNewLine && !isWrapped : !isNextCell) paragraphCount++;
      return {
        text: run.text,
        paragraphKey: String(paragraphCount),
        separator: isNextCell ? '\t' : isNewLine ? ' ' : '',
        isHeading: paragraphCount === 0 && run.fontSize === titleFontSize,
      };
    }),
  );
}

export async function renderPptx(source: DocumentSource): Promise<DocumentModel> {
  const presentation = await loadOoxml(source, 'pptx', (buffer, options) =>
    PptxPresentation.load(buffer, { ...options, progressiveLayout: true }),
  );
  const slideSize = { width: SLIDE_WIDTH, height: (SLIDE_WIDTH * presentation.slideHeight) / presentation.slideWidth };
  const collectRuns = (slideIndex: number): Promise<PptxTextRunInfo[]> =>
    presentation.collectSlideRuns(slideIndex, SLIDE_WIDTH);

  /** Chart data and speaker notes have no text layer, so they follow the text that has one. */
  async function readParagraphs(slideIndex: number): Promise<Paragraph[]> {
    const paragraphs = groupParagraphs(await collectRuns(slideIndex));
    const elements = await presentation.collectSlideElements(slideIndex);
    const chartTexts = elements.filter(element => element.elementType === 'chart').map(element => element.text);
    const extraLines = [...chartTexts, presentation.getNotes(slideIndex)].flatMap(text => text?.match(/.+/g) ?? []);
    return [...paragraphs, ...extraLines.map(text => ({ text }))];
  }

  function followHyperlink(target: HyperlinkTarget, slideIndex: number): void {
    if (target.kind === 'external') return followLink(target.url);
    const sectionIndex = target.slideIndex ?? presentation.resolveInternalTarget(target.ref, slideIndex);
    if (sectionIndex !== undefined) followLink({ sectionIndex, fraction: 0 });
  }

  return createPagedModel({
    unit: 'slide',
    sectionCount: presentation.slideCount,
    getPageSize: () => slideSize,
    getParagraphs: memoize(readParagraphs),
    async createLayer(slideIndex) {
      const layer = createElement('div', 'layer');
      buildPptxTextLayer(layer, await collectRuns(slideIndex), slideSize.width, slideSize.height, target =>
        followHyperlink(target, slideIndex),
      );
      return layer;
    },
    paintCanvas: (canvas, slideIndex, pixelWidth) =>
      presentation.renderSlide(canvas, slideIndex, { width: SLIDE_WIDTH, dpr: pixelWidth / SLIDE_WIDTH }),
  });
}
