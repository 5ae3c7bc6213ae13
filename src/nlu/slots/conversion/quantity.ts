import type { Language } from '../../../../contracts/language';
import { Decimal, toDecimalString } from '../../../domain/arithmetic/decimal';
import { convertUnit, type UnitId } from '../../../domain/units';
import { getTokenText, isAttachedToken } from '../../tokenizer';
import type { ParseContext, SlotMatch, SlotParser, Token } from '../../types';
import { parseNumber, parseNumeral } from '../number';
import { getUnitTable, readUnit } from './unit';

export interface Quantity {
  /** Decimal string. */
  amount: string;
  unit: UnitId;
  /** The stated parts of a compound quantity. */
  parts?: Quantity[];
}

/** The unit of a trailing bare number: "5 feet 11", "11 stone 4", "un metro ochenta". */
const IMPLIED_SUBUNITS: Partial<Record<UnitId, UnitId>> = {
  foot: 'inch',
  stone: 'pound',
  pound: 'ounce',
  meter: 'centimeter',
  kilogram: 'gram',
  hour: 'minute',
  minute: 'second',
};
const PRIME_UNITS = new Map<string, UnitId>([
  ["'", 'foot'],
  ['’', 'foot'],
  ['′', 'foot'],
  ['"', 'inch'],
  ['”', 'inch'],
  ['″', 'inch'],
]);
const ARTICLE_PATTERN = /^(?:an?|una?)$/;

function skipWord(tokens: readonly Token[], index: number, pattern: RegExp): number {
  return pattern.test(getTokenText(tokens, index)) ? index + 1 : index;
}

const parseTrailingUnit: SlotParser<UnitId> = (tokens, startIndex, context) => {
  const primeUnit = PRIME_UNITS.get(getTokenText(tokens, startIndex));
  if (primeUnit && isAttachedToken(tokens, startIndex)) {
    const isDoubled = getTokenText(tokens, startIndex + 1) === getTokenText(tokens, startIndex);
    return isDoubled ? { value: 'inch', endIndex: startIndex + 2 } : { value: primeUnit, endIndex: startIndex + 1 };
  }
  const unitIndex = skipWord(tokens, startIndex, /^(?:of|de|-)$/);
  // The Spanish "a" introduces the target unit.
  const canHaveArticle = context.language === 'en' || unitIndex > startIndex;
  return readUnit(tokens, canHaveArticle ? skipWord(tokens, unitIndex, ARTICLE_PATTERN) : unitIndex, context);
};

const parseSimpleQuantity: SlotParser<Quantity> = (tokens, startIndex, context) => {
  const isArticle = context.language === 'en' && ARTICLE_PATTERN.test(getTokenText(tokens, startIndex));
  const isPair =
    ARTICLE_PATTERN.test(getTokenText(tokens, startIndex)) &&
    /^(?:couple|par)$/.test(getTokenText(tokens, startIndex + 1));
  const amount =
    (isPair ? { value: '2', endIndex: startIndex + 2 } : parseNumber(tokens, startIndex, context)) ??
    (isArticle ? { value: '1', endIndex: startIndex + 1 } : null);
  if (!amount) {
    const hasHalf =
      getTokenText(tokens, startIndex + 1) === 'y' &&
      /^(?:medi[oa]|cuarto)$/.test(getTokenText(tokens, startIndex + 2));
    const unit = hasHalf ? readUnit(tokens, startIndex, context) : null;
    return unit && { value: { amount: '1', unit: unit.value }, endIndex: unit.endIndex };
  }
  const unit = parseTrailingUnit(tokens, amount.endIndex, context);
  if (unit) return { value: { amount: amount.value, unit: unit.value }, endIndex: unit.endIndex };
  // The letter of "300 K" or "5M" is the unit, not a multiplier, if no other unit follows.
  const letterIndex = amount.endIndex - 1;
  const letterUnit = getTokenText(tokens, letterIndex).length === 1 ? readUnit(tokens, letterIndex, context) : null;
  const digits = letterUnit && parseNumber(tokens.slice(startIndex, letterIndex), 0, context);
  return digits && { value: { amount: digits.value, unit: letterUnit.value }, endIndex: letterUnit.endIndex };
};

/** Parses a smaller part that continues a quantity in `unit`: "and a half", "11 inches", "11". */
function parseRemainder(
  tokens: readonly Token[],
  startIndex: number,
  context: ParseContext,
  unit: UnitId,
): SlotMatch<Quantity> | null {
  const index = skipWord(tokens, startIndex, /^(?:and|y|con|,)$/);
  const numeral = parseNumeral(tokens, index, context);
  if (!numeral) return null;
  const statedUnit = parseTrailingUnit(tokens, numeral.endIndex, context);
  const subunit = statedUnit?.value ?? (numeral.fraction && !numeral.fraction.whole ? unit : IMPLIED_SUBUNITS[unit]);
  if (!subunit || Number(convertUnit(numeral.value, subunit, unit) ?? 1) >= 1) return null;
  return { value: { amount: numeral.value, unit: subunit }, endIndex: (statedUnit ?? numeral).endIndex };
}

/** Parses an amount with its unit. A compound quantity is returned in its smallest unit: "5 feet 11" is 71 inches. */
export const readQuantity: SlotParser<Quantity> = (tokens, startIndex, context) => {
  let match = parseSimpleQuantity(tokens, startIndex, context);
  for (let partCount = 1; match && partCount < 4; partCount += 1) {
    const remainder = parseRemainder(tokens, match.endIndex, context, match.value.unit);
    if (!remainder) break;
    const { amount, unit } = remainder.value;
    const leadingAmount = new Decimal(convertUnit(match.value.amount, match.value.unit, unit) ?? 0);
    const total = leadingAmount.isNegative() ? leadingAmount.minus(amount) : leadingAmount.plus(amount);
    const parts: Quantity[] | undefined =
      unit === match.value.unit ? undefined : [...(match.value.parts ?? [match.value]), remainder.value];
    match = { value: { amount: toDecimalString(total), unit, parts }, endIndex: remainder.endIndex };
  }
  if (!match) return null;
  const { value, endIndex } = match;
  const isBelowZero = /^(?:below|bajo) (?:[zc]ero|0)$/.test(
    `${getTokenText(tokens, endIndex)} ${getTokenText(tokens, endIndex + 1)}`,
  );
  return isBelowZero
    ? { value: { ...value, amount: value.amount.replace(/^-?/, '-') }, endIndex: endIndex + 2 }
    : match;
};

/** Returns the first token of every spelling. */
export function listUnitTriggers(language: Language): string[] {
  return [...getUnitTable(language).children!.keys(), ...PRIME_UNITS.keys()];
}

export function containsUnit(tokens: readonly Token[], context: ParseContext): boolean {
  const firstWords = getUnitTable(context.language).children!;
  return tokens.some(
    ({ text }, index) => (firstWords.has(text) && readUnit(tokens, index, context)) || PRIME_UNITS.has(text),
  );
}
