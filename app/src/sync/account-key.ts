import type {Profile} from '@tsumoreshi/core/api/profile';
import type {Storage} from '../services/device/storage';
import {
  ACCOUNT_ROOT,
  memberIdKey,
  namesUnder,
  OUTBOX_ROOT,
} from './storage-keys';

/**
 * The name under which this phone keeps a partner account's outbox, cache, drafts and photos. It is the first member id
 * that the account had here, so all of them are found again if a restored server gives the account a new one.
 */
export async function accountKeyOf(
  storage: Storage,
  {id, authUserId}: Profile,
): Promise<string> {
  for (const key of namesUnder(ACCOUNT_ROOT, await storage.getAllKeys())) {
    if ((await storage.getItem(ACCOUNT_ROOT + key)) === authUserId) {
      if (key !== id) {
        await storage.setItem(memberIdKey(key), id);
      }
      return key;
    }
  }
  await storage.setItem(ACCOUNT_ROOT + id, authUserId);
  return id;
}

/** Every account that has been signed in on this phone, with the id that the server last knew it by. */
export async function storedAccounts(storage: Storage) {
  const keys = await storage.getAllKeys();
  const accountKeys = new Set([
    ...namesUnder(ACCOUNT_ROOT, keys),
    // One that signed out in version 1.0.0 has only its outbox.
    ...namesUnder(OUTBOX_ROOT, keys).map(name => name.replace(/\/.*/, '')),
  ]);
  return Promise.all(
    [...accountKeys].map(async accountKey => ({
      accountKey,
      memberId: (await storage.getItem(memberIdKey(accountKey))) ?? accountKey,
    })),
  );
}
