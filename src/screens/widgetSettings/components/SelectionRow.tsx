import { useState, type ReactElement } from 'react';
import { ListRow } from '../../../components/List';
import { SearchableSheet, type SearchableOption } from '../../../components/overlays/SearchableSheet';

interface SelectionRowProps {
  title: string;
  options: SearchableOption[];
  /** The first option is selected when no option has this value. */
  value: string;
  onChange: (value: string) => void;
}

/** Shows the selected option, and opens a searchable sheet of `options`. */
export function SelectionRow({ title, options, value, onChange }: SelectionRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value) ?? options[0];
  return (
    <>
      <ListRow title={title} subtitle={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SearchableSheet
          title={title}
          options={options}
          selectedValue={selectedOption?.value ?? ''}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
