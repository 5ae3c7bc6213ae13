import { readFileSync } from 'node:fs';
import { getGenericPassword } from 'react-native-keychain';
import { createTokenStoreService } from './tokenStore';

jest.mock('react-native-keychain', () => ({ getGenericPassword: jest.fn() }));

const CIPHER_SOURCE_PATH =
  'node_modules/react-native-keychain/android/src/main/java/com/oblador/keychain/cipherStorage/CipherStorageBase.kt';

const { getToken } = createTokenStoreService();

test.each([
  [{ username: 'session', password: 'abc' }, 'abc'],
  [false, null],
])('maps the entry %j to the token %j', async (credentials, expectedToken) => {
  getGenericPassword.mockResolvedValue(credentials);
  expect(await getToken()).toBe(expectedToken);
});

test('returns null for an entry that was encrypted with a lost key', async () => {
  const [, message] = /AEADBadTagException ->[^"]+"([^"]+)"/.exec(readFileSync(CIPHER_SOURCE_PATH, 'utf8'));
  getGenericPassword.mockRejectedValue(new Error(message));
  expect(await getToken()).toBeNull();
});

test('rejects after a transient Keystore error, so that the session is not replaced', async () => {
  getGenericPassword.mockRejectedValue(new Error('Could not access Keystore'));
  await expect(getToken()).rejects.toThrow('Could not access Keystore');
});
