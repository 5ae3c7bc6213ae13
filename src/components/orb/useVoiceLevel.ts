import { useEffect } from 'react';
import { useSharedValue, withRepeat, withSequence, withTiming, type SharedValue } from 'react-native-reanimated';
import type { AssistantPhase } from '../../assistant/slice';
import { useServices } from '../hooks/useRuntime';

/** Returns a level from 0 to 1 that follows the microphone while listening and pulses while speaking. */
export function useVoiceLevel(phase: AssistantPhase, isAnimated: boolean): SharedValue<number> {
  const { speechRecognizer } = useServices();
  const level = useSharedValue(0);
  useEffect(() => {
    if (!isAnimated) return level.set(phase === 'listening' ? 0.7 : 0);
    if (phase === 'speaking') {
      return level.set(
        withRepeat(withSequence(withTiming(0.6, { duration: 300 }), withTiming(0.05, { duration: 380 })), -1),
      );
    }
    level.set(withTiming(0));
    if (phase === 'listening')
      return speechRecognizer.onLevel(value => level.set(withTiming(value, { duration: 140 })));
  }, [isAnimated, level, phase, speechRecognizer]);
  return level;
}
