import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ListCardProps } from '../../../domain/toolCards';
import { listsBinding, selectList } from '../../../store/lists/slice';
import { usePersisted } from '../../hooks/usePersisted';
import { useSelectorWith } from '../../hooks/useSelectorWith';
import { ListItemCheckbox } from '../../ListItemCheckbox';
import { Text } from '../../Text';

export function ListBody({ listId, heading, items, footer }: ListCardProps): ReactElement {
  usePersisted(listsBinding);
  const list = useSelectorWith(selectList, listId);
  return (
    <View className="gap-2">
      <Text>{heading}</Text>
      {items.length > 0 && (
        <View className="rounded-xl bg-background px-3">
          {items.map(item => {
            const currentItem = list?.items.find(({ id }) => id === item.id);
            return (
              <ListItemCheckbox key={item.id} listId={listId} item={currentItem ?? item} isDisabled={!currentItem} />
            );
          })}
        </View>
      )}
      {footer !== undefined && (
        <Text variant="caption" tone="muted">
          {footer}
        </Text>
      )}
    </View>
  );
}
