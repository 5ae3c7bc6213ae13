import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { getHiddenProps } from '../../../components/launcher/accessibility';
import type { Frame, Point } from '../../../domain/layout/geometry';
import { getFrameStyle } from '../frameStyle';

interface DragPreviewProps {
  frame: Frame;
  translation: SharedValue<Point>;
  scale?: number;
  children: ReactNode;
}

/** The enlarged copy of an item that follows the finger. */
export function DragPreview({ frame, translation, scale = 1.14, children }: DragPreviewProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get().x }, { translateY: translation.get().y }, { scale }],
  }));
  return (
    <Animated.View testID="drag-preview" style={[getFrameStyle(frame), { pointerEvents: 'none' }, style]}>
      <View {...getHiddenProps(true)} className="flex-1">
        {children}
      </View>
    </Animated.View>
  );
}
