import type {MemberApi} from '@tsumoreshi/app/src/services/backend';
import type {Household} from '@tsumoreshi/core/api/households';
import type {AwardPage} from '@tsumoreshi/core/api/points';
import type {Profile} from '@tsumoreshi/core/api/profile';
import {
  checkMayOpen,
  householdOf,
  mayOpen,
  type Membership,
} from '@tsumoreshi/core/book/writes/households';
import type {Clock, Day} from '@tsumoreshi/core/dates';
import {v4 as uuid} from 'uuid';
import {newBook, type MemoryBook} from './book';

/** Everything of one member. */
export interface Account {
  profile: Omit<Profile, 'monthStartDay'>;
  lastWithdrawal: string | null;
  card: string | null;
  /** Newest first. */
  awards: AwardPage['awards'];
  book: MemoryBook;
  /** The code by which they came into their household. */
  invitationCode?: string;
}

/** What members share, and what outlives an account. */
export interface Shared {
  clock: Clock;
  accounts: Map<string, Account>;
  deletedAccounts: Set<string>;
  households: Map<string, MemoryBook>;
  products: Map<string, string>;
  fingerprints: Set<string>;
  /** The loyalty programme takes credits. */
  isCrediting: boolean;
  countedDays: {
    memberId: string;
    card: string;
    day: Day;
    paidTiers: number[];
  }[];
}

/** A member, and the book that their call names. */
export interface Caller extends Membership {
  account: Account;
  book: MemoryBook;
}

/** Some of one member's calls. */
export type Calls<Name extends keyof MemberApi> = (
  caller: Caller,
  shared: Shared,
) => Pick<MemberApi, Name>;

export const newShared = (clock: Clock): Shared => ({
  clock,
  accounts: new Map(),
  deletedAccounts: new Set(),
  households: new Map(),
  products: new Map(),
  fingerprints: new Set(),
  isCrediting: true,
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
    lastWithdrawal: null,
    card: null,
    awards: [],
    book: newBook(id),
  };
}

export const profileOf = ({profile, book}: Account): Profile => ({
  ...profile,
  monthStartDay: book.settings.monthStartDay,
});

export function callerOf(
  account: Account,
  {households}: Shared,
  bookId = account.profile.id,
): Caller {
  const book = households.get(bookId) ?? account.book;
  const membership = {memberId: account.profile.id, people: book.people};
  checkMayOpen(bookId, membership);
  return {...membership, account, book};
}

export const householdBookOf = (
  memberId: string,
  {households}: Shared,
): MemoryBook | undefined =>
  [...households.values()].find(({settings, people}) =>
    mayOpen(settings.id, {memberId, people}),
  );

export function readHousehold(
  memberId: string,
  shared: Shared,
): Household | null {
  const book = householdBookOf(memberId, shared);
  return book ? householdOf(book.settings.id, book.people) : null;
}
