import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { capitalizeText } from '../../../domain/text';
import type { CalendarEvent } from '../../../services/schedule/calendar';
import { selectScheduleWording } from '../../../store/schedule/wording';
import { toastShown } from '../../../store/toasts/slice';
import { useFormatter, useTranslator } from '../../hooks/useLocalization';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useRuntime';
import { Text } from '../../Text';

export function CalendarEventsBody({
  events,
  hiddenCount,
}: {
  events: CalendarEvent[];
  hiddenCount: number;
}): ReactElement {
  const t = useTranslator('calendar');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const { calendar } = useServices();
  const { formatDayAndTime, formatTime } = useFormatter();
  const { formatShortDay } = useSelector(selectScheduleWording);
  const now = useNow();

  function describeTimes({ startAt, endAt, isAllDay }: CalendarEvent): string {
    const isSingleDay = isSameDay(startAt, Math.max(endAt - 1, startAt));
    if (!isAllDay)
      return `${formatShortDay(startAt, now)} · ${formatTime(startAt)} – ${isSingleDay ? formatTime(endAt) : formatDayAndTime(endAt, now)}`;
    const days = (isSingleDay ? [startAt] : [startAt, endAt - 1]).map(timestamp => formatShortDay(timestamp, now));
    return `${days.join(' – ')} · ${t('allDay')}`;
  }

  function openEvent(event: CalendarEvent): void {
    calendar.openEvent(event).catch(() => dispatch(toastShown({ text: tCommon('appUnavailable') })));
  }

  return (
    <View className="gap-2">
      {events.map(event => (
        <Pressable
          key={`${event.id}/${event.startAt}`}
          role="button"
          onPress={() => openEvent(event)}
          className="flex-row gap-2.5 rounded-xl bg-background px-3 py-2.5 active:opacity-70"
        >
          <View className="w-1 rounded-full" style={{ backgroundColor: event.color }} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={2}>
              {event.title || t('untitled')}
            </Text>
            <Text variant="caption" tone="muted">
              {capitalizeText(describeTimes(event))}
            </Text>
            {event.location !== '' && (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {event.location}
              </Text>
            )}
          </View>
        </Pressable>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" tone="muted">
          {t('more', { count: hiddenCount })}
        </Text>
      )}
    </View>
  );
}
