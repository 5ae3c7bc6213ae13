import { buffers, CANCEL, eventChannel } from 'redux-saga';
import { call, getContext, take, type SagaGenerator } from 'typed-redux-saga';
import type { Services } from '../services';
import type { Subscribe } from '../services/subscription';

export function* getServices(): SagaGenerator<Services> {
  return yield* getContext<Services>('services');
}

/** Runs `handleEvent` for each event of a service, in order, until the calling saga is cancelled. */
export function* watchEvents<Event>(
  subscribe: Subscribe<Event>,
  handleEvent: (event: Event) => SagaGenerator<unknown>,
): SagaGenerator<void> {
  const channel = eventChannel<{ event: Event }>(emit => subscribe(event => emit({ event })), buffers.expanding());
  try {
    while (true) {
      const { event } = yield* take(channel);
      yield* call(handleEvent, event);
    }
  } finally {
    channel.close();
  }
}

/** Like `delay`, on the injected clock. */
export function* waitForTimeout(delayMs: number): SagaGenerator<void> {
  const { clock } = yield* getServices();
  const channel = eventChannel<true>(emit => clock.scheduleTimeout(() => emit(true), delayMs));
  try {
    yield* take(channel);
  } finally {
    channel.close();
  }
}

/** Calls `operation`, and calls `cancelOperation` if the calling saga is cancelled before it settles. */
export function* callCancellable<Result>(
  operation: () => Promise<Result>,
  cancelOperation: () => void,
): SagaGenerator<Result> {
  return yield* call((): Promise<Result> => Object.assign(operation(), { [CANCEL]: cancelOperation }));
}

/** Calls `operation` with a signal that is aborted when the calling saga is cancelled. */
export function* callWithSignal<Result>(operation: (signal: AbortSignal) => Promise<Result>): SagaGenerator<Result> {
  const controller = new AbortController();
  return yield* callCancellable(
    () => operation(controller.signal),
    () => controller.abort(),
  );
}
