import { splitName } from './nameWords';

/** [start, end) offsets in a name. */
export type HighlightRange = [number, number];

/** Returns the ranges of the words of `name` in `nameMask`. A word that starts with one of `prefixes` is cut to it. */
export function getHighlightRanges(name: string, nameMask: number, prefixes: readonly string[] = []): HighlightRange[] {
  const ranges: HighlightRange[] = [];
  splitName(name).forEach(({ text, startOffset, endOffset }, index) => {
    if ((nameMask & (1 << index)) === 0) return;
    const prefixLength = Math.max(0, ...prefixes.map(prefix => (text.startsWith(prefix) ? prefix.length : 0)));
    const isCut = prefixLength > 0 && text.length === endOffset - startOffset;
    const rangeEnd = isCut ? startOffset + prefixLength : endOffset;
    const previousRange = ranges.at(-1);
    if (previousRange?.[1] === startOffset) previousRange[1] = rangeEnd;
    else ranges.push([startOffset, rangeEnd]);
  });
  return ranges;
}
