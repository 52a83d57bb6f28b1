import type {QueryClient, QueryKey} from '@tanstack/query-core';
import type {Language} from '@tsumoreshi/core/book/starter-categories';
import type {Backend, MemberApi} from '../../services/backend';
import type {CacheStore} from './cache-store';

/** What stays readable offline and is no part of a book. */
export function createMemberQueries(
  client: QueryClient,
  store: CacheStore,
  backend: Backend,
  api: MemberApi,
) {
  /** React Query's `persister`: shows the stored copy while the server is asked, then stores the answer. */
  async function persister<Data>(
    fetch: (context: never) => Data | Promise<Data>,
    context: {queryKey: QueryKey},
  ): Promise<Data> {
    const {queryKey} = context;
    const name = queryKey.join('/');
    const isEmpty = () => client.getQueryData(queryKey) === undefined;
    // The server has these, so storage that fails costs only a fetch.
    const cached = isEmpty() && (await store.read(name).catch(() => null));
    if (cached && isEmpty()) {
      client.setQueryData(queryKey, cached.data, {updatedAt: cached.savedAt});
    }
    const data = await fetch(context as never);
    store.write({[name]: data}).catch(() => {});
    return data;
  }

  const stored = <Data>(queryKey: string[], queryFn: () => Promise<Data>) => ({
    queryKey,
    queryFn,
    persister: persister<Data>,
  });

  return {
    persister,
    partners: stored(['partners'], () => backend.readPartners()),
    pointSummary: stored(['points', 'summary'], () => api.readPointSummary()),
    faq: (language: Language) =>
      stored(['faq', language], () => api.listFaq(language)),
  };
}
