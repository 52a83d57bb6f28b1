import type {Profile} from '@tsumoreshi/core/api/profile';
import type {Storage} from '../services/device/storage';
import {ACCOUNT_ROOT, namesUnder} from './storage-keys';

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
      return key;
    }
  }
  await storage.setItem(ACCOUNT_ROOT + id, authUserId);
  return id;
}
