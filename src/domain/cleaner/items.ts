import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { DirectoryEntry } from '../../services/files/fileSystem';
import { getFileCategory } from '../files/categories';
import { sumSizes } from '../files/entries';
import { getRelativePath, isHiddenPath } from '../files/paths';

export const CLEANER_GROUPS = ['cache', 'temporary', 'installers', 'emptyDirectories', 'duplicates', 'large'] as const;
export type CleanerGroup = (typeof CLEANER_GROUPS)[number];

export interface DuplicateSet {
  digest: string;
  /** Files with equal bytes, the likely original first. */
  copies: DirectoryEntry[];
}

/** Something that the cleaner offers to delete. A path is in at most one item. */
export interface CleanerItem extends DirectoryEntry {
  group: CleanerGroup;
  duplicateSet?: DuplicateSet;
}

export type Selection = ReadonlySet<string>;

const MIN_LARGE_FILE_BYTES = 100_000_000;
const MIN_INSTALLER_AGE_MS = 7 * millisecondsInDay;
/** A younger temporary file may belong to a running download or an open editor. */
const MIN_TEMPORARY_AGE_MS = millisecondsInDay;
/** A younger copy of a shared document may be open in the viewer. */
const MIN_INCOMING_AGE_MS = millisecondsInHour;

const GENERATED_PATH_PATTERN = /\/(?:\.thumbnails\/[^/]+|thumbs\.db|\.ds_store)$/i;
const TEMPORARY_NAME_PATTERN = /\.(?:tmp|temp|part|partial|crdownload)$|^~\$/i;
const STANDARD_DIRECTORY_PATTERN =
  /^(?:Alarms|Audiobooks|DCIM|DCIM\/Camera|Documents|Download|LOST\.DIR|Movies|Music|Notifications|Pictures|Podcasts|Recordings|Ringtones|Android(?:\/.*)?|)$/i;
const APP_DATA_PATTERN = /^Android\/(?:data|obb)$/i;

/** A preview that its app creates again. `.nomedia` is a setting. */
function isGeneratedFile({ path, name }: DirectoryEntry): boolean {
  return GENERATED_PATH_PATTERN.test(path) && name !== '.nomedia';
}

/** Hidden directories hold other apps' data, such as a repository, a vault or a trash. */
export function isScannedDirectory({ path, name }: DirectoryEntry): boolean {
  return name.startsWith('.') ? name === '.thumbnails' : !APP_DATA_PATTERN.test(getRelativePath(path));
}

export function isRemovableDirectory({ path }: DirectoryEntry): boolean {
  return !isHiddenPath(path) && !STANDARD_DIRECTORY_PATTERN.test(getRelativePath(path));
}

export function isRemovableCacheFile({ path, modifiedAt }: DirectoryEntry, now: number): boolean {
  return !path.includes('/incoming/') || now - modifiedAt >= MIN_INCOMING_AGE_MS;
}

/** Returns `ignored` for a file that the cleaner never offers, and `personal` for the user's own. */
export function classifyFile(file: DirectoryEntry, now: number): 'ignored' | 'personal' | 'temporary' {
  if (isGeneratedFile(file)) return 'temporary';
  if (TEMPORARY_NAME_PATTERN.test(file.name))
    return now - file.modifiedAt >= MIN_TEMPORARY_AGE_MS ? 'temporary' : 'ignored';
  return isHiddenPath(file.path) ? 'ignored' : 'personal';
}

/** Returns the group of a personal file that has no duplicate. */
export function findUniqueFileGroup({ name, size, modifiedAt }: DirectoryEntry, now: number): CleanerGroup | null {
  if (now - modifiedAt >= MIN_INSTALLER_AGE_MS && getFileCategory(name) === 'installer') return 'installers';
  return size >= MIN_LARGE_FILE_BYTES ? 'large' : null;
}

/** Selects only what an app creates again by itself. */
export function createDefaultSelection(items: readonly CleanerItem[]): Selection {
  return new Set(
    items
      .filter(item => item.group === 'cache' || (item.group === 'temporary' && isGeneratedFile(item)))
      .map(item => item.path),
  );
}

/** Adds `items` to `selection`, except for the last unselected copy of a duplicate set. */
export function selectItems(selection: Selection, items: readonly CleanerItem[]): Selection {
  const paths = new Set(selection);
  // In reverse, the copy that remains is the likely original.
  for (const { path, duplicateSet } of items.toReversed()) {
    if (duplicateSet?.copies.some(copy => copy.path !== path && !paths.has(copy.path)) ?? true) paths.add(path);
  }
  return paths;
}

export function deselectItems(selection: Selection, items: readonly CleanerItem[]): Selection {
  const paths = new Set(selection);
  for (const { path } of items) paths.delete(path);
  return paths;
}

/** Returns `items` without the first copy of each duplicate set. */
export function listDeletableItems(items: readonly CleanerItem[]): CleanerItem[] {
  return items.filter(item => item.duplicateSet?.copies[0]?.path !== item.path);
}

export function countReviewableBytes(items: readonly CleanerItem[]): number {
  return sumSizes(listDeletableItems(items));
}
