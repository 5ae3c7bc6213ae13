/** Upper bounds of the advance widths of Inter SemiBold, in em. */
const CHARACTER_WIDTHS: [characters: string, width: number][] = [
  [' \u00A0\u202FiíjlIÍ’', 0.28],
  ['.,:;·!¡', 0.33],
  ['frt()/', 0.41],
  ['aácesékvxyz?¿°-', 0.59],
  ['mwM', 0.93],
  ['W%@…', 1.04],
];
const LOWERCASE_WIDTH = 0.63;
const DIGIT_WIDTH = 0.66;
const DEFAULT_WIDTH = 0.76;

/** Returns the width of `text` in em. Unlike a measurement, the estimate is available before the first layout. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    const classWidth = /\d/.test(character) ? DIGIT_WIDTH : /\p{Ll}/u.test(character) ? LOWERCASE_WIDTH : DEFAULT_WIDTH;
    width += CHARACTER_WIDTHS.find(([characters]) => characters.includes(character))?.[1] ?? classWidth;
  }
  return width;
}

/** Returns the largest font size up to `maxSize` at which `text` fits one line of `width`. */
export function fitFontSize(text: string, width: number, maxSize: number): number {
  return Math.floor(2 * Math.min(maxSize, width / estimateTextWidth(text))) / 2;
}

export interface Size {
  width: number;
  height: number;
}

interface GridFit {
  /** The number of items that fit. */
  count: number;
  cell: Size;
}

/** Divides `area` into cells of at least `minCell` for up to `itemCount` items, maximizing the scale of `minCell`. */
export function fitGrid(itemCount: number, area: Size, minCell: Size): GridFit {
  const maxColumnCount = Math.max(1, Math.floor(area.width / minCell.width));
  const maxRowCount = Math.max(1, Math.floor(area.height / minCell.height));
  const count = Math.min(itemCount, maxColumnCount * maxRowCount);
  let best = { scale: 0, cell: area };
  for (let columnCount = 1; columnCount <= Math.min(count, maxColumnCount); columnCount++) {
    const rowCount = Math.ceil(count / columnCount);
    const cell = { width: Math.floor(area.width / columnCount), height: Math.floor(area.height / rowCount) };
    const scale = Math.min(cell.width / minCell.width, cell.height / minCell.height);
    if (rowCount <= maxRowCount && scale > best.scale) best = { scale, cell };
  }
  return { count, cell: best.cell };
}

interface ParagraphFit {
  size: number;
  lines: { text: string; paragraphIndex: number }[];
}

/** Breaks `text` into lines of at most `maxWidth` em, unless a word is wider. A one-letter word ends no line. */
function wrapText(text: string, maxWidth: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(/(?<=\S\S) /)) {
    const joinedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && estimateTextWidth(joinedLine) <= maxWidth) lines[lines.length - 1] = joinedLine;
    else lines.push(word);
  }
  return lines;
}

/** Wraps `paragraphs` at the largest font size at which they fit `area`. `lineHeight` is in em. */
export function fitParagraphs(paragraphs: readonly string[], area: Size, lineHeight: number): ParagraphFit {
  for (let size = Math.floor(area.height / paragraphs.length / lineHeight); ; size -= Math.ceil(size / 20)) {
    const lines = paragraphs.flatMap((paragraph, paragraphIndex) =>
      wrapText(paragraph, area.width / size).map(text => ({ text, paragraphIndex })),
    );
    const isWithinWidth = lines.every(({ text }) => estimateTextWidth(text) * size <= area.width);
    if (size <= 1 || (isWithinWidth && lines.length * Math.ceil(size * lineHeight) <= area.height))
      return { size, lines };
  }
}

/** Replaces the start of `text` with an ellipsis until it is at most `maxWidth` em wide. */
export function truncateStart(text: string, maxWidth: number): string {
  if (estimateTextWidth(text) <= maxWidth) return text;
  let length = 1;
  while (estimateTextWidth(`…${text.slice(-length - 1)}`) <= maxWidth) length++;
  return `…${text.slice(-length)}`;
}
