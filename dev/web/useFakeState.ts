import { useSyncExternalStore } from 'react';
import type { FakeState } from '../fakes/device';

export function useFakeState<Value>(state: FakeState<Value>): Value {
  return useSyncExternalStore(state.subscribe, state.get);
}
