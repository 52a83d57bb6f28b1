import type {Storage} from '@tsumoreshi/app/src/services/device/storage';

const VALUE_BYTES = 2 * 1024 * 1024;

/** Refuses a value that a phone could not read back. */
export function createMemoryStorage(): Storage {
  const values = new Map<string, string>();

  async function setMany(entries: Record<string, string>) {
    if (
      Object.values(entries).some(
        value =>
          value.length * 3 > VALUE_BYTES &&
          new Blob([value]).size > VALUE_BYTES,
      )
    ) {
      throw new Error('A value is over 2 MB');
    }
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  }

  return {
    getItem: async key => values.get(key) ?? null,
    setItem: (key, value) => setMany({[key]: value}),
    removeItem: async key => void values.delete(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany,
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}
