import type { FileIndexService, IndexedFile } from '../../../src/services/files/fileIndex';
import { convertToAsync } from '../device';
import type { FileNode, FileTree } from './fileTree';

function toIndexedFile({ id, path, size, modifiedAt }: FileNode): IndexedFile {
  return { id, path, size, modifiedAt };
}

export function createFakeFileIndex(getTree: () => FileTree, hasPermission: () => boolean): FileIndexService {
  // Without the permission, MediaStore hides other apps' files instead of failing.
  const getVisibleNodes = (): readonly (FileNode | undefined)[] => (hasPermission() ? getTree().sharedFilesById : []);
  return {
    listFiles: convertToAsync((afterId, limit) => {
      const nodes = getVisibleNodes();
      const files: IndexedFile[] = [];
      for (let id = afterId + 1; id < nodes.length && files.length < limit; id++) {
        const node = nodes[id];
        if (node) files.push(toIndexedFile(node));
      }
      return files;
    }),
    getFiles: convertToAsync(ids => ids.flatMap(id => getVisibleNodes()[id] ?? []).map(toIndexedFile)),
    onChange: listener => getTree().changes.subscribe(id => listener({ ids: [id] })),
  };
}
