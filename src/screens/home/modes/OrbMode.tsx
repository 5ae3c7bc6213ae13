import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAssistantEntry } from '../../../components/hooks/useAssistantEntry';
import { OrbButton } from '../../../components/orb/Orb';
import { getFrameStyle } from '../frameStyle';
import { CenteredClock } from './Clock';
import { DrawerButton, KeyboardButton } from './ModeButtons';
import type { ModeProps } from './modeProps';
import { HINT_HEIGHT, RotatingHint } from './RotatingHint';

export function OrbMode({ geometry: { clockFrame, assistantFrame }, isPaused, onOpenDrawer }: ModeProps): ReactElement {
  const { openVoice } = useAssistantEntry();
  return (
    <>
      <CenteredClock frame={clockFrame} />
      <View className="items-center justify-end" style={getFrameStyle(assistantFrame)}>
        <View className="w-full flex-row items-center justify-between px-9">
          <DrawerButton onPress={onOpenDrawer} />
          <OrbButton
            size={Math.round(Math.min(128, assistantFrame.height - HINT_HEIGHT - 6))}
            isPaused={isPaused}
            onPress={openVoice}
          />
          <KeyboardButton />
        </View>
        <RotatingHint isPaused={isPaused} />
      </View>
    </>
  );
}
