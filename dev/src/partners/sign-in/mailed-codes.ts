import {randomInt} from 'node:crypto';
import {withoutSeparators} from '@tsumoreshi/core/text';

export const CODE_MINUTES = 10;
const GUESSES = 5;

interface Pending {
  email: string;
  code: string;
  expiresAt: number;
  guessesLeft: number;
}

/** The code that each sign-in is waiting for: random, short-lived, and good once. */
export class MailedCodes {
  private readonly pending = new Map<string, Pending>();

  issue(signInId: string, email: string): string {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    this.pending.set(signInId, {
      email,
      code,
      expiresAt: Date.now() + CODE_MINUTES * 60_000,
      guessesLeft: GUESSES,
    });
    return code;
  }

  sentTo(signInId: string): string | undefined {
    return this.pending.get(signInId)?.email;
  }

  withdraw(signInId: string): void {
    this.pending.delete(signInId);
  }

  check(signInId: string, typed: string): 'right' | 'wrong' | 'spent' {
    const pending = this.pending.get(signInId);
    this.withdraw(signInId);
    if (!pending || pending.expiresAt <= Date.now()) {
      return 'spent';
    }
    if (withoutSeparators(typed) === pending.code) {
      return 'right';
    }
    if (--pending.guessesLeft === 0) {
      return 'spent';
    }
    this.pending.set(signInId, pending);
    return 'wrong';
  }
}
