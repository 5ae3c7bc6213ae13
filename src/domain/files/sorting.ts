import type { DirectoryEntry } from '../../services/files/fileSystem';
import { foldText } from '../text';
import { getExtension } from './paths';

export const SORT_ORDERS = [
  'nameAscending',
  'nameDescending',
  'newest',
  'oldest',
  'largest',
  'smallest',
  'type',
] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

/** The number of entries that a list sorts before it is scrolled. */
export const INITIAL_SORT_LIMIT = 120;

interface SortRecord {
  entry: DirectoryEntry;
  rank: number;
  name: string;
}

const DIGITS_PATTERN = /0*(\d+)/g;
/** Entries are visited in interleaved passes, so that a listing in the opposite order also gives a low bound early. */
const PASS_COUNT = 32;

const RANK_GETTERS: Partial<Record<SortOrder, (entry: DirectoryEntry) => number>> = {
  newest: entry => -entry.modifiedAt,
  oldest: entry => entry.modifiedAt,
  largest: entry => -entry.size,
  smallest: entry => entry.size,
};

const weightsByCharacter: Record<string, number> = {};

/** Prefixes a number with its length, so that "2" sorts before "10". */
function encodeNumber(_match: string, digits: string): string {
  return `0${String.fromCharCode(digits.length)}${digits}`;
}

/** Defines the order of names. `Intl.Collator` calls into Java for each comparison on Hermes. */
function createNameKey(name: string): string {
  // The dot sorts first, so that "a.txt" precedes "a (1).txt".
  // The lower case of a sigma depends on its neighbors, which `getWeight` does not see.
  return foldText(name).replaceAll('ς', 'σ').replaceAll('.', '\0').replace(DIGITS_PATTERN, encodeNumber);
}

/** Returns the first code unit of the key of `character`, or `NaN` if that key is empty. */
function getWeight(character = ''): number {
  return (weightsByCharacter[character] ??= createNameKey(character).charCodeAt(0));
}

function isDigit(code: number): boolean {
  return code >= 0x30 && code <= 0x39;
}

function compareCodeUnits(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/** Compares the keys of both names, but creates them only if the first differing number or character is a tie. */
function compareNames(first: string, second: string): number {
  let index = 0;
  while (first.charCodeAt(index) === second.charCodeAt(index)) index++;
  while (index > 0 && isDigit(first.charCodeAt(index - 1))) index--;
  const difference =
    isDigit(first.charCodeAt(index)) && isDigit(second.charCodeAt(index))
      ? parseInt(first.slice(index), 10) - parseInt(second.slice(index), 10)
      : getWeight(first[index]) - getWeight(second[index]);
  return difference || compareCodeUnits(createNameKey(first), createNameKey(second));
}

/**
 * Returns the first `limit` of `entries` in `order`. For a small `limit` it compares most entries only once.
 * Directories come first. Names ignore case and accents, compare numbers by value, and break ties.
 */
export function sortEntries(entries: readonly DirectoryEntry[], order: SortOrder, limit: number): DirectoryEntry[] {
  const getRank = RANK_GETTERS[order];
  const nameDirection = order === 'nameDescending' ? -1 : 1;
  const compareRecords = (first: SortRecord, second: SortRecord): number =>
    +second.entry.isDirectory - +first.entry.isDirectory ||
    first.rank - second.rank ||
    nameDirection * compareNames(first.name, second.name) ||
    compareCodeUnits(first.entry.path, second.entry.path);
  const records: SortRecord[] = [];
  let upperBound: SortRecord | undefined;

  for (let offset = 0; offset < PASS_COUNT; offset++) {
    for (let index = offset; index < entries.length; index += PASS_COUNT) {
      const entry = entries[index]!;
      const name = order === 'type' ? `${getExtension(entry.name)}.${entry.name}` : entry.name;
      const record = { entry, rank: getRank?.(entry) ?? 0, name };
      if (upperBound && compareRecords(record, upperBound) > 0) continue;
      if (records.push(record) === 2 * limit) {
        records.sort(compareRecords).splice(limit);
        upperBound = records.at(-1);
      }
    }
  }
  return records
    .sort(compareRecords)
    .slice(0, limit)
    .map(record => record.entry);
}
