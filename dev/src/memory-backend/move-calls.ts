import type {Entry} from '@tsumoreshi/core/api/entries';
import {entryMoveSchema} from '@tsumoreshi/core/api/households';
import {checkIsOtherBook, movedEntry} from '@tsumoreshi/core/book/writes/moves';
import {v4 as uuid} from 'uuid';
import {
  allOf,
  changeBook,
  changeBookOnce,
  correctionsOf,
  deleteRecord,
  putRecord,
  type MemoryBook,
} from './book';
import {entryFinder} from './entry-finder';
import {callerOf, type Caller, type Calls} from './records';
import {checked} from './refusals';

/** First answers go with their entry, at a revision that loses to any of the new book's. */
function carryAnswers(from: MemoryBook, to: MemoryBook) {
  for (const [id, {entry, points}] of from.registrations) {
    if (to.records.entry.has(id)) {
      to.registrations.set(id, {entry: {...entry, revision: 0}, points});
      from.registrations.delete(id);
    }
  }
  for (const [operationId, entry] of from.edits) {
    if (to.records.entry.has(entry.id)) {
      to.edits.set(operationId, {...entry, revision: 0});
      from.edits.delete(operationId);
    }
  }
}

function carryEntry(from: MemoryBook, to: MemoryBook, entry: Entry) {
  const photo = from.photos.get(entry.receiptImageKey ?? '');
  if (photo) {
    from.photos.delete(photo.key);
    to.photos.set(photo.key, photo);
  }
  deleteRecord(from, 'entry', entry.id);
  putRecord(to, 'entry', entry);
}

/** Empties a member's own book into their new household's. Call it in a write to the own book. */
export function moveContents(from: MemoryBook, to: MemoryBook): void {
  const {id: payerId, monthStartDay} = from.settings;
  const newIds = new Map(allOf(from, 'category').map(({id}) => [id, uuid()]));
  const newId = (id: string) => newIds.get(id) ?? id;
  const refiled = <Filed extends {categoryId: string | null}>(one: Filed) => ({
    ...one,
    categoryId: one.categoryId && newId(one.categoryId),
  });

  to.settings.monthStartDay = monthStartDay;
  to.records.category.clear();
  for (const category of allOf(from, 'category')) {
    putRecord(to, 'category', {...category, id: newId(category.id)});
  }
  const {stores, items} = correctionsOf(from);
  to.corrections.push({
    stores,
    items: items.map(refiled),
    revision: to.head.revision,
  });

  for (const entry of allOf(from, 'entry')) {
    const lines = entry.lines.map(refiled);
    carryEntry(from, to, {
      ...refiled(entry),
      lines,
      authorId: payerId,
      payerId,
    });
  }
  carryAnswers(from, to);
  allOf(from, 'budget').forEach(one => putRecord(to, 'budget', refiled(one)));
  for (const rule of allOf(from, 'recurring')) {
    putRecord(to, 'recurring', {...refiled(rule), payerId});
  }
  for (const one of allOf(from, 'import')) {
    putRecord(to, 'import', {...one, categoryIds: one.categoryIds.map(newId)});
  }
  for (const kind of ['budget', 'recurring', 'import'] as const) {
    allOf(from, kind).forEach(({id}) => deleteRecord(from, kind, id));
  }
  [to.importedRows, from.importedRows] = [from.importedRows, new Map()];
}

const sideOf = (caller: Caller) => ({
  ...caller,
  categories: allOf(caller.book, 'category'),
});

export const moveCalls: Calls<'moveEntry'> = (from, shared) => ({
  async moveEntry(id, input) {
    const move = checked(entryMoveSchema, input);
    checkIsOtherBook(from.book.settings.id, move);
    const to = callerOf(from.account, shared, move.toBookId);
    changeBookOnce(from.book, move.operationId, () => {
      const entry = movedEntry(
        entryFinder(from, shared).findEntry(id),
        sideOf(from),
        sideOf(to),
        move.categoryIds,
      );
      const sharesPhoto = allOf(from.book, 'entry').some(
        other =>
          other.id !== id && other.receiptImageKey === entry.receiptImageKey,
      );
      changeBook(to.book, () =>
        carryEntry(from.book, to.book, {
          ...entry,
          receiptImageKey: sharesPhoto ? null : entry.receiptImageKey,
        }),
      );
      carryAnswers(from.book, to.book);
      for (const one of allOf(from.book, 'import')) {
        one.entryIds = one.entryIds.filter(entryId => entryId !== id);
      }
    });
    return entryFinder(to, shared).findEntry(id);
  },
});
