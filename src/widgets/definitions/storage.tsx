import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { Icon } from '../../components/Icon';
import { getPrimaryVolume } from '../../domain/files/volumes';
import type { StorageVolume } from '../../services/files/fileSystem';
import { FigureLayout } from '../components/FigureLayout';
import { PendingCard } from '../components/states';
import { useRouteOpener } from '../context';
import { Ring } from '../graphics/Ring';
import { MINUTE_MS, useWidgetQuery } from '../refresh/hooks';
import type { WidgetQuery } from '../refresh/queryCache';
import type { WidgetDefinition } from '../types';

const NEARLY_FULL_FRACTION = 0.9;

const QUERY: WidgetQuery<StorageVolume> = {
  key: 'storage',
  intervalMs: MINUTE_MS,
  loadData: ({ services }) => getPrimaryVolume(services.fileSystem),
};

function StorageWidget(): ReactElement {
  const t = useTranslator('widgets');
  const { formatFileSize } = useFormatter();
  const openCleaner = useRouteOpener({ name: 'Cleaner' });
  const query = useWidgetQuery(QUERY);
  if (!query.data) return <PendingCard {...query} />;

  const { freeBytes, totalBytes } = query.data;
  const usedFraction = 1 - freeBytes / totalBytes;
  return (
    <FigureLayout
      title={t('storage.title')}
      value={formatFileSize(freeBytes)}
      caption={t('ofTotal', { total: formatFileSize(totalBytes) })}
      renderGraphic={size => (
        <Ring size={size} progress={usedFraction} gradient={usedFraction >= NEARLY_FULL_FRACTION ? 'red' : 'blue'}>
          <Icon icon={HardDrive} size={size * 0.34} />
        </Ring>
      )}
      onPress={openCleaner}
    />
  );
}

export const storage: WidgetDefinition = { icon: HardDrive, color: 'primary', Content: StorageWidget };
