import type { TFunction } from 'i18next';
import type { SagaGenerator } from 'typed-redux-saga';
import {
  evaluateCalculation,
  fillMissingRate,
  findOperationWithoutRate,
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
import { parseNumeral } from '../../nlu/slots/number';
import { tokenizeText } from '../../nlu/tokenizer';
import type { ParseContext } from '../../nlu/types';
import { getParseContext, getTranslator } from '../../store/settings/localization';
import type { CommandHandlers, CommandResult } from '../types';

const TAX_OPERATORS = ['tax', 'addTax', 'removeTax'];

interface CalculationSlots {
  calculation?: Calculation;
  /** The user's answer to the question for a missing `calculation`, or for its missing rate. */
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

function findFirstNumber(text: string, context: ParseContext): string | undefined {
  const tokens = tokenizeText(text);
  // The article of "un 21%" is not the number.
  const numerals = tokens.map((token, index) => (token.text === 'un' ? null : parseNumeral(tokens, index, context)));
  return numerals.find(Boolean)?.value;
}

function readCalculation(
  { calculation, answerText = '' }: CalculationSlots,
  context: ParseContext,
): Calculation | null {
  if (!calculation) return parseCalculationText(answerText, context);
  const rate = findFirstNumber(answerText, context);
  return rate === undefined ? calculation : fillMissingRate(calculation, rate);
}

function* handleCalculation(slots: CalculationSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('math');
  const context = yield* getParseContext();
  const calculation = readCalculation(slots, context);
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
  const operatorWithoutRate = findOperationWithoutRate(calculation)?.operator;
  const isAnswerUnreadable = slots.answerText !== undefined && calculation === slots.calculation;
  if (operatorWithoutRate && !isAnswerUnreadable) {
    return {
      kind: 'question',
      text: t(TAX_OPERATORS.includes(operatorWithoutRate) ? 'whichTaxRate' : 'whichTipRate'),
      command: { intent: 'math.calculate', slots: { calculation } },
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
  // The by-product "37.50 each" restates the result.
  const share = byProducts.find(byProduct => byProduct.startsWith(`${result} `));
  const joinSentences = (statement: string): string =>
    [
      ...verdicts,
      statement + (share?.slice(result.length) ?? ''),
      ...byProducts.filter(byProduct => byProduct !== share),
    ].join('. ');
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
