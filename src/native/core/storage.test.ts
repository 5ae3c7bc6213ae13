import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorageService } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

const storage = createStorageService();
let rows;

function selectKeys(keys) {
  if (keys.length > 32_766) throw new Error('too many SQL variables');
  return keys.filter(key => rows.has(key)).sort();
}

beforeEach(() => {
  rows = new Map();
  createAsyncStorage.mockReturnValue({
    getMany: async keys => Object.fromEntries(selectKeys(keys).map(key => [key, rows.get(key)])),
    setMany: async items => Object.entries(items).forEach(([key, value]) => rows.set(key, value)),
    removeMany: async keys => selectKeys(keys).forEach(key => rows.delete(key)),
  });
});

test('returns items in the requested order, with null for a missing key', async () => {
  await storage.setItems('notes', { a: '1', b: '2' });
  expect(JSON.stringify(await storage.getItems('notes', ['b', 'c', 'a']))).toBe('{"b":"2","c":null,"a":"1"}');
});

test('reads and removes more keys than one SQLite statement accepts', async () => {
  const keys = Array.from({ length: 50_000 }, (_, index) => `message/${index}`);
  await storage.setItems('messages', Object.fromEntries(keys.map(key => [key, key])));
  expect(Object.values(await storage.getItems('messages', keys))).toEqual(keys);
  await storage.removeItems('messages', keys);
  expect(rows.size).toBe(0);
});

test('writes nothing when a value exceeds 2 MB of UTF-8', async () => {
  await expect(storage.setItems('notes', { small: 'a', large: '€'.repeat(700_000) })).rejects.toThrow('value of large');
  await storage.setItems('notes', { maximal: 'a'.repeat(2_000_000) });
  expect([...rows.keys()]).toEqual(['maximal']);
});
