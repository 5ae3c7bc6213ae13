import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectIsBatterySaverOn } from '../../store/settings/slice';
import { useIsScreenVisible } from './useWindow';

/** Whether a continuous animation may run: not while hidden, in battery saver or under reduced motion. */
export function useIsAnimationEnabled(): boolean {
  const isMotionReduced = useReducedMotion();
  const isBatterySaverOn = useSelector(selectIsBatterySaverOn);
  return useIsScreenVisible() && !isMotionReduced && !isBatterySaverOn;
}
