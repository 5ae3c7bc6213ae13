import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useWindow } from '../../../components/hooks/useWindow';
import { Text } from '../../../components/Text';
import type { CameraMode, CameraPosition, FlashMode } from '../../../services/storage/camera';

export interface CameraOptions {
  position: CameraPosition;
  flashMode: FlashMode;
  timerSeconds: number;
  showsGrid: boolean;
}

export const DEFAULT_OPTIONS: CameraOptions = { position: 'back', flashMode: 'off', timerSeconds: 0, showsGrid: false };

const TIMER_SECONDS = [0, 3, 10];

interface OptionBarProps {
  mode: CameraMode;
  options: CameraOptions;
  hasFlash: boolean;
  onChange: (options: CameraOptions) => void;
}

function getNextValue<Value>(values: readonly Value[], value: Value): Value {
  return values[(values.indexOf(value) + 1) % values.length]!;
}

function OptionButton({
  isOn,
  badge,
  ...buttonProps
}: ComponentProps<typeof IconButton> & { isOn: boolean; badge?: string }): ReactElement {
  return (
    <View>
      <Text aria-hidden variant="caption" tone="caution" weight="bold" className="absolute bottom-1 right-0.5">
        {isOn ? badge : undefined}
      </Text>
      <IconButton {...buttonProps} color={isOn ? 'caution' : 'foreground'} />
    </View>
  );
}

export function OptionBar({ mode, options, hasFlash, onChange }: OptionBarProps): ReactElement {
  const t = useTranslator('camera');
  const tCommon = useTranslator('common');
  const { goBack } = useWindow();
  const { timerSeconds, showsGrid } = options;
  const flashModes: FlashMode[] = mode === 'video' ? ['off', 'on'] : ['off', 'auto', 'on'];
  const flashMode = flashModes.includes(options.flashMode) ? options.flashMode : 'off';
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <IconButton icon={ArrowLeft} label={tCommon('back')} onPress={goBack} />
      <View className="flex-1" />
      {hasFlash && (
        <OptionButton
          icon={flashMode === 'off' ? ZapOff : Zap}
          label={t(`flash.${flashMode}`)}
          isOn={flashMode !== 'off'}
          badge={flashMode === 'auto' ? 'A' : undefined}
          onPress={() => onChange({ ...options, flashMode: getNextValue(flashModes, flashMode) })}
        />
      )}
      <OptionButton
        icon={timerSeconds > 0 ? Timer : TimerOff}
        label={timerSeconds > 0 ? t('timerOn', { seconds: timerSeconds }) : t('timerOff')}
        isOn={timerSeconds > 0}
        badge={String(timerSeconds)}
        onPress={() => onChange({ ...options, timerSeconds: getNextValue(TIMER_SECONDS, timerSeconds) })}
      />
      <OptionButton
        icon={Grid3x3}
        label={t(showsGrid ? 'hideGrid' : 'showGrid')}
        isOn={showsGrid}
        onPress={() => onChange({ ...options, showsGrid: !showsGrid })}
      />
    </View>
  );
}
