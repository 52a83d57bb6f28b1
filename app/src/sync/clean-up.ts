import type {Storage} from '../services/device/storage';
import type {Services} from '../services/services';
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
