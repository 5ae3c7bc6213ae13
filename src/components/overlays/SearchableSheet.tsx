import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createNameIndex } from '../../domain/names/nameIndex';
import { useTranslator } from '../hooks/useLocalization';
import { CheckRow } from '../List';
import { EmptyState } from '../States';
import { SearchField } from '../TextField';
import { Sheet } from './Sheet';

export interface SearchableOption {
  value: string;
  label: string;
  /** A code or symbol. It is displayed and searched. */
  abbreviation: string;
}

interface SearchableSheetProps {
  title: string;
  options: readonly SearchableOption[];
  selectedValue: string;
  onSelect: (value: string) => void;
  /** Called on cancel, and before `onSelect`. */
  onClose: () => void;
}

/** Selects one of more options than a picker can show. */
export function SearchableSheet({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: SearchableSheetProps): ReactElement {
  const t = useTranslator('converter');
  const tCommon = useTranslator('common');
  const [query, setQuery] = useState('');
  const index = useMemo(() => createNameIndex(options, option => `${option.abbreviation} ${option.label}`), [options]);
  const matches =
    query.trim() === '' ? options : index.search(query, { isPrefixSearch: true }).map(match => match.item);
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <View className="px-4 pb-2">
        <SearchField label={tCommon('search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={option => option.value}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 8 }}
        ListEmptyComponent={
          <EmptyState icon={Search} iconColor="graphite" title={t('noMatchesTitle')} message={t('noMatchesMessage')} />
        }
        renderItem={({ item: option }) => (
          <CheckRow
            title={option.label}
            subtitle={option.abbreviation}
            isChecked={option.value === selectedValue}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}
