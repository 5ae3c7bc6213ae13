import { useEffect } from 'react';
import type { PersistenceBinding } from '../../store/persistence/bindings';
import { loadPersisted } from '../../store/persistence/sagas';
import { selectLoadStatus, type LoadStatus } from '../../store/persistence/slice';
import { useRuntime } from './useRuntime';
import { useSelectorWith } from './useSelectorWith';

/** Loads `binding` into the store and returns its status. */
export function usePersisted(binding: PersistenceBinding): LoadStatus {
  const { runSaga } = useRuntime();
  useEffect(() => void runSaga(loadPersisted, binding), [binding, runSaga]);
  return useSelectorWith(selectLoadStatus, binding.name);
}
