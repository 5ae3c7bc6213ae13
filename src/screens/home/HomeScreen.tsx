import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { select, type SagaGenerator } from 'typed-redux-saga';
import { useServices } from '../../components/hooks/useRuntime';
import { useSagaTask } from '../../components/hooks/useSagaTask';
import { useIsScreenVisible, useStatusBarStyle } from '../../components/hooks/useWindow';
import { getHiddenProps } from '../../components/launcher/accessibility';
import { ThemeScope } from '../../components/theme/theme';
import { useAppThemeName } from '../../components/theme/useAppThemeName';
import { HomeBackground } from '../../scenes/HomeBackground';
import { selectAppSearch } from '../../store/drawer/selectors';
import { waitForTimeout } from '../../store/effects';
import { selectHomeItems } from '../../store/layout/slice';
import { EditControls } from './components/EditControls';
import { ItemOverlay } from './components/ItemOverlay';
import { Scrim } from './components/Scrim';
import { Workspace } from './components/Workspace';
import { useHomeGeometry } from './hooks/useHomeGeometry';
import { TOOLS_PAGE, useHomeNavigation } from './hooks/useHomeNavigation';
import { ItemOverlayContext, type ItemOverlayState } from './hooks/useItemOverlay';
import { loadDrawer, loadToolsPage } from './registry';

const PRELOAD_DELAY_MS = 1_000;

/** Evaluates the modules and runs one search, so that the first swipe and the first keystroke only have to render. */
function* preloadHiddenLayers(): SagaGenerator<void> {
  yield* waitForTimeout(PRELOAD_DELAY_MS);
  loadDrawer();
  loadToolsPage();
  const searchApps = yield* select(selectAppSearch);
  searchApps('a');
}

export function HomeScreen(): ReactElement {
  const { windows } = useServices();
  const { startTask } = useSagaTask();
  const geometry = useHomeGeometry();
  const navigation = useHomeNavigation();
  const { page, isDrawerOpen, isEditing, areHiddenLayersMounted, controls } = navigation;
  const { drawerProgress } = controls;
  const isVisible = useIsScreenVisible();
  const isListening = useNavigationState(state => state.routes.at(-1)?.name === 'Voice');
  const [overlay, setOverlay] = useState<ItemOverlayState | null>(null);
  const overlayItem = useSelector(selectHomeItems).find(item => item.id === overlay?.itemId);
  const Drawer = areHiddenLayersMounted && loadDrawer();
  useStatusBarStyle(useAppThemeName() === 'dark' || page !== TOOLS_PAGE);

  useEffect(() => startTask(preloadHiddenLayers), [startTask]);
  useEffect(() => {
    if (isVisible) return windows.onHomePress(() => setOverlay(null));
    setOverlay(null);
  }, [isVisible, windows]);

  const contentStyle = useAnimatedStyle(() => ({ opacity: withTiming(isListening ? 0 : 1, { duration: 180 }) }));
  const workspaceStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - 2.5 * drawerProgress.get(), 0),
    transform: [{ scale: 1 - 0.06 * drawerProgress.get() }],
  }));

  return (
    <ThemeScope name="wallpaper" testID="home-screen" className="flex-1 overflow-hidden bg-[#0B0D26]">
      <HomeBackground geometry={geometry} isPaused={isDrawerOpen || page === TOOLS_PAGE} />
      <Scrim geometry={geometry} isEditing={isEditing} drawerProgress={drawerProgress} />
      <ItemOverlayContext value={setOverlay}>
        <Animated.View {...getHiddenProps(isListening)} style={[StyleSheet.absoluteFill, contentStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, workspaceStyle]}>
            <Workspace geometry={geometry} navigation={navigation} hasOverlay={overlayItem !== undefined} />
          </Animated.View>
          {isEditing && <EditControls geometry={geometry} navigation={navigation} />}
          {Drawer && (
            <Drawer
              isOpen={isDrawerOpen}
              focusesSearch={navigation.focusesSearch}
              progress={drawerProgress}
              homePage={page}
              onOpenChange={controls.setDrawerOpen}
            />
          )}
          {overlay && overlayItem && (
            <ItemOverlay kind={overlay.kind} item={overlayItem} geometry={geometry} onShowPage={controls.showPage} />
          )}
        </Animated.View>
      </ItemOverlayContext>
    </ThemeScope>
  );
}
