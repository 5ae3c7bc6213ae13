const WHEEL_END_DELAY_MS = 150;
const WHEEL_DELTA_PER_DOUBLING = 200;

interface PinchHandlers {
  /** `factor` is relative to the previous call, and the focal point is in viewport coordinates. */
  onChange: (factor: number, focalX: number, focalY: number) => void;
  onEnd?: () => void;
}

/** Recognizes a two-finger pinch, and the Ctrl+wheel events that a touchpad or mouse sends instead. */
export function addPinchGesture(element: HTMLElement, { onChange, onEnd }: PinchHandlers): void {
  const options = { capture: true, passive: false };
  let previousDistance = 0;
  let wheelTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function handleTouch(event: TouchEvent): void {
    const [first, second] = event.touches;
    if (!first || !second) {
      if (previousDistance > 0) onEnd?.();
      previousDistance = 0;
      return;
    }
    if (event.cancelable) event.preventDefault();
    const distance = Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
    if (previousDistance > 0)
      onChange(distance / previousDistance, (first.clientX + second.clientX) / 2, (first.clientY + second.clientY) / 2);
    previousDistance = distance;
  }

  function handleWheel(event: WheelEvent): void {
    if (!event.ctrlKey) return;
    event.preventDefault();
    event.stopPropagation();
    onChange(2 ** (-event.deltaY / WHEEL_DELTA_PER_DOUBLING), event.clientX, event.clientY);
    clearTimeout(wheelTimeoutId);
    wheelTimeoutId = setTimeout(() => onEnd?.(), WHEEL_END_DELAY_MS);
  }

  for (const type of ['touchstart', 'touchmove', 'touchend', 'touchcancel'] as const) {
    element.addEventListener(type, handleTouch, options);
  }
  element.addEventListener('wheel', handleWheel, options);
}
