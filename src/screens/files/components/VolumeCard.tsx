import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { UsageBar } from '../../../components/files/UsageBar';
import { useFileQuery } from '../../../components/files/useFileQuery';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { sumSizes } from '../../../domain/files/entries';
import type { StorageVolume } from '../../../services/files/fileSystem';
import { measureCollections } from '../../../store/fileManager/listings';
import { COLLECTION_BADGES } from '../collectionBadges';

export function VolumeCard({ volume, onPress }: { volume: StorageVolume; onPress: () => void }): ReactElement {
  const t = useTranslator('files');
  const { formatFileSize } = useFormatter();
  const { rootPath, label, isPrimary, totalBytes, freeBytes } = volume;
  const usedBytes = totalBytes - freeBytes;
  const sizes = useFileQuery(measureCollections, rootPath).result?.data ?? [];
  const segments = sizes.map(({ collection, size }) => ({ color: COLLECTION_BADGES[collection].color, size }));
  return (
    <Pressable role="button" onPress={onPress} className="gap-2 rounded-card bg-card p-4 active:opacity-70">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={isPrimary ? Smartphone : HardDrive} color="link" size={15} />
        <Text variant="footnote" tone="link" weight="semibold" className="flex-1">
          {isPrimary ? t('internalStorage') : label}
        </Text>
        <Text variant="footnote" tone="muted">
          {t('browse')}
        </Text>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </View>
      <Text variant="title">{t('freeSpace', { size: formatFileSize(freeBytes) })}</Text>
      <UsageBar
        totalBytes={totalBytes}
        segments={[...segments, { color: 'graphite', size: usedBytes - sumSizes(sizes) }]}
      />
      <Text variant="caption" tone="muted">
        {t('usedSpace', { used: formatFileSize(usedBytes), total: formatFileSize(totalBytes) })}
      </Text>
    </Pressable>
  );
}
