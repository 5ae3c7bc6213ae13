import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { AppIcon } from '../../components/AppIcon';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useRuntime } from '../../components/hooks/useRuntime';
import { ListRow, ListSection } from '../../components/List';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { sortApps } from '../../domain/layout/appList';
import { unhideApp } from '../../store/drawer/sagas';
import { selectHiddenApps } from '../../store/drawer/slice';
import { selectLanguage } from '../../store/settings/slice';

export function HiddenAppsScreen(): ReactElement {
  const t = useTranslator('settings');
  const { runSaga } = useRuntime();
  const apps = sortApps(useSelector(selectHiddenApps), useSelector(selectLanguage));
  return (
    <Screen isScrollable title={t('hiddenApps.title')}>
      {apps.length === 0 ? (
        <EmptyState
          icon={EyeOff}
          iconColor="graphite"
          title={t('hiddenApps.emptyTitle')}
          message={t('hiddenApps.emptyMessage')}
        />
      ) : (
        <ListSection footer={t('hiddenApps.footer')}>
          {apps.map(app => (
            <ListRow
              key={app.id}
              title={app.label}
              leading={<AppIcon appId={app.id} size={36} />}
              trailing={
                <Text tone="link" weight="semibold">
                  {t('hiddenApps.show')}
                </Text>
              }
              onPress={() => runSaga(unhideApp, app)}
            />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
