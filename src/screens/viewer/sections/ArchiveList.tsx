import { FlashList } from '@shopify/flash-list';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Folder from 'lucide-react-native/icons/folder';
import { useMemo, useState, type ReactElement } from 'react';
import type { ArchiveEntry } from '../../../../contracts/viewer';
import { FileIcon } from '../../../components/FileIcon';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useBackHandler } from '../../../components/hooks/useWindow';
import { ListRow, SectionHeading } from '../../../components/List';
import { EmptyState } from '../../../components/States';
import { listArchiveDirectory } from '../../../domain/archiveListing';
import type { DocumentLocator } from '../../../store/documents/slice';
import { CardRow } from '../components/CardRow';

/** Browses a ZIP file. An entry is inflated only when it is tapped, and only in memory. */
export function ArchiveList({ locator, entries }: { locator: DocumentLocator; entries: ArchiveEntry[] }): ReactElement {
  const t = useTranslator('viewer');
  const { formatFileSize } = useFormatter();
  const navigation = useAppNavigation();
  const [directoryNames, setDirectoryNames] = useState<string[]>([]);
  const directoryPath = directoryNames.join('');
  const items = useMemo(() => listArchiveDirectory(entries, directoryPath), [directoryPath, entries]);
  useBackHandler(directoryPath !== '', () => setDirectoryNames(directoryNames.slice(0, -1)));

  function openEntry(name: string): void {
    const entryLocator: DocumentLocator = {
      path: locator.path,
      entryPaths: [...(locator.entryPaths ?? []), directoryPath + name],
    };
    navigation.push('Viewer', entryLocator);
  }

  if (entries.length === 0)
    return (
      <EmptyState icon={FileArchive} iconColor="gold" title={t('archive.emptyTitle')} message={t('archive.empty')} />
    );
  return (
    <FlashList
      key={directoryPath}
      data={items}
      keyExtractor={item => item.name}
      contentContainerStyle={{ padding: 16 }}
      ListHeaderComponent={
        <SectionHeading title={directoryPath.slice(0, -1) || t('archive.fileCount', { count: entries.length })} />
      }
      ListHeaderComponentStyle={{ paddingBottom: 8 }}
      renderItem={({ item: { name, size, fileCount }, index }) => (
        <CardRow index={index} rowCount={items.length}>
          {name.endsWith('/') ? (
            <ListRow
              icon={Folder}
              title={name.slice(0, -1) || name}
              subtitle={`${t('archive.fileCount', { count: fileCount })} · ${formatFileSize(size)}`}
              onPress={() => setDirectoryNames([...directoryNames, name])}
            />
          ) : (
            <ListRow
              leading={<FileIcon fileName={name} />}
              title={name}
              subtitle={formatFileSize(size)}
              trailing={null}
              onPress={() => openEntry(name)}
            />
          )}
        </CardRow>
      )}
    />
  );
}
