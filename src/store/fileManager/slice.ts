import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { SORT_ORDERS } from '../../domain/files/sorting';
import type { TransferKind } from '../../domain/files/transfer';
import type { DirectoryEntry } from '../../services/files/fileSystem';
import { persistValue } from '../persistence/bindings';

const preferencesSchema = z.object({
  directoryOrder: z.enum(SORT_ORDERS),
  collectionOrder: z.enum(SORT_ORDERS),
  showsHidden: z.boolean(),
});
type FilePreferences = z.infer<typeof preferencesSchema>;

export type OperationKind = TransferKind | 'delete';

export interface NameConflict {
  source: DirectoryEntry;
  existing: DirectoryEntry;
  /** Whether further conflicts may follow. */
  hasMore: boolean;
}

/** `replace` applies to two files, and `merge` to two directories. */
export type ConflictResolution = 'keepBoth' | 'merge' | 'replace' | 'skip';

export interface FileOperation {
  kind: OperationKind;
  percent: number;
  currentName: string;
}

interface FileManagerState {
  preferences: FilePreferences;
  operation: FileOperation | null;
  conflict: NameConflict | null;
  /** Increases whenever the app has changed shared storage. */
  revision: number;
}

const initialState: FileManagerState = {
  preferences: { directoryOrder: 'nameAscending', collectionOrder: 'newest', showsHidden: false },
  operation: null,
  conflict: null,
  revision: 0,
};

export const fileManagerSlice = createSlice({
  name: 'fileManager',
  initialState,
  reducers: {
    filePreferencesChanged(state, { payload }: PayloadAction<Partial<FilePreferences>>) {
      Object.assign(state.preferences, payload);
    },
    operationProgressed(state, { payload }: PayloadAction<FileOperation>) {
      state.operation = payload;
    },
    operationEnded: state => ({ ...state, operation: null, conflict: null, revision: state.revision + 1 }),
    conflictFound(state, { payload }: PayloadAction<NameConflict>) {
      state.conflict = payload;
    },
    conflictResolved(state, _action: PayloadAction<{ resolution: ConflictResolution; appliesToAll: boolean }>) {
      state.conflict = null;
    },
    filesChanged(state) {
      state.revision++;
    },
  },
  selectors: {
    selectFilePreferences: state => state.preferences,
    selectFileOperation: state => state.operation,
    selectIsOperationRunning: state => state.operation !== null,
    selectNameConflict: state => state.conflict,
    selectFilesRevision: state => state.revision,
  },
});

export const {
  filePreferencesChanged,
  operationProgressed,
  operationEnded,
  conflictFound,
  conflictResolved,
  filesChanged,
} = fileManagerSlice.actions;
export const {
  selectFilePreferences,
  selectFileOperation,
  selectIsOperationRunning,
  selectNameConflict,
  selectFilesRevision,
} = fileManagerSlice.selectors;

export const operationCancelled = createAction('fileManager/operationCancelled');

export const filePreferencesBinding = persistValue({
  name: 'filePreferences',
  schema: preferencesSchema,
  select: selectFilePreferences,
  restore: filePreferencesChanged,
});
