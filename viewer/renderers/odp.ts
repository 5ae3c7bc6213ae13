import { createElement } from '../dom';
import { createOdfContext, loadDeferredContent, type OdfContext } from '../odf/context';
import { applyCss } from '../odf/css';
import { createRectangle } from '../odf/geometry';
import { readOdfPackage } from '../odf/package';
import { getContrastingColor, paintGeometry } from '../odf/paint';
import { createAnchoredShape, createShape, createShapes, listShapes } from '../odf/shapes';
import { layOutTabs } from '../odf/tabStops';
import { findChild, parseLength } from '../odf/xml';
import { extractParagraphs } from '../text/domText';
import type { DocumentModel, DocumentSource, Paragraph } from '../types';
import { memoizeByKey } from '../utilities';
import { createPagedModel } from '../views/pagedView';

const MIN_TEXT_PERCENT = 30;
const DEFAULT_SIZE = { width: 1058, height: 794 };

function getTitle(slide: Element): string {
  const titleFrame = listShapes(slide).find(shape => shape.getAttribute('presentation:class') === 'title');
  return Array.from(titleFrame?.querySelectorAll('p') ?? [], paragraph => paragraph.textContent)
    .join(' ')
    .trim();
}

/** Reduces the text of the shapes that ask for it until it fits. */
function shrinkOverflowingText(slide: HTMLElement): HTMLElement {
  document.body.append(slide);
  for (const shape of slide.querySelectorAll<HTMLElement>('.odf-shrink')) {
    const blocks = [...shape.children].filter(child => child instanceof HTMLElement);
    const text = new Range();
    if (!blocks[0]) continue;
    text.selectNodeContents(shape);
    text.setStartBefore(blocks[0]);
    for (
      let percent = 95;
      percent >= MIN_TEXT_PERCENT && text.getBoundingClientRect().height > shape.getBoundingClientRect().height;
      percent -= 5
    ) {
      for (const block of blocks) block.style.zoom = `${percent}%`;
    }
  }
  slide.remove();
  return slide;
}

export async function renderOdp({ getArchive }: DocumentSource): Promise<DocumentModel> {
  const archive = await getArchive();
  const { body, contentStyles, masterStyles, getMasterPage } = await readOdfPackage(archive);
  const sharedContext = createOdfContext(archive, contentStyles, createAnchoredShape);
  const slides = [...body.children].filter(child => child.tagName === 'draw:page');
  const declarations = new Map(
    [...body.children]
      .filter(child => child.prefix === 'presentation')
      .map(child => [child.getAttribute('presentation:name') ?? '', child.textContent]),
  );
  const { layout } = getMasterPage(slides[0]?.getAttribute('draw:master-page-name'));
  const size = {
    width: parseLength(layout['page-width']) || DEFAULT_SIZE.width,
    height: parseLength(layout['page-height']) || DEFAULT_SIZE.height,
  };

  function createSlideContext(slideIndex: number): OdfContext {
    const fields = new Map([
      ['text:page-number', String(slideIndex + 1)],
      ['text:page-count', String(slides.length)],
    ]);
    for (const field of ['header', 'footer', 'date-time']) {
      const name = slides[slideIndex]!.getAttribute(`presentation:use-${field}-name`);
      fields.set(`presentation:${field}`, (name && declarations.get(name)) ?? '');
    }
    return { ...sharedContext, fields, counters: new Map() };
  }

  function createSlide(slideIndex: number): HTMLElement {
    const slide = slides[slideIndex]!;
    const context = createSlideContext(slideIndex);
    const master = getMasterPage(slide.getAttribute('draw:master-page-name')).element;
    const ownProperties = contentStyles.getStyle('drawing-page', slide.getAttribute('draw:style-name'))['drawing-page'];
    const masterProperties = masterStyles.getStyle('drawing-page', master?.getAttribute('draw:style-name'))[
      'drawing-page'
    ];
    const background = (ownProperties.fill ?? 'none') === 'none' ? masterProperties : ownProperties;
    const masterShapes = listShapes(master).filter(shape => {
      const placeholderClass = shape.getAttribute('presentation:class');
      return placeholderClass
        ? ownProperties[`display-${placeholderClass}`] === 'true'
        : ownProperties['background-objects-visible'] !== 'false';
    });
    const masterLayer = createElement(
      'div',
      'layer',
      paintGeometry(createRectangle(size), size, background, context),
      ...masterShapes.map(shape => createShape(shape, { ...context, styles: masterStyles })),
    );
    masterLayer.ariaHidden = 'true';
    return applyCss(createElement('div', 'layer odf', masterLayer, ...createShapes(slide, context)), {
      color: getContrastingColor(background),
    });
  }

  function readParagraphs(slideIndex: number): Paragraph[] {
    const slide = slides[slideIndex]!;
    const title = getTitle(slide);
    const shapes = [slide, findChild(slide, 'presentation:notes')].flatMap(parent =>
      createShapes(parent, createSlideContext(slideIndex)),
    );
    return shapes.flatMap(extractParagraphs).map(({ text }) => ({ text, isHeading: text === title }));
  }

  return createPagedModel({
    unit: body.localName === 'presentation' ? 'slide' : 'page',
    sectionCount: slides.length,
    getPageSize: () => size,
    getParagraphs: memoizeByKey(readParagraphs),
    createLayer: slideIndex => loadDeferredContent(shrinkOverflowingText(layOutTabs(createSlide(slideIndex)))),
    getOutline: () =>
      slides
        .map((slide, sectionIndex) => ({ title: getTitle(slide), level: 0, position: { sectionIndex, fraction: 0 } }))
        .filter(({ title }) => title !== ''),
  });
}
