import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const SETTLE_SPRING = { stiffness: 520, damping: 44, mass: 1, overshootClamping: true };
/** The drawer fades in while it rises by this distance, in dp. */
export const DRAWER_TRAVEL_DISTANCE = 320;
/** A swipe is judged by where its velocity would take it in this time. */
export const PROJECTION_SECONDS = 0.15;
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
  return usePanGesture({
    enabled: isEnabled,
    activeOffsetY,
    failOffsetY: -activeOffsetY,
    onActivate: () => scheduleOnRN(onStart),
    onUpdate: ({ translationY }) => progress.set(clamp(Number(isOpen) - translationY / DRAWER_TRAVEL_DISTANCE, 0, 1)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const distance = (translationY + velocityY * PROJECTION_SECONDS) * Math.sign(activeOffsetY);
      const endsOpen = isOpen !== (!canceled && distance > MIN_SWIPE_DISTANCE);
      progress.set(withSpring(Number(endsOpen), SETTLE_SPRING));
      scheduleOnRN(onSettle, endsOpen);
    },
  });
}
