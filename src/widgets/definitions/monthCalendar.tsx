import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { useNumberLocale } from '../../components/hooks/useNumberLocale';
import { usePermission } from '../../components/hooks/usePermission';
import { capitalizeText } from '../../domain/text';
import { clampNumber } from '../../domain/numbers';
import { type Size } from '../../domain/widgets/fitting';
import { getFirstWeekday } from '../../domain/widgets/regions';
import { DayNumber, useCalendarOpener } from '../components/calendar';
import { Card, HEADER_HEIGHT, PressArea, RoundButton } from '../components/frame';
import { WidgetText } from '../components/WidgetText';
import { useWidget, useWidgetConfig } from '../context';
import { useWidgetQuery, useWidgetToday } from '../refresh/hooks';
import { createEventsQuery } from '../refresh/queries';
import type { WidgetDefinition } from '../types';

const BUTTON_SIZE = 30;
const DOT_SIZE = 4;

/** Marks each day of `month` that has an event with the color of its first one. */
function EventDots({
  month,
  days,
  cell,
  offsetY,
}: {
  month: Date;
  days: Date[];
  cell: Size;
  offsetY: number;
}): ReactNode {
  const startAt = days[0]!.getTime();
  const endAt = addDays(startAt, days.length).getTime();
  const { data: events } = useWidgetQuery(useMemo(() => createEventsQuery(startAt, endAt), [endAt, startAt]));
  return days.map((day, index) => {
    const dayEndAt = days[index + 1]?.getTime() ?? endAt;
    const color = events?.find(event => event.startAt < dayEndAt && event.endAt > day.getTime())?.color;
    const left = ((index % 7) + 0.5) * cell.width - DOT_SIZE / 2;
    const top = Math.floor(index / 7) * cell.height + offsetY;
    return color && isSameMonth(day, month) ? (
      <View
        key={index}
        testID="event-dot"
        className="absolute h-1 w-1 rounded-full"
        style={{ left, top, backgroundColor: color }}
      />
    ) : null;
  });
}

function MonthCalendar(): ReactElement {
  const t = useTranslator('widgets');
  const { width, height, isVisible } = useWidget();
  const { formatDate } = useFormatter();
  const { region } = useNumberLocale();
  const weekStartsOn = useWidgetConfig('monthCalendar').weekStartsOn ?? getFirstWeekday(region);
  const { isGranted } = usePermission('calendar');
  const today = useWidgetToday();
  const [monthOffset, setMonthOffset] = useState(0);
  if (!isVisible && monthOffset !== 0) setMonthOffset(0);

  const month = addMonths(startOfMonth(today), monthOffset);
  const weekCount = getWeeksInMonth(month, { weekStartsOn });
  const firstDay = startOfWeek(month, { weekStartsOn });
  const days = Array.from({ length: weekCount * 7 }, (_, index) => addDays(firstDay, index));
  const hasButtons = height >= 160 && width >= 190;
  const headerHeight = hasButtons ? BUTTON_SIZE : HEADER_HEIGHT;
  const weekdayHeight = height - headerHeight >= 14 * (weekCount + 1) ? clampNumber(height * 0.1, 14, 36) : 0;
  const cell = { width: Math.floor(width / 7), height: (height - headerHeight - weekdayHeight) / weekCount };
  const hasDots = cell.height >= 20;
  const dayHeight = Math.min(cell.width, cell.height - (hasDots ? DOT_SIZE : 0), 40);
  const dayWidth = Math.min(cell.width, Math.max(dayHeight, 26));
  const titleWidth = width - (hasButtons ? 2 * BUTTON_SIZE + 32 : 8);
  const title = formatDate(month.getTime(), { month: titleWidth < 160 ? 'short' : 'long', year: 'numeric' });

  return (
    <Card className="items-center">
      <View className="w-full flex-row items-center gap-3" style={{ height: headerHeight }}>
        <PressArea onPress={monthOffset === 0 ? undefined : () => setMonthOffset(0)} className="flex-1 pl-1">
          <WidgetText size={hasButtons ? 16 : 12} fitWidth={titleWidth} weight="semibold">
            {capitalizeText(title)}
          </WidgetText>
        </PressArea>
        {hasButtons && (
          <>
            <RoundButton
              icon={ChevronLeft}
              label={t('monthCalendar.previous')}
              size={BUTTON_SIZE}
              onPress={() => setMonthOffset(monthOffset - 1)}
            />
            <RoundButton
              icon={ChevronRight}
              label={t('monthCalendar.next')}
              size={BUTTON_SIZE}
              onPress={() => setMonthOffset(monthOffset + 1)}
            />
          </>
        )}
      </View>
      {weekdayHeight > 0 && (
        <View aria-hidden className="flex-row items-center" style={{ height: weekdayHeight }}>
          {days.slice(0, 7).map(day => (
            <WidgetText
              key={day.getDay()}
              size={Math.min(13, weekdayHeight * 0.55)}
              weight="semibold"
              tone="critical"
              className="text-center"
              style={{ width: cell.width }}
            >
              {formatDate(day.getTime(), { weekday: 'narrow' })}
            </WidgetText>
          ))}
        </View>
      )}
      <PressArea
        label={t('agenda.open')}
        onPress={useCalendarOpener(monthOffset === 0 ? today : month.getTime())}
        className="flex-row flex-wrap"
        style={{ width: cell.width * 7 + 0.5 }}
      >
        {days.map((day, index) => (
          <View
            key={index}
            className="items-center justify-center"
            style={{ ...cell, paddingBottom: hasDots ? DOT_SIZE : 0 }}
          >
            {isSameMonth(day, month) && (
              <DayNumber day={day} size={dayWidth} maxHeight={dayHeight} isToday={isSameDay(day, today)} />
            )}
          </View>
        ))}
        {hasDots && isGranted && (
          <EventDots month={month} days={days} cell={cell} offsetY={(cell.height + dayHeight - DOT_SIZE) / 2} />
        )}
      </PressArea>
    </Card>
  );
}

export const monthCalendar: WidgetDefinition = { icon: CalendarDays, color: 'danger', Content: MonthCalendar };
