import { all, type SagaGenerator } from 'typed-redux-saga';

export function* addLauncherSamples(): SagaGenerator<void> {
  yield* all([]);
}
