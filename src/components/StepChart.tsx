import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import type { StepDay } from '../domain/steps';
import { useFormatter } from './hooks/useLocalization';
import { Text } from './Text';
import { useTheme } from './theme/theme';

interface StepChartProps {
  days: readonly StepDay[];
  goal: number;
  /** Height of the bars' area. The weekday initials are below it. */
  height: number;
  /** Adds the goal line and each day's count, and colors the days that reached the goal instead of the last day. */
  isDetailed?: boolean;
}

const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_RATIO = 0.74;

/** A bar chart of daily steps that fills its parent's width. */
export function StepChart({ days, goal, height, isDetailed = false }: StepChartProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatter();
  const maxSteps = Math.max(goal, ...days.map(day => day.steps));
  const getBarHeight = (steps: number): number => Math.max(MIN_BAR_HEIGHT, ((height - 1) * steps) / maxSteps);
  const columnPercent = 100 / days.length;
  const goalY = height - getBarHeight(goal);
  const description = days.map(day => `${formatDate(day.startAt, { weekday: 'long' })}: ${formatNumber(day.steps)}`);
  return (
    <View accessible role="img" aria-label={description.join('; ')} className="w-full gap-1">
      <Svg width="100%" height={height}>
        {isDetailed && <Line x1={0} x2="100%" y1={goalY} y2={goalY} stroke={colors.muted} strokeDasharray="3 4" />}
        {days.map(({ startAt, steps }, index) => (
          <Rect
            key={startAt}
            x={`${columnPercent * (index + (1 - BAR_WIDTH_RATIO) / 2)}%`}
            y={height - getBarHeight(steps)}
            width={`${columnPercent * BAR_WIDTH_RATIO}%`}
            height={getBarHeight(steps)}
            rx={Math.min(6, getBarHeight(steps) / 2)}
            fill={(isDetailed ? steps >= goal : index === days.length - 1 && steps > 0) ? colors.success : colors.track}
          />
        ))}
      </Svg>
      <View className="flex-row">
        {days.map(({ startAt, steps }) => (
          <View key={startAt} className="flex-1 items-center">
            <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {formatDate(startAt, { weekday: isDetailed ? 'short' : 'narrow' })}
            </Text>
            {isDetailed && (
              <Text
                variant="custom"
                weight="medium"
                numberOfLines={1}
                adjustsFontSizeToFit
                className="text-[11px] leading-4"
              >
                {formatNumber(steps)}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
