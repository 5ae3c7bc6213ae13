import { useEffect, useMemo, useRef, type ComponentRef, type RefObject } from 'react';
import type { FlatList, View } from 'react-native';

const EDGE_HEIGHT = 56;
/** In dp per millisecond. */
const MAX_SCROLL_SPEED = 0.7;
const MAX_FRAME_DURATION_MS = 50;

export interface EdgeScrolling {
  /** For the view that the list fills. */
  viewportRef: RefObject<ComponentRef<typeof View> | null>;
  /** Takes the pointer's position in the window, or `null` when the drag ends. */
  trackPointer: (windowY: number | null) => void;
}

/** From 0 outside the edge area to 1 at or past the edge. */
function getEdgeProximity(distance: number): number {
  return Math.min(1, Math.max(0, 1 - distance / EDGE_HEIGHT));
}

/** Scrolls a list while the pointer is near its top or bottom edge. */
export function useEdgeScrolling(
  listRef: RefObject<Pick<FlatList, 'scrollToOffset'> | null>,
  scrollOffsetRef: RefObject<number>,
): EdgeScrolling {
  const viewportRef = useRef<ComponentRef<typeof View>>(null);
  const pointerYRef = useRef<number>(null);
  const frameIdRef = useRef(0);
  const boundsRef = useRef({ top: -Infinity, bottom: Infinity });
  useEffect(() => () => cancelAnimationFrame(frameIdRef.current), []);

  return useMemo(() => {
    function scheduleFrame(previousTime?: number): void {
      frameIdRef.current = requestAnimationFrame(time => {
        const pointerY = pointerYRef.current ?? 0;
        const { top, bottom } = boundsRef.current;
        const speed = MAX_SCROLL_SPEED * (getEdgeProximity(bottom - pointerY) - getEdgeProximity(pointerY - top));
        const distance = speed * Math.min(time - (previousTime ?? time), MAX_FRAME_DURATION_MS);
        if (distance !== 0)
          listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current + distance, animated: false });
        scheduleFrame(time);
      });
    }

    function trackPointer(windowY: number | null): void {
      if (windowY === null) cancelAnimationFrame(frameIdRef.current);
      else if (pointerYRef.current === null) {
        viewportRef.current?.measureInWindow((_x, top, _width, height) => {
          boundsRef.current = { top, bottom: top + height };
        });
        scheduleFrame();
      }
      pointerYRef.current = windowY;
    }

    return { viewportRef, trackPointer };
  }, [listRef, scrollOffsetRef]);
}
