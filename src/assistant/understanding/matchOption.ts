import { createNameIndex } from '../../domain/names/nameIndex';
import type { MatchContext } from '../../nlu/types';
import { matchAnswer } from './matchAnswer';

const POSITION_PATTERN = '^ [<choose>] ^ <optionPosition> $';
const LABEL_PATTERN = '^ [<choose>] {label:name} [<optionNoun> $] +2';
const MIN_LABEL_SCORE = 0.78;
const MIN_SCORE_MARGIN = 0.1;

function findLabelIndex(text: string, optionLabels: readonly string[]): number | null {
  const [best, second] = createNameIndex(optionLabels.keys(), index => optionLabels[index]!).search(text);
  if (!best || best.score < MIN_LABEL_SCORE) return null;
  const secondScore = second?.score ?? 0;
  return best.score - secondScore >= MIN_SCORE_MARGIN || (best.score === 1 && secondScore < 1) ? best.item : null;
}

/** Returns the index of the option that `text` selects by position or by words of its label, or `null`. */
export function matchOption(text: string, optionLabels: readonly string[], context: MatchContext): number | null {
  const ordinal = matchAnswer(text, POSITION_PATTERN, context)?.ordinal;
  if (typeof ordinal === 'number' && ordinal !== 0 && Math.abs(ordinal) <= optionLabels.length) {
    return ordinal > 0 ? ordinal - 1 : optionLabels.length + ordinal;
  }
  const label = matchAnswer(text, LABEL_PATTERN, context)?.label;
  return typeof label === 'string' ? findLabelIndex(label, optionLabels) : null;
}
