import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { CalculationBody } from '../../../components/cards/bodies/CalculationBody';
import { FileIcon } from '../../../components/FileIcon';
import { HighlightedText } from '../../../components/HighlightedText';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useAssistantEntry } from '../../../components/hooks/useAssistantEntry';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { ListRow, ListSection } from '../../../components/List';
import { Text } from '../../../components/Text';
import type { FileMatch } from '../../../domain/files/fileSearchIndex';
import { getFileName, getParentPath, getRelativePath } from '../../../domain/files/paths';
import type { NameMatch } from '../../../domain/names/nameIndex';
import type { InstalledApp } from '../../../services/apps/apps';
import { useCalculation } from '../hooks/useCalculation';
import { useFileMatches } from '../hooks/useFileMatches';
import { AppCell, type OpenMenu } from './AppRow';

const FileRow = memo(function FileRow({ file: { path, size }, highlightRanges }: FileMatch): ReactElement {
  const navigation = useAppNavigation();
  const { formatFileSize } = useFormatter();
  const name = getFileName(path);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Viewer', { path })}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-60"
    >
      <FileIcon fileName={name} />
      <View className="flex-1">
        <HighlightedText text={name} ranges={highlightRanges} weight="medium" numberOfLines={1} />
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {[getRelativePath(getParentPath(path)), formatFileSize(size)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Pressable>
  );
});

function FileResults({ query }: { query: string }): ReactElement | null {
  const t = useTranslator('drawer');
  const matches = useFileMatches(query);
  if (matches.length === 0) return null;
  return (
    <ListSection title={t('files')}>
      {matches.map(match => (
        <FileRow key={match.file.path} {...match} />
      ))}
    </ListSection>
  );
}

interface SearchResultsProps {
  query: string;
  matches: NameMatch<InstalledApp>[];
  onOpenMenu: OpenMenu;
}

export function SearchResults({ query, matches, onOpenMenu }: SearchResultsProps): ReactElement {
  const t = useTranslator('drawer');
  const { submitRequest } = useAssistantEntry();
  const calculation = useCalculation(query);
  return (
    <ScrollView
      testID="search-results"
      className="absolute inset-0"
      contentContainerClassName="gap-4 p-4"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      {calculation && (
        <View testID="drawer-calculation" aria-live="polite" className="rounded-card bg-card p-4">
          <CalculationBody {...calculation} />
        </View>
      )}
      {matches.length > 0 && (
        <View testID="matching-apps" className="-my-1 flex-row flex-wrap">
          {matches.map(({ item, highlightRanges }) => (
            <AppCell key={item.id} app={item} highlightRanges={highlightRanges} onOpenMenu={onOpenMenu} />
          ))}
        </View>
      )}
      <ListSection>
        <ListRow
          title={t('ask')}
          subtitle={query}
          icon={Sparkles}
          iconColor="violet"
          onPress={() => submitRequest(query)}
        />
      </ListSection>
      <FileResults query={query} />
      {matches.length === 0 && !calculation && (
        <Text aria-live="polite" variant="footnote" tone="muted" className="text-center">
          {t('noMatches')}
        </Text>
      )}
    </ScrollView>
  );
}
