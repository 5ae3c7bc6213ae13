import type { FileIndexService, IndexedFile } from '../../../src/services/files/fileIndex';
import { convertToAsync } from '../device';
import type { FileNode, FileTree } from './fileTree';

const MAX_CHANGED_ID_COUNT = 500;

function toIndexedFile({ id, path, size, modifiedAt }: FileNode): IndexedFile {
  return { id, path, size, modifiedAt: Math.floor(modifiedAt / 1000) * 1000 };
}

export function createFakeFileIndex(getTree: () => FileTree, hasPermission: () => boolean): FileIndexService {
  function findVisibleNode(id: number): FileNode | undefined {
    const node = getTree().sharedFilesById[id];
    // Without the permission, MediaStore hides other apps' files instead of failing.
    return node?.isOwnedByApp || hasPermission() ? node : undefined;
  }

  return {
    listFiles: convertToAsync((afterId, limit) => {
      const files: IndexedFile[] = [];
      for (let id = afterId + 1; id < getTree().sharedFilesById.length && files.length < limit; id++) {
        const node = findVisibleNode(id);
        if (node) files.push(toIndexedFile(node));
      }
      return files;
    }),
    getFiles: convertToAsync(ids => ids.flatMap(id => findVisibleNode(id) ?? []).map(toIndexedFile)),
    onChange(listener) {
      const changedIds = new Set<number>();
      function emitBatch(): void {
        const ids = changedIds.size > MAX_CHANGED_ID_COUNT ? null : [...changedIds];
        changedIds.clear();
        listener({ ids });
      }
      return getTree().changes.subscribe(id => {
        if (changedIds.size === 0) void Promise.resolve().then(emitBatch);
        changedIds.add(id);
      });
    },
  };
}
