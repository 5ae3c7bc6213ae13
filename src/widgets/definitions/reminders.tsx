import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import Bell from 'lucide-react-native/icons/bell';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { IconBadge } from '../../components/Icon';
import { isRepeating, type ScheduledItem } from '../../domain/schedule/item';
import { capitalizeText } from '../../domain/text';
import { selectUpcomingItems } from '../../store/schedule/slice';
import { selectScheduleWording } from '../../store/schedule/wording';
import { FigureLayout } from '../components/FigureLayout';
import { ListLayout, MAX_ROW_COUNT, type Row } from '../components/ListLayout';
import { Notice } from '../components/states';
import { useRouteOpener, useWidget } from '../context';
import { ClockFace, getMinutesOfDay } from '../graphics/ClockFace';
import { useWidgetToday } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

function Reminders(): ReactElement {
  const t = useTranslator('widgets');
  const { width, height } = useWidget();
  const { formatDay, formatDayAndTime, formatNumber, formatTime } = useFormatter();
  const { getTitle } = useSelector(selectScheduleWording);
  const today = useWidgetToday();
  const openSchedule = useRouteOpener({ name: 'Schedule' });
  const items = useSelector(selectUpcomingItems).filter(item => item.kind === 'reminder');

  function describeDueTime({ dueAt }: ScheduledItem): string {
    if (width >= 115) return capitalizeText(formatDayAndTime(dueAt, today));
    return isSameDay(dueAt, today) ? formatTime(dueAt) : capitalizeText(formatDay(dueAt, today));
  }

  const [nextItem] = items;
  if (!nextItem) return <Notice title={t('reminders.empty')} actionLabel={t('reminders.add')} onPress={openSchedule} />;
  if (height < 120 || items.length === 1) {
    return (
      <FigureLayout
        title={t('reminders.next')}
        isCaptionEssential
        value={getTitle(nextItem)}
        caption={describeDueTime(nextItem)}
        renderGraphic={
          height < 120 ? undefined : size => <ClockFace size={size} minutes={getMinutesOfDay(nextItem.dueAt)} />
        }
        onPress={openSchedule}
      />
    );
  }
  const rows = items.slice(0, MAX_ROW_COUNT).map((item): Row => ({
    key: item.id,
    title: getTitle(item),
    subtitle: describeDueTime(item),
    renderLeading: size =>
      width >= 170 && <IconBadge icon={isRepeating(item) ? Repeat : Bell} color="violet" size={size} />,
    onPress: openSchedule,
  }));
  return <ListLayout detail={formatNumber(items.length)} rows={rows} onHeaderPress={openSchedule} />;
}

function RemindersExample(): ReactElement {
  const t = useTranslator('widgets');
  const { formatDayAndTime } = useFormatter();
  const today = useWidgetToday();
  const caption = capitalizeText(formatDayAndTime(setHours(today, 17).getTime(), today));
  return <FigureLayout title={t('reminders.next')} value={t('example.reminder')} caption={caption} />;
}

export const reminders: WidgetDefinition = {
  icon: Bell,
  color: 'violet',
  Content: Reminders,
  Example: RemindersExample,
};
