import { getGenericPassword, resetGenericPassword, setGenericPassword, STORAGE_TYPE } from 'react-native-keychain';
import type { TokenStoreService } from '../../services/core/storage';

const KEYCHAIN_ENTRY = { service: 'app.nimbo.session' };
/** react-native-keychain gives this failure the same error code as transient ones. */
const WRONG_KEY_MESSAGE = 'Authentication tag verification failed';

export function createTokenStoreService(): TokenStoreService {
  return {
    async getToken() {
      try {
        const credentials = await getGenericPassword(KEYCHAIN_ENTRY);
        return credentials ? credentials.password : null;
      } catch (error) {
        // The library replaces a lost Keystore key but keeps the entry, which can then never be decrypted.
        if (String(error).includes(WRONG_KEY_MESSAGE)) return null;
        throw error;
      }
    },
    async setToken(token) {
      await setGenericPassword('session', token, { ...KEYCHAIN_ENTRY, storage: STORAGE_TYPE.AES_GCM_NO_AUTH });
    },
    async clearToken() {
      await resetGenericPassword(KEYCHAIN_ENTRY);
    },
  };
}
