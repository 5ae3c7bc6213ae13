import type { Language } from '../../../../contracts/language';
import { canCombineDateTimeParts } from '../../../domain/time/mergeDateTimeParts';
import type { DateTimeParts } from '../../../domain/time/types';
import type { ParseContext, SlotMatch, SlotParser, Token } from '../../types';
import { memoizeByLanguage } from '../number/lexicon';
import { buildDateTimeParts, unifyFields, type Fields } from './fields';
import {
  canStartTerminal,
  createRuleIndexGetter,
  listAnchorWords,
  listRuleWords,
  matchSymbol,
  type RuleSource,
} from './ruleMatcher';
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

const ruleSources = new WeakMap<readonly Token[], RuleSource>();

const getRules = memoizeByLanguage(language => {
  const table = LANGUAGE_RULES[language].createRuleTable();
  const functionWords = new Set(LANGUAGE_RULES[language].functionWords.split(' '));
  return {
    getRuleIndex: createRuleIndexGetter(table),
    vocabulary: new Set(listRuleWords(table)),
    table,
    functionWords,
  };
});

/** Returns words of which every date or time contains one, unless it contains a number or a duration. */
export function listDateTimeTriggers(language: Language): string[] {
  const { table, functionWords } = getRules(language);
  return [...new Set(listAnchorWords(table, 'phrase', functionWords))];
}

/** Rejects most positions before any rule runs: the first word after articles and prepositions must occur in a rule. */
function canStartDateTime(tokens: readonly Token[], startIndex: number, context: ParseContext): boolean {
  const { vocabulary, functionWords } = getRules(context.language);
  for (let index = startIndex; index <= startIndex + MAX_FUNCTION_WORD_COUNT; index++) {
    const token = tokens[index];
    if (!token) break;
    if (!functionWords.has(token.text)) return vocabulary.has(token.text) || canStartTerminal(token, context);
  }
  return false;
}

function findLongestMatch(source: RuleSource, symbolName: string, index: number): SlotMatch<Fields> | undefined {
  let longest: SlotMatch<Fields> | undefined;
  for (const match of matchSymbol(source, symbolName, index)) {
    if (match.endIndex > (longest?.endIndex ?? 0)) longest = match;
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
function listPhrases(source: RuleSource, startIndex: number, connectorName: string): Phrase[] {
  const phrases: Phrase[] = [];
  let index: number | undefined = startIndex;
  for (let connectorCount = 0; index !== undefined && connectorCount <= MAX_CONNECTOR_COUNT; connectorCount++) {
    const hasPreposition = connectorCount > 0 && source.tokens[index - 1]?.kind === 'word';
    const matches = canStartDateTime(source.tokens, index, source.context) ? matchSymbol(source, 'phrase', index) : [];
    for (const { value, endIndex } of matches) {
      if (!endsWithPossessive(source, endIndex)) phrases.push({ value, endIndex, hasPreposition });
      else if (connectorName === 'preposition' && connectorCount === 0 && (value.weekdays?.length ?? 1) === 1)
        phrases.push({ value: value.weekdays ? { weekday: value.weekdays[0] } : value, endIndex, hasPreposition });
    }
    index = findLongestMatch(source, connectorName, index)?.endIndex;
  }
  return phrases.sort((first, second) => second.endIndex - first.endIndex);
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
  if (phrases.length === MAX_PHRASE_COUNT) return null;
  const isFirst = phrases.length === 0;
  for (const phrase of listPhrases(source, startIndex, isFirst ? 'preposition' : 'connector')) {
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
  return listPhrases(source, endIndex, 'connector').some(next => !next.value.evidence && next.value.hour !== undefined);
}

/** The grammar tries many positions of one utterance, which share their symbol matches. */
function getRuleSource(tokens: readonly Token[], context: ParseContext): RuleSource {
  const cachedSource = ruleSources.get(tokens);
  if (cachedSource?.context === context) return cachedSource;
  const source = {
    tokens,
    context,
    getRuleIndex: getRules(context.language).getRuleIndex,
    cache: [],
    terminalFlags: [],
  };
  ruleSources.set(tokens, source);
  return source;
}

function createParser(isAnswer: boolean): SlotParser<DateTimeParts> {
  return (tokens, startIndex, context) => {
    if (!canStartDateTime(tokens, startIndex, context)) return null;
    const match = extendSequence(getRuleSource(tokens, context), startIndex, [], {}, isAnswer);
    return match && { value: buildDateTimeParts(match.value, context.region), endIndex: match.endIndex };
  };
}

/** Parses adjacent day, time, offset, range and recurrence phrases in any order, with a leading preposition. */
export const parseDateTime = createParser(false);

/** Parses text that is known to be a date or time, such as the answer to "At what time?". A number alone is an hour. */
export const parseDateTimeAnswer = createParser(true);
