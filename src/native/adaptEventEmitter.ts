import type { Subscribe } from '../services/subscription';

/** Adapts an `EventEmitter` property of a TurboModule spec. */
export function adaptEventEmitter<Event>(
  addListener: (listener: (event: Event) => void) => { remove: () => void },
): Subscribe<Event> {
  return listener => {
    const subscription = addListener(listener);
    return () => subscription.remove();
  };
}
