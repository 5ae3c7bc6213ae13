import { useCallback, useEffect } from 'react';
import type { Permission } from '../../services/core/permissions';
import { checkPermission, obtainPermission } from '../../store/permissions/sagas';
import { selectIsPermissionGranted } from '../../store/permissions/slice';
import { useRuntime } from './useRuntime';
import { useSelectorWith } from './useSelectorWith';

export interface PermissionState {
  /** `undefined` until the first check. It is checked again whenever the app is resumed. */
  isGranted: boolean | undefined;
  /** Shows the system dialog, or the settings page when Android shows no dialog. */
  requestAccess: () => void;
}

export function usePermission(permission: Permission): PermissionState {
  const { runSaga } = useRuntime();
  useEffect(() => void runSaga(checkPermission, permission), [permission, runSaga]);
  return {
    isGranted: useSelectorWith(selectIsPermissionGranted, permission),
    requestAccess: useCallback(() => void runSaga(obtainPermission, permission), [permission, runSaga]),
  };
}
