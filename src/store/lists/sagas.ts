import { put, type SagaGenerator } from 'typed-redux-saga';
import { createId } from '../../domain/ids';
import {
  getComparisonKey,
  getCompletedItems,
  getItemIds,
  getOpenItems,
  MAX_LIST_ITEM_COUNT,
  MAX_LIST_ITEM_LENGTH,
  type List,
  type ListItem,
} from '../../domain/lists';
import { getTranslator } from '../settings/localization';
import { listItemsAdded, listItemsChecked } from './slice';

interface ItemAddition {
  createdItems: ListItem[];
  /** Completed items with the same text, which were unchecked instead of added again. */
  reopenedItems: ListItem[];
  /** Open items with the same text. */
  duplicateItems: ListItem[];
}

/** Adds all of `texts` to `list`. If that exceeds a limit, it adds none and returns the message for the user. */
export function* addListItems(list: List, texts: string[]): SagaGenerator<ItemAddition | { errorText: string }> {
  const t = yield* getTranslator('lists');
  if (texts.some(text => text.length > MAX_LIST_ITEM_LENGTH))
    return { errorText: t('itemTooLong', { limit: MAX_LIST_ITEM_LENGTH }) };
  const itemsByKey = new Map(
    [...getCompletedItems(list), ...getOpenItems(list)].map(item => [getComparisonKey(item.text), item]),
  );
  const addition: ItemAddition = { createdItems: [], reopenedItems: [], duplicateItems: [] };
  for (const [key, text] of new Map(texts.map(text => [getComparisonKey(text), text]))) {
    const item = itemsByKey.get(key);
    if (item) addition[item.done ? 'reopenedItems' : 'duplicateItems'].push({ ...item, done: false });
    else addition.createdItems.push({ id: createId(), text, done: false });
  }
  if (list.items.length + addition.createdItems.length > MAX_LIST_ITEM_COUNT)
    return { errorText: t('listFull', { limit: MAX_LIST_ITEM_COUNT }) };
  yield* put(listItemsAdded({ listId: list.id, items: addition.createdItems }));
  yield* put(listItemsChecked({ listId: list.id, itemIds: getItemIds(addition.reopenedItems), done: false }));
  return addition;
}
