import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import {
  formatCountdown,
  getRemainingSeconds,
  isPaused,
  isPending,
  type ScheduledItem,
} from '../../domain/schedule/item';
import type { ItemAction } from '../../domain/schedule/transitions';
import { fitGrid } from '../../domain/widgets/fitting';
import { itemActionRequested, itemCreationRequested, selectTimers } from '../../store/schedule/slice';
import { DialLayout } from '../components/DialLayout';
import { Card, Header, HEADER_HEIGHT, PressArea } from '../components/frame';
import { Notice } from '../components/states';
import { WidgetText } from '../components/WidgetText';
import { useRouteOpener, useWidget, useWidgetConfig } from '../context';
import { Ring } from '../graphics/Ring';
import { HOUR_MS, SECOND_MS, useWidgetNow } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

const MIN_PRESET_CELL = { width: 38, height: 36 };

function TimerPresets(): ReactElement {
  const t = useTranslator('widgets');
  const dispatch = useDispatch();
  const { width, height } = useWidget();
  const { formatDuration } = useFormatter();
  const openSettings = useRouteOpener();
  const { presetMinutes } = useWidgetConfig('timer');
  if (presetMinutes.length === 0) return <Notice actionLabel={t('state.setUp')} onPress={openSettings} />;

  const { count, cell } = fitGrid(presetMinutes.length, { width, height: height - HEADER_HEIGHT - 6 }, MIN_PRESET_CELL);
  const size = Math.min(cell.width, cell.height, 150) * 0.92;
  return (
    <Card className="justify-between">
      <Header />
      <View className="flex-row flex-wrap justify-center">
        {presetMinutes.slice(0, count).map(minutes => (
          <PressArea
            key={minutes}
            label={t('timer.start', { duration: formatDuration(minutes * 60) })}
            onPress={() => dispatch(itemCreationRequested({ kind: 'timer', durationSeconds: minutes * 60 }))}
            className="items-center justify-center"
            style={cell}
          >
            <Ring size={size} progress={minutes / 60} gradient="orange" thickness={7}>
              <WidgetText size={size * 0.32} weight="semibold">
                {size < 50 ? `${minutes}′` : String(minutes)}
              </WidgetText>
              {size >= 50 && (
                <WidgetText size={size * 0.13} tone="muted" className="-mt-0.5">
                  {t('timer.minutes')}
                </WidgetText>
              )}
            </Ring>
          </PressArea>
        ))}
      </View>
    </Card>
  );
}

function ActiveTimer({ item }: { item: ScheduledItem }): ReactElement {
  const t = useTranslator('schedule');
  const tWidgets = useTranslator('widgets');
  const dispatch = useDispatch();
  const { formatTime } = useFormatter();
  const isRunning = isPending(item);
  const isFired = item.state === 'fired';
  const remainingSeconds = getRemainingSeconds(item, useWidgetNow(isRunning ? SECOND_MS : HOUR_MS, item.dueAt));
  const createHandler = (action: ItemAction) => () => dispatch(itemActionRequested({ id: item.id, action }));
  const toggleAction = isRunning ? 'pause' : 'resume';
  const stoppedCaption = isFired ? tWidgets('timer.finished') : t('status.paused');
  return (
    <DialLayout
      value={formatCountdown(remainingSeconds)}
      caption={isRunning ? item.text || formatTime(item.dueAt) : stoppedCaption}
      captionTone={isFired ? 'caution' : 'muted'}
      renderDial={size => (
        <Ring
          size={size}
          progress={isFired ? 1 : remainingSeconds / (item.durationSeconds ?? 1)}
          gradient={isPaused(item) ? 'gray' : 'orange'}
          thickness={6}
        />
      )}
      actions={
        isFired
          ? [
              { icon: Plus, label: t('action.addMinute'), onPress: createHandler('addMinute') },
              {
                icon: Square,
                label: t('action.stop'),
                color: 'destructive',
                isSolid: true,
                onPress: createHandler('dismiss'),
              },
            ]
          : [
              { icon: X, label: t('action.cancel'), onPress: createHandler('cancel') },
              {
                icon: isRunning ? Pause : Play,
                label: t(`action.${toggleAction}`),
                color: 'primary',
                isSolid: true,
                onPress: createHandler(toggleAction),
              },
            ]
      }
      onPress={useRouteOpener({ name: 'Schedule' })}
    />
  );
}

function TimerWidget(): ReactElement {
  const [item] = [...useSelector(selectTimers)].sort(
    (first, second) => Number(isPaused(first)) - Number(isPaused(second)) || first.dueAt - second.dueAt,
  );
  return item ? <ActiveTimer item={item} /> : <TimerPresets />;
}

export const timer: WidgetDefinition = { icon: Timer, color: 'warning', Content: TimerWidget };
