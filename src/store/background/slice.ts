import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { PhotoFraming } from '../../services/scenes/wallpaper';
import { getActionTimestamp } from '../timestamps';
import { DEFAULT_SCENE_ID, SCENE_IDS, type SceneId } from './sceneIds';

export const MAX_ZOOM = 3;
export const MAX_DIMMING = 0.8;
export const DEFAULT_FRAMING: PhotoFraming = { focusX: 0.5, focusY: 0.5, zoom: 1, dimming: 0.4 };

const photoSchema = z.object({
  uri: z.string(),
  width: z.number().positive(),
  height: z.number().positive(),
  framing: z.object({
    focusX: z.number().min(0).max(1),
    focusY: z.number().min(0).max(1),
    zoom: z.number().min(1).max(MAX_ZOOM),
    dimming: z.number().min(0).max(MAX_DIMMING),
  }),
});

export const backgroundSchema = z.object({
  /** A backup from a newer release may name a scene that this one lacks. */
  sceneId: z.enum(SCENE_IDS).catch(DEFAULT_SCENE_ID),
  /** Stays in the gallery while a scene is shown. */
  photo: photoSchema.nullable(),
  showsPhoto: z.boolean(),
  isOnLockScreen: z.boolean(),
  updatedAt: z.number(),
});
export type BackgroundPhoto = z.infer<typeof photoSchema>;
type Background = z.infer<typeof backgroundSchema>;

const initialState: Background = {
  sceneId: DEFAULT_SCENE_ID,
  photo: null,
  showsPhoto: false,
  isOnLockScreen: false,
  updatedAt: 0,
};

export const backgroundSlice = createSlice({
  name: 'background',
  initialState,
  reducers: {
    sceneSelected(state, action: PayloadAction<SceneId>) {
      Object.assign(state, { sceneId: action.payload, showsPhoto: false, updatedAt: getActionTimestamp(action) });
    },
    photoSelected(state, action: PayloadAction<BackgroundPhoto>) {
      Object.assign(state, { photo: action.payload, showsPhoto: true, updatedAt: getActionTimestamp(action) });
    },
    photoRemoved(state, action: PayloadAction) {
      Object.assign(state, { photo: null, showsPhoto: false, updatedAt: getActionTimestamp(action) });
    },
    /** Puts this phone's own photo, if any, back in the gallery. Not an edit, so `updatedAt` is unchanged. */
    restoredPhotoRejected(state, { payload: localPhoto }: PayloadAction<BackgroundPhoto | null>) {
      Object.assign(state, { photo: localPhoto, showsPhoto: false });
    },
    lockScreenToggled(state, action: PayloadAction<boolean>) {
      Object.assign(state, { isOnLockScreen: action.payload, updatedAt: getActionTimestamp(action) });
    },
    lockScreenUpdateFailed(state) {
      state.isOnLockScreen = false;
    },
    backgroundRestored: (_state, { payload }: PayloadAction<Background>) => payload,
  },
  selectors: {
    selectBackground: state => state,
    selectSceneId: state => state.sceneId,
    selectSavedPhoto: state => state.photo,
    selectVisiblePhoto: state => (state.showsPhoto ? state.photo : null),
    selectIsOnLockScreen: state => state.isOnLockScreen,
    selectLockScreenImage: state => (state.isOnLockScreen ? (state.showsPhoto && state.photo) || state.sceneId : null),
  },
});

export const {
  sceneSelected,
  photoSelected,
  photoRemoved,
  restoredPhotoRejected,
  lockScreenToggled,
  lockScreenUpdateFailed,
  backgroundRestored,
} = backgroundSlice.actions;
export const {
  selectBackground,
  selectSceneId,
  selectSavedPhoto,
  selectVisiblePhoto,
  selectIsOnLockScreen,
  selectLockScreenImage,
} = backgroundSlice.selectors;
