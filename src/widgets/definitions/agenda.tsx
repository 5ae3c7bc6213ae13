import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { useRuntime } from '../../components/hooks/useRuntime';
import { capitalizeText } from '../../domain/text';
import type { Services } from '../../services';
import type { CalendarEvent } from '../../services/schedule/calendar';
import { runDeviceAction } from '../../store/layout/deviceAction';
import { useCalendarOpener } from '../components/calendar';
import { Card, PressArea } from '../components/frame';
import { ListLayout, MAX_ROW_COUNT, Rows, type Row } from '../components/ListLayout';
import { Notice, PendingCard } from '../components/states';
import { WidgetText } from '../components/WidgetText';
import { useWidget } from '../context';
import { useWidgetNow, useWidgetQuery } from '../refresh/hooks';
import { createEventsQuery } from '../refresh/queries';
import type { WidgetDefinition } from '../types';

const DAY_COUNT = 14;
const DATE_COLUMN_WIDTH = 84;

function Agenda(): ReactElement {
  const t = useTranslator('widgets');
  const { runSaga } = useRuntime();
  const { width, height } = useWidget();
  const { formatDate, formatDay, formatTime } = useFormatter();
  const now = useWidgetNow();
  const today = startOfDay(now).getTime();
  const openCalendar = useCalendarOpener(now);
  const query = useWidgetQuery(useMemo(() => createEventsQuery(today, addDays(today, DAY_COUNT).getTime()), [today]));
  if (!query.data) return <PendingCard {...query} />;

  const events = query.data.filter(event => event.endAt > now);
  if (events.length === 0)
    return <Notice title={t('agenda.empty')} actionLabel={t('agenda.open')} onPress={openCalendar} />;

  const tomorrow = addDays(today, 1).getTime();
  const todayCount = events.filter(event => event.startAt < tomorrow).length;
  const hasDateColumn = width >= 280;

  function describeEvent({ startAt, endAt, isAllDay, location }: CalendarEvent): string {
    const dayText = startAt >= tomorrow && capitalizeText(formatDay(startAt, now));
    const ongoingText =
      isSameDay(endAt, now) && width >= 120 ? t('agenda.until', { time: formatTime(endAt) }) : t('agenda.now');
    const timeText = isAllDay ? t('agenda.allDay') : startAt <= now ? ongoingText : formatTime(startAt);
    const partCount = width < 135 ? 1 : width < 240 ? 2 : 3;
    return [dayText, timeText, location].filter(Boolean).slice(0, partCount).join(' · ');
  }

  const rows = events.slice(0, MAX_ROW_COUNT).map((event): Row => ({
    key: `${event.id} ${event.startAt}`,
    title: event.title || t('agenda.untitled'),
    subtitle: describeEvent(event),
    renderLeading: size => <View className="w-1 rounded-full" style={{ height: size, backgroundColor: event.color }} />,
    onPress: () => runSaga(runDeviceAction, 'open an event', ({ calendar }: Services) => calendar.openEvent(event)),
  }));
  if (!hasDateColumn) return <ListLayout rows={rows} onHeaderPress={openCalendar} />;

  return (
    <Card className="flex-row">
      <PressArea onPress={openCalendar} style={{ width: DATE_COLUMN_WIDTH }}>
        <WidgetText size={13} fitWidth={DATE_COLUMN_WIDTH - 8} weight="semibold" tone="critical">
          {capitalizeText(formatDate(now, { weekday: 'long' }))}
        </WidgetText>
        <WidgetText size={Math.min(46, (height - 18) / 1.25)} weight="semibold">
          {String(new Date(now).getDate())}
        </WidgetText>
        {height >= 110 && (
          <WidgetText size={12} numberOfLines={3} tone="muted" className="mt-auto pr-2">
            {todayCount > 0 ? t('agenda.todayCount', { count: todayCount }) : t('agenda.noneToday')}
          </WidgetText>
        )}
      </PressArea>
      <Rows rows={rows} width={width - DATE_COLUMN_WIDTH} height={height} />
    </Card>
  );
}

export const agenda: WidgetDefinition = {
  icon: CalendarClock,
  color: 'danger',
  permission: 'calendar',
  Content: Agenda,
};
