import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-3xl bg-control">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className="min-h-12 shrink grow p-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-[20px] px-2 ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
            >
              <Text variant="footnote" weight="semibold" tone={isSelected ? 'white' : 'foreground'} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
