import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useNumberLocale } from '../../components/hooks/useNumberLocale';
import { useTheme } from '../../components/theme/theme';
import { getNumberSeparators } from '../../domain/arithmetic/separators';
import { formatCountdown } from '../../domain/schedule/item';
import {
  getElapsedMs,
  lapRecorded,
  selectStopwatch,
  stopwatchBinding,
  stopwatchReset,
  stopwatchToggled,
} from '../../store/widgets/stopwatch';
import { DialLayout } from '../components/DialLayout';
import { useWidget } from '../context';
import { createRayPath, createTicksPath, Drawing } from '../graphics/Drawing';
import { HOUR_MS, SECOND_MS, useWidgetNow } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

const TICKS_PATH = createTicksPath(43, 49, 60);

function StopwatchWidget(): ReactElement {
  const t = useTranslator('widgets');
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { name } = useWidget();
  const { decimal } = getNumberSeparators(useNumberLocale().region);
  const state = useSelector(selectStopwatch);
  const { resumedAt, accumulatedMs, lastLap } = state;
  const isRunning = resumedAt !== null;
  const now = useWidgetNow(isRunning ? SECOND_MS : HOUR_MS, (resumedAt ?? 0) - accumulatedMs);
  const elapsedMs = getElapsedMs(state, now);
  const seconds = Math.floor(elapsedMs / SECOND_MS);
  const formatTenths = (durationMs: number): string =>
    `${formatCountdown(Math.floor(durationMs / SECOND_MS))}${decimal}${Math.floor(durationMs / 100) % 10}`;

  return (
    <DialLayout
      value={isRunning ? formatCountdown(seconds) : formatTenths(elapsedMs)}
      caption={
        lastLap ? t('stopwatch.lapTime', { number: lastLap.number, time: formatTenths(lastLap.durationMs) }) : name
      }
      renderDial={size => (
        <Drawing size={size}>
          <Path d={TICKS_PATH} stroke={colors.track} strokeWidth={1.5} />
          {seconds % 60 > 0 && (
            <Path d={createTicksPath(43, 49, seconds % 60, 1 / 60)} stroke={colors.cyan} strokeWidth={1.5} />
          )}
          <Path d={createRayPath(40, 48.5, seconds / 60)} stroke={colors.white} strokeWidth={2.6} />
        </Drawing>
      )}
      actions={[
        isRunning
          ? { icon: Flag, label: t('stopwatch.lap'), onPress: () => dispatch(lapRecorded()) }
          : { icon: RotateCcw, label: t('stopwatch.reset'), onPress: () => dispatch(stopwatchReset()) },
        {
          icon: isRunning ? Pause : Play,
          label: t(isRunning ? 'stopwatch.stop' : 'stopwatch.start'),
          color: 'primary',
          isSolid: true,
          onPress: () => dispatch(stopwatchToggled()),
        },
      ]}
    />
  );
}

export const stopwatch: WidgetDefinition = {
  icon: TimerReset,
  color: 'primary',
  binding: stopwatchBinding,
  Content: StopwatchWidget,
};
