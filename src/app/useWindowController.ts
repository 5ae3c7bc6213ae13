import { CommonActions, StackActions, type NavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { select, takeEvery, type SagaGenerator } from 'typed-redux-saga';
import { useRuntime } from '../components/hooks/useRuntime';
import type { WindowController } from '../components/hooks/useWindow';
import { HOME_WINDOW_ID, homePressed, selectActiveWindowId, selectForegroundWindowId } from '../store/device/slice';
import { navigationRequested, type Route } from '../store/navigation/routes';

type Navigator = NavigationContainerRef<ParamListBase>;

function openRoute(navigator: Navigator, { name, params }: Route): void {
  const routeNames = navigator.getRootState()?.routes.map(route => route.name) ?? [];
  if (routeNames.includes(name)) navigator.dispatch(StackActions.popTo(name, params));
  else if (routeNames.at(-1) === 'Voice') navigator.dispatch(StackActions.replace(name, params));
  else navigator.dispatch(CommonActions.navigate(name, params));
}

function* followNavigationActions(navigator: Navigator, windowId: string): SagaGenerator<void> {
  yield* takeEvery(navigationRequested, function* ({ payload: route }) {
    if (navigator.isReady() && (yield* select(selectForegroundWindowId)) === windowId) openRoute(navigator, route);
  });
  if (windowId !== HOME_WINDOW_ID) return;
  yield* takeEvery(homePressed, () => {
    if (navigator.isReady() && navigator.canGoBack()) navigator.dispatch(StackActions.popToTop());
  });
}

/** Connects a window's navigator to the store's navigation actions and to the system buttons. */
export function useWindowController(navigator: Navigator, windowId: string): WindowController {
  const { runSaga, services } = useRuntime();
  const isActive = useSelector(selectActiveWindowId) === windowId;

  const controller = useMemo((): WindowController => {
    const backHandlers = new Set<() => void>();
    return {
      windowId,
      backHandlers,
      goBack() {
        const newestHandler = [...backHandlers].at(-1);
        if (newestHandler) newestHandler();
        else if (navigator.canGoBack()) navigator.goBack();
        else services.windows.closeWindow(windowId);
      },
    };
  }, [navigator, services, windowId]);

  useEffect(() => {
    const task = runSaga(followNavigationActions, navigator, windowId);
    return () => task.cancel();
  }, [navigator, runSaga, windowId]);

  // Back events reach every window. Subscribing on activation makes this listener the first to receive them.
  useEffect(() => {
    if (!isActive) return;
    return services.windows.onBackPress(() => {
      controller.goBack();
      return true;
    });
  }, [controller, isActive, services]);

  return controller;
}
