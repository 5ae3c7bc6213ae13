import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { useIsScreenVisible } from '../../../components/hooks/useWindow';
import { getHiddenProps } from '../../../components/launcher/accessibility';
import { containsPoint, findItemAt, getFrameCenter, type HomeGeometry } from '../../../domain/layout/geometry';
import { MAIN_PAGE } from '../../../domain/layout/schemas';
import { selectHomeLayout } from '../../../store/layout/slice';
import { screenLockRequested } from '../../../store/screenAccess';
import { useDrawerSwipe } from '../../drawer/drawerMotion';
import { getFrameStyle } from '../frameStyle';
import { useBackgroundDoubleTap } from '../hooks/useBackgroundDoubleTap';
import { TOOLS_PAGE, type HomeNavigation } from '../hooks/useHomeNavigation';
import { useItemDrag } from '../hooks/useItemDrag';
import { useOpenItemOverlay } from '../hooks/useItemOverlay';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { usePageSwipe } from '../hooks/usePageSwipe';
import { Dock } from './Dock';
import { DragLayer } from './DragLayer';
import { EDIT_BAR_HEIGHT } from './EditControls';
import { HomePage } from './HomePage';
import { PageIndicator } from './PageIndicator';
import { ToolsSlot } from './ToolsSlot';

const MAX_EDIT_SCALE = 0.86;

interface WorkspaceProps {
  geometry: HomeGeometry;
  navigation: HomeNavigation;
  hasOverlay: boolean;
}

/** The pages, Tools and the dock, with all of Home's gestures. */
export function Workspace({ geometry, navigation, hasOverlay }: WorkspaceProps): ReactElement {
  const dispatch = useDispatch();
  const openOverlay = useOpenItemOverlay();
  const { items, pageCount } = useSelector(selectHomeLayout);
  const { page, isDrawerOpen, isEditing, areHiddenLayersMounted, controls } = navigation;
  const { pagePosition } = controls;
  const { width, height, pageFrame, indicatorFrame, dockFrame } = geometry;
  const isVisible = useIsScreenVisible() && !isDrawerOpen;
  const keyboardHeight = useKeyboardHeight(isVisible && page === MAIN_PAGE && geometry.mode === 'conversation');
  // On Android, a gesture reaches its view through transparent views above it.
  const isCovered = isDrawerOpen || hasOverlay;
  const acceptsGestures = !isCovered && page !== TOOLS_PAGE && !isEditing && keyboardHeight === 0;
  const doubleTap = useBackgroundDoubleTap(acceptsGestures, point => {
    // A double-tap in the conversation selects a word.
    if (geometry.mode === 'conversation' && page === MAIN_PAGE && containsPoint(geometry.assistantFrame, point)) return;
    if (!findItemAt(geometry, items, page, point)) dispatch(screenLockRequested());
  });

  const {
    gesture: dragGesture,
    translation,
    drag,
  } = useItemDrag({
    geometry,
    navigation,
    isEnabled: acceptsGestures,
    onItemLongPress: item => openOverlay({ kind: 'menu', itemId: item.id }),
  });
  const gesture = useCompetingGestures(
    dragGesture,
    usePageSwipe(controls, {
      isEnabled: !isCovered,
      pageWidth: width,
      firstPage: isEditing ? MAIN_PAGE : TOOLS_PAGE,
      lastPage: pageCount - 1,
    }),
    useDrawerSwipe({
      isOpen: false,
      isEnabled: acceptsGestures,
      progress: controls.drawerProgress,
      onStart: controls.mountHiddenLayers,
      onSettle: controls.commitDrawer,
    }),
    doubleTap.gesture,
  );

  const editScale = Math.min(MAX_EDIT_SCALE, 1 - (EDIT_BAR_HEIGHT + 16) / pageFrame.height);
  const editOffset = (getFrameCenter(pageFrame).y - height / 2) * (1 - editScale) + EDIT_BAR_HEIGHT / 2 - 4;
  const keyboardOffset = Math.min(height - geometry.bottomInset - keyboardHeight - indicatorFrame.y, 0);
  const editProgress = useDerivedValue(() => withTiming(Number(isEditing), { duration: 220 }));
  const pagerStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: editOffset * editProgress.get() + keyboardOffset },
      { scale: 1 - (1 - editScale) * editProgress.get() },
    ],
  }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: Math.min(pagePosition.get(), 0) * width }] }));
  const dockFadeStyle = useAnimatedStyle(() => ({ opacity: 1 - editProgress.get() }));
  const mountedPages = Array.from({ length: areHiddenLayersMounted ? pageCount : 1 }, (_, index) => index);

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getHiddenProps(isDrawerOpen)}
        testID="home-workspace"
        collapsable={false}
        className="flex-1"
        {...doubleTap.responderProps}
      >
        <Animated.View style={[StyleSheet.absoluteFill, pagerStyle]}>
          {mountedPages.map(index => (
            <HomePage
              key={index}
              page={index}
              geometry={geometry}
              controls={controls}
              isVisible={isVisible && index === page}
              isInteractive={!isEditing && (index === page || index === drag?.item.page)}
              isEditing={isEditing}
              draggedItemId={drag?.item.id}
            />
          ))}
          {areHiddenLayersMounted && (
            <ToolsSlot
              pageWidth={width}
              pagePosition={pagePosition}
              isCurrent={page === TOOLS_PAGE}
              isConcealed={isEditing}
            />
          )}
        </Animated.View>
        <Animated.View {...getHiddenProps(page === TOOLS_PAGE)} style={[getFrameStyle(indicatorFrame), slideStyle]}>
          <PageIndicator navigation={navigation} pageCount={Math.max(pageCount, page + 1)} />
        </Animated.View>
        <Animated.View
          {...getHiddenProps(page === TOOLS_PAGE || isEditing)}
          style={[getFrameStyle({ ...dockFrame, x: 0, width }), slideStyle, dockFadeStyle]}
        >
          <Dock geometry={geometry} draggedItemId={drag?.item.id} />
        </Animated.View>
        {drag && <DragLayer drag={drag} geometry={geometry} translation={translation} />}
      </View>
    </GestureDetector>
  );
}
