import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import type { PaidPlan } from '../../../../contracts/purchases';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { Icon } from '../../../components/Icon';
import { ListRow, ListSection } from '../../../components/List';
import { openStoreUrl } from '../../../store/layout/deviceAction';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export function PlanSection({ plan }: { plan: PaidPlan }): ReactElement {
  const t = useTranslator('account');
  const navigation = useAppNavigation();
  const { runSaga, services } = useRuntime();
  return (
    <ListSection title={t('planSection')}>
      {services.purchases && plan !== 'lifetime' && (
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
        onPress={() => runSaga(openStoreUrl, SUBSCRIPTIONS_URL)}
      />
    </ListSection>
  );
}
