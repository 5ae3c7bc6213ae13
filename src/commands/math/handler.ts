import type { TFunction } from 'i18next';
import type { SagaGenerator } from 'typed-redux-saga';
import {
  evaluateCalculation,
  formatAmount,
  formatCalculation,
  formatCalculationValue,
  formatPlainNumber,
  type Calculation,
  type CalculationValue,
  type NumberLocale,
} from '../../domain/arithmetic';
import type { CalculationCardProps } from '../../domain/calculationCards';
import { parseCalculationText } from '../../nlu/slots/calculation';
import { getParseContext, getTranslator } from '../../store/settings/localization';
import type { CommandHandlers, CommandResult } from '../types';

interface CalculationSlots {
  calculation?: Calculation;
  /** The user's answer to the question for a missing `calculation`. */
  answerText?: string;
}

/** Returns one label per by-product, such as "You save 12.00". */
export function formatByProducts(
  { value, style, currency, byProducts }: CalculationValue,
  locale: NumberLocale,
  t: TFunction<'math'>,
): string[] {
  const hasCents =
    style === 'amount' && [value, ...byProducts.map(byProduct => byProduct.value)].some(amount => amount.includes('.'));
  return byProducts.map(byProduct =>
    t(`byProduct.${byProduct.kind}`, { amount: formatAmount(byProduct.value, locale, currency, hasCents) }),
  );
}

function* handleCalculation(slots: CalculationSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('math');
  const context = yield* getParseContext();
  const calculation = slots.calculation ?? parseCalculationText(slots.answerText ?? '', context);
  if (!calculation) {
    return slots.answerText
      ? { kind: 'error', text: t('notUnderstood') }
      : {
          kind: 'question',
          text: t('whichCalculation'),
          command: { intent: 'math.calculate', slots: {} },
          slotName: 'answerText',
        };
  }
  const outcome = evaluateCalculation(calculation);
  if ('errorCode' in outcome)
    return { kind: 'error', text: t(`error.${outcome.errorCode}`), resolvedSlots: { value: null } };

  const expression = formatCalculation(calculation, context);
  const result = formatCalculationValue(outcome, context);
  const clipboardText = formatPlainNumber(outcome.value, context);
  const verdicts =
    calculation.type === 'comparison' ? [t(`verdict.${calculation.relation}.${outcome.isTrue === true}`)] : [];
  const byProducts = formatByProducts(outcome, context, t);
  const [mantissa, exponent] = clipboardText.split('e');
  const spokenResult = t('resultSpeech', { result: exponent ? t('scientificSpeech', { mantissa, exponent }) : result });
  const joinSentences = (statement: string): string => [...verdicts, statement, ...byProducts].join('. ');
  const props: CalculationCardProps = { expression, result, chips: [...verdicts, ...byProducts], clipboardText };
  return {
    kind: 'answer',
    text: joinSentences(`${expression} = ${result}`),
    speech: `${joinSentences(spokenResult)}.`,
    body: { type: 'calculation', props, replacesText: true },
    resolvedSlots: { value: Number(outcome.value) },
    followUpValue: outcome.value,
  };
}

export const handlers: CommandHandlers = { 'math.calculate': handleCalculation };
