import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { assistantDismissed } from '../../assistant/slice';
import { useAppNavigation } from './useAppNavigation';

/** Closes the microphone and stops speech when the calling assistant screen is covered or removed. */
export function useStopAudioOnLeave(): void {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  useEffect(() => {
    const unsubscribers = (['blur', 'beforeRemove'] as const).map(event =>
      navigation.addListener(event, () => dispatch(assistantDismissed())),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [dispatch, navigation]);
}
