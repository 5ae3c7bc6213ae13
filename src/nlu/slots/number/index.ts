import { getTokenText, isAttachedToken } from '../../tokenizer';
import type { SlotMatch, SlotParser, Token } from '../../types';
import { memoizeParser } from '../memoizeByTokens';
import { readCardinal, skipHyphen } from './cardinal';
import { readDenominator } from './fraction';
import { readNumeral, type NumeralMatch } from './numeral';
import { createNumberSource, getNumberWord } from './source';

const ORDINAL_SUFFIX_PATTERN = /^(?:st|nd|rd|th|[ºª°oa]|e?r[oa]?|[dtmvn][oa])$/;

/** Parses an unsigned number, and keeps the terms of a fraction. */
export const parseNumeral = memoizeParser((tokens, startIndex, context): NumeralMatch | null => {
  const source = createNumberSource(tokens, startIndex, context);
  return source && readNumeral(source, startIndex);
});

/** Parses a signed number in digits, words or both to a decimal string. A lone "a" is not a number. */
export const parseNumber: SlotParser<string> = (tokens, startIndex, context) => {
  const source = createNumberSource(tokens, startIndex, context);
  if (!source) return null;
  const isNegative = getNumberWord(source, startIndex).role === 'sign';
  // The hyphen of "5-10" or "covid-19" is not a sign.
  if (isNegative && isAttachedToken(tokens, startIndex) && tokens[startIndex - 1]?.kind !== 'symbol') return null;
  const numeral = parseNumeral(tokens, isNegative ? startIndex + 1 : startIndex, context);
  if (!numeral) return null;
  return {
    value: isNegative && numeral.value !== '0' ? `-${numeral.value}` : numeral.value,
    endIndex: numeral.endIndex,
  };
};

/** Parses a non-negative integer in cardinal words or digits. */
export const parseInteger: SlotParser<number> = (tokens, startIndex, context) => {
  const source = createNumberSource(tokens, startIndex, context);
  const cardinal = source && readCardinal(source, startIndex);
  if (!cardinal) return null;
  const value = Number(cardinal.value);
  return Number.isSafeInteger(value) ? { value, endIndex: cardinal.endIndex } : null;
};

/** Parses a fraction's name without its numerator: "third", "quinta parte". */
export const parseDenominator: SlotParser<number> = (tokens, startIndex, context) => {
  const source = createNumberSource(tokens, startIndex, context);
  return source && readDenominator(source, startIndex);
};

function parseDigitOrdinal(tokens: readonly Token[], startIndex: number): SlotMatch<number> | null {
  const digits = getTokenText(tokens, startIndex);
  const suffixIndex = startIndex + (getTokenText(tokens, startIndex + 1) === '.' ? 2 : 1);
  const hasSuffix =
    isAttachedToken(tokens, suffixIndex) && ORDINAL_SUFFIX_PATTERN.test(getTokenText(tokens, suffixIndex));
  return hasSuffix && /^\d{1,9}$/.test(digits) ? { value: Number(digits), endIndex: suffixIndex + 1 } : null;
}

/** Parses "third", "twenty-first", "3rd", "vigésimo primero", "1.º" or "2da". */
export const parseOrdinal: SlotParser<number> = (tokens, startIndex, context) => {
  const source = createNumberSource(tokens, startIndex, context);
  if (!source) return null;
  if (tokens[startIndex]?.kind === 'number') return parseDigitOrdinal(tokens, startIndex);
  const { ordinal, cardinal } = getNumberWord(source, startIndex);
  const tens = context.language === 'es' ? ordinal : cardinal === 10 ? undefined : cardinal;
  if (tens && tens % 10 === 0) {
    const unitIndex = skipHyphen(source, startIndex + 1);
    const unit = getNumberWord(source, unitIndex).ordinal;
    if (unit && unit < 10) return { value: tens + unit, endIndex: unitIndex + 1 };
  }
  return ordinal ? { value: ordinal, endIndex: startIndex + 1 } : null;
};
