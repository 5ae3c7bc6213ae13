import { foldText } from '../domain/text';
import type { Token } from './types';

const APOSTROPHE_PATTERN = /['’]/g;
/** Precomposed Latin letters, punctuation, and currency and temperature signs. */
const LATIN_TEXT_PATTERN = /^[ -ſ‐-‧฿₠-₿℃℉]*$/;

function createTokenPattern(letters: string, marks: string, formatCharacters: string, flags: string): RegExp {
  const word = `[${letters}][${letters}${marks}]*(?:['’][${letters}${marks}]+)*`;
  // Format characters (zero-width spaces, direction marks) arrive with pasted text and separate tokens like spaces.
  return new RegExp(`(\\d+(?:[.,]\\d+)*)|(${word})|[^\\s${formatCharacters}${marks}]`, flags);
}

const latinTokenPattern = createTokenPattern('a-zA-ZªµºÀ-ÖØ-öø-ſ', '', '\\xad', 'g');
let unicodeTokenPattern: RegExp | undefined;

/** Unicode property classes are slow to compile and to match, and English and Spanish rarely need them. */
function getUnicodeTokenPattern(): RegExp {
  return (unicodeTokenPattern ??= createTokenPattern('\\p{L}', '\\p{M}', '\\p{Cf}', 'gu'));
}

/** Splits `text` into words, digit sequences with their inner separators, and single symbols. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  // Folding Latin text preserves its offsets, so it is folded in one call.
  const foldedText = LATIN_TEXT_PATTERN.test(text) ? foldText(text) : null;
  const pattern = foldedText === null ? getUnicodeTokenPattern() : latinTokenPattern;
  const hasApostrophe = text.includes("'") || text.includes('’');
  for (let match = pattern.exec(foldedText ?? text); match; match = pattern.exec(match.input)) {
    const source = match[0];
    const kind = match[2] ? 'word' : match[1] ? 'number' : 'symbol';
    const token: Token = { kind, text: source, startOffset: match.index, endOffset: pattern.lastIndex };
    if (kind === 'word') {
      if (foldedText === null) token.text = foldText(source);
      if (hasApostrophe) token.text = token.text.replace(APOSTROPHE_PATTERN, '');
      if (source.length === 1 && text[match.index]! <= 'Z') token.isCapitalLetter = true;
    }
    tokens.push(token);
  }
  return tokens;
}

/** Returns the text of `tokens[index]`, or an empty string if `index` is out of range. */
export function getTokenText(tokens: readonly Token[], index: number): string {
  return tokens[index]?.text ?? '';
}

/** Whether no character separates `tokens[index]` from the preceding token. */
export function isAttachedToken(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  return token !== undefined && token.startOffset === tokens[index - 1]?.endOffset;
}
