import type { Language } from '../../../contracts/language';
import type { SlotFilter } from '../grammar/types';
import type { MatchContext, Token } from '../types';
import { isOperand } from './calculation/operands';
import { getDurationLexicon } from './duration/lexicon';
import TRIGGER_WORDS from './generated/triggerWords.json';
import { containsHomophone, isHomophoneCue } from './number/homophone';
import { getNumberLexicon, memoizeByLanguage } from './number/lexicon';

const CURRENCY_CODE_LENGTH = 3;

/** Bits that tell which slots a word can belong to. */
export const FEATURES = {
  /** Every word has it. */
  any: 1 << 0,
  /** Every number contains such a word. */
  number: 1 << 1,
  /** Digits or any word of the number lexicon, which has articles and signs too. */
  numberWord: 1 << 2,
  homophone: 1 << 3,
  homophoneCue: 1 << 4,
  operand: 1 << 5,
  timeUnit: 1 << 6,
  durationWord: 1 << 7,
  /** Every date or time contains such a word, a number or a unit of time. */
  dateTime: 1 << 8,
  dateTimeStart: 1 << 9,
  currency: 1 << 10,
  currencyPrefix: 1 << 11,
  unit: 1 << 12,
  letter: 1 << 13,
};

export const ALL_FEATURES = 2 ** Object.keys(FEATURES).length - 1;

export const NO_FILTER: SlotFilter = { features: FEATURES.any, startFeatures: FEATURES.any, precondition: null };

/** The first word of a currency's name, symbol or code has one of these. */
export const CURRENCY_START_FEATURES = FEATURES.currency | FEATURES.currencyPrefix | FEATURES.letter;

/** Reads the generated lists, so that no parser is loaded. */
const getListedFeatures = memoizeByLanguage(language => {
  const features = new Map<string, number>();
  for (const [name, words] of Object.entries(TRIGGER_WORDS[language])) {
    const feature = FEATURES[name as keyof typeof TRIGGER_WORDS.en];
    words.split(' ').forEach(word => features.set(word, (features.get(word) ?? 0) | feature));
  }
  return features;
});

function isLetter({ kind, text }: Token): boolean {
  return text.length === 1 && kind === 'word';
}

/** Returns the features that need no lexicon. */
export function getSpellingFeatures(token: Token, language: Language): number {
  return (getListedFeatures(language).get(token.text) ?? 0) | (isLetter(token) ? FEATURES.letter : 0);
}

export function getWordFeatures(token: Token, language: Language): number {
  const { kind, text } = token;
  const numberLexicon = getNumberLexicon(language);
  const numberWord = numberLexicon.get(text);
  const durationWord = getDurationLexicon(language).get(text);
  let features = FEATURES.any | getSpellingFeatures(token, language);
  if (kind === 'number') features |= FEATURES.number | FEATURES.numberWord;
  if (numberWord) {
    const { cardinal, ordinal, scale, denominator, role, homophone } = numberWord;
    features |= FEATURES.numberWord | (homophone ? FEATURES.homophone : 0);
    if ((cardinal ?? ordinal ?? scale ?? denominator) !== undefined || role === 'point') features |= FEATURES.number;
  }
  if (durationWord) features |= FEATURES.durationWord | (durationWord.unit ? FEATURES.timeUnit : 0);
  if (isHomophoneCue(text)) features |= FEATURES.homophoneCue;
  if (isOperand(token, numberLexicon)) features |= FEATURES.operand;
  return features;
}

function maySpellCurrencyCode(tokens: readonly Token[]): boolean {
  let letterCount = 0;
  for (let index = tokens.length; index-- > 0 && letterCount < CURRENCY_CODE_LENGTH;) {
    if (tokens[index]!.text.length > 1) letterCount = 0;
    else if (isLetter(tokens[index]!)) letterCount++;
  }
  return letterCount === CURRENCY_CODE_LENGTH;
}

/** Adds to `wordFeatures`, the union over `tokens`, the features that depend on several words or on `context`. */
export function getUtteranceFeatures(tokens: readonly Token[], context: MatchContext, wordFeatures: number): number {
  let features = context.previousValue ? wordFeatures | FEATURES.operand : wordFeatures;
  const mayHaveHomophone = features & FEATURES.homophoneCue && features & FEATURES.homophone;
  if (mayHaveHomophone && !(features & FEATURES.number) && containsHomophone(tokens, context))
    features |= FEATURES.number;
  if (features & FEATURES.letter && maySpellCurrencyCode(tokens)) features |= FEATURES.currency;
  return features;
}
