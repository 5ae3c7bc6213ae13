import Download from 'lucide-react-native/icons/download';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useFileQuery } from '../../../components/files/useFileQuery';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { IconBadge } from '../../../components/Icon';
import { ListRow, ListSection, SectionHeading } from '../../../components/List';
import { Text } from '../../../components/Text';
import { pickAndOpenDocument } from '../../../store/documents/sagas';
import {
  COLLECTIONS,
  listVolumes,
  measureCollections,
  type FileLocation,
  type ListedEntry,
} from '../../../store/fileManager/listings';
import { COLLECTION_BADGES } from '../collectionBadges';
import { BrowserRow, type EntryHandlers } from '../components/EntryViews';
import { VolumeCard } from '../components/VolumeCard';

interface OverviewProps {
  recentEntries?: ListedEntry[];
  handlers: EntryHandlers;
  onOpenLocation: (location: FileLocation) => void;
}

function CollectionGrid({ onOpenLocation }: Pick<OverviewProps, 'onOpenLocation'>): ReactElement {
  const t = useTranslator('files');
  const { formatFileSize } = useFormatter();
  const sizes = useFileQuery(measureCollections, undefined).result?.data;
  return (
    <View className="gap-1">
      <SectionHeading title={t('categories')} />
      <View className="-mx-1 flex-row flex-wrap">
        {COLLECTIONS.map((collection, index) => (
          <View key={collection} className="w-[33.33%] p-1">
            <Pressable
              role="button"
              onPress={() => onOpenLocation({ type: 'collection', collection })}
              className="grow items-center rounded-card bg-card px-1 py-3 active:opacity-70"
            >
              <IconBadge {...COLLECTION_BADGES[collection]} size={36} />
              <Text variant="footnote" weight="semibold" numberOfLines={1} className="mt-2">
                {t(`collection.${collection}`)}
              </Text>
              <Text variant="caption" tone="muted">
                {sizes?.[index] ? formatFileSize(sizes[index].size) : '…'}
              </Text>
            </Pressable>
          </View>
        ))}
      </View>
    </View>
  );
}

export function Overview({ recentEntries = [], handlers, onOpenLocation }: OverviewProps): ReactElement {
  const t = useTranslator('files');
  const { runSaga, services } = useRuntime();
  const volumes = useFileQuery(listVolumes, undefined).result?.data;
  const openDirectory = (path: string): void => onOpenLocation({ type: 'directory', path });
  return (
    <ScrollView contentContainerClassName="gap-4 p-4">
      {volumes?.map(volume => (
        <VolumeCard key={volume.rootPath} volume={volume} onPress={() => openDirectory(volume.rootPath)} />
      ))}
      <CollectionGrid onOpenLocation={onOpenLocation} />
      <ListSection>
        <ListRow
          title={t('downloads')}
          icon={Download}
          onPress={() => openDirectory(`${services.fileSystem.getDirectories().storageRoot}/Download`)}
        />
        <ListRow
          title={t('pickDocument')}
          icon={FileSearch}
          iconColor="graphite"
          onPress={() => runSaga(pickAndOpenDocument)}
        />
      </ListSection>
      {recentEntries.length > 0 && (
        <ListSection title={t('collection.recent')}>
          {recentEntries.map(entry => (
            <BrowserRow key={entry.path} {...handlers} entry={entry} showsParent />
          ))}
          <ListRow title={t('seeAll')} onPress={() => onOpenLocation({ type: 'recent' })} />
        </ListSection>
      )}
    </ScrollView>
  );
}
