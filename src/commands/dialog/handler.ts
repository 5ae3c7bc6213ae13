import type { SagaGenerator } from 'typed-redux-saga';
import { getTranslator } from '../../store/settings/localization';
import { createNavigationAction } from '../cardActions';
import { stopRingingItems } from '../scheduledItems/ringing';
import type { CommandHandlers, CommandResult } from '../types';
import type { CancelSlots, UnsupportedSlots } from './slots';

type ReplyKey =
  'acknowledged' | 'greeting' | 'nothingToCancel' | 'nothingToConfirm' | 'nothingToRepeat' | 'nothingToUndo' | 'thanks';

const INTENTS_BY_TARGET = {
  alarm: 'alarm.cancel',
  call: 'contact.call',
  list: 'list.remove',
  message: 'message.send',
  note: 'note.delete',
  reminder: 'reminder.cancel',
  timer: 'timer.cancel',
};

function* createReply(key: ReplyKey): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('assistant');
  return { kind: 'answer', text: t(`dialog.${key}`) };
}

/** The assistant resolves yes, no, cancel, repeat and undo itself; these handlers run when they refer to nothing. */
export const handlers: CommandHandlers = {
  'dialog.yes': () => createReply('nothingToConfirm'),
  'dialog.no': () => createReply('acknowledged'),
  *'dialog.cancel'({ hasPronoun }: CancelSlots) {
    return (yield* stopRingingItems()) ?? (yield* createReply(hasPronoun ? 'nothingToCancel' : 'acknowledged'));
  },
  'dialog.repeat': () => createReply('nothingToRepeat'),
  'dialog.undo': () => createReply('nothingToUndo'),
  'dialog.greet': () => createReply('greeting'),
  'dialog.thank': () => createReply('thanks'),
  *'dialog.unsupported'({ reason, target }: UnsupportedSlots) {
    const t = yield* getTranslator('assistant');
    return {
      kind: 'error',
      text: t(`dialog.unsupported.${reason}`),
      resolvedIntent: target && INTENTS_BY_TARGET[target],
    };
  },
  *'dialog.help'() {
    const t = yield* getTranslator('assistant');
    return {
      kind: 'answer',
      text: t('dialog.help'),
      actions: [createNavigationAction(t('whatCanISay'), { name: 'Help' })],
    };
  },
};
