import { useState, type ComponentProps, type ComponentType, type ReactElement } from 'react';
import { ListRow } from '../../../components/List';

export interface SettingSheetProps {
  onClose: () => void;
}

/** A row that opens `sheet`. */
export function SheetRow({
  sheet: SettingSheet,
  ...rowProps
}: ComponentProps<typeof ListRow> & { sheet: ComponentType<SettingSheetProps> }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && <SettingSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
