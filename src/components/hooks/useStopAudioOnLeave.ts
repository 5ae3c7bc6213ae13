import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { assistantDismissed } from '../../assistant/slice';
import { selectForegroundWindowId } from '../../store/device/slice';
import { useAppNavigation } from './useAppNavigation';
import { useWindow } from './useWindow';

/** Closes the microphone and stops speech when the calling assistant screen is covered or removed. */
export function useStopAudioOnLeave(): void {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const { windowId } = useWindow();
  const isForeground = useSelector(selectForegroundWindowId) === windowId;
  useEffect(() => {
    // The audio belongs to the foreground window.
    if (!isForeground) return;
    const unsubscribers = (['blur', 'beforeRemove'] as const).map(event =>
      navigation.addListener(event, () => dispatch(assistantDismissed())),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [dispatch, isForeground, navigation]);
}
