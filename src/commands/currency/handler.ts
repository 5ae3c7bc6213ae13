import { call, join, race, select, spawn, type SagaGenerator } from 'typed-redux-saga';
import type { Rates } from '../../../contracts/rates';
import { formatAmount } from '../../domain/arithmetic/numberFormat';
import type { CalculationCardProps, ConversionRequest } from '../../domain/calculationCards';
import { getCurrencyName, getRegionCurrency } from '../../domain/currencies';
import { areRatesStale, convertCurrency, formatExchangeRate, formatMoney } from '../../domain/exchangeRates';
import { selectIsOnline } from '../../store/device/slice';
import { getServices, waitForTimeout } from '../../store/effects';
import { loadPersisted } from '../../store/persistence/sagas';
import { refreshRates } from '../../store/rates/sagas';
import { ratesBinding, selectRates } from '../../store/rates/slice';
import { formatRateSources, formatStaleRatesNotice } from '../../store/rates/text';
import { getFormatter, getParseContext, getTranslator } from '../../store/settings/localization';
import { getPreviousConversion } from '../previousCard';
import type { CommandHandlers, CommandResult } from '../types';
import type { FollowUpSlots } from '../units/followUpRules';
import type { CurrencyConvertSlots } from './slots';

/** With cached rates, a reply waits this long for newer ones. The request continues afterwards. */
const REFRESH_TIMEOUT_MS = 2_000;

function* obtainRates(): SagaGenerator<Rates | null> {
  const { clock } = yield* getServices();
  yield* loadPersisted(ratesBinding);
  const cachedRates = yield* select(selectRates);
  const refreshTask = yield* spawn(refreshRates);
  if (!cachedRates) yield* join(refreshTask);
  else if (areRatesStale(cachedRates, clock.getNow()))
    yield* race([join(refreshTask), call(waitForTimeout, REFRESH_TIMEOUT_MS)]);
  return yield* select(selectRates);
}

function* answerConversion(conversion: ConversionRequest): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('converter');
  const tUnits = yield* getTranslator('units');
  const tCommon = yield* getTranslator('common');
  const rates = yield* obtainRates();
  if (!rates) {
    return {
      kind: 'error',
      text: t((yield* select(selectIsOnline)) ? 'noRatesOnline' : 'noRatesOffline'),
      actions: [{ label: tCommon('retry'), command: { intent: 'currency.convert', slots: conversion } }],
    };
  }
  const context = yield* getParseContext();
  const { language } = context;
  const { amount, from, to } = conversion;
  const exactValue = convertCurrency(amount, from, to, rates);
  if (exactValue === null) {
    return {
      kind: 'error',
      text: t('missingRate', { currency: getCurrencyName(rates.rates[from] ? to : from, language, '2') }),
    };
  }
  const { value, text: result, clipboardText } = formatMoney(exactValue, to, context);
  const formatter = yield* getFormatter();
  const staleNotice = formatStaleRatesNotice(rates, context.now, t, formatter);
  const amounts = {
    source: `${formatAmount(amount, context)} ${getCurrencyName(from, language, amount)}`,
    target: `${result} ${getCurrencyName(to, language, value)}`,
  };
  const props: CalculationCardProps = {
    expression: amounts.source,
    result,
    unit: to,
    chips: [formatExchangeRate(from, to, rates, context), staleNotice].filter(chip => chip !== null),
    clipboardText,
    footnote: `${t('shortAttribution')} ${formatRateSources(rates, t, formatter)}`,
    conversion,
  };
  return {
    kind: 'answer',
    text: tUnits('result', amounts) + (staleNotice ? `. ${staleNotice}.` : ''),
    speech: tUnits('resultSpeech', amounts) + (staleNotice ? ` ${staleNotice}.` : ''),
    body: { type: 'calculation', props, replacesText: true },
    resolvedSlots: { value: Number(value) },
    followUpValue: value,
  };
}

function* handleConversion({
  isFollowUp,
  ...statedSlots
}: CurrencyConvertSlots & FollowUpSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('converter');
  const { language, region } = yield* getParseContext();
  const slots: CurrencyConvertSlots = { ...(isFollowUp && (yield* getPreviousConversion())), ...statedSlots };
  const localCode = getRegionCurrency(region);
  const from = slots.from ?? (slots.to && slots.to !== localCode ? localCode : undefined);
  // "How is the dollar?" asks for its rate in the local currency.
  const to = slots.to ?? (slots.amount === undefined && from !== localCode ? localCode : undefined);
  if (from && to) return yield* answerConversion({ amount: slots.amount ?? '1', from, to });
  return {
    kind: 'question',
    text: from ? t('whichTarget', { currency: getCurrencyName(from, language, '2') }) : t('whichSource'),
    command: { intent: 'currency.convert', slots: { ...slots } },
    slotName: from ? 'to' : 'from',
  };
}

export const handlers: CommandHandlers = { 'currency.convert': handleConversion };
