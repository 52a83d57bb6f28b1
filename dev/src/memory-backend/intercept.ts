import type {Backend} from '@tsumoreshi/app/src/services/backend';

type Method = (...args: unknown[]) => Promise<unknown>;

/** Decides whether and when a call is made, and what its caller hears. */
export type Around = (
  name: string,
  proceed: () => Promise<unknown>,
  args: unknown[],
) => Promise<unknown>;

/** A copy of an object of asynchronous methods, with `around` standing before each. */
export const intercept = <Methods extends object>(
  methods: Methods,
  around: Around,
): Methods =>
  Object.fromEntries(
    Object.entries(methods as Record<string, Method>).map(([name, method]) => [
      name,
      (...args: unknown[]) => around(name, () => method(...args), args),
    ]),
  ) as Methods;

/** Names each call, since the in-memory backend also has controls, which must stay as they are. */
export function interceptBackend(backend: Backend, around: Around): Backend {
  const calls = {
    readPartners: backend.readPartners,
    openSession: backend.openSession,
    refreshSession: backend.refreshSession,
    closeSession: backend.closeSession,
    findDeletedAccounts: backend.findDeletedAccounts,
  };
  return {
    address: backend.address,
    ...intercept(calls, around),
    forMember: (tokens, bookId) =>
      intercept(backend.forMember(tokens, bookId), around),
  };
}
