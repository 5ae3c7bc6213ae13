import { FlashList } from '@shopify/flash-list';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useEntryText } from '../../../components/files/useEntryText';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import type { FileLocation, ListedEntry } from '../../../store/fileManager/listings';
import { BrowserRow, MediaTile, type EntryHandlers } from '../components/EntryViews';
import { useSortedEntries } from '../hooks/useSortedEntries';

const MIN_TILE_WIDTH = 104;
const GRID_PADDING = 12;
const TILE_GAP = 8;
const ROWS_ABOVE_ANCHOR = 5;

interface EntryListProps {
  location: FileLocation;
  entries: ListedEntry[];
  /** The entry that is scrolled into view at first. */
  anchorPath?: string;
  handlers: EntryHandlers;
}

function getEmptyKind(location: FileLocation): 'collection' | 'directory' | 'query' | 'search' {
  if (location.type === 'search') return location.query.trim() === '' ? 'query' : 'search';
  return location.type === 'directory' ? 'directory' : 'collection';
}

export function EntryList({ location, entries, anchorPath, handlers }: EntryListProps): ReactElement {
  const t = useTranslator('files');
  const { formatItemCount } = useEntryText();
  const { sortedEntries, extendLimit } = useSortedEntries(location, entries, anchorPath);
  const [initialIndex] = useState(
    () => sortedEntries.findIndex(entry => entry.path === anchorPath) - ROWS_ABOVE_ANCHOR,
  );
  const gridWidth = useSafeAreaFrame().width - 2 * GRID_PADDING;
  const isGrid = location.type === 'collection' && ['images', 'videos'].includes(location.collection);
  const columnCount = isGrid ? Math.max(2, Math.floor(gridWidth / MIN_TILE_WIDTH)) : 1;

  if (entries.length === 0) {
    const kind = getEmptyKind(location);
    return (
      <EmptyState
        icon={location.type === 'search' ? Search : FolderOpen}
        title={t(`empty.${kind}Title`)}
        message={t(`empty.${kind}Message`)}
      />
    );
  }
  return (
    <FlashList
      data={sortedEntries}
      onEndReached={extendLimit}
      onEndReachedThreshold={3}
      numColumns={columnCount}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      keyExtractor={entry => entry.path}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: isGrid ? GRID_PADDING : 0 }}
      renderItem={({ item: entry }) =>
        isGrid ? (
          <MediaTile {...handlers} entry={entry} size={gridWidth / columnCount - TILE_GAP} />
        ) : (
          <BrowserRow {...handlers} entry={entry} showsParent={location.type !== 'directory'} />
        )
      }
      ListFooterComponent={
        <Text variant="caption" tone="muted" className="p-4 text-center">
          {formatItemCount(entries.length)}
        </Text>
      }
    />
  );
}
