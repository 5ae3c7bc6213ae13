import type { DirectoryEntry, FileSystemService } from '../../services/files/fileSystem';
import { throwIfAborted } from '../files/transfer';
import type { DuplicateSet } from './items';

const SAMPLE_BYTE_COUNT = 1024;
/** A smaller file is hashed about as fast as it is sampled. */
const MIN_SAMPLED_FILE_BYTES = 256_000;
const CONCURRENT_READ_COUNT = 8;

/** Returns the groups of at least two `files` with equal `keys`, which are parallel to `files`. A `null` key is in no group. */
function groupEqualFiles<Key>(
  files: readonly DirectoryEntry[],
  keys: readonly (Key | null)[],
): [Key, DirectoryEntry[]][] {
  const firstFilesByKey = new Map<Key, DirectoryEntry>();
  const groupsByKey = new Map<Key, DirectoryEntry[]>();
  keys.forEach((key, index) => {
    if (key === null) return;
    const file = files[index]!;
    const firstFile = firstFilesByKey.get(key);
    if (!firstFile) firstFilesByKey.set(key, file);
    else if (!groupsByKey.get(key)?.push(file)) groupsByKey.set(key, [firstFile, file]);
  });
  return [...groupsByKey];
}

/** Orders copies by how likely each is the original: the camera's, then the oldest, then the shortest path. */
function compareCopies(first: DirectoryEntry, second: DirectoryEntry): number {
  return (
    Number(second.path.includes('/DCIM/')) - Number(first.path.includes('/DCIM/')) ||
    first.modifiedAt - second.modifiedAt ||
    first.path.length - second.path.length
  );
}

/** Compares sizes, then first bytes, then digests. An unreadable file is no duplicate. The largest files come first. */
export async function findDuplicates(
  fileSystem: FileSystemService,
  files: readonly DirectoryEntry[],
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<DuplicateSet[]> {
  const sizeGroups = groupEqualFiles(
    files,
    files.map(file => file.size || null),
  );
  const duplicateSets: DuplicateSet[] = [];
  let startedCount = 0;
  let completedCount = 0;

  async function groupByContent(
    candidates: readonly DirectoryEntry[],
    readKey: (path: string) => Promise<string>,
  ): Promise<[string, DirectoryEntry[]][]> {
    const keys: (string | null)[] = [];
    for (const { path } of candidates) {
      throwIfAborted(signal);
      keys.push(await readKey(path).catch(() => null));
    }
    return groupEqualFiles(candidates, keys);
  }

  async function compareSizeGroups(): Promise<void> {
    while (startedCount < sizeGroups.length) {
      const [size, group] = sizeGroups[startedCount++]!;
      const candidates =
        size < MIN_SAMPLED_FILE_BYTES
          ? group
          : (await groupByContent(group, path => fileSystem.readChunk(path, 0, SAMPLE_BYTE_COUNT))).flatMap(
              ([, matches]) => matches,
            );
      for (const [digest, copies] of await groupByContent(candidates, fileSystem.hashFile)) {
        duplicateSets.push({ digest, copies: copies.sort(compareCopies) });
      }
      onProgress(++completedCount / sizeGroups.length);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_READ_COUNT }, compareSizeGroups));
  return duplicateSets.sort((first, second) => second.copies[0]!.size - first.copies[0]!.size);
}
