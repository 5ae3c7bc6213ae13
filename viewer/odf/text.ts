import { createElement, followLink } from '../dom';
import { clampNumber } from '../utilities';
import type { OdfContext } from './context';
import { applyCss, getBoxCss, getParagraphCss, getTextCss } from './css';
import { createListLabel, indentListParagraph, type ListLevel } from './listMarker';
import type { Properties } from './styles';
import { replaceSymbols } from '../text/symbols';
import { setTabStops } from './tabStops';
import { findChild, listTableParts, parseLength, readCount } from './xml';

const MAX_REPETITION_COUNT = 256;
const MAX_LEVEL = 10;
/** Elements that hold definitions, comments or deleted text instead of visible content. */
const HIDDEN_TAG_PATTERN = /^(?:office|svg|form):|-(?:source|decls)$|:(?:tracked-changes|number|script|hidden-text)$/;

function createNote(note: Element, context: OdfContext): HTMLElement {
  const label = findChild(note, 'text:note-citation')?.textContent ?? '';
  const citation = createElement('sup', 'odf-citation', label);
  const body = createElement('div', '', ...createBlocks(findChild(note, 'text:note-body'), context));
  body.firstElementChild?.prepend(`${label} `);
  citation.ariaHidden = 'true';
  context.notes.set(citation, body);
  return citation;
}

function appendInlineContent(target: HTMLElement, source: Element, context: OdfContext): HTMLElement {
  for (const node of source.childNodes) {
    if (node instanceof Text) target.append(replaceSymbols(node.data.replace(/[ \t\r\n]+/g, ' ')));
    if (!(node instanceof Element) || HIDDEN_TAG_PATTERN.test(node.tagName)) continue;
    const { tagName } = node;
    if (context.fields?.has(tagName)) target.append(context.fields.get(tagName)!);
    else if (tagName === 'text:s') target.append(' '.repeat(Math.min(readCount(node, 'text:c'), MAX_REPETITION_COUNT)));
    else if (tagName === 'text:tab') target.append(createElement('span', 'odf-tab', '\t'));
    else if (tagName === 'text:line-break') target.append(createElement('br'));
    else if (tagName === 'text:note') target.append(createNote(node, context));
    else if (node.prefix === 'draw' && tagName !== 'draw:a') target.append(context.createAnchoredShape(node, context));
    else if (node.hasChildNodes() || tagName === 'text:span') {
      const { text } = context.styles.getStyle('text', node.getAttribute('text:style-name'));
      const url = node.getAttribute('xlink:href');
      const span = createElement('span', url && !url.startsWith('#') ? 'odf-link' : '');
      if (url) span.onclick = () => followLink(url);
      applyCss(span, { ...getTextCss(text), 'background-color': text['background-color'] });
      target.append(appendInlineContent(span, node, context));
    }
  }
  return target;
}

function createParagraph(source: Element, context: OdfContext, list?: ListLevel): HTMLElement {
  const style = context.styles.getStyle('paragraph', source.getAttribute('text:style-name'));
  const level = source.tagName === 'text:h' ? Math.min(readCount(source, 'text:outline-level'), MAX_LEVEL) : 0;
  const paragraph = document.createElement(level > 0 ? `h${Math.min(level, 6)}` : 'p');
  const levelStyle = context.getLevelStyle?.(list?.level ?? 1);
  if (levelStyle) applyCss(paragraph, getParagraphCss(levelStyle));
  appendInlineContent(applyCss(paragraph, getParagraphCss(style)), source, context);
  // The height of a line and the size of its bullet follow its text, while in CSS they follow the paragraph.
  const spanSizes = Array.from(paragraph.childNodes, node =>
    node instanceof HTMLElement ? parseLength(node.style.fontSize) : 0,
  );
  if (spanSizes[0] && [...paragraph.childNodes].every((node, index) => spanSizes[index] || !node.textContent?.trim()))
    paragraph.style.fontSize = `${spanSizes[0]}px`;
  // ODF ignores the whitespace at the start of a paragraph.
  if (source.firstChild instanceof Text)
    paragraph.firstChild!.textContent = paragraph.firstChild!.textContent!.replace(/^ /, '');
  setTabStops(paragraph, {
    tabStops: style.tabStops,
    defaultDistance: style.paragraph['tab-stop-distance'],
    origin: context.hasAbsoluteTabStops ? -(parseLength(style.paragraph['margin-left']) ?? 0) : 0,
  });
  const outline = { listStyle: context.styles.findDefinition('outline-style'), level };
  const label =
    level > 0 &&
    !list &&
    outline.listStyle &&
    source.getAttribute('text:is-list-header') !== 'true' &&
    createListLabel(outline, context);
  if (label) indentListParagraph(paragraph, outline, label);
  markPageBreaks(paragraph, style.paragraph, style.masterPageName);
  return paragraph;
}

function markPageBreaks(block: HTMLElement, properties: Properties, masterPageName?: string): void {
  if (masterPageName) block.dataset.masterPage = masterPageName;
  if (masterPageName || properties['break-before'] === 'page') block.style.breakBefore = 'page';
  if (properties['keep-with-next'] === 'always') block.style.breakAfter = 'avoid';
  if (properties['break-after'] === 'page') block.style.breakAfter = 'page';
}

/** Returns the paragraphs of a list, each with its own label, so that a page can end after any of them. */
function createList(source: Element, context: OdfContext, parentList?: ListLevel): HTMLElement[] {
  const level = (parentList?.level ?? 0) + 1;
  const listStyle =
    context.styles.findDefinition('list-style', source.getAttribute('text:style-name')) ??
    parentList?.listStyle ??
    context.getLevelStyle?.(level).listStyle ??
    context.styles.getStyle('paragraph', source.querySelector('p, h')?.getAttribute('text:style-name')).listStyle;
  const list = { listStyle, level };
  const continuesNumbering =
    source.getAttribute('text:continue-numbering') === 'true' || source.hasAttribute('text:continue-list');
  if (level === 1 && !continuesNumbering) context.counters.delete(listStyle);
  return [...source.children].flatMap(item => {
    let needsLabel = item.tagName === 'text:list-item';
    return [...item.children].flatMap(child => {
      if (child.tagName === 'text:list') return createList(child, context, list);
      if (!/^text:[ph]$/.test(child.tagName)) return [];
      const paragraph = createParagraph(child, context, list);
      const label =
        needsLabel && child.textContent ? createListLabel(list, context, item.getAttribute('text:start-value')) : '';
      indentListParagraph(paragraph, list, label);
      needsLabel = false;
      return paragraph;
    });
  });
}

function createTableCell(source: Element, context: OdfContext): HTMLTableCellElement {
  const styleName =
    source.getAttribute('table:style-name') ?? source.parentElement?.getAttribute('table:default-cell-style-name');
  const style = context.styles.getStyle('table-cell', styleName);
  const cell = createElement('td', '', ...createBlocks(source, { ...context, getLevelStyle: undefined }));
  cell.colSpan = readCount(source, 'table:number-columns-spanned');
  cell.rowSpan = readCount(source, 'table:number-rows-spanned');
  return applyCss(cell, {
    // Impress keeps the fill and borders of a cell in its graphic and paragraph properties.
    'background-color': style.graphic.fill === 'none' ? undefined : style.graphic['fill-color'],
    ...getTextCss(style.text),
    ...getBoxCss({ ...style.graphic, ...style.paragraph, ...style['table-cell'] }),
    'vertical-align': style['table-cell']['vertical-align'] ?? style.graphic['textarea-vertical-align'],
  });
}

/** Returns one table per row, or per group of rows with merged cells, so that a page can end after any of them. */
function createTables(source: Element, context: OdfContext): HTMLElement[] {
  const { getStyle } = context.styles;
  const { table: properties, masterPageName } = getStyle('table', source.getAttribute('table:style-name'));
  const widths = listTableParts(source, 'column').flatMap(column => {
    const style = getStyle('table-column', column.getAttribute('table:style-name'))['table-column'];
    const count = clampNumber(readCount(column, 'table:number-columns-repeated'), 1, MAX_REPETITION_COUNT);
    return Array<number>(count).fill(
      parseLength(style['column-width']) ?? (parseFloat(style['rel-column-width'] ?? '') || 1),
    );
  });
  const totalWidth = widths.reduce((total, width) => total + width, 0);
  const columns = widths.map(width => applyCss(createElement('col'), { width: `${(100 * width) / totalWidth}%` }));
  const template = applyCss(createElement('table', '', createElement('colgroup', '', ...columns)), {
    width: properties['rel-width'] ?? properties.width,
    'background-color': properties['background-color'],
    'margin-left': /center|right/.test(properties.align ?? '') ? 'auto' : properties['margin-left'],
    'margin-right': properties.align === 'center' ? 'auto' : undefined,
  });

  const tables: HTMLElement[] = [];
  let groupEndIndex = 0;
  listTableParts(source, 'row').forEach((row, rowIndex) => {
    if (rowIndex >= groupEndIndex) tables.push(template.cloneNode(true) as HTMLElement);
    const style = getStyle('table-row', row.getAttribute('table:style-name'))['table-row'];
    const cells = [...row.children]
      .filter(cell => cell.tagName === 'table:table-cell')
      .map(cell => createTableCell(cell, context));
    groupEndIndex = Math.max(groupEndIndex, ...cells.map(cell => rowIndex + cell.rowSpan));
    const height = style['row-height'] ?? style['min-row-height'];
    tables.at(-1)!.append(applyCss(createElement('tr', '', ...cells), { ...getBoxCss(style), height }));
  });
  if (tables.length === 0) return [];
  markPageBreaks(applyCss(tables[0]!, { 'margin-top': properties['margin-top'] }), properties, masterPageName);
  applyCss(tables.at(-1)!, { 'margin-bottom': properties['margin-bottom'] });
  return tables;
}

/** Converts the paragraphs, lists and tables under `parent` to a flat list of block elements. */
export function createBlocks(parent: Element | undefined, context: OdfContext): HTMLElement[] {
  return [...(parent?.children ?? [])].flatMap(child => {
    if (/^text:[ph]$/.test(child.tagName)) return createParagraph(child, context);
    if (child.tagName === 'text:list') return createList(child, context);
    if (child.tagName === 'table:table') return createTables(child, context);
    const isVisible =
      child.prefix === 'text' &&
      !HIDDEN_TAG_PATTERN.test(child.tagName) &&
      child.getAttribute('text:display') !== 'none';
    return isVisible ? createBlocks(child, context) : [];
  });
}
