import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfWeek } from 'date-fns/startOfWeek';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../components/hooks/useLocalization';
import { useNumberLocale } from '../../components/hooks/useNumberLocale';
import { capitalizeText } from '../../domain/text';
import { clampNumber } from '../../domain/numbers';
import { type Size } from '../../domain/widgets/fitting';
import { getFirstWeekday } from '../../domain/widgets/regions';
import { DayNumber, useCalendarOpener } from '../components/calendar';
import { Card } from '../components/frame';
import { getLineHeight, WidgetText } from '../components/WidgetText';
import { useWidget } from '../context';
import { useWidgetToday } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

function WeekStrip({ today, width, height }: Size & { today: number }): ReactElement {
  const { formatDate } = useFormatter();
  const weekStart = startOfWeek(today, { weekStartsOn: getFirstWeekday(useNumberLocale().region) });
  const size = Math.min(width / 7, height - 17, 40);
  return (
    <View className="flex-row justify-between" style={{ width }}>
      {Array.from({ length: 7 }, (_, index) => addDays(weekStart, index)).map(day => (
        <View key={day.getDay()} className="items-center gap-0.5">
          <WidgetText size={11} weight="medium" tone="muted">
            {formatDate(day.getTime(), { weekday: 'narrow' })}
          </WidgetText>
          <DayNumber day={day} size={size} isToday={isSameDay(day, today)} />
        </View>
      ))}
    </View>
  );
}

function DateWidget(): ReactElement {
  const { width, height } = useWidget();
  const { formatDate } = useFormatter();
  const today = useWidgetToday();
  const isWeekBelow = width >= 135 && height >= 150;
  const isWeekBeside = !isWeekBelow && width >= 240;
  const leaf = { width: isWeekBeside ? width * 0.24 : width, height: isWeekBelow ? height * 0.72 : height };
  const labelSize = clampNumber(leaf.height * 0.12, 11, 20);
  const hasMonth = leaf.height >= 64;
  const nameWidth = leaf.width >= 75 ? 'long' : 'short';
  return (
    <Card
      label={formatDate(today, { dateStyle: 'full' })}
      onPress={useCalendarOpener(today)}
      className={`items-center ${isWeekBeside ? 'flex-row justify-between' : 'flex-col justify-around'}`}
    >
      <View className="items-center justify-center" style={leaf}>
        <WidgetText size={labelSize} fitWidth={leaf.width} weight="semibold" tone="critical">
          {capitalizeText(formatDate(today, { weekday: nameWidth }))}
        </WidgetText>
        <WidgetText
          size={(leaf.height - getLineHeight(labelSize) * (hasMonth ? 2 : 1)) / 1.25}
          fitWidth={leaf.width}
          weight="semibold"
        >
          {String(new Date(today).getDate())}
        </WidgetText>
        {hasMonth && (
          <WidgetText size={labelSize} fitWidth={leaf.width} tone="muted">
            {capitalizeText(formatDate(today, { month: nameWidth }))}
          </WidgetText>
        )}
      </View>
      {isWeekBeside && <WeekStrip today={today} width={width * 0.72} height={height} />}
      {isWeekBelow && <WeekStrip today={today} width={width} height={height * 0.25} />}
    </Card>
  );
}

export const date: WidgetDefinition = { icon: Calendar, color: 'danger', Content: DateWidget };
