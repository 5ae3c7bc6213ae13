import { useEffect } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { getDrawInterval, MAX_DRAW_INTERVAL_MS } from '../framePacing';
import { LOOP_SECONDS } from '../lottie/motion';

/** The clock of both scene layers, from 0 to 1, on the UI thread. It resumes where it stopped. */
export function useLoopProgress(isRunning: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  const undrawnMs = useSharedValue(0);
  const averageFrameMs = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const frameMs = Math.min(timeSincePreviousFrame ?? 0, MAX_DRAW_INTERVAL_MS);
    averageFrameMs.set(averageFrameMs.get() * 0.9 + frameMs * 0.1);
    undrawnMs.set(undrawnMs.get() + frameMs);
    if (undrawnMs.get() < getDrawInterval(averageFrameMs.get())) return;
    progress.set((progress.get() + undrawnMs.get() / (LOOP_SECONDS * 1000)) % 1);
    undrawnMs.set(0);
  }, false);

  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);
  return progress;
}
