import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { formatByProducts } from '../../../commands/math/handler';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useServices } from '../../../components/hooks/useRuntime';
import {
  evaluateCalculation,
  formatCalculation,
  formatCalculationValue,
  formatPlainNumber,
} from '../../../domain/arithmetic';
import type { CalculationCardProps } from '../../../domain/calculationCards';
import { parseCalculationText } from '../../../nlu/slots/calculation';
import { selectDeviceLocale } from '../../../store/device/slice';
import { selectLanguage } from '../../../store/settings/slice';

const MIN_CALCULATION_LENGTH = 2;

/** Returns `null` unless `query` is a calculation that has a value. Parsing follows the render of the keystroke. */
export function useCalculation(query: string): CalculationCardProps | null {
  const t = useTranslator('math');
  const { clock } = useServices();
  const language = useSelector(selectLanguage);
  const { region } = useSelector(selectDeviceLocale);
  const text = useDeferredValue(query, '');
  return useMemo(() => {
    const context = { language, region, now: clock.getNow() };
    const calculation = text.length < MIN_CALCULATION_LENGTH ? null : parseCalculationText(text, context);
    if (!calculation || calculation.type === 'number' || calculation.type === 'comparison') return null;
    const outcome = evaluateCalculation(calculation);
    if ('errorCode' in outcome) return null;
    return {
      expression: formatCalculation(calculation, context),
      result: formatCalculationValue(outcome, context),
      chips: formatByProducts(outcome, context, t),
      clipboardText: formatPlainNumber(outcome.value, context),
    };
  }, [clock, language, region, t, text]);
}
