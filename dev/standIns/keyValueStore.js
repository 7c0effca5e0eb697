import { assertString } from './assertString';

export function createKeyValueStore(entries = new Map()) {
  return {
    getString(key) {
      assertString('key', key);
      return entries.get(key);
    },

    set(key, value) {
      assertString('key', key);
      assertString('value', value);
      if (key === '') {
        throw new Error('key must not be empty');
      }
      entries.set(key, value);
    },

    remove(key) {
      assertString('key', key);
      entries.delete(key);
    },
  };
}
