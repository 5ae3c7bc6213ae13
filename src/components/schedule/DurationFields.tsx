import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../Chip';
import { useTranslator } from '../hooks/useLocalization';
import { TextField } from '../TextField';

const UNITS = ['hours', 'minutes', 'seconds'] as const;
const PRESET_MINUTES = [1, 5, 10, 30];

/** The text of each field. */
export type DurationValues = Record<(typeof UNITS)[number], string>;

export function toDurationValues(totalSeconds: number): DurationValues {
  return {
    hours: String(Math.floor(totalSeconds / 3_600)),
    minutes: String(Math.floor(totalSeconds / 60) % 60),
    seconds: String(totalSeconds % 60),
  };
}

/** Accepts a decimal point or comma. Returns `NaN` when a field is not a number. */
export function parseDurationValues(values: DurationValues): number {
  return Math.round(UNITS.reduce((total, unit) => total * 60 + Number(values[unit].replace(',', '.')), 0));
}

export function DurationFields({
  values,
  onChange,
}: {
  values: DurationValues;
  onChange: (changes: Partial<DurationValues>) => void;
}): ReactElement {
  const t = useTranslator('schedule');
  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        {UNITS.map(unit => (
          <View key={unit} className="flex-1">
            <TextField
              selectTextOnFocus
              label={t(`editor.${unit}`)}
              inputMode="numeric"
              maxLength={4}
              value={values[unit]}
              onChangeText={text => onChange({ [unit]: text })}
            />
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {PRESET_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            label={t('editor.preset', { minutes })}
            isSelected={parseDurationValues(values) === minutes * 60}
            onPress={() => onChange(toDurationValues(minutes * 60))}
          />
        ))}
      </View>
    </View>
  );
}
