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
import {accountKeyOf} from './account-key';
import {clearCaches, wipeAccount, wipeDeletedAccounts} from './clean-up';
import {SESSION_KEY} from './storage-keys';
import {
  openSyncClient,
  type Identity,
  type SyncClient,
  type SyncServices,
} from './sync-client';

/** Says who is signed in. The keychain cannot: it may be locked, and on iOS it outlives an uninstall. */
const markSchema = z.object({
  format: z.literal(1),
  memberId: z.string(),
  /** Absent where version 1.0.0 signed in. */
  accountKey: z.string().optional(),
  /** The server ended the session. The cache stays, since a restored server may lack what is in it. */
  expired: z.boolean().optional(),
});

interface SessionState {
  state: 'loading' | 'signedOut' | 'signedIn';
  client: SyncClient | null;
  /** The session ended without the member asking. */
  expired: boolean;
}

type SessionServices = SyncServices &
  Pick<Services, 'keychain' | 'signInBrowser'>;

export type SessionStore = ReturnType<typeof createSession>;

/** Signs members in and out, and keeps the data of the one who is signed in open. */
export function createSession(services: SessionServices) {
  const {backend, files, keychain, signInBrowser, storage} = services;
  const runExclusive = createMutex();
  const status = createObservable<SessionState>({
    state: 'loading',
    client: null,
    expired: false,
  });
  let open: {client: SyncClient; vault: TokenVault} | null = null;

  const keepMark = ({accountKey, memberId}: Identity, expired?: true) =>
    storage.setItem(
      SESSION_KEY,
      JSON.stringify({format: 1, memberId, accountKey, expired}),
    );

  function enter(identity: Identity, vault: TokenVault): SyncClient {
    const tokens = createTokenSource(
      backend,
      vault,
      accountIsDeleted => void onEnded(vault, accountIsDeleted),
    );
    open = {client: openSyncClient(services, identity, tokens), vault};
    return open.client;
  }

  const show = (client: SyncClient | null, expired = false) =>
    status.set({state: client ? 'signedIn' : 'signedOut', client, expired});

  async function leave(expired: boolean) {
    if (!open) {
      return null;
    }
    const {client, vault} = open;
    open = null;
    show(null, expired);
    const [tokens] = await Promise.all([vault.empty(), client.close()]);
    if (!expired) {
      // What this misses goes at the next launch or sign-in.
      await Promise.allSettled([
        clearCaches(storage),
        files.clearTemporaries(),
      ]);
    }
    return tokens;
  }

  const expire = (client: SyncClient) =>
    Promise.allSettled([keepMark(client, true), leave(true)]);

  /** Ties what version 1.0.0 stored to the member's partner account. */
  async function adopt(client: SyncClient) {
    const profile = (await client.books.own.cache.records())?.profile;
    if (profile) {
      await accountKeyOf(storage, profile);
      await keepMark(client);
    }
  }

  /** The tokens go last, so that after a kill the next launch is told again that the account is gone. */
  async function forget(client: SyncClient) {
    show(null);
    await client.close();
    await wipeAccount(services, client.accountKey);
    await Promise.allSettled([storage.removeItem(SESSION_KEY), leave(false)]);
  }

  const onEnded = (vault: TokenVault, accountIsDeleted: boolean) =>
    runExclusive(async () => {
      if (open?.vault === vault) {
        await (accountIsDeleted ? forget(open.client) : expire(open.client));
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
        // Not awaited, so that the launch is no slower. What fails is tried again at the next one.
        void Promise.allSettled([
          files.clearTemporaries(),
          wipeDeletedAccounts(
            services,
            mark?.expired ? undefined : mark?.memberId,
          ),
        ]);
        if (!mark || mark.expired) {
          show(null, mark?.expired);
          if (isKnown && !mark) {
            await Promise.allSettled([keychain.clear(), clearCaches(storage)]);
          }
          return;
        }
        const {memberId, accountKey = memberId} = mark;
        const client = enter(
          {accountKey, memberId},
          createTokenVault(keychain, memberId),
        );
        show(client);
        if (!mark.accountKey) {
          await adopt(client).catch(() => {});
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
        // Or else a member who deleted their account and joined again would be given the old one's outbox.
        await wipeDeletedAccounts(services, profile.id);
        const accountKey = await accountKeyOf(storage, profile);
        const identity = {accountKey, memberId: profile.id};
        await clearCaches(storage, accountKey);
        const vault = createTokenVault(keychain, profile.id);
        await vault.keep(tokens);
        await keepMark(identity);
        const client = enter(identity, vault);
        await client.queryClient.prefetchQuery({
          ...client.queries.partners,
          queryFn: async () => partners,
        });
        show(client);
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
        const {client} = open;
        await client.api.deleteAccount();
        await forget(client);
      }),
  };
}
