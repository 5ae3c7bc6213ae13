/** Permissions that Android grants in a dialog. */
export type RuntimePermission =
  'activityRecognition' | 'calendar' | 'camera' | 'contacts' | 'microphone' | 'notifications' | 'phoneCalls';

/** Permissions that Android grants only on a page of the system settings. */
export type SpecialPermission = 'accessibility' | 'exactAlarms' | 'files' | 'fullScreenAlarms' | 'notificationAccess';

export type Permission = RuntimePermission | SpecialPermission;

export interface PermissionService {
  /** Resolves to whether `permission` is granted. */
  checkPermission: (permission: Permission) => Promise<boolean>;
  /** Shows the system dialog where Android has one for `permission`, and resolves to whether it is granted. */
  requestPermission: (permission: Permission) => Promise<boolean>;
  openPermissionSettings: (permission: Permission) => Promise<void>;
}
