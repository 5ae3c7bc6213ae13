import {
  DOCK_CAPACITY,
  DOCK_PAGE,
  MAIN_PAGE,
  type GridArea,
  type GridSize,
  type HomeItem,
  type HomeLayout,
  type HomeMode,
} from './schemas';

export type GridShape = GridSize & { mode: HomeMode };

/** Rows of the main page that the clock and the assistant element take. */
const RESERVED_ROW_COUNTS: Record<HomeMode, number> = { orb: 3, orbit: 4, conversation: 4, wave: 3, minimal: 3 };

export function getPageRowCount({ mode, rowCount }: GridShape, page: number): number {
  return page === MAIN_PAGE ? rowCount - RESERVED_ROW_COUNTS[mode] : rowCount;
}

export function isOverlapping(first: GridArea, second: GridArea): boolean {
  return (
    first.page === second.page &&
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

export function isInsidePage(shape: GridShape, { page, x, y, w, h }: GridArea): boolean {
  return (
    Math.min(page, x, y) >= 0 &&
    Math.min(w, h) >= 1 &&
    x + w <= shape.columnCount &&
    y + h <= getPageRowCount(shape, page)
  );
}

function compareReadingOrder(first: GridArea, second: GridArea): number {
  return first.page - second.page || first.y - second.y || first.x - second.x;
}

export function listPageItems(items: readonly HomeItem[], page: number): HomeItem[] {
  return items.filter(item => item.page === page).sort(compareReadingOrder);
}

/** Returns every area of `w` by `h` cells on `page`, in reading order. */
export function listAreas(shape: GridShape, page: number, w = 1, h = 1): GridArea[] {
  const areas: GridArea[] = [];
  for (let y = 0; y + h <= getPageRowCount(shape, page); y++) {
    for (let x = 0; x + w <= shape.columnCount; x++) areas.push({ page, x, y, w, h });
  }
  return areas;
}

function listFreeAreas(shape: GridShape, occupiedAreas: readonly GridArea[], { page, w, h }: GridArea): GridArea[] {
  const obstacles = occupiedAreas.filter(obstacle => obstacle.page === page);
  return listAreas(shape, page, w, h).filter(area => !obstacles.some(obstacle => isOverlapping(obstacle, area)));
}

/** Returns the first free area in reading order from `area.page` onward. `area` must not be larger than the grid. */
export function findFirstFreeArea(shape: GridShape, occupiedAreas: readonly GridArea[], area: GridArea): GridArea {
  for (let page = Math.max(area.page, MAIN_PAGE); ; page++) {
    const [freeArea] = listFreeAreas(shape, occupiedAreas, { ...area, page });
    if (freeArea) return freeArea;
  }
}

/** Returns the free area nearest to `area` on its page, or else the first free area of a later page. */
function findNearestFreeArea(shape: GridShape, occupiedAreas: readonly GridArea[], area: GridArea): GridArea {
  const getDistance = ({ x, y }: GridArea): number => Math.abs(x - area.x) + 1.5 * Math.abs(y - area.y);
  const freeAreas = area.page === DOCK_PAGE ? [] : listFreeAreas(shape, occupiedAreas, area);
  return (
    freeAreas.sort((first, second) => getDistance(first) - getDistance(second))[0] ??
    findFirstFreeArea(shape, occupiedAreas, { ...area, page: area.page + 1 })
  );
}

export function clampItemSize(item: HomeItem, { columnCount, rowCount }: GridSize): HomeItem {
  if (item.w <= columnCount && item.h <= rowCount) return item;
  return { ...item, w: Math.min(item.w, columnCount), h: Math.min(item.h, rowCount) };
}

/**
 * Returns `layout` with every item in bounds and no overlap. Of two conflicting items, the earlier one in `items`
 * keeps its position. An item that does not move keeps its identity.
 */
export function reflowLayout(layout: HomeLayout): HomeLayout {
  const dockItems = layout.items
    .filter(item => item.page === DOCK_PAGE && item.type !== 'widget')
    .slice(0, DOCK_CAPACITY)
    .sort(compareReadingOrder);
  const items: HomeItem[] = dockItems.map((item, x) => (item.x === x ? item : { ...item, x }));
  const displacedItems: HomeItem[] = [];
  for (const storedItem of layout.items) {
    if (dockItems.includes(storedItem)) continue;
    const item = clampItemSize(storedItem, layout);
    const isFree = isInsidePage(layout, item) && !items.some(other => isOverlapping(other, item));
    (isFree ? items : displacedItems).push(item);
  }
  for (const item of displacedItems.sort(compareReadingOrder)) {
    items.push({ ...item, ...findNearestFreeArea(layout, items, item) });
  }
  return { ...layout, items, pageCount: Math.max(layout.pageCount, ...items.map(item => item.page + 1)) };
}
