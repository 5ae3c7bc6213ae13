import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';
import { combineWallClocks, getNextWallClock, toWallClock } from '../../domain/schedule/occurrences';
import { capitalizeText } from '../../domain/text';
import { convertWallClock } from '../../domain/time/zonedTime';
import { selectTimeZone } from '../../store/device/slice';
import { selectScheduleWording, WEEKDAYS_FROM_MONDAY } from '../../store/schedule/wording';
import { useFormatter } from '../hooks/useLocalization';
import { useNow } from '../hooks/useNow';
import { useServices } from '../hooks/useRuntime';
import { ListRow, ListSection, SectionHeading } from '../List';
import { Text } from '../Text';

export interface TimingValues {
  wallClock: number;
  weekdays: number[];
  /** Without a date of its own, the item is due the next time that the clock shows its time. */
  hasFixedDate: boolean;
}

export function resolveWallClock({ wallClock, hasFixedDate }: TimingValues, now: number, timeZone: string): number {
  return hasFixedDate ? wallClock : getNextWallClock(wallClock, now, timeZone);
}

function WeekdayToggles({
  weekdays,
  onChange,
}: {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}): ReactElement {
  const { t, formatWeekday } = useSelector(selectScheduleWording);
  return (
    <View className="gap-1">
      <SectionHeading title={t('editor.repeat')} />
      <View className="-mx-1 flex-row">
        {WEEKDAYS_FROM_MONDAY.map(weekday => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday, 'long')}
              onPress={() => onChange(isSelected ? weekdays.filter(day => day !== weekday) : [...weekdays, weekday])}
              className="h-12 flex-1 items-center justify-center active:opacity-70"
            >
              <View
                className={`h-10 w-10 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-control'}`}
              >
                <Text weight="semibold" tone={isSelected ? 'white' : 'foreground'}>
                  {formatWeekday(weekday, 'narrow')}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function TimingFields({
  values,
  onChange,
}: {
  values: TimingValues;
  onChange: (changes: Partial<TimingValues>) => void;
}): ReactElement {
  const { DatePicker } = useServices();
  const { t, formatShortDay } = useSelector(selectScheduleWording);
  const { formatTime } = useFormatter();
  const timeZone = useSelector(selectTimeZone);
  const now = useNow();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const wallClock = resolveWallClock(values, now, timeZone);
  const dueAt = convertWallClock(wallClock, timeZone);

  function applyPickedTime(timestamp: number): void {
    const pickedWallClock = toWallClock(timestamp, timeZone);
    if (pickerMode === 'time') onChange({ wallClock: combineWallClocks(wallClock, pickedWallClock) });
    else onChange({ wallClock: combineWallClocks(pickedWallClock, wallClock), hasFixedDate: true });
  }

  return (
    <>
      <ListSection>
        <ListRow
          icon={Clock}
          iconColor="warning"
          title={t('editor.time')}
          value={formatTime(wallClock, 'UTC')}
          onPress={() => setPickerMode('time')}
        />
        {(values.weekdays.length === 0 || values.hasFixedDate) && (
          <ListRow
            icon={Calendar}
            iconColor="pink"
            title={t(values.weekdays.length === 0 ? 'editor.date' : 'editor.startDate')}
            value={capitalizeText(formatShortDay(dueAt, now))}
            onPress={() => setPickerMode('date')}
          />
        )}
      </ListSection>
      <WeekdayToggles weekdays={values.weekdays} onChange={weekdays => onChange({ weekdays })} />
      {pickerMode && (
        <DatePicker
          mode={pickerMode}
          value={dueAt}
          minimumAt={pickerMode === 'date' ? now : undefined}
          onConfirm={applyPickedTime}
          onClose={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
