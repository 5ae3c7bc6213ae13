import { useEffect, useRef, useState } from 'react';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { findDropTarget, type DropTarget } from '../../../domain/layout/dropTargets';
import {
  findItemAt,
  getFrameCenter,
  getItemFrame,
  type Frame,
  type HomeGeometry,
  type Point,
} from '../../../domain/layout/geometry';
import { MAIN_PAGE, MAX_PAGE_COUNT, type HomeItem } from '../../../domain/layout/schemas';
import { removeHomeItem } from '../../../store/layout/sagas';
import { itemMoved, itemsMerged, selectHomeLayout } from '../../../store/layout/slice';
import { toastShown } from '../../../store/toasts/slice';
import { MOVE_DURATION_MS } from '../components/MovingFrame';
import type { HomeNavigation } from './useHomeNavigation';
import { useLongPressDrag, type LongPressDrag } from './useLongPressDrag';

const EDGE_WIDTH = 26;
const PAGE_TURN_DELAY_MS = 650;

export interface ItemDrag {
  item: HomeItem;
  /** Where the item was picked up. */
  frame: Frame;
  startPointer: Point;
  hasMoved: boolean;
  target: DropTarget | null;
  /** The page offset that resting at the current screen edge applies, or 0 away from the edges. */
  pageOffset: number;
}

interface ItemDragOptions {
  geometry: HomeGeometry;
  navigation: HomeNavigation;
  isEnabled: boolean;
  onItemLongPress: (item: HomeItem) => void;
}

/** Long-press on Home: it drags an item, opens the menu of one that does not move, or starts edit mode. */
export function useItemDrag({
  geometry,
  navigation: { page, controls },
  isEnabled,
  onItemLongPress,
}: ItemDragOptions): LongPressDrag & { drag: ItemDrag | null } {
  const t = useTranslator('home');
  const dispatch = useDispatch();
  const { runSaga, services } = useRuntime();
  const layout = useSelector(selectHomeLayout);
  const [drag, setDrag] = useState<ItemDrag | null>(null);
  // Gesture events can follow each other without a render between them.
  const activeDrag = useRef<ItemDrag | null>(null);

  function updateDrag(newDrag: ItemDrag): void {
    if (JSON.stringify(newDrag) !== JSON.stringify(activeDrag.current)) setDrag(newDrag);
    activeDrag.current = newDrag;
  }

  function findTarget({ item, frame, startPointer }: ItemDrag, pointer: Point): DropTarget | null {
    const { x, y } = getFrameCenter(frame);
    const center = { x: x + pointer.x - startPointer.x, y: y + pointer.y - startPointer.y };
    return findDropTarget(geometry, layout, { item, page, pointer, center });
  }

  function settleDrag(endedDrag: ItemDrag, target: DropTarget | null): void {
    activeDrag.current = null;
    if (target?.kind !== 'move' || target.position.page !== page)
      controls.showPage(Math.min(page, layout.pageCount - 1));
    if (target && target.kind !== 'move') return setDrag(null);
    const start = getFrameCenter(endedDrag.frame);
    const end = getFrameCenter(target?.frame ?? endedDrag.frame);
    const clearDrag = (): void => setDrag(activeDrag.current);
    setDrag({ ...endedDrag, hasMoved: false, target: null, pageOffset: 0 });
    translation.set(
      withTiming({ x: end.x - start.x, y: end.y - start.y }, { duration: MOVE_DURATION_MS }, () =>
        scheduleOnRN(clearDrag),
      ),
    );
  }

  function dropItem(item: HomeItem, target: DropTarget | null): void {
    if (!target) dispatch(toastShown({ text: t('noRoom') }));
    else if (target.kind === 'remove') runSaga(removeHomeItem, item);
    else if (target.kind === 'merge') dispatch(itemsMerged({ id: item.id, targetId: target.targetId }));
    else dispatch(itemMoved({ id: item.id, position: target.position }));
  }

  const { gesture, translation } = useLongPressDrag(isEnabled, {
    onStart(pointer) {
      services.system.playHaptic('press');
      const item = findItemAt(geometry, layout.items, page, pointer);
      if (!item) return controls.setEditing(true);
      const frame = getItemFrame(geometry, layout.items, item);
      updateDrag({ item, frame, startPointer: pointer, hasMoved: false, target: null, pageOffset: 0 });
    },
    onMove(pointer) {
      if (!activeDrag.current) return;
      const pageOffset = Number(pointer.x < EDGE_WIDTH) - Number(pointer.x > geometry.width - EDGE_WIDTH);
      updateDrag({
        ...activeDrag.current,
        hasMoved: true,
        target: findTarget(activeDrag.current, pointer),
        pageOffset,
      });
    },
    onEnd(pointer) {
      const endedDrag = activeDrag.current;
      if (!endedDrag) return;
      const target = endedDrag.hasMoved ? findTarget(endedDrag, pointer) : null;
      if (endedDrag.hasMoved) dropItem(endedDrag.item, target);
      else onItemLongPress(endedDrag.item);
      settleDrag(endedDrag, target);
    },
    onCancel() {
      if (activeDrag.current) settleDrag(activeDrag.current, null);
    },
  });

  // The page after the last one is created by a drop on it.
  const lastPage = layout.pageCount < MAX_PAGE_COUNT ? layout.pageCount : layout.pageCount - 1;
  const nextPage = page + (drag?.pageOffset ?? 0);
  useEffect(() => {
    if (nextPage === page || nextPage < MAIN_PAGE || nextPage > lastPage) return;
    return services.clock.scheduleTimeout(() => {
      services.system.playHaptic('tick');
      controls.showPage(nextPage);
    }, PAGE_TURN_DELAY_MS);
  }, [controls, lastPage, nextPage, page, services]);

  return { gesture, translation, drag };
}
