import { all, call, put, select, takeLatest, type SagaGenerator } from 'typed-redux-saga';
import type { Permission } from '../../services/core/permissions';
import { appResumed } from '../device/slice';
import { getServices } from '../effects';
import type { StoreModule } from '../types';
import { permissionChecked, permissionsSlice, selectPermissions } from './slice';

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
