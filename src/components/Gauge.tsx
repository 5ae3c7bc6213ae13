import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type AccentName } from './theme/theme';

interface GaugeProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color: AccentName;
  children: ReactNode;
}

const SIZE = 208;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const CIRCLE = { cx: CENTER, cy: CENTER, r: (SIZE - STROKE_WIDTH) / 2, strokeWidth: STROKE_WIDTH, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** A screen's main figure inside a progress ring. */
export function Gauge({ label, progress, color, children }: GaugeProps): ReactElement {
  const { colors } = useTheme();
  const fraction = Math.min(progress, 1);
  return (
    <View className="items-center justify-center self-center p-6" style={{ width: SIZE, height: SIZE }}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * fraction)}
        className="absolute inset-0"
      >
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.control} />
          {fraction > 0 && (
            <Circle
              {...CIRCLE}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={`${fraction * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
