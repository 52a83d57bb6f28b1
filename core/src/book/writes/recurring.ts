import {v5 as uuidFrom} from 'uuid';
import {ApiError, validated} from '../../api/api-error';
import type {EntryContent} from '../../api/entries';
import {
  recurringChangeSchema,
  type Recurring,
  type RecurringChange,
} from '../../api/recurring';
import {monthOf, type Day} from '../../dates';
import {LIMITS} from '../../limits';
import {occurrenceEntry} from '../../recurring/occurrence-entry';
import {planOccurrences} from '../../recurring/occurrences';
import {knownCategoryId, type KnownCategories} from './known-categories';

export function checkRoomForRule(ruleCount: number): void {
  if (ruleCount >= LIMITS.recurringEntries) {
    throw new ApiError(
      'too_many_recurring',
      `A book can have at most ${LIMITS.recurringEntries} recurring entries`,
    );
  }
}

/** A field that is left out keeps its value, so a new rule, of which only the id is known, needs them all. */
export function savedRule(
  categories: KnownCategories,
  before: Recurring | Pick<Recurring, 'id'>,
  change: Partial<RecurringChange>,
): Recurring {
  const fields = validated(recurringChangeSchema, {...before, ...change});
  return {
    nextDate: null,
    madeMonths: [],
    revision: 0,
    ...before,
    ...fields,
    categoryId: knownCategoryId(categories, fields.kind, fields.categoryId),
  };
}

/**
 * The entries that a rule owes today, and the rule once it has made them. An entry's id follows from
 * its rule and month, so one that a restored server makes again is the one that phones already hold.
 */
export function dueOccurrences(
  rule: Recurring,
  today: Day,
): {
  rule: Recurring;
  entries: (EntryContent & {id: string; recurringId: string})[];
} {
  const {due, nextDate} = planOccurrences(
    rule,
    today,
    new Set(rule.madeMonths),
  );
  return {
    rule: {
      ...rule,
      nextDate,
      madeMonths: [...rule.madeMonths, ...due.map(monthOf)].sort(),
    },
    entries: due.map(date => ({
      ...occurrenceEntry(rule, date),
      id: uuidFrom(monthOf(date), rule.id),
      recurringId: rule.id,
    })),
  };
}
