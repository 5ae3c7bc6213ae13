import { millisecondsInDay } from 'date-fns/constants';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { BACKUP_RETENTION_DAYS } from '../../../../contracts/limits';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { selectAccount } from '../../../store/account/slice';
import { StatusCard } from '../../account/components/StatusCard';

export function LapseNotice(): ReactElement | null {
  const t = useTranslator('plans');
  const { formatDate } = useFormatter();
  const account = useSelector(selectAccount);
  if (account?.plan !== 'free' || account.planExpiresAt === null) return null;
  const purgedAt = account.planExpiresAt + BACKUP_RETENTION_DAYS * millisecondsInDay;
  return (
    <StatusCard
      icon={CalendarX}
      color="warning"
      title={t('lapsedTitle', { date: formatDate(account.planExpiresAt, { dateStyle: 'long' }) })}
      message={
        account.lastBackupAt === null
          ? t('lapsedWithoutBackup')
          : t('lapsedBackup', { date: formatDate(purgedAt, { dateStyle: 'long' }) })
      }
    />
  );
}
