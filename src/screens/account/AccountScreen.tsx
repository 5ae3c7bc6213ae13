import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { PersistedGate } from '../../components/Gates';
import { useAppNavigation } from '../../components/hooks/useAppNavigation';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { selectAccount } from '../../store/account/slice';
import { backupSettingsBinding } from '../../store/backup/slice';
import { LapseNotice } from '../premium/components/LapseNotice';
import { useAccountRefresh } from './hooks/useAccountRefresh';
import { BackupSection } from './sections/BackupSection';
import { DataSection } from './sections/DataSection';
import { PlanSection } from './sections/PlanSection';

export function AccountScreen(): ReactElement {
  const t = useTranslator('account');
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  const account = useSelector(selectAccount);
  const email = account?.email;
  useAccountRefresh();
  useEffect(() => {
    if (!email) navigation.popTo('Premium');
  }, [email, navigation]);

  if (!account || !email) return <Screen title={t('title')}>{null}</Screen>;
  const { plan, planExpiresAt } = account;
  return (
    <Screen title={t('title')} isScrollable>
      <View className="flex-row items-center gap-4 rounded-card bg-card p-4">
        <Avatar name={email.slice(0, email.indexOf('@'))} size={56} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
          <Text variant="footnote" weight="semibold" tone={plan === 'free' ? 'muted' : 'link'}>
            {t(`plans.${plan}`)}
          </Text>
          {plan !== 'free' && planExpiresAt !== null && (
            <Text variant="caption" tone="muted">
              {t('activeUntil', { date: formatDate(planExpiresAt, { dateStyle: 'long' }) })}
            </Text>
          )}
        </View>
      </View>
      {plan === 'free' ? (
        <LapseNotice />
      ) : (
        <PersistedGate binding={backupSettingsBinding}>
          <BackupSection account={account} />
          <PlanSection plan={plan} />
        </PersistedGate>
      )}
      <DataSection />
    </Screen>
  );
}
