const PROJECTION_SECONDS = 0.15;

/**
 * Returns where a released swipe would end. A `velocity` that opposes `lastChange`, the pointer's last movement, is
 * ignored: the estimate is a curve fit, which changes sign when the pointer slows down abruptly.
 */
export function projectSwipe(translation: number, velocity: number, lastChange: number): number {
  'worklet';
  return translation + (velocity * lastChange < 0 ? 0 : velocity * PROJECTION_SECONDS);
}
