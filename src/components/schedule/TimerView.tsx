import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  formatCountdown,
  getRemainingSeconds,
  isActive,
  isPaused,
  isPending,
  type ScheduledItem,
} from '../../domain/schedule/item';
import type { ItemAction } from '../../domain/schedule/transitions';
import { selectScheduleWording, type ScheduleWording } from '../../store/schedule/wording';
import { Button, IconButton } from '../Button';
import { useFormatter, useTranslator } from '../hooks/useLocalization';
import { useNow } from '../hooks/useNow';
import { ProgressBar } from '../Indicators';
import { Text } from '../Text';

function describeStatus(timer: ScheduledItem, { t, describeTime }: ScheduleWording): string {
  if (isPending(timer)) return t('status.endsAt', { time: describeTime(timer.dueAt) });
  const keys = {
    scheduled: 'status.paused',
    fired: 'timer.due',
    dismissed: 'timer.missed',
    cancelled: 'timer.cancelled',
  } as const;
  return t(keys[timer.state]);
}

function Countdown({ item }: { item: ScheduledItem }): ReactElement {
  const t = useTranslator('schedule');
  const remainingSeconds = getRemainingSeconds(item, useNow(isPending(item) ? 1000 : undefined));
  const { durationSeconds = 1 } = item;
  return (
    <>
      <Text
        role="timer"
        variant="result"
        tone={isPaused(item) ? 'muted' : 'foreground'}
        style={{ fontVariant: ['tabular-nums'] }}
        className="mb-1.5"
      >
        {formatCountdown(remainingSeconds)}
      </Text>
      <ProgressBar
        label={t('timeLeft')}
        progress={remainingSeconds / durationSeconds}
        color={isPaused(item) ? 'graphite' : 'warning'}
      />
    </>
  );
}

export function TimerView({
  item,
  onAction,
}: {
  item: ScheduledItem;
  onAction: (action: ItemAction) => void;
}): ReactElement {
  const wording = useSelector(selectScheduleWording);
  const { t } = wording;
  const { formatDuration } = useFormatter();
  const isFired = item.state === 'fired';
  const toggleAction = isPaused(item) ? 'resume' : 'pause';

  const header = (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Text weight="semibold" tone={isActive(item) ? 'foreground' : 'muted'} numberOfLines={2}>
          {item.text ? wording.getTitle(item) : formatDuration(item.durationSeconds ?? 0)}
        </Text>
        <Text variant="caption" tone={isFired ? 'caution' : 'muted'}>
          {describeStatus(item, wording)}
        </Text>
      </View>
      {item.state === 'scheduled' && (
        <IconButton
          icon={X}
          size={20}
          color="muted"
          label={t('action.cancel')}
          onPress={() => onAction('cancel')}
          className="-mr-2"
        />
      )}
      {!isActive(item) && (
        <IconButton
          icon={RotateCcw}
          size={20}
          color="link"
          label={t('action.restart')}
          onPress={() => onAction('restart')}
          className="-mr-2"
        />
      )}
    </View>
  );
  if (!isActive(item)) return <View className="px-3.5 py-2">{header}</View>;
  return (
    <View className="px-3.5 pb-3.5 pt-2">
      {header}
      {/* The key makes it read the clock again when `dueAt` changes between two ticks. */}
      <Countdown key={item.dueAt} item={item} />
      <View className="mt-3.5 flex-row flex-wrap gap-2">
        <Button
          label={t('action.addMinute')}
          variant="secondary"
          onPress={() => onAction('addMinute')}
          className="grow"
        />
        {isFired ? (
          <Button label={t('action.stop')} onPress={() => onAction('dismiss')} className="grow" />
        ) : (
          <IconButton
            icon={isPaused(item) ? Play : Pause}
            size={20}
            variant="primary"
            label={t(`action.${toggleAction}`)}
            onPress={() => onAction(toggleAction)}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
