import type * as PermissionLibrary from 'react-native-permissions';
import type { Permission, PermissionService, RuntimePermission } from '../../services/core/permissions';
import type { WindowService } from '../../services/core/windows';
import type { Spec } from '../specs/NativeSpecialPermissions';

/** `notifications` has no manifest permission before Android 13, so the library has separate functions for it. */
type ManifestPermission = Exclude<RuntimePermission, 'notifications'>;

const MANIFEST_PERMISSIONS: Record<ManifestPermission, PermissionLibrary.Permission[]> = {
  activityRecognition: ['android.permission.ACTIVITY_RECOGNITION'],
  calendar: ['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR'],
  camera: ['android.permission.CAMERA'],
  contacts: ['android.permission.READ_CONTACTS'],
  microphone: ['android.permission.RECORD_AUDIO'],
  phoneCalls: ['android.permission.CALL_PHONE'],
};

function isManifestPermission(permission: Permission): permission is ManifestPermission {
  return permission in MANIFEST_PERMISSIONS;
}

function areAllGranted(statuses: Record<string, PermissionLibrary.PermissionStatus>): boolean {
  return Object.values(statuses).every(status => status === 'granted');
}

export function createPermissionService(
  library: typeof PermissionLibrary,
  specialPermissions: Spec,
  windows: WindowService,
): PermissionService {
  let previousRequest: Promise<unknown> = Promise.resolve();

  async function checkPermission(permission: Permission): Promise<boolean> {
    if (isManifestPermission(permission))
      return areAllGranted(await library.checkMultiple(MANIFEST_PERMISSIONS[permission]));
    if (permission === 'notifications') return (await library.checkNotifications()).status === 'granted';
    return specialPermissions.checkPermission(permission);
  }

  async function showPermissionDialog(permission: Permission): Promise<boolean> {
    if (isManifestPermission(permission))
      return areAllGranted(await library.requestMultiple(MANIFEST_PERMISSIONS[permission]));
    if (permission === 'notifications') return (await library.requestNotifications()).status === 'granted';
    return checkPermission(permission);
  }

  /**
   * A dialog pauses the window, and its request ends when any window is resumed. The library's result precedes that
   * event, and is lost if the requesting window closes.
   */
  function waitForDialog(permission: Permission): Promise<boolean> {
    return new Promise(resolve => {
      let wasPaused = false;
      const unsubscribe = windows.onActiveWindowChange(windowId => {
        if (windowId === null) {
          wasPaused = true;
        } else if (wasPaused) {
          unsubscribe();
          resolve(checkPermission(permission));
        }
      });
      const result = showPermissionDialog(permission);
      function settleWithoutDialog(): void {
        if (wasPaused) return;
        unsubscribe();
        resolve(result);
      }
      result.then(settleWithoutDialog, settleWithoutDialog);
    });
  }

  return {
    checkPermission,
    async requestPermission(permission) {
      if (await checkPermission(permission)) return true;
      // Android denies a request that is made while another permission dialog is open.
      const request = previousRequest.then(() => waitForDialog(permission));
      previousRequest = request.catch(() => undefined);
      return request;
    },
    openPermissionSettings(permission) {
      if (isManifestPermission(permission)) return library.openSettings('application');
      if (permission === 'notifications') return library.openSettings('notifications');
      return specialPermissions.openPermissionSettings(permission);
    },
  };
}
