import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { createRoot } from 'react-dom/client';
import { languageSchema } from '../contracts/language';
import { getRuntime } from '../src/app/runtime';
import { createFakePhone, type FakePhone } from './fakes';
import { startHeadlessRuntime } from './headlessRuntime';
import { applySetup, type SetupName } from './samples/setup';
import { BrowserDisk } from './web/browserDisk';
import { emulateTouchCancellation } from './web/touchCancellation';

/** Defined by the canvaskit.js script element. */
declare function CanvasKitInit(): Promise<unknown>;

/** `?setup=new|empty|sample` erases the phone first; `language` and `now` then set its system language and clock. */
async function createPhone(parameters: URLSearchParams): Promise<FakePhone> {
  const setup = parameters.get('setup') as SetupName | null;
  const now = parameters.get('now');
  if (setup) localStorage.clear();
  const options = { backendUrl: `${location.origin}/api`, disk: new BrowserDisk() };
  if (setup) {
    const phone = createFakePhone({
      ...options,
      language: languageSchema.catch('en').parse(parameters.get('language')),
    });
    phone.system.locale.set(phone.system.getLocale());
    if (now) phone.clock.setNow(Date.parse(now));
    const { runSaga, stopSagas } = await startHeadlessRuntime(phone);
    await runSaga(applySetup, phone, setup).toPromise();
    stopSagas();
    phone.clock.cancelTimeouts();
    history.replaceState(null, '', location.pathname);
  }
  return createFakePhone(options);
}

async function startPhone(): Promise<void> {
  emulateTouchCancellation();
  setWasmUrl('/dotlottie-player.wasm');
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
  // Skia reads the CanvasKit global when it is imported.
  const { addFakeViews } = await import('./views');
  const { PhoneFrame } = await import('./web/PhoneFrame');
  const { ControlPanel } = await import('./panel/ControlPanel');

  const services = addFakeViews(await createPhone(new URLSearchParams(location.search)));
  services.logger.entries.subscribe(entries => console.warn(entries.at(-1)?.operation, entries.at(-1)?.error));
  window.phone = services;
  window.runtime = getRuntime(services);
  createRoot(document.getElementById('phone') as HTMLElement).render(<PhoneFrame phone={services} />);
  createRoot(document.getElementById('panel') as HTMLElement).render(<ControlPanel phone={services} />);
}

new EventSource('/reloads').onmessage = () => location.reload();
void startPhone();
