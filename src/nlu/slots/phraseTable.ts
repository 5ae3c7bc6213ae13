import { getTokenText, tokenizeText } from '../tokenizer';
import type { SlotMatch, Token } from '../types';

/** A trie keyed by token text. */
export interface PhraseTable<Value> {
  value?: Value;
  children?: Map<string, PhraseTable<Value>>;
}

const FOLDED_PHRASE_PATTERN = /^[a-z ]+$/;

/** Returns the node of `phrase`, which is inserted if absent. */
export function insertPhrase<Value>(table: PhraseTable<Value>, phrase: string): PhraseTable<Value> {
  const words = FOLDED_PHRASE_PATTERN.test(phrase) ? phrase.split(' ') : tokenizeText(phrase).map(token => token.text);
  let node = table;
  for (const word of words) {
    node.children ??= new Map();
    const child = node.children.get(word) ?? {};
    node.children.set(word, child);
    node = child;
  }
  return node;
}

/** Returns the longest word of each phrase, never a period. `previousWord` is that of the path to `table`. */
export function listLongestWords(table: PhraseTable<unknown>, previousWord = ''): string[] {
  if (table.value !== undefined) return [previousWord];
  return [...table.children!].flatMap(([word, child]) =>
    listLongestWords(child, word.length >= previousWord.length && word !== '.' ? word : previousWord),
  );
}

/** Returns the value of the longest phrase at `startIndex`. */
export function matchPhrase<Value>(
  table: PhraseTable<Value>,
  tokens: readonly Token[],
  startIndex: number,
): SlotMatch<Value> | null {
  let match: SlotMatch<Value> | null = null;
  let node = table.children?.get(tokens[startIndex]?.text ?? '');
  for (let endIndex = startIndex + 1; node; endIndex += 1) {
    if (node.value !== undefined) match = { value: node.value, endIndex };
    node = node.children?.get(getTokenText(tokens, endIndex));
  }
  return match;
}
