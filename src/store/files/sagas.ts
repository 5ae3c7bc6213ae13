import { call, type SagaGenerator } from 'typed-redux-saga';
import type { FileCategory } from '../../domain/files/categories';
import type { FileSearchIndex } from '../../domain/files/fileSearchIndex';
import type { FileIndexService, IndexedFile } from '../../services/files/fileIndex';
import { getServices } from '../effects';
import { requirePermission } from '../permissions/sagas';
import { createIndexLoader } from './indexLoader';

// The index is large and mutable, so it is kept beside its service instead of in the Redux state.
const loadersByService = new WeakMap<FileIndexService, () => Promise<FileSearchIndex>>();

/** Returns the up-to-date index. Throws `PermissionDeniedError` without the `files` permission. */
export function* getFileSearchIndex(): SagaGenerator<FileSearchIndex> {
  yield* requirePermission('files');
  const { fileIndex } = yield* getServices();
  const loadIndex = loadersByService.get(fileIndex) ?? createIndexLoader(fileIndex);
  loadersByService.set(fileIndex, loadIndex);
  return yield* call(loadIndex);
}

export function* listRecentFiles(limit: number, categories?: readonly FileCategory[]): SagaGenerator<IndexedFile[]> {
  return (yield* getFileSearchIndex()).listRecentFiles(limit, categories);
}
