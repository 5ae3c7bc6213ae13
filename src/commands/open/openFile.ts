import { put, type SagaGenerator } from 'typed-redux-saga';
import { getFileName, getRelativePath } from '../../domain/files/paths';
import { parseFileQuery } from '../../nlu/slots/fileQuery';
import { DIRECTORY_NOUNS, DIRECTORY_TYPE_WORDS } from '../../nlu/slots/fileQuery/lexicon';
import { getFileSearchIndex } from '../../store/files/sagas';
import { navigationRequested } from '../../store/navigation/routes';
import { getParseContext, getTranslator } from '../../store/settings/localization';
import type { CommandResult } from '../types';
import { MAX_OPTION_COUNT } from './replyText';
import { getSpokenFileName, selectFile, type FileOutcome } from './resolveFile';
import { openTool } from './tools';

const STANDARD_DIRECTORY_PATTERN = /\/(?:DCIM|Documents|Download|Movies|Music|Pictures|Recordings|Screenshots)$/;

export function* openFile({ path, reply }: FileOutcome): SagaGenerator<CommandResult> {
  if (reply) return { ...reply, resolvedIntent: 'file.open' };
  const t = yield* getTranslator('open');
  yield* put(navigationRequested({ name: 'Viewer', params: { path } }));
  return {
    kind: 'done',
    text: t('opening', { name: getFileName(path) }),
    speech: t('opening', { name: getSpokenFileName(path) }),
    actions: [{ label: t('openAgain'), command: { intent: 'file.open', slots: { path } } }],
    resolvedIntent: 'file.open',
    resolvedSlots: { path: getRelativePath(path), candidates: [] },
  };
}

/**
 * Opens the directory or file that `text` names, or offers several files. Returns `null` if nothing fits.
 * With `mayBeApp`, near misses do not count, nor does a type or directory that is named after an app ("Excel").
 */
export function* openStoredItem(text: string, mayBeApp: boolean): SagaGenerator<CommandResult | null> {
  const index = yield* getFileSearchIndex();
  const query = parseFileQuery(text, yield* getParseContext());
  const resolution = index.resolveQuery(query, MAX_OPTION_COUNT);
  const mentionsDirectory = query.words.some(word => DIRECTORY_NOUNS.has(word));
  const namesFile = resolution?.quality === 'wholeName' || resolution?.quality === 'partialName';
  const namesType = query.types.length > 0 && !DIRECTORY_TYPE_WORDS.has(query.words.at(-1) ?? '');
  const directoryPath = mentionsDirectory || !(namesFile || namesType) ? index.findDirectory(query) : null;
  if (directoryPath) {
    if (mayBeApp && !mentionsDirectory && !STANDARD_DIRECTORY_PATTERN.test(directoryPath)) return null;
    return yield* openTool('files', { name: 'Files', params: { directoryPath } }, getFileName(directoryPath));
  }
  const isBareType = resolution?.quality === 'attributes' && query.words.length === 1;
  if (!resolution || (mayBeApp && (isBareType || resolution.quality === 'suggestion'))) return null;
  return yield* openFile(yield* selectFile('file.open', text, resolution));
}
