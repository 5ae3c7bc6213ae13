import { parseDateTime } from '../../nlu/slots/dateTime';
import { tokenizeText } from '../../nlu/tokenizer';
import type { ParseContext } from '../../nlu/types';
import { addDueAt } from '../dueSlots';
import type { ReminderSetSlots } from './slots';

/** Moves the time of a dictated text, such as "call the vet at 5", to `dateTime`. */
export function extractTrailingTime(
  { mayEndWithTime, ...slots }: ReminderSetSlots,
  context: ParseContext,
): ReminderSetSlots {
  if (!mayEndWithTime || !slots.text) return slots;
  const tokens = tokenizeText(slots.text);
  for (const [index, { startOffset }] of tokens.entries()) {
    const match = parseDateTime(tokens, index, context);
    if (match && tokens.slice(match.endIndex).every(token => token.kind === 'symbol')) {
      const text = slots.text.slice(0, startOffset).trim() || undefined;
      return addDueAt({ text, dateTime: match.value }, context);
    }
  }
  return slots;
}
