import type { FileIndexService } from '../../../src/services/files/fileIndex';
import { createSampleJunk, EMPTY_SAMPLE_DIRECTORIES } from '../../samples/junk';
import { createSampleFiles } from '../../samples/files';
import type { CoreFakes } from '../core';
import { createFakeFileIndex } from './fileIndex';
import { createFileOperations, KNOWN_DIRECTORIES, type FakeFileOperations } from './fileSystem';
import { FileTree, STORAGE_ROOT, type FakeFile } from './fileTree';

export interface FakeFileSystem extends FakeFileOperations {
  /** Creates or replaces files, with their directories, as another app would. */
  addFiles: (files: readonly FakeFile[]) => void;
  /** Replaces everything in shared storage with `files`. */
  replaceFiles: (files: readonly FakeFile[]) => void;
}

export interface FileFakes {
  fileIndex: FileIndexService;
  fileSystem: FakeFileSystem;
}

export function createFileFakes({ clock, permissions }: CoreFakes): FileFakes {
  const hasPermission = (): boolean => permissions.statuses.get().files === 'granted';
  // The tree is built on first use, because most runs of the fake phone never touch a file.
  let tree: FileTree | undefined;
  let pendingFiles: readonly FakeFile[] = [];
  let hasSamples = true;

  function getTree(): FileTree {
    if (tree) return tree;
    tree = new FileTree(clock.getNow);
    for (const path of [STORAGE_ROOT, KNOWN_DIRECTORIES.appFiles, KNOWN_DIRECTORIES.appCache]) tree.makeDirectory(path);
    if (hasSamples) {
      const sampleFiles = createSampleFiles(clock.getNow());
      addFiles([...sampleFiles, ...createSampleJunk(sampleFiles, clock.getNow())]);
      for (const path of EMPTY_SAMPLE_DIRECTORIES) tree.makeDirectory(`${STORAGE_ROOT}/${path}`);
    }
    addFiles(pendingFiles);
    return tree;
  }

  function addFiles(files: readonly FakeFile[]): void {
    if (tree) for (const file of files) tree.putFile(file);
    else pendingFiles = pendingFiles.concat(files);
  }

  function replaceFiles(files: readonly FakeFile[]): void {
    hasSamples = false;
    pendingFiles = [];
    tree?.removeNode(tree.getNode(STORAGE_ROOT));
    tree?.makeDirectory(STORAGE_ROOT);
    addFiles(files);
  }

  return {
    fileIndex: createFakeFileIndex(getTree, hasPermission),
    fileSystem: { ...createFileOperations(getTree, hasPermission), addFiles, replaceFiles },
  };
}
