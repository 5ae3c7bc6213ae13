import { useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { findDropIndex, getItemIds, type ListItem } from '../../../domain/lists';
import { listItemMoved } from '../../../store/lists/slice';

interface Drag {
  sourceIndex: number;
  targetIndex: number;
  rowHeight: number;
}

export interface ItemReordering {
  draggedIndex: number | undefined;
  /** Returns how far the row at `index` moves to make room for the dragged one. */
  getRowOffset: (index: number) => number;
  onDrag: (itemId: string, translationY: number) => void;
  onDrop: (itemId: string, translationY: number) => void;
  onMeasure: (itemId: string, height: number) => void;
}

/** Reorders `items` by dragging. The callbacks keep their identity, so memoized rows do not render again. */
export function useItemReordering(listId: string, items: ListItem[]): ItemReordering {
  const dispatch = useDispatch();
  const [drag, setDrag] = useState<Drag | null>(null);
  const latestItems = useRef(items);
  useEffect(() => {
    latestItems.current = items;
  });

  const callbacks = useMemo((): Pick<ItemReordering, 'onDrag' | 'onDrop' | 'onMeasure'> => {
    const heightsById = new Map<string, number>();

    function resolveDrag(itemId: string, translationY: number): Drag {
      const rowHeight = heightsById.get(itemId) ?? 0;
      const heights = latestItems.current.map(({ id }) => heightsById.get(id) ?? rowHeight);
      const sourceIndex = getItemIds(latestItems.current).indexOf(itemId);
      return { sourceIndex, targetIndex: findDropIndex(heights, sourceIndex, translationY), rowHeight };
    }

    return {
      onMeasure: (itemId, height) => void heightsById.set(itemId, height),
      onDrag(itemId, translationY) {
        const nextDrag = resolveDrag(itemId, translationY);
        setDrag(currentDrag => (currentDrag?.targetIndex === nextDrag.targetIndex ? currentDrag : nextDrag));
      },
      onDrop(itemId, translationY) {
        const targetItem = latestItems.current[resolveDrag(itemId, translationY).targetIndex];
        setDrag(null);
        if (targetItem) dispatch(listItemMoved({ listId, itemId, targetItemId: targetItem.id }));
      },
    };
  }, [dispatch, listId]);

  return {
    ...callbacks,
    draggedIndex: drag?.sourceIndex,
    getRowOffset(index) {
      if (!drag) return 0;
      if (index > drag.sourceIndex && index <= drag.targetIndex) return -drag.rowHeight;
      return index < drag.sourceIndex && index >= drag.targetIndex ? drag.rowHeight : 0;
    },
  };
}
