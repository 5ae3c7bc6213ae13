import type { ComponentType } from 'react';
import type { PhotoPickerService } from './photoPicker';
import type { WallpaperService } from './wallpaper';
import type { SharedValue } from 'react-native-reanimated';

export interface LottiePlayerProps {
  /** A Lottie document. */
  animation: object;
  /** From 0 to 1. The player has no clock, and draws only when this changes. */
  progress: SharedValue<number>;
  onLoad: () => void;
}

export interface SceneServices {
  photoPicker: PhotoPickerService;
  wallpaper: WallpaperService;
  /** URI of the bundled directory of scene stills. */
  sceneStillsUri: string;
  /** Fills its parent. */
  LottiePlayer: ComponentType<LottiePlayerProps>;
}
