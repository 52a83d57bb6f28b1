import {matchQuery, type QueryClient} from '@tanstack/query-core';
import {bookPrefix, namesUnder} from '../storage-keys';
import type {CacheStore} from './cache-store';

/**
 * One book's values by name, in memory, in React Query and in storage. Memory changes first, so a full disk hides
 * nothing. All that has changed is then stored in one write, so storage is at worst behind, and never half-way.
 */
export function createCachedValues(
  client: QueryClient,
  store: CacheStore,
  bookKey: string,
) {
  const prefix = bookPrefix(bookKey);
  const queryKey = ['book', bookKey];
  const keyOf = (name: string) => [...queryKey, name];
  const inMemory = new Map<string, unknown>();
  const unsaved = new Set<string>();
  let closed = false;

  // A query's own answer can reach React Query just after a newer value.
  const unsubscribe = client.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      !event.action.manual &&
      matchQuery({queryKey}, event.query)
    ) {
      const newest = inMemory.get(event.query.queryKey.at(-1));
      if (newest !== event.action.data) {
        client.setQueryData(event.query.queryKey, newest);
      }
    }
  });

  const isQueried = (name: string) =>
    !closed && client.getQueryState(keyOf(name)) !== undefined;

  return {
    queryKey,
    keyOf,
    peek: <Value>(name: string) => inMemory.get(name) as Value | undefined,
    namesInMemory: () => [...inMemory.keys()],

    names: async () => [
      ...new Set([...namesUnder(prefix, await store.names()), ...unsaved]),
    ],

    /** Undefined for a value that is absent, or lacks the field that a sound one has. */
    async read<Value>(name: string, field: keyof Value) {
      const value =
        (inMemory.get(name) as Value | undefined) ??
        (await store.read<Value>(prefix + name))?.data;
      if (closed || value?.[field] === undefined) {
        return undefined;
      }
      if (isQueried(name) && client.getQueryData(keyOf(name)) === undefined) {
        inMemory.set(name, value);
        client.setQueryData<Value>(keyOf(name), value);
      }
      return value;
    },

    set(name: string, value: unknown) {
      inMemory.set(name, value);
      unsaved.add(name);
      if (isQueried(name)) {
        client.setQueryData(keyOf(name), value);
      }
    },

    /** What no screen has asked for then leaves memory. */
    async save() {
      const names = closed ? [] : [...unsaved];
      await store.write(
        Object.fromEntries(
          names.map(name => [prefix + name, inMemory.get(name)]),
        ),
      );
      unsaved.clear();
      names.forEach(name => isQueried(name) || inMemory.delete(name));
    },

    close() {
      closed = true;
      unsubscribe();
    },
  };
}
