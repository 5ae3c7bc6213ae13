import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakePhone } from '../../dev/fakes';
import { applySetup } from '../../dev/samples/setup';
import { App } from '../../src/app/App';
import { getRuntime } from '../../src/app/runtime';
import { createSceneServices } from '../../src/native/scenes';
import { flushPromises, TEST_NOW } from './testApp';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const WINDOW_METRICS = { frame: FRAME, insets: { top: 24, right: 0, bottom: 24, left: 0 } };

/** NativeWind replaces all components named `SafeAreaProvider` with one shim, so a wrapper of that name recurses. */
function WindowMetricsProvider({ children }) {
  return <SafeAreaProvider initialMetrics={WINDOW_METRICS}>{children}</SafeAreaProvider>;
}

function CameraView({ onReady }) {
  useEffect(() => onReady({ hasFlash: true, canFlip: true, minZoom: 0.6, maxZoom: 8 }), [onReady]);
  return null;
}

const VIEWS = {
  CameraView,
  DatePicker: () => null,
  DocumentView: () => null,
  HostedWidgetView: () => null,
  LottiePlayer: createSceneServices().LottiePlayer,
  SafeAreaProvider: WindowMetricsProvider,
};

/** Starts the runtime that `App` uses on an offline fake phone. `preparePhone(phone)` runs before start-up. */
export async function startRenderRuntime({ setup = 'sample', preparePhone } = {}) {
  const phone = { ...createFakePhone({ frozenAt: TEST_NOW }), ...VIEWS };
  phone.network.isOnline.set(false);
  preparePhone?.(phone);
  const runtime = getRuntime(phone);
  await runtime.startup;
  await runtime.runSaga(applySetup, phone, setup).toPromise();
  return { phone, runtime, store: runtime.store };
}

/** Renders `App` in a new window at `route`, or in the launcher's window without one. */
export async function renderApp({ route, ...options } = {}) {
  const app = await startRenderRuntime(options);
  render(<App services={app.phone} windowId={route && app.phone.windows.openWindow(route)} initialRoute={route} />);
  await act(flushPromises);
  return app;
}

export function pressElement(element) {
  return act(async () => fireEvent.press(element));
}

/** Reports the window's size to every view that waits for its layout. Jest computes none. */
export async function emitLayoutEvents() {
  const views = screen.root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
  const event = { nativeEvent: { layout: FRAME }, persist() {} };
  await act(async () => views.forEach(view => fireEvent(view, 'layout', event)));
}
