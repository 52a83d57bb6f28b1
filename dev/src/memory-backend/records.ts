import type {MemberApi} from '@tsumoreshi/app/src/services/backend';
import type {PointAward} from '@tsumoreshi/core/api/points';
import type {Profile} from '@tsumoreshi/core/api/profile';
import type {Clock, Day} from '@tsumoreshi/core/dates';
import {v4 as uuid} from 'uuid';
import {newBook, type MemoryBook} from './book';

/** Everything of one member. */
export interface Account {
  profile: Omit<Profile, 'monthStartDay'>;
  card: string | null;
  /** Newest first. */
  awards: PointAward[];
  book: MemoryBook;
}

/** What members share, and what outlives an account. */
export interface Shared {
  clock: Clock;
  accounts: Map<string, Account>;
  products: Map<string, string>;
  fingerprints: Set<string>;
  countedDays: {
    memberId: string;
    card: string;
    day: Day;
    paidTiers: number[];
  }[];
}

/** Some of one member's calls. */
export type Calls<Name extends keyof MemberApi> = (
  account: Account,
  shared: Shared,
) => Pick<MemberApi, Name>;

export const newShared = (clock: Clock): Shared => ({
  clock,
  accounts: new Map(),
  products: new Map(),
  fingerprints: new Set(),
  countedDays: [],
});

export function newAccount(authUserId: string, clock: Clock): Account {
  const id = uuid();
  return {
    profile: {
      id,
      authUserId,
      cardNumberMasked: '',
      cardLinkedAt: null,
      wallpaperKey: null,
      reviewSharing: false,
      createdAt: clock.now().toISOString(),
    },
    card: null,
    awards: [],
    book: newBook(id),
  };
}

export const profileOf = ({profile, book}: Account): Profile => ({
  ...profile,
  monthStartDay: book.settings.monthStartDay,
});
