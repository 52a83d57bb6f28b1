import type {Keychain} from '@tsumoreshi/app/src/services/device/keychain';
import type {Storage} from '@tsumoreshi/app/src/services/device/storage';
import * as idb from 'idb-keyval';
import {KEYCHAIN_KEY, STORAGE} from '../stored-state';
import {onThisPhone} from './this-phone';

const store = idb.createStore(onThisPhone(STORAGE.database), STORAGE.store);
const keychainKey = onThisPhone(KEYCHAIN_KEY);

export const storage: Storage = {
  getItem: async key => (await idb.get<string>(key, store)) ?? null,
  setItem: (key, value) => idb.set(key, value, store),
  removeItem: key => idb.del(key, store),
  async getMany(keys) {
    const values = await idb.getMany<string>(keys, store);
    return Object.fromEntries(keys.map((key, i) => [key, values[i] ?? null]));
  },
  setMany: entries => idb.setMany(Object.entries(entries), store),
  removeMany: keys => idb.delMany(keys, store),
  getAllKeys: () => idb.keys<string>(store),
};

export const keychain: Keychain = {
  read: async () => localStorage.getItem(keychainKey),
  write: async secret => localStorage.setItem(keychainKey, secret),
  clear: async () => localStorage.removeItem(keychainKey),
};
