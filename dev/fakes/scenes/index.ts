import type { BaseFakes } from '../base';
import { createFakePhotoPicker, type FakePhotoPicker } from './photoPicker';
import { createFakeWallpaper, type FakeWallpaper } from './wallpaper';

export interface SceneFakes {
  photoPicker: FakePhotoPicker;
  wallpaper: FakeWallpaper;
  sceneStillsUri: string;
}

export function createSceneFakes(base: BaseFakes): SceneFakes {
  return {
    photoPicker: createFakePhotoPicker(base),
    wallpaper: createFakeWallpaper(base.device),
    sceneStillsUri: '/scenes',
  };
}
