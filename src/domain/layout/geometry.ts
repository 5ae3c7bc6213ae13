import { getPageRowCount, isOverlapping, type GridShape } from './grid';
import { DOCK_PAGE, MAIN_PAGE, type GridArea, type HomeItem, type HomeMode } from './schemas';

export interface Point {
  x: number;
  y: number;
}

/** In dp, relative to the window. */
export interface Frame extends Point {
  width: number;
  height: number;
}

interface Viewport {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

export interface HomeGeometry extends GridShape, Viewport {
  cellWidth: number;
  cellHeight: number;
  iconSize: number;
  pageFrame: Frame;
  mainGridTop: number;
  clockFrame: Frame;
  assistantFrame: Frame;
  indicatorFrame: Frame;
  dockFrame: Frame;
  removalFrame: Frame;
}

export const WIDGET_MARGIN = 5;
const SCREEN_MARGIN = 16;
const INDICATOR_HEIGHT = 16;
const ICON_HEIGHT_SHARE = 0.62;
const MAX_ICON_SIZE = 56;
const REMOVAL_WIDTH = 160;
/** Two touch targets of 48 dp. */
const MIN_STACKED_CELL_HEIGHT = 96;
/** The clock's share of the main page's reserved rows. */
const CLOCK_SHARES: Record<HomeMode, number> = {
  orb: 0.43,
  orbit: 0.23,
  conversation: 0.19,
  wave: 0.36,
  minimal: 0.72,
};

export function computeGeometry(viewport: Viewport, shape: GridShape): HomeGeometry {
  const { width, height, topInset, bottomInset } = viewport;
  const dockHeight = shape.mode === 'minimal' ? 56 : height < 720 ? 70 : 84;
  const dockTop = height - bottomInset - 8 - dockHeight;
  const pageLeft = SCREEN_MARGIN - WIDGET_MARGIN;
  const pageTop = topInset + 8;
  const pageBottom = dockTop - INDICATOR_HEIGHT;
  const pageFrame = { x: pageLeft, y: pageTop, width: width - 2 * pageLeft, height: pageBottom - pageTop };
  const cellWidth = pageFrame.width / shape.columnCount;
  const cellHeight = pageFrame.height / shape.rowCount;
  const reservedHeight = pageFrame.height - getPageRowCount(shape, MAIN_PAGE) * cellHeight;
  const clockHeight = reservedHeight * CLOCK_SHARES[shape.mode];
  const assistantHeight = reservedHeight - clockHeight;
  const isAssistantAboveGrid = shape.mode === 'orbit';
  const assistantTop = isAssistantAboveGrid ? pageTop + clockHeight : pageBottom - assistantHeight;
  return {
    ...viewport,
    ...shape,
    cellWidth,
    cellHeight,
    iconSize: Math.floor(Math.min(MAX_ICON_SIZE, cellWidth - 12, cellHeight * ICON_HEIGHT_SHARE)),
    pageFrame,
    mainGridTop: pageTop + (isAssistantAboveGrid ? reservedHeight : clockHeight),
    clockFrame: { x: 0, y: pageTop, width, height: clockHeight },
    assistantFrame: { x: 0, y: assistantTop, width, height: assistantHeight },
    indicatorFrame: { x: 0, y: pageBottom, width, height: INDICATOR_HEIGHT },
    dockFrame: { x: SCREEN_MARGIN, y: dockTop, width: width - 2 * SCREEN_MARGIN, height: dockHeight },
    removalFrame: { x: (width - REMOVAL_WIDTH) / 2, y: 0, width: REMOVAL_WIDTH, height: topInset + 38 },
  };
}

export function containsPoint(frame: Frame, { x, y }: Point): boolean {
  return x >= frame.x && x < frame.x + frame.width && y >= frame.y && y < frame.y + frame.height;
}

export function getFrameCenter({ x, y, width, height }: Frame): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getAreaFrame(geometry: HomeGeometry, { page, x, y, w, h }: GridArea): Frame {
  const { pageFrame, mainGridTop, cellWidth, cellHeight } = geometry;
  return {
    x: pageFrame.x + x * cellWidth,
    y: (page === MAIN_PAGE ? mainGridTop : pageFrame.y) + y * cellHeight,
    width: w * cellWidth,
    height: h * cellHeight,
  };
}

/** In minimal mode, two adjacent cells are stacked instead, which gives each app name a line of twice the width. */
export function getCellFrame(geometry: HomeGeometry, items: readonly HomeItem[], cell: GridArea): Frame {
  const pair = { ...cell, x: cell.x - (cell.x % 2), w: 2 };
  const isStacked =
    geometry.mode === 'minimal' &&
    geometry.cellHeight >= MIN_STACKED_CELL_HEIGHT &&
    pair.x + pair.w <= geometry.columnCount &&
    !items.some(item => item.type === 'widget' && isOverlapping(item, pair));
  if (!isStacked) return getAreaFrame(geometry, cell);
  const frame = getAreaFrame(geometry, pair);
  const height = frame.height / 2;
  return { ...frame, y: frame.y + (cell.x % 2) * height, height };
}

export function getDockSlotFrame({ dockFrame }: HomeGeometry, index: number, slotCount: number): Frame {
  const width = dockFrame.width / slotCount;
  return { ...dockFrame, x: dockFrame.x + index * width, width };
}

export function getItemFrame(geometry: HomeGeometry, items: readonly HomeItem[], item: HomeItem): Frame {
  if (item.page === DOCK_PAGE) {
    return getDockSlotFrame(geometry, item.x, items.filter(({ page }) => page === DOCK_PAGE).length);
  }
  return item.type === 'widget' ? getAreaFrame(geometry, item) : getCellFrame(geometry, items, item);
}

/** Returns the item of `page` or of the dock that is under `point`. */
export function findItemAt(
  geometry: HomeGeometry,
  items: readonly HomeItem[],
  page: number,
  point: Point,
): HomeItem | undefined {
  return items.find(
    item =>
      (item.page === page || item.page === DOCK_PAGE) && containsPoint(getItemFrame(geometry, items, item), point),
  );
}
