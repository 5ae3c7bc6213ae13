import { buildPptxTextLayer, PptxPresentation, type HyperlinkTarget, type PptxTextRunInfo } from '@silurus/ooxml/pptx';
import { createElement, followLink } from '../dom';
import { findSourceText, getChartParagraphs, groupAdjacent, sortLogically, splitParagraphs } from '../text/runs';
import type { DocumentModel, DocumentSource, Paragraph } from '../types';
import { memoizeByKey } from '../utilities';
import { createPagedModel } from '../views/pagedView';
import { loadOoxml } from './ooxml';

const SLIDE_WIDTH = 960;

function isSameTextBox(previous: PptxTextRunInfo, run: PptxTextRunInfo): boolean {
  return run.shapeId === previous.shapeId && run.shapeX === previous.shapeX && run.shapeY === previous.shapeY;
}

function groupLines(runs: PptxTextRunInfo[]): PptxTextRunInfo[][] {
  return groupAdjacent(
    runs,
    (previous, run) => isSameTextBox(previous, run) && run.inShapeY - previous.inShapeY < run.fontSize / 2,
  );
}

/** Runs do not tell a wrapped line from a new paragraph, so the breaks come from `sourceText`. */
function groupParagraphs(runs: PptxTextRunInfo[], sourceText: string): Paragraph[] {
  const titleFontSize = runs.reduce((maximum, run) => Math.max(maximum, run.fontSize), 0);
  const getBoxText = (boxRuns: PptxTextRunInfo[]): string => {
    const lines = groupLines(boxRuns).map(line => line.map(run => run.text).join(''));
    return (
      findSourceText(lines.join(''), sourceText) ??
      lines.map(line => findSourceText(line, sourceText) ?? line).join('\n')
    );
  };
  const isSameRow = (previous: PptxTextRunInfo, run: PptxTextRunInfo): boolean =>
    run.tableCell ? run.tableCell.row === previous.tableCell?.row : isSameTextBox(previous, run);
  return groupAdjacent(runs, isSameRow).flatMap(row => {
    const text = groupAdjacent(row, isSameTextBox).map(getBoxText).join('\t');
    return splitParagraphs(text, row[0]!.fontSize === titleFontSize && !/[\n\t]/.test(text));
  });
}

export async function renderPptx(source: DocumentSource): Promise<DocumentModel> {
  const presentation = await loadOoxml(source, 'pptx', (buffer, options) =>
    PptxPresentation.load(buffer, { ...options, progressiveLayout: true }),
  );
  const slideSize = { width: SLIDE_WIDTH, height: (SLIDE_WIDTH * presentation.slideHeight) / presentation.slideWidth };
  const collectRuns = async (slideIndex: number): Promise<PptxTextRunInfo[]> =>
    groupLines(await presentation.collectSlideRuns(slideIndex, SLIDE_WIDTH)).flatMap(sortLogically);

  /** Chart data and speaker notes have no text layer, so they follow the text that has one. */
  async function readParagraphs(slideIndex: number): Promise<Paragraph[]> {
    const runs = await collectRuns(slideIndex);
    const elements = await presentation.collectSlideElements(slideIndex);
    return [
      ...groupParagraphs(runs, elements.map(element => element.text).join('\n')),
      ...getChartParagraphs(elements),
      ...splitParagraphs(presentation.getNotes(slideIndex) ?? '').filter(({ text }) => text !== String(slideIndex + 1)),
    ];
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
    getParagraphs: memoizeByKey(readParagraphs),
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
