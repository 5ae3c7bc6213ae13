import { getDayOfYear } from 'date-fns/getDayOfYear';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getDaysInYear } from 'date-fns/getDaysInYear';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { useTheme } from '../../components/theme/theme';
import { clampNumber } from '../../domain/numbers';
import { type Size } from '../../domain/widgets/fitting';
import { useCalendarOpener } from '../components/calendar';
import { Figure, FigureLayout } from '../components/FigureLayout';
import { Card, Header, HEADER_HEIGHT } from '../components/frame';
import { useWidget } from '../context';
import { useWidgetToday } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

const MONTH_INDEXES = Array.from({ length: 12 }, (_, index) => index);

/** Twelve bars, each filled as far as its month has passed. */
function MonthBars({ today }: { today: Date }): ReactElement {
  const elapsedMonths = today.getMonth() + today.getDate() / getDaysInMonth(today);
  return (
    <View className="mt-1 h-3 flex-row gap-0.5">
      {MONTH_INDEXES.map(index => (
        <View key={index} className="flex-1 overflow-hidden rounded-[3px] bg-track">
          <View className="h-full bg-cyan" style={{ width: `${100 * clampNumber(elapsedMonths - index, 0, 1)}%` }} />
        </View>
      ))}
    </View>
  );
}

/** One dot per day of the year. */
function DayDots({ dayNumber, dayCount, width, height }: Size & { dayNumber: number; dayCount: number }): ReactElement {
  const { colors } = useTheme();
  const columnCount = Math.ceil(Math.sqrt((dayCount * width) / height));
  const stepX = width / columnCount;
  const stepY = height / Math.ceil(dayCount / columnCount);
  const step = Math.min(stepX, stepY);
  const dots = Array.from({ length: dayCount }, (_, index) => {
    const x = ((index % columnCount) + 0.5) * stepX;
    return `M${x.toFixed(1)} ${((Math.floor(index / columnCount) + 0.5) * stepY).toFixed(1)}h0.01`;
  });
  return (
    <Svg aria-hidden width={width} height={height} strokeLinecap="round">
      <Path d={dots.slice(dayNumber - 1).join('')} stroke={colors.track} strokeWidth={step * 0.55} />
      <Path d={dots.slice(0, dayNumber).join('')} stroke={colors.cyan} strokeWidth={step * 0.68} />
      <Path d={dots[dayNumber - 1]} stroke={colors.white} strokeWidth={step * 0.95} />
    </Svg>
  );
}

function YearProgress(): ReactElement {
  const t = useTranslator('widgets');
  const { width, height } = useWidget();
  const today = new Date(useWidgetToday());
  const openCalendar = useCalendarOpener(today.getTime());
  const days = { dayNumber: getDayOfYear(today), dayCount: getDaysInYear(today) };
  const title = String(today.getFullYear());
  const value = useFormatter().formatNumber(Math.floor((100 * days.dayNumber) / days.dayCount) / 100, {
    style: 'percent',
  });
  const caption = t('yearProgress.daysLeft', { count: days.dayCount - days.dayNumber });
  if (height < 120)
    return <FigureLayout {...{ title, value, caption }} footer={<MonthBars today={today} />} onPress={openCalendar} />;
  return (
    <Card onPress={openCalendar} className="justify-between">
      <Header title={title} />
      <DayDots {...days} width={width} height={height - HEADER_HEIGHT - 60} />
      <Figure value={value} caption={caption} width={width} height={48} />
    </Card>
  );
}

export const yearProgress: WidgetDefinition = { icon: CalendarRange, color: 'primary', Content: YearProgress };
