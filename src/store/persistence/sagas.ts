import { call, getContext, type SagaGenerator } from 'typed-redux-saga';
import type { PersistenceBinding } from './bindings';
import type { Persister } from './persister';

export function* getPersister(): SagaGenerator<Persister> {
  return yield* getContext<Persister>('persister');
}

/** Returns once the records of `bindings` are in the store. Throws when storage cannot be read. */
export function* loadPersisted(...bindings: PersistenceBinding[]): SagaGenerator<void> {
  const { loadBindings } = yield* getPersister();
  yield* call(loadBindings, bindings);
}

/** Returns once the current state is in storage. Throws when a write fails. */
export function* flushPersisted(): SagaGenerator<void> {
  const { flushChanges } = yield* getPersister();
  yield* call(flushChanges);
}
