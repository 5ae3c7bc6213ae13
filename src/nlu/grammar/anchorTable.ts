/** An ID is two digits. The digits are the characters from "#" to "[", none of which JSON escapes. */
const ZERO_CHARACTER_CODE = 35;
const ID_RADIX = 57;

/**
 * The serializable form of an `AnchorIndex`, in strings, which are smaller than array literals and load faster.
 * A requirement is a set of symbols of which every match of a pattern contains one. The rarest is the pattern's anchor.
 */
export interface AnchorTable {
  /** By `getBucketKey`: for each symbol, a bar, the symbol, a space and the IDs of the requirements that contain it. */
  buckets: Record<string, string>;
  /** For each requirement, the result of `encodePatterns` for the patterns that it anchors. Bars separate them. */
  anchoredPatterns: string;
  /** The IDs of the patterns that require no word. */
  unanchoredIds: string;
}

export interface AnchoredPattern {
  id: number;
  /** Without the anchor. */
  requirementIds: number[];
  /** Alternative requirements for the start and for the end of an utterance. Empty if any word can lie there. */
  startIds: number[];
  endIds: number[];
}

function getBucketKey(symbol: string): string {
  return symbol.slice(0, 2);
}

export function encodeIds(ids: readonly number[]): string {
  if (Math.max(...ids) >= ID_RADIX ** 2) throw new RangeError(`An ID must be less than ${ID_RADIX ** 2}`);
  const digits = ids.flatMap(id => [Math.floor(id / ID_RADIX), id % ID_RADIX]);
  return String.fromCharCode(...digits.map(digit => ZERO_CHARACTER_CODE + digit));
}

export function decodeIds(text: string): number[] {
  const ids: number[] = [];
  for (let index = 0; index < text.length; index += 2) {
    const highDigit = text.charCodeAt(index) - ZERO_CHARACTER_CODE;
    ids.push(highDigit * ID_RADIX + text.charCodeAt(index + 1) - ZERO_CHARACTER_CODE);
  }
  return ids;
}

export function encodePatterns(patterns: readonly AnchoredPattern[]): string {
  return patterns
    .map(({ id, requirementIds, startIds, endIds }) =>
      [[...requirementIds, id], startIds, endIds].map(encodeIds).join('!'),
    )
    .join(' ');
}

export function decodePatterns(text: string): AnchoredPattern[] {
  return text.split(' ').map(entry => {
    const [ids = [], startIds = [], endIds = []] = entry.split('!').map(decodeIds);
    return { id: ids.pop()!, requirementIds: ids, startIds, endIds };
  });
}

export function encodeBuckets(requirementIdsBySymbol: ReadonlyMap<string, number[]>): AnchorTable['buckets'] {
  const buckets: AnchorTable['buckets'] = {};
  for (const symbol of [...requirementIdsBySymbol.keys()].sort()) {
    const key = getBucketKey(symbol);
    buckets[key] = `${buckets[key] ?? '|'}${symbol} ${encodeIds(requirementIdsBySymbol.get(symbol)!)}|`;
  }
  return buckets;
}

/** Returns the encoded IDs, or `null` if `table` does not contain `symbol`. */
export function findRequirementIds(table: AnchorTable, symbol: string): string | null {
  const bucket = table.buckets[getBucketKey(symbol)] ?? '';
  const prefix = `|${symbol} `;
  const index = bucket.indexOf(prefix);
  return index < 0 ? null : bucket.slice(index + prefix.length, bucket.indexOf('|', index + 1));
}
