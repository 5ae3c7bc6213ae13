import { FRAME_RATE } from './lottie/motion';

/** Slightly under the nominal interval, so that display jitter does not postpone a draw by a whole frame. */
const MIN_DRAW_INTERVAL_MS = 1000 / FRAME_RATE - 3;
export const MAX_DRAW_INTERVAL_MS = 500;
const SLOW_FRAME_MS = 22;
const BACKOFF_FACTOR = 12;

/** Returns the time between draws. It grows while the display misses frames, which leaves time for input. */
export function getDrawInterval(averageFrameMs: number): number {
  'worklet';
  const backoffMs = Math.max(0, averageFrameMs - SLOW_FRAME_MS) * BACKOFF_FACTOR;
  return Math.min(MAX_DRAW_INTERVAL_MS, MIN_DRAW_INTERVAL_MS + backoffMs);
}
