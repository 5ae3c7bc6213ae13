import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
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
    return <Notice actionLabel={t('photoFrame.add')} onPress={photoUris.length > 0 ? openSettings : addPhoto} />;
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
