import {z} from 'zod';
import type {Storage} from '../../services/device/storage';
import {createMutex} from '../../utils/mutex';
import {parseStored} from '../../utils/stored-json';
import {removeKeys} from '../clean-up';
import {cachePrefix, namesUnder} from '../storage-keys';

// A UTF-16 unit takes at most three bytes, which keeps a part under 2 MB.
const PART_LENGTH = 600_000;
const PART_MARK = '#';

const cachedSchema = z.object({savedAt: z.number(), data: z.unknown()});

function split(text: string): string[] {
  const parts = [];
  for (let start = 0; start < text.length;) {
    const end = start + PART_LENGTH;
    // Half of a character such as 𠮷 would not survive being stored.
    const cut = (text.codePointAt(end - 1) ?? 0) > 0xffff ? end - 1 : end;
    parts.push(text.slice(start, cut));
    start = cut;
  }
  return parts;
}

/** A long text goes into numbered parts, and its own key holds their count. */
function itemsFor(key: string, text: string): string[][] {
  const parts = split(text);
  return parts.length === 1
    ? [[key, text]]
    : [
        [key, String(parts.length)],
        ...parts.map((part, at) => [key + PART_MARK + at, part]),
      ];
}

export type CacheStore = ReturnType<typeof createCacheStore>;

/** One account's copies of what the server holds, by name. */
export function createCacheStore(storage: Storage, accountKey: string) {
  const prefix = cachePrefix(accountKey);
  const runExclusive = createMutex();
  let closed = false;

  async function readText(key: string) {
    const text = await storage.getItem(key);
    if (text === null || !/^\d{1,3}$/.test(text)) {
      return text;
    }
    const keys = Array.from(
      {length: Number(text)},
      (_, at) => key + PART_MARK + at,
    );
    const parts = await storage.getMany(keys);
    return keys.map(partKey => parts[partKey]).join('');
  }

  return {
    /** Null if there is no such value, or it is damaged. */
    async read<Data>(name: string) {
      const cached = parseStored(cachedSchema, await readText(prefix + name));
      return cached?.data ? (cached as {savedAt: number; data: Data}) : null;
    },

    /** Writes all of the values or none. */
    write: (values: Record<string, unknown>) =>
      runExclusive(async () => {
        if (closed) {
          throw new Error('The cache is closed');
        }
        const savedAt = Date.now();
        const items = Object.entries(values).flatMap(([name, data]) =>
          itemsFor(prefix + name, JSON.stringify({savedAt, data})),
        );
        if (items.length > 0) {
          await storage.setMany(Object.fromEntries(items));
        }
      }),

    names: async () =>
      namesUnder(prefix, await storage.getAllKeys()).filter(
        name => !name.includes(PART_MARK),
      ),

    remove: (names: string[]) =>
      removeKeys(storage, key =>
        names.some(name => key.split(PART_MARK)[0] === prefix + name),
      ),

    /** Once this resolves nothing more is written, so a late reply cannot refill a cleared cache. */
    close: () =>
      runExclusive(() => {
        closed = true;
      }),
  };
}
