import { getTokenText, isAttachedToken } from '../../tokenizer';
import type { SlotMatch } from '../../types';
import { getScale, readCardinal, skipHyphen } from './cardinal';
import { getNumberWord, type NumberSource } from './source';

export interface Fraction {
  numerator: string;
  denominator: string;
}

const INTEGER_PATTERN = /^[1-9]\d{0,14}$/;
const PARTITIVE_SUFFIX_PATTERN = /av[oa]s?$/;

/** Reads a Spanish partitive: "doceavo", "veinteavos", "treintavo". */
function getPartitive({ tokens, lexicon }: NumberSource, index: number): number | undefined {
  const text = getTokenText(tokens, index);
  if (!PARTITIVE_SUFFIX_PATTERN.test(text)) return undefined;
  const stem = text.replace(PARTITIVE_SUFFIX_PATTERN, '');
  return (lexicon.get(stem) ?? lexicon.get(`${stem}a`))?.cardinal;
}

export function readDenominator(source: NumberSource, index: number): SlotMatch<number> | null {
  const { tokens, context } = source;
  const { cardinal, denominator = getPartitive(source, index), numerator } = getNumberWord(source, index);
  if (denominator && !numerator) {
    return { value: denominator, endIndex: index + (/^partes?$/.test(getTokenText(tokens, index + 1)) ? 2 : 1) };
  }
  if (context.language !== 'en' || !cardinal) return null;
  const unitIndex = skipHyphen(source, index + 1);
  if (cardinal < 20) {
    const scale = getNumberWord(source, unitIndex).denominator ?? 0;
    return cardinal === 1 && scale >= 100 ? { value: scale, endIndex: unitIndex + 1 } : null;
  }
  const unitText = getTokenText(tokens, unitIndex).replace(/s$/, '');
  // "one thirty seconds" is a duration.
  const unit = unitText === 'second' ? undefined : source.lexicon.get(unitText)?.ordinal;
  return unit && unit < 10 ? { value: cardinal + unit, endIndex: unitIndex + 1 } : null;
}

/** Reads "3/4" without spaces, unless an adjacent operator binds one of its terms, as in "2^3/4" or "8/4/2". */
function readSlashFraction({ tokens }: NumberSource, index: number): SlotMatch<Fraction> | null {
  const slash = getTokenText(tokens, index + 1);
  if ((slash !== '/' && slash !== '⁄') || !isAttachedToken(tokens, index + 1) || !isAttachedToken(tokens, index + 2))
    return null;
  const numerator = getTokenText(tokens, index);
  const denominator = getTokenText(tokens, index + 2);
  const isBound =
    (isAttachedToken(tokens, index) &&
      /(?:[/^√∛]|\*\*|[/^]-)$/.test(getTokenText(tokens, index - 2) + getTokenText(tokens, index - 1))) ||
    /^(?:[\^!²³]|\*\*)/.test(getTokenText(tokens, index + 3) + getTokenText(tokens, index + 4));
  return INTEGER_PATTERN.test(numerator) && INTEGER_PATTERN.test(denominator) && !isBound
    ? {
        value: { numerator, denominator },
        endIndex: index + (/^(?:rd|th)s?$/.test(getTokenText(tokens, index + 3)) ? 4 : 3),
      }
    : null;
}

/** Reads "¾", "3/4", "three quarters", "a fifth" or "half". `cardinal` is the cardinal at `index`. */
export function readFraction(
  source: NumberSource,
  index: number,
  cardinal = readCardinal(source, index),
): SlotMatch<Fraction> | null {
  const word = getNumberWord(source, index);
  if (word.denominator && !word.requiresCount) {
    return {
      value: { numerator: String(word.numerator ?? 1), denominator: String(word.denominator) },
      endIndex: index + 1,
    };
  }
  const numerator = cardinal ?? (word.role === 'article' ? { value: '1', endIndex: index + 1 } : null);
  if (!numerator) return null;
  const denominator = readDenominator(source, skipHyphen(source, numerator.endIndex));
  if (denominator) {
    return {
      value: { numerator: numerator.value, denominator: String(denominator.value) },
      endIndex: denominator.endIndex,
    };
  }
  const fraction = readSlashFraction(source, index);
  // In "500/2k" the scale belongs to the divisor, whereas "1/2 million" is half a million.
  const isScaledDivisor =
    fraction &&
    getScale(source, fraction.endIndex) !== undefined &&
    (isAttachedToken(source.tokens, fraction.endIndex) ||
      Number(fraction.value.numerator) >= Number(fraction.value.denominator));
  return isScaledDivisor ? null : fraction;
}
