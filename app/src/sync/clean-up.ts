import type {Storage} from '../services/device/storage';
import type {Services} from '../services/services';
import {storedAccounts} from './account-key';
import {CACHE_ROOT, cachePrefix} from './storage-keys';

export async function removeKeys(
  storage: Storage,
  isUnwanted: (key: string) => boolean,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(isUnwanted);
  if (keys.length > 0) {
    await storage.removeMany(keys);
  }
}

export const clearCaches = (
  storage: Storage,
  keptKey?: string,
): Promise<void> =>
  removeKeys(
    storage,
    key =>
      key.startsWith(CACHE_ROOT) &&
      !(keptKey && key.startsWith(cachePrefix(keptKey))),
  );

/** Removes as much as it can of what the phone holds for a member whose account is gone. */
export async function wipeAccount(
  {files, storage}: Pick<Services, 'files' | 'storage'>,
  accountKey: string,
): Promise<void> {
  const names = await files.list().catch(() => []);
  await Promise.allSettled([
    removeKeys(storage, key => key.includes(accountKey)),
    ...names
      .filter(name => name.startsWith(`${accountKey}-`))
      .map(name => files.remove(name)),
  ]);
}

/** Wipes the signed-out accounts that have been deleted elsewhere. The signed-in member's own session tells of theirs. */
export async function wipeDeletedAccounts(
  services: Pick<Services, 'backend' | 'files' | 'storage'>,
  signedInId?: string,
): Promise<void> {
  const signedOut = (await storedAccounts(services.storage)).filter(
    ({memberId}) => memberId !== signedInId,
  );
  if (signedOut.length === 0) {
    return;
  }
  const deleted = await services.backend.findDeletedAccounts(
    signedOut.map(({memberId}) => memberId),
  );
  for (const {accountKey, memberId} of signedOut) {
    if (deleted.includes(memberId)) {
      await wipeAccount(services, accountKey);
    }
  }
}
