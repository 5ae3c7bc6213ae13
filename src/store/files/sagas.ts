import { call, type SagaGenerator } from 'typed-redux-saga';
import type { FileCategory } from '../../domain/files/categories';
import type { FileMatch, FileSearchIndex } from '../../domain/files/fileSearchIndex';
import { parseFileQuery } from '../../nlu/slots/fileQuery';
import type { FileIndexService, IndexedFile } from '../../services/files/fileIndex';
import { getServices } from '../effects';
import { requirePermission } from '../permissions/sagas';
import { getParseContext } from '../settings/localization';
import { createIndexLoader } from './indexLoader';

// The index is large and mutable, so it is kept beside its service instead of in the Redux state.
const loadersByService = new WeakMap<FileIndexService, () => Promise<FileSearchIndex>>();

/** Returns the up-to-date index. Like every saga here, it throws `PermissionDeniedError` without `files`. */
export function* getFileSearchIndex(): SagaGenerator<FileSearchIndex> {
  yield* requirePermission('files');
  const { fileIndex } = yield* getServices();
  const loadIndex = loadersByService.get(fileIndex) ?? createIndexLoader(fileIndex);
  loadersByService.set(fileIndex, loadIndex);
  return yield* call(loadIndex);
}

/** Returns the matches for the `text` of a search field, most relevant first. */
export function* searchFiles(text: string, limit: number): SagaGenerator<FileMatch[]> {
  const index = yield* getFileSearchIndex();
  return index.searchAsTyped(parseFileQuery(text, yield* getParseContext()), limit);
}

export function* listRecentFiles(limit: number, categories?: readonly FileCategory[]): SagaGenerator<IndexedFile[]> {
  return (yield* getFileSearchIndex()).listRecentFiles(limit, categories);
}
