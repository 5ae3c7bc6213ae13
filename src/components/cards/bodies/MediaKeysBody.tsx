import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { runDeviceAction } from '../../../store/layout/deviceAction';
import { IconButton } from '../../Button';
import { useTranslator } from '../../hooks/useLocalization';
import { useRuntime } from '../../hooks/useRuntime';

const KEYS = [
  ['previous', SkipBack],
  ['play', Play],
  ['pause', Pause],
  ['next', SkipForward],
] as const;

export function MediaKeysBody(): ReactElement {
  const t = useTranslator('deviceControls');
  const { runSaga } = useRuntime();
  return (
    <View className="flex-row gap-2">
      {KEYS.map(([key, icon]) => (
        <IconButton
          key={key}
          icon={icon}
          size={20}
          variant="secondary"
          label={t(`media.key.${key}`)}
          onPress={() =>
            runSaga(runDeviceAction, 'press a media key', ({ deviceControls }) => deviceControls.pressMediaKey(key))
          }
          className="grow"
        />
      ))}
    </View>
  );
}
