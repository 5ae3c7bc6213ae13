import type { ViewStyle } from 'react-native';
import type { Frame } from '../../domain/layout/geometry';

export function getFrameStyle({ x, y, width, height }: Frame, inset = 0): ViewStyle {
  return {
    position: 'absolute',
    left: x + inset,
    top: y + inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
  };
}
