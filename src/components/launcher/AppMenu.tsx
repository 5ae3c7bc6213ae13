import Info from 'lucide-react-native/icons/info';
import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Services } from '../../services';
import type { InstalledApp } from '../../services/apps/apps';
import { runDeviceAction } from '../../store/layout/deviceAction';
import { launchShortcut, pinShortcut } from '../../store/layout/shortcutSagas';
import { IconButton } from '../Button';
import { useTranslator } from '../hooks/useLocalization';
import { useRuntime } from '../hooks/useRuntime';
import { useServiceQuery } from '../hooks/useServiceQuery';
import { ListRow, ListSection } from '../List';
import { Sheet, type SheetAction } from '../overlays/Sheet';
import { ActionLabel } from '../Toolbar';
import { ShortcutIcon } from './ShortcutIcon';

export interface MenuAction extends SheetAction {
  /** For an action that replaces the menu with another sheet. */
  opensSubmenu?: boolean;
}

interface AppMenuProps {
  title: string;
  /** Adds the app's shortcuts, App info and Uninstall. */
  app?: InstalledApp;
  /** The home page for a pinned shortcut. */
  page: number;
  actions: MenuAction[];
  onClose: () => void;
}

function ShortcutList({
  appId,
  page,
  onClose,
}: Pick<AppMenuProps, 'page' | 'onClose'> & { appId: string }): ReactElement | null {
  const t = useTranslator('home');
  const { runSaga } = useRuntime();
  const { data: shortcuts } = useServiceQuery(
    useCallback((services: Services) => services.shortcuts.listShortcuts(appId), [appId]),
  );
  if (!shortcuts?.length) return null;
  return (
    <ListSection>
      {shortcuts.map(shortcut => (
        <View key={shortcut.shortcutId} className="flex-row items-center pr-1">
          <View className="flex-1">
            <ListRow
              title={shortcut.label}
              leading={<ShortcutIcon appId={appId} iconUri={shortcut.iconUri} size={34} />}
              trailing={null}
              onPress={() => {
                onClose();
                runSaga(launchShortcut, shortcut.appId, shortcut.shortcutId);
              }}
            />
          </View>
          <IconButton
            icon={Pin}
            color="muted"
            size={18}
            label={t('menu.pinShortcut', { name: shortcut.label })}
            onPress={() => {
              onClose();
              runSaga(pinShortcut, shortcut, page);
            }}
          />
        </View>
      ))}
    </ListSection>
  );
}

function useSystemActions(app: InstalledApp | undefined): MenuAction[] {
  const t = useTranslator('home');
  const { runSaga } = useRuntime();
  if (!app) return [];
  const infoAction = {
    label: t('menu.appInfo'),
    icon: Info,
    onPress: () => runSaga(runDeviceAction, 'open app info', ({ appManager }) => appManager.openAppInfo(app.id)),
  };
  const uninstallAction = {
    label: t('menu.uninstall'),
    icon: Trash,
    isDestructive: true,
    onPress: () =>
      runSaga(runDeviceAction, 'uninstall an app', ({ appManager }) => appManager.requestUninstall(app.id)),
  };
  return app.isSystemApp ? [infoAction] : [infoAction, uninstallAction];
}

/** The long-press menu of an app or a home item. */
export function AppMenu({ title, app, page, actions, onClose }: AppMenuProps): ReactElement {
  const allActions = [...actions, ...useSystemActions(app)];
  return (
    <Sheet title={title} onClose={onClose}>
      {app && <ShortcutList appId={app.id} page={page} onClose={onClose} />}
      <View className="flex-row flex-wrap gap-2">
        {allActions.map(action => (
          <Pressable
            key={action.label}
            role="button"
            onPress={() => {
              if (!action.opensSubmenu) onClose();
              action.onPress();
            }}
            className={`min-h-[76px] grow items-center justify-center gap-1.5 rounded-card bg-card px-1 py-2 active:opacity-60 ${allActions.length === 4 ? 'basis-[45%]' : 'basis-[30%]'}`}
          >
            <ActionLabel action={action} iconColor="link" />
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
