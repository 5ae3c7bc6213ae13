import type { ReactElement, ReactNode } from 'react';
import type { FakePhone } from '../fakes';

export interface SectionProps {
  phone: FakePhone;
}

export function PanelSection({
  title,
  isOpen,
  children,
}: {
  title: string;
  isOpen?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <details open={isOpen}>
      <summary>{title}</summary>
      <div>{children}</div>
    </details>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function ToggleControl({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

export function SelectControl<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface TextControlProps {
  placeholder: string;
  submitLabel: string;
  onSubmit: (text: string) => void;
}

export function TextControl({ placeholder, submitLabel, onSubmit }: TextControlProps): ReactElement {
  return (
    <form action={formData => onSubmit(formData.get('text') as string)}>
      <input name="text" required autoComplete="off" aria-label={placeholder} placeholder={placeholder} />
      <button type="submit">{submitLabel}</button>
    </form>
  );
}
