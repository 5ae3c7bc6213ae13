import type { TimeSpan } from '../../../domain/time/types';
import { getTokenText, isAttachedToken } from '../../tokenizer';
import type { ParseContext, SlotMatch, SlotParser, Token } from '../../types';
import { memoizeByTokens, memoizeParser } from '../memoizeByTokens';
import { parseNumeral } from '../number';
import { getDurationLexicon, type DurationLexicon, type DurationWord } from './lexicon';

interface DurationSource {
  tokens: readonly Token[];
  context: ParseContext;
  lexicon: DurationLexicon;
}

interface Term {
  amount: number;
  unit: TimeSpan;
  endIndex: number;
}

const DAY_SECONDS = 86_400;
const MONTH_DAYS = 30;
const MAX_FILLER_COUNT = 4;
const MAX_CONJUNCTION_COUNT = 3;
const UNKNOWN_WORD: DurationWord = {};
/** Tokens after which a number without a unit still belongs to the duration, as in "1 hour 30 please". */
const REMAINDER_BOUNDARY_PATTERN = /^(?:|[.,!?]|timer|please|from|for|to|called|named|para|por|que|llamado)$/;

function getWord({ tokens, lexicon }: DurationSource, index: number): DurationWord {
  return lexicon.get(getTokenText(tokens, index)) ?? UNKNOWN_WORD;
}

export function convertToSeconds({ months, days, seconds }: TimeSpan): number {
  return (months * MONTH_DAYS + days) * DAY_SECONDS + seconds;
}

function readSimpleAmount(source: DurationSource, index: number): SlotMatch<number> | null {
  const numeral = parseNumeral(source.tokens, index, source.context);
  if (!numeral) {
    const { amount } = getWord(source, index);
    return amount ? { value: amount, endIndex: index + 1 } : null;
  }
  const { value, endIndex } = numeral;
  const sixtieths = getTokenText(source.tokens, endIndex) === ':' ? getTokenText(source.tokens, endIndex + 1) : '';
  return /^[0-5]\d$/.test(sixtieths)
    ? { value: Number(value) + Number(sixtieths) / 60, endIndex: endIndex + 2 }
    : { value: Number(value), endIndex };
}

/** A determiner yields to the amount after it: "a couple", "another 5", "unos diez". */
function readAmount(source: DurationSource, index: number): SlotMatch<number> | null {
  const amount = readSimpleAmount(source, index);
  if (amount?.endIndex !== index + 1 || !source.lexicon.has(getTokenText(source.tokens, index))) return amount;
  return readSimpleAmount(source, index + 1) ?? amount;
}

function readTerm(source: DurationSource, index: number): Term | null {
  const amount = readAmount(source, index);
  if (!amount) return null;
  for (let unitIndex = amount.endIndex; unitIndex <= amount.endIndex + MAX_FILLER_COUNT; unitIndex++) {
    const { unit, isFiller } = getWord(source, unitIndex);
    if (unit) {
      const isOrdinal =
        unit.seconds === 1 &&
        unitIndex === index + 1 &&
        getWord(source, index).isFiller &&
        getWord(source, unitIndex + 1).isOrdinalNoun;
      // Only a fraction takes an article: "half an hour", but not "20 an hour" or "7 a m".
      const isRate =
        amount.value >= 1 &&
        unitIndex > amount.endIndex &&
        /^(?:an?|una?)$/.test(getTokenText(source.tokens, unitIndex - 1));
      return isOrdinal || isRate ? null : { amount: amount.value, unit, endIndex: unitIndex + 1 };
    }
    if (!isFiller) break;
  }
  return null;
}

function skipConjunctions(source: DurationSource, index: number): number {
  let endIndex = index;
  while (endIndex < index + MAX_CONJUNCTION_COUNT && getWord(source, endIndex).isConjunction) endIndex++;
  return endIndex;
}

/** Reads a number without a unit after `previous`: a fraction of its unit ("and a half") or sixtieths ("1h30"). */
function readRemainder(source: DurationSource, { unit, endIndex: previousEndIndex }: Term): Term | null {
  const { tokens, context } = source;
  const index = skipConjunctions(source, previousEndIndex);
  const numeral = parseNumeral(tokens, index, context);
  if (!numeral) return null;
  const { endIndex } = numeral;
  const amount = Number(numeral.value);
  if (numeral.fraction && amount < 1) return { amount, unit, endIndex };
  const isBounded = isAttachedToken(tokens, index) || REMAINDER_BOUNDARY_PATTERN.test(getTokenText(tokens, endIndex));
  const isSixtieths = unit.seconds >= 60 && Number.isInteger(amount) && amount < 60;
  return isBounded && isSixtieths ? { amount, unit: { ...unit, seconds: unit.seconds / 60 }, endIndex } : null;
}

/** Reads the unit of "hora y media" or "hour and a half", whose amount of one is implied. */
function readImpliedTerm(source: DurationSource, index: number): Term | null {
  const { unit } = getWord(source, index);
  if (!unit || !getWord(source, index + 1).isConjunction) return null;
  const term = { amount: 1, unit, endIndex: index + 1 };
  return readRemainder(source, term)?.unit === unit ? term : null;
}

/** Carries fractions downward, so that months and days are whole numbers. */
function sumTerms(terms: readonly Term[]): TimeSpan {
  const sumField = (field: keyof TimeSpan): number =>
    terms.reduce((sum, { amount, unit }) => sum + amount * unit[field], 0);
  const months = sumField('months');
  const days = sumField('days') + Math.round((months % 1) * MONTH_DAYS);
  const seconds = sumField('seconds') + (days % 1) * DAY_SECONDS;
  return { months: Math.trunc(months), days: Math.trunc(days), seconds: Math.round(seconds * 1000) / 1000 };
}

const parseTerms = memoizeParser((tokens, startIndex, context) => {
  const source = { tokens, context, lexicon: getDurationLexicon(context.language) };
  let term = readTerm(source, startIndex) ?? readImpliedTerm(source, startIndex);
  if (!term) return null;
  const terms = [term];
  let nextTerm = readTerm(source, skipConjunctions(source, term.endIndex));
  while (nextTerm && convertToSeconds(nextTerm.unit) < convertToSeconds(term.unit)) {
    term = nextTerm;
    terms.push(term);
    nextTerm = readTerm(source, skipConjunctions(source, term.endIndex));
  }
  const remainder = nextTerm ? null : readRemainder(source, term);
  if (remainder) terms.push(remainder);
  const value = sumTerms(terms);
  return Number.isFinite(convertToSeconds(value)) ? { value, endIndex: (remainder ?? term).endIndex } : null;
});

const findLastUnitIndex = memoizeByTokens((tokens, { language }) => {
  const lexicon = getDurationLexicon(language);
  let index = tokens.length - 1;
  while (index >= 0 && !lexicon.get(tokens[index]!.text)?.unit) index--;
  return index;
});

/** Parses terms in descending units, such as "2 weeks and 3 days" or "una hora y media". */
export const parseTimeSpan: SlotParser<TimeSpan> = (tokens, startIndex, context) =>
  startIndex <= findLastUnitIndex(tokens, context) ? parseTerms(tokens, startIndex, context) : null;

/** Parses a length of time to seconds. A day counts as 24 hours and a month as 30 days. */
export const parseDuration: SlotParser<number> = (tokens, startIndex, context) => {
  const match = parseTimeSpan(tokens, startIndex, context);
  return match && { value: convertToSeconds(match.value), endIndex: match.endIndex };
};
