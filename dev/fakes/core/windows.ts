import type { Permission } from '../../../src/services/core/permissions';
import type { WindowProps, WindowService } from '../../../src/services/core/windows';
import { HOME_WINDOW_ID } from '../../../src/store/device/slice';
import { createEmitter, createState, type FakeState } from '../device';

/** Another app or a system page, which the phone frame draws over Nimbo. */
export interface ExternalScreen {
  title: string;
  text?: string;
  iconUri?: string;
  /** Shows the switch of this permission. */
  permission?: Permission;
}

type StatusBarStyle = Parameters<WindowService['setStatusBarStyle']>[0];

export interface FakeWindows extends WindowService {
  /** Activities above the launcher, lowest first. */
  activityStack: FakeState<(WindowProps | ExternalScreen)[]>;
  statusBarStyle: FakeState<StatusBarStyle>;
  openExternalScreen: (screen: ExternalScreen) => void;
  /** Opens one of Nimbo's own activities and returns its window id. */
  openWindow: (initialRoute: WindowProps['initialRoute']) => string;
  pressBack: () => void;
  pressHome: () => void;
}

export function createFakeWindows(): FakeWindows {
  const activityStack = createState<(WindowProps | ExternalScreen)[]>([]);
  const activeWindowId = createState<string | null>(HOME_WINDOW_ID);
  const statusBarStyle = createState<StatusBarStyle>('light-content');
  const homePresses = createEmitter();
  let backListeners: (() => boolean)[] = [];
  let openedWindowCount = 0;

  activityStack.subscribe(activities => {
    const topActivity = activities.at(-1) ?? { windowId: HOME_WINDOW_ID };
    const windowId = 'windowId' in topActivity ? topActivity.windowId : null;
    if (windowId !== activeWindowId.get()) activeWindowId.set(windowId);
  });

  return {
    activityStack,
    statusBarStyle,
    getActiveWindowId: activeWindowId.get,
    onActiveWindowChange: activeWindowId.subscribe,
    closeWindow: windowId =>
      activityStack.set(
        activityStack.get().filter(activity => !('windowId' in activity) || activity.windowId !== windowId),
      ),
    onHomePress: homePresses.subscribe,
    onBackPress(listener) {
      backListeners = [listener, ...backListeners];
      return () => {
        backListeners = backListeners.filter(candidate => candidate !== listener);
      };
    },
    setStatusBarStyle: statusBarStyle.set,
    openExternalScreen: screen => activityStack.set([...activityStack.get(), screen]),
    openWindow(initialRoute) {
      const windowId = `window-${++openedWindowCount}`;
      activityStack.set([...activityStack.get(), { windowId, initialRoute }]);
      return windowId;
    },
    pressBack() {
      if (activeWindowId.get() === null || !backListeners.some(listener => listener()))
        activityStack.set(activityStack.get().slice(0, -1));
    },
    pressHome() {
      activityStack.set([]);
      homePresses.emit();
    },
  };
}
