import type { DirectoryEntry, FileSystemService } from '../../services/files/fileSystem';
import { isSameVersion, listTree } from '../files/entries';
import { hasFileErrorCode } from '../files/errors';
import { isRemovableDirectory, type CleanerItem, type DuplicateSet, type Selection } from './items';
import type { CleanerControl } from './scan';

export interface CleanupResult {
  freedBytes: number;
  deletedCount: number;
  /** Selected items that changed after the scan, had no other copy left, or could not be deleted. */
  keptCount: number;
  /** What is left to review. */
  remainingItems: CleanerItem[];
}

async function isUnchanged(fileSystem: FileSystemService, file: DirectoryEntry, digest?: string): Promise<boolean> {
  const current = await fileSystem.stat(file.path);
  if (current.isDirectory || !isSameVersion(file, current)) return false;
  return digest === undefined || (await fileSystem.hashFile(file.path)) === digest;
}

async function hasRemainingCopy(
  fileSystem: FileSystemService,
  { digest, copies }: DuplicateSet,
  selection: Selection,
): Promise<boolean> {
  for (const copy of copies) {
    if (!selection.has(copy.path) && (await isUnchanged(fileSystem, copy, digest).catch(() => false))) return true;
  }
  return false;
}

async function deleteItem(
  fileSystem: FileSystemService,
  item: CleanerItem,
  selection: Selection,
): Promise<'deleted' | 'kept' | 'missing'> {
  const { path, isDirectory, duplicateSet } = item;
  try {
    if (isDirectory) {
      const tree = await listTree([item], directory => fileSystem.listDirectory(directory.path));
      if (!tree.every(entry => entry.isDirectory && isRemovableDirectory(entry))) return 'kept';
      for (const directory of tree.reverse()) await fileSystem.removeEmptyDirectory(directory.path);
      return 'deleted';
    }
    if (!(await isUnchanged(fileSystem, item, duplicateSet?.digest))) return 'kept';
    if (duplicateSet && !(await hasRemainingCopy(fileSystem, duplicateSet, selection))) return 'kept';
    await fileSystem.removePath(path);
    return 'deleted';
  } catch (error) {
    return hasFileErrorCode(error, 'notFound') ? 'missing' : 'kept';
  }
}

/** Returns `items` without `handledPaths`, and without the files that no longer have a duplicate. */
function listRemainingItems(items: readonly CleanerItem[], handledPaths: ReadonlySet<string>): CleanerItem[] {
  const remainingSets = new Map<DuplicateSet, DuplicateSet>();
  return items.flatMap(item => {
    if (handledPaths.has(item.path)) return [];
    if (!item.duplicateSet) return [item];
    const duplicateSet = remainingSets.get(item.duplicateSet) ?? {
      ...item.duplicateSet,
      copies: item.duplicateSet.copies.filter(copy => !handledPaths.has(copy.path)),
    };
    remainingSets.set(item.duplicateSet, duplicateSet);
    return duplicateSet.copies.length > 1 ? [{ ...item, duplicateSet }] : [];
  });
}

/** Checks each selected item against the disk immediately before deleting it. Aborting `signal` gives a partial result. */
export async function deleteSelectedItems(
  fileSystem: FileSystemService,
  items: readonly CleanerItem[],
  selection: Selection,
  { signal, onProgress }: CleanerControl,
): Promise<CleanupResult> {
  const selectedItems = items.filter(item => selection.has(item.path));
  const handledPaths = new Set<string>();
  const counts = { deleted: 0, kept: 0, missing: 0 };
  let freedBytes = 0;
  let reportedPercent = 0;
  for (const item of selectedItems) {
    if (signal.aborted) break;
    const status = await deleteItem(fileSystem, item, selection);
    counts[status]++;
    if (status === 'deleted') freedBytes += item.size;
    handledPaths.add(item.path);
    const percent = Math.floor((100 * handledPaths.size) / selectedItems.length);
    if (percent > reportedPercent) onProgress({ percent, fileCount: handledPaths.size });
    reportedPercent = percent;
  }
  return {
    freedBytes,
    deletedCount: counts.deleted,
    keptCount: counts.kept,
    remainingItems: listRemainingItems(items, handledPaths),
  };
}
