import { put, select, type SagaGenerator } from 'typed-redux-saga';
import { createId } from '../../domain/ids';
import { findReplacedFact, type FactContent } from '../../domain/memory/facts';
import { loadPersisted } from '../persistence/sagas';
import { factsSaved, memoryBinding, selectFacts, type MemoryFact } from './slice';

export function* loadFacts(): SagaGenerator<MemoryFact[]> {
  yield* loadPersisted(memoryBinding);
  return yield* select(selectFacts);
}

/** Returns the fact that `content` replaced, if there was one. */
export function* saveFact(content: FactContent): SagaGenerator<MemoryFact | undefined> {
  const replacedFact = findReplacedFact(yield* loadFacts(), content);
  yield* put(factsSaved([{ ...content, id: replacedFact?.id ?? createId() }]));
  return replacedFact;
}
