import type { TFunction } from 'i18next';
import { stripPossessive, type FactContent } from '../../domain/memory/facts';
import { isRelationFact } from '../../domain/memory/recall';
import { capitalizeText } from '../../domain/text';
import { buildMemorySaveSlots } from './slots';

const PREPOSITION_PATTERN = /(?:^| )(?:to|of|in|on|at|with|from|for|under|a|al|en|con|por|para|bajo|sobre) /;
const TRAIT_PATTERN =
  /^(?:(?:vegetarian|vegan|diab[eé]tic|cel[ií]ac|al+[eé]rgic|zurd|sord|solter)[oa]?|deaf|single|left.handed)$/;
/** The head noun is last in English and first in Spanish. */
const PLURAL_KEY_PATTERN = /^\p{L}+[aeo]s\b|[^isu]s$/iu;

/** "My sister is allergic to nuts" becomes a plain statement, so that it does not replace the sister's name. */
export function createFactContent(key: string, value: string): FactContent {
  const fact = { key: stripPossessive(key), value: value.trim() };
  const isDescription =
    PREPOSITION_PATTERN.test(value) ||
    TRAIT_PATTERN.test(value) ||
    !buildMemorySaveSlots({ value, requiresPerson: true });
  return isDescription && isRelationFact(fact)
    ? { key: '', value: `${capitalizeText(fact.key)}: ${fact.value}` }
    : fact;
}

export function formatFact({ key, value }: FactContent, t: TFunction<'memory'>): string {
  const text = value.replace(/\.$/, '');
  if (key === '') return `${t('statementSentence', { value: text })}.`;
  // The verb is not stored, and "is" fits neither a plural nor, in Spanish, a location.
  const fitsSentence = !PLURAL_KEY_PATTERN.test(key) && text.search(PREPOSITION_PATTERN) !== 0;
  return fitsSentence ? `${t('factSentence', { key, value: text })}.` : `${capitalizeText(key)}: ${text}.`;
}
