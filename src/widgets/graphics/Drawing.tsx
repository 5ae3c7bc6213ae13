import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

/** Returns the SVG coordinates at `radius` from the origin, `turns` clockwise from the top. */
export function formatPolarPoint(radius: number, turns: number): string {
  const angle = 2 * Math.PI * turns;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

export function createRayPath(innerRadius: number, outerRadius: number, turns: number): string {
  return `M${formatPolarPoint(innerRadius, turns)}L${formatPolarPoint(outerRadius, turns)}`;
}

/** Returns `count` rays that are `stepTurns` apart. */
export function createTicksPath(
  innerRadius: number,
  outerRadius: number,
  count: number,
  stepTurns = 1 / count,
  startTurns = 0,
): string {
  const createTick = (_: unknown, index: number): string =>
    createRayPath(innerRadius, outerRadius, startTurns + index * stepTurns);
  return Array.from({ length: count }, createTick).join('');
}

interface DrawingProps {
  size: number;
  /** Views that are centered over the shapes. */
  center?: ReactNode;
  children: ReactNode;
}

/** A square of SVG shapes with coordinates from -50 to 50. Shapes have round caps and no fill by default. */
export function Drawing({ size, center, children }: DrawingProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" fill="none" strokeLinecap="round">
        {children}
      </Svg>
      {center ? <View className="absolute inset-0 items-center justify-center">{center}</View> : null}
    </View>
  );
}
