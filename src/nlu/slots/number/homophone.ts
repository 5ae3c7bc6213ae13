import { getTokenText } from '../../tokenizer';
import type { ParseContext, Token } from '../../types';
import { getNumberLexicon } from './lexicon';
import { getNumberWord, type NumberSource } from './source';

const OPERATOR_PATTERN = /^(?:plus|minus|times|divided|multiplied|percent|squared|cubed|[x+*/×÷%])$/;
const OPERAND_PREFIX_PATTERN = /^(?:|is|whats|calculate|convert|of|by|for|to)$/;
const COUNTED_NOUN_PATTERN = /^(?:seconds|minutes|hours|days)$/;
const DURATION_PREFIX_PATTERN = /^(?:for|in|after|another|add)$/;
const TIME_UNIT_PATTERN = /(?:second|minute|hour|day|week|month|year)s?$/;

/** Reads "to" or "for" as a digit where the neighboring tokens rule out the preposition. */
export function readHomophone(source: NumberSource, index: number, isInsideNumber: boolean): number | undefined {
  const { homophone } = getNumberWord(source, index);
  if (homophone === undefined) return undefined;
  const previousText = getTokenText(source.tokens, index - 1);
  const nextText = getTokenText(source.tokens, index + 1);
  const nextWord = getNumberWord(source, index + 1);
  const isContinued =
    OPERATOR_PATTERN.test(nextText) ||
    nextWord.role === 'point' ||
    (nextWord.scale !== undefined && !nextWord.requiresCount);
  if (isInsideNumber)
    return isContinued || nextText === '' || COUNTED_NOUN_PATTERN.test(nextText) ? homophone : undefined;
  if (COUNTED_NOUN_PATTERN.test(nextText) && DURATION_PREFIX_PATTERN.test(previousText)) {
    // After a unit of time, "in to" is "into".
    return TIME_UNIT_PATTERN.test(getTokenText(source.tokens, index - 2)) ? undefined : homophone;
  }
  if (OPERATOR_PATTERN.test(previousText) || previousText === 'by') {
    return isContinued || nextText === '' || nextText === '?' ? homophone : undefined;
  }
  return isContinued && OPERAND_PREFIX_PATTERN.test(previousText) ? homophone : undefined;
}

/** Whether `text` can make a homophone beside it a number, in an utterance that has no other number. */
export function isHomophoneCue(text: string): boolean {
  return text === 'by' || OPERATOR_PATTERN.test(text) || COUNTED_NOUN_PATTERN.test(text);
}

export function containsHomophone(tokens: readonly Token[], context: ParseContext): boolean {
  const source = { tokens, context, lexicon: getNumberLexicon(context.language) };
  return tokens.some((_, index) => readHomophone(source, index, false));
}
