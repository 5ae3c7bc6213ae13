import type { DirectoryEntry, FileInfo } from '../../services/files/fileSystem';
import { getFileName } from './paths';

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
