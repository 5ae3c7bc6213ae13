import { clampNumber } from '../numbers';
import { clampItemSize, findFirstFreeArea, isInsidePage, listPageItems, reflowLayout } from './grid';
import {
  DOCK_CAPACITY,
  DOCK_PAGE,
  MAIN_PAGE,
  type AppReference,
  type GridArea,
  type GridPosition,
  type HomeItem,
  type HomeLayout,
} from './schemas';

// Each operation takes a reflowed layout and returns one. An invalid request returns `layout` itself.

export const FIRST_CELL: GridArea = { page: MAIN_PAGE, x: 0, y: 0, w: 1, h: 1 };

export function createAppItem(id: string, { appId, label }: AppReference, position?: GridPosition): HomeItem {
  return { ...FIRST_CELL, ...position, id, type: 'app', ref: appId, label, config: {} };
}

export function findItem(layout: HomeLayout, id: string): HomeItem | undefined {
  return layout.items.find(item => item.id === id);
}

/** Puts each of `newItems` at its position, or at the nearest free one. An id that exists is skipped. */
export function addItems(layout: HomeLayout, newItems: HomeItem[]): HomeLayout {
  let { items } = layout;
  for (const item of newItems) {
    if (items.some(({ id }) => id === item.id)) continue;
    // Preceding the dock item with the same `x` inserts the new one before it.
    const isDockInsertion = item.page === DOCK_PAGE && listPageItems(items, DOCK_PAGE).length < DOCK_CAPACITY;
    items = isDockInsertion ? [item, ...items] : [...items, item];
  }
  return items === layout.items ? layout : reflowLayout({ ...layout, items });
}

/** Puts `item` in the first free area, in reading order, of its page, of a later page or of a new page. */
export function appendItem(layout: HomeLayout, item: HomeItem): HomeLayout {
  const clampedItem = { ...clampItemSize(item, layout), page: Math.min(item.page, layout.pageCount) };
  return addItems(layout, [{ ...clampedItem, ...findFirstFreeArea(layout, layout.items, clampedItem) }]);
}

export function removeItem(layout: HomeLayout, id: string): HomeLayout {
  return reflowLayout({ ...layout, items: layout.items.filter(item => item.id !== id) });
}

export function canMoveItem(layout: HomeLayout, item: HomeItem, position: GridPosition): boolean {
  if (position.page !== DOCK_PAGE) {
    return position.page <= layout.pageCount && isInsidePage(layout, { ...item, ...position });
  }
  const otherItemCount = layout.items.filter(({ id, page }) => page === DOCK_PAGE && id !== item.id).length;
  const isValidIndex = position.y === 0 && position.x >= 0 && position.x <= otherItemCount;
  return item.type !== 'widget' && otherItemCount < DOCK_CAPACITY && isValidIndex;
}

/** Moves an item and displaces those that it covers. A `position.page` equal to `pageCount` adds a page. */
export function moveItem(layout: HomeLayout, { id, position }: { id: string; position: GridPosition }): HomeLayout {
  const item = findItem(layout, id);
  if (!item || !canMoveItem(layout, item, position)) return layout;
  const { page, x, y } = position;
  return reflowLayout({ ...layout, items: [{ ...item, page, x, y }, ...removeItem(layout, id).items] });
}

/** Moves an item to the end of the dock, or to the first free area of `page` or a later page. */
export function moveItemToPage(layout: HomeLayout, { id, page }: { id: string; page: number }): HomeLayout {
  const item = findItem(layout, id);
  if (!item || !canMoveItem(layout, item, { page, x: 0, y: 0 })) return layout;
  const remainingLayout = removeItem(layout, id);
  return page === DOCK_PAGE
    ? addItems(remainingLayout, [{ ...item, page, x: DOCK_CAPACITY, y: 0 }])
    : appendItem(remainingLayout, { ...item, page });
}

export function resizeWidget(layout: HomeLayout, { id, area }: { id: string; area: GridArea }): HomeLayout {
  const item = findItem(layout, id);
  if (item?.type !== 'widget' || area.page !== item.page || !isInsidePage(layout, area)) return layout;
  const { x, y, w, h } = area;
  return reflowLayout({ ...layout, items: [{ ...item, x, y, w, h }, ...removeItem(layout, id).items] });
}

function shiftPages(items: HomeItem[], firstPage: number, offset: number): HomeItem[] {
  return items.map(item => (item.page >= firstPage ? { ...item, page: item.page + offset } : item));
}

export function insertPage(layout: HomeLayout, { page, items }: { page: number; items: HomeItem[] }): HomeLayout {
  const newPage = clampNumber(page, MAIN_PAGE + 1, layout.pageCount);
  return addItems(
    { ...layout, pageCount: layout.pageCount + 1, items: shiftPages(layout.items, newPage, 1) },
    items.map(item => ({ ...item, page: newPage })),
  );
}

/** Deletes `page` with its items. The main page cannot be deleted. */
export function deletePage(layout: HomeLayout, page: number): HomeLayout {
  if (page <= MAIN_PAGE || page >= layout.pageCount) return layout;
  const remainingItems = layout.items.filter(item => item.page !== page);
  return { ...layout, pageCount: layout.pageCount - 1, items: shiftPages(remainingItems, page, -1) };
}
