import type { SagaGenerator } from 'typed-redux-saga';
import type { FileMatch } from '../../domain/files/fileSearchIndex';
import { parseFileQuery } from '../../nlu/slots/fileQuery';
import { getParseContext } from '../settings/localization';
import { getFileSearchIndex } from './sagas';

/** Returns the matches for the `text` of a search field, most relevant first. */
export function* searchFiles(text: string, limit: number): SagaGenerator<FileMatch[]> {
  const index = yield* getFileSearchIndex();
  return index.searchAsTyped(parseFileQuery(text, yield* getParseContext()), limit);
}
