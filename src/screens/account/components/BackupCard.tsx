import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import type { Account } from '../../../../contracts/account';
import { Button } from '../../../components/Button';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useNow } from '../../../components/hooks/useNow';
import { useSagaMutation } from '../../../components/hooks/useSagaMutation';
import { Dialog } from '../../../components/overlays/Dialog';
import { Text } from '../../../components/Text';
import { runBackup, runRestore } from '../../../store/backup/sagas';
import {
  selectBackupConflict,
  selectBackupFailure,
  selectBackupOperation,
  selectBackupStatus,
} from '../../../store/backup/slice';
import { selectIsOnline } from '../../../store/device/slice';
import { toastShown } from '../../../store/toasts/slice';
import { BackupProgress } from './BackupProgress';
import { StatusCard } from './StatusCard';

const BADGES = {
  saved: { icon: CloudCheck, color: 'success' },
  empty: { icon: CloudOff, color: 'graphite' },
  existingBackup: { icon: CloudDownload, color: 'primary' },
  otherAccount: { icon: CloudOff, color: 'warning' },
  failed: { icon: CloudAlert, color: 'warning' },
} as const;

export function BackupCard({ account: { email, lastBackupAt } }: { account: Account }): ReactElement {
  const t = useTranslator('backup');
  const tAccount = useTranslator('account');
  const dispatch = useDispatch();
  const { formatDayAndTime } = useFormatter();
  const now = useNow();
  const isOnline = useSelector(selectIsOnline);
  const operation = useSelector(selectBackupOperation);
  const failure = useSelector(selectBackupFailure);
  const conflict = useSelector(selectBackupConflict);
  const hasBackup = Boolean(useSelector(selectBackupStatus)?.recordCount) || lastBackupAt !== null;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const backup = useSagaMutation(runBackup, {
    onSuccess(outcome) {
      if (outcome === 'completed') dispatch(toastShown({ text: t('backedUp') }));
      setIsDialogOpen(outcome === 'conflict');
    },
  });
  const restore = useSagaMutation(runRestore, {
    onSuccess(outcome) {
      if (outcome === 'completed') dispatch(toastShown({ text: t('restored') }));
    },
  });

  if (operation) return <BackupProgress operation={operation} />;
  const state = conflict ?? (lastBackupAt === null ? 'empty' : 'saved');
  const isRestoreSuggested = conflict === 'existingBackup' || failure?.startsWith('restore');
  return (
    <StatusCard
      {...BADGES[failure ? 'failed' : state]}
      title={t(`states.${state}`)}
      message={
        lastBackupAt === null
          ? t('neverBackedUp')
          : t('lastBackup', { time: formatDayAndTime(Math.min(lastBackupAt, now), now) })
      }
    >
      {conflict && (
        <Text variant="footnote" tone="muted">
          {t(`conflicts.${conflict}`)}
        </Text>
      )}
      {(failure || !isOnline) && (
        <Text role="alert" variant="footnote" tone="caution">
          {failure && isOnline ? t(`failures.${failure}`) : tAccount('errors.offline')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('backUpNow')}
          variant={isRestoreSuggested ? 'secondary' : 'primary'}
          isDisabled={!isOnline}
          className="grow"
          onPress={() => backup.mutate('manual')}
        />
        <Button
          label={t('restore')}
          variant={isRestoreSuggested ? 'primary' : 'secondary'}
          isDisabled={!isOnline || !hasBackup}
          className="grow"
          onPress={restore.mutate}
        />
      </View>
      {isDialogOpen && conflict && (
        <Dialog
          title={t(`confirmTitles.${conflict}`)}
          message={t(`confirmMessages.${conflict}`, { email })}
          confirmLabel={t('confirm')}
          onConfirm={() => backup.mutate('agreed')}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </StatusCard>
  );
}
