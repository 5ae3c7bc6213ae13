const TOUCH_SLOP = 12;
const GESTURE_AREAS = '[data-testid="home-screen"], [data-testid="folder-grid"]';
const LONG_PRESS_RESULTS = '[data-testid="drag-preview"], [data-testid="edit-toolbar"]';

/** Android cancels a press when a swipe or long-press takes over the touch. A browser still dispatches its click. */
export function emulateTouchCancellation(): void {
  let downEvent: PointerEvent | undefined;
  let resultAtDown: Element | null = null;
  let isCancelled = false;

  function handlePointerDown(event: PointerEvent): void {
    downEvent = event;
    resultAtDown = document.querySelector(LONG_PRESS_RESULTS);
  }

  function handlePointerUp({ x, y }: PointerEvent): void {
    isCancelled =
      downEvent?.target instanceof Element &&
      downEvent.target.closest(GESTURE_AREAS) !== null &&
      (Math.hypot(x - downEvent.x, y - downEvent.y) > TOUCH_SLOP ||
        ![null, resultAtDown].includes(document.querySelector(LONG_PRESS_RESULTS)));
  }

  function handleClick(event: MouseEvent): void {
    // A click from the keyboard has a `detail` of 0.
    if (isCancelled && event.detail > 0) event.stopPropagation();
  }

  addEventListener('pointerdown', handlePointerDown, { capture: true });
  addEventListener('pointerup', handlePointerUp, { capture: true });
  addEventListener('click', handleClick, { capture: true });
}
