import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { ActionSheet } from '../../../components/overlays/Sheet';
import { getItemIds, getOpenItems, type List, type ListItem } from '../../../domain/lists';
import { listItemMoved } from '../../../store/lists/slice';
import { useItemRemoval } from '../hooks/useItemRemoval';

interface ItemOptionsProps {
  list: List;
  item: ListItem;
  onEdit: () => void;
  onClose: () => void;
}

export function ItemOptions({ list, item, onEdit, onClose }: ItemOptionsProps): ReactElement {
  const t = useTranslator('lists');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const removeItems = useItemRemoval(list);
  const itemIds = item.done ? [] : getItemIds(getOpenItems(list));
  const index = itemIds.indexOf(item.id);
  const moves = [
    { label: t('moveToTop'), icon: ArrowUpToLine, targetItemId: index > 1 ? itemIds[0] : undefined },
    { label: t('moveUp'), icon: ArrowUp, targetItemId: itemIds[index - 1] },
    { label: t('moveDown'), icon: ArrowDown, targetItemId: itemIds[index + 1] },
    { label: t('moveToBottom'), icon: ArrowDownToLine, targetItemId: itemIds.slice(index + 2).at(-1) },
  ];
  return (
    <ActionSheet
      title={item.text}
      onClose={onClose}
      actions={[
        { label: tCommon('edit'), icon: Pencil, onPress: onEdit },
        ...moves.flatMap(({ targetItemId, ...action }) =>
          targetItemId
            ? { ...action, onPress: () => dispatch(listItemMoved({ listId: list.id, itemId: item.id, targetItemId })) }
            : [],
        ),
        { label: tCommon('delete'), icon: Trash, isDestructive: true, onPress: () => removeItems([item]) },
      ]}
    />
  );
}
