export type Unsubscribe = () => void;

/** Registers `listener` for a stream of events. */
export type Subscribe<Event = void> = (listener: (event: Event) => void) => Unsubscribe;
