import type { SagaGenerator } from 'typed-redux-saga';
import { getRingingItems, stopRinging } from '../../store/schedule/sagas';
import { getTranslator } from '../../store/settings/localization';
import type { CommandResult } from '../types';

/** Stops every ringing alarm and timer. Returns `null` when none rings. */
export function* stopRingingItems(): SagaGenerator<CommandResult | null> {
  const [item] = yield* getRingingItems();
  if (!item) return null;
  yield* stopRinging();
  const t = yield* getTranslator('scheduleReplies');
  return { kind: 'done', text: t(`${item.kind}.stopped`) };
}
