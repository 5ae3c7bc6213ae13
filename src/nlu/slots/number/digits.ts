import { normalizeDigits } from '../../../domain/arithmetic/separators';
import { getTokenText, isAttachedToken } from '../../tokenizer';
import type { SlotMatch } from '../../types';
import type { NumberSource } from './source';

export const MAX_DIGIT_COUNT = 100;
const LEADING_GROUP_PATTERN = /^[1-9]\d{0,2}$/;
const SPACED_GROUP_PATTERN = /^\d{3}(?:[.,]\d+)?$/;
const APOSTROPHE_PATTERN = /^['’´]$/;

/** Reads one number token. */
export function readDigits({ tokens, context }: NumberSource, index: number): SlotMatch<string> | null {
  const token = tokens[index];
  if (token?.kind !== 'number' || token.text.length > MAX_DIGIT_COUNT) return null;
  const value = normalizeDigits(token.text, context.region);
  return value === null ? null : { value, endIndex: index + 1 };
}

function isCommaGroup({ tokens }: NumberSource, index: number): boolean {
  return getTokenText(tokens, index) === ',' && /^\d{3}$/.test(getTokenText(tokens, index + 1));
}

/** Reads digits that can span tokens: "1 234,5", "1, 234, 567", "1'250,000" (millions) and "2'5" (a decimal). */
export function readGroupedDigits(source: NumberSource, startIndex: number): SlotMatch<string> | null {
  const { tokens, context } = source;
  const match = readDigits(source, startIndex);
  if (
    !match ||
    tokens[match.endIndex]?.kind === 'word' ||
    !LEADING_GROUP_PATTERN.test(getTokenText(tokens, startIndex))
  )
    return match;
  let { value, endIndex } = match;
  while (!value.includes('.') && value.length < MAX_DIGIT_COUNT) {
    const token = tokens[endIndex];
    if (!token) break;
    if (SPACED_GROUP_PATTERN.test(token.text) && tokens[endIndex - 1]?.endOffset === token.startOffset - 1) {
      value += token.text.replace(',', '.');
      endIndex += 1;
    } else if (isCommaGroup(source, endIndex) && (endIndex > startIndex + 1 || isCommaGroup(source, endIndex + 2))) {
      value += getTokenText(tokens, endIndex + 1);
      endIndex += 2;
    } else if (
      APOSTROPHE_PATTERN.test(token.text) &&
      isAttachedToken(tokens, endIndex) &&
      isAttachedToken(tokens, endIndex + 1)
    ) {
      const group = getTokenText(tokens, endIndex + 1);
      if (/^\d{3}(?:[.,]\d{3})*(?:[.,]\d\d?)?$/.test(group))
        value += group.replace(/[.,](?=\d{3})/g, '').replace(',', '.');
      else if (context.language === 'es' && /^\d+$/.test(group)) value += `.${group}`;
      else break;
      endIndex += 2;
    } else {
      break;
    }
  }
  return { value, endIndex };
}

/** Reads the "e-3" of "1.5e-3". */
export function readExponent({ tokens }: NumberSource, index: number): SlotMatch<number> | null {
  if (getTokenText(tokens, index) !== 'e' || !isAttachedToken(tokens, index) || !isAttachedToken(tokens, index + 1))
    return null;
  const sign = getTokenText(tokens, index + 1);
  const digitsIndex = index + (sign === '-' || sign === '+' ? 2 : 1);
  const digits = getTokenText(tokens, digitsIndex);
  return /^\d{1,3}$/.test(digits)
    ? { value: Number(digits) * (sign === '-' ? -1 : 1), endIndex: digitsIndex + 1 }
    : null;
}
