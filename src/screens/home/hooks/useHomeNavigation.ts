import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { select, takeEvery } from 'typed-redux-saga';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { useBackHandler } from '../../../components/hooks/useWindow';
import { findItem } from '../../../domain/layout/operations';
import { MAIN_PAGE } from '../../../domain/layout/schemas';
import { homePressed } from '../../../store/device/slice';
import { drawerSearchRequested } from '../../../store/drawer/actions';
import { selectHomeLayout, widgetAdded } from '../../../store/layout/slice';
import { SETTLE_SPRING } from '../../drawer/drawerMotion';

/** Tools is to the right of the main page, and the other pages are to its left. */
export const TOOLS_PAGE = -1;

export interface HomeControls {
  /** The fractional index of the displayed page. */
  pagePosition: SharedValue<number>;
  /** From 0 when closed to 1 when open. */
  drawerProgress: SharedValue<number>;
  showPage: (page: number) => void;
  setDrawerOpen: (isOpen: boolean) => void;
  setEditing: (isEditing: boolean) => void;
  /** Mounts the other pages, Tools and the drawer, which Home's first frame omits. */
  mountHiddenLayers: () => void;
  /** Both record the outcome of a swipe whose animation runs on the UI thread. */
  commitPage: (page: number) => void;
  commitDrawer: (isOpen: boolean) => void;
}

export interface HomeNavigation {
  page: number;
  isDrawerOpen: boolean;
  focusesSearch: boolean;
  isEditing: boolean;
  areHiddenLayersMounted: boolean;
  controls: HomeControls;
}

export function useHomeNavigation(): HomeNavigation {
  const { runSaga } = useRuntime();
  const [page, commitPage] = useState(MAIN_PAGE);
  const [drawerState, setDrawerState] = useState<'closed' | 'open' | 'openForSearch'>('closed');
  const [isEditing, setIsEditing] = useState(false);
  const [areHiddenLayersMounted, setAreHiddenLayersMounted] = useState(false);
  const pagePosition = useSharedValue(MAIN_PAGE);
  const drawerProgress = useSharedValue(0);
  const isDrawerOpen = drawerState !== 'closed';

  const controls = useMemo((): HomeControls => {
    const mountHiddenLayers = (): void => setAreHiddenLayersMounted(true);
    const commitDrawer = (isOpen: boolean): void => setDrawerState(isOpen ? 'open' : 'closed');
    return {
      pagePosition,
      drawerProgress,
      mountHiddenLayers,
      commitPage,
      commitDrawer,
      showPage(newPage) {
        if (newPage !== MAIN_PAGE) mountHiddenLayers();
        commitPage(newPage);
        pagePosition.set(withSpring(newPage, SETTLE_SPRING));
      },
      setDrawerOpen(isOpen) {
        if (isOpen) mountHiddenLayers();
        commitDrawer(isOpen);
        drawerProgress.set(withSpring(Number(isOpen), SETTLE_SPRING));
      },
      setEditing(isOn) {
        if (isOn) mountHiddenLayers();
        setIsEditing(isOn);
      },
    };
  }, [drawerProgress, pagePosition]);

  const { pageCount } = useSelector(selectHomeLayout);
  useEffect(() => {
    // Undo or a restore can delete the displayed page.
    if (Math.round(pagePosition.get()) >= pageCount) controls.showPage(pageCount - 1);
  }, [controls, pageCount, pagePosition]);

  useEffect(() => {
    if (!isDrawerOpen) Keyboard.dismiss();
  }, [isDrawerOpen, isEditing, page]);

  useBackHandler(!isDrawerOpen && (isEditing || page !== MAIN_PAGE), () =>
    isEditing ? controls.setEditing(false) : controls.showPage(MAIN_PAGE),
  );

  useEffect(() => {
    const task = runSaga(function* () {
      yield* takeEvery(homePressed, () => {
        Keyboard.dismiss();
        controls.setDrawerOpen(false);
        controls.setEditing(false);
        controls.showPage(MAIN_PAGE);
      });
      yield* takeEvery(drawerSearchRequested, () => {
        controls.setDrawerOpen(true);
        setDrawerState('openForSearch');
      });
      yield* takeEvery(widgetAdded, function* ({ payload }) {
        controls.setEditing(false);
        controls.showPage(findItem(yield* select(selectHomeLayout), payload.id)?.page ?? MAIN_PAGE);
      });
    });
    return () => task.cancel();
  }, [controls, runSaga]);

  return {
    page,
    isDrawerOpen,
    focusesSearch: drawerState === 'openForSearch',
    isEditing,
    areHiddenLayersMounted,
    controls,
  };
}
