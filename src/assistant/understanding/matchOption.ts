import { createNameIndex } from '../../domain/names/nameIndex';
import { parseFileQuery } from '../../nlu/slots/fileQuery';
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
  // A number that is no position belongs to a label: "twenty twenty six" selects "Budget 2026".
  const label = matchAnswer(text, LABEL_PATTERN, context)?.label;
  if (typeof label !== 'string') return null;
  const { words, variants = [] } = parseFileQuery(label, context);
  const spellings = variants.filter(variant => variant.wordMask === 2 ** words.length - 1).map(variant => variant.text);
  return (
    [label, ...spellings].map(spelling => findLabelIndex(spelling, optionLabels)).find(index => index !== null) ?? null
  );
}
