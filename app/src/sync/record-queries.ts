import type {Language} from '@tsumoreshi/core/book/starter-categories';
import type {Backend, MemberApi} from '../services/backend';
import type {RecordCache} from './record-cache';

/** The queries that stay readable offline, besides the months and the awards. */
export function recordQueries(
  backend: Backend,
  api: MemberApi,
  {persister}: RecordCache,
) {
  const stored = <Data>(queryKey: string[], queryFn: () => Promise<Data>) => ({
    queryKey,
    queryFn,
    persister: persister<Data>,
  });
  return {
    partners: stored(['partners'], () => backend.readPartners()),
    profile: stored(['profile'], () => api.readProfile()),
    categories: stored(['categories'], () => api.listCategories()),
    budgets: stored(['budgets'], () => api.listBudgets()),
    pointSummary: stored(['points', 'summary'], () => api.readPointSummary()),
    corrections: stored(['corrections'], () => api.listCorrections()),
    recurring: stored(['recurring'], () => api.listRecurring()),
    imports: stored(['imports'], () => api.listImports()),
    faq: (language: Language) =>
      stored(['faq', language], () => api.listFaq(language)),
  };
}
