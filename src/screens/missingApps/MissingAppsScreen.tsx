import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { PersistedGate } from '../../components/Gates';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useRuntime } from '../../components/hooks/useRuntime';
import { useUndoableDispatch } from '../../components/hooks/useUndoableDispatch';
import { ListRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { appListBinding, appListingChanged, selectMissingApps, type ListedApp } from '../../store/backup/appList';
import { openStorePage } from '../../store/layout/deviceAction';

function MissingAppRow({ app: { packageName, label, isSystemApp } }: { app: ListedApp }): ReactElement {
  const t = useTranslator('backup');
  const dispatchUndoable = useUndoableDispatch();
  const { runSaga } = useRuntime();

  function removeApp(): void {
    dispatchUndoable(
      appListingChanged({ packageName, isListed: false }),
      appListingChanged({ packageName, isListed: true }),
      t('missingApps.removed', { app: label }),
    );
  }

  return (
    <View className="mb-2 flex-row items-center rounded-card bg-card">
      <View className="flex-1">
        <ListRow
          leading={<Avatar name={label} />}
          title={label}
          subtitle={isSystemApp ? t('missingApps.preinstalled') : undefined}
          trailing={
            <Text tone="link" weight="semibold">
              {t('missingApps.install')}
            </Text>
          }
          onPress={() => runSaga(openStorePage, packageName)}
        />
      </View>
      <IconButton
        icon={X}
        color="muted"
        size={18}
        label={t('missingApps.remove', { app: label })}
        onPress={removeApp}
      />
    </View>
  );
}

export function MissingAppsScreen(): ReactElement {
  const t = useTranslator('backup');
  const apps = useSelector(selectMissingApps);
  return (
    <Screen title={t('missingApps.title')}>
      <PersistedGate binding={appListBinding}>
        {apps.length === 0 ? (
          <EmptyState
            icon={CircleCheck}
            iconColor="success"
            title={t('missingApps.emptyTitle')}
            message={t('missingApps.emptyMessage')}
          />
        ) : (
          <FlashList
            data={apps}
            keyExtractor={app => app.packageName}
            contentContainerStyle={{ padding: 16 }}
            ListHeaderComponent={
              <Text tone="muted" className="px-1 pb-4">
                {t('missingApps.message')}
              </Text>
            }
            renderItem={({ item }) => <MissingAppRow app={item} />}
          />
        )}
      </PersistedGate>
    </Screen>
  );
}
