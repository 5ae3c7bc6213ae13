import type { ReactElement } from 'react';
import { CheckRow, ListSection } from '../../../components/List';

interface ChoiceSectionProps<Value> {
  title: string;
  options: { value: Value; title: string; subtitle?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceSection<Value extends string | number>({
  title,
  options,
  value,
  onChange,
}: ChoiceSectionProps<Value>): ReactElement {
  return (
    <ListSection title={title}>
      {options.map(option => (
        <CheckRow
          key={option.value}
          title={option.title}
          subtitle={option.subtitle}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ListSection>
  );
}
