import { all, type SagaGenerator } from 'typed-redux-saga';

export function* addToolsSamples(): SagaGenerator<void> {
  yield* all([]);
}
