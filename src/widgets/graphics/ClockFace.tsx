import type { ReactElement } from 'react';
import { Circle, Path, Text } from 'react-native-svg';
import { FONTS, useTheme } from '../../components/theme/theme';
import { createRayPath, createTicksPath, Drawing } from './Drawing';

const MINUTE_TICKS = createTicksPath(44.5, 46, 60);
const HOUR_TICKS = createTicksPath(42.5, 46, 12);
const SMALL_HOUR_TICKS = createTicksPath(39, 43, 12);
const NUMERALS = Array.from({ length: 12 }, (_, index) => {
  const angle = ((index + 1) * Math.PI) / 6;
  return { text: String(index + 1), x: 34.5 * Math.sin(angle), y: 3.5 - 34.5 * Math.cos(angle) };
});
const MIN_DETAILED_SIZE = 110;
const LIGHT_FACE = { fill: '#F4F5FA', ink: '#14172E' };

interface ClockFaceProps {
  size: number;
  /** The time of day. */
  minutes: number;
  /** Adds the second hand. */
  seconds?: number;
  isLight?: boolean;
}

export function ClockFace({ size, minutes, seconds, isLight = false }: ClockFaceProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = isLight ? LIGHT_FACE : { fill: colors.card, ink: colors.white };
  const isDetailed = size >= MIN_DETAILED_SIZE;
  const handWidth = isDetailed ? 3.6 : 5;
  const createHands = (innerRadius: number): string =>
    createRayPath(innerRadius, 23, minutes / 720) + createRayPath(innerRadius, isDetailed ? 39 : 34, minutes / 60);
  return (
    <Drawing size={size}>
      <Circle r={50 - 50 / size} fill={fill} stroke={colors.track} strokeWidth={100 / size} />
      {isDetailed && <Path d={MINUTE_TICKS} stroke={ink} strokeOpacity={0.4} strokeWidth={0.6} />}
      <Path
        d={isDetailed ? HOUR_TICKS : SMALL_HOUR_TICKS}
        stroke={ink}
        strokeOpacity={0.7}
        strokeWidth={isDetailed ? 1.1 : 2.2}
      />
      {isDetailed &&
        NUMERALS.map(({ text, x, y }) => (
          <Text key={text} x={x} y={y} fill={ink} fontFamily={FONTS.label} fontSize={9.5} textAnchor="middle">
            {text}
          </Text>
        ))}
      <Path d={createHands(0)} stroke={ink} strokeWidth={handWidth * 0.45} />
      <Path d={createHands(8)} stroke={ink} strokeWidth={handWidth} />
      {seconds !== undefined && (
        <Path d={createRayPath(-8, 44, seconds / 60)} stroke={colors.warning} strokeWidth={1} />
      )}
      <Circle r={handWidth * 0.7} fill={colors.warning} />
    </Drawing>
  );
}

export function getMinutesOfDay(timestamp: number): number {
  const date = new Date(timestamp);
  return date.getHours() * 60 + date.getMinutes();
}
