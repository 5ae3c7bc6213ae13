import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { useFormatter } from '../../components/hooks/useLocalization';
import { useNow } from '../../components/hooks/useNow';
import { useRuntime } from '../../components/hooks/useRuntime';
import { useStatusBarStyle, useWindow } from '../../components/hooks/useWindow';
import { SafeArea } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ThemeScope } from '../../components/theme/theme';
import { formatCountdown, isRinging } from '../../domain/schedule/item';
import { capitalizeText } from '../../domain/text';
import { synchronizeAlerts } from '../../store/schedule/alertSync';
import { itemActionRequested, ringingStopRequested, selectItems } from '../../store/schedule/slice';
import { selectScheduleWording } from '../../store/schedule/wording';
import { PulsingIcon } from './components/PulsingIcon';

/** The root of its own window. It closes once nothing rings, and offers Stop even when the items cannot be read. */
export function RingingScreen(): ReactElement {
  const { t, getTitle } = useSelector(selectScheduleWording);
  const { formatDate, formatTime } = useFormatter();
  const { runSaga, services } = useRuntime();
  const { windowId } = useWindow();
  const dispatch = useDispatch();
  const now = useNow(1000);
  const items = useSelector(selectItems).filter(item => isRinging(item, now));
  const [isSynchronized, setIsSynchronized] = useState(false);
  const isSilent = isSynchronized && items.length === 0;
  const [timer] = items.every(item => item.kind === 'timer') ? items : [];
  useStatusBarStyle(true);

  useEffect(() => void runSaga(synchronizeAlerts).toPromise().then(setIsSynchronized), [runSaga]);
  useEffect(() => {
    if (isSilent) services.windows.closeWindow(windowId);
  }, [isSilent, services, windowId]);

  function postponeItems(): void {
    for (const { id, kind } of items)
      dispatch(itemActionRequested({ id, action: kind === 'timer' ? 'addMinute' : 'snooze' }));
  }

  function stopRinging(): void {
    dispatch(ringingStopRequested());
    services.windows.closeWindow(windowId);
  }

  return (
    <ThemeScope name="wallpaper" testID="ringing-screen" className="flex-1">
      <View className="flex-1 bg-background">
        <SafeArea>
          <ScrollView tabIndex={0} contentContainerClassName="grow items-center justify-evenly gap-4 px-6 py-4">
            <View className="items-center">
              <Text
                variant="custom"
                weight="thin"
                adjustsFontSizeToFit
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={{ fontSize: 64, lineHeight: 76, fontVariant: ['tabular-nums'] }}
              >
                {timer ? `−${formatCountdown(Math.max(Math.floor((now - timer.dueAt) / 1000), 0))}` : formatTime(now)}
              </Text>
              <Text tone="muted">
                {timer
                  ? t('timer.due')
                  : capitalizeText(formatDate(now, { weekday: 'long', month: 'long', day: 'numeric' }))}
              </Text>
            </View>
            <PulsingIcon icon={timer ? Timer : AlarmClock} />
            <Text role="heading" variant="title" numberOfLines={3} className="text-center">
              {[...new Set(items.map(getTitle))].join(' · ') || t('alarm.name')}
            </Text>
          </ScrollView>
          <View className="gap-3 px-6 pb-6">
            {items.length > 0 && (
              <Button
                label={t(timer ? 'action.addMinute' : 'action.snooze')}
                variant="secondary"
                onPress={postponeItems}
                className="h-16"
              />
            )}
            <Button label={t('action.stop')} onPress={stopRinging} className="h-16" />
          </View>
        </SafeArea>
      </View>
    </ThemeScope>
  );
}
