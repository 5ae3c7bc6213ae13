import { completeMoments } from '../../domain/time/listedMoments';
import type { DateTimeParts } from '../../domain/time/types';
import { parseDateTime } from '../../nlu/slots/dateTime';
import { tokenizeText } from '../../nlu/tokenizer';
import type { ParseContext, Token } from '../../nlu/types';
import { addDueAt } from '../dueSlots';
import type { ReminderSetSlots } from './slots';

const CONJUNCTIONS = new Set([',', 'and', 'y']);
const LEADING_LINK_PATTERN = /^(?:to|that|about|que|de) /i;

/** Returns the times that conjunctions add from `startIndex` on, and the index of the token after them. */
function parseAddedTimes(
  tokens: readonly Token[],
  startIndex: number,
  context: ParseContext,
): [DateTimeParts[], number] {
  let index = startIndex;
  while (CONJUNCTIONS.has(tokens[index]?.text ?? '')) index++;
  const match = index > startIndex ? parseDateTime(tokens, index, context) : null;
  if (!match?.value.time) return [[], startIndex];
  const [laterTimes, endIndex] = parseAddedTimes(tokens, match.endIndex, context);
  return [[match.value, ...laterTimes], endIndex];
}

/** Returns one reminder for each time of "at 9 and at 5" in `request`. They share the text, day and recurrence. */
export function splitTimes(slots: ReminderSetSlots, request: string, context: ParseContext): ReminderSetSlots[] {
  const { dateTime, text = '' } = slots;
  if (!dateTime?.time) return [slots];
  const tokens = tokenizeText(request);
  for (const index of tokens.keys()) {
    const first = parseDateTime(tokens, index, context);
    if (first?.value.time?.hour !== dateTime.time.hour) continue;
    const [addedTimes, endIndex] = parseAddedTimes(tokens, first.endIndex, context);
    const addedTokens = tokens.slice(first.endIndex, endIndex).filter(token => token.text !== ',');
    if (addedTimes.length === 0) continue;
    const addedText = request.slice(addedTokens[0]!.startOffset, addedTokens.at(-1)!.endOffset);
    const sharedText = text.replace(addedText, '').trim().replace(LEADING_LINK_PATTERN, '');
    return completeMoments([dateTime, ...addedTimes]).map(parts =>
      addDueAt({ text: sharedText, dateTime: parts }, context),
    );
  }
  return [slots];
}
