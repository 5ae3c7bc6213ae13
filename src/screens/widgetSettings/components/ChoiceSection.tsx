import type { ReactElement } from 'react';
import { CheckRow, ListSection } from '../../../components/List';

interface ChoiceSectionProps<Value> {
  title: string;
  options: { value: Value; title: string; subtitle?: string }[];
  /** The first option is checked when no option has this value. */
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceSection<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
}: ChoiceSectionProps<Value>): ReactElement {
  const checkedOption = options.find(option => option.value === value) ?? options[0];
  return (
    <ListSection title={title}>
      {options.map(option => (
        <CheckRow
          key={String(option.value)}
          title={option.title}
          subtitle={option.subtitle}
          isChecked={option === checkedOption}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ListSection>
  );
}
