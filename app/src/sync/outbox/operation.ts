import type {BudgetFields} from '@tsumoreshi/core/api/budgets';
import type {Category, CategoryOrder} from '@tsumoreshi/core/api/categories';
import type {Corrections} from '@tsumoreshi/core/api/corrections';
import type {Entry, EntryContent} from '@tsumoreshi/core/api/entries';
import type {ErrorBody, ErrorCode} from '@tsumoreshi/core/api/errors';
import type {Profile} from '@tsumoreshi/core/api/profile';
import type {RecurringChange} from '@tsumoreshi/core/api/recurring';
import {differingFields} from '@tsumoreshi/core/book/merge';
import {dequal} from 'dequal/lite';
import {v4 as uuid} from 'uuid';
import type {BookEntry} from '../../models/book-entry';

/** Forgetting an older value can only mean that the member is asked. */
export const EARLIER_KEPT = 8;

/** All that is unsent of one record. It is one stored value, so each step from one state to the next is atomic. */
export interface Edit<Value> {
  format: 2;
  book: string;
  id: string;
  /** Orders the outbox, whatever the phone's clock does. */
  position: number;
  /** New whenever there is something else to send, so the server can tell a repeat. */
  operationId: string;
  /**
   * `failed` and `offered` wait for the member; `offered` is what a restored server lacks.
   * `accepted` is an entry as the server has it, shown until the cache has it too.
   */
  state: 'queued' | 'failed' | 'offered' | 'accepted';
  failure?: ErrorBody;
  /** The server's copy that this builds on, if there is one. In a conflict it is the other version. */
  base: Value | null;
  /** The record as the member wants it. */
  value: Value;
  deleting: boolean;
  /** Fields as the member had them before. Any may have reached the server without an answer coming back. */
  earlier: Partial<Value>[];
}

export interface EntryOperation
  extends
    Edit<EntryContent>,
    Pick<
      Entry,
      | 'authorId'
      | 'registeredAt'
      | 'recurringId'
      | 'receiptImageKey'
      | 'imageHash'
    > {
  kind: 'entry';
  /** The version of `base`. Null until the entry has reached the server. */
  version: number | null;
  /** The server lost or deleted it. It goes back with no photo, age limit or points. */
  restoring?: boolean;
  /** It was meant for a household that the member is out of, which may have got it all the same. */
  fromHousehold?: boolean;
  photoName?: string;
  corrections?: Corrections;
  /** The entry of the same purchase, as the member saw it. It is hidden now, and deleted once the server has this one. */
  replaces?: BookEntry;
}

export interface SettingValues {
  /** A starter category has no name while it follows the app's language. */
  category: Pick<Category, 'kind' | 'icon' | 'hidden'> & {name: string | null};
  order: Pick<CategoryOrder, 'kind' | 'ids'>;
  budget: BudgetFields;
  recurring: RecurringChange;
  book: Pick<Profile, 'monthStartDay'>;
  profile: Pick<Profile, 'wallpaperKey' | 'reviewSharing'>;
}

export type SettingKind = keyof SettingValues;

export type SettingOperation<Kind extends SettingKind = SettingKind> = {
  [One in Kind]: Edit<SettingValues[One]> & {
    kind: One;
    /** Those of the changes that this one replaced, which may still be on their way. */
    replacedIds?: string[];
    /** The server's id for a budget. `id` holds only its category and month. */
    budgetId?: string;
    /** The withdrawals that the member can have known of when they last gave consent. */
    knownWithdrawals?: string[];
  };
}[Kind];

export type Operation = EntryOperation | SettingOperation;

/** An entry's names no book, so that its operation can follow it to another. */
export const keyOf = ({
  kind,
  book,
  id,
}: Pick<Operation, 'kind' | 'book' | 'id'>) =>
  kind === 'entry' ? id : `${book}/${kind}/${id}`;

export const failureOf = (code: ErrorCode): ErrorBody => ({
  code,
  reason: '',
  fields: [],
  requestId: '',
});

export const CHANGED_ELSEWHERE = failureOf('entry_overtaken');

export const isChangedElsewhere = (failure?: ErrorBody): boolean =>
  failure?.code === CHANGED_ELSEWHERE.code;

export const isDeletedElsewhere = (failure?: ErrorBody): boolean =>
  failure?.code === 'entry_deleted';

export const isConflict = (failure?: ErrorBody): boolean =>
  isChangedElsewhere(failure) || isDeletedElsewhere(failure);

export const newEdit = <Value>(
  book: string,
  id: string,
  base: Value | null,
  value: Value,
): Edit<Value> => ({
  format: 2,
  book,
  id,
  position: 0,
  operationId: uuid(),
  state: 'queued',
  base,
  value,
  deleting: false,
  earlier: [],
});

export const queued = <One extends Edit<object>>(operation: One): One => ({
  ...operation,
  state: 'queued',
  failure: undefined,
  operationId: uuid(),
});

export const failed = <One extends Edit<object>>(
  operation: One,
  failure: ErrorBody,
): One => ({...operation, state: 'failed', failure});

export function edited<One extends Edit<object>>(
  operation: One,
  value: One['value'],
): One {
  const replaced = differingFields(operation.value, value);
  const earlier =
    operation.state === 'accepted' || dequal(replaced, {})
      ? operation.earlier
      : [...operation.earlier, replaced].slice(-EARLIER_KEPT);
  return queued({...operation, value, earlier, deleting: false});
}

/** The copy to merge from. What the server's has from this operation itself is nobody else's change. */
export function commonBase<Value extends object>(
  {base, earlier, value}: Edit<Value>,
  theirs: Value,
): Partial<Value> {
  const common: Partial<Value> = {...base};
  for (const field of Object.keys(theirs) as (keyof Value)[]) {
    if ([...earlier, value].some(own => dequal(own[field], theirs[field]))) {
      common[field] = theirs[field];
    }
  }
  return common;
}

export const awaitsMember = ({state}: Edit<object>): boolean =>
  state === 'failed' || state === 'offered';
