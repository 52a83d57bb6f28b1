import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {createTokenSource} from '../middleware/refresh.middleware';
import {clearCaches, wipeMember} from '../sync/clean-up';
import {createTurns} from '../sync/in-turn';
import {openMember, type Member, type MemberServices} from '../sync/member';
import {createObservable} from '../sync/observable';
import {SESSION_KEY} from '../sync/storage-keys';
import {parseStored} from '../sync/stored-json';
import type {Services} from './services';
import {createTokenVault, type TokenVault} from './token-vault.service';

/** Says who is signed in. The keychain cannot: it may be locked, and on iOS it outlives an uninstall. */
const markSchema = z.object({format: z.literal(1), memberId: z.string()});

interface SessionState {
  state: 'loading' | 'signedOut' | 'signedIn';
  member: Member | null;
  /** The session ended without the member asking. */
  expired: boolean;
}

type SessionServices = MemberServices &
  Pick<Services, 'keychain' | 'signInBrowser'>;

export type SessionService = ReturnType<typeof createSession>;

/**
 * Signs members in and out, and keeps the data of the one who is signed in open.
 * `onAccountDeleted` is for whatever else the phone holds of a member.
 */
export function createSession(
  services: SessionServices,
  onAccountDeleted?: (memberId: string) => void,
) {
  const {backend, keychain, signInBrowser, storage} = services;
  const inTurn = createTurns();
  const status = createObservable<SessionState>({
    state: 'loading',
    member: null,
    expired: false,
  });
  let open: {member: Member; vault: TokenVault} | null = null;

  function enter(memberId: string, vault: TokenVault): Member {
    const tokens = createTokenSource(
      backend,
      vault,
      accountIsDeleted => void onEnded(vault, accountIsDeleted),
    );
    open = {member: openMember(services, memberId, tokens), vault};
    return open.member;
  }

  const show = (member: Member | null, expired = false) =>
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
  async function forget(member: Member) {
    show(null);
    onAccountDeleted?.(member.memberId);
    await member.close();
    await wipeMember(services, member.memberId);
    await end(false);
  }

  const onEnded = (vault: TokenVault, accountIsDeleted: boolean) =>
    inTurn(async () => {
      if (open?.vault === vault) {
        await (accountIsDeleted ? forget(open.member) : end(true));
      }
    });

  return {
    get: status.get,
    subscribe: status.subscribe,

    /** Needs neither the network nor the keychain, so the book opens whatever state they are in. */
    restore: () =>
      inTurn(async () => {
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
      await inTurn(async () => {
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
      inTurn(async () => {
        await storage.removeItem(SESSION_KEY);
        const tokens = await leave(false);
        if (tokens) {
          // Unheard, the session lapses on the server by itself.
          backend.closeSession(tokens.refreshToken).catch(() => {});
        }
      }),

    // In one turn, so that a call refused meanwhile is not taken for an expired session.
    deleteAccount: () =>
      inTurn(async () => {
        if (!open) {
          throw new Error('Nobody is signed in');
        }
        const {member} = open;
        await member.api.deleteAccount();
        await forget(member);
      }),
  };
}
