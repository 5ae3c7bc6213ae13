import { getGenericPassword, resetGenericPassword, setGenericPassword, STORAGE_TYPE } from 'react-native-keychain';
import type { TokenStoreService } from '../../services/core/storage';

const KEYCHAIN_ENTRY = { service: 'app.nimbo.session' };

export function createTokenStoreService(): TokenStoreService {
  return {
    async getToken() {
      const credentials = await getGenericPassword(KEYCHAIN_ENTRY);
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      await setGenericPassword('session', token, { ...KEYCHAIN_ENTRY, storage: STORAGE_TYPE.AES_GCM_NO_AUTH });
    },
    async clearToken() {
      await resetGenericPassword(KEYCHAIN_ENTRY);
    },
  };
}
