export const SESSION_KEY = 'session';
export const CACHE_ROOT = 'cache/';
export const ACCOUNT_ROOT = 'account/';
export const OUTBOX_ROOT = 'outbox/';

/** Holds the account's member id, once a restored server has given it a new one. */
export const memberIdKey = (accountKey: string) => `member-id/${accountKey}`;

/** The key of the member's own book, whose id a restored server can replace. A household's key is its id. */
export const OWN_BOOK = 'own';

export const cachePrefix = (accountKey: string) =>
  `${CACHE_ROOT}1/${accountKey}/`;

/** Within an account's cache. */
export const BOOKS_ROOT = 'books/';
export const bookPrefix = (bookKey: string) => `${BOOKS_ROOT}${bookKey}/`;

/** Nothing else has what is in the outbox, so its keys never change and each value names its format. */
export const outboxPrefix = (accountKey: string) =>
  `${OUTBOX_ROOT}${accountKey}/`;

/** Likewise for the receipts that are not registered yet. */
export const draftPrefix = (accountKey: string) => `draft/${accountKey}/`;

export const firstRunKey = (accountKey: string, bookKey: string) =>
  `first-run/1/${accountKey}/${bookKey}`;

/** What follows the prefix, for the keys that have it. */
export const namesUnder = (prefix: string, keys: string[]): string[] =>
  keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
