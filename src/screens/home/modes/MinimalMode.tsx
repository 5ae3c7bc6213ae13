import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAssistantEntry } from '../../../components/hooks/useAssistantEntry';
import { OrbButton } from '../../../components/orb/Orb';
import type { Frame } from '../../../domain/layout/geometry';
import { getFrameStyle } from '../frameStyle';
import { ClockCaption, DisplayText, useClockText } from './Clock';
import { DrawerButton, KeyboardButton } from './ModeButtons';
import type { ModeProps } from './modeProps';

function StackedClock({ frame }: { frame: Frame }): ReactElement {
  const { time, hour, minute, weekday, monthAndDay } = useClockText();
  const size = Math.min(116, frame.height * 0.46);
  return (
    <View className="justify-center px-6" style={getFrameStyle(frame)}>
      <View className="flex-row items-end justify-between gap-3">
        <View accessible role="img" aria-label={time}>
          <View style={{ marginBottom: -0.2 * size }}>
            <DisplayText weight="bold" size={size}>
              {hour.padStart(2, '0')}
            </DisplayText>
          </View>
          <DisplayText size={size}>{minute}</DisplayText>
        </View>
        <View className="shrink items-end" style={{ paddingBottom: 0.12 * size }}>
          <ClockCaption variant="headline">{weekday}</ClockCaption>
          <ClockCaption tone="muted">{monthAndDay}</ClockCaption>
        </View>
      </View>
    </View>
  );
}

export function MinimalMode({
  geometry: { clockFrame, assistantFrame },
  isPaused,
  onOpenDrawer,
}: ModeProps): ReactElement {
  const { openVoice } = useAssistantEntry();
  return (
    <>
      <StackedClock frame={clockFrame} />
      <View className="flex-row items-center justify-between px-2.5" style={getFrameStyle(assistantFrame)}>
        <DrawerButton isBare onPress={onOpenDrawer} />
        <OrbButton size={48} isPaused={isPaused} onPress={openVoice} />
        <KeyboardButton isBare />
      </View>
    </>
  );
}
