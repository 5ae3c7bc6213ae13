import { all, type SagaGenerator } from 'typed-redux-saga';

export function* addCommunicationSamples(): SagaGenerator<void> {
  yield* all([]);
}
