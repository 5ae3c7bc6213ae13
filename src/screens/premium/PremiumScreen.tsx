import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { useTranslator } from '../../components/hooks/useLocalization';
import { usePersisted } from '../../components/hooks/usePersisted';
import { Screen } from '../../components/Screen';
import { LoadingState } from '../../components/States';
import { accountBinding, selectPlan } from '../../store/account/slice';
import { AccountScreen } from '../account/AccountScreen';
import { PlansScreen } from './PlansScreen';

/** The plans for a free user, and the account for a premium one. */
export function PremiumScreen(): ReactElement {
  const t = useTranslator('plans');
  const loadStatus = usePersisted(accountBinding);
  const plan = useSelector(selectPlan);
  if (loadStatus === 'loading') {
    return (
      <Screen title={t('title')}>
        <LoadingState />
      </Screen>
    );
  }
  return plan === 'free' ? <PlansScreen /> : <AccountScreen />;
}
