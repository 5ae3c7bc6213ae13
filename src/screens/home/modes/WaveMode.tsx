import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAssistantEntry } from '../../../components/hooks/useAssistantEntry';
import { RibbonButton } from '../../../components/orb/Ribbon';
import type { Frame } from '../../../domain/layout/geometry';
import { getFrameStyle } from '../frameStyle';
import { ClockCaption, DisplayText, useClockText } from './Clock';
import { DrawerButton, KeyboardButton } from './ModeButtons';
import type { ModeProps } from './modeProps';
import { HINT_HEIGHT, RotatingHint } from './RotatingHint';

function WaveHeader({ frame, onOpenDrawer }: { frame: Frame; onOpenDrawer: () => void }): ReactElement {
  const { time, weekday, monthAndDay } = useClockText();
  return (
    <View className="flex-row items-center gap-2 pl-6 pr-4" style={getFrameStyle(frame)}>
      <View className="flex-1">
        <DisplayText weight="semibold" size={Math.min(60, (frame.height - 24) * 0.76)}>
          {time}
        </DisplayText>
        <ClockCaption>{`${weekday}, ${monthAndDay}`}</ClockCaption>
      </View>
      <KeyboardButton />
      <DrawerButton onPress={onOpenDrawer} />
    </View>
  );
}

export function WaveMode({
  geometry: { clockFrame, assistantFrame },
  isPaused,
  onOpenDrawer,
}: ModeProps): ReactElement {
  const { openVoice } = useAssistantEntry();
  return (
    <>
      <WaveHeader frame={clockFrame} onOpenDrawer={onOpenDrawer} />
      <View className="items-center" style={getFrameStyle(assistantFrame)}>
        <RibbonButton
          width={assistantFrame.width}
          height={Math.round(assistantFrame.height - HINT_HEIGHT)}
          isPaused={isPaused}
          onPress={openVoice}
        />
        <RotatingHint isPaused={isPaused} />
      </View>
    </>
  );
}
