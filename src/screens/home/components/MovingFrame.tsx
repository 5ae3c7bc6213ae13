import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Frame } from '../../../domain/layout/geometry';

export const MOVE_DURATION_MS = 170;

interface MovingFrameProps {
  frame: Frame;
  isTransparent: boolean;
  testID?: string;
  children: ReactNode;
}

/** Positions `children` at `frame`, and animates a change of position. */
export function MovingFrame({
  frame: { x, y, width, height },
  isTransparent,
  ...viewProps
}: MovingFrameProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(x, { duration: MOVE_DURATION_MS }),
    top: withTiming(y, { duration: MOVE_DURATION_MS }),
  }));
  return (
    <Animated.View
      {...viewProps}
      style={[{ position: 'absolute', width, height, opacity: isTransparent ? 0 : 1 }, positionStyle]}
    />
  );
}
