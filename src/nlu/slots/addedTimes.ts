import type { DateTimeParts } from '../../domain/time/types';
import { getTokenText } from '../tokenizer';
import type { SlotParser, Token } from '../types';

const CONJUNCTIONS = new Set(['and', 'y']);

function endsTime(token: Token | undefined): boolean {
  return token?.kind === 'number' || token?.text === 'am' || token?.text === 'pm';
}

/** Skips the pronoun of "and another one at 8". */
function skipPronoun(tokens: readonly Token[], startIndex: number): number {
  const index = startIndex + Number(['another', 'otra'].includes(getTokenText(tokens, startIndex)));
  return (
    index + Number(getTokenText(tokens, index) === 'one' && ['at', 'for'].includes(getTokenText(tokens, index + 1)))
  );
}

/** Returns a parser of the rest of an enumeration of dates or times: ", 7 and 8" in "at 6, 7 and 8". */
export function createAddedTimesParser(parseMoment: SlotParser<DateTimeParts>): SlotParser<DateTimeParts[]> {
  return (tokens, startIndex, context) => {
    const moments: DateTimeParts[] = [];
    let endIndex = startIndex;
    let hasConjunction = false;
    for (;;) {
      const conjunctionIndex = endIndex + Number(getTokenText(tokens, endIndex) === ',');
      const index = conjunctionIndex + Number(CONJUNCTIONS.has(getTokenText(tokens, conjunctionIndex)));
      const followsTime = endsTime(tokens[endIndex - 1]);
      // A recognizer writes no commas: "6:00 6:15 and 6:30".
      if (index === endIndex && !(followsTime && tokens[index]?.startOffset !== tokens[index - 1]?.endOffset)) break;
      // After an hour, "7 y 8" is two more hours and not 7:08.
      const isHourPair = followsTime && getTokenText(tokens, index + 1) === 'y' && tokens[index + 2]?.kind === 'number';
      const match = parseMoment(isHourPair ? tokens.slice(0, index + 1) : tokens, skipPronoun(tokens, index), context);
      const { time, day, recurrence, offset } = match?.value ?? {};
      if (!match || !(time ?? (index > endIndex && (day ?? recurrence ?? offset)))) break;
      moments.push(match.value);
      hasConjunction ||= index > conjunctionIndex;
      endIndex = match.endIndex;
    }
    // "Tomorrow, at 7" is one moment.
    return hasConjunction || moments.filter(({ time }) => time).length > 1 ? { value: moments, endIndex } : null;
  };
}
