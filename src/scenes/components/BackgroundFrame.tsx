import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../types';

interface BackgroundFrameProps {
  testID: string;
  /** `frame` is `null` until the first layout. */
  children: (frame: Size | null) => ReactNode;
}

/** Fills its parent, clips its content, and is hidden from touch and screen readers. */
export function BackgroundFrame({ testID, children }: BackgroundFrameProps): ReactElement {
  const [frame, setFrame] = useState<Size | null>(null);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A covered screen can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setFrame(layout);
  };
  return (
    <View
      aria-hidden
      testID={testID}
      onLayout={handleLayout}
      className="absolute inset-0 overflow-hidden bg-[#0B0D26]"
      style={{ pointerEvents: 'none' }}
    >
      {children(frame)}
    </View>
  );
}
