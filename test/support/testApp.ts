import { createFakePhone } from '../../dev/fakes';
import { startHeadlessRuntime } from '../../dev/headlessRuntime';
import { runTextTurn } from '../../src/assistant/turn';
import { QUARANTINE_PARTITION } from '../../src/store/persistence/recordStorage';
import { flushPersisted } from '../../src/store/persistence/sagas';

export const TEST_NOW = new Date(2027, 2, 10, 14, 20).getTime();

/** Resolves after all pending promise callbacks have run. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

export async function waitUntil(predicate, timeoutMs = 10_000) {
  const deadline = Date.now() + timeoutMs;
  while (!predicate()) {
    if (Date.now() > deadline) throw new Error(`predicate is still false after ${timeoutMs} ms: ${predicate}`);
    await new Promise(resolve => setTimeout(resolve, 2));
  }
}

/**
 * Starts the real store and sagas on a fake phone with a frozen clock.
 * `options` are those of `createFakePhone`, and `preparePhone(phone)`, which runs before start-up.
 */
export async function startTestApp({ preparePhone, ...options } = {}) {
  const phone = createFakePhone({ frozenAt: TEST_NOW, ...options });
  await preparePhone?.(phone);
  const runtime = await startHeadlessRuntime(phone);
  const runSaga = (saga, ...sagaArguments) => runtime.runSaga(saga, ...sagaArguments).toPromise();
  return {
    phone,
    runtime,
    runSaga,
    select: (selector, ...selectorArguments) => selector(runtime.store.getState(), ...selectorArguments),
    /** Dispatches `action` and waits for the sagas that it starts, up to their first timeout or network call. */
    async dispatch(action) {
      runtime.store.dispatch(action);
      await flushPromises();
    },
    /** Submits `text` to the assistant and returns the last result of the turn. */
    submitText: async text => (await runSaga(runTextTurn, text)).at(-1)?.result,
    /** Returns the details of the device calls named `name`. */
    listCalls: name =>
      phone.device.calls
        .get()
        .filter(call => call.name === name)
        .map(call => call.detail),
    /** Ends the process and starts a new one on the same storage. */
    async restartApp() {
      await flushPromises();
      await runSaga(flushPersisted);
      runtime.stopSagas();
      return startTestApp({ ...options, disk: phone.device.disk });
    },
    listQuarantinedKeys: () => phone.storage.listKeys(QUARANTINE_PARTITION),
  };
}
