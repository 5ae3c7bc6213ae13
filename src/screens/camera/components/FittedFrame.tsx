import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { fitSize, type Size } from '../../../domain/scanner/geometry';

interface FittedFrameProps {
  proportions: Size;
  /** Margin classes. */
  className?: string;
  children: (size: Size) => ReactNode;
}

/** Fills the free space, and centers the largest frame of `proportions` in it. */
export function FittedFrame({ proportions, className = '', children }: FittedFrameProps): ReactElement {
  const [bounds, setBounds] = useState<Size>();
  const size = bounds && fitSize(proportions, bounds.width, bounds.height);
  return (
    <View
      testID="fitted-frame"
      className={`flex-1 items-center justify-center ${className}`}
      onLayout={event => setBounds(event.nativeEvent.layout)}
    >
      {size && (
        <View className="absolute" style={size}>
          {children(size)}
        </View>
      )}
    </View>
  );
}
