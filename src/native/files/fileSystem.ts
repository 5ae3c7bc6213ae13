import type { DirectoryEntry, FileError, FileErrorCode, FileSystemService } from '../../services/files/fileSystem';
import type { Spec } from '../specs/NativeFileIndex';

export type FileSystemLibrary = typeof import('@dr.pogodin/react-native-fs');

interface LibraryEntry {
  path: string;
  size: number;
  mtime: Date | null;
  isDirectory: () => boolean;
}

// The library reports every failure to open a file as ENOENT, with the real errno later in the message.
const ERROR_PATTERNS: [FileErrorCode, RegExp][] = [
  ['alreadyExists', /EEXIST/],
  ['diskFull', /ENOSPC|EDQUOT/],
  ['permissionDenied', /EACCES|EPERM|EROFS/],
  ['notFound', /ENOENT|does not exist/],
];

function throwFileError(cause: unknown): never {
  const message = cause instanceof Error ? cause.message : String(cause);
  const code = ERROR_PATTERNS.find(([, pattern]) => pattern.test(message))?.[0] ?? 'failed';
  throw Object.assign(new Error(message, { cause }), { code }) satisfies FileError;
}

function toDirectoryEntry({ path, size, mtime, isDirectory }: LibraryEntry): DirectoryEntry {
  return {
    path,
    name: path.slice(path.lastIndexOf('/') + 1),
    isDirectory: isDirectory(),
    size: isDirectory() ? 0 : size,
    modifiedAt: mtime?.getTime() ?? 0,
  };
}

export function createFileSystemService(library: FileSystemLibrary, nativeModule: Spec): FileSystemService {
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
    listDirectory: path => library.readDir(path).then(entries => entries.map(toDirectoryEntry), throwFileError),
    stat: path => library.stat(path).then(toDirectoryEntry, throwFileError),
    exists: path => library.exists(path).catch(throwFileError),
    readFile: (path, encoding) => library.readFile(path, encoding).catch(throwFileError),
    readChunk: (path, offset, length) => library.read(path, length, offset, 'base64').catch(throwFileError),
    writeFile: (path, content, encoding) =>
      createExclusively(path, () => library.writeFile(path, content, encoding)).catch(throwFileError),
    appendFile: (path, content, encoding) => library.appendFile(path, content, encoding).catch(throwFileError),
    copyFile: (sourcePath, destinationPath) =>
      createExclusively(destinationPath, () => library.copyFile(sourcePath, destinationPath)).catch(throwFileError),
    movePath: (sourcePath, destinationPath) => movePath(sourcePath, destinationPath).catch(throwFileError),
    removePath: path => removePath(path).catch(throwFileError),
    makeDirectory: path => library.mkdir(path).catch(throwFileError),
    // The library hashes on the thread that all native modules share, which a large video would block for seconds.
    hashFile: path => nativeModule.hashFile(path).catch(throwFileError),
  };
}
