import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import type { ScheduledItem } from '../../../domain/schedule/item';
import { selectItemsById } from '../../../store/schedule/slice';
import { ItemEditor } from '../../schedule/ItemEditor';
import { PermissionWarnings } from '../../schedule/PermissionWarnings';
import { ScheduledItemView } from '../../schedule/ScheduledItemView';
import { Text } from '../../Text';

const MAX_ITEM_COUNT = 6;

interface ScheduledItemsBodyProps {
  itemIds: string[];
  /** Shown once the items no longer exist. */
  replacedText?: string;
}

export function ScheduledItemsBody({ itemIds, replacedText }: ScheduledItemsBodyProps): ReactElement | null {
  const itemsById = useSelector(selectItemsById);
  const [editedItem, setEditedItem] = useState<ScheduledItem | null>(null);
  const items = itemIds.flatMap(id => itemsById[id] ?? []).slice(0, MAX_ITEM_COUNT);
  if (items.length === 0) return replacedText === undefined ? null : <Text selectable>{replacedText}</Text>;
  return (
    <View className="gap-2">
      {items.map(item => (
        <ScheduledItemView key={item.id} item={item} isInCard onEdit={setEditedItem} />
      ))}
      <PermissionWarnings items={items} />
      {editedItem && <ItemEditor item={editedItem} onClose={() => setEditedItem(null)} />}
    </View>
  );
}
