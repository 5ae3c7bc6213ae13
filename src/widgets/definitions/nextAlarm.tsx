import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { ACCENTS } from '../../components/theme/theme';
import { capitalizeText } from '../../domain/text';
import { selectUpcomingItems } from '../../store/schedule/slice';
import { selectScheduleWording } from '../../store/schedule/wording';
import { FigureLayout } from '../components/FigureLayout';
import { Notice } from '../components/states';
import { useRouteOpener } from '../context';
import { ClockFace, getMinutesOfDay } from '../graphics/ClockFace';
import { Drawing } from '../graphics/Drawing';
import { useWidgetToday } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

const BELLS_PATH = 'M-43 -27A27 27 0 0 1 -24 -44M43 -27A27 27 0 0 0 24 -44';
const LEGS_PATH = 'M-24 34L-32 45M24 34L32 45';

function AlarmFigure({ dueAt, ...figureProps }: { dueAt: number; title?: string; onPress?: () => void }): ReactElement {
  const { formatTime } = useFormatter();
  const { formatShortDay } = useSelector(selectScheduleWording);
  const today = useWidgetToday();
  return (
    <FigureLayout
      {...figureProps}
      isCaptionEssential
      value={formatTime(dueAt)}
      caption={capitalizeText(formatShortDay(dueAt, today))}
      renderGraphic={size => (
        <Drawing size={size} center={<ClockFace size={size * 0.8} minutes={getMinutesOfDay(dueAt)} isLight />}>
          <Path d={BELLS_PATH} stroke={ACCENTS.warning} strokeWidth={10} />
          <Path d={LEGS_PATH} stroke={ACCENTS.warning} strokeWidth={6} />
        </Drawing>
      )}
    />
  );
}

function NextAlarm(): ReactElement {
  const t = useTranslator('widgets');
  const { getTitle } = useSelector(selectScheduleWording);
  const openSchedule = useRouteOpener({ name: 'Schedule' });
  const alarm = useSelector(selectUpcomingItems).find(item => item.kind === 'alarm');
  if (!alarm) return <Notice title={t('nextAlarm.empty')} actionLabel={t('nextAlarm.add')} onPress={openSchedule} />;
  return <AlarmFigure title={getTitle(alarm)} dueAt={alarm.dueAt} onPress={openSchedule} />;
}

function NextAlarmExample(): ReactElement {
  return <AlarmFigure dueAt={setHours(addDays(useWidgetToday(), 1), 7).getTime()} />;
}

export const nextAlarm: WidgetDefinition = {
  icon: AlarmClock,
  color: 'warning',
  Content: NextAlarm,
  Example: NextAlarmExample,
};
