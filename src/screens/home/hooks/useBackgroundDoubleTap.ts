import { useRef } from 'react';
import type { ViewProps } from 'react-native';
import { useTapGesture, type TapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../../domain/layout/geometry';

const MAX_TAP_INTERVAL_MS = 300;
const MAX_TAP_DISTANCE = 40;

interface BackgroundDoubleTap {
  gesture: TapGesture;
  /** For the gesture's view. */
  responderProps: Pick<ViewProps, 'onStartShouldSetResponder' | 'onStartShouldSetResponderCapture'>;
}

/** Detects a double-tap that is not on a control. */
export function useBackgroundDoubleTap(isEnabled: boolean, onDoubleTap: (point: Point) => void): BackgroundDoubleTap {
  const isTouchOnControl = useRef(false);

  function recordTouch(isOnControl: boolean): false {
    isTouchOnControl.current = isOnControl;
    return false;
  }

  function handleDoubleTap(point: Point): void {
    if (!isTouchOnControl.current) onDoubleTap(point);
  }

  const gesture = useTapGesture({
    enabled: isEnabled,
    // Two quick taps on a widget's key are both presses.
    cancelsJSResponder: false,
    numberOfTaps: 2,
    maxDelay: MAX_TAP_INTERVAL_MS,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => scheduleOnRN(handleDoubleTap, { x, y }),
  });
  return {
    gesture,
    // A touch reaches the bubbling handler only when no control has claimed it.
    responderProps: {
      onStartShouldSetResponderCapture: () => recordTouch(true),
      onStartShouldSetResponder: () => recordTouch(false),
    },
  };
}
