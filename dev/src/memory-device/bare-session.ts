import {createTokenSource} from '@tsumoreshi/app/src/middleware/refresh.middleware';
import type {Backend} from '@tsumoreshi/app/src/services/backend';
import {createTokenVault} from '@tsumoreshi/app/src/services/token-vault.service';
import type {SignIn} from '@tsumoreshi/core/api/auth';
import {createMemoryKeychain} from './memory-keychain';

/** A member's calls under a session of their own, with no outbox or cache. */
export async function openBareSession(backend: Backend, signIn: SignIn) {
  const {profile, ...tokens} = await backend.openSession(signIn);
  const vault = createTokenVault(createMemoryKeychain(), profile.id);
  await vault.keep(tokens);
  const source = createTokenSource(backend, vault, () => {});
  const apiOf = (bookId?: string) => backend.forMember(source, bookId);
  return {profile, api: apiOf(), apiOf};
}
