import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageService } from '../../services/core/storage';

/** Each partition is one SQLite database. `createAsyncStorage` returns a handle; the native side keeps the connection. */
export function createStorageService(): StorageService {
  return {
    listKeys: partition => createAsyncStorage(partition).getAllKeys(),
    getItems: (partition, keys) => createAsyncStorage(partition).getMany(keys),
    setItems: (partition, items) => createAsyncStorage(partition).setMany(items),
    removeItems: (partition, keys) => createAsyncStorage(partition).removeMany(keys),
  };
}
