import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslator } from './hooks/useLocalization';
import { SectionHeading } from './List';
import { EmptyState, LoadingState } from './States';
import { SearchField } from './TextField';

interface SearchableListProps<Item> {
  /** The locale namespace of the search label, the headings and the empty state. */
  namespace: 'conversations' | 'notes';
  /** The matches of `query`, pinned ones first. */
  items: Item[];
  query: string;
  isSearching?: boolean;
  hasFloatingButton?: boolean;
  onQueryChange: (query: string) => void;
  renderItem: (item: Item) => ReactElement;
}

/** A search field above a list with a pinned and a recent section. */
export function SearchableList<Item extends { id: string; pinned: boolean }>({
  namespace,
  items,
  query,
  isSearching,
  hasFloatingButton,
  onQueryChange,
  renderItem,
}: SearchableListProps<Item>): ReactElement {
  const t = useTranslator(namespace);
  return (
    <>
      <View className="px-4 pb-1 pt-4">
        <SearchField label={t('searchLabel')} value={query} onChangeText={onQueryChange} />
      </View>
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: hasFloatingButton ? 96 : 16 }}
        ListEmptyComponent={
          isSearching ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon={Search}
              iconColor="graphite"
              title={t('noResultsTitle')}
              message={t('noResultsMessage', { query })}
            />
          )
        }
        renderItem={({ item, index }) => (
          <View className="gap-2 px-4 pt-2">
            {item.pinned !== items[index - 1]?.pinned && (
              <View className="pt-2">
                <SectionHeading title={t(item.pinned ? 'pinnedHeading' : 'recentHeading')} />
              </View>
            )}
            {renderItem(item)}
          </View>
        )}
      />
    </>
  );
}
