import { useEffect } from 'react';
import { stopAudio } from '../../assistant';
import { useAppNavigation } from './useAppNavigation';
import { useRuntime } from './useRuntime';

/** Closes the microphone and stops speech when the calling assistant screen is covered or removed. */
export function useStopAudioOnLeave(): void {
  const navigation = useAppNavigation();
  const { runSaga } = useRuntime();
  useEffect(() => {
    const unsubscribers = (['blur', 'beforeRemove'] as const).map(event =>
      navigation.addListener(event, () => runSaga(stopAudio)),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [navigation, runSaga]);
}
