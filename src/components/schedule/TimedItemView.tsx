import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';
import { isActive, isRepeating, isRinging, type ScheduledItem } from '../../domain/schedule/item';
import { getWallClock } from '../../domain/schedule/occurrences';
import type { ItemAction } from '../../domain/schedule/transitions';
import { capitalizeText } from '../../domain/text';
import type { Formatter } from '../../i18n/formatter';
import { selectTimeZone } from '../../store/device/slice';
import { selectScheduleWording, type ScheduleWording } from '../../store/schedule/wording';
import { Button, IconButton } from '../Button';
import { useFormatter } from '../hooks/useLocalization';
import { useNow } from '../hooks/useNow';
import { Icon, IconBadge } from '../Icon';
import { SwitchIndicator } from '../Indicators';
import { Text } from '../Text';

interface TimedItemViewProps {
  item: ScheduledItem;
  /** In a reply's card, which is narrow, the item has no badge, switch or delete button. */
  isInCard: boolean;
  onAction: (action: ItemAction) => void;
  onEdit: () => void;
}

/** Returns the state of an item that is not simply waiting for its next regular occurrence. */
function describeStatus(item: ScheduledItem, now: number, { t }: ScheduleWording, formatter: Formatter): string | null {
  if (item.state === 'dismissed') return t('status.dismissed');
  if (item.state === 'cancelled') return t(item.isSwitchedOff ? 'status.off' : `${item.kind}.cancelled`);
  if (item.state === 'fired') return t(isRinging(item, now) ? 'status.ringing' : `${item.kind}.missed`);
  const nextTime = formatter.formatDayAndTime(item.dueAt, now);
  if (item.isSnoozed) return `${t('status.snoozed')}: ${nextTime}`;
  return item.skippedRanges?.some(([, end]) => end > now) ? t('status.next', { day: nextTime }) : null;
}

/** A reminder or an alarm. */
export function TimedItemView({ item, isInCard, onAction, onEdit }: TimedItemViewProps): ReactElement {
  const wording = useSelector(selectScheduleWording);
  const { t } = wording;
  const formatter = useFormatter();
  const now = useNow();
  const time = formatter.formatTime(getWallClock(item, useSelector(selectTimeZone)), 'UTC');
  const days = capitalizeText(
    isRepeating(item) ? wording.describeRepeat(item.weekdays, 'short') : wording.formatShortDay(item.dueAt, now),
  );
  const title = wording.getTitle(item);
  const status = describeStatus(item, now, wording, formatter);
  const isListedAlarm = item.kind === 'alarm' && (isActive(item) || item.isSwitchedOff === true);
  const details = isListedAlarm ? [item.text && title, days] : [days, time];

  return (
    <>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          accessibilityHint={t('action.change')}
          onPress={onEdit}
          className="min-h-16 flex-1 flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-60"
        >
          {!isInCard && !isListedAlarm && (
            <IconBadge
              icon={item.kind === 'alarm' ? AlarmClock : Bell}
              color={isActive(item) ? 'violet' : 'graphite'}
            />
          )}
          <View className="flex-1">
            <Text
              variant={isListedAlarm ? 'title' : 'body'}
              weight="semibold"
              tone={isActive(item) ? 'foreground' : 'muted'}
              numberOfLines={4}
            >
              {isListedAlarm ? time : title}
            </Text>
            <Text variant="footnote" tone="muted" numberOfLines={2}>
              {details.filter(Boolean).join(' · ')}
            </Text>
            {status !== null && (isInCard || !item.isSwitchedOff) && (
              <Text variant="footnote" weight="medium" tone={isActive(item) ? 'caution' : 'muted'}>
                {status}
              </Text>
            )}
          </View>
          {isInCard && <Icon icon={Pencil} color="link" size={18} />}
        </Pressable>
        {!isInCard && isListedAlarm && (
          <Pressable
            role="switch"
            aria-checked={isActive(item)}
            aria-label={`${title}, ${time}`}
            onPress={() => onAction(isActive(item) ? 'switchOff' : 'switchOn')}
            className="justify-center self-stretch px-3.5 active:opacity-60"
          >
            <SwitchIndicator isOn={isActive(item)} />
          </Pressable>
        )}
        {!isInCard && item.kind === 'reminder' && isActive(item) && (
          <IconButton
            icon={Trash}
            size={20}
            color="muted"
            label={`${t('action.cancel')}: ${title}`}
            onPress={() => onAction('cancel')}
            className="mr-1.5"
          />
        )}
      </View>
      {item.state === 'fired' && (
        <View className="flex-row flex-wrap gap-2 px-3.5 pb-3.5">
          <Button label={t('action.snooze')} variant="secondary" onPress={() => onAction('snooze')} className="grow" />
          <Button
            label={t(isRinging(item, now) ? 'action.stop' : 'action.dismiss')}
            onPress={() => onAction('dismiss')}
            className="grow"
          />
        </View>
      )}
    </>
  );
}
