import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Leaf from 'lucide-react-native/icons/leaf';
import Speech from 'lucide-react-native/icons/speech';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useRuntime } from '../../components/hooks/useRuntime';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../components/theme/theme';
import type { Services } from '../../services';
import { runDeviceAction } from '../../store/layout/deviceAction';
import { selectSettings, settingsChanged } from '../../store/settings/slice';
import { TileLayout, type Tile } from '../components/TileLayout';
import { useWidgetQuery } from '../refresh/hooks';
import { createControlQuery } from '../refresh/queries';
import type { WidgetDefinition } from '../types';

const FLASHLIGHT_QUERY = createControlQuery('flashlight', service => service.getFlashlight());
const VOLUME_QUERY = createControlQuery('volume', service => service.getVolume('media'));
const AUDIBLE_LEVEL = 30;
/** Fits the longest caption. */
const CAPTION_WIDTH = 55;

async function setMediaMuted({ deviceControls }: Services, isMuted: boolean): Promise<void> {
  await deviceControls.setMuted('media', isMuted);
  // Unmuting restores the previous level, which can be 0.
  if (!isMuted && (await deviceControls.getVolume('media')).level === 0)
    await deviceControls.setVolume('media', AUDIBLE_LEVEL);
}

function QuickToggles(): ReactElement {
  const t = useTranslator('widgets');
  const dispatch = useDispatch();
  const { runSaga } = useRuntime();
  const { colors } = useTheme();
  const { batterySaver, readAloud } = useSelector(selectSettings);
  const flashlight = useWidgetQuery(FLASHLIGHT_QUERY).data;
  const isMuted = useWidgetQuery(VOLUME_QUERY).data?.level === 0;
  const createHandler = (action: (services: Services) => Promise<void>) => () =>
    runSaga(runDeviceAction, 'apply a quick toggle', action);

  /** A tile without `isChecked` opens a page of the system settings. */
  function createTile(
    key: 'saver' | 'flashlight' | 'mute' | 'readAloud' | 'wifi' | 'bluetooth',
    icon: LucideIcon,
    onPress: () => void,
    isChecked?: boolean,
  ): Tile {
    const renderGraphic = (size: number): ReactElement => (
      <View
        className="items-center justify-center rounded-full"
        style={{ width: size, height: size, backgroundColor: isChecked ? colors.primary : colors.control }}
      >
        <Icon icon={icon} size={size * 0.46} />
      </View>
    );
    return {
      key,
      caption: t(`quickToggles.caption.${key}`),
      label: t(`quickToggles.label.${key}`),
      isChecked,
      renderGraphic,
      onPress,
    };
  }

  const tiles = [
    createTile('saver', Leaf, () => dispatch(settingsChanged({ batterySaver: !batterySaver })), batterySaver),
    createTile(
      'flashlight',
      Flashlight,
      createHandler(({ deviceControls }) => deviceControls.setFlashlight(flashlight !== 'on')),
      flashlight === 'on',
    ),
    createTile(
      'mute',
      VolumeX,
      createHandler(services => setMediaMuted(services, !isMuted)),
      isMuted,
    ),
    createTile('readAloud', Speech, () => dispatch(settingsChanged({ readAloud: !readAloud })), readAloud),
    createTile(
      'wifi',
      Wifi,
      createHandler(({ system }) => system.openSettingsPage('wifi')),
    ),
    createTile(
      'bluetooth',
      Bluetooth,
      createHandler(({ system }) => system.openSettingsPage('bluetooth')),
    ),
  ];
  return (
    <TileLayout
      captionWidth={CAPTION_WIDTH}
      tiles={tiles.filter(({ key }) => key !== 'flashlight' || flashlight !== 'missing')}
    />
  );
}

export const quickToggles: WidgetDefinition = { icon: ToggleRight, color: 'primary', Content: QuickToggles };
