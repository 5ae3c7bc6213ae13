import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { findDropIndex, getItemIds, type ListItem } from '../../../domain/lists';
import { listItemMoved } from '../../../store/lists/slice';
import { useEdgeScrolling, type EdgeScrolling } from './useEdgeScrolling';

interface Drag {
  sourceIndex: number;
  targetIndex: number;
  rowHeight: number;
}

export interface ItemReordering extends Pick<EdgeScrolling, 'viewportRef'> {
  drag: Drag | null;
  /** How far the list has scrolled since the drag began. */
  scrolledDistance: SharedValue<number>;
  onScroll: ScrollViewProps['onScroll'];
  /** Returns how far the row at `index` moves to make room for the dragged one. */
  getRowOffset: (index: number) => number;
  onDrag: (itemId: string, translationY: number, windowY: number) => void;
  /** `translationY` is `null` for a cancelled drag. */
  onDrop: (itemId: string, translationY: number | null) => void;
  onMeasure: (itemId: string, height: number) => void;
}

/** Reorders `items` by dragging. The callbacks keep their identity, so memoized rows do not render again. */
export function useItemReordering(
  listId: string,
  items: ListItem[],
  listRef: RefObject<FlatList<ListItem> | null>,
): ItemReordering {
  const dispatch = useDispatch();
  const [drag, setDrag] = useState<Drag | null>(null);
  const scrollOffsetRef = useRef(0);
  const gestureRef = useRef<{ itemId: string; translationY: number; startOffset: number }>(null);
  const scrolledDistance = useSharedValue(0);
  const { viewportRef, trackPointer } = useEdgeScrolling(listRef, scrollOffsetRef);
  const latestItems = useRef(items);
  useEffect(() => {
    latestItems.current = items;
  });

  const callbacks = useMemo((): Pick<ItemReordering, 'onDrag' | 'onDrop' | 'onMeasure' | 'onScroll'> => {
    const heightsById = new Map<string, number>();

    function resolveDrag(itemId: string, translationY: number): Drag {
      const rowHeight = heightsById.get(itemId) ?? 0;
      const heights = latestItems.current.map(({ id }) => heightsById.get(id) ?? rowHeight);
      const sourceIndex = getItemIds(latestItems.current).indexOf(itemId);
      return { sourceIndex, targetIndex: findDropIndex(heights, sourceIndex, translationY), rowHeight };
    }

    function getScrolledDistance(): number {
      return gestureRef.current ? scrollOffsetRef.current - gestureRef.current.startOffset : 0;
    }

    function updateDrag(): void {
      if (!gestureRef.current) return;
      const { itemId, translationY } = gestureRef.current;
      const nextDrag = resolveDrag(itemId, translationY + getScrolledDistance());
      scrolledDistance.set(getScrolledDistance());
      setDrag(currentDrag => (currentDrag?.targetIndex === nextDrag.targetIndex ? currentDrag : nextDrag));
    }

    return {
      onMeasure: (itemId, height) => void heightsById.set(itemId, height),
      onScroll({ nativeEvent }) {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
        updateDrag();
      },
      onDrag(itemId, translationY, windowY) {
        gestureRef.current = { startOffset: scrollOffsetRef.current, ...gestureRef.current, itemId, translationY };
        trackPointer(windowY);
        updateDrag();
      },
      onDrop(itemId, translationY) {
        const distance = translationY === null ? 0 : translationY + getScrolledDistance();
        const targetItem = latestItems.current[resolveDrag(itemId, distance).targetIndex];
        gestureRef.current = null;
        trackPointer(null);
        setDrag(null);
        if (targetItem) dispatch(listItemMoved({ listId, itemId, targetItemId: targetItem.id }));
      },
    };
  }, [dispatch, listId, scrolledDistance, trackPointer]);

  return {
    ...callbacks,
    drag,
    scrolledDistance,
    viewportRef,
    getRowOffset(index) {
      if (!drag) return 0;
      if (index > drag.sourceIndex && index <= drag.targetIndex) return -drag.rowHeight;
      return index < drag.sourceIndex && index >= drag.targetIndex ? drag.rowHeight : 0;
    },
  };
}
