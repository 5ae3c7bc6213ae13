import type { ArchiveEntry } from '../../contracts/viewer';
import { foldText } from './text';

export interface ArchiveItem {
  /** The name of a directory ends with a slash. */
  name: string;
  size: number;
  fileCount: number;
}

/** Orders directories first and numbers by value, without the cost of `Intl.Collator` on Hermes. */
function getSortKey(name: string): string {
  return (name.endsWith('/') ? '0' : '1') + foldText(name).replace(/\d+/g, digits => digits.padStart(12, '0'));
}

/** Returns the files and directories directly under `directoryPath`, which is empty or ends with a slash. */
export function listArchiveDirectory(entries: ArchiveEntry[], directoryPath: string): ArchiveItem[] {
  const itemsByName = new Map<string, ArchiveItem>();
  for (const { path, size } of entries) {
    if (!path.startsWith(directoryPath)) continue;
    const name = path.slice(directoryPath.length, path.indexOf('/', directoryPath.length) + 1 || undefined);
    const item = itemsByName.get(name);
    itemsByName.set(name, { name, size: size + (item?.size ?? 0), fileCount: 1 + (item?.fileCount ?? 0) });
  }
  return Array.from(itemsByName.values(), item => ({ item, sortKey: getSortKey(item.name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ item }) => item);
}
