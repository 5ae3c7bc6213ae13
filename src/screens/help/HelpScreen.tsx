import { FlashList } from '@shopify/flash-list';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { textSubmitted } from '../../assistant/slice';
import { Button } from '../../components/Button';
import { useTranslator } from '../../components/hooks/useLocalization';
import { Icon, IconBadge } from '../../components/Icon';
import { ListRow, ListSection } from '../../components/List';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { navigationRequested } from '../../store/navigation/routes';
import { selectLanguage } from '../../store/settings/slice';
import { DOMAIN_STYLES } from './domainStyles';
import { filterHelpSections, listHelpSections, type HelpSection } from './helpSections';

function SectionCard({ section, onSubmit }: { section: HelpSection; onSubmit: (text: string) => void }): ReactElement {
  return (
    <View className="gap-2.5 px-4 pt-5">
      <View className="flex-row items-center gap-3 px-1">
        <IconBadge {...DOMAIN_STYLES[section.domainName]} size={36} />
        <View className="flex-1">
          <Text role="heading" weight="semibold">
            {section.title}
          </Text>
          <Text variant="caption" tone="muted">
            {section.description}
          </Text>
        </View>
      </View>
      <ListSection>
        {section.examples.map(example => (
          <ListRow
            key={example}
            title={example.replaceAll("'", '’')}
            trailing={<Icon icon={ArrowUpRight} color="link" size={18} />}
            onPress={() => onSubmit(example)}
          />
        ))}
      </ListSection>
    </View>
  );
}

export function HelpScreen(): ReactElement {
  const t = useTranslator('help');
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const [query, setQuery] = useState('');
  const sections = useMemo(() => listHelpSections(language, t), [language, t]);

  function submitText(text: string): void {
    dispatch(navigationRequested({ name: 'Chat' }));
    dispatch(textSubmitted(text));
  }

  return (
    <Screen title={t('title')}>
      <View className="px-4 pb-1 pt-4">
        <SearchField label={t('searchLabel')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={filterHelpSections(sections, query)}
        keyExtractor={section => section.domainName}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 16 }}
        ListHeaderComponent={
          query === '' ? (
            <Text tone="muted" className="px-5 pt-3">
              {t('introduction')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon={Search} iconColor="graphite" title={t('noResultsTitle')} message={t('noResultsMessage')}>
            <Button label={t('askAnyway')} onPress={() => submitText(query)} />
          </EmptyState>
        }
        renderItem={({ item }) => <SectionCard section={item} onSubmit={submitText} />}
      />
    </Screen>
  );
}
