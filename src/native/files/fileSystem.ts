import type { CopyOptions, FileEncoding, FileSystemService } from '../../services/files/fileSystem';
import type { Spec } from '../specs/NativeFileSystem';
import { throwFileError } from './fileErrors';

export type FileSystemLibrary = typeof import('@dr.pogodin/react-native-fs');

/** The library opens a stream with `Uri.parse(path)`, which takes the text before any colon as a scheme. */
function toFileUri(path: string): string {
  // With two slashes, the library would remove the scheme.
  return `file:${path.split('/').map(encodeURIComponent).join('/')}`;
}

/**
 * `nativeModule` lists, hashes, copies, moves and creates directories: the library works on the thread of all modules
 * and cannot stop a copy, its move overwrites the destination and deletes the source of an unflushed copy, and its
 * `mkdir` reports no errno and accepts an existing file.
 */
export function createFileSystemService(library: FileSystemLibrary, nativeModule: Spec): FileSystemService {
  let copyCount = 0;
  const pendingWritePaths = new Set<string>();

  async function writeFile(path: string, content: string, encoding: FileEncoding): Promise<void> {
    if (pendingWritePaths.has(path)) throw new Error(`${path}: EEXIST (a write is pending)`);
    pendingWritePaths.add(path);
    try {
      if (await library.exists(path)) throw new Error(`${path}: EEXIST`);
      await library.writeFile(toFileUri(path), content, encoding).catch(async (error: unknown) => {
        if (await library.exists(path)) await library.unlink(path);
        throw error;
      });
    } finally {
      pendingWritePaths.delete(path);
    }
  }

  async function movePath(sourcePath: string, destinationPath: string): Promise<void> {
    if (sourcePath.toLowerCase() !== destinationPath.toLowerCase())
      return nativeModule.movePath(sourcePath, destinationPath);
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
    if (await library.exists(path)) throw new Error(`${path}: EACCES (not deleted)`);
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
    readFile: (path, encoding) => library.readFile(toFileUri(path), encoding).catch(throwFileError),
    readChunk: (path, offset, length) => library.read(toFileUri(path), length, offset, 'base64').catch(throwFileError),
    writeFile: (path, content, encoding) => writeFile(path, content, encoding).catch(throwFileError),
    copyFile: (sourcePath, destinationPath, options = {}) =>
      copyFile(sourcePath, destinationPath, options).catch(throwFileError),
    movePath: (sourcePath, destinationPath) => movePath(sourcePath, destinationPath).catch(throwFileError),
    removePath: path => removePath(path).catch(throwFileError),
    removeEmptyDirectory: path => nativeModule.removeEmptyDirectory(path).catch(throwFileError),
    makeDirectory: path => nativeModule.makeDirectory(path).catch(throwFileError),
    hashFile: path => nativeModule.hashFile(path).catch(throwFileError),
  };
}
