import type { Reducer } from '@reduxjs/toolkit';
import type { SagaGenerator } from 'typed-redux-saga';
import type { PersistenceBinding } from './persistence/bindings';

/** One domain's part of the store. */
export interface StoreModule {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- Reducer is invariant in its state type.
  slice?: { reducerPath: string; reducer: Reducer<any> };
  persistence?: PersistenceBinding[];
  /** Starts once the start-up records are loaded, and starts again if it throws. */
  saga?: () => SagaGenerator<void>;
}
