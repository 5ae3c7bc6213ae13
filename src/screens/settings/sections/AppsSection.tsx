import BellDot from 'lucide-react-native/icons/bell-dot';
import EyeOff from 'lucide-react-native/icons/eye-off';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { usePermission } from '../../../components/hooks/usePermission';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { ListRow, ListSection } from '../../../components/List';
import { selectHiddenApps } from '../../../store/drawer/slice';
import { selectIsHomeRoleHeld } from '../../../store/homeSetup/slice';
import { runDeviceAction } from '../../../store/layout/deviceAction';

export function AppsSection(): ReactElement {
  const t = useTranslator('settings');
  const navigation = useAppNavigation();
  const { runSaga } = useRuntime();
  const { isGranted: areDotsOn } = usePermission('notificationAccess');
  return (
    <ListSection title={t('section.apps')}>
      <ListRow
        title={t('hiddenApps.title')}
        value={String(useSelector(selectHiddenApps).length)}
        icon={EyeOff}
        iconColor="graphite"
        onPress={() => navigation.navigate('HiddenApps')}
      />
      <ListRow
        title={t('notificationDots')}
        subtitle={areDotsOn === false ? t('needsNotificationAccess') : undefined}
        value={t(areDotsOn ? 'on' : 'off')}
        icon={BellDot}
        iconColor="danger"
        onPress={() =>
          runSaga(runDeviceAction, 'open notification access', ({ permissions }) =>
            permissions.openPermissionSettings('notificationAccess'),
          )
        }
      />
      <ListRow
        title={t('homeRole.defaultApp')}
        value={useSelector(selectIsHomeRoleHeld) ? 'Nimbo' : undefined}
        icon={House}
        onPress={() => runSaga(runDeviceAction, 'open home settings', ({ homeRole }) => homeRole.openHomeSettings())}
      />
    </ListSection>
  );
}
