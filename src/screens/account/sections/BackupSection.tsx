import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import type { Account } from '../../../../contracts/account';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { usePersisted } from '../../../components/hooks/usePersisted';
import { ListRow, ListSection, SectionHeading, SwitchRow } from '../../../components/List';
import { appListBinding, selectMissingApps } from '../../../store/backup/appList';
import { automaticBackupToggled, selectIsAutomaticBackupOn } from '../../../store/backup/slice';
import { BackupCard } from '../components/BackupCard';

export function BackupSection({ account }: { account: Account }): ReactElement {
  const t = useTranslator('backup');
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatter();
  const isAutomatic = useSelector(selectIsAutomaticBackupOn);
  const missingApps = useSelector(selectMissingApps);
  usePersisted(appListBinding);
  return (
    <View className="gap-2">
      <SectionHeading title={t('title')} />
      <BackupCard account={account} />
      <ListSection footer={t('contents')}>
        <SwitchRow
          icon={RefreshCw}
          iconColor="teal"
          title={t('automatic')}
          subtitle={t('automaticHint')}
          isOn={isAutomatic}
          onChange={isOn => dispatch(automaticBackupToggled(isOn))}
        />
        <ListRow
          icon={LayoutGrid}
          iconColor="warning"
          title={t('missingApps.title')}
          subtitle={t('missingApps.hint')}
          value={missingApps.length > 0 ? formatNumber(missingApps.length) : undefined}
          onPress={() => navigation.navigate('MissingApps')}
        />
      </ListSection>
    </View>
  );
}
