import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { FREE_DAILY_TURN_LIMIT } from '../../../contracts/limits';
import type { PaidPlan } from '../../../contracts/purchases';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useServices } from '../../components/hooks/useRuntime';
import { ListRow, ListSection } from '../../components/List';
import { Screen } from '../../components/Screen';
import { LoadingState } from '../../components/States';
import { selectAccount } from '../../store/account/slice';
import { selectUnfinishedStatus } from '../../store/purchases/slice';
import { StatusCard } from '../account/components/StatusCard';
import { useAccountRefresh } from '../account/hooks/useAccountRefresh';
import { Benefits } from './components/Benefits';
import { LapseNotice } from './components/LapseNotice';
import { PlanPicker } from './components/PlanPicker';
import { PurchaseFooter } from './components/PurchaseFooter';
import { RestorePurchasesRow } from './components/RestorePurchasesRow';
import { usePlanOffers } from './hooks/usePlanOffers';

export function PlansScreen(): ReactElement {
  const t = useTranslator('plans');
  const tAccount = useTranslator('account');
  const tCommon = useTranslator('common');
  const navigation = useAppNavigation();
  const { purchases: store } = useServices();
  const email = useSelector(selectAccount)?.email;
  const unfinishedStatus = useSelector(selectUnfinishedStatus);
  const offers = usePlanOffers();
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>('yearly');
  const selectedOffer = offers.data?.find(offer => offer.plan === selectedPlan) ?? offers.data?.[0];
  useAccountRefresh();

  function renderOffers(): ReactElement {
    if (!store)
      return (
        <StatusCard icon={Store} color="graphite" title={t('unavailableTitle')} message={t('unavailableMessage')} />
      );
    if (unfinishedStatus) {
      return (
        <StatusCard
          icon={Hourglass}
          color="warning"
          title={t(`outcomes.${unfinishedStatus}`)}
          message={t(`unfinished.${unfinishedStatus}`)}
        />
      );
    }
    if (offers.data && selectedOffer)
      return <PlanPicker offers={offers.data} selectedPlan={selectedOffer.plan} onSelect={setSelectedPlan} />;
    if (offers.isFetching) return <LoadingState />;
    return (
      <StatusCard icon={WifiOff} color="warning" title={t('loadFailedTitle')} message={t('loadFailedMessage')}>
        <Button label={tCommon('retry')} variant="secondary" onPress={() => void offers.refetch()} />
      </StatusCard>
    );
  }

  return (
    <Screen
      title={t('title')}
      isScrollable
      footer={store && selectedOffer && !unfinishedStatus && <PurchaseFooter store={store} offer={selectedOffer} />}
    >
      <LapseNotice />
      <Benefits />
      {renderOffers()}
      <ListSection footer={t('freeNote', { count: FREE_DAILY_TURN_LIMIT })}>
        <ListRow
          icon={UserRound}
          title={tAccount(email ? 'title' : 'signIn')}
          subtitle={email ?? t('alreadyPremium')}
          onPress={() => navigation.navigate(email ? 'Account' : 'SignIn')}
        />
        {store && email ? <RestorePurchasesRow store={store} /> : null}
      </ListSection>
    </Screen>
  );
}
