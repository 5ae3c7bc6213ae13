import type { Paragraph } from '../types';
import { SOFT_HYPHEN } from './documentText';

/** The fields of a PDF.js text item that locate it. */
export interface PdfTextItem {
  str: string;
  transform: number[];
  width: number;
  height: number;
  hasEOL: boolean;
}

interface Line {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

const HEADING_SIZE_RATIO = 1.15;
const MAX_HEADING_LENGTH = 150;
/** In multiples of the font size. */
const MAX_LINE_SPACING = 1.75;
const MIN_COLUMN_GAP = 2;
const LIST_MARKER_PATTERN = /^(?:[•◦▪●–-]|\d{1,2}[.)])\s/;

function groupLines(items: PdfTextItem[]): Line[] {
  const lines: Line[] = [];
  let line: Line | undefined;
  for (const { str: text, transform, width, height, hasEOL } of items) {
    const [, , , , left = 0, baseline = 0] = transform;
    if (/\S/.test(text)) {
      if (!line) lines.push((line = { text: '', left, right: left, baseline, fontSize: height }));
      if (left - line.right > MIN_COLUMN_GAP * height) line.text = `${line.text.trimEnd()}\t`;
      line.right = Math.max(line.right, left + width);
      line.fontSize = Math.max(line.fontSize, height);
    }
    if (line) line.text += text;
    if (hasEOL) line = undefined;
  }
  return lines;
}

/** A line continues the previous one if it lies just below it and its first word would not have fitted there. */
function continuesParagraph(previous: Line, line: Line): boolean {
  const spacing = (previous.baseline - line.baseline) / line.fontSize;
  const firstWordLength = line.text.search(/\s|$/);
  const firstWordWidth = ((line.right - line.left) * (firstWordLength + 4)) / line.text.length;
  return (
    spacing > 0 &&
    spacing < MAX_LINE_SPACING &&
    Math.abs(previous.fontSize - line.fontSize) < 1 &&
    previous.right + firstWordWidth > line.right &&
    previous.right - previous.left > 12 * line.fontSize &&
    !LIST_MARKER_PATTERN.test(line.text) &&
    !(previous.text + line.text).includes('\t')
  );
}

/** Rebuilds the paragraphs of a page, since a PDF stores only positioned pieces of lines. */
export function groupPdfParagraphs(items: PdfTextItem[]): Paragraph[] {
  const lines = groupLines(items);
  const bodyFontSize = lines.map(line => line.fontSize).sort((first, second) => first - second)[lines.length >> 1] ?? 0;
  const paragraphs: Paragraph[] = [];
  lines.forEach((line, index) => {
    const paragraph = paragraphs.at(-1);
    const text = line.text.trim();
    if (!paragraph || !continuesParagraph(lines[index - 1]!, line)) {
      paragraphs.push({ text, isHeading: line.fontSize > bodyFontSize * HEADING_SIZE_RATIO });
      return;
    }
    const isHyphenated = /\p{L}-$/u.test(paragraph.text.slice(-2)) && /^\p{Ll}/u.test(text);
    paragraph.text = isHyphenated ? paragraph.text.slice(0, -1) + SOFT_HYPHEN + text : `${paragraph.text} ${text}`;
    paragraph.isHeading &&= paragraph.text.length <= MAX_HEADING_LENGTH;
  });
  return paragraphs;
}
