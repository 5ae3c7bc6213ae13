import { canMergeItems } from './appFolders';
import {
  containsPoint,
  findItemAt,
  getAreaFrame,
  getCellFrame,
  getDockSlotFrame,
  getFrameCenter,
  getItemFrame,
  type Frame,
  type HomeGeometry,
  type Point,
} from './geometry';
import { listAreas } from './grid';
import { canMoveItem } from './operations';
import { DOCK_PAGE, type GridPosition, type HomeItem, type HomeLayout } from './schemas';

type MoveTarget = { kind: 'move'; frame: Frame; position: GridPosition };
export type DropTarget =
  MoveTarget | { kind: 'merge'; frame: Frame; targetId: string } | { kind: 'remove'; frame: Frame };

interface DragPosition {
  item: HomeItem;
  /** The displayed page. */
  page: number;
  pointer: Point;
  /** Center of the dragged item. */
  center: Point;
}

/** As a fraction of the icon size. Beyond it, a drop displaces the icon instead of making an app folder. */
const MERGE_RADIUS = 0.55;

function getDistanceToCenter(frame: Frame, point: Point): number {
  const center = getFrameCenter(frame);
  return Math.hypot(center.x - point.x, center.y - point.y);
}

function listMoveTargets(
  geometry: HomeGeometry,
  { items }: HomeLayout,
  { item, page, center }: DragPosition,
): MoveTarget[] {
  if (item.type !== 'widget' && center.y >= geometry.dockFrame.y) {
    const slotCount = items.filter(other => other.page === DOCK_PAGE && other.id !== item.id).length + 1;
    return Array.from({ length: slotCount }, (_, x) => ({
      kind: 'move',
      frame: getDockSlotFrame(geometry, x, slotCount),
      position: { page: DOCK_PAGE, x, y: 0 },
    }));
  }
  return listAreas(geometry, page, item.w, item.h).map(area => ({
    kind: 'move',
    frame: item.type === 'widget' ? getAreaFrame(geometry, area) : getCellFrame(geometry, items, area),
    position: area,
  }));
}

/** Returns what a drop at `drag` would do, or `null` when the item does not fit there. */
export function findDropTarget(geometry: HomeGeometry, layout: HomeLayout, drag: DragPosition): DropTarget | null {
  const { item, page, pointer, center } = drag;
  if (containsPoint(geometry.removalFrame, pointer)) return { kind: 'remove', frame: geometry.removalFrame };

  const coveredItem = findItemAt(geometry, layout.items, page, center);
  if (coveredItem && canMergeItems(item, coveredItem)) {
    const frame = getItemFrame(geometry, layout.items, coveredItem);
    const isTextLine = geometry.mode === 'minimal' && coveredItem.page !== DOCK_PAGE;
    if (isTextLine || getDistanceToCenter(frame, center) <= geometry.iconSize * MERGE_RADIUS) {
      return { kind: 'merge', frame, targetId: coveredItem.id };
    }
  }

  const [target] = listMoveTargets(geometry, layout, drag).sort(
    (first, second) => getDistanceToCenter(first.frame, center) - getDistanceToCenter(second.frame, center),
  );
  return target && canMoveItem(layout, item, target.position) ? target : null;
}
