import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useNow } from '../../../components/hooks/useNow';
import { usePersisted } from '../../../components/hooks/usePersisted';
import { useSelectorWith } from '../../../components/hooks/useSelectorWith';
import { ListRow, ListSection } from '../../../components/List';
import { accountBinding, selectIsPremium } from '../../../store/account/slice';

export function AccountSection(): ReactElement {
  const t = useTranslator('settings');
  const navigation = useAppNavigation();
  usePersisted(accountBinding);
  const isPremium = useSelectorWith(selectIsPremium, useNow());
  return (
    <ListSection title={t('section.account')}>
      <ListRow
        title={t('premium.title')}
        subtitle={t('premium.detail')}
        value={isPremium ? t('premium.active') : undefined}
        icon={Sparkles}
        iconColor="violet"
        onPress={() => navigation.navigate('Premium')}
      />
    </ListSection>
  );
}
