import type { ComponentType } from 'react';
import type { CameraViewProps } from './camera';
import type { MediaLibraryService } from './mediaLibrary';

export interface StorageServices {
  mediaLibrary: MediaLibraryService;
  /** The camera's preview. It fills its parent and needs the camera permission. */
  CameraView: ComponentType<CameraViewProps>;
}
