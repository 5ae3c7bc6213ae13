import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { SectionHeading } from '../../../components/List';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { SearchField } from '../../../components/TextField';
import { isRelationFact } from '../../../domain/memory/recall';
import { foldText } from '../../../domain/text';
import type { MemoryFact } from '../../../store/memory/slice';
import { FactRow } from './FactRow';

export function FactList({ facts, onEdit }: { facts: MemoryFact[]; onEdit: (fact: MemoryFact) => void }): ReactElement {
  const t = useTranslator('memory');
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query.trim());
  const matches = facts.filter(({ key, value }) => foldText(`${key} ${value}`).includes(foldedQuery));
  const people = matches.filter(isRelationFact);

  return (
    <>
      <View className="px-4 pb-1 pt-4">
        <SearchField label={t('searchLabel')} value={query} onChangeText={setQuery} />
      </View>
      {matches.length === 0 ? (
        <EmptyState
          icon={Search}
          iconColor="graphite"
          title={t('noResultsTitle')}
          message={t('noResultsMessage', { query })}
        />
      ) : (
        <FlashList
          data={[...people, ...matches.filter(fact => !isRelationFact(fact))]}
          keyExtractor={fact => fact.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 96 }}
          renderItem={({ item: fact, index }) => (
            <View className="pt-2">
              {(index === 0 || index === people.length) && (
                <View className="py-2">
                  <SectionHeading title={t(index < people.length ? 'peopleHeading' : 'detailsHeading')} />
                </View>
              )}
              <FactRow fact={fact} onEdit={() => onEdit(fact)} />
            </View>
          )}
          ListFooterComponent={
            <Text variant="caption" tone="muted" className="px-1 pt-3">
              {t('footer')}
            </Text>
          }
        />
      )}
    </>
  );
}
