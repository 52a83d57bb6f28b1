import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {createTokenSource} from '../middleware/refresh.middleware';
import type {Services} from '../services/services';
import {
  createTokenVault,
  type TokenVault,
} from '../services/token-vault.service';
import {createMutex} from '../utils/mutex';
import {createObservable} from '../utils/observable';
import {parseStored} from '../utils/stored-json';
import {clearCaches, wipeMember} from './clean-up';
import {SESSION_KEY} from './storage-keys';
import {
  openSyncClient,
  type SyncClient,
  type SyncServices,
} from './sync-client';

/** Says who is signed in. The keychain cannot: it may be locked, and on iOS it outlives an uninstall. */
const markSchema = z.object({format: z.literal(1), memberId: z.string()});

interface SessionState {
  state: 'loading' | 'signedOut' | 'signedIn';
  member: SyncClient | null;
  /** The session ended without the member asking. */
  expired: boolean;
}

type SessionServices = SyncServices &
  Pick<Services, 'keychain' | 'signInBrowser'>;

export type SessionStore = ReturnType<typeof createSession>;

/**
 * Signs members in and out, and keeps the data of the one who is signed in open.
 * `onAccountDeleted` is for whatever else the phone holds of a member.
 */
export function createSession(
  services: SessionServices,
  onAccountDeleted?: (memberId: string) => void,
) {
  const {backend, keychain, signInBrowser, storage} = services;
  const runExclusive = createMutex();
  const status = createObservable<SessionState>({
    state: 'loading',
    member: null,
    expired: false,
  });
  let open: {member: SyncClient; vault: TokenVault} | null = null;

  function enter(memberId: string, vault: TokenVault): SyncClient {
    const tokens = createTokenSource(
      backend,
      vault,
      accountIsDeleted => void onEnded(vault, accountIsDeleted),
    );
    open = {member: openSyncClient(services, memberId, tokens), vault};
    return open.member;
  }

  const show = (member: SyncClient | null, expired = false) =>
    status.set({state: member ? 'signedIn' : 'signedOut', member, expired});

  async function leave(expired: boolean) {
    if (!open) {
      return null;
    }
    const {member, vault} = open;
    open = null;
    show(null, expired);
    const [tokens] = await Promise.all([vault.empty(), member.close()]);
    // What this misses goes at the next launch or sign-in.
    await clearCaches(storage).catch(() => {});
    return tokens;
  }

  const end = (expired: boolean) =>
    Promise.allSettled([storage.removeItem(SESSION_KEY), leave(expired)]);

  /** The tokens go last, so that after a kill the next launch is told again that the account is gone. */
  async function forget(member: SyncClient) {
    show(null);
    onAccountDeleted?.(member.memberId);
    await member.close();
    await wipeMember(services, member.memberId);
    await end(false);
  }

  const onEnded = (vault: TokenVault, accountIsDeleted: boolean) =>
    runExclusive(async () => {
      if (open?.vault === vault) {
        await (accountIsDeleted ? forget(open.member) : end(true));
      }
    });

  return {
    get: status.get,
    subscribe: status.subscribe,

    /** Needs neither the network nor the keychain, so the book opens whatever state they are in. */
    restore: () =>
      runExclusive(async () => {
        if (status.get().state !== 'loading') {
          return;
        }
        const [read] = await Promise.allSettled([storage.getItem(SESSION_KEY)]);
        const isKnown = read.status === 'fulfilled';
        const mark = isKnown ? parseStored(markSchema, read.value) : null;
        show(
          mark &&
            enter(mark.memberId, createTokenVault(keychain, mark.memberId)),
        );
        if (isKnown && !mark) {
          await Promise.allSettled([keychain.clear(), clearCaches(storage)]);
        }
      }),

    /** Resolves without signing in if the member closes the partner's page. */
    async signIn(): Promise<void> {
      const partners = await backend.readPartners();
      const nonce = uuid();
      const grant = await signInBrowser.authorise(partners.signIn, nonce);
      if (!grant) {
        return;
      }
      const {profile, ...tokens} = await backend.openSession({...grant, nonce});
      await runExclusive(async () => {
        await leave(false);
        await clearCaches(storage);
        const vault = createTokenVault(keychain, profile.id);
        await vault.keep(tokens);
        await storage.setItem(
          SESSION_KEY,
          JSON.stringify({format: 1, memberId: profile.id}),
        );
        const member = enter(profile.id, vault);
        await member.records.put(member.queries.profile, profile);
        await member.records.put(member.queries.partners, partners);
        show(member);
      });
    },

    /** Works offline. The outbox and the member's pictures stay for their return. */
    signOut: () =>
      runExclusive(async () => {
        await storage.removeItem(SESSION_KEY);
        const tokens = await leave(false);
        if (tokens) {
          // Unheard, the session lapses on the server by itself.
          backend.closeSession(tokens.refreshToken).catch(() => {});
        }
      }),

    // In one turn, so that a call refused meanwhile is not taken for an expired session.
    deleteAccount: () =>
      runExclusive(async () => {
        if (!open) {
          throw new Error('Nobody is signed in');
        }
        const {member} = open;
        await member.api.deleteAccount();
        await forget(member);
      }),
  };
}
