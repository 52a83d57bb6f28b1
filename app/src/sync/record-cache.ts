import type {QueryClient, QueryKey} from '@tanstack/query-core';
import type {CacheStore} from './cache-store';

interface RecordQuery<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

export type RecordCache = ReturnType<typeof createRecordCache>;

/** Keeps the small queries, such as the profile and the categories, across restarts. */
export function createRecordCache(client: QueryClient, store: CacheStore) {
  // The server has these records, so storage that fails costs only a fetch.
  const save = (key: QueryKey, data: unknown) =>
    store.write({[key.join('/')]: data}).catch(() => {});

  async function restore(key: QueryKey) {
    const isEmpty = () => client.getQueryData(key) === undefined;
    const cached =
      isEmpty() && (await store.read(key.join('/')).catch(() => null));
    if (cached && isEmpty()) {
      client.setQueryData(key, cached.data, {updatedAt: cached.savedAt});
    }
  }

  async function replace<Data>(
    queryKey: QueryKey,
    next: (data?: Data) => Data | undefined,
  ) {
    const filter = {queryKey, exact: true};
    // A fetch that began before the change would bring the old record back.
    const wasFetching = client.isFetching(filter) > 0;
    void client.cancelQueries(filter);
    const data = client.setQueryData<Data>(queryKey, next);
    if (data !== undefined) {
      await save(queryKey, data);
    }
    return wasFetching;
  }

  return {
    /** React Query's `persister`: shows the stored copy while the server is asked, then stores the answer. */
    async persister<Data>(
      fetch: (context: never) => Data | Promise<Data>,
      context: {queryKey: QueryKey},
    ): Promise<Data> {
      await restore(context.queryKey);
      const shown = client.getQueryData(context.queryKey);
      const data = await fetch(context as never);
      if (client.getQueryData(context.queryKey) === shown) {
        void save(context.queryKey, data);
      }
      return data;
    },

    async put<Data>({queryKey}: RecordQuery<Data>, data: Data) {
      await replace(queryKey, () => data);
    },

    /** After a change that failed: it may have been carried out all the same, or overtaken. */
    doubt<Data>({queryKey}: RecordQuery<Data>) {
      void client.invalidateQueries({queryKey});
    },

    /** Changes the cached record, if there is one. */
    async change<Data>(
      {queryKey}: RecordQuery<Data>,
      change: (data: Data) => Data,
    ) {
      await restore(queryKey);
      const interrupted = await replace<Data>(
        queryKey,
        data => data && change(data),
      );
      if (interrupted) {
        void client.invalidateQueries({queryKey});
      }
    },
  };
}
