import { createRuntime } from '../src/app/runtime';
import type { Services } from '../src/services';
import { getInstalledApps } from '../src/store/apps/sagas';
import type { Runtime } from '../src/store/runtime';
import type { FakePhone } from './fakes';

/** Starts the real store and sagas on `phone`. No saga uses a native view, so none is passed. */
export async function startHeadlessRuntime(phone: FakePhone): Promise<Runtime> {
  const runtime = createRuntime(phone as FakePhone & Services);
  await runtime.startup;
  await runtime.runSaga(getInstalledApps).toPromise();
  return runtime;
}
