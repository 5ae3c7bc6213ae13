import type { Paragraph } from '../types';
import { escapeCharacters } from './search';
import { replaceSymbols } from './symbols';

const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const MAX_RESTORED_LENGTH = 4_000;

/** A piece of one line, as the Office renderer paints it. */
interface Run {
  text: string;
  direction?: 'ltr' | 'rtl';
  sourceRunIndex?: number;
}

/** Splits `items` wherever `continuesGroup` is false for two neighbors. */
export function groupAdjacent<Item>(items: Item[], continuesGroup: (previous: Item, item: Item) => boolean): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && continuesGroup(items[index - 1]!, item)) groups.at(-1)!.push(item);
    else groups.push([item]);
  });
  return groups;
}

/** Returns the runs of one line, which are painted from left to right, in reading order. */
export function sortLogically<LineRun extends Run>(line: LineRun[]): LineRun[] {
  const isLeftToRight = ({ text, direction }: Run): boolean =>
    direction ? direction === 'ltr' : !RIGHT_TO_LEFT_PATTERN.test(text) && /[\p{L}\p{N}]/u.test(text);
  if (!line.some(({ text }) => RIGHT_TO_LEFT_PATTERN.test(text))) return line;
  const groups = groupAdjacent(line, (previous, run) => isLeftToRight(previous) === isLeftToRight(run));
  if (2 * line.filter(isLeftToRight).length <= line.length) groups.reverse();
  return groups
    .flatMap(group => (isLeftToRight(group[0]!) ? group : group.reverse()))
    .sort((first, second) => (first.sourceRunIndex ?? -1) - (second.sourceRunIndex ?? -1));
}

/** Returns `paintedText` with the case and whitespace that it has in `sourceText`, which undoes "all caps". */
export function findSourceText(paintedText: string, sourceText: string): string | undefined {
  if (paintedText.length > MAX_RESTORED_LENGTH) return undefined;
  const pattern = escapeCharacters(paintedText.replace(/\s+/g, '')).join('\\s*');
  return (new RegExp(pattern, 'u').exec(sourceText) ?? new RegExp(pattern, 'iu').exec(sourceText))?.[0];
}

export function splitParagraphs(text: string, isHeading = false): Paragraph[] {
  const lines = replaceSymbols(text).replace(/ +/g, ' ').match(/\S.*/g) ?? [];
  return lines.map(line => ({ text: line.trimEnd(), isHeading }));
}

/** Returns the titles, categories and values of charts, without the English labels that the library adds. */
export function getChartParagraphs(elements: { elementType: string; text?: string }[]): Paragraph[] {
  return elements
    .filter(({ elementType }) => elementType === 'chart')
    .map(({ text = '' }) => text.replace(/^(?:Chart type:.*|Title:|Categories:|Series:?)/gm, ''))
    .flatMap(text =>
      splitParagraphs(text.replace(/\d+\.\d{12,}/g, number => String(Number(Number(number).toPrecision(10))))),
    );
}
