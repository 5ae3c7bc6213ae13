import { cameraSlice, scanBinding } from '../../store/camera/slice';
import { cleanerBinding, cleanerSlice } from '../../store/cleaner/slice';
import { fileManagerSlice, filePreferencesBinding } from '../../store/fileManager/slice';
import type { Feature } from './types';

export const storageFeature: Feature = {
  storeModules: [
    { slice: cameraSlice, persistence: [scanBinding] },
    { slice: cleanerSlice, persistence: [cleanerBinding] },
    { slice: fileManagerSlice, persistence: [filePreferencesBinding] },
  ],
  screens: {
    Camera: { getComponent: () => require('../../screens/camera/CameraScreen').CameraScreen },
    Cleaner: { getComponent: () => require('../../screens/cleaner/CleanerScreen').CleanerScreen },
    Files: { getComponent: () => require('../../screens/files/FilesScreen').FilesScreen },
  },
};
