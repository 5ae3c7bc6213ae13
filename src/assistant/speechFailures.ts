import { call, type SagaGenerator } from 'typed-redux-saga';
import { createNavigationAction, createSystemSettingsAction } from '../commands/cardActions';
import type { CommandResult } from '../commands/types';
import type { RecognitionFailure } from '../services/assistant/speech';
import { getServices } from '../store/effects';
import { getParseContext, getTranslator } from '../store/settings/localization';
import { createPermissionResult } from './permissionFlow';

export function* createSpeechFailureResult(
  failure: Exclude<RecognitionFailure, 'cancelled'>,
): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('assistant');
  const tCommon = yield* getTranslator('common');
  const typingAction = createNavigationAction(t('typeInstead'), { name: 'Chat', params: { focusesInput: true } });
  if (failure === 'permissionDenied') {
    const result = yield* createPermissionResult('microphone');
    return { ...result, actions: result.actions?.concat(typingAction) };
  }
  const retryAction = { label: tCommon('retry'), command: { intent: 'link.microphone', slots: {} } };
  const recoveryActions = {
    languageNotDownloaded: [{ label: t('speech.download'), command: { intent: 'speech.download', slots: {} } }],
    languageUnsupported: [createSystemSettingsAction(t('speech.openSettings'), 'speechInput')],
    noSpeech: [retryAction],
    recognizerError: [retryAction],
    recognizerUnavailable: [],
  }[failure];
  return {
    kind: 'error',
    title: t(`speech.${failure}Title`),
    text: t(`speech.${failure}`),
    actions: [...recoveryActions, typingAction],
  };
}

export function* downloadSpeechLanguage(): SagaGenerator<CommandResult | null> {
  const { speechRecognizer, system } = yield* getServices();
  const { language, region } = yield* getParseContext();
  const t = yield* getTranslator('assistant');
  if (yield* call(speechRecognizer.downloadLanguage, language, region))
    return { kind: 'done', text: t('speech.downloadStarted') };
  yield* call(() => system.openSettingsPage('speechInput'));
  return null;
}
