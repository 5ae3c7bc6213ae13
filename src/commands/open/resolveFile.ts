import { call, type SagaGenerator } from 'typed-redux-saga';
import type { ResultOption } from '../../domain/assistantResult';
import type { FileMatch, FileResolution } from '../../domain/files/fileSearchIndex';
import { getFileName, getFileStem, getParentPath, getRelativePath } from '../../domain/files/paths';
import { countBits } from '../../domain/names/nameWords';
import { capitalizeText } from '../../domain/text';
import { parseFileQuery } from '../../nlu/slots/fileQuery';
import { getServices } from '../../store/effects';
import { getFileSearchIndex } from '../../store/files/sagas';
import { requirePermission } from '../../store/permissions/sagas';
import { getFormatter, getParseContext, getTranslator } from '../../store/settings/localization';
import { createNavigationAction } from '../cardActions';
import type { CommandResult } from '../types';
import { createChoiceText, MAX_OPTION_COUNT, quoteQuery } from './replyText';

export interface FileSlots {
  query?: string;
  /** The absolute path, set by an option of a choice. */
  path?: string;
}

/** An existing file, or else the reply that asks for it, offers a choice or says why there is none. */
export type FileOutcome = { path: string; reply?: undefined } | { path?: undefined; reply: CommandResult };

export function getSpokenFileName(path: string): string {
  return getFileStem(path).replace(/[_-]+/g, ' ');
}

function* createOptions(intent: string, matches: FileMatch[]): SagaGenerator<ResultOption[]> {
  const { clock } = yield* getServices();
  const t = yield* getTranslator('open');
  const { formatDay, formatFileSize } = yield* getFormatter();
  return matches.map(({ file: { path, modifiedAt, size }, highlightRanges }) => ({
    label: getFileName(path),
    detail: [
      getFileName(getRelativePath(getParentPath(path))) || t('storageRoot'),
      capitalizeText(formatDay(modifiedAt, clock.getNow())),
      formatFileSize(size),
    ].join(' · '),
    highlightRanges,
    icon: { type: 'file', reference: getFileName(path) },
    command: { intent, slots: { path } },
  }));
}

function* verifyFile(path: string): SagaGenerator<FileOutcome> {
  const { fileSystem } = yield* getServices();
  yield* requirePermission('files');
  if (yield* call(fileSystem.exists, path)) return { path };
  const t = yield* getTranslator('open');
  return { reply: yield* createMissingFileResult(t('fileDeleted', { name: getFileName(path) })) };
}

function* createMissingFileResult(text: string): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('open');
  const actions = [createNavigationAction(t('browseFiles'), { name: 'Files' })];
  return { kind: 'error', text, actions, resolvedSlots: { path: null, candidates: [] } };
}

/** Turns the `resolution` of `query` into a file or a reply. The options of a choice run `intent` with `path`. */
export function* selectFile(
  intent: string,
  query: string,
  resolution: FileResolution | null,
): SagaGenerator<FileOutcome> {
  const t = yield* getTranslator('open');
  if (!resolution) return { reply: yield* createMissingFileResult(t('fileNotFound', { query: quoteQuery(query) })) };
  const { quality, matches, matchCount } = resolution;
  const isSuggestion = quality === 'suggestion';
  if (matchCount === 1 && !isSuggestion) {
    const { id, path } = matches[0]!.file;
    const outcome = yield* verifyFile(path);
    if (outcome.reply) (yield* getFileSearchIndex()).removeFile(id);
    return outcome;
  }

  const spokenNames = matches.map(({ file }) => getSpokenFileName(file.path));
  const question = isSuggestion
    ? {
        text: t('suggestions', { query: quoteQuery(query), count: matches.length }),
        speech: matches.length === 1 ? t('suggestionSpeech', { name: spokenNames[0] }) : undefined,
      }
    : yield* createChoiceText(spokenNames, matchCount);
  const candidates = isSuggestion ? [] : matches.map(({ file }) => getRelativePath(file.path));
  const options = yield* createOptions(intent, matches);
  return { reply: { kind: 'choice', ...question, options, resolvedSlots: { query, path: null, candidates } } };
}

/** Resolves the file slots of any `intent` that acts on a file by name. */
export function* resolveFile(intent: string, { query = '', path }: FileSlots): SagaGenerator<FileOutcome> {
  if (path !== undefined) return yield* verifyFile(path);
  const fileQuery = parseFileQuery(query, yield* getParseContext());
  const resolution = (yield* getFileSearchIndex()).resolveQuery(fileQuery, MAX_OPTION_COUNT);
  const hasName = fileQuery.words.length > countBits(fileQuery.optionalMask);
  if (resolution || hasName) return yield* selectFile(intent, query, resolution);
  const t = yield* getTranslator('open');
  return { reply: { kind: 'question', text: t('whichFile'), command: { intent, slots: {} }, slotName: 'query' } };
}
