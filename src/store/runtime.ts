import type { Store } from '@reduxjs/toolkit';
import type { Task } from 'redux-saga';
import type { SagaGenerator } from 'typed-redux-saga';
import type { Services } from '../services';

/** Runs a saga in the store's context. Errors reject `toPromise()`. */
export type SagaRunner = <Arguments extends unknown[], Result>(
  saga: (...sagaArguments: Arguments) => SagaGenerator<Result>,
  ...sagaArguments: Arguments
) => Omit<Task, 'toPromise'> & { toPromise: () => Promise<Result> };

/** The app without its user interface. */
export interface Runtime {
  services: Services;
  store: Store;
  runSaga: SagaRunner;
  /** Resolves once the start-up records are loaded and every module's saga runs. */
  startup: Promise<void>;
  stopSagas: () => void;
}
