import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { ListSection } from '../../../components/List';
import { endSession } from '../../../store/account/sagas';
import { deleteCloudData } from '../../../store/backup/sagas';
import { ConfirmedRequestRow } from '../components/ConfirmedRequestRow';

export function DataSection(): ReactElement {
  const t = useTranslator('account');
  const tBackup = useTranslator('backup');
  return (
    <ListSection>
      <ConfirmedRequestRow
        icon={LogOut}
        title={t('signOut')}
        question={t('signOutTitle')}
        explanation={t('signOutMessage')}
        successText={t('signedOut')}
        sendRequest={() => endSession('signOut')}
      />
      <ConfirmedRequestRow
        isDeletion
        icon={CloudOff}
        title={tBackup('deleteCloudData')}
        question={tBackup('deleteTitle')}
        explanation={tBackup('deleteMessage')}
        successText={tBackup('deleted')}
        sendRequest={deleteCloudData}
      />
      <ConfirmedRequestRow
        isDeletion
        icon={UserRoundX}
        title={t('deleteAccount')}
        question={t('deleteAccountTitle')}
        explanation={t('deleteAccountMessage')}
        successText={t('accountDeleted')}
        sendRequest={() => endSession('deleteAccount')}
      />
    </ListSection>
  );
}
