import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageService } from '../../services/core/storage';
import { assertValueSizes, splitKeys } from './storageLimits';

/** Each partition is one SQLite database. `createAsyncStorage` returns a handle; the native side keeps the connection. */
export function createStorageService(): StorageService {
  return {
    listKeys: partition => createAsyncStorage(partition).getAllKeys(),
    async getItems(partition, keys) {
      // SQLite returns rows in its own order.
      const items: Record<string, string | null> = Object.fromEntries(keys.map(key => [key, null]));
      for (const batch of splitKeys(keys)) Object.assign(items, await createAsyncStorage(partition).getMany(batch));
      return items;
    },
    async setItems(partition, items) {
      assertValueSizes(items);
      await createAsyncStorage(partition).setMany(items);
    },
    async removeItems(partition, keys) {
      for (const batch of splitKeys(keys)) await createAsyncStorage(partition).removeMany(batch);
    },
  };
}
