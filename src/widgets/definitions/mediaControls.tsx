import type { LucideIcon } from 'lucide-react-native';
import Music from 'lucide-react-native/icons/music';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { useTranslator } from '../../components/hooks/useLocalization';
import { usePermission } from '../../components/hooks/usePermission';
import { useRuntime } from '../../components/hooks/useRuntime';
import { Icon } from '../../components/Icon';
import { ACCENTS, type ColorName } from '../../components/theme/theme';
import { clampNumber } from '../../domain/numbers';
import type { Services } from '../../services';
import type { MediaKey } from '../../services/schedule/deviceControls';
import { runDeviceAction } from '../../store/layout/deviceAction';
import { Card, PressArea, RoundButton } from '../components/frame';
import { PendingCard } from '../components/states';
import { WidgetText } from '../components/WidgetText';
import { useWidget } from '../context';
import { Drawing } from '../graphics/Drawing';
import { Glow } from '../graphics/Glow';
import { useWidgetQuery } from '../refresh/hooks';
import { createControlQuery } from '../refresh/queries';
import type { WidgetDefinition } from '../types';

const QUERY = createControlQuery('playback', service => service.getPlayback());
const GROOVE_RADII = [26, 32, 38, 44];
const SHEEN_PATH = 'M0 0L18 -45.5A49 49 0 0 1 41 -27ZM0 0L-18 45.5A49 49 0 0 1 -41 27Z';

function Disc({ size, isPlaying }: { size: number; isPlaying: boolean }): ReactElement {
  return (
    <Drawing size={size} center={<Icon icon={Music} size={size * 0.2} />}>
      <Circle r={49} fill="#090A16" stroke="#FFFFFF3D" strokeWidth={1} />
      {GROOVE_RADII.map(radius => (
        <Circle key={radius} r={radius} stroke="#FFFFFF24" strokeWidth={0.7} />
      ))}
      <Path d={SHEEN_PATH} fill="#FFFFFF1A" />
      <Circle r={19} fill={isPlaying ? ACCENTS.pink : ACCENTS.violet} />
    </Drawing>
  );
}

function MediaControls(): ReactElement {
  const t = useTranslator('widgets');
  const { runSaga } = useRuntime();
  const { width, height } = useWidget();
  const { isGranted, requestAccess } = usePermission('notificationAccess');
  const query = useWidgetQuery(QUERY);
  if (!query.data) return <PendingCard {...query} />;

  const { isPlaying, title, artist } = query.data;
  const isStacked = height >= 130 || (height >= 90 && width < 260);
  const buttonSize = isStacked ? Math.min(clampNumber(height * 0.3, 42, 64), width / 3.2) : Math.min(44, height);
  const isDiscAbove = height >= 170 && width < 240;
  const stackedDiscSize = Math.min(height - buttonSize - (isDiscAbove ? 64 : 10), width * (isDiscAbove ? 0.9 : 0.4));
  const discSize = isStacked ? stackedDiscSize : Math.min(height, 56);
  const hasLargeText = discSize > 100 && !isDiscAbove;
  const needsAccess = isGranted === false;
  const renderButton = (key: Exclude<MediaKey, 'stop'>, icon: LucideIcon, color?: ColorName): ReactElement => (
    <RoundButton
      icon={icon}
      color={color}
      isSolid
      label={t(`mediaControls.${key}`)}
      size={color ? buttonSize : buttonSize * 0.84}
      onPress={() =>
        runSaga(runDeviceAction, 'press a media key', ({ deviceControls }: Services) =>
          deviceControls.pressMediaKey(key),
        )
      }
    />
  );

  return (
    <Card
      backdrop={<Glow color={isPlaying ? 'pink' : 'violet'} />}
      className={`justify-between gap-1.5 ${isStacked ? 'flex-col' : 'flex-row'}`}
    >
      <PressArea
        onPress={needsAccess ? requestAccess : undefined}
        className={`flex-1 items-center justify-center gap-3 ${isDiscAbove ? 'flex-col' : 'flex-row'}`}
      >
        {(isDiscAbove || width >= (isStacked ? 180 : 290)) && <Disc size={discSize} isPlaying={isPlaying} />}
        <View className={isDiscAbove ? 'w-full items-center' : 'flex-1 items-start'}>
          <WidgetText
            className="max-w-full"
            size={hasLargeText ? 20 : width < 180 ? 13 : 15}
            numberOfLines={discSize > 70 && !isDiscAbove ? 2 : 1}
            weight="semibold"
          >
            {title || t(isPlaying ? 'mediaControls.playing' : 'mediaControls.idle')}
          </WidgetText>
          {(needsAccess || artist !== '') && (
            <WidgetText className="max-w-full" size={hasLargeText ? 15 : 12} tone={needsAccess ? 'link' : 'muted'}>
              {needsAccess ? t('mediaControls.showTitles') : artist}
            </WidgetText>
          )}
        </View>
      </PressArea>
      <View className="flex-row items-center justify-center" style={{ gap: isStacked ? width * 0.06 : 6 }}>
        {(isStacked || width >= 230) && renderButton('previous', SkipBack)}
        {isPlaying ? renderButton('pause', Pause, 'pink') : renderButton('play', Play, 'primary')}
        {(isStacked || width >= 180) && renderButton('next', SkipForward)}
      </View>
    </Card>
  );
}

export const mediaControls: WidgetDefinition = { icon: Music, color: 'pink', Content: MediaControls };
