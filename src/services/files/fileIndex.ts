import type { Subscribe } from '../subscription';
import type { FileInfo } from './fileSystem';

export interface IndexedFile extends FileInfo {
  /** Positive row id. It is kept by a move within a volume. */
  id: number;
  /** Epoch milliseconds, truncated to whole seconds. */
  modifiedAt: number;
}

export interface FileIndexChange {
  /** Ids of the added, changed and deleted rows, or `null` when any row may have changed. */
  ids: readonly number[] | null;
}

/**
 * Android's table of the files in shared storage, without directories.
 * Without the `files` permission it holds only the files that Nimbo created.
 */
export interface FileIndexService {
  /** Resolves to at most `limit` files whose id is greater than `afterId`, in ascending order of id. */
  listFiles: (afterId: number, limit: number) => Promise<IndexedFile[]>;
  /** Resolves to the files with `ids`, without those that were deleted. */
  getFiles: (ids: readonly number[]) => Promise<IndexedFile[]>;
  onChange: Subscribe<FileIndexChange>;
}
