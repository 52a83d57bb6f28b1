import {recurringChangeSchema} from '@tsumoreshi/core/api/recurring';
import {dayInJapan, monthOf, type Clock} from '@tsumoreshi/core/dates';
import {occurrenceEntry} from '@tsumoreshi/core/recurring/occurrence-entry';
import {planOccurrences} from '@tsumoreshi/core/recurring/occurrences';
import {fileUnder} from '@tsumoreshi/server/src/categories/filing';
import {v4 as uuid} from 'uuid';
import {insertEntry} from './book';
import type {Account, Calls} from './records';
import {checked, refuse} from './refusals';

export function makeDueOccurrences(account: Account, clock: Clock): void {
  for (const {rule, madeMonths} of account.recurring.values()) {
    const {due, nextDate} = planOccurrences(
      rule,
      dayInJapan(clock.now()),
      madeMonths,
    );
    rule.nextDate = nextDate;
    for (const date of due) {
      madeMonths.add(monthOf(date));
      insertEntry(account, clock, {
        ...occurrenceEntry(rule, date),
        id: uuid(),
        recurringId: rule.id,
      });
    }
  }
}

export const recurringCalls: Calls<
  'listRecurring' | 'saveRecurring' | 'deleteRecurring'
> = (account, {clock}) => ({
  listRecurring: async () =>
    [...account.recurring.values()]
      .map(({rule}) => rule)
      .sort((a, b) => a.dayOfMonth - b.dayOfMonth),

  async saveRecurring(id, input) {
    const change = checked(recurringChangeSchema, input);
    if (account.tombstones.has(id)) {
      refuse('entry_deleted');
    }
    const categoryId = fileUnder(
      account.categories,
      change.kind,
      change.categoryId,
    );
    const rule = {...change, id, categoryId, nextDate: null};
    account.recurring.set(id, {
      madeMonths: new Set(),
      ...account.recurring.get(id),
      rule,
    });
    makeDueOccurrences(account, clock);
    return rule;
  },

  async deleteRecurring(id) {
    if (!account.recurring.delete(id)) {
      refuse('not_found');
    }
    account.tombstones.add(id);
  },
});
