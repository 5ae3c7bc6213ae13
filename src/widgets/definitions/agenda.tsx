import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { useRuntime } from '../../components/hooks/useRuntime';
import { ACCENTS } from '../../components/theme/theme';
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
import { useWidgetNow, useWidgetQuery, useWidgetToday } from '../refresh/hooks';
import { createEventsQuery } from '../refresh/queries';
import type { WidgetDefinition } from '../types';

const DAY_COUNT = 14;
const DATE_COLUMN_WIDTH = 84;
const EXAMPLE_EVENTS = [
  ['meeting', 10, 'cyan'],
  ['lunch', 14, 'warning'],
  ['yoga', 19, 'success'],
] as const;

function EventBar({ height, color }: { height: number; color: string }): ReactElement {
  return <View className="w-1 rounded-full" style={{ height, backgroundColor: color }} />;
}

function AgendaLayout({ rows, todayCount }: { rows: Row[]; todayCount: number }): ReactElement {
  const t = useTranslator('widgets');
  const { width, height } = useWidget();
  const { formatDate } = useFormatter();
  const now = useWidgetNow();
  const openCalendar = useCalendarOpener(now);
  if (width < 280) return <ListLayout rows={rows} onHeaderPress={openCalendar} />;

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

function Agenda(): ReactElement {
  const t = useTranslator('widgets');
  const { runSaga } = useRuntime();
  const { width } = useWidget();
  const { formatDay, formatTime } = useFormatter();
  const now = useWidgetNow();
  const today = startOfDay(now).getTime();
  const openCalendar = useCalendarOpener(now);
  const query = useWidgetQuery(useMemo(() => createEventsQuery(today, addDays(today, DAY_COUNT).getTime()), [today]));
  if (!query.data) return <PendingCard {...query} />;

  const events = query.data.filter(event => event.endAt > now);
  if (events.length === 0)
    return <Notice title={t('agenda.empty')} actionLabel={t('agenda.open')} onPress={openCalendar} />;

  const tomorrow = addDays(today, 1).getTime();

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
    renderLeading: size => <EventBar height={size} color={event.color} />,
    onPress: () => runSaga(runDeviceAction, 'open an event', ({ calendar }: Services) => calendar.openEvent(event)),
  }));
  return <AgendaLayout rows={rows} todayCount={events.filter(event => event.startAt < tomorrow).length} />;
}

function AgendaExample(): ReactElement {
  const t = useTranslator('widgets');
  const { formatTime } = useFormatter();
  const today = useWidgetToday();
  const rows = EXAMPLE_EVENTS.map(([key, hour, color]): Row => ({
    key,
    title: t(`example.events.${key}`),
    subtitle: formatTime(setHours(today, hour).getTime()),
    renderLeading: size => <EventBar height={size} color={ACCENTS[color]} />,
  }));
  return <AgendaLayout rows={rows} todayCount={rows.length} />;
}

export const agenda: WidgetDefinition = {
  icon: CalendarClock,
  color: 'danger',
  permission: 'calendar',
  Content: Agenda,
  Example: AgendaExample,
};
