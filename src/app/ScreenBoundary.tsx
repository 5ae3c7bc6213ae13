import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppIcon } from '../components/AppIcon';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useTranslator } from '../components/hooks/useLocalization';
import { ListRow } from '../components/List';
import { Screen } from '../components/Screen';
import { ErrorState } from '../components/States';
import { appLaunchRequested, selectApps } from '../store/apps/slice';

/** Keeps the phone usable when Home cannot render: every app, the system settings included, still opens. */
function RecoveryHome({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useTranslator('common');
  const dispatch = useDispatch();
  return (
    <Screen>
      <FlatList
        data={useSelector(selectApps)}
        ListHeaderComponent={<ErrorState message={t('recoveryMessage')} onRetry={onRetry} />}
        renderItem={({ item: app }) => (
          <ListRow
            title={app.label}
            leading={<AppIcon appId={app.id} size={40} />}
            onPress={() => dispatch(appLaunchRequested(app.id))}
          />
        )}
      />
    </Screen>
  );
}

/** Confines a render error to the screen in which it occurs. */
export function ScreenBoundary({ routeName, children }: { routeName: string; children: ReactNode }): ReactElement {
  const isRootRoute = routeName === 'Home' || routeName === 'Onboarding';
  return (
    <ErrorBoundary
      renderFallback={retryRender =>
        isRootRoute ? (
          <RecoveryHome onRetry={retryRender} />
        ) : (
          <Screen title="Nimbo">
            <ErrorState onRetry={retryRender} />
          </Screen>
        )
      }
    >
      {children}
    </ErrorBoundary>
  );
}
