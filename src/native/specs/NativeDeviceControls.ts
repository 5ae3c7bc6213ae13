import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getVolume: (stream: string) => Promise<{ level: number; stepCount: number }>;
  setVolume: (stream: string, level: number) => Promise<void>;
  setMuted: (stream: string, isMuted: boolean) => Promise<void>;
  getPlayback: () => Promise<{ isPlaying: boolean; title: string; artist: string }>;
  pressMediaKey: (key: string) => Promise<void>;
  getFlashlight: () => Promise<'on' | 'off' | 'missing'>;
  setFlashlight: (isOn: boolean) => Promise<void>;
  getBattery: () => Promise<{ level: number; isCharging: boolean }>;
  readonly onControlChange: CodegenTypes.EventEmitter<string>;
}

export const NativeDeviceControls = TurboModuleRegistry.getEnforcing<Spec>('NimboDeviceControls');
