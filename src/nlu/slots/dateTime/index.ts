import type { Language } from '../../../../contracts/language';
import { canCombineDateTimeParts } from '../../../domain/time/mergeDateTimeParts';
import type { DateTimeParts } from '../../../domain/time/types';
import type { ParseContext, SlotMatch, SlotParser } from '../../types';
import { memoizeByTokens, memoizeParser } from '../memoizeByTokens';
import { memoizeByLanguage } from '../number/lexicon';
import { listAnchorWords } from './anchorWords';
import { compileRules, TERMINAL_KEY, type RuleSymbol } from './compileRules';
import { buildDateTimeParts, unifyFields, type Fields } from './fields';
import { createRuleSource, matchSymbol, type RuleSource } from './ruleMatcher';
import { englishRules } from './rules.en';
import { spanishRules } from './rules.es';

interface Phrase extends SlotMatch<Fields> {
  /** Whether a preposition outside the phrase's own rule precedes it. */
  hasPreposition: boolean;
}

const MAX_PHRASE_COUNT = 6;
const MAX_CONNECTOR_COUNT = 2;
const MAX_FUNCTION_WORD_COUNT = 4;
const POSSESSIVE_DAY_PATTERN = /(?:day|morrow|night)s$/;
const LANGUAGE_RULES = { en: englishRules, es: spanishRules };

const getRules = memoizeByLanguage(language => compileRules(LANGUAGE_RULES[language], language));

/** The grammar tries many positions of one utterance, which share their symbol matches. */
const getRuleSource = memoizeByTokens((tokens, context) =>
  createRuleSource(getRules(context.language), tokens, context),
);

/** Returns words of which every date or time contains one, unless it contains a number or a duration. */
export function listDateTimeTriggers(language: Language): string[] {
  const { createRuleTable, functionWords } = LANGUAGE_RULES[language];
  return [...new Set(listAnchorWords(createRuleTable(), 'phrase', new Set(functionWords.split(' '))))];
}

/** Returns the words with which a date or time can begin, apart from those of numbers and durations. */
export function listDateTimeFirstWords(language: Language): string[] {
  const { phrase, preposition } = getRules(language);
  return [...new Set([...phrase.rulesByKey.keys(), ...preposition.rulesByKey.keys()])].filter(
    key => key !== TERMINAL_KEY,
  );
}

/** Rejects most positions before any rule runs: the first word after articles and prepositions must occur in a rule. */
function canStartDateTime({ words }: RuleSource, startIndex: number): boolean {
  for (let index = startIndex; index <= startIndex + MAX_FUNCTION_WORD_COUNT; index++) {
    const word = words[index];
    if (!word) break;
    if (!word.isFunctionWord) return word.isKnown;
  }
  return false;
}

function findLongestMatch(source: RuleSource, symbol: RuleSymbol, startIndex: number): SlotMatch<Fields> | undefined {
  const matches = matchSymbol(source, symbol, startIndex);
  let longest = matches[0];
  for (let index = 1; index < matches.length; index++) {
    if (matches[index]!.endIndex > longest!.endIndex) longest = matches[index];
  }
  return longest;
}

/** In "Friday's meeting", the day dates the noun alone. Its token is that of "Fridays", with a longer source. */
function endsWithPossessive(source: RuleSource, endIndex: number): boolean {
  const { text, startOffset, endOffset } = source.tokens[endIndex - 1]!;
  return (
    endOffset - startOffset > text.length &&
    POSSESSIVE_DAY_PATTERN.test(text) &&
    !isClauseBoundary(source, endIndex) &&
    source.tokens[endIndex]?.text !== 'at'
  );
}

/** Returns the phrases that start at `startIndex` or after the connectors there, longest first. */
function listPhrases(source: RuleSource, startIndex: number, connector: RuleSymbol): Phrase[] {
  const { rules, tokens } = source;
  const phrases: Phrase[] = [];
  let index = startIndex;
  for (let connectorCount = 0; index < tokens.length && connectorCount <= MAX_CONNECTOR_COUNT; connectorCount++) {
    const hasPreposition = connectorCount > 0 && tokens[index - 1]!.kind === 'word';
    const matches = canStartDateTime(source, index) ? matchSymbol(source, rules.phrase, index) : [];
    for (let matchIndex = 0; matchIndex < matches.length; matchIndex++) {
      const { value, endIndex } = matches[matchIndex]!;
      if (!endsWithPossessive(source, endIndex)) phrases.push({ value, endIndex, hasPreposition });
      else if (connector === rules.preposition && connectorCount === 0 && (value.weekdays?.length ?? 1) === 1)
        phrases.push({ value: value.weekdays ? { weekday: value.weekdays[0] } : value, endIndex, hasPreposition });
    }
    index = findLongestMatch(source, connector, index)?.endIndex ?? tokens.length;
  }
  return phrases.length > 1 ? phrases.sort((first, second) => second.endIndex - first.endIndex) : phrases;
}

function isClauseBoundary({ tokens, context }: RuleSource, index: number): boolean {
  const token = tokens[index];
  return !token || LANGUAGE_RULES[context.language].boundaryPattern.test(token.text);
}

/** Returns `fields` with `phrase` added, or `null` if the phrase names another moment, as in "today for Friday". */
function appendPhrase(fields: Fields, { value, hasPreposition }: Phrase, { region }: ParseContext): Fields | null {
  if (fields.hour !== undefined && value.hour !== undefined) return null;
  const union = unifyFields(fields, value);
  if (!union || !hasPreposition) return union;
  const { day } = buildDateTimeParts(value, region);
  return !day || canCombineDateTimeParts({ day: buildDateTimeParts(fields, region).day }, { day }) ? union : null;
}

/** Returns whether a sequence that ends with `phrases` is a date or time rather than ordinary words. */
function isConclusive(source: RuleSource, phrases: readonly Phrase[], fields: Fields): boolean {
  const last = phrases[phrases.length - 1];
  if (!last) return false;
  // "5 in the afternoon" is a time, but "buy 5 tomorrow" is not.
  if (phrases[0]?.value.evidence === 'bare' && !fields.period) return false;
  if (!last.value.evidence || isClauseBoundary(source, last.endIndex)) return true;
  return phrases.length > 1 && !last.hasPreposition && last.value.period !== undefined;
}

/** Returns the longest conclusive continuation of `phrases`, whose union is `fields`. */
function extendSequence(
  source: RuleSource,
  startIndex: number,
  phrases: readonly Phrase[],
  fields: Fields,
  isAnswer: boolean,
): SlotMatch<Fields> | null {
  if (phrases.length === MAX_PHRASE_COUNT || startIndex === source.tokens.length) return null;
  const isFirst = phrases.length === 0;
  const nextPhrases = listPhrases(source, startIndex, isFirst ? source.rules.preposition : source.rules.connector);
  for (let index = 0; index < nextPhrases.length; index++) {
    const phrase = nextPhrases[index]!;
    const value = isFirst ? phrase.value : appendPhrase(fields, phrase, source.context);
    if (!value) continue;
    const sequence = [...phrases, phrase];
    const match =
      extendSequence(source, phrase.endIndex, sequence, value, isAnswer) ??
      (isAnswer || isConclusive(source, sequence, value) ? { value, endIndex: phrase.endIndex } : null);
    if (match && !isSupersededHour(source, phrase, match.endIndex)) return match;
  }
  return null;
}

/** In "a table for 2 tomorrow at 8", the certain time at `endIndex` shows that "for 2" is not one. */
function isSupersededHour(source: RuleSource, { value }: Phrase, endIndex: number): boolean {
  if (!value.evidence || value.hour === undefined) return false;
  return listPhrases(source, endIndex, source.rules.connector).some(
    next => !next.value.evidence && next.value.hour !== undefined,
  );
}

function createParser(isAnswer: boolean): SlotParser<DateTimeParts> {
  return memoizeParser((tokens, startIndex, context) => {
    const source = getRuleSource(tokens, context);
    const match = canStartDateTime(source, startIndex) ? extendSequence(source, startIndex, [], {}, isAnswer) : null;
    return match && { value: buildDateTimeParts(match.value, context.region), endIndex: match.endIndex };
  });
}

/** Parses adjacent day, time, offset, range and recurrence phrases in any order, with a leading preposition. */
export const parseDateTime = createParser(false);

/** Parses text that is known to be a date or time, such as the answer to "At what time?". A number alone is an hour. */
export const parseDateTimeAnswer = createParser(true);
