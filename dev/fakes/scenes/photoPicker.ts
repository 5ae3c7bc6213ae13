import type { PhotoPickerService, StoredPhoto } from '../../../src/services/scenes/photoPicker';
import { SAMPLE_PHOTO } from '../../samples/photo';
import { requestActivityResult } from '../activities';
import type { BaseFakes } from '../base';
import { convertToAsync, createState, type FakeState } from '../device';

export interface FakePhotoPicker extends PhotoPickerService {
  /** What the user does in the system picker. */
  selection: FakeState<StoredPhoto | 'cancelled' | 'corrupt'>;
  /** Ids of the copies in app storage. A copy's URI ends with `#<id>`. */
  storedIds: FakeState<number[]>;
}

export function createFakePhotoPicker({ device, windows }: BaseFakes): FakePhotoPicker {
  const selection: FakePhotoPicker['selection'] = createState<StoredPhoto | 'cancelled' | 'corrupt'>(SAMPLE_PHOTO);
  const storedIds = device.createDurableState<number[]>('photoIds', []);
  const lastId = device.createDurableState('lastPhotoId', 0);
  const parseId = (uri: string): number => Number(uri.split('#').at(-1));
  return {
    selection,
    storedIds,
    async pickPhoto() {
      device.logCall('photoPicker.pickPhoto');
      const photo = await requestActivityResult(windows, 'Photos', selection.get);
      if (photo === 'cancelled') return null;
      if (photo === 'corrupt') throw new Error('The selected image cannot be decoded');
      lastId.set(lastId.get() + 1);
      storedIds.set([...storedIds.get(), lastId.get()]);
      return { ...photo, uri: `${photo.uri}#${lastId.get()}` };
    },
    hasPhoto: convertToAsync(uri => storedIds.get().includes(parseId(uri))),
    deletePhoto: convertToAsync(uri => storedIds.set(storedIds.get().filter(id => id !== parseId(uri)))),
  };
}
