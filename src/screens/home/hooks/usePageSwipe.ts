import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { projectSwipe } from '../../../domain/layout/swipe';
import { MIN_SWIPE_DISTANCE, SETTLE_SPRING } from '../../drawer/drawerMotion';
import type { HomeControls } from './useHomeNavigation';

const ACTIVATION_OFFSET = 14;
const OVERSCROLL_RATIO = 0.2;

interface PageSwipeOptions {
  isEnabled: boolean;
  pageWidth: number;
  firstPage: number;
  lastPage: number;
}

export function usePageSwipe(
  controls: HomeControls,
  { isEnabled, pageWidth, firstPage, lastPage }: PageSwipeOptions,
): PanGesture {
  const { pagePosition, mountHiddenLayers, commitPage } = controls;
  const startPosition = useSharedValue(0);
  const lastChange = useSharedValue(0);
  return usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    onActivate: () => {
      startPosition.set(pagePosition.get());
      lastChange.set(0);
      scheduleOnRN(mountHiddenLayers);
    },
    onUpdate: ({ translationX, changeX }) => {
      if (changeX !== 0) lastChange.set(changeX);
      const position = startPosition.get() + translationX / pageWidth;
      const boundedPosition = clamp(position, firstPage, lastPage);
      pagePosition.set(boundedPosition + (position - boundedPosition) * OVERSCROLL_RATIO);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = projectSwipe(translationX, velocityX, lastChange.get());
      const isSwipe = !canceled && Math.abs(distance) > MIN_SWIPE_DISTANCE && distance * translationX >= 0;
      const page = clamp(Math.round(startPosition.get()) + (isSwipe ? Math.sign(distance) : 0), firstPage, lastPage);
      pagePosition.set(withSpring(page, { ...SETTLE_SPRING, velocity: velocityX / pageWidth }));
      scheduleOnRN(commitPage, page);
    },
  });
}
