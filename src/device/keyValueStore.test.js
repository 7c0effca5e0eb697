import { createMMKV } from 'react-native-mmkv';
import { createKeyValueStore } from './keyValueStore';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

const storage = { getString: jest.fn(), set: jest.fn(), remove: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  createMMKV.mockReturnValue(storage);
});

test('opens one MMKV instance for all calls', () => {
  const keyValueStore = createKeyValueStore();

  keyValueStore.getString('theme');
  keyValueStore.getString('theme');

  expect(createMMKV.mock.calls).toEqual([[{ id: 'understory' }]]);
});

test('reads a string', () => {
  storage.getString.mockReturnValue('dark');

  expect(createKeyValueStore().getString('theme')).toBe('dark');
  expect(storage.getString.mock.calls).toEqual([['theme']]);
});

test('writes a string', () => {
  createKeyValueStore().set('theme', 'dark');

  expect(storage.set.mock.calls).toEqual([['theme', 'dark']]);
});

test('removes a key', () => {
  createKeyValueStore().remove('theme');

  expect(storage.remove.mock.calls).toEqual([['theme']]);
});
