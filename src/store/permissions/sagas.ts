import { all, call, put, select, takeLatest, type SagaGenerator } from 'typed-redux-saga';
import type { Permission } from '../../services/core/permissions';
import { appResumed } from '../device/slice';
import { getServices } from '../effects';
import { navigationRequested } from '../navigation/routes';
import type { StoreModule } from '../types';
import { permissionChecked, permissionsSlice, selectPermissions } from './slice';

/** Android does not report whether it showed its dialog; a faster denial than this was not the user's. */
const MIN_DIALOG_DURATION_MS = 600;

export class PermissionDeniedError extends Error {
  readonly permission: Permission;

  constructor(permission: Permission) {
    super(`permission ${permission} is not granted`);
    this.name = 'PermissionDeniedError';
    this.permission = permission;
  }
}

export function* checkPermission(permission: Permission): SagaGenerator<boolean> {
  const { permissions } = yield* getServices();
  const isGranted = yield* call(permissions.checkPermission, permission);
  yield* put(permissionChecked({ permission, isGranted }));
  return isGranted;
}

export function* requestPermission(permission: Permission): SagaGenerator<boolean> {
  const { permissions } = yield* getServices();
  const isGranted = yield* call(permissions.requestPermission, permission);
  yield* put(permissionChecked({ permission, isGranted }));
  return isGranted;
}

/**
 * Requests `permission` and throws `PermissionDeniedError` when it is denied. In a command handler, the assistant
 * then shows the permission card and runs the command again once the permission is granted.
 */
export function* requirePermission(permission: Permission): SagaGenerator<void> {
  if (!(yield* requestPermission(permission))) throw new PermissionDeniedError(permission);
}

/** Requests `permission`, and opens its settings page when Android answers without showing a dialog. */
export function* obtainPermission(permission: Permission): SagaGenerator<void> {
  const { clock, permissions } = yield* getServices();
  const requestedAt = clock.getNow();
  if ((yield* requestPermission(permission)) || clock.getNow() - requestedAt > MIN_DIALOG_DURATION_MS) return;
  // Google Play requires the disclosure screen before the accessibility settings.
  if (permission === 'accessibility') yield* put(navigationRequested({ name: 'AccessibilityDisclosure' }));
  else yield* call(permissions.openPermissionSettings, permission);
}

function* recheckPermissions(): SagaGenerator<void> {
  const checkedPermissions = Object.keys(yield* select(selectPermissions)) as Permission[];
  yield* all(checkedPermissions.map(permission => call(checkPermission, permission)));
}

export const permissionsModule: StoreModule = {
  slice: permissionsSlice,
  *saga() {
    yield* takeLatest(appResumed, recheckPermissions);
  },
};
