import { useTranslator } from '../../../components/hooks/useLocalization';
import { useUndoableDispatch } from '../../../components/hooks/useUndoableDispatch';
import { getItemIds, indexListItems, type List, type ListItem } from '../../../domain/lists';
import { listItemsReinserted, listItemsRemoved } from '../../../store/lists/slice';

/** Returns a function that removes items from `list` and offers Undo. */
export function useItemRemoval(list: List): (items: ListItem[]) => void {
  const t = useTranslator('lists');
  const dispatchUndoable = useUndoableDispatch();
  return items =>
    dispatchUndoable(
      listItemsRemoved({ listId: list.id, itemIds: getItemIds(items) }),
      listItemsReinserted({ listId: list.id, entries: indexListItems(list, getItemIds(items)) }),
      t('itemsDeleted', { count: items.length }),
    );
}
