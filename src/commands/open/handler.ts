import { call, type SagaGenerator } from 'typed-redux-saga';
import { getInstalledApps } from '../../store/apps/sagas';
import { getServices } from '../../store/effects';
import { checkPermission } from '../../store/permissions/sagas';
import { getTranslator } from '../../store/settings/localization';
import { createNavigationAction } from '../cardActions';
import type { CommandHandlers, CommandResult } from '../types';
import { findApps, isExactMatch, resemblesAppName, type AppMatch } from './appSearch';
import { createMissingAppResult, openApp, openMatchingApp } from './openApp';
import { openFile, openStoredItem } from './openFile';
import { resolveFile, type FileSlots } from './resolveFile';
import { parseTargetPhrase, type TargetPhrase } from './targetPhrase';
import { findTool, getTool, openTool, type ToolName } from './tools';

/** Opens `tool` or the app whose whole name or role was said. Returns `null` if there is neither. */
function* openNamedTarget(
  phrase: TargetPhrase,
  appMatches: AppMatch[],
  tool = findTool(phrase.key),
): SagaGenerator<CommandResult | null> {
  const namesApp = appMatches.some(isExactMatch);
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
    const storedResult = searchesFiles && (yield* openStoredItem(query, mayBeApp));
    if (storedResult) return storedResult;
    if (mayBeApp) return yield* openMatchingApp(appMatches);
    if (resemblesAppName(phrase)) return yield* createMissingAppResult(phrase, true);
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
  const storedResult = searchesFiles && (yield* openStoredItem(query, true));
  if (storedResult) return storedResult;
  return yield* createMissingAppResult(phrase, searchesFiles);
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
