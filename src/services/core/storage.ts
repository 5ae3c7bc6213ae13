/** Key-value storage in named partitions. A value is limited to 2 MB, and each `setItems` call is one transaction. */
export interface StorageService {
  listKeys: (partition: string) => Promise<string[]>;
  getItems: (partition: string, keys: string[]) => Promise<Record<string, string | null>>;
  setItems: (partition: string, items: Record<string, string>) => Promise<void>;
  removeItems: (partition: string, keys: string[]) => Promise<void>;
}

/** Holds the backend session token in the Android Keystore. */
export interface TokenStoreService {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
}
