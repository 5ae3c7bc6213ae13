import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { projectSwipe } from '../../domain/layout/swipe';

export const SETTLE_SPRING = { stiffness: 520, damping: 44, mass: 1, overshootClamping: true };
/** The drawer fades in while it rises by this distance, in dp. */
export const DRAWER_TRAVEL_DISTANCE = 320;
export const MIN_SWIPE_DISTANCE = 70;
/** Less than Android's touch slop of 8 dp, after which a scroll view takes the touch. */
const CLOSING_OFFSET = 7;
const OPENING_OFFSET = -12;

interface DrawerSwipeOptions {
  /** The state in which the swipe starts. */
  isOpen: boolean;
  isEnabled: boolean;
  progress: SharedValue<number>;
  onStart: () => void;
  onSettle: (isOpen: boolean) => void;
}

/** The vertical swipe that opens or closes the drawer. */
export function useDrawerSwipe({ isOpen, isEnabled, progress, onStart, onSettle }: DrawerSwipeOptions): PanGesture {
  const activeOffsetY = isOpen ? CLOSING_OFFSET : OPENING_OFFSET;
  const lastChange = useSharedValue(0);
  return usePanGesture({
    enabled: isEnabled,
    activeOffsetY,
    failOffsetY: -activeOffsetY,
    onActivate: () => {
      lastChange.set(0);
      scheduleOnRN(onStart);
    },
    onUpdate: ({ translationY, changeY }) => {
      if (changeY !== 0) lastChange.set(changeY);
      progress.set(clamp(Number(isOpen) - translationY / DRAWER_TRAVEL_DISTANCE, 0, 1));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const distance = projectSwipe(translationY, velocityY, lastChange.get()) * Math.sign(activeOffsetY);
      const endsOpen = isOpen !== (!canceled && distance > MIN_SWIPE_DISTANCE);
      progress.set(withSpring(Number(endsOpen), SETTLE_SPRING));
      scheduleOnRN(onSettle, endsOpen);
    },
  });
}
