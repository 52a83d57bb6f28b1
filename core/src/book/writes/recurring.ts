import {ApiError, validated} from '../../api/api-error';
import type {EntryContent} from '../../api/entries';
import {
  recurringChangeSchema,
  RULE_DEFAULTS,
  type Recurring,
  type RecurringChange,
} from '../../api/recurring';
import type {Day} from '../../dates';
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

/** A field that is left out keeps its value, so a new rule, of which only the id is known, needs all that have no default. */
export function savedRule(
  categories: KnownCategories,
  before: Recurring | Pick<Recurring, 'id'>,
  change: Partial<RecurringChange>,
): Recurring {
  const fields = validated(recurringChangeSchema, {
    ...RULE_DEFAULTS,
    ...before,
    ...change,
  });
  return {
    nextDate: null,
    madeMonths: [],
    revision: 0,
    ...before,
    ...fields,
    categoryId: knownCategoryId(categories, fields.kind, fields.categoryId),
  };
}

/** The entries that a rule owes today, and the rule once it has made them. */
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
      madeMonths: [...rule.madeMonths, ...due.map(({month}) => month)].sort(),
    },
    entries: due.map(occurrence => occurrenceEntry(rule, occurrence)),
  };
}
