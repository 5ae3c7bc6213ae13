import type { SagaGenerator } from 'typed-redux-saga';
import { formatNumber, formatPlainNumber } from '../../domain/arithmetic/numberFormat';
import type { CalculationCardProps } from '../../domain/calculationCards';
import {
  areUnitsCompatible,
  areUnitsProportional,
  CONVERTED_AMOUNT_FORMAT,
  convertUnit,
  formatConversionRate,
  formatMixedUnits,
  getUnitName,
  getUnitLabel,
  resolveUnitPair,
  UNITS,
  type UnitId,
} from '../../domain/units';
import { parseQuantity, parseUnit, type Quantity } from '../../nlu/slots/conversion';
import { parseNumber } from '../../nlu/slots/number';
import { tokenizeText } from '../../nlu/tokenizer';
import type { ParseContext } from '../../nlu/types';
import { getParseContext, getTranslator } from '../../store/settings/localization';
import { getPreviousConversion } from '../previousCard';
import type { CommandHandlers, CommandResult } from '../types';
import type { FollowUpSlots } from './followUpRules';

type Conversion = { amount: string; from: UnitId; to: UnitId };

interface ConversionSlots extends Partial<Conversion>, FollowUpSlots {
  /** An alternative to `amount` and `from`. */
  quantity?: Quantity;
  /** The user's answer to the question for a missing slot. */
  answerText?: string;
}

const CALENDAR_UNITS: readonly UnitId[] = ['month', 'year', 'decade', 'century'];

/** Returns the first missing slots of `conversion` that `text` states, or `null` if it states none. */
function parseAnswer(
  text: string,
  { from, to }: Partial<Conversion>,
  context: ParseContext,
): Partial<Conversion> | null {
  const tokens = tokenizeText(text);
  for (let index = 0; index < tokens.length; index += 1) {
    if (from && to) {
      const amount = parseNumber(tokens, index, context);
      if (amount) return { amount: amount.value };
      continue;
    }
    const quantity = from ? null : parseQuantity(tokens, index, context);
    if (quantity) return { amount: quantity.value.amount, from: quantity.value.unit };
    const unit = parseUnit(tokens, index, context);
    if (unit) return from ? { to: unit.value } : { from: unit.value };
  }
  return null;
}

function createQuestion(text: string, slots: Partial<Conversion>): CommandResult {
  return { kind: 'question', text, command: { intent: 'unit.convert', slots }, slotName: 'answerText' };
}

function* answerConversion(
  { amount, from, to }: Conversion,
  parts: Quantity[] = [{ amount, unit: from }],
): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('units');
  const context = yield* getParseContext();
  const { language } = context;
  const value = convertUnit(amount, from, to);
  if (value === null) return { kind: 'error', text: t('undefinedResult') };

  const result = formatNumber(value, context, CONVERTED_AMOUNT_FORMAT);
  const source = parts
    .map(part => `${formatNumber(part.amount, context)} ${getUnitName(part.unit, language, part.amount)}`)
    .join(' ');
  const target = `${result} ${getUnitName(to, language, value)}`;
  const chips = [
    formatMixedUnits(value, to, context),
    amount === '1' ? null : formatConversionRate(from, to, context),
    CALENDAR_UNITS.includes(from) === CALENDAR_UNITS.includes(to) ? null : t('commonYear'),
  ];
  const props: CalculationCardProps = {
    expression: source,
    result,
    unit: getUnitLabel(to, language, value),
    chips: chips.filter(chip => chip !== null),
    clipboardText: formatPlainNumber(value, context, CONVERTED_AMOUNT_FORMAT),
    conversion: { amount, from, to },
  };
  return {
    kind: 'answer',
    text: t('result', { source, target }),
    speech: t('resultSpeech', { source, target }),
    body: { type: 'calculation', props, replacesText: true },
    resolvedSlots: { value: Number(value) },
    followUpValue: value,
  };
}

function* handleConversion({
  quantity,
  answerText,
  isFollowUp,
  ...slots
}: ConversionSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('units');
  const context = yield* getParseContext();
  const { language } = context;
  const previousSlots = isFollowUp ? ((yield* getPreviousConversion()) as Conversion | undefined) : undefined;
  const statedSlots = { ...previousSlots, ...slots, ...(quantity && { amount: quantity.amount, from: quantity.unit }) };
  const answer = answerText === undefined ? {} : parseAnswer(answerText, statedSlots, context);
  if (!answer) return { kind: 'error', text: t('unknownUnit') };
  const conversion = { ...statedSlots, ...answer };
  if (!conversion.from) return createQuestion(t('whichQuantity'), conversion);
  if (!conversion.to)
    return createQuestion(t('whichTarget', { source: getUnitName(conversion.from, language) }), conversion);

  const { from, to } = resolveUnitPair(conversion.from, conversion.to);
  if (!areUnitsCompatible(from, to)) {
    const requiresDensity = [from, to].every(unitId => ['mass', 'volume'].includes(UNITS[unitId].dimension));
    const names = { from: getUnitName(from, language), to: getUnitName(to, language) };
    return { kind: 'error', text: t(requiresDensity ? 'densityRequired' : 'incompatible', names) };
  }
  if (conversion.amount === undefined && !areUnitsProportional(from, to)) {
    return createQuestion(t('whichAmount', { unit: getUnitName(from, language) }), { from, to });
  }
  return yield* answerConversion({ amount: conversion.amount ?? '1', from, to }, quantity?.parts);
}

export const handlers: CommandHandlers = { 'unit.convert': handleConversion };
