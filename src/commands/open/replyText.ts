import type { SagaGenerator } from 'typed-redux-saga';
import { truncateText } from '../../domain/text';
import { getFormatter, getTranslator } from '../../store/settings/localization';

export const MAX_OPTION_COUNT = 5;
const MAX_SPOKEN_OPTION_COUNT = 3;
const MAX_QUOTED_LENGTH = 80;
const SMALL_COUNT_KEYS = ['two', 'three', 'four', 'five'] as const;

/** Returns the question of a choice among `matchCount` matches, of which those in `spokenNames` are shown. */
export function* createChoiceText(
  spokenNames: string[],
  matchCount: number,
): SagaGenerator<{ text: string; speech?: string }> {
  const t = yield* getTranslator('open');
  const { formatList, formatNumber } = yield* getFormatter();
  const countKey = SMALL_COUNT_KEYS[matchCount - 2];
  if (!countKey) return { text: t('manyMatches', { matchCount: formatNumber(matchCount) }) };
  const values = { matchCount: t(`smallCount.${countKey}`), names: formatList(spokenNames) };
  const canSpeakNames = matchCount <= MAX_SPOKEN_OPTION_COUNT && new Set(spokenNames).size === matchCount;
  return { text: t('severalMatches', values), speech: canSpeakNames ? t('severalMatchesSpeech', values) : undefined };
}

/** Returns `query` as a reply quotes it. */
export function quoteQuery(query: string): string {
  return query.length > MAX_QUOTED_LENGTH ? `${truncateText(query, MAX_QUOTED_LENGTH)}…` : query;
}
