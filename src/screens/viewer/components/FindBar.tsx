import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_MATCH_COUNT } from '../../../../contracts/viewerLimits';
import { Button, IconButton } from '../../../components/Button';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useServices } from '../../../components/hooks/useRuntime';
import { useBackHandler } from '../../../components/hooks/useWindow';
import { Text } from '../../../components/Text';
import { SearchField } from '../../../components/TextField';
import type { ViewerPage } from '../hooks/useViewerPage';

const SEARCH_DELAY_MS = 200;
const MAX_QUERY_LENGTH = 200;

export function FindBar({
  page: { connection, dispatchAction, state },
  onClose,
}: {
  page: ViewerPage;
  onClose: () => void;
}): ReactElement {
  const t = useTranslator('viewer');
  const tCommon = useTranslator('common');
  const { formatNumber } = useFormatter();
  const { clock } = useServices();
  const [query, setQuery] = useState('');
  const { matchIndex = 0, matchCount = 0 } = state.search ?? {};
  const moveMatch = (step: -1 | 1): void => connection.postMessage({ type: 'moveMatch', step });

  useBackHandler(true, onClose);
  useEffect(() => {
    dispatchAction({ type: 'searchStarted' });
    return clock.scheduleTimeout(() => connection.postMessage({ type: 'findText', query }), SEARCH_DELAY_MS);
  }, [clock, connection, dispatchAction, query]);
  useEffect(() => () => connection.postMessage({ type: 'findText', query: '' }), [connection]);

  function getStatusText(): string {
    if (query.trim() === '') return '';
    if (matchCount === 0) return t(state.search ? 'find.none' : 'find.searching');
    const total = formatNumber(matchCount) + (matchCount === MAX_MATCH_COUNT ? '+' : '');
    return t('find.match', { number: formatNumber(matchIndex + 1), total });
  }

  return (
    <View className="border-t border-separator px-3 pb-2">
      <View className="flex-row items-center">
        <Text
          testID="find-status"
          aria-live="polite"
          variant="footnote"
          tone="muted"
          weight="medium"
          className="flex-1 pl-2"
        >
          {getStatusText()}
        </Text>
        <IconButton
          icon={ChevronUp}
          label={t('find.previous')}
          isDisabled={matchCount === 0}
          onPress={() => moveMatch(-1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('find.next')}
          isDisabled={matchCount === 0}
          onPress={() => moveMatch(1)}
        />
        <Button variant="plain" label={tCommon('done')} onPress={onClose} className="-mr-2" />
      </View>
      <SearchField
        autoFocus
        label={t('find.label')}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setQuery}
      />
    </View>
  );
}
