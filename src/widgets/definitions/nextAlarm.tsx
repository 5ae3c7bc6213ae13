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

function NextAlarm(): ReactElement {
  const t = useTranslator('widgets');
  const { formatTime } = useFormatter();
  const { formatShortDay, getTitle } = useSelector(selectScheduleWording);
  const today = useWidgetToday();
  const openSchedule = useRouteOpener({ name: 'Schedule' });
  const alarm = useSelector(selectUpcomingItems).find(item => item.kind === 'alarm');
  if (!alarm) return <Notice title={t('nextAlarm.empty')} actionLabel={t('nextAlarm.add')} onPress={openSchedule} />;
  return (
    <FigureLayout
      title={getTitle(alarm)}
      isCaptionEssential
      value={formatTime(alarm.dueAt)}
      caption={capitalizeText(formatShortDay(alarm.dueAt, today))}
      renderGraphic={size => (
        <Drawing size={size} center={<ClockFace size={size * 0.8} minutes={getMinutesOfDay(alarm.dueAt)} isLight />}>
          <Path d={BELLS_PATH} stroke={ACCENTS.warning} strokeWidth={10} />
          <Path d={LEGS_PATH} stroke={ACCENTS.warning} strokeWidth={6} />
        </Drawing>
      )}
      onPress={openSchedule}
    />
  );
}

export const nextAlarm: WidgetDefinition = { icon: AlarmClock, color: 'warning', Content: NextAlarm };
