import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { ListRow, ListSection } from '../../../components/List';

interface EditableListProps {
  title: string;
  footer: string;
  rows: { title: string; leading?: ReactNode }[];
  maxCount: number;
  addLabel: string;
  onAdd: () => void;
  onRemove: (index: number) => void;
}

export function EditableList({
  title,
  footer,
  rows,
  maxCount,
  addLabel,
  onAdd,
  onRemove,
}: EditableListProps): ReactElement {
  const t = useTranslator('widgets');
  return (
    <ListSection title={title} footer={footer}>
      {rows.map((row, index) => (
        <ListRow
          key={index}
          {...row}
          trailing={
            <IconButton
              icon={X}
              size={20}
              color="muted"
              label={t('settings.remove', { name: row.title })}
              onPress={() => onRemove(index)}
              className="-my-2 -mr-2"
            />
          }
        />
      ))}
      <ListRow title={addLabel} icon={Plus} iconColor="primary" isDisabled={rows.length >= maxCount} onPress={onAdd} />
    </ListSection>
  );
}

export function omitIndex<Item>(items: readonly Item[], omittedIndex: number): Item[] {
  return items.filter((_, index) => index !== omittedIndex);
}
