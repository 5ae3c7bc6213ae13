import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Permission } from '../../services/core/permissions';

const initialState: Partial<Record<Permission, boolean>> = {};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionChecked(state, { payload }: PayloadAction<{ permission: Permission; isGranted: boolean }>) {
      state[payload.permission] = payload.isGranted;
    },
  },
  selectors: {
    selectPermissions: state => state,
    /** `undefined` until `permission` has been checked. */
    selectIsPermissionGranted: (state, permission: Permission) => state[permission],
  },
});

export const { permissionChecked } = permissionsSlice.actions;
export const { selectPermissions, selectIsPermissionGranted } = permissionsSlice.selectors;
