import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../src/components/Button';
import { useFormatter, useTranslator } from '../../../src/components/hooks/useLocalization';
import { Dialog } from '../../../src/components/overlays/Dialog';
import { Text } from '../../../src/components/Text';
import { FONTS, useTheme } from '../../../src/components/theme/theme';
import { capitalizeText } from '../../../src/domain/text';
import type { DatePickerProps } from '../../../src/services/schedule';

const CELL_STYLE = { width: '14.28%', height: 42, alignItems: 'center', justifyContent: 'center' } as const;

interface MonthGridProps {
  selectedDay: Date;
  minimumAt?: number;
  onSelect: (day: Date) => void;
}

function MonthGrid({ selectedDay, minimumAt, onSelect }: MonthGridProps): ReactElement {
  const { formatDate, language } = useFormatter();
  const [month, setMonth] = useState(startOfMonth(selectedDay));
  const firstDay = startOfWeek(month, { weekStartsOn: language === 'es' ? 1 : 0 });
  const days = Array.from({ length: 42 }, (_, index) => addDays(firstDay, index));
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => setMonth(addMonths(month, -1))} />
        <Text weight="semibold">{capitalizeText(formatDate(month.getTime(), { month: 'long', year: 'numeric' }))}</Text>
        <IconButton icon={ChevronRight} label="Next month" onPress={() => setMonth(addMonths(month, 1))} />
      </View>
      <View className="flex-row flex-wrap">
        {days.slice(0, 7).map(day => (
          <View key={day.getDay()} style={CELL_STYLE}>
            <Text variant="caption" tone="muted">
              {formatDate(day.getTime(), { weekday: 'narrow' })}
            </Text>
          </View>
        ))}
        {days.map(day => {
          if (!isSameMonth(day, month)) return <View key={day.getTime()} style={CELL_STYLE} />;
          const isSelected = isSameDay(day, selectedDay);
          const isDisabled = minimumAt !== undefined && day < startOfDay(minimumAt);
          return (
            <Pressable
              key={day.getTime()}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatDate(day.getTime(), { dateStyle: 'long' })}
              disabled={isDisabled}
              onPress={() => onSelect(day)}
              style={CELL_STYLE}
              className={`rounded-full ${isSelected ? 'bg-primary' : ''} ${isDisabled ? 'opacity-40' : ''}`}
            >
              <Text tone={isSelected ? 'white' : 'foreground'}>{day.getDate()}</Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

function TimeInput(props: { label: string; time: string; onChange: (time: string) => void }): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="time"
      aria-label={props.label}
      value={props.time}
      onChange={event => props.onChange(event.target.value)}
      style={{
        padding: 20,
        borderRadius: 16,
        background: colors.control,
        color: colors.foreground,
        colorScheme: isDark ? 'dark' : 'light',
        font: `36px ${FONTS.label}`,
      }}
    />
  );
}

/** Stands in for Android's date and time dialogs. */
export function DatePicker({ mode, value, minimumAt, onConfirm, onClose }: DatePickerProps): ReactElement {
  const title = useTranslator('schedule')(`editor.${mode}`);
  const [day, setDay] = useState(new Date(value));
  const [time, setTime] = useState(lightFormat(value, 'HH:mm'));
  return (
    <Dialog
      title={title}
      confirmLabel="OK"
      isConfirmDisabled={time === ''}
      onConfirm={() => onConfirm(Date.parse(`${lightFormat(day, 'yyyy-MM-dd')}T${time}`))}
      onClose={onClose}
    >
      {mode === 'date' ? (
        <MonthGrid selectedDay={day} minimumAt={minimumAt} onSelect={setDay} />
      ) : (
        <TimeInput label={title} time={time} onChange={setTime} />
      )}
    </Dialog>
  );
}
