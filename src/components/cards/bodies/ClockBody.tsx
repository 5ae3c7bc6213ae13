import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ClockCardProps } from '../../../domain/time/clockCard';
import { Text } from '../../Text';
import { CalculationBody } from './CalculationBody';

export function ClockBody({ caption, value, details, rows }: ClockCardProps): ReactElement {
  return (
    <View className="gap-3">
      <CalculationBody expression={caption} result={value} chips={details} clipboardText={value} />
      {rows && (
        <View role="list" className="gap-2 rounded-xl bg-background px-3 py-2.5">
          {rows.map(row => (
            <View key={row.label} role="listitem" accessible className="flex-row justify-between gap-3">
              <Text tone="muted" className="shrink">
                {row.label}
              </Text>
              <Text weight="semibold">{row.value}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
