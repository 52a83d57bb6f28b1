export const SESSION_KEY = 'session';
export const CACHE_ROOT = 'cache/';

/** The server has all of a cache, so a new format takes a new number and fetches again. */
export const cachePrefix = (memberId: string) => `${CACHE_ROOT}1/${memberId}/`;

/** Nothing else has what is in the outbox, so its keys never change and each value names its format. */
export const outboxPrefix = (memberId: string) => `outbox/${memberId}/`;

/** What follows the prefix, for the keys that have it. */
export const namesUnder = (prefix: string, keys: string[]): string[] =>
  keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
