import { Decimal } from '../../../domain/arithmetic/decimal';
import { getTokenText } from '../../tokenizer';
import type { SlotMatch } from '../../types';
import { readDigits, readGroupedDigits } from './digits';
import { readHomophone } from './homophone';
import { getNumberWord, type NumberSource } from './source';

export interface CardinalMatch extends SlotMatch<string> {
  /** The scale word that ends the match, which "and a half" refers to. */
  finalScale?: number;
}

/** Skips the hyphen of "twenty-one" or "two-thirds". */
export function skipHyphen({ tokens }: NumberSource, index: number): number {
  const isHyphen =
    tokens[index]?.text === '-' && tokens[index - 1]?.kind === 'word' && tokens[index + 1]?.kind === 'word';
  return isHyphen ? index + 1 : index;
}

function skipConnector(source: NumberSource, index: number): number {
  return getNumberWord(source, index).role === 'conjunction' ? index + 1 : skipHyphen(source, index);
}

/** Reads number words that contain no scale word: "forty-two", "trescientos treinta y uno". */
export function readWordGroup(source: NumberSource, index: number, isInsideNumber: boolean): SlotMatch<number> | null {
  const value = getNumberWord(source, index).cardinal ?? readHomophone(source, index, isInsideNumber);
  if (value === undefined) return null;
  if (value >= 100) {
    const restIndex = getTokenText(source.tokens, index) === 'ciento' ? skipConnector(source, index + 1) : index + 1;
    const nextValue = getNumberWord(source, restIndex).cardinal ?? 0;
    const rest = nextValue > 0 && nextValue < 100 ? readWordGroup(source, restIndex, true) : null;
    if (rest) return { value: value + rest.value, endIndex: rest.endIndex };
  } else if (value >= 20 && value % 10 === 0) {
    const unitIndex = (source.context.language === 'es' ? skipConnector : skipHyphen)(source, index + 1);
    const unit = getNumberWord(source, unitIndex).cardinal ?? readHomophone(source, unitIndex, true) ?? 0;
    if (unit > 0 && unit < 10) return { value: value + unit, endIndex: unitIndex + 1 };
  }
  return { value, endIndex: index + 1 };
}

/** Returns the multiplier at `index`, which follows a number. */
export function getScale(source: NumberSource, index: number): number | undefined {
  const { tokens } = source;
  const token = tokens[index];
  if (token?.text !== 'm' && token?.text !== 'b') {
    const { scale, regions } = getNumberWord(source, index);
    return regions && !regions.includes(source.context.region) ? undefined : scale;
  }
  if (tokens[index - 1]?.kind !== 'number') return undefined;
  if (token.text === 'b') return source.context.language === 'en' ? 1e9 : undefined;
  return token.isCapitalLetter || /^[$€£]$/.test(getTokenText(tokens, index - 2)) ? 1e6 : undefined;
}

function readGroup(source: NumberSource, index: number, isInsideNumber: boolean): SlotMatch<string> | null {
  if (source.tokens[index]?.kind === 'number') return (isInsideNumber ? readDigits : readGroupedDigits)(source, index);
  const words = readWordGroup(source, index, isInsideNumber);
  if (words) return { value: String(words.value), endIndex: words.endIndex };
  const scaleIndex = getNumberWord(source, index).role === 'article' ? index + 1 : index;
  const { scale, requiresCount } = getNumberWord(source, scaleIndex);
  return scale && !requiresCount ? { value: '1', endIndex: scaleIndex } : null;
}

interface Term {
  value: Decimal;
  scale: number;
}

function sumTerms(terms: readonly Term[], initialValue: string): Decimal {
  return terms.reduce((sum, term) => sum.plus(term.value), new Decimal(initialValue));
}

/** Reads groups of digits or words with their scale words: "two hundred and six thousand", "2 mil millones". */
export function readCardinal(source: NumberSource, startIndex: number): CardinalMatch | null {
  let group = readGroup(source, startIndex, false);
  if (!group || getScale(source, skipHyphen(source, group.endIndex)) === undefined) return group;

  let terms: Term[] = [];
  let match: CardinalMatch | null = null;
  // The result if the last conjunction turns out to separate two numbers: "two thousand and three hundred thousand".
  let matchBeforeConjunction: CardinalMatch | null = null;
  while (group) {
    const scaleIndex = skipHyphen(source, group.endIndex);
    const scale = getScale(source, scaleIndex);
    const previousScale = match?.finalScale ?? Infinity;
    if (Number(group.value) >= previousScale) break;
    if (scale === undefined) {
      return group.value === '0' ? match : { value: sumTerms(terms, group.value).toFixed(), endIndex: group.endIndex };
    }
    const conjunctionScale = matchBeforeConjunction?.finalScale ?? 0;
    if (terms.some(term => term.scale === scale) || (conjunctionScale >= 1000 && scale > conjunctionScale)) {
      return matchBeforeConjunction ?? match;
    }
    const value = sumTerms(
      terms.filter(term => term.scale < scale),
      group.value,
    ).times(scale);
    terms = [...terms.filter(term => term.scale > scale), { value, scale }];
    const endIndex: number = scaleIndex + 1;
    match = { value: sumTerms(terms, '0').toFixed(), endIndex, finalScale: scale };
    if (scale > conjunctionScale) matchBeforeConjunction = null;

    if ((getNumberWord(source, endIndex).scale ?? 0) > scale) {
      group = { value: '0', endIndex };
    } else {
      const hasComma =
        scale >= 1000 && getTokenText(source.tokens, endIndex) === ',' && source.tokens[endIndex + 1]?.kind === 'word';
      if (hasComma || getNumberWord(source, endIndex).role === 'conjunction') matchBeforeConjunction = match;
      const isTerminal = scale < 100 || getTokenText(source.tokens, scaleIndex).length === 1;
      group = isTerminal ? null : readGroup(source, skipConnector(source, hasComma ? endIndex + 1 : endIndex), true);
    }
  }
  return match;
}
