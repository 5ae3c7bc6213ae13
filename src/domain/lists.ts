import * as z from 'zod';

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

/** Returns the items of `list` that have one of `itemIds`, with their indexes, in ascending order. */
export function indexListItems(list: List, itemIds: readonly string[]): IndexedListItem[] {
  const idSet = new Set(itemIds);
  return list.items.flatMap((item, index) => (idSet.has(item.id) ? [{ index, item }] : []));
}

export function formatListAsText(list: List): string {
  const items = [...getOpenItems(list), ...getCompletedItems(list)];
  return [list.name, ...items.map(({ text, done }) => `${done ? '☑' : '☐'} ${text}`)].join('\n');
}

export function getItemIds(items: readonly ListItem[]): string[] {
  return items.map(item => item.id);
}

/** Texts with equal keys are the same item or list name. Accents count, since "papa" is not "papá". */
export function getComparisonKey(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Splits pasted text into one item per line, without bullets. */
export function splitItemLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim().replace(/^[-*•☐☑]\s+/, ''))
    .filter(Boolean);
}

/** Returns the index for a row dragged by `translationY`. It passes a row once it covers half of that row. */
export function findDropIndex(rowHeights: readonly number[], sourceIndex: number, translationY: number): number {
  const direction = translationY < 0 ? -1 : 1;
  let index = sourceIndex;
  let remainingDistance = Math.abs(translationY);
  while (remainingDistance > (rowHeights[index + direction] ?? Infinity) / 2) {
    index += direction;
    remainingDistance -= rowHeights[index]!;
  }
  return index;
}
