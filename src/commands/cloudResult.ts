import type { SagaGenerator } from 'typed-redux-saga';
import { FREE_DAILY_TURN_LIMIT } from '../../contracts/limits';
import type { Command } from '../domain/assistantResult';
import type { CloudOutcome } from '../store/cloud/sagas';
import { getTranslator } from '../store/settings/localization';
import { createNavigationAction } from './cardActions';
import type { CommandResult } from './types';

/** Returns the card for an AI answer or for the reason why there is none. */
export function* createCloudResult(
  outcome: CloudOutcome,
  retryCommand: Command,
  question?: string,
): SagaGenerator<CommandResult> {
  if ('text' in outcome) return { kind: 'answer', text: outcome.text, cloud: { question } };
  const t = yield* getTranslator('assistant');
  const tCommon = yield* getTranslator('common');
  const content = {
    title: t(`cloud.${outcome.failure}Title`),
    text: t(`cloud.${outcome.failure}`, { limit: FREE_DAILY_TURN_LIMIT }),
  };
  return outcome.failure === 'quotaExceeded'
    ? { kind: 'answer', ...content, actions: [createNavigationAction(t('cloud.upgrade'), { name: 'Premium' })] }
    : { kind: 'error', ...content, actions: [{ label: tCommon('retry'), command: retryCommand }] };
}
