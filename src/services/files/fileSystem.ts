export interface FileInfo {
  /** Absolute path. */
  path: string;
  /** Bytes. */
  size: number;
  /** Epoch milliseconds. */
  modifiedAt: number;
}

export interface DirectoryEntry extends FileInfo {
  name: string;
  /** The `size` of a directory is 0. */
  isDirectory: boolean;
}

export interface StorageVolume {
  rootPath: string;
  /** The system's name for the volume. */
  label: string;
  isPrimary: boolean;
  /** Without the system partitions, so less than the advertised capacity. */
  totalBytes: number;
  freeBytes: number;
}

export interface KnownDirectories {
  /** Root of the primary shared storage. */
  storageRoot: string;
  /** Private to the app; needs no permission. */
  appFiles: string;
  /** Private to the app; Android may empty it. */
  appCache: string;
}

export type FileEncoding = 'base64' | 'utf8';

export type FileErrorCode = 'alreadyExists' | 'diskFull' | 'failed' | 'notFound' | 'permissionDenied';

/** What every method of `FileSystemService` rejects with. */
export interface FileError extends Error {
  code: FileErrorCode;
}

export interface CopyOptions {
  /** Aborting it rejects the copy, unless the copy is already complete. */
  signal?: AbortSignal;
  onProgress?: (copiedBytes: number) => void;
}

/** All paths are absolute. No method but `makeDirectory` creates a missing parent directory. */
export interface FileSystemService {
  getDirectories: () => KnownDirectories;
  listVolumes: () => Promise<StorageVolume[]>;
  /**
   * Resolves to all entries, in no order. One that cannot be inspected is listed as an empty file.
   * Rejects with `permissionDenied` for `Android/data` and `Android/obb`.
   */
  listDirectory: (path: string) => Promise<DirectoryEntry[]>;
  stat: (path: string) => Promise<DirectoryEntry>;
  exists: (path: string) => Promise<boolean>;
  readFile: (path: string, encoding: FileEncoding) => Promise<string>;
  /** Resolves to at most `length` bytes in base64. `offset` must be less than the file's size. */
  readChunk: (path: string, offset: number, length: number) => Promise<string>;
  /** Creates a file. Rejects with `alreadyExists` instead of overwriting, and leaves no partial file. */
  writeFile: (path: string, content: string, encoding: FileEncoding) => Promise<void>;
  /** Copies one file and flushes it. Rejects with `alreadyExists` instead of overwriting, and leaves no partial file. */
  copyFile: (sourcePath: string, destinationPath: string, options?: CopyOptions) => Promise<void>;
  /** Moves a file, or a directory within its volume. It never overwrites, and a failure leaves the source intact. */
  movePath: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file, or a directory with its contents. Resolves only if `path` is gone. */
  removePath: (path: string) => Promise<void>;
  /** Rejects if the directory has any entry. */
  removeEmptyDirectory: (path: string) => Promise<void>;
  /** Also creates missing parents. An existing directory is not an error. */
  makeDirectory: (path: string) => Promise<void>;
  /** Resolves to a digest that is equal for files with equal bytes. */
  hashFile: (path: string) => Promise<string>;
}
