import { getFileName, getParentPath, getVolumeRoot } from '../../../src/domain/files/paths';
import type {
  DirectoryEntry,
  FileEncoding,
  FileSystemService,
  KnownDirectories,
  StorageVolume,
} from '../../../src/services/files/fileSystem';
import { convertToAsync, createState, type FakeState } from '../device';
import {
  createFileError,
  isAppDataPath,
  isSharedPath,
  MEMORY_CARD_ROOT,
  STORAGE_ROOT,
  type FakeFile,
  type FileNode,
  type FileTree,
} from './fileTree';

export const KNOWN_DIRECTORIES: KnownDirectories = {
  storageRoot: STORAGE_ROOT,
  appFiles: '/data/user/0/app.nimbo/files',
  appCache: '/data/user/0/app.nimbo/cache',
};

const TOTAL_BYTES = 128e9;
const SYSTEM_AND_APP_BYTES = 84e9;
const MEMORY_CARD_BYTES = 32e9;
const COPY_BLOCK_COUNT = 10;
const BASE64_CHUNK_LENGTH = 3 * 4096;
const MAX_NAME_BYTES = 255;
const INVALID_FAT_CHARACTER_PATTERN = /["*:<>?\\|\p{Cc}]/u;

export interface FakeFileOperations extends FileSystemService {
  /** While set, every write and copy rejects with `diskFull`. */
  isDiskFull: FakeState<boolean>;
  /** The duration of each directory listing, and of each tenth of a copy. */
  latencyMs: FakeState<number>;
  insertMemoryCard: () => void;
  readBytes: (path: string) => Promise<Uint8Array>;
}

function encodeBytes(bytes: Uint8Array, encoding: FileEncoding): string {
  if (encoding === 'utf8') return new TextDecoder().decode(bytes);
  let base64 = '';
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_LENGTH) {
    base64 += btoa(String.fromCharCode(...bytes.subarray(offset, offset + BASE64_CHUNK_LENGTH)));
  }
  return base64;
}

function decodeContent(content: string, encoding: FileEncoding): Uint8Array {
  if (encoding === 'utf8') return new TextEncoder().encode(content);
  return Uint8Array.from(atob(content), character => character.charCodeAt(0));
}

function toDirectoryEntry({ path, name, isDirectory, size, modifiedAt }: FileNode): DirectoryEntry {
  return { path, name, isDirectory, size, modifiedAt };
}

function assertValidName(path: string): void {
  const name = getFileName(path);
  if (new TextEncoder().encode(name).length > MAX_NAME_BYTES) throw createFileError('failed', path);
  if (isSharedPath(path) && INVALID_FAT_CHARACTER_PATTERN.test(name)) throw createFileError('permissionDenied', path);
}

export function createFileOperations(getTree: () => FileTree, hasPermission: () => boolean): FakeFileOperations {
  const isDiskFull = createState(false);
  const latencyMs = createState(0);

  async function waitForLatency(): Promise<void> {
    if (latencyMs.get() > 0) await new Promise(resolve => setTimeout(resolve, latencyMs.get()));
  }

  function describeVolume(rootPath: string, label: string, totalBytes: number, usedBytes: number): StorageVolume {
    const freeBytes = isDiskFull.get() ? 0 : totalBytes - usedBytes;
    return { rootPath, label, isPrimary: rootPath === STORAGE_ROOT, totalBytes, freeBytes };
  }

  function assertAccessible(path: string): void {
    if (isAppDataPath(path)) throw createFileError('permissionDenied', path);
    if (isSharedPath(path) && !hasPermission() && !getTree().findNode(path)?.isOwnedByApp)
      throw createFileError('permissionDenied', path);
  }

  function getNode(path: string, expectedType?: 'file' | 'directory'): FileNode {
    assertAccessible(path);
    return getTree().getNode(path, expectedType);
  }

  function assertCreatable(path: string, replacedNode?: FileNode): void {
    getNode(getParentPath(path), 'directory');
    assertValidName(path);
    const existingNode = getTree().findNode(path);
    if (existingNode && existingNode !== replacedNode) throw createFileError('alreadyExists', path);
  }

  function createFile(file: FakeFile): void {
    assertCreatable(file.path);
    if (isDiskFull.get()) throw createFileError('diskFull', file.path);
    getTree().putFile(file);
  }

  async function readBytes(path: string, offset = 0, length = Infinity): Promise<Uint8Array> {
    const { content, size } = getNode(path, 'file');
    if (!content) return new Uint8Array(Math.min(length, size - offset));
    return (typeof content === 'function' ? await content() : content).subarray(offset, offset + length);
  }

  return {
    isDiskFull,
    latencyMs,
    insertMemoryCard: () => void getTree().makeDirectory(MEMORY_CARD_ROOT),
    readBytes,
    getDirectories: () => KNOWN_DIRECTORIES,
    listVolumes: convertToAsync(() => {
      const { internal, memoryCard } = getTree().usedBytes;
      return [
        describeVolume(STORAGE_ROOT, 'Internal shared storage', TOTAL_BYTES, SYSTEM_AND_APP_BYTES + internal),
        describeVolume(MEMORY_CARD_ROOT, 'SD card', MEMORY_CARD_BYTES, memoryCard),
      ].filter(volume => getTree().findNode(volume.rootPath));
    }),
    async listDirectory(path) {
      await waitForLatency();
      const entries = Array.from(getNode(path, 'directory').children, toDirectoryEntry);
      // The phone lists neither by name nor by creation time.
      return [0, 1].flatMap(parity => entries.filter((_, index) => index % 2 === parity));
    },
    stat: convertToAsync(path => toDirectoryEntry(getNode(path))),
    exists: convertToAsync(path => getTree().findNode(path) !== undefined),
    readFile: async (path, encoding) => encodeBytes(await readBytes(path), encoding),
    async readChunk(path, offset, length) {
      if (offset >= getNode(path, 'file').size) throw createFileError('failed', path);
      return encodeBytes(await readBytes(path, offset, length), 'base64');
    },
    writeFile: convertToAsync((path, content, encoding) =>
      createFile({ path, content: decodeContent(content, encoding) }),
    ),
    async copyFile(sourcePath, destinationPath, { signal, onProgress } = {}) {
      const { content, size, modifiedAt } = getNode(sourcePath, 'file');
      for (let blockCount = 1; blockCount <= COPY_BLOCK_COUNT; blockCount++) {
        await waitForLatency();
        if (signal?.aborted) throw createFileError('failed', destinationPath);
        onProgress?.((size * blockCount) / COPY_BLOCK_COUNT);
      }
      createFile({ path: destinationPath, content, size, modifiedAt });
    },
    movePath: convertToAsync((sourcePath, destinationPath) => {
      const node = getNode(sourcePath);
      assertCreatable(destinationPath, node);
      if (destinationPath.startsWith(`${sourcePath}/`)) throw createFileError('failed', destinationPath);
      if (getVolumeRoot(sourcePath) !== getVolumeRoot(destinationPath)) {
        if (node.isDirectory) throw createFileError('failed', sourcePath);
        if (isDiskFull.get()) throw createFileError('diskFull', destinationPath);
      }
      getTree().moveNode(node, destinationPath);
    }),
    removePath: convertToAsync(path => getTree().removeNode(getNode(path))),
    removeEmptyDirectory: convertToAsync(path => {
      const node = getNode(path, 'directory');
      if (node.children.size > 0) throw createFileError('failed', path);
      getTree().removeNode(node);
    }),
    makeDirectory: convertToAsync(path => {
      assertAccessible(path);
      assertValidName(path);
      getTree().makeDirectory(path);
    }),
    // FNV-1a with the size. Files without content are therefore duplicates when their sizes are equal.
    async hashFile(path) {
      const { content, size } = getNode(path, 'file');
      const bytes = content ? await readBytes(path) : new Uint8Array();
      return `${size}:${bytes.reduce((hash, byte) => Math.imul(hash ^ byte, 0x01000193), 0x811c9dc5)}`;
    },
  };
}
