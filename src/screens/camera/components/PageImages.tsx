import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { LoadingState } from '../../../components/States';
import { Text } from '../../../components/Text';
import type { ScanPage } from '../../../store/camera/slice';
import { usePageImage } from '../hooks/usePageImage';
import { STRIP_THUMBNAIL_SIZE } from './ThumbnailStrip';

const PREVIEW_LENGTH_PX = 1100;
const THUMBNAIL_LENGTH_PX = 200;

export function PagePreview({ page }: { page: ScanPage }): ReactElement {
  const t = useTranslator('camera');
  const { data: uri, hasFailed } = usePageImage(page, PREVIEW_LENGTH_PX);
  const placeholder = hasFailed ? (
    <Text tone="muted" className="text-center">
      {t('previewFailed')}
    </Text>
  ) : (
    <LoadingState />
  );
  return (
    <View className="mx-4 my-3 flex-1 justify-center">
      {uri === undefined ? (
        placeholder
      ) : (
        <Image testID="page-preview" source={{ uri }} resizeMode="contain" fadeDuration={0} style={{ flex: 1 }} />
      )}
    </View>
  );
}

export function PageThumbnail({ page }: { page: ScanPage }): ReactElement {
  const uri = usePageImage(page, THUMBNAIL_LENGTH_PX).data;
  const square = { width: STRIP_THUMBNAIL_SIZE, height: STRIP_THUMBNAIL_SIZE };
  return (
    <View className="overflow-hidden rounded-xl bg-control" style={square}>
      {uri !== undefined && <Image source={{ uri }} style={square} />}
    </View>
  );
}
