import { createElement } from 'react';
import type { SceneServices } from '../../services/scenes';
import type { PhotoPickerService } from '../../services/scenes/photoPicker';
import type { WallpaperService } from '../../services/scenes/wallpaper';
import { deferService } from '../deferService';
import type { Spec as PhotoPickerSpec } from '../specs/NativePhotoPicker';
import type { Spec as WallpaperSpec } from '../specs/NativeWallpaper';

function createPhotoPickerService(nativeModule: PhotoPickerSpec): PhotoPickerService {
  return {
    async pickPhoto() {
      const contentUri = await nativeModule.choosePhoto();
      return contentUri ? nativeModule.importPhoto(contentUri) : null;
    },
    hasPhoto: uri => nativeModule.hasPhoto(uri),
    deletePhoto: uri => nativeModule.deletePhoto(uri),
  };
}

function createWallpaperService(nativeModule: WallpaperSpec): WallpaperService {
  return {
    setLockScreenScene: sceneId => nativeModule.setLockScreenScene(sceneId),
    setLockScreenPhoto: (uri, { focusX, focusY, zoom, dimming }) =>
      nativeModule.setLockScreenPhoto(uri, focusX, focusY, zoom, dimming),
    clearLockScreen: () => nativeModule.clearLockScreen(),
  };
}

export function createSceneServices(): SceneServices {
  return {
    photoPicker: deferService(() =>
      createPhotoPickerService(require('../specs/NativePhotoPicker').NativePhotoPicker as PhotoPickerSpec),
    ),
    wallpaper: deferService(() =>
      createWallpaperService(require('../specs/NativeWallpaper').NativeWallpaper as WallpaperSpec),
    ),
    sceneStillsUri: 'asset:/scenes',
    LottiePlayer: props =>
      createElement(require('./LottiePlayer').LottiePlayer as SceneServices['LottiePlayer'], props),
  };
}
