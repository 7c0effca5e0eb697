import { createMMKV } from 'react-native-mmkv';

export function createKeyValueStore() {
  let storage = null;

  // createMMKV opens a file and can throw, so it runs on first use.
  function getStorage() {
    storage ??= createMMKV({ id: 'understory' });
    return storage;
  }

  return {
    getString(key) {
      return getStorage().getString(key);
    },

    set(key, value) {
      getStorage().set(key, value);
    },

    remove(key) {
      getStorage().remove(key);
    },
  };
}
