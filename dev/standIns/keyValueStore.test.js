import { createKeyValueStore } from './keyValueStore';

test('returns undefined for a removed key', () => {
  const keyValueStore = createKeyValueStore();
  keyValueStore.set('theme', 'dark');

  keyValueStore.remove('theme');

  expect(keyValueStore.getString('theme')).toBeUndefined();
});

test('rejects a value that is not a string', () => {
  expect(() => createKeyValueStore().set('isSeen', true)).toThrow('value must be a string');
});
