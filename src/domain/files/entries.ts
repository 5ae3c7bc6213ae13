import type { DirectoryEntry, FileInfo } from '../../services/files/fileSystem';
import { foldText } from '../text';
import { getExtension, getFileName } from './paths';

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

interface SortRecord {
  entry: DirectoryEntry;
  rank: number;
  key: string;
}

const DIGITS_PATTERN = /0*(\d+)/g;

const RANK_GETTERS: Partial<Record<SortOrder, (entry: DirectoryEntry) => number>> = {
  newest: entry => -entry.modifiedAt,
  oldest: entry => entry.modifiedAt,
  largest: entry => -entry.size,
  smallest: entry => entry.size,
};

/** Prefixes a number with its length, so that "2" sorts before "10". */
function encodeNumber(_match: string, digits: string): string {
  return `0${String.fromCharCode(digits.length)}${digits}`;
}

/** `Intl.Collator` calls into Java for each comparison on Hermes, so each name is converted to a key once instead. */
function createNameKey(name: string): string {
  // The dot sorts first, so that "a.txt" precedes "a (1).txt".
  return foldText(name).replaceAll('.', '\0').replace(DIGITS_PATTERN, encodeNumber);
}

function compareRecords(first: SortRecord, second: SortRecord): number {
  return first.rank - second.rank || (first.key < second.key ? -1 : first.key > second.key ? 1 : 0);
}

/** Directories come first. Names ignore case and accents, compare numbers by value, and break ties. */
export function sortEntries(entries: readonly DirectoryEntry[], order: SortOrder): DirectoryEntry[] {
  const getRank = RANK_GETTERS[order];
  const sortedEntries = entries
    .map(entry => {
      const key = createNameKey(order === 'type' ? `${getExtension(entry.name)}.${entry.name}` : entry.name);
      return { entry, rank: getRank?.(entry) ?? 0, key };
    })
    .sort(compareRecords)
    .map(record => record.entry);
  if (order === 'nameDescending') sortedEntries.reverse();
  return sortedEntries.filter(entry => entry.isDirectory).concat(sortedEntries.filter(entry => !entry.isDirectory));
}

export function toFileEntry({ path, size, modifiedAt }: FileInfo): DirectoryEntry {
  return { path, size, modifiedAt, name: getFileName(path), isDirectory: false };
}

export function sumSizes(files: readonly { size: number }[]): number {
  return files.reduce((byteCount, file) => byteCount + file.size, 0);
}

export function isSameVersion(first: FileInfo, second: FileInfo): boolean {
  return first.size === second.size && first.modifiedAt === second.modifiedAt;
}

/** Returns `roots` and their descendants, each directory before its contents. */
export async function listTree(
  roots: readonly DirectoryEntry[],
  listChildren: (directory: DirectoryEntry) => Promise<DirectoryEntry[]>,
): Promise<DirectoryEntry[]> {
  const entries = [...roots];
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index]!;
    if (entry.isDirectory) for (const child of await listChildren(entry)) entries.push(child);
  }
  return entries;
}
