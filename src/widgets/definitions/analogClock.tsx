import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { useFormatter } from '../../components/hooks/useLocalization';
import { selectIsBatterySaverOn } from '../../store/settings/slice';
import { PressArea } from '../components/frame';
import { useRouteOpener, useWidget, useWidgetConfig } from '../context';
import { ClockFace, getMinutesOfDay } from '../graphics/ClockFace';
import { MINUTE_MS, SECOND_MS, useWidgetNow } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

function AnalogClock(): ReactElement {
  const { name, cardSize } = useWidget();
  const { formatTime } = useFormatter();
  const { isLight, showsSeconds } = useWidgetConfig('analogClock');
  const hasSecondHand = !useSelector(selectIsBatterySaverOn) && showsSeconds;
  const now = useWidgetNow(hasSecondHand ? SECOND_MS : MINUTE_MS);
  return (
    <PressArea
      label={`${name}, ${formatTime(now)}`}
      onPress={useRouteOpener({ name: 'Schedule' })}
      className="flex-1 items-center justify-center"
    >
      <ClockFace
        size={Math.min(cardSize.width, cardSize.height)}
        minutes={getMinutesOfDay(now)}
        seconds={hasSecondHand ? new Date(now).getSeconds() : undefined}
        isLight={isLight}
      />
    </PressArea>
  );
}

export const analogClock: WidgetDefinition = { icon: Clock, color: 'violet', Content: AnalogClock };
