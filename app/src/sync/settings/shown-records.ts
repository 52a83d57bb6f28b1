import {ApiError} from '@tsumoreshi/core/api/api-error';
import {mergeFields} from '@tsumoreshi/core/book/merge';
import type {BookRecords} from '../cache/apply-changes';
import {
  commonBase,
  type Edit,
  type SettingKind,
  type SettingOperation,
} from '../outbox/operation';
import {oldestFirst} from '../outbox/outbox';
import {SETTING_KINDS, type SettingRules} from './setting-kinds';

/** For code that treats every kind alike. */
export const rulesOf = (kind: SettingKind): SettingRules<object> =>
  SETTING_KINDS[kind];

export const mergedWith = (operation: Edit<object>, theirs?: object) =>
  theirs
    ? mergeFields({
        base: commonBase(operation, theirs),
        mine: operation.value,
        theirs,
      })
    : {merged: operation.value, conflict: false};

function withOperation(records: BookRecords, operation: SettingOperation) {
  const {deleting, id, kind, state} = operation;
  const rules = rulesOf(kind);
  try {
    if (deleting) {
      return state === 'failed'
        ? records
        : {...records, ...rules.drop?.(records, id)};
    }
    const {merged} = mergedWith(operation, rules.list(records).get(id));
    return {...records, ...rules.put(records, id, merged)};
  } catch (error) {
    // The book has changed under it. The server will refuse it too, and the member is told then.
    if (error instanceof ApiError) {
      return records;
    }
    throw error;
  }
}

/** The cached records with that book's unsent settings laid over them. */
export const shownRecords = (
  cached: BookRecords,
  bookKey: string,
  settings: ReadonlyMap<string, SettingOperation>,
): BookRecords =>
  oldestFirst(settings.values())
    .filter(({book}) => book === bookKey)
    // The other kinds name categories.
    .sort(
      (a, b) => Number(b.kind === 'category') - Number(a.kind === 'category'),
    )
    .reduce(withOperation, cached);
