import CircleDot from 'lucide-react-native/icons/circle-dot';
import MicOff from 'lucide-react-native/icons/mic-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../../components/Chip';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useNow } from '../../../components/hooks/useNow';
import type { PermissionState } from '../../../components/hooks/usePermission';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { Text } from '../../../components/Text';
import { formatCountdown } from '../../../domain/schedule/item';
import type { CameraMode } from '../../../services/storage/camera';
import { publishPendingCaptures } from '../../../store/camera/sagas';
import { selectUnsavedCaptureCount } from '../../../store/camera/slice';
import type { ShutterState } from '../hooks/useShutter';

function RecordingChip({ startedAt }: { startedAt: number }): ReactElement {
  const seconds = Math.max(0, Math.floor((useNow(250) - startedAt) / 1000));
  return <Chip icon={CircleDot} iconColor="danger" label={formatCountdown(seconds)} />;
}

export function StatusChips({
  mode,
  shutter,
  microphone,
}: {
  mode: CameraMode;
  shutter: ShutterState;
  microphone: PermissionState;
}): ReactElement {
  const t = useTranslator('camera');
  const { runSaga } = useRuntime();
  const unsavedCount = useSelector(selectUnsavedCaptureCount);
  const isIdle = shutter.phase === 'idle';
  return (
    <View className="absolute top-3 max-w-full items-center gap-1 self-center">
      {shutter.phase === 'recording' && <RecordingChip startedAt={shutter.startedAt} />}
      {shutter.phase === 'countdown' && (
        <View className="h-20 w-20 items-center justify-center rounded-full bg-control">
          <Text variant="result" aria-live="polite">
            {shutter.remainingSeconds}
          </Text>
        </View>
      )}
      {isIdle && mode === 'document' && <Chip icon={ScanLine} label={t('documentHint')} />}
      {isIdle && mode === 'video' && microphone.isGranted === false && (
        <Chip icon={MicOff} iconColor="caution" label={t('silentVideo')} onPress={microphone.requestAccess} />
      )}
      {isIdle && unsavedCount > 0 && (
        <Chip
          icon={TriangleAlert}
          iconColor="caution"
          label={t('unsaved', { count: unsavedCount })}
          onPress={() => runSaga(publishPendingCaptures)}
        />
      )}
    </View>
  );
}
