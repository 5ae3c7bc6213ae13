import { useState } from 'react';
import { useRuntime } from './useRuntime';

const valuesByStore = new WeakMap<object, Map<string, unknown>>();

/** Component state by key. It is never stored, and lasts as long as the process. */
export function useRetainedValues(): Map<string, unknown> {
  const { store } = useRuntime();
  if (!valuesByStore.has(store)) valuesByStore.set(store, new Map());
  return valuesByStore.get(store)!;
}

/** Like `useState`, but the next mount with the same `key` starts from the last value. */
export function useRetainedState<Value>(key: string, initialValue: Value): [Value, (value: Value) => void] {
  const retainedValues = useRetainedValues();
  const [value, setValue] = useState(retainedValues.has(key) ? (retainedValues.get(key) as Value) : initialValue);

  function retainValue(nextValue: Value): void {
    retainedValues.set(key, nextValue);
    setValue(nextValue);
  }

  return [value, retainValue];
}
