import { foldText } from '../text';

export interface NameWord {
  /** Lowercase text without diacritics, apostrophes or leading zeros. */
  text: string;
  startOffset: number;
  endOffset: number;
}

/** Word sets are bit masks in a small integer, so words after this count are ignored. */
export const MAX_WORD_COUNT = 30;

const NON_ASCII_PATTERN = /[^ -&(-~]/;
const ASCII_WORD_PATTERN = /\d+|[A-Z]{2,}s(?![a-z])|[A-Z]?[a-z]+|[A-Z]+(?![a-z])/g;
const UNICODE_WORD_PATTERN =
  /\d+|(?:(?:\p{Lu}\p{M}*){2,}s(?!\p{Ll})|(?:\p{Lu}\p{M}*)?(?:\p{Ll}\p{M}*)+|(?:\p{Lu}\p{M}*(?![\p{Ll}\p{M}]))+)(?:['’][sStT](?!\p{L}))?|(?:[\p{Lo}\p{Lm}\p{Lt}]\p{M}*)+/gu;
const UNDECOMPOSED_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

export function isNumeric(word: string): boolean {
  return word.charCodeAt(0) <= 57;
}

export function stripLeadingZeros(digits: string): string {
  return digits.startsWith('0') ? digits.replace(/^0+(?=\d)/, '') : digits;
}

function foldWord(word: string): string {
  return foldText(word.normalize('NFKC')).replace(/['’ßæœøłđı]/g, letter => UNDECOMPOSED_LETTERS[letter] ?? '');
}

/** Splits `name` at separators, symbols, emoji, camelCase humps and letter-digit boundaries. */
export function splitName(name: string): NameWord[] {
  const isAscii = !NON_ASCII_PATTERN.test(name);
  const pattern = isAscii ? ASCII_WORD_PATTERN : UNICODE_WORD_PATTERN;
  const words: NameWord[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(name); match && words.length < MAX_WORD_COUNT; match = pattern.exec(name)) {
    const source = match[0];
    const text = isNumeric(source) ? stripLeadingZeros(source) : isAscii ? source.toLowerCase() : foldWord(source);
    words.push({ text, startOffset: match.index, endOffset: pattern.lastIndex });
  }
  return words;
}

/** Returns the mask of the word indexes in [startIndex, endIndex). */
export function createWordMask(startIndex: number, endIndex: number): number {
  return (1 << endIndex) - (1 << startIndex);
}

export function countBits(mask: number): number {
  let bitCount = 0;
  for (let remainingMask = mask; remainingMask !== 0; remainingMask &= remainingMask - 1) bitCount++;
  return bitCount;
}
