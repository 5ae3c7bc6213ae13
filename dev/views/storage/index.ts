import type { StorageServices } from '../../../src/services/storage';
import type { FakePhone } from '../../fakes';
import { createCameraView } from './CameraView';
import { createThumbnailDecoder } from './thumbnails';

export function createStorageViews(phone: FakePhone): Omit<StorageServices, keyof FakePhone> {
  phone.mediaLibrary.thumbnailDecoder.set(createThumbnailDecoder(phone.fileSystem));
  return { CameraView: createCameraView(phone) };
}
