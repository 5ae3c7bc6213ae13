import { assertValueSizes } from '../../../src/native/core/storageLimits';
import type { StorageService, TokenStoreService } from '../../../src/services/core/storage';
import { convertToAsync, createState, type FakeDevice, type FakeState } from '../device';

export interface FakeStorage extends StorageService {
  failure: FakeState<'none' | 'read' | 'write'>;
}

export function createFakeStorage({ disk }: FakeDevice): FakeStorage {
  const failure: FakeStorage['failure'] = createState<'none' | 'read' | 'write'>('none');

  function getKeyPrefix(partition: string, access: 'read' | 'write'): string {
    if (failure.get() === access) throw new Error(`simulated ${access} failure in partition ${partition}`);
    return `storage/${partition}/`;
  }

  return {
    failure,
    listKeys: convertToAsync(partition => {
      const prefix = getKeyPrefix(partition, 'read');
      return [...disk.keys()].filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    }),
    getItems: convertToAsync((partition, keys) => {
      const prefix = getKeyPrefix(partition, 'read');
      return Object.fromEntries(keys.map(key => [key, disk.get(prefix + key) ?? null]));
    }),
    setItems: convertToAsync((partition, items) => {
      const prefix = getKeyPrefix(partition, 'write');
      assertValueSizes(items);
      Object.entries(items).forEach(([key, value]) => disk.set(prefix + key, value));
    }),
    removeItems: convertToAsync((partition, keys) => {
      const prefix = getKeyPrefix(partition, 'write');
      keys.forEach(key => disk.delete(prefix + key));
    }),
  };
}

export function createFakeTokenStore(device: FakeDevice): TokenStoreService {
  const token = device.createDurableState<string | null>('sessionToken', null);
  return {
    getToken: convertToAsync(token.get),
    setToken: convertToAsync(token.set),
    clearToken: convertToAsync(() => token.set(null)),
  };
}
