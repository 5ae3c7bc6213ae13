import type { StorageServices } from '../../services/storage';

export function createStorageServices(): StorageServices {
  return {};
}
