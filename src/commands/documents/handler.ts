import { put, select, type SagaGenerator } from 'typed-redux-saga';
import { getFileCategory, type FileCategory } from '../../domain/files/categories';
import { getRelativePath } from '../../domain/files/paths';
import { getDocumentName } from '../../store/documents/sagas';
import { selectCurrentDocument, type DocumentLocator } from '../../store/documents/slice';
import { getServices } from '../../store/effects';
import { navigationRequested } from '../../store/navigation/routes';
import { getTranslator } from '../../store/settings/localization';
import { selectIsRequestSpoken } from '../../store/speech/slice';
import { createNavigationAction } from '../cardActions';
import { getSpokenFileName, resolveFile, type FileSlots } from '../open/resolveFile';
import type { CommandHandlers, CommandResult } from '../types';

type DocumentAction = 'readAloud' | 'summarize';

const CATEGORIES_WITHOUT_TEXT: FileCategory[] = ['archive', 'audio', 'image', 'installer', 'video'];

function* startAction(action: DocumentAction, locator: DocumentLocator): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('viewer');
  const name = getDocumentName(locator);
  const hasText = !CATEGORIES_WITHOUT_TEXT.includes(getFileCategory(name));
  const isPaused = action === 'readAloud' && !(yield* select(selectIsRequestSpoken));
  const replyKey = hasText ? (`reply.${isPaused ? 'readyToRead' : action}` as const) : 'reply.noText';
  if (hasText) yield* put(navigationRequested({ name: 'Viewer', params: { ...locator, action } }));
  return {
    kind: hasText ? 'done' : 'error',
    text: t(replyKey, { name }),
    // A spoken reply would interrupt the reading.
    speech: replyKey === 'reply.readAloud' ? '' : t(replyKey, { name: getSpokenFileName(name) }),
    actions: [createNavigationAction(t('reply.open'), { name: 'Viewer', params: locator })],
    resolvedSlots: { path: getRelativePath(locator.path), candidates: [] },
  };
}

function* handleRequest(intent: string, action: DocumentAction, slots: FileSlots): SagaGenerator<CommandResult> {
  const { clock } = yield* getServices();
  if (slots.query || slots.path) {
    const { path, reply } = yield* resolveFile(intent, slots);
    return reply ?? (yield* startAction(action, { path }));
  }
  const locator = yield* select(selectCurrentDocument, clock.getNow());
  if (locator) return yield* startAction(action, locator);
  const t = yield* getTranslator('viewer');
  return { kind: 'question', text: t('reply.whichDocument'), command: { intent, slots: {} }, slotName: 'query' };
}

export const handlers: CommandHandlers = {
  'document.read': (slots: FileSlots) => handleRequest('document.read', 'readAloud', slots),
  'document.summarize': (slots: FileSlots) => handleRequest('document.summarize', 'summarize', slots),
};
