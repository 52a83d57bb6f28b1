import {
  entryChangeSchema,
  entryQuerySchema,
  newEntrySchema,
  type EntryContent,
} from '@tsumoreshi/core/api/entries';
import {receiptDateFault} from '@tsumoreshi/core/book/receipt-date';
import {dayInJapan} from '@tsumoreshi/core/dates';
import {isInPeriod} from '@tsumoreshi/core/periods';
import {isPurchaseReceipt} from '@tsumoreshi/core/points/earning';
import {mergeCorrections} from '@tsumoreshi/core/receipt/corrections';
import {entriesOf, insertEntry, putEntry} from './book';
import {pageOf} from './pages';
import {settlePoints} from './point-calls';
import type {Calls} from './records';
import {checked, refuse} from './refusals';

export const entryCalls: Calls<
  | 'listEntries'
  | 'readEntry'
  | 'addEntry'
  | 'changeEntry'
  | 'deleteEntry'
  | 'listCorrections'
> = (account, shared) => {
  const {edits, entries, photos, registrations, tombstones} = account;
  const entryOf = (id: string) =>
    entries.get(id) ??
    refuse(tombstones.has(id) ? 'entry_deleted' : 'not_found');

  function checkDate({source, date}: EntryContent) {
    const fault =
      source === 'receipt' &&
      receiptDateFault(date, dayInJapan(shared.clock.now()));
    if (fault) {
      refuse(fault);
    }
  }

  return {
    async listEntries(input) {
      const {cursor, ...range} = checked(entryQuerySchema, input);
      const {items, nextCursor} = pageOf(
        entriesOf(account).filter(({date}) => isInPeriod(date, range)),
        cursor,
      );
      return {entries: items, nextCursor};
    },

    readEntry: async id => entryOf(id),

    async addEntry(input) {
      const {corrections, imageHash, ...addition} = checked(
        newEntrySchema,
        input,
      );
      const {id, receiptImageKey} = addition;
      if (tombstones.has(id)) {
        refuse('entry_deleted');
      }
      const first = registrations.get(id);
      if (first) {
        return first;
      }
      if ([...shared.accounts.values()].some(other => other.entries.has(id))) {
        refuse('id_taken');
      }
      checkDate(addition);
      if (
        receiptImageKey &&
        photos.get(receiptImageKey)?.imageHash !== imageHash
      ) {
        refuse(
          photos.has(receiptImageKey) ? 'photo_hash_mismatch' : 'photo_missing',
        );
      }
      if (corrections) {
        account.corrections = mergeCorrections(
          account.corrections,
          corrections,
        );
      }
      const entry = insertEntry(account, shared.clock, addition);
      const points = isPurchaseReceipt(entry)
        ? settlePoints(account, shared, {...entry, imageHash})
        : null;
      registrations.set(id, {entry, points});
      return {entry, points};
    },

    async changeEntry(id, input) {
      const {operationId, baseVersion, ...content} = checked(
        entryChangeSchema,
        input,
      );
      const entry = entryOf(id);
      const first = edits.get(operationId);
      if (first) {
        return first;
      }
      if (baseVersion !== entry.version) {
        refuse('entry_overtaken');
      }
      const updatedAt = shared.clock.now().toISOString();
      const next = {
        ...entry,
        ...content,
        source: entry.source,
        version: entry.version + 1,
        updatedAt,
      };
      if (next.date !== entry.date) {
        checkDate(next);
      }
      const changed = putEntry(account, next);
      edits.set(operationId, changed);
      return changed;
    },

    async deleteEntry(id) {
      if (!tombstones.has(id)) {
        photos.delete(entryOf(id).receiptImageKey ?? '');
        entries.delete(id);
        tombstones.add(id);
      }
    },

    listCorrections: async () => account.corrections,
  };
};
