import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { ListRow } from '../../../components/List';
import { ListItemCheckbox } from '../../../components/ListItemCheckbox';
import { getOpenItems, type List } from '../../../domain/lists';

const PREVIEW_ITEM_COUNT = 3;

export function ListCard({ list, onOpen }: { list: List; onOpen: () => void }): ReactElement {
  const t = useTranslator('lists');
  const openItems = getOpenItems(list);
  const itemCount = list.items.length;
  // A single further item takes the row of the button that would reveal it.
  const hiddenCount = openItems.length > PREVIEW_ITEM_COUNT + 1 ? openItems.length - PREVIEW_ITEM_COUNT : 0;
  const emptySummary = t(itemCount > 0 ? 'allDone' : 'noItems');
  return (
    <View testID="list-card" className="rounded-card bg-card">
      <ListRow
        title={list.name}
        subtitle={openItems.length > 0 ? t('openCount', { count: openItems.length }) : emptySummary}
        value={itemCount > 0 ? `${itemCount - openItems.length}/${itemCount}` : undefined}
        icon={ListChecks}
        iconColor={openItems.length > 0 ? 'success' : 'graphite'}
        onPress={onOpen}
      />
      {openItems.length > 0 && (
        <View className="border-t border-separator px-[18px] py-1">
          {openItems.slice(0, openItems.length - hiddenCount).map(item => (
            <ListItemCheckbox key={item.id} listId={list.id} item={item} numberOfLines={2} />
          ))}
          {hiddenCount > 0 && (
            <Button
              label={t('moreItems', { count: hiddenCount })}
              variant="plain"
              onPress={onOpen}
              className="ml-4 self-start"
            />
          )}
        </View>
      )}
    </View>
  );
}
