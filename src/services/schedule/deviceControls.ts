import type { Subscribe } from '../subscription';

export type VolumeStream = 'media' | 'ring' | 'alarm';

export interface Volume {
  /** In percent. A muted stream has level 0. */
  level: number;
  /** The number of levels above 0 that the stream has. */
  stepCount: number;
}

export type MediaKey = 'play' | 'pause' | 'stop' | 'next' | 'previous';

/** `title` and `artist` are empty when no app has a media session, and without the `notificationAccess` permission. */
export interface Playback {
  isPlaying: boolean;
  title: string;
  artist: string;
}

export interface Battery {
  /** In percent. */
  level: number;
  isCharging: boolean;
}

export type FlashlightState = 'on' | 'off' | 'missing';

export type DeviceControl = 'battery' | 'flashlight' | 'playback' | 'volume';

export interface DeviceControlService {
  getVolume: (stream: VolumeStream) => Promise<Volume>;
  /** Selects the step nearest to `level` percent. Rejects when Do Not Disturb forbids the change. */
  setVolume: (stream: VolumeStream, level: number) => Promise<void>;
  /** Unmuting restores the previous level. Rejects like `setVolume`. */
  setMuted: (stream: VolumeStream, isMuted: boolean) => Promise<void>;
  getPlayback: () => Promise<Playback>;
  pressMediaKey: (key: MediaKey) => Promise<void>;
  getFlashlight: () => Promise<FlashlightState>;
  /** Rejects while an app uses the camera. */
  setFlashlight: (isOn: boolean) => Promise<void>;
  getBattery: () => Promise<Battery>;
  /** Emits the control whose value may have changed. */
  onChange: Subscribe<DeviceControl>;
}
