import type { Runtime } from '../../src/store/runtime';
import type { FakePhone } from '../fakes';

declare global {
  /** Set by the browser entry point, for tests and the developer console. */
  interface Window {
    phone: FakePhone;
    runtime: Runtime;
  }
}
