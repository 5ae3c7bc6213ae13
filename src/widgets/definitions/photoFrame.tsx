import Images from 'lucide-react-native/icons/images';
import { useId, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useRuntime } from '../../components/hooks/useRuntime';
import { useSelectorWith } from '../../components/hooks/useSelectorWith';
import { addFramePhoto } from '../../store/widgets/photoSagas';
import { selectWidgetRecord, widgetRecordsBinding } from '../../store/widgets/slice';
import { PressArea } from '../components/frame';
import { Notice } from '../components/states';
import { useRouteOpener, useWidget, useWidgetConfig } from '../context';
import { MINUTE_MS, useWidgetNow } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

function Landscape(): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={50} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor="#6A4BC4" />
          <Stop offset={1} stopColor="#FFAE8A" />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      <Circle cx={74} cy={27} r={9} fill="#FFE9B8" />
      <Path d="M0 40L20 24L38 40L56 31L72 42L88 32L100 40V100H0Z" fill="#553C96" />
      <Path d="M0 50Q22 38 48 47T100 44V100H0Z" fill="#30286B" />
      <Path d="M0 86Q30 74 58 84T100 80V100H0Z" fill="#1D1A4A" />
    </Svg>
  );
}

function PhotoFrame(): ReactElement {
  const t = useTranslator('widgets');
  const { runSaga } = useRuntime();
  const { item, name } = useWidget();
  const openSettings = useRouteOpener();
  const intervalMs = useWidgetConfig('photoFrame').intervalMinutes * MINUTE_MS;
  const intervalIndex = Math.floor(useWidgetNow(intervalMs) / intervalMs);
  const [tapCount, setTapCount] = useState(0);
  const [unreadableUris, setUnreadableUris] = useState<string[]>([]);
  const { photoUris = [] } = useSelectorWith(selectWidgetRecord, item.id) ?? {};
  const uris = photoUris.filter(uri => !unreadableUris.includes(uri));
  const uri = uris[(intervalIndex + tapCount) % uris.length];
  if (!uri) {
    const addPhoto = (): void => void runSaga(addFramePhoto, item.id);
    return (
      <Notice
        backdrop={<Landscape />}
        actionLabel={t('photoFrame.add')}
        onPress={photoUris.length > 0 ? openSettings : addPhoto}
      />
    );
  }
  return (
    <PressArea
      label={uris.length > 1 ? t('photoFrame.next') : name}
      onPress={uris.length > 1 ? () => setTapCount(tapCount + 1) : openSettings}
      className="flex-1 overflow-hidden rounded-widget bg-card"
    >
      <Image
        aria-hidden
        source={{ uri }}
        resizeMode="cover"
        resizeMethod="resize"
        onError={() => setUnreadableUris([...unreadableUris, uri])}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 rounded-widget border border-separator" />
    </PressArea>
  );
}

export const photoFrame: WidgetDefinition = {
  icon: Images,
  color: 'pink',
  binding: widgetRecordsBinding,
  Content: PhotoFrame,
};
