import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Thumbnail } from '../../../components/files/Thumbnail';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { DirectoryEntry } from '../../../services/files/fileSystem';
import type { CameraCapabilities, CameraMode } from '../../../services/storage/camera';
import type { ShutterState } from '../hooks/useShutter';

const ZOOM_PRESETS = [1, 2, 5];
const MAX_PRESET_COUNT = 3;

interface ShutterButtonProps {
  mode: CameraMode;
  phase: ShutterState['phase'];
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ mode, phase, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const t = useTranslator('camera');
  const isStoppable = phase === 'recording' || phase === 'countdown';
  return (
    <Pressable
      role="button"
      aria-label={isStoppable ? t(phase === 'recording' ? 'stopRecording' : 'cancelTimer') : t(`shutter.${mode}`)}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-white active:opacity-60 ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <View
        className={`${isStoppable ? 'h-7 w-7 rounded-md' : 'h-[60px] w-[60px] rounded-full'} ${mode === 'video' ? 'bg-danger' : 'bg-white'}`}
      />
    </Pressable>
  );
}

export function ZoomPresets({
  zoom,
  minZoom,
  maxZoom,
  onChange,
}: CameraCapabilities & { zoom: number; onChange: (zoom: number) => void }): ReactElement {
  const { formatNumber } = useFormatter();
  const presets = [...(minZoom < 1 ? [minZoom] : []), ...ZOOM_PRESETS.filter(preset => preset <= maxZoom)].slice(
    0,
    MAX_PRESET_COUNT,
  );
  const activePreset = presets.findLast(preset => preset <= zoom);
  return (
    <View className="absolute bottom-1 flex-row gap-2 self-center">
      {presets.map(preset => (
        <Chip
          key={preset}
          label={`${formatNumber(preset === activePreset ? zoom : preset, { maximumFractionDigits: 1 })}×`}
          isSelected={preset === activePreset}
          onPress={() => onChange(preset)}
        />
      ))}
    </View>
  );
}

export function CaptureButton({ capture, onPress }: { capture: DirectoryEntry; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={useTranslator('camera')('review')}
      onPress={onPress}
      className="active:opacity-60"
    >
      <Thumbnail entry={capture} size={48} />
    </Pressable>
  );
}

export function PagesButton({ pageCount, onPress }: { pageCount: number; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={useTranslator('camera')('reviewPages', { count: pageCount })}
      onPress={onPress}
      className="min-h-12 items-center justify-center rounded-xl bg-primary active:opacity-60"
    >
      <Icon icon={Files} color="white" size={18} />
      <Text variant="caption" tone="white" weight="bold">
        {pageCount}
      </Text>
    </Pressable>
  );
}
