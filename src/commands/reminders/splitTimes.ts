import { resolveListedMoments } from '../../domain/time/listedMoments';
import { createAddedTimesParser } from '../../nlu/slots/addedTimes';
import { parseDateTime } from '../../nlu/slots/dateTime';
import { tokenizeText } from '../../nlu/tokenizer';
import type { ParseContext } from '../../nlu/types';
import { addDueAt } from '../dueSlots';
import type { ReminderSetSlots } from './slots';

const INFINITIVE_PATTERNS = { en: /^to /, es: /^[a-zñ]*[aei]r(?:me|le|l[oa]s?)?\b/ };
const LEADING_LINK_PATTERN = /^(?:to|that|about|que|de) /i;

const parseAddedTimes = createAddedTimesParser(parseDateTime);

/** Returns one reminder for each time in `request`: "at 9 and at 5 to stretch", "at 5 to call Ana and at 6 to leave". */
export function splitTimes(slots: ReminderSetSlots, request: string, context: ParseContext): ReminderSetSlots[] {
  const { dateTime, text = '' } = slots;
  if (!dateTime?.time) return [slots];
  const tokens = tokenizeText(request);
  const hoursByEndIndex = new Map<number, number>();
  for (const index of tokens.keys()) {
    const match = parseDateTime(tokens, index, context);
    if (match?.value.time && !hoursByEndIndex.has(match.endIndex))
      hoursByEndIndex.set(match.endIndex, match.value.time.hour);
    const { value: addedTimes, endIndex } = parseAddedTimes(tokens, index, context) ?? {};
    if (!addedTimes) continue;

    const addedTokens = tokens.slice(index, endIndex).filter(token => token.text !== ',');
    const addedPhrase = request.slice(addedTokens[0]!.startOffset, addedTokens.at(-1)!.endOffset);
    const [firstText = '', remainder = ''] = text.split(addedPhrase).map(part => part.trim());
    // After another time, as in "that trains leave at 10 and at 11", the phrase belongs to the text.
    const precedingHour = hoursByEndIndex.get(index);
    if (
      precedingHour === undefined
        ? !INFINITIVE_PATTERNS[context.language].test(remainder)
        : precedingHour !== dateTime.time.hour
    )
      continue;
    const laterText = remainder.replace(LEADING_LINK_PATTERN, '') || firstText;
    return resolveListedMoments([dateTime, ...addedTimes]).map((parts, momentIndex) =>
      addDueAt({ text: (momentIndex === 0 && firstText) || laterText, dateTime: parts }, context),
    );
  }
  return [slots];
}
