import { z } from 'zod';

/** With these limits a list stays below the 2 MB limit of a record. */
export const MAX_LIST_ITEM_COUNT = 500;
export const MAX_LIST_ITEM_LENGTH = 300;
export const MAX_LIST_NAME_LENGTH = 60;

const listItemSchema = z.object({ id: z.string(), text: z.string(), done: z.boolean() });
export type ListItem = z.infer<typeof listItemSchema>;

export const listSchema = z.object({
  id: z.string(),
  name: z.string(),
  items: z.array(listItemSchema),
  createdAt: z.number(),
});
export type List = z.infer<typeof listSchema>;

/** A removed item and the index that it had. */
export interface IndexedListItem {
  index: number;
  item: ListItem;
}

export function getOpenItems({ items }: List): ListItem[] {
  return items.filter(item => !item.done);
}

export function getCompletedItems({ items }: List): ListItem[] {
  return items.filter(item => item.done);
}

/** Returns `items` with their indexes in `list`, in ascending order. */
export function indexListItems(list: List, items: readonly ListItem[]): IndexedListItem[] {
  const itemIds = new Set(items.map(item => item.id));
  return list.items.flatMap((item, index) => (itemIds.has(item.id) ? [{ index, item }] : []));
}

export function formatListAsText(list: List): string {
  const items = [...getOpenItems(list), ...getCompletedItems(list)];
  return [list.name, ...items.map(({ text, done }) => `${done ? '☑' : '☐'} ${text}`)].join('\n');
}
