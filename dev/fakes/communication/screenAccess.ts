import type { ScreenAccessService, ScreenSnapshot } from '../../../src/services/communication/screenAccess';
import type { BaseFakes } from '../base';
import { convertToAsync, createEmitter } from '../device';

const SNAPSHOT_LIFETIME_MS = 10 * 60_000;

export interface FakeScreenAccess extends ScreenAccessService {
  /** Does what the accessibility button and the assist gesture do. An external screen is captured as a web page. */
  openAssistWindow: () => void;
}

export function createFakeScreenAccess({ clock, device, permissions, windows }: BaseFakes): FakeScreenAccess {
  const serviceStops = createEmitter();
  let isServiceRunning = permissions.statuses.get().accessibility === 'granted';
  let isCaptureEnabled = false;
  let snapshot: ScreenSnapshot | null = null;
  let assistWindowId = '';

  permissions.statuses.subscribe(({ accessibility }) => {
    const hasStopped = isServiceRunning && accessibility !== 'granted';
    isServiceRunning = accessibility === 'granted';
    if (!hasStopped) return;
    snapshot = null;
    serviceStops.emit();
  });

  return {
    openAssistWindow() {
      windows.closeWindow(assistWindowId);
      const screen = windows.activityStack.get().at(-1);
      snapshot = null;
      if (isServiceRunning && isCaptureEnabled && screen && 'title' in screen) {
        const capturedAt = clock.getNow();
        device.logCall('screenAccess.captureScreen');
        snapshot = {
          text: `${screen.title}\n${screen.text ?? ''}`.trim(),
          packageName: 'org.example.browser',
          capturedAt,
          expiresAt: capturedAt + SNAPSHOT_LIFETIME_MS,
        };
      }
      assistWindowId = windows.openWindow({ name: 'Voice' });
    },
    performGlobalAction: convertToAsync(action => {
      if (!isServiceRunning) return false;
      device.logCall('screenAccess.performGlobalAction', action);
      windows.closeWindow(assistWindowId);
      if (action === 'back') windows.pressBack();
      if (action === 'lock') windows.openExternalScreen({ title: 'Lock screen', text: 'The phone is locked.' });
      if (action === 'recents') windows.openExternalScreen({ title: 'Recent apps' });
      return true;
    }),
    setCaptureEnabled(isEnabled) {
      isCaptureEnabled = isEnabled;
      if (!isEnabled) snapshot = null;
    },
    getSnapshot: convertToAsync(() => {
      if (snapshot && clock.getNow() >= snapshot.expiresAt) snapshot = null;
      return snapshot;
    }),
    onServiceStop: serviceStops.subscribe,
  };
}
