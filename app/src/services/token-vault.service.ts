import {tokensSchema, type Tokens} from '@tsumoreshi/core/api/auth';
import {z} from 'zod';
import {Unreachable} from '../middleware/backend-errors';
import {createMutex} from '../utils/mutex';
import {parseStored} from '../utils/stored-json';
import type {Keychain} from './device/keychain';

const heldSchema = tokensSchema.extend({
  format: z.literal(1),
  memberId: z.string(),
  /** By the phone's own clock. */
  receivedAt: z.number(),
});

type HeldTokens = z.infer<typeof heldSchema>;
export type TokenVault = ReturnType<typeof createTokenVault>;

/** One member's tokens. They are used from memory, so a keychain that locks later holds nothing up. */
export function createTokenVault(keychain: Keychain, memberId: string) {
  const runExclusive = createMutex();
  let held: HeldTokens | null = null;
  let unsaved = false;
  let emptied = false;

  async function save() {
    try {
      await keychain.write(JSON.stringify(held));
      unsaved = false;
    } catch {
      unsaved = true;
    }
  }

  async function load() {
    const secret = await keychain.read().catch((cause: unknown) => {
      throw new Unreachable('The keychain is locked', {cause});
    });
    const stored = parseStored(heldSchema, secret);
    return stored?.memberId === memberId ? stored : null;
  }

  return {
    /** Null if this member has no tokens. Rejects while the keychain cannot say. */
    read: () =>
      runExclusive(async () => {
        if (emptied) {
          return null;
        }
        if (unsaved) {
          await save();
        }
        return (held ??= await load());
      }),

    keep: ({accessToken, refreshToken}: Tokens) =>
      runExclusive(async () => {
        if (!emptied) {
          const receivedAt = Date.now();
          held = {format: 1, memberId, accessToken, refreshToken, receivedAt};
          await save();
        }
      }),

    /** For good: a refresh still under way cannot put tokens back. Returns those it held. */
    empty: () =>
      runExclusive(async () => {
        emptied = true;
        const last = held ?? (await load().catch(() => null));
        // A secret left behind opens nothing, and the next launch clears it.
        await keychain.clear().catch(() => {});
        return last;
      }),
  };
}
