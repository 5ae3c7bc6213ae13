import type { Permission, PermissionService } from '../../../src/services/core/permissions';
import { convertToAsync, type FakeDevice, type FakeState } from '../device';
import type { FakeWindows } from './windows';

/** A `requestable` permission is granted when the app requests it, as if the user had accepted the dialog. */
export type PermissionStatus = 'granted' | 'denied' | 'requestable';

const INITIAL_STATUSES: Record<Permission, PermissionStatus> = {
  accessibility: 'denied',
  activityRecognition: 'requestable',
  calendar: 'requestable',
  camera: 'requestable',
  contacts: 'requestable',
  exactAlarms: 'granted',
  files: 'granted',
  fullScreenAlarms: 'granted',
  microphone: 'requestable',
  notificationAccess: 'granted',
  notifications: 'requestable',
  phoneCalls: 'requestable',
};

export const PERMISSIONS = Object.keys(INITIAL_STATUSES) as Permission[];

export interface FakePermissions extends PermissionService {
  statuses: FakeState<Record<Permission, PermissionStatus>>;
  /** Changes a permission as the user would: the app leaves the foreground and is resumed. */
  setStatus: (permission: Permission, status: PermissionStatus) => void;
  /** Grants `permissions` without resuming the app. */
  grantPermissions: (permissions: Permission[]) => void;
}

export function createFakePermissions(device: FakeDevice, windows: FakeWindows): FakePermissions {
  const statuses = device.createDurableState('permissions', INITIAL_STATUSES);
  const isGranted = (permission: Permission): boolean => statuses.get()[permission] === 'granted';

  function grantPermissions(permissions: Permission[]): void {
    statuses.set({ ...statuses.get(), ...Object.fromEntries(permissions.map(permission => [permission, 'granted'])) });
  }

  return {
    statuses,
    grantPermissions,
    setStatus(permission, status) {
      windows.openExternalScreen({ title: 'Settings', permission });
      statuses.set({ ...statuses.get(), [permission]: status });
      windows.pressBack();
    },
    checkPermission: convertToAsync(isGranted),
    async requestPermission(permission) {
      if (statuses.get()[permission] === 'requestable') {
        device.logCall('permissions.requestPermission', permission);
        // Android pauses the window while its dialog is open.
        windows.openExternalScreen({ title: 'Permission', permission });
        grantPermissions([permission]);
        await Promise.resolve();
        windows.pressBack();
      }
      return isGranted(permission);
    },
    openPermissionSettings: convertToAsync(permission => {
      device.logCall('permissions.openPermissionSettings', permission);
      windows.openExternalScreen({ title: 'Settings', permission });
    }),
  };
}
