import { createElement } from 'react';
import type { StorageServices } from '../../services/storage';
import { deferService } from '../deferService';

export function createStorageServices(): StorageServices {
  return {
    mediaLibrary: deferService(() => require('./mediaLibrary').mediaLibrary as StorageServices['mediaLibrary']),
    CameraView: props => createElement(require('./CameraView').CameraView as StorageServices['CameraView'], props),
  };
}
