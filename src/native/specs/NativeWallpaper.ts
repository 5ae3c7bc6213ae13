import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setLockScreenScene: (sceneId: string) => Promise<void>;
  setLockScreenPhoto: (uri: string, focusX: number, focusY: number, zoom: number, dimming: number) => Promise<void>;
  clearLockScreen: () => Promise<void>;
}

export const NativeWallpaper = TurboModuleRegistry.getEnforcing<Spec>('NimboWallpaper');
