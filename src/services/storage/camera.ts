import type { Ref } from 'react';

export type CameraMode = 'photo' | 'video' | 'document';
export type CameraPosition = 'back' | 'front';
export type FlashMode = 'off' | 'auto' | 'on';

export interface CameraCapabilities {
  hasFlash: boolean;
  canFlip: boolean;
  minZoom: number;
  maxZoom: number;
}

export interface RecordingOptions {
  /** The camera appends its container's extension, and creates the directory if it is missing. */
  pathWithoutExtension: string;
  maxByteCount: number;
  stopSignal: AbortSignal;
}

export interface CameraHandle {
  /** Resolves to the path of a JPEG file in the cache, or rejects with a `FileError`. */
  takePhoto: () => Promise<string>;
  /** Records until `stopSignal` is aborted or the system ends the recording, and resolves to the file's path. */
  recordVideo: (options: RecordingOptions) => Promise<string>;
  /** `point` is in dp from the view's top left corner. */
  focusAt: (point: { x: number; y: number }) => void;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  mode: CameraMode;
  position: CameraPosition;
  /** In video mode, `on` lights the torch. */
  flashMode: FlashMode;
  zoom: number;
  /** Requires the microphone permission. */
  recordsAudio: boolean;
  isActive: boolean;
  /** Called whenever a newly configured camera can capture. */
  onReady: (capabilities: CameraCapabilities) => void;
  /** There is no camera, it cannot be opened, or another app keeps it. */
  onError: (error: Error) => void;
}
