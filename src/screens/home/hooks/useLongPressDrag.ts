import { useCallback, useLayoutEffect, useRef } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { LONG_PRESS_DURATION_MS } from '../../../components/launcher/Tile';
import type { Point } from '../../../domain/layout/geometry';

/** JavaScript is told of a movement once per this distance, in dp. A shorter drag is a plain long-press. */
const REPORT_DISTANCE = 10;

/** Each point is relative to the gesture's view. */
type DragHandlers = Record<'onStart' | 'onMove' | 'onEnd' | 'onCancel', (point: Point) => void>;

export interface LongPressDrag {
  gesture: PanGesture;
  /** Updated on the UI thread. */
  translation: SharedValue<Point>;
}

export function useLongPressDrag(isEnabled: boolean, handlers: DragHandlers): LongPressDrag {
  const translation = useSharedValue<Point>({ x: 0, y: 0 });
  const reportedPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const latestHandlers = useRef(handlers);
  useLayoutEffect(() => {
    latestHandlers.current = handlers;
  });
  const callHandler = useCallback((name: keyof DragHandlers, point: Point) => latestHandlers.current[name](point), []);

  const gesture = usePanGesture({
    enabled: isEnabled,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: ({ x, y }) => {
      translation.set({ x: 0, y: 0 });
      reportedPoint.set({ x, y });
      scheduleOnRN(callHandler, 'onStart', { x, y });
    },
    onUpdate: ({ x, y, translationX, translationY }) => {
      translation.set({ x: translationX, y: translationY });
      if (Math.hypot(x - reportedPoint.get().x, y - reportedPoint.get().y) < REPORT_DISTANCE) return;
      reportedPoint.set({ x, y });
      scheduleOnRN(callHandler, 'onMove', { x, y });
    },
    onDeactivate: ({ x, y, canceled }) => scheduleOnRN(callHandler, canceled ? 'onCancel' : 'onEnd', { x, y }),
  });
  return { gesture, translation };
}
