import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../components/Chip';
import { useAppNavigation, useRouteParams } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useRuntime } from '../../components/hooks/useRuntime';
import { useServiceQuery } from '../../components/hooks/useServiceQuery';
import { Screen } from '../../components/Screen';
import { EmptyState, ErrorState, LoadingState } from '../../components/States';
import { SearchField } from '../../components/TextField';
import { createId } from '../../domain/ids';
import { WIDGET_MARGIN } from '../../domain/layout/geometry';
import { getDefaultSize, type WidgetType } from '../../domain/widgets/catalog';
import type { Services } from '../../services';
import type { WidgetProvider } from '../../services/widgets';
import { widgetAdded } from '../../store/layout/slice';
import { addHostedWidget } from '../../store/widgets/hostedSagas';
import { selectIsBindingPending } from '../../store/widgets/slice';
import { useHomeGeometry } from '../home/hooks/useHomeGeometry';
import { PreviewRow } from './components/PreviewRow';
import {
  groupEntries,
  listEntries,
  PICKER_CATEGORIES,
  searchEntries,
  type PickerCategory,
  type PickerEntry,
} from './pickerRows';

/** These widgets show nothing of the user's until they are configured. */
const TYPES_NEEDING_SETUP: WidgetType[] = ['countdown', 'photoFrame'];

function listProviders({ widgetHost }: Services): Promise<WidgetProvider[]> {
  return widgetHost.listProviders();
}

export function WidgetPickerScreen(): ReactElement {
  const t = useTranslator('widgets');
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const { runSaga } = useRuntime();
  const { pageIndex } = useRouteParams<'WidgetPicker'>();
  const geometry = useHomeGeometry();
  const grid = useMemo(() => ({ ...geometry, gap: 2 * WIDGET_MARGIN }), [geometry]);
  const isBindingPending = useSelector(selectIsBindingPending);
  const providers = useServiceQuery(listProviders);
  const [query, setQuery] = useState('');
  const [selectedCategory, setSelectedCategory] = useState<PickerCategory>('all');
  const entries = useMemo(() => listEntries(t, providers.data ?? [], grid), [grid, providers.data, t]);
  const isSearching = query.trim() !== '';
  const rows = groupEntries(
    isSearching
      ? searchEntries(entries, query)
      : entries.filter(({ category }) => [category, 'all'].includes(selectedCategory)),
  );
  const hasAppsFailure = providers.hasFailed && (selectedCategory === 'all' || selectedCategory === 'apps');

  async function addWidget({ source }: PickerEntry): Promise<void> {
    if (isBindingPending || !navigation.isFocused()) return;
    if (typeof source !== 'string') {
      const isAdded = await runSaga(addHostedWidget, source, grid, pageIndex).toPromise();
      if (isAdded && navigation.isFocused()) navigation.goBack();
      return;
    }
    const id = createId();
    dispatch(widgetAdded({ id, ref: source, config: {}, pageIndex, ...getDefaultSize(source, grid.columnCount) }));
    if (TYPES_NEEDING_SETUP.includes(source)) navigation.replace('WidgetSettings', { itemId: id });
    else navigation.goBack();
  }

  function renderEmptyState(): ReactElement | null {
    if (hasAppsFailure) return null;
    if (!providers.data) return <LoadingState />;
    const message = t(isSearching ? 'picker.noMatchesMessage' : 'picker.noAppsMessage');
    return <EmptyState icon={Search} iconColor="graphite" title={t('picker.noMatchesTitle')} message={message} />;
  }

  return (
    <Screen title={t('picker.title')}>
      <View className="px-4 pt-3">
        <SearchField
          label={t('picker.search')}
          value={query}
          onChangeText={text => {
            setQuery(text);
            setSelectedCategory('all');
          }}
        />
      </View>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4 py-1"
        >
          {PICKER_CATEGORIES.map(category => (
            <Chip
              key={category}
              label={t(`category.${category}`)}
              isSelected={category === selectedCategory}
              onPress={() => {
                setQuery('');
                setSelectedCategory(category);
              }}
            />
          ))}
        </ScrollView>
      </View>
      <FlashList
        key={`${selectedCategory} ${isSearching}`}
        testID="picker-list"
        data={rows}
        keyExtractor={row => row.entries[0]!.key}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: row }) => <PreviewRow row={row} onSelect={entry => void addWidget(entry)} />}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          hasAppsFailure ? <ErrorState message={t('picker.appsFailure')} onRetry={providers.retryQuery} /> : null
        }
      />
    </Screen>
  );
}
