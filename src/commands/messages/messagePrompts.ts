import { select, type SagaGenerator } from 'typed-redux-saga';
import type { Command, ResultOption } from '../../domain/assistantResult';
import type { Person } from '../../domain/contacts/personIndex';
import type { RecipientResolver } from '../../domain/contacts/recipients';
import type { RecipientNoteProps } from '../../domain/messaging/cards';
import { capitalizeText } from '../../domain/text';
import { getTranslator } from '../../store/settings/localization';
import { selectLanguage } from '../../store/settings/slice';
import { createRecipientConfirmation } from '../contacts/confirmation';
import { getRequestText } from '../previousCard';
import type { CommandResult } from '../types';
import { listRecipientSplits } from './buildMessageSlots';
import type { MessageSendSlots } from './slots';

/** Excludes "iPhone", links and addresses, whose case matters. */
const LOWERCASE_FIRST_WORD_PATTERN = /^[\p{Ll}'’]+(?:[,!?]?\s|$)/u;
const SURNAME_PATTERN = /^\p{Lu}\p{Ll}/u;

/** Returns the request from `recipient` on, or `undefined` if the slots do not come from the latest request. */
function* findRequestTail({ recipient = '', body = '' }: MessageSendSlots): SagaGenerator<string | undefined> {
  const request = yield* getRequestText();
  const offset = request.indexOf(` ${recipient}`);
  const tail = request.slice(offset + 1);
  return offset >= 0 && tail.includes(body) ? tail : undefined;
}

/** Replaces the grammar's guess at where the recipient ends with the split that names one of the resolver's people. */
export function* splitRecipient<Slots extends MessageSendSlots, Item extends Person>(
  slots: Slots,
  resolver: RecipientResolver<Item>,
): SagaGenerator<Slots> {
  const { recipient, recipientAndBody, phoneNumber, body } = slots;
  const language = yield* select(selectLanguage);
  const selectSplit = (text: string): MessageSendSlots | undefined =>
    resolver.selectSplit(listRecipientSplits(text, language));
  if (recipientAndBody) return { ...slots, ...selectSplit(recipientAndBody), recipientAndBody: undefined };
  if (!recipient || resolver.resolveRecipient(recipient).matches.length > 0) return slots;

  // In "text Ana bring that book", the word or number that seemed to end the recipient lies inside the message.
  const tail = yield* findRequestTail(slots);
  if (!tail) return slots;
  const followsNumber = phoneNumber !== undefined && !tail.replace(/\D/g, '').includes(phoneNumber.replace('+', ''));
  if (followsNumber) return { ...slots, recipient: undefined, body: tail };
  const split = selectSplit(tail);
  const isSurnameDropped = SURNAME_PATTERN.test(split?.body ?? '');
  return split?.body && split.recipient !== recipient && !isSurnameDropped && (body ?? phoneNumber)
    ? { ...slots, ...split, phoneNumber: undefined }
    : slots;
}

export function* askForBody(name: string, command: Command): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('messages');
  const storedText = t('stored.bodyRequest');
  return { kind: 'question', text: t('askBody', { name }), command, slotName: 'body', storedText };
}

export function* confirmMessage(
  body: string,
  content: RecipientNoteProps & { title: string; options: ResultOption[]; pickerText: string },
): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('messages');
  const text = LOWERCASE_FIRST_WORD_PATTERN.test(body) ? capitalizeText(body) : body;
  return yield* createRecipientConfirmation({
    ...content,
    confirmLabel: t('send'),
    question: t('quotedQuestion', { body: text, question: content.options[0]?.question }),
    editableSlot: { slotName: 'body', label: t('bodyLabel'), text },
    storedText: t('stored.sendRequest'),
  });
}

/** `retryCommand` leads to a new confirmation, with the text as it was. */
export function* createSendFailure(
  text: string,
  retryLabel: string,
  retryCommand: Command,
): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('messages');
  const actions = [{ label: retryLabel, command: retryCommand }];
  return { kind: 'error', title: t('notSentTitle'), text, actions, storedText: t('stored.failure') };
}
