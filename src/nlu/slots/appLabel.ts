import { tokenizeText } from '../tokenizer';
import type { MatchContext, SlotMatch, Token } from '../types';

/** The words of each label by its first word, longest label first. */
type LabelIndex = Map<string, { label: string; words: string[] }[]>;

const labelIndexes = new WeakMap<readonly string[], LabelIndex>();

function getLabelIndex(labels: readonly string[]): LabelIndex {
  let index = labelIndexes.get(labels);
  if (!index) {
    index = new Map();
    labelIndexes.set(labels, index);
    const entries = labels.map(label => ({ label, words: tokenizeText(label).map(token => token.text) }));
    for (const entry of entries.sort((left, right) => right.words.length - left.words.length)) {
      const [firstWord = ''] = entry.words;
      index.set(firstWord, [...(index.get(firstWord) ?? []), entry]);
    }
  }
  return index;
}

/** Parses the exact label of an installed app. */
export function parseAppLabel(
  tokens: readonly Token[],
  startIndex: number,
  { appLabels }: MatchContext,
): SlotMatch<string> | null {
  const entry = getLabelIndex(appLabels)
    .get(tokens[startIndex]?.text ?? ' ')
    ?.find(({ words }) => words.every((word, offset) => tokens[startIndex + offset]?.text === word));
  return entry ? { value: entry.label, endIndex: startIndex + entry.words.length } : null;
}

export function mayContainAppLabel(tokens: readonly Token[], { appLabels }: MatchContext): boolean {
  const labelIndex = getLabelIndex(appLabels);
  for (let index = 0; index < tokens.length; index++) if (labelIndex.has(tokens[index]!.text)) return true;
  return false;
}
