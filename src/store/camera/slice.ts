import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { DirectoryEntry } from '../../services/files/fileSystem';
import { persistValue } from '../persistence/bindings';

export const PAGE_FILTERS = ['original', 'contrast', 'monochrome'] as const;

export const MAX_PAGE_COUNT = 20;

const MAX_CAPTURE_COUNT = 30;

const pointSchema = z.object({ x: z.number(), y: z.number() });
const scanPageSchema = z.object({
  id: z.uuid(),
  photoSize: z.object({ width: z.number(), height: z.number() }),
  zoom: z.number(),
  corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]),
  quarterTurnCount: z.int().min(0).max(3),
  filter: z.enum(PAGE_FILTERS),
});
export type ScanPage = z.infer<typeof scanPageSchema>;

interface CameraState {
  /** The scan that has not been saved as a PDF yet. */
  pages: ScanPage[];
  /** The latest photos and videos in shared storage, newest first. */
  captures: DirectoryEntry[];
  /** Private files that are being copied to shared storage, and those whose copy failed. */
  publishingPaths: string[];
  failedPaths: string[];
  hasRecoveredRecordings: boolean;
}

const initialState: CameraState = {
  pages: [],
  captures: [],
  publishingPaths: [],
  failedPaths: [],
  hasRecoveredRecordings: false,
};

export const cameraSlice = createSlice({
  name: 'camera',
  initialState,
  reducers: {
    pagesReplaced(state, { payload }: PayloadAction<ScanPage[]>) {
      state.pages = payload;
    },
    pageAdded(state, { payload }: PayloadAction<ScanPage>) {
      state.pages.push(payload);
    },
    pageChanged(state, { payload }: PayloadAction<ScanPage>) {
      state.pages = state.pages.map(page => (page.id === payload.id ? payload : page));
    },
    pageMovedEarlier({ pages }, { payload: index }: PayloadAction<number>) {
      if (index > 0) pages.splice(index - 1, 0, ...pages.splice(index, 1));
    },
    pagesRemoved(state, { payload: ids }: PayloadAction<string[]>) {
      state.pages = state.pages.filter(page => !ids.includes(page.id));
    },
    publishingStarted(state, { payload: path }: PayloadAction<string>) {
      state.publishingPaths.push(path);
      state.failedPaths = state.failedPaths.filter(candidate => candidate !== path);
    },
    publishingEnded(state, { payload }: PayloadAction<{ path: string; hasFailed: boolean }>) {
      state.publishingPaths = state.publishingPaths.filter(candidate => candidate !== payload.path);
      if (payload.hasFailed) state.failedPaths.push(payload.path);
    },
    recordingRecoveryStarted(state) {
      state.hasRecoveredRecordings = true;
    },
    captureAdded(state, { payload }: PayloadAction<DirectoryEntry>) {
      state.captures = [payload, ...state.captures].slice(0, MAX_CAPTURE_COUNT);
    },
    captureRemoved(state, { payload: path }: PayloadAction<string>) {
      state.captures = state.captures.filter(capture => capture.path !== path);
    },
  },
  selectors: {
    selectScanPages: state => state.pages,
    selectCaptures: state => state.captures,
    selectPublishingPaths: state => state.publishingPaths,
    selectHasRecoveredRecordings: state => state.hasRecoveredRecordings,
    selectUnsavedCaptureCount: state => state.failedPaths.length,
  },
});

export const {
  pageAdded,
  pageChanged,
  pageMovedEarlier,
  pagesRemoved,
  publishingStarted,
  publishingEnded,
  recordingRecoveryStarted,
  captureAdded,
  captureRemoved,
} = cameraSlice.actions;
export const {
  selectScanPages,
  selectCaptures,
  selectPublishingPaths,
  selectHasRecoveredRecordings,
  selectUnsavedCaptureCount,
} = cameraSlice.selectors;

export const scanBinding = persistValue({
  name: 'scanPages',
  schema: z.array(scanPageSchema),
  select: selectScanPages,
  restore: cameraSlice.actions.pagesReplaced,
});
