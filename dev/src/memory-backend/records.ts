import type {MemberApi} from '@tsumoreshi/app/src/services/backend';
import type {Budget} from '@tsumoreshi/core/api/budgets';
import type {Category} from '@tsumoreshi/core/api/categories';
import type {Corrections} from '@tsumoreshi/core/api/corrections';
import type {Entry, Registration} from '@tsumoreshi/core/api/entries';
import type {PointAward} from '@tsumoreshi/core/api/points';
import type {Profile} from '@tsumoreshi/core/api/profile';
import type {Recurring} from '@tsumoreshi/core/api/recurring';
import {newBookCategories} from '@tsumoreshi/core/book/categories';
import type {Clock, Day, MonthKey} from '@tsumoreshi/core/dates';
import {v4 as uuid} from 'uuid';

export interface ImportRecord {
  id: string;
  fileName: string;
  createdAt: string;
  categoryIds: string[];
  /** The row keys of each entry that it added. */
  rows: Map<string, string[]>;
}

/** Everything of one member. */
export interface Account {
  profile: Profile;
  card: string | null;
  categories: Category[];
  budgets: Budget[];
  entries: Map<string, Entry>;
  tombstones: Set<string>;
  /** First answers, by entry id and by operation id. */
  registrations: Map<string, Registration>;
  edits: Map<string, Entry>;
  photos: Map<string, {file: Blob; imageHash: string}>;
  /** Newest first. */
  awards: PointAward[];
  corrections: Corrections;
  imports: ImportRecord[];
  recurring: Map<string, {rule: Recurring; madeMonths: Set<MonthKey>}>;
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

export const newAccount = (authUserId: string, clock: Clock): Account => ({
  profile: {
    id: uuid(),
    authUserId,
    cardNumberMasked: '',
    cardLinkedAt: null,
    monthStartDay: 1,
    wallpaperKey: null,
    reviewSharing: false,
    createdAt: clock.now().toISOString(),
  },
  card: null,
  categories: newBookCategories(uuid),
  budgets: [],
  entries: new Map(),
  tombstones: new Set(),
  registrations: new Map(),
  edits: new Map(),
  photos: new Map(),
  awards: [],
  corrections: {stores: [], items: []},
  imports: [],
  recurring: new Map(),
});
