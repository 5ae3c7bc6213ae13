import { all, type SagaGenerator } from 'typed-redux-saga';

export function* addScheduleSamples(): SagaGenerator<void> {
  yield* all([]);
}
