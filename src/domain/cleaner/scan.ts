import type { DirectoryEntry, FileSystemService } from '../../services/files/fileSystem';
import { listTree } from '../files/entries';
import { getParentPath } from '../files/paths';
import { throwIfAborted } from '../files/transfer';
import { findDuplicates } from './duplicates';
import {
  classifyFile,
  findUniqueFileGroup,
  isRemovableCacheFile,
  isRemovableDirectory,
  isScannedDirectory,
  type CleanerItem,
} from './items';

export interface CleanerProgress {
  /** Whole percent. It never decreases. */
  percent: number;
  fileCount: number;
}

export interface CleanerControl {
  signal: AbortSignal;
  onProgress: (progress: CleanerProgress) => void;
}

/** The share of listing in a scan's progress; the rest is the comparison of contents. */
const LISTING_PERCENT = 60;
const FILES_PER_REPORT = 500;

/** Returns the outermost of those `directories` that hold nothing but such directories. */
function findEmptyDirectories(
  directories: readonly DirectoryEntry[],
  childCounts: Map<string, number>,
): DirectoryEntry[] {
  const emptyDirectories: DirectoryEntry[] = [];
  for (const directory of directories.toReversed()) {
    if (childCounts.get(directory.path) !== 0 || !isRemovableDirectory(directory)) continue;
    emptyDirectories.push(directory);
    const parentPath = getParentPath(directory.path);
    childCounts.set(parentPath, childCounts.get(parentPath)! - 1);
  }
  const emptyPaths = new Set(emptyDirectories.map(directory => directory.path));
  return emptyDirectories.filter(directory => !emptyPaths.has(getParentPath(directory.path)));
}

/** Scans the app's cache and every volume. It rejects if `signal` is aborted or the primary volume is unreadable. */
export async function scanStorage(
  fileSystem: FileSystemService,
  now: number,
  { signal, onProgress }: CleanerControl,
): Promise<CleanerItem[]> {
  const { appCache, storageRoot } = fileSystem.getDirectories();
  const items: CleanerItem[] = [];
  const personalFiles: DirectoryEntry[] = [];
  /** Has no entry for a directory that was not read. */
  const childCounts = new Map<string, number>();
  let reportedProgress: CleanerProgress = { percent: 0, fileCount: 0 };
  let fileCount = 0;
  let directoryCount = 1;

  function reportProgress(rawPercent: number): void {
    const percent = Math.max(reportedProgress.percent, Math.floor(rawPercent));
    if (percent > reportedProgress.percent || fileCount - reportedProgress.fileCount >= FILES_PER_REPORT) {
      onProgress((reportedProgress = { percent, fileCount }));
    }
  }

  async function readDirectory(path: string): Promise<DirectoryEntry[]> {
    throwIfAborted(signal);
    try {
      const children = await fileSystem.listDirectory(path);
      childCounts.set(path, children.length);
      return children;
    } catch (error) {
      if (path === storageRoot) throw error;
      return [];
    }
  }

  async function scanDirectory(path: string): Promise<DirectoryEntry[]> {
    const subdirectories: DirectoryEntry[] = [];
    for (const child of await readDirectory(path)) {
      if (child.isDirectory) {
        if (isScannedDirectory(child)) subdirectories.push(child);
        continue;
      }
      fileCount++;
      const fileClass = classifyFile(child, now);
      if (fileClass === 'personal') personalFiles.push(child);
      else if (fileClass === 'temporary') items.push({ ...child, group: 'temporary' });
    }
    directoryCount += subdirectories.length;
    reportProgress(LISTING_PERCENT * Math.min(1, childCounts.size / directoryCount));
    return subdirectories;
  }

  const roots = await Promise.all((await fileSystem.listVolumes()).map(volume => scanDirectory(volume.rootPath)));
  const directories = await listTree(roots.flat(), directory => scanDirectory(directory.path));
  for (const entry of await listTree(await readDirectory(appCache), directory => readDirectory(directory.path))) {
    if (!entry.isDirectory && isRemovableCacheFile(entry, now)) items.push({ ...entry, group: 'cache' });
  }

  const duplicateSets = await findDuplicates(fileSystem, personalFiles, signal, progress =>
    reportProgress(LISTING_PERCENT + (100 - LISTING_PERCENT) * progress),
  );
  const duplicatedFiles = new Set(duplicateSets.flatMap(duplicateSet => duplicateSet.copies));
  for (const file of personalFiles) {
    const group = findUniqueFileGroup(file, now);
    if (group && !duplicatedFiles.has(file)) items.push({ ...file, group });
  }
  throwIfAborted(signal);
  return [
    ...items.sort((first, second) => second.size - first.size),
    ...duplicateSets.flatMap(duplicateSet =>
      duplicateSet.copies.map((copy): CleanerItem => ({ ...copy, group: 'duplicates', duplicateSet })),
    ),
    ...findEmptyDirectories(directories, childCounts).map((directory): CleanerItem => ({
      ...directory,
      group: 'emptyDirectories',
    })),
  ];
}
