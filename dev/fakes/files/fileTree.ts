import { getFileName, getParentPath, getVolumeRoot } from '../../../src/domain/files/paths';
import type { DirectoryEntry, FileError, FileErrorCode } from '../../../src/services/files/fileSystem';
import { createEmitter } from '../device';

export const STORAGE_ROOT = '/storage/emulated/0';
export const MEMORY_CARD_ROOT = '/storage/3A1F-08C2';

const APP_DATA_PATTERN = /^\/storage\/(?:emulated\/)?[^/]+\/Android\/(?:data|obb)(?:\/|$)/i;

/** Text, bytes, or a function that fetches the bytes on each read. */
export type FakeFileContent = string | Uint8Array | (() => Promise<Uint8Array>);

export interface FakeFile {
  /** Absolute, or relative to `STORAGE_ROOT`. */
  path: string;
  /** Epoch milliseconds or an ISO 8601 date-time. Defaults to now. */
  modifiedAt?: number | string;
  /** A file without content reads as `size` zero bytes. */
  content?: FakeFileContent;
  /** Ignored when `content` is text or bytes. */
  size?: number;
  /** Android lets the app that created a file use it without the files permission. */
  isOwnedByApp?: boolean;
}

export interface FileNode extends DirectoryEntry {
  id: number;
  content?: Exclude<FakeFileContent, string>;
  isOwnedByApp?: boolean;
  children: Set<FileNode>;
}

export function createFileError(code: FileErrorCode, path: string): FileError {
  return Object.assign(new Error(`${code}: ${path}`), { code });
}

export function isSharedPath(path: string): boolean {
  return path.startsWith('/storage/');
}

/** Android denies these directories and omits them from its index, even with the files permission. */
export function isAppDataPath(path: string): boolean {
  return APP_DATA_PATTERN.test(path);
}

/** An in-memory directory tree that ignores case, as Android's shared storage does. */
export class FileTree {
  /** Emits the id of each added, changed or removed file of shared storage. */
  readonly changes = createEmitter<number>();
  /** The files of shared storage at the index of their id. */
  readonly sharedFilesById: (FileNode | undefined)[] = [undefined];
  readonly usedBytes = { internal: 0, memoryCard: 0 };
  private readonly nodesByPath = new Map<string, FileNode>();

  constructor(private readonly getNow: () => number) {}

  findNode(path: string): FileNode | undefined {
    return this.nodesByPath.get(path.toLowerCase());
  }

  getNode(path: string, expectedType?: 'file' | 'directory'): FileNode {
    const node = this.findNode(path);
    if (!node) throw createFileError('notFound', path);
    if (expectedType && node.isDirectory !== (expectedType === 'directory')) throw createFileError('failed', path);
    return node;
  }

  makeDirectory(path: string, modifiedAt = this.getNow()): FileNode {
    if (this.findNode(path)) return this.getNode(path, 'directory');
    return this.insertNode({ path, isDirectory: true, size: 0, modifiedAt });
  }

  /** Creates or replaces a file, and creates its parent directories. */
  putFile({ path, modifiedAt = this.getNow(), content, size = 0, isOwnedByApp }: FakeFile): void {
    const absolutePath = path.startsWith('/') ? path : `${STORAGE_ROOT}/${path}`;
    const storedContent = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    if (this.findNode(absolutePath)) this.removeNode(this.getNode(absolutePath, 'file'));
    this.insertNode({
      path: absolutePath,
      isDirectory: false,
      size: typeof storedContent === 'object' ? storedContent.length : size,
      modifiedAt: new Date(modifiedAt).getTime(),
      content: storedContent,
      isOwnedByApp,
    });
  }

  removeNode(node: FileNode): void {
    [...node.children].forEach(child => this.removeNode(child));
    this.findNode(getParentPath(node.path))?.children.delete(node);
    this.nodesByPath.delete(node.path.toLowerCase());
    this.addUsedBytes(node.path, -node.size);
    if (node.id === 0) return;
    this.sharedFilesById[node.id] = undefined;
    this.changes.emit(node.id);
  }

  moveNode(node: FileNode, destinationPath: string): void {
    const listSubtree = (root: FileNode): FileNode[] => [root, ...[...root.children].flatMap(listSubtree)];
    const movedNodes = listSubtree(node);
    const keepsIds = getVolumeRoot(node.path) === getVolumeRoot(destinationPath);
    this.removeNode(node);
    for (const movedNode of movedNodes) {
      const path = destinationPath + movedNode.path.slice(node.path.length);
      this.insertNode({ ...movedNode, path }, keepsIds ? movedNode.id : undefined);
    }
  }

  private addUsedBytes(path: string, byteCount: number): void {
    this.usedBytes[path.startsWith(MEMORY_CARD_ROOT) ? 'memoryCard' : 'internal'] += byteCount;
  }

  private insertNode(fields: Omit<FileNode, 'children' | 'id' | 'name'>, id = this.sharedFilesById.length): FileNode {
    const { path, isDirectory, size, modifiedAt } = fields;
    const node: FileNode = { ...fields, id: 0, name: getFileName(path), children: new Set() };
    if (path !== '') this.makeDirectory(getParentPath(path), modifiedAt).children.add(node);
    this.nodesByPath.set(path.toLowerCase(), node);
    this.addUsedBytes(path, size);
    if (!isDirectory && isSharedPath(path) && !isAppDataPath(path)) {
      node.id = id;
      this.sharedFilesById[id] = node;
      this.changes.emit(id);
    }
    return node;
  }
}
