import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface SheetSelectorProps {
  label: string;
  valueLabel: string;
  renderSheet: (closeSheet: () => void) => ReactElement;
}

/** A field that shows the selected option and opens a sheet to change it. */
export function SheetSelector({ label, valueLabel, renderSheet }: SheetSelectorProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        className="min-h-[52px] flex-row items-center gap-2 rounded-xl bg-control px-3 active:opacity-70"
      >
        <Text weight="medium" className="flex-1">
          {valueLabel}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </Pressable>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
