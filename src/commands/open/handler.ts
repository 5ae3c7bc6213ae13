import { call, put, type SagaGenerator } from 'typed-redux-saga';
import { getFileName, getRelativePath } from '../../domain/files/paths';
import { parseFileQuery } from '../../nlu/slots/fileQuery';
import { DIRECTORY_NOUNS, DIRECTORY_TYPE_WORDS } from '../../nlu/slots/fileQuery/lexicon';
import { getInstalledApps } from '../../store/apps/sagas';
import { getServices } from '../../store/effects';
import { getFileSearchIndex } from '../../store/files/sagas';
import { navigationRequested } from '../../store/navigation/routes';
import { checkPermission } from '../../store/permissions/sagas';
import { getParseContext, getTranslator } from '../../store/settings/localization';
import { createNavigationAction } from '../cardActions';
import type { CommandHandlers, CommandResult } from '../types';
import { findApps, WHOLE_NAME_SCORE, type AppMatch } from './appSearch';
import { openApp, openMatchingApp } from './openApp';
import {
  findFiles,
  getSpokenFileName,
  quoteQuery,
  resolveFile,
  selectFile,
  type FileOutcome,
  type FileSlots,
} from './resolveFile';
import { parseTargetPhrase, type TargetPhrase } from './targetPhrase';
import { findTool, getTool, openTool, type ToolName } from './tools';

function* openFile({ path, reply }: FileOutcome): SagaGenerator<CommandResult> {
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

/** Opens or offers the files that fit `query`, or the directory that it names. `null` leaves the reply to the caller. */
function* openStoredItem(query: string, offersSuggestions: boolean): SagaGenerator<CommandResult | null> {
  const resolution = yield* findFiles(query);
  const fileQuery = parseFileQuery(query, yield* getParseContext());
  const namesFile = resolution?.quality === 'wholeName' || resolution?.quality === 'partialName';
  const mayNameDirectory =
    fileQuery.words.some(word => DIRECTORY_NOUNS.has(word)) ||
    (!namesFile && (fileQuery.types.length === 0 || DIRECTORY_TYPE_WORDS.has(fileQuery.words.at(-1) ?? '')));
  const directoryPath = mayNameDirectory && (yield* getFileSearchIndex()).findDirectory(fileQuery);
  if (directoryPath) {
    return yield* openTool('files', { name: 'Files', params: { directoryPath } }, getFileName(directoryPath));
  }
  if (!resolution || (resolution.quality === 'suggestion' && !offersSuggestions)) return null;
  return yield* openFile(yield* selectFile('file.open', query, resolution));
}

/** Opens `tool` or the app whose whole name or role was said. Returns `null` if there is neither. */
function* openNamedTarget(
  phrase: TargetPhrase,
  appMatches: AppMatch[],
  tool = findTool(phrase.key),
): SagaGenerator<CommandResult | null> {
  const namesApp = appMatches.some(match => match.score >= WHOLE_NAME_SCORE);
  if (!tool) return namesApp ? yield* openMatchingApp(appMatches) : null;
  const { defersToApp, route } = getTool(tool);
  if (!namesApp || phrase.mentionsTool || !(defersToApp || phrase.mentionsApp)) return yield* openTool(tool);
  const t = yield* getTranslator('open');
  return yield* openMatchingApp(appMatches, [createNavigationAction(t('useTool'), route)]);
}

function* handleFileRequest(slots: FileSlots): SagaGenerator<CommandResult> {
  const { query, path } = slots;
  if (query && path === undefined) {
    const phrase = parseTargetPhrase(query);
    const appMatches = findApps(yield* getInstalledApps(), phrase);
    const namedResult = yield* openNamedTarget(phrase, appMatches);
    if (namedResult) return namedResult;
    const mayBeApp = appMatches.length > 0 && !phrase.mentionsFile;
    const searchesFiles = !mayBeApp || (!phrase.mentionsApp && (yield* checkPermission('files')));
    const storedResult = searchesFiles && (yield* openStoredItem(query, !mayBeApp));
    if (storedResult) return storedResult;
    if (mayBeApp) return yield* openMatchingApp(appMatches);
  }
  return yield* openFile(yield* resolveFile('file.open', slots));
}

function* handleAppRequest({ query = '', appId }: { query?: string; appId?: string }): SagaGenerator<CommandResult> {
  if (appId !== undefined) return yield* openApp(appId, query);
  const t = yield* getTranslator('open');
  const phrase = parseTargetPhrase(query);
  const appMatches = findApps(yield* getInstalledApps(), phrase);
  const namedResult = yield* openNamedTarget(phrase, appMatches);
  if (namedResult) return namedResult;
  if (appMatches.length > 0) return yield* openMatchingApp(appMatches);
  if (phrase.name === '') {
    return { kind: 'question', text: t('whichApp'), command: { intent: 'app.open', slots: {} }, slotName: 'query' };
  }

  const searchesFiles = !phrase.mentionsApp && (yield* checkPermission('files'));
  const storedResult = searchesFiles && (yield* openStoredItem(query, false));
  if (storedResult) return storedResult;
  const actions = [{ label: t('searchStore'), command: { intent: 'app.search', slots: { query: phrase.name } } }];
  if (!searchesFiles && !phrase.mentionsApp) {
    actions.push({ label: t('searchFiles'), command: { intent: 'file.open', slots: { query } } });
  }
  const text = t(searchesFiles ? 'nothingFound' : 'appNotFound', { query: quoteQuery(phrase.name) });
  return { kind: 'error', text, actions };
}

function* handleToolRequest({
  tool,
  query = '',
}: {
  tool: ToolName;
  query?: string;
}): SagaGenerator<CommandResult | null> {
  const phrase = parseTargetPhrase(query);
  return yield* openNamedTarget(phrase, findApps(yield* getInstalledApps(), phrase), tool);
}

function* searchAppStore({ query }: { query: string }): SagaGenerator<null> {
  const { system } = yield* getServices();
  yield* call(system.openUrl, `market://search?c=apps&q=${encodeURIComponent(query)}`);
  return null;
}

export const handlers: CommandHandlers = {
  'app.open': handleAppRequest,
  'app.search': searchAppStore,
  'file.open': handleFileRequest,
  'tool.open': handleToolRequest,
};
