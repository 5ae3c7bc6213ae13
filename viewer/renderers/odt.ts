import { createElement } from '../dom';
import { createOdfContext, loadDeferredContent, type OdfContext } from '../odf/context';
import { applyCss } from '../odf/css';
import { readOdfPackage, readSettings, type OdfPackage } from '../odf/package';
import { findPageStarts } from '../odf/pagination';
import { createAnchoredShape, createShape, listShapes } from '../odf/shapes';
import { layOutTabs } from '../odf/tabStops';
import { createBlocks } from '../odf/text';
import { findChild, parseLength, readCount } from '../odf/xml';
import { extractParagraphs } from '../text/domText';
import type { DocumentModel, DocumentSource } from '../types';
import { memoizeByKey } from '../utilities';
import { createPagedModel, type PageSize } from '../views/pagedView';

const A4_SIZE = { width: 794, height: 1123 };
const DEFAULT_MARGIN = '2cm';

interface Page extends PageSize {
  masterPageName?: string;
  blocks: HTMLElement[];
  notes: HTMLElement[];
}

/** Returns an empty page with its header and footer. */
function createPageFrame(
  odf: OdfPackage,
  context: OdfContext,
  masterPageName?: string,
): { frame: HTMLElement; body: HTMLElement; size: PageSize } {
  const { element, layout } = odf.getMasterPage(masterPageName);
  const size = {
    width: parseLength(layout['page-width']) || A4_SIZE.width,
    height: parseLength(layout['page-height']) || A4_SIZE.height,
  };
  const [header, footer] = (['header', 'footer'] as const).map(tagName => {
    const blocks = createBlocks(findChild(element, `style:${tagName}`), { ...context, styles: odf.masterStyles });
    return Object.assign(createElement(tagName, '', ...blocks), { ariaHidden: 'true' });
  });
  const body = createElement('div', 'odf-body');
  const frame = applyCss(createElement('div', 'odf odf-page', header!, body, footer!), {
    width: `${size.width}px`,
    padding: ['top', 'right', 'bottom', 'left']
      .map(side => layout[`margin-${side}`] ?? layout.margin ?? DEFAULT_MARGIN)
      .join(' '),
    'min-height': `${size.height}px`,
    'background-color': layout['background-color'],
    '--page-margin': layout['margin-left'],
  });
  return { frame, body, size };
}

/** Lays out `blocks`, which share one page style, in a single column and cuts it into pages. */
function paginateBlocks(blocks: HTMLElement[], odf: OdfPackage, context: OdfContext): Page[] {
  const firstMasterName = blocks[0]?.dataset.masterPage;
  const nextMasterName =
    odf.getMasterPage(firstMasterName).element?.getAttribute('style:next-style-name') ?? firstMasterName;
  const { frame, body, size } = createPageFrame(odf, context, nextMasterName);
  document.body.append(frame);
  const bodyHeight = body.offsetHeight;
  const notes = blocks.map(block =>
    Array.from(block.querySelectorAll('.odf-citation'), citation => context.notes.get(citation)!),
  );
  for (const element of [...blocks, ...notes.flat()]) body.append(element);
  layOutTabs(body);
  const measuredBlocks = blocks.map((block, index) => ({
    top: block.offsetTop,
    // scrollHeight includes the pictures that float out of the block.
    bottom:
      block.offsetTop + Math.max(block.offsetHeight, block.querySelector('[style*=float]') ? block.scrollHeight : 0),
    noteHeight: notes[index]!.reduce((total, note) => total + note.offsetHeight, 0),
    startsPage: block.style.breakBefore === 'page' || blocks[index - 1]?.style.breakAfter === 'page',
    keepsWithNext: block.style.breakAfter === 'avoid',
  }));
  frame.remove();
  body.replaceChildren();
  return findPageStarts(measuredBlocks, bodyHeight).map((start, pageIndex, starts) => {
    const end = starts[pageIndex + 1] ?? blocks.length;
    const contentHeight = (measuredBlocks[end - 1]?.bottom ?? 0) - (measuredBlocks[start]?.top ?? 0);
    return {
      width: size.width,
      height: size.height + Math.max(0, contentHeight - bodyHeight),
      masterPageName: pageIndex === 0 ? firstMasterName : nextMasterName,
      blocks: blocks.slice(start, end),
      notes: notes.slice(start, end).flat(),
    };
  });
}

export async function renderOdt({ getArchive }: DocumentSource): Promise<DocumentModel> {
  const archive = await getArchive();
  const odf = await readOdfPackage(archive);
  const hasAbsoluteTabStops = (await readSettings(archive))('TabsRelativeToIndent') === 'false';
  const context = { ...createOdfContext(archive, odf.contentStyles, createAnchoredShape), hasAbsoluteTabStops };
  const blockGroups: HTMLElement[][] = [[]];
  createBlocks(odf.body, context).forEach((block, index) => {
    if (block.dataset.masterPage && index > 0) blockGroups.push([]);
    blockGroups.at(-1)!.push(block);
  });
  const pages = blockGroups.flatMap(blocks => paginateBlocks(blocks, odf, context));
  const pageShapes = listShapes(odf.body);

  const getPageElement = memoizeByKey((pageIndex: number) => {
    const { masterPageName, blocks, notes } = pages[pageIndex]!;
    const fields = new Map([
      ['text:page-number', String(pageIndex + 1)],
      ['text:page-count', String(pages.length)],
    ]);
    const { frame, body } = createPageFrame(odf, { ...context, fields }, masterPageName);
    body.append(...blocks);
    if (notes.length > 0) body.after(createElement('div', 'odf-notes', ...notes));
    for (const shape of pageShapes) {
      if (Math.min(readCount(shape, 'text:anchor-page-number'), pages.length) === pageIndex + 1)
        frame.append(createShape(shape, context));
    }
    return layOutTabs(frame);
  });

  return createPagedModel({
    unit: 'page',
    sectionCount: pages.length,
    getPageSize: pageIndex => pages[pageIndex]!,
    getParagraphs: pageIndex => extractParagraphs(getPageElement(pageIndex)),
    createLayer: pageIndex => loadDeferredContent(getPageElement(pageIndex)),
    getOutline: () =>
      pages.flatMap(({ blocks }, sectionIndex) =>
        blocks
          .filter(block => block instanceof HTMLHeadingElement && block.textContent.trim())
          .map(heading => ({
            title: heading.textContent.trim(),
            level: Number(heading.localName[1]),
            position: { sectionIndex, fraction: 0 },
          })),
      ),
  });
}
