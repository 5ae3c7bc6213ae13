import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { CopyButton } from '../../../components/CopyButton';
import { useServices } from '../../../components/hooks/useRuntime';
import { Text } from '../../../components/Text';
import {
  evaluateCalculation,
  formatCalculation,
  formatCalculationValue,
  formatPlainNumber,
} from '../../../domain/arithmetic';
import { parseCalculationText } from '../../../nlu/slots/calculation';
import { selectDeviceLocale } from '../../../store/device/slice';
import { selectLanguage } from '../../../store/settings/slice';

/** Renders nothing unless `query` is a calculation that has a value. */
export function CalculationResult({ query }: { query: string }): ReactElement | null {
  const { clock } = useServices();
  const context = {
    language: useSelector(selectLanguage),
    region: useSelector(selectDeviceLocale).region,
    now: clock.getNow(),
  };
  const calculation = parseCalculationText(query, context);
  if (!calculation || calculation.type === 'number') return null;
  const outcome = evaluateCalculation(calculation);
  if ('errorCode' in outcome) return null;
  return (
    <View
      testID="drawer-calculation"
      aria-live="polite"
      className="flex-row items-center rounded-card bg-card py-3 pl-4 pr-1"
    >
      <View className="flex-1">
        <Text tone="muted">{formatCalculation(calculation, context)}</Text>
        <Text variant="title">{formatCalculationValue(outcome, context)}</Text>
      </View>
      <CopyButton text={formatPlainNumber(outcome.value, context)} />
    </View>
  );
}
