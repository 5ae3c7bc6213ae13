export interface PhotoFraming {
  /** Fraction of the horizontal overflow that is cropped on the left. */
  focusX: number;
  /** Fraction of the vertical overflow that is cropped at the top. */
  focusY: number;
  /** At 1 the photo just covers the screen. */
  zoom: number;
  /** Opacity of the black overlay. */
  dimming: number;
}

export interface WallpaperService {
  setLockScreenScene: (sceneId: string) => Promise<void>;
  setLockScreenPhoto: (uri: string, framing: PhotoFraming) => Promise<void>;
  /** Has no effect if another app has since replaced the wallpaper. */
  clearLockScreen: () => Promise<void>;
}
