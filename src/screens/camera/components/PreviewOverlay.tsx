import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePinchGesture, useTapGesture } from 'react-native-gesture-handler';
import { useServices } from '../../../components/hooks/useRuntime';
import type { Point } from '../../../domain/scanner/geometry';

const FOCUS_RING_DURATION_MS = 1200;

interface PreviewOverlayProps {
  showsGrid: boolean;
  isDimmed: boolean;
  onFocus: (point: Point) => void;
  onPinch: (scaleChange: number) => void;
}

/** Covers the camera's preview, and handles tap to focus and pinch to zoom. */
export function PreviewOverlay({ showsGrid, isDimmed, onFocus, onPinch }: PreviewOverlayProps): ReactElement {
  const { clock } = useServices();
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);
  const gesture = useCompetingGestures(
    usePinchGesture({ runOnJS: true, onUpdate: event => onPinch(event.scaleChange) }),
    useTapGesture({
      runOnJS: true,
      onActivate: ({ x, y }) => {
        setFocusPoint({ x, y });
        onFocus({ x, y });
      },
    }),
  );

  useEffect(() => {
    if (focusPoint) return clock.scheduleTimeout(() => setFocusPoint(null), FOCUS_RING_DURATION_MS);
  }, [clock, focusPoint]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="camera-preview"
        collapsable={false}
        className={`absolute inset-0 ${isDimmed ? 'bg-black/40' : 'bg-transparent'}`}
      >
        {showsGrid && (
          <>
            <View className="absolute inset-y-0 left-[33.3%] right-[33.3%] border-x border-white/40" />
            <View className="absolute inset-x-0 bottom-[33.3%] top-[33.3%] border-y border-white/40" />
          </>
        )}
        {focusPoint && (
          <View
            className="absolute -ml-8 -mt-8 h-16 w-16 rounded-full border-2 border-caution"
            style={{ left: focusPoint.x, top: focusPoint.y }}
          />
        )}
      </View>
    </GestureDetector>
  );
}
