import { createElement, parseXml, setBox, type Box } from '../dom';
import { sanitizeHtml } from '../html/sanitizeHtml';
import { createChart } from './chart';
import { deferContent, type OdfContext } from './context';
import { applyCss, FLEX_ALIGNMENTS, getBoxCss, getTextCss, type Css } from './css';
import { convertTransform, readGeometry, readShapeBox } from './geometry';
import { getContrastingColor, paintGeometry } from './paint';
import type { Properties, Style } from './styles';
import { createBlocks } from './text';
import { findChild, parseLength, readLength } from './xml';

function getPartPath(element: Element): string {
  return (element.getAttribute('xlink:href') ?? '').replace(/^#?\.\/|\/$/g, '');
}

/** The levels of an outline placeholder have one style each, named `…outline1` to `…outline9`. */
function getShapeStyle(shape: Element, { styles }: OdfContext, level = 1): Style {
  const name = shape.getAttribute('presentation:style-name');
  if (!name) return styles.getStyle('graphic', shape.getAttribute('draw:style-name'));
  const parentName = styles.findDefinition('presentation', name)?.getAttribute('style:parent-style-name');
  const outlineName = level > 1 ? [name, parentName].find(candidate => candidate?.endsWith('outline1')) : null;
  return styles.getStyle('presentation', outlineName ? outlineName.slice(0, -1) + level : name);
}

async function createPicture(frame: Element, { clip }: Properties, context: OdfContext): Promise<HTMLElement | ''> {
  // A frame lists its representations in order of preference.
  for (const source of [...frame.children].filter(child => child.tagName === 'draw:image')) {
    const url = await context.resolveImage(getPartPath(source));
    if (!url) continue;
    const insets = clip?.match(/-?[\d.]+\w+/g)?.map(length => `${parseLength(length)}px`);
    const picture = Object.assign(createElement('img', 'odf-geometry'), { src: url, alt: '' });
    return applyCss(picture, { 'object-view-box': insets && `inset(${insets.join(' ')})` });
  }
  return '';
}

async function createObject(object: Element | undefined, box: Box, context: OdfContext): Promise<Element | null> {
  const directory = object && `${getPartPath(object)}/`;
  if (!directory || !context.archive.hasEntry(`${directory}content.xml`)) return null;
  const root = parseXml(await context.archive.readText(`${directory}content.xml`)).documentElement;
  if (root.localName === 'math') return createElement('div', '', await sanitizeHtml(root));
  return root.querySelector('body > chart') ? createChart(directory, box, context) : null;
}

/** Returns a shape, frame or group at its absolute position. */
export function createShape(shape: Element, context: OdfContext): HTMLElement {
  if (/^draw:[ag]$/.test(shape.tagName)) return createElement('div', 'odf-shape', ...createShapes(shape, context));
  const style = getShapeStyle(shape, context);
  const isFrame = shape.localName === 'frame';
  const textBox = findChild(shape, 'draw:text-box');
  const box = readShapeBox(shape);
  if (textBox) box.height ||= readLength(textBox, 'fo:min-height');
  // Frames of text documents have borders and backgrounds instead of strokes and fills.
  const isPainted = !isFrame || (textBox && !shape.hasAttribute('text:anchor-type'));
  const graphic = isFrame ? style.graphic : { fill: 'solid', stroke: 'solid', ...style.graphic };
  const blocks = createBlocks(textBox ?? shape, {
    ...context,
    getLevelStyle: level => getShapeStyle(shape, context, level),
  });
  const element = applyCss(setBox(createElement('div', 'odf-shape', ...blocks), box), {
    ...getTextCss(style.text),
    ...getBoxCss(graphic),
    ...((findChild(shape, 'table:table') ?? !shape.textContent.trim()) && {
      'padding-block': '0',
      'padding-inline': '0',
    }),
    ...(textBox && !shape.hasAttribute('svg:height') && { height: 'auto', 'min-height': `${box.height}px` }),
    ...(textBox && !shape.hasAttribute('svg:width') && { width: 'max-content' }),
    ...(style.graphic['background-transparency'] === '100%' && { 'background-color': 'transparent' }),
    color: isPainted ? getContrastingColor(graphic) : undefined,
    transform: convertTransform(shape.getAttribute('draw:transform') ?? ''),
    'justify-content': FLEX_ALIGNMENTS.get(style.graphic['textarea-vertical-align'] ?? (isFrame ? 'top' : 'middle')),
  });
  if (style.graphic['shrink-to-fit'] === 'true' || style.graphic['fit-to-size'] === 'shrink-to-fit')
    element.classList.add('odf-shrink');
  if (isPainted) element.prepend(paintGeometry(readGeometry(shape, box), box, graphic, context));
  if (isFrame && !textBox) {
    deferContent(element, async () => {
      const content =
        (await createObject(findChild(shape, 'draw:object'), box, context)) ??
        (await createPicture(shape, graphic, context));
      if (content) content.ariaHidden = 'true';
      element.prepend(content);
    });
  }
  return element;
}

export function listShapes(parent: Element | undefined): Element[] {
  return [...(parent?.children ?? [])].filter(
    child =>
      child.prefix === 'draw' &&
      !/layer-set|control/.test(child.localName) &&
      child.getAttribute('presentation:placeholder') !== 'true',
  );
}

export function createShapes(parent: Element | undefined, context: OdfContext): HTMLElement[] {
  return listShapes(parent).map(shape => createShape(shape, context));
}

function getAnchorCss(shape: Element, graphic: Properties): Css {
  const inFlow = { position: 'relative', left: '0', top: '0' };
  if (shape.getAttribute('text:anchor-type') === 'as-char')
    return { ...inFlow, display: 'inline-flex', 'vertical-align': 'bottom' };
  const { x, y, width } = readShapeBox(shape);
  const alignment = graphic['horizontal-pos'] ?? 'from-left';
  const offset = `calc(${x}px - ${graphic['horizontal-rel'] === 'page' ? 'var(--page-margin, 0px)' : '0px'})`;
  const left =
    new Map([
      ['left', '0px'],
      ['center', `calc(50% - ${width / 2}px)`],
      ['right', `calc(100% - ${width}px)`],
    ]).get(alignment) ?? offset;
  const wrap = graphic.wrap ?? 'none';
  if (wrap === 'run-through' || shape.localName !== 'frame' || shape.getAttribute('text:anchor-type') === 'page')
    return { left, 'z-index': graphic['run-through'] === 'background' ? '-1' : '1' };
  const top = `${graphic['vertical-rel']?.startsWith('page') ? 0 : Math.max(0, y)}px`;
  // The shape excludes the top margin, so that text continues to flow above the frame.
  const floating = { ...inFlow, float: 'left', 'shape-outside': `inset(${top} 0 0)` };
  if (wrap === 'none' || alignment === 'center')
    return { ...floating, margin: `${top} calc(100% - ${width}px - ${left}) 0 ${left}` };
  const floatsRight = alignment === 'right' || wrap === 'left' || (alignment === 'from-left' && x > width);
  return floatsRight
    ? { ...floating, float: 'right', margin: `${top} 0 4px 10px` }
    : { ...floating, margin: `${top} 10px 4px ${left}` };
}

/** Returns a shape that is anchored in a paragraph, with the text wrapping that its style asks for. */
export function createAnchoredShape(shape: Element, context: OdfContext): HTMLElement {
  return applyCss(createShape(shape, context), getAnchorCss(shape, getShapeStyle(shape, context).graphic));
}
