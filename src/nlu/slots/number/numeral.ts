import { Decimal, toDecimalString } from '../../../domain/arithmetic/decimal';
import { getTokenText, isAttachedToken } from '../../tokenizer';
import type { SlotMatch } from '../../types';
import { getScale, readCardinal, readWordGroup, skipHyphen, type CardinalMatch } from './cardinal';
import { readExponent } from './digits';
import { readFraction, type Fraction } from './fraction';
import { getNumberWord, type NumberSource } from './source';

export interface NumeralMatch extends SlotMatch<string> {
  /** The exact value, if the numeral is a fraction or a mixed number. */
  fraction?: Fraction & { whole?: string };
}

const MAX_DECIMAL_DIGIT_COUNT = 40;
const DIGITS_PATTERN = /^\d+$/;

function divideFraction({ numerator, denominator }: Fraction): Decimal {
  return new Decimal(numerator).dividedBy(denominator);
}

/** Applies the scale words at `scaleIndex`: "two point five million", "medio millón". */
function applyScales(source: NumberSource, match: NumeralMatch, scaleIndex = match.endIndex): NumeralMatch {
  let result = match;
  for (let index = scaleIndex, previousScale = 0; ; index += 1) {
    const scale = getScale(source, index) ?? 0;
    if (scale <= previousScale) return result;
    result = { value: toDecimalString(new Decimal(result.value).times(scale)), endIndex: index + 1 };
    previousScale = scale;
  }
}

/** Reads the digits after a spoken decimal point: "oh five", "seventy-one", "cero 3". */
function readDecimalDigits(source: NumberSource, startIndex: number): SlotMatch<string> | null {
  let value = '';
  let endIndex = startIndex;
  while (value.length < MAX_DECIMAL_DIGIT_COUNT) {
    const text = getTokenText(source.tokens, endIndex);
    const isZero = source.context.language === 'en' && (text === 'oh' || text === 'o');
    const group =
      isZero || DIGITS_PATTERN.test(text)
        ? { value: isZero ? '0' : text, endIndex: endIndex + 1 }
        : readWordGroup(source, endIndex, true);
    if (!group) break;
    value += group.value;
    endIndex = group.endIndex;
  }
  return value ? { value, endIndex } : null;
}

/** Whether the number that ends at `endIndex` is a quantity of its own: "con 20% de descuento", "con 2 decimales". */
function isSeparateQuantity(source: NumberSource, endIndex: number): boolean {
  const text = getTokenText(source.tokens, endIndex);
  if (text === 'decimales' || text === 'decimal') return true;
  const isSpelled = text === 'por' && getTokenText(source.tokens, endIndex + 1) === 'ciento';
  if (!isSpelled && text !== '%' && text !== 'porciento') return text === 'de' && !readCardinal(source, endIndex + 1);
  const nextIndex = endIndex + (isSpelled ? 2 : 1);
  return (
    source.tokens[nextIndex]?.kind === 'word' &&
    !readCardinal(source, nextIndex) &&
    !readCardinal(source, nextIndex + 1)
  );
}

function readDecimalPart(source: NumberSource, whole: SlotMatch<string>): NumeralMatch | null {
  const pointIndex = whole.endIndex;
  const isPreposition = getTokenText(source.tokens, pointIndex) === 'con';
  if ((!isPreposition && getNumberWord(source, pointIndex).role !== 'point') || whole.value.includes('.')) return null;
  const digits = readDecimalDigits(source, pointIndex + 1);
  if (!digits) return null;
  if (
    isPreposition &&
    (/^una?$/.test(getTokenText(source.tokens, pointIndex + 1)) || isSeparateQuantity(source, digits.endIndex))
  )
    return null;
  return applyScales(source, {
    value: new Decimal(`${whole.value}.${digits.value}`).toFixed(),
    endIndex: digits.endIndex,
  });
}

/** Reads the fraction of "2 1/4", "three and a half", "veinte con tres quintos" or "millón y medio". */
function readMixedNumber(source: NumberSource, whole: CardinalMatch): NumeralMatch | null {
  const connectorIndex = skipHyphen(source, whole.endIndex);
  const connector = source.tokens[connectorIndex];
  if (!connector || whole.value.includes('.')) return null;
  const hasConnector = connector.text === 'con' || getNumberWord(source, connectorIndex).role === 'conjunction';
  if (!hasConnector && connector.kind === 'word') return null;
  const fraction = readFraction(source, hasConnector ? skipHyphen(source, connectorIndex + 1) : connectorIndex);
  if (!fraction || Number(fraction.value.numerator) >= Number(fraction.value.denominator)) return null;
  const value = toDecimalString(
    divideFraction(fraction.value).times(getFractionScale(whole, fraction.value)).plus(whole.value),
  );
  const { endIndex } = fraction;
  return applyScales(
    source,
    whole.finalScale ? { value, endIndex } : { value, endIndex, fraction: { ...fraction.value, whole: whole.value } },
  );
}

/** "A million and a half" adds half a million, whereas "a hundred and a half" adds one half. */
function getFractionScale({ finalScale = 1 }: CardinalMatch, { denominator }: Fraction): number {
  return (finalScale === 12 || finalScale >= 1e6) && Number(denominator) <= 4 ? finalScale : 1;
}

/** Reads ".08" or "point five". */
function readBareDecimal(source: NumberSource, index: number): NumeralMatch | null {
  const { tokens } = source;
  const text = getTokenText(tokens, index);
  if (text !== '.' && text !== ',') {
    const pointIndex = text === 'oh' ? index + 1 : index;
    return getNumberWord(source, pointIndex).role === 'point'
      ? readDecimalPart(source, { value: '0', endIndex: pointIndex })
      : null;
  }
  const digits = getTokenText(tokens, index + 1);
  const isPunctuation =
    !isAttachedToken(tokens, index + 1) ||
    (isAttachedToken(tokens, index) && tokens[index - 1]?.kind !== 'symbol' && getTokenText(tokens, index - 1) !== 'x');
  if (isPunctuation || digits.length > MAX_DECIMAL_DIGIT_COUNT || !DIGITS_PATTERN.test(digits)) return null;
  return applyScales(source, { value: new Decimal(`0.${digits}`).toFixed(), endIndex: index + 2 });
}

/** Rereads "one hundred and three quarters" or "veinte y tres cuartos", whose conjunction the numerator consumed. */
function splitNumerator(source: NumberSource, startIndex: number, fraction: SlotMatch<Fraction>): NumeralMatch | null {
  // Every Spanish number from 31 to 99 has a conjunction, so "treinta y dos quintos" stays 32/5.
  if (source.context.language === 'es' && Number(fraction.value.denominator) > 4) return null;
  for (let index = fraction.endIndex - 1; index > startIndex; index -= 1) {
    if (getNumberWord(source, index).role !== 'conjunction') continue;
    const whole = readCardinal({ ...source, tokens: source.tokens.slice(0, index) }, startIndex);
    return whole && readMixedNumber(source, whole);
  }
  return null;
}

/** Reads the former spelling of 16 to 19, "diez y seis". It is no cardinal, because it is also a time of day. */
function readSplitTeen(source: NumberSource, index: number): NumeralMatch | null {
  if (getTokenText(source.tokens, index) !== 'diez' || getTokenText(source.tokens, index + 1) !== 'y') return null;
  const unit = getNumberWord(source, index + 2).cardinal ?? 0;
  return unit >= 6 && unit <= 9 ? applyScales(source, { value: String(10 + unit), endIndex: index + 3 }) : null;
}

/** Reads any unsigned number. */
export function readNumeral(source: NumberSource, startIndex: number): NumeralMatch | null {
  const cardinal = readCardinal(source, startIndex);
  const fraction = readFraction(source, startIndex, cardinal);
  if (fraction) {
    const mixedNumber = splitNumerator(source, startIndex, fraction);
    if (mixedNumber) return mixedNumber;
    let scaleIndex = fraction.endIndex;
    if (/^(?:of|de)$/.test(getTokenText(source.tokens, scaleIndex))) scaleIndex += 1;
    if (getNumberWord(source, scaleIndex).role === 'article') scaleIndex += 1;
    const match = {
      value: toDecimalString(divideFraction(fraction.value)),
      endIndex: fraction.endIndex,
      fraction: fraction.value,
    };
    const scaled = applyScales(source, match, scaleIndex);
    // In "un tercio de mil quinientos" the scale word starts a longer number.
    return scaled !== match && (readNumeral(source, scaleIndex)?.endIndex ?? 0) > scaled.endIndex ? match : scaled;
  }
  if (!cardinal) return readBareDecimal(source, startIndex);
  const exponent = readExponent(source, cardinal.endIndex);
  if (exponent)
    return { value: new Decimal(`${cardinal.value}e${exponent.value}`).toFixed(), endIndex: exponent.endIndex };
  return (
    readMixedNumber(source, cardinal) ??
    readDecimalPart(source, cardinal) ??
    readSplitTeen(source, startIndex) ??
    cardinal
  );
}
