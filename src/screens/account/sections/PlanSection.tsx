import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import type { PaidPlan } from '../../../../contracts/purchases';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useServices } from '../../../components/hooks/useRuntime';
import { Icon } from '../../../components/Icon';
import { ListRow, ListSection } from '../../../components/List';
import { useStorePageOpener } from '../hooks/useStorePageOpener';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export function PlanSection({ plan }: { plan: PaidPlan }): ReactElement {
  const t = useTranslator('account');
  const navigation = useAppNavigation();
  const { purchases: store } = useServices();
  const openStorePage = useStorePageOpener();
  return (
    <ListSection title={t('planSection')}>
      {store && plan !== 'lifetime' && (
        <ListRow
          icon={Sparkles}
          iconColor="violet"
          title={t('changePlan')}
          onPress={() => navigation.navigate('Plans')}
        />
      )}
      <ListRow
        icon={CreditCard}
        title={t('manageSubscription')}
        trailing={<Icon icon={ExternalLink} color="muted" size={18} />}
        onPress={() => openStorePage(SUBSCRIPTIONS_URL)}
      />
    </ListSection>
  );
}
