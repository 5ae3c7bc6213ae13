import type { Subscribe } from '../../src/services/subscription';

export interface Emitter<Event> {
  subscribe: Subscribe<Event>;
  emit: (event: Event) => void;
}

/** An observable value of a fake, which tests and the control panel read and change. */
export interface FakeState<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: Subscribe<Value>;
}

export interface DeviceCall {
  name: string;
  detail?: unknown;
}

/** What all fakes share. */
export interface FakeDevice {
  /** Outlives the app's process: a restart is new fakes on the same map. */
  disk: Map<string, string>;
  /** Returns a state that is saved to `disk` as JSON. */
  createDurableState: <Value>(name: string, initialValue: Value) => FakeState<Value>;
  calls: FakeState<DeviceCall[]>;
  logCall: (name: string, detail?: unknown) => void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: event => [...listeners].forEach(listener => listener(event)),
  };
}

export function createState<Value>(initialValue: Value): FakeState<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      changes.emit(value);
    },
    subscribe: changes.subscribe,
  };
}

/** Wraps `operation` as a native module would expose it: its result resolves and its exception rejects. */
export function convertToAsync<Arguments extends unknown[], Result>(
  operation: (...operationArguments: Arguments) => Result,
): (...operationArguments: Arguments) => Promise<Result> {
  return (...operationArguments) => new Promise(resolve => resolve(operation(...operationArguments)));
}

export function createFakeDevice(disk: Map<string, string>): FakeDevice {
  const calls = createState<DeviceCall[]>([]);
  return {
    disk,
    createDurableState<Value>(name: string, initialValue: Value) {
      const key = `state/${name}`;
      const json = disk.get(key);
      const state = createState(json === undefined ? initialValue : (JSON.parse(json) as Value));
      state.subscribe(value => disk.set(key, JSON.stringify(value)));
      return state;
    },
    calls,
    logCall: (name, detail) => calls.set([...calls.get(), { name, detail }]),
  };
}
