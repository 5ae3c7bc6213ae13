import type { CopyOptions, FileError, FileErrorCode, FileSystemService } from '../../services/files/fileSystem';
import type { Spec } from '../specs/NativeFileSystem';

export type FileSystemLibrary = typeof import('@dr.pogodin/react-native-fs');

// The library reports every failure to open a file as ENOENT, with the real errno later in the message.
// The Kotlin module's code is the class name of a java.nio exception, whose message has no errno.
const ERROR_PATTERNS: [FileErrorCode, RegExp][] = [
  ['alreadyExists', /^FileAlreadyExistsException|EEXIST/],
  ['diskFull', /ENOSPC|EDQUOT|No space left on device/],
  ['permissionDenied', /^AccessDeniedException|EACCES|EPERM|EROFS/],
  ['notFound', /^NoSuchFileException|ENOENT|does not exist/],
];

function throwFileError(cause: unknown): never {
  const message = cause instanceof Error ? cause.message : String(cause);
  const description = `${(cause as { code?: string } | null)?.code} ${message}`;
  const code = ERROR_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0] ?? 'failed';
  throw Object.assign(new Error(message, { cause }), { code }) satisfies FileError;
}

/** `nativeModule` does the long work: the library lists and hashes on the thread of all modules, and cannot stop a copy. */
export function createFileSystemService(library: FileSystemLibrary, nativeModule: Spec): FileSystemService {
  let copyCount = 0;

  /** Runs `writePath` only if `path` does not exist, and deletes what a failed `writePath` leaves there. */
  async function createExclusively(path: string, writePath: () => Promise<void>): Promise<void> {
    if (await library.exists(path)) throw new Error(`EEXIST: ${path} already exists`);
    try {
      await writePath();
    } catch (error) {
      if (await library.exists(path)) await library.unlink(path);
      throw error;
    }
  }

  async function movePath(sourcePath: string, destinationPath: string): Promise<void> {
    if (sourcePath.toLowerCase() !== destinationPath.toLowerCase()) {
      return createExclusively(destinationPath, () => library.moveFile(sourcePath, destinationPath));
    }
    // Shared storage ignores case, so a change of case needs an intermediate name.
    const intermediatePath = `${sourcePath}.${Date.now()}`;
    await movePath(sourcePath, intermediatePath);
    try {
      await movePath(intermediatePath, destinationPath);
    } catch (error) {
      await movePath(intermediatePath, sourcePath);
      throw error;
    }
  }

  async function copyFile(sourcePath: string, destinationPath: string, options: CopyOptions): Promise<void> {
    const copyId = String(++copyCount);
    const cancelCopy = (): void => nativeModule.cancelCopy(copyId);
    const subscription = nativeModule.onCopyProgress(progress => {
      if (progress.copyId === copyId) options.onProgress?.(progress.copiedBytes);
    });
    options.signal?.addEventListener('abort', cancelCopy);
    try {
      await nativeModule.copyFile(copyId, sourcePath, destinationPath);
    } finally {
      subscription.remove();
      options.signal?.removeEventListener('abort', cancelCopy);
    }
  }

  async function removePath(path: string): Promise<void> {
    await library.unlink(path);
    // The library ignores the result of File.delete().
    if (await library.exists(path)) throw new Error(`EACCES: ${path} was not deleted`);
  }

  return {
    getDirectories: () => ({
      storageRoot: library.ExternalStorageDirectoryPath,
      appFiles: library.DocumentDirectoryPath,
      appCache: library.CachesDirectoryPath,
    }),
    listVolumes: () => nativeModule.listVolumes().catch(throwFileError),
    listDirectory: path => nativeModule.listDirectory(path).catch(throwFileError),
    stat: path => nativeModule.readEntry(path).catch(throwFileError),
    exists: path => library.exists(path).catch(throwFileError),
    readFile: (path, encoding) => library.readFile(path, encoding).catch(throwFileError),
    readChunk: (path, offset, length) => library.read(path, length, offset, 'base64').catch(throwFileError),
    writeFile: (path, content, encoding) =>
      createExclusively(path, () => library.writeFile(path, content, encoding)).catch(throwFileError),
    appendFile: (path, content, encoding) => library.appendFile(path, content, encoding).catch(throwFileError),
    copyFile: (sourcePath, destinationPath, options = {}) =>
      copyFile(sourcePath, destinationPath, options).catch(throwFileError),
    movePath: (sourcePath, destinationPath) => movePath(sourcePath, destinationPath).catch(throwFileError),
    removePath: path => removePath(path).catch(throwFileError),
    removeEmptyDirectory: path => nativeModule.removeEmptyDirectory(path).catch(throwFileError),
    makeDirectory: path => library.mkdir(path).catch(throwFileError),
    hashFile: path => nativeModule.hashFile(path).catch(throwFileError),
  };
}
