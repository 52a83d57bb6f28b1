import {recurringFields, type Recurring} from '@tsumoreshi/core/api/recurring';
import {withCurrentPayer} from '@tsumoreshi/core/book/writes/known-people';
import {
  checkRoomForRule,
  dueOccurrences,
  savedRule,
} from '@tsumoreshi/core/book/writes/recurring';
import {dayInJapan, type Clock} from '@tsumoreshi/core/dates';
import {
  allOf,
  changeBook,
  changeBookOnce,
  deleteRecord,
  insertEntry,
  putEntry,
  putRecord,
  tombstoneOf,
  type MemoryBook,
} from './book';
import type {Calls} from './records';
import {checked, refuse} from './refusals';

function makeOccurrences(book: MemoryBook, clock: Clock, owing: Recurring) {
  const {rule, entries} = dueOccurrences(owing, dayInJapan(clock.now()));
  entries
    .filter(
      ({id}) => !book.records.entry.has(id) && !tombstoneOf(book, 'entry', id),
    )
    .forEach(entry => insertEntry(book, clock, entry));
  putRecord(book, 'recurring', rule);
}

export function makeDueOccurrences(book: MemoryBook, clock: Clock): void {
  for (const rule of allOf(book, 'recurring')) {
    if (rule.nextDate && rule.nextDate <= dayInJapan(clock.now())) {
      changeBook(book, () => makeOccurrences(book, clock, rule));
    }
  }
}

export const recurringCalls: Calls<
  'listRecurring' | 'saveRecurring' | 'deleteRecurring'
> = (caller, {clock}) => {
  const {book} = caller;
  const rules = book.records.recurring;
  const findRule = (id: string) => rules.get(id) ?? refuse('not_found');

  return {
    listRecurring: async () =>
      allOf(book, 'recurring').sort((a, b) => a.dayOfMonth - b.dayOfMonth),

    async saveRecurring(id, {operationId, ...input}) {
      const change = checked(recurringFields.partial(), input);
      if (tombstoneOf(book, 'recurring', id)) {
        refuse('entry_deleted');
      }
      changeBookOnce(book, operationId, () => {
        const rule = savedRule(
          allOf(book, 'category'),
          rules.get(id) ?? {id},
          change,
        );
        if (!rules.has(id)) {
          checkRoomForRule(rules.size);
        }
        makeOccurrences(
          book,
          clock,
          withCurrentPayer(caller, rule, rules.get(id)),
        );
      });
      return findRule(id);
    },

    deleteRecurring: async id =>
      changeBook(book, () => {
        deleteRecord(book, 'recurring', findRule(id).id);
        allOf(book, 'entry')
          .filter(({recurringId}) => recurringId === id)
          .forEach(entry => putEntry(book, {...entry, recurringId: null}));
      }),
  };
};
