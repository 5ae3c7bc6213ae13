import type { SagaGenerator } from 'typed-redux-saga';
import type { Command, ResultOfKind, ResultOption } from '../../domain/assistantResult';
import type { RecipientNoteProps } from '../../domain/messaging/cards';
import { getTranslator } from '../../store/settings/localization';
import type { CommandResult } from '../types';

interface ConfirmationContent
  extends
    Pick<ResultOfKind<'confirmation'>, 'title' | 'confirmLabel' | 'options' | 'editableSlot'>,
    RecipientNoteProps {
  /** Asks about the first option. */
  question: string;
  pickerText: string;
  /** Names and numbers come from the address book or a notification, so the card itself is never stored. */
  storedText: string;
}

export function createPersonOption(
  name: string,
  details: (string | false | undefined)[],
  question: string,
  command: Command,
): ResultOption & { question: string } {
  const detail = details.filter(Boolean).join(' · ');
  return { label: name, detail, question, command, icon: { type: 'person', reference: name } };
}

/** Returns the confirmation of a call or a message. With several options it is the contact picker. */
export function* createRecipientConfirmation({
  question,
  pickerText,
  note,
  quote,
  ...content
}: ConfirmationContent): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('contacts');
  const addNote = (text: string): string => (note ? `${note} ${text}` : text);
  if (content.options.length > 1) {
    const speech = addNote(t('severalOptionsSpeech', { question }));
    return { ...content, kind: 'confirmation', text: addNote(pickerText), speech };
  }
  const body = { type: 'recipientNote', props: { note, quote }, replacesText: true };
  return { ...content, kind: 'confirmation', text: addNote(question), body };
}
