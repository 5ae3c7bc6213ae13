import Brain from 'lucide-react-native/icons/brain';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { usePersisted } from '../../../components/hooks/usePersisted';
import { ListRow } from '../../../components/List';
import { memoryBinding, selectFacts } from '../../../store/memory/slice';

export function MemoryRow(): ReactElement {
  const t = useTranslator('settings');
  const navigation = useAppNavigation();
  const isLoaded = usePersisted(memoryBinding) === 'loaded';
  const count = useSelector(selectFacts).length;
  return (
    <ListRow
      title={t('memory.title')}
      value={isLoaded ? t('memory.factCount', { count }) : undefined}
      icon={Brain}
      iconColor="pink"
      onPress={() => navigation.navigate('Memory')}
    />
  );
}
