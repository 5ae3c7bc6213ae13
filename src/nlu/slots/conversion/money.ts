import { Decimal } from '../../../domain/arithmetic/decimal';
import { getTokenText } from '../../tokenizer';
import type { SlotParser } from '../../types';
import { parseInteger, parseNumeral } from '../number';
import { readCurrency } from './currency';

export interface Money {
  /** Decimal string. */
  amount: string;
  /** ISO 4217 code. */
  currency: string;
}

const MINOR_UNIT_PATTERN = /^(?:cents?|pence|p|centimos?|centavos?)$/;
/** What can follow cents that have no noun, as in "twelve pounds fifty times three". */
const AMOUNT_BOUNDARY_PATTERN =
  /^(?:|plus|minus|times|divided|split|in|to|mas|menos|por|entre|dividido|a|en|[?.+*×÷x-])$/;

/** Parses the "and 50 cents" or "con cincuenta" after an amount. */
const parseCents: SlotParser<number> = (tokens, startIndex, context) => {
  const connector = getTokenText(tokens, startIndex);
  const isConjunction = connector === 'and' || connector === 'y';
  const cents = parseInteger(tokens, startIndex + (isConjunction || connector === 'con' ? 1 : 0), context);
  if (!cents || cents.value > 99) return null;
  const nextText = getTokenText(tokens, cents.endIndex);
  if (MINOR_UNIT_PATTERN.test(nextText)) return { value: cents.value, endIndex: cents.endIndex + 1 };
  const isRate = nextText === 'por' && getTokenText(tokens, cents.endIndex + 1) === 'ciento';
  return !isConjunction && !isRate && AMOUNT_BOUNDARY_PATTERN.test(nextText) ? cents : null;
};

/** Parses an unsigned amount with its currency: "$20", "20 €", "$20 USD", "doce euros con cincuenta". */
export const readMoney: SlotParser<Money> = (tokens, startIndex, context) => {
  let amount = parseNumeral(tokens, startIndex, context);
  const prefix = amount ? null : readCurrency(tokens, startIndex, context);
  if (prefix && tokens[prefix.endIndex]?.kind !== 'word') amount = parseNumeral(tokens, prefix.endIndex, context);
  if (!amount) return null;
  // In "$5 $6" the second symbol belongs to the next amount.
  const suffix =
    prefix && tokens[amount.endIndex]?.kind === 'symbol' ? null : readCurrency(tokens, amount.endIndex, context);
  const partitive =
    !suffix && getTokenText(tokens, amount.endIndex) === 'de'
      ? readCurrency(tokens, amount.endIndex + 1, context)
      : null;
  const currency = suffix ?? partitive ?? prefix;
  if (!currency) return null;
  const endIndex = Math.max(amount.endIndex, currency.endIndex);
  const cents = suffix && !amount.value.includes('.') ? parseCents(tokens, endIndex, context) : null;
  return {
    value: {
      amount: cents ? new Decimal(cents.value).dividedBy(100).plus(amount.value).toFixed() : amount.value,
      currency: currency.value,
    },
    endIndex: cents?.endIndex ?? endIndex,
  };
};
