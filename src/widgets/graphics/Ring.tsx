import { useId, type ReactElement, type ReactNode } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { clampNumber } from '../../domain/numbers';
import { Drawing, formatPolarPoint } from './Drawing';

const GRADIENTS = {
  blue: ['#5AC8FA', '#7A78FF'],
  green: ['#B4F55C', '#22C77A'],
  orange: ['#FFC95C', '#FF7A33'],
  pink: ['#FFA26B', '#FF5C9D'],
  red: ['#FF8A82', '#FF3B30'],
  gray: ['#D3D5E4', '#9A9DB5'],
} as const;

interface RingProps {
  size: number;
  /** From 0 to 1. */
  progress: number;
  gradient: keyof typeof GRADIENTS;
  /** In percent of `size`. */
  thickness?: number;
  children?: ReactNode;
}

export function Ring({ size, progress, gradient, thickness = 12, children }: RingProps): ReactElement {
  const gradientId = useId();
  const [startColor, endColor] = GRADIENTS[gradient];
  const radius = 49.5 - thickness / 2;
  const turns = clampNumber(progress || 0, 0, 1);
  // One SVG arc cannot describe a full circle.
  const arcs = [turns / 2, turns].map(endTurns => `A${radius} ${radius} 0 0 1 ${formatPolarPoint(radius, endTurns)}`);
  return (
    <Drawing size={size} center={children}>
      <Defs>
        <LinearGradient id={gradientId} x1={25} y1={-50} x2={-25} y2={50} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={startColor} />
          <Stop offset={1} stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Circle r={radius} stroke={endColor} strokeOpacity={0.22} strokeWidth={thickness} />
      {turns > 0 && <Path d={`M0 ${-radius}${arcs.join('')}`} stroke={`url(#${gradientId})`} strokeWidth={thickness} />}
    </Drawing>
  );
}
