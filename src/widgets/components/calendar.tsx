import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../components/hooks/useRuntime';
import type { Services } from '../../services';
import { runDeviceAction } from '../../store/layout/deviceAction';
import { WidgetText } from './WidgetText';

/** Returns a press handler that shows `timestamp` in the phone's calendar app. */
export function useCalendarOpener(timestamp: number): () => void {
  const { runSaga } = useRuntime();
  const url = `content://com.android.calendar/time/${timestamp}`;
  return () => void runSaga(runDeviceAction, 'open the calendar', ({ system }: Services) => system.openUrl(url));
}

interface DayNumberProps {
  day: Date;
  size: number;
  maxHeight?: number;
  isToday: boolean;
}

export function DayNumber({ day, size, maxHeight = size, isToday }: DayNumberProps): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full ${isToday ? 'bg-destructive' : 'bg-transparent'}`}
      style={{ width: size, height: Math.min(size, maxHeight) }}
    >
      <WidgetText
        size={Math.min(size * 0.54, 8 + size * 0.2, maxHeight / 1.36)}
        weight={isToday ? 'bold' : 'medium'}
        tone={!isToday && day.getDay() % 6 === 0 ? 'muted' : 'foreground'}
      >
        {String(day.getDate())}
      </WidgetText>
    </View>
  );
}
