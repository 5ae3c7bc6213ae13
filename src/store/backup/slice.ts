import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { BackupStatus } from '../../../contracts/backup';
import { sessionChanged } from '../account/slice';
import { persistValue } from '../persistence/bindings';

export const backupLinkSchema = z.object({ userId: z.string(), generation: z.int() });
export type BackupLink = z.infer<typeof backupLinkSchema>;

const backupSettingsSchema = z.object({
  /** The backup that this phone has created or restored, and that the ledger describes. */
  link: backupLinkSchema.nullable(),
  /** The accounts that have been signed in since the user last agreed to an upload. */
  accountIds: z.array(z.string()),
  /** `null` until it is set: on, unless the account's backup has been deleted. */
  isAutomatic: z.boolean().nullable(),
  /** The packages that were installed when the app list was last updated. */
  installedPackageNames: z.array(z.string()),
});
type BackupSettings = z.infer<typeof backupSettingsSchema>;

/** Why an upload needs the user's agreement. */
export type BackupConflict = 'otherAccount' | 'existingBackup';
export type BackupFailure = 'backupFailed' | 'backupFull' | 'restoreFailed' | 'restoreUnreadable' | 'restoreUnfinished';

export interface BackupOperation {
  id: string;
  phase: 'upload' | 'download' | 'setupChoice' | 'apply' | 'delete';
  /** From 0 to 1 within the phase. */
  progress: number;
}

interface BackupState {
  settings: BackupSettings;
  status: BackupStatus | null;
  operation: BackupOperation | null;
  failure: BackupFailure | null;
}

const initialState: BackupState = {
  settings: { link: null, accountIds: [], isAutomatic: null, installedPackageNames: [] },
  status: null,
  operation: null,
  failure: null,
};

function isLinkedTo({ settings: { link } }: BackupState, { userId, generation }: BackupLink): boolean {
  return link?.userId === userId && link.generation === generation;
}

function reduceDeletion(state: BackupState): void {
  state.settings.link = null;
  state.settings.isAutomatic = false;
  state.status &&= { ...state.status, recordCount: 0, lastBackupAt: null };
  state.failure = null;
}

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    accountUsed({ settings }, { payload: userId }: PayloadAction<string>) {
      if (!settings.accountIds.includes(userId)) settings.accountIds.push(userId);
    },
    uploadAgreed({ settings }, { payload: userId }: PayloadAction<string>) {
      settings.accountIds = [userId];
    },
    automaticBackupToggled({ settings }, { payload }: PayloadAction<boolean>) {
      settings.isAutomatic = payload;
    },
    backupLinked({ settings }, { payload: { userId, generation } }: PayloadAction<BackupLink>) {
      settings.link = { userId, generation };
    },
    installedPackagesRecorded({ settings }, { payload }: PayloadAction<string[]>) {
      settings.installedPackageNames = payload;
    },
    statusReceived(state, { payload: status }: PayloadAction<BackupStatus>) {
      const { link, isAutomatic } = state.settings;
      const wasDeleted =
        link?.userId === status.userId
          ? link.generation !== status.generation
          : isAutomatic === null && status.generation > 0 && status.recordCount === 0;
      if (wasDeleted) reduceDeletion(state);
      state.status = status;
    },
    backupDeleted: reduceDeletion,
    /** Has no effect while another operation runs. */
    operationStarted(state, { payload }: PayloadAction<Omit<BackupOperation, 'progress'>>) {
      state.operation ??= { ...payload, progress: 0 };
    },
    operationProgressed(state, { payload }: PayloadAction<Omit<BackupOperation, 'id'>>) {
      if (state.operation) Object.assign(state.operation, payload);
    },
    operationEnded(state, { payload: id }: PayloadAction<string>) {
      if (state.operation?.id === id) state.operation = null;
    },
    failureChanged(state, { payload }: PayloadAction<BackupFailure | null>) {
      state.failure = payload;
    },
    backupSettingsRestored(state, { payload }: PayloadAction<BackupSettings>) {
      state.settings = payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionChanged, state => ({ ...state, status: null, failure: null })),
  selectors: {
    selectBackupSettings: state => state.settings,
    selectIsAutomaticBackupOn: state => state.settings.isAutomatic ?? true,
    selectBackupStatus: state => state.status,
    selectBackupOperation: state => state.operation,
    selectBackupFailure: state => state.failure,
    selectIsLinkedTo: isLinkedTo,
    selectBackupConflict(state): BackupConflict | null {
      const { settings, status } = state;
      if (!status) return null;
      if (settings.accountIds.some(userId => userId !== status.userId)) return 'otherAccount';
      return status.recordCount > 0 && !isLinkedTo(state, status) ? 'existingBackup' : null;
    },
  },
});

export const {
  accountUsed,
  uploadAgreed,
  automaticBackupToggled,
  backupLinked,
  installedPackagesRecorded,
  statusReceived,
  backupDeleted,
  operationStarted,
  operationProgressed,
  operationEnded,
  failureChanged,
} = backupSlice.actions;
export const {
  selectBackupSettings,
  selectIsAutomaticBackupOn,
  selectBackupStatus,
  selectBackupOperation,
  selectBackupFailure,
  selectIsLinkedTo,
  selectBackupConflict,
} = backupSlice.selectors;

export const operationCancelled = createAction('backup/operationCancelled');
/** The answer in the `setupChoice` phase: whose home screen and settings to keep. */
export const setupChosen = createAction<'backup' | 'phone'>('backup/setupChosen');

export const backupSettingsBinding = persistValue({
  name: 'backupSettings',
  schema: backupSettingsSchema,
  select: selectBackupSettings,
  restore: backupSlice.actions.backupSettingsRestored,
});
