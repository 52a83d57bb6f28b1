import type {Corrections} from '@tsumoreshi/core/api/corrections';
import {
  entryChangeSchema,
  entryQuerySchema,
  newEntrySchema,
  type Entry,
  type EntryChange,
  type NewEntry,
  type Registration,
  type Restoration,
} from '@tsumoreshi/core/api/entries';
import {feedCursor} from '@tsumoreshi/core/book/feed';
import {
  checkBaseVersion,
  checkNewEntry,
  editedContent,
  restoredVersion,
} from '@tsumoreshi/core/book/writes/entries';
import {correctionsWithKnownCategories} from '@tsumoreshi/core/book/writes/known-categories';
import {
  withKnownPayer,
  withKnownPeople,
} from '@tsumoreshi/core/book/writes/known-people';
import {dayInJapan} from '@tsumoreshi/core/dates';
import {isInPeriod} from '@tsumoreshi/core/periods';
import {isPurchaseReceipt} from '@tsumoreshi/core/points/earning';
import {
  allOf,
  changeBook,
  correctionsOf,
  deleteRecord,
  entriesOf,
  insertEntry,
  putEntry,
  tombstoneOf,
} from './book';
import {entryFinder} from './entry-finder';
import {handOverRows} from './import-calls';
import {pageOf} from './pages';
import {recordReceipt, settlePoints} from './point-calls';
import type {Calls} from './records';
import {checked, refuse} from './refusals';

type Addition = Omit<
  NewEntry,
  'corrections' | 'imageHash' | 'replacesId' | 'restored'
>;

export const entryCalls: Calls<
  | 'listEntries'
  | 'readEntry'
  | 'addEntry'
  | 'changeEntry'
  | 'deleteEntry'
  | 'listCorrections'
> = (caller, shared) => {
  const {account, book, memberId, people} = caller;
  const {edits, photos, records, registrations} = book;
  const {checkIdIsFree, checkNotMoved, findEntry} = entryFinder(caller, shared);
  const today = dayInJapan(shared.clock.now());
  const photoOf = ({receiptImageKey}: Addition) =>
    photos.get(receiptImageKey ?? '');
  const ownPhotoOf = (entry: Addition) =>
    photoOf(entry)?.memberId === memberId ? photoOf(entry) : undefined;

  /** A write that is sent again gets its first answer, unless nobody has edited the entry since. */
  function asAnswered(first: Entry): Entry {
    const current = findEntry(first.id);
    return current.version === first.version ? current : first;
  }

  function remember(corrections?: Corrections) {
    if (corrections) {
      book.corrections.push({
        ...correctionsWithKnownCategories(allOf(book, 'category'), corrections),
        revision: book.head.revision,
      });
    }
  }

  function restore(copy: Addition, restored: Restoration): Entry {
    const {id} = copy;
    const {authorId, operationId, registeredAt, recurringId} = restored;
    const first = edits.get(operationId);
    if (first) {
      return asAnswered(first);
    }
    if (records.entry.has(id)) {
      refuse('entry_overtaken');
    }
    checkNotMoved(id);
    checkIdIsFree(id);
    const entry = insertEntry(book, shared.clock, {
      ...withKnownPeople(caller, {...copy, authorId}),
      version: restoredVersion(
        restored,
        tombstoneOf(book, 'entry', id)?.version,
      ),
      registeredAt,
      receiptImageKey: ownPhotoOf(copy)?.key ?? null,
      imageHash: ownPhotoOf(copy)?.imageHash,
      recurringId: records.recurring.get(recurringId ?? '')?.id ?? null,
    });
    edits.set(operationId, entry);
    return entry;
  }

  function add({
    corrections,
    imageHash,
    replacesId,
    restored,
    ...addition
  }: NewEntry): Registration {
    const {id} = addition;
    if (restored) {
      return {entry: restore(addition, restored), points: null};
    }
    if (records.entry.has(id) || tombstoneOf(book, 'entry', id)) {
      const first = registrations.get(id) ?? {
        entry: {...findEntry(id), ...addition, version: 1, revision: 0},
        points: null,
      };
      const isAuthor =
        (findEntry(id).authorId ?? book.settings.id) === memberId;
      return {
        entry: asAnswered(first.entry),
        points: isAuthor ? first.points : null,
      };
    }
    const uploadedHash = ownPhotoOf(addition)?.imageHash;
    checkNewEntry({...addition, imageHash}, uploadedHash, today);
    checkIdIsFree(id);
    remember(corrections);
    const entry = insertEntry(
      book,
      shared.clock,
      withKnownPeople(caller, {...addition, imageHash: uploadedHash}),
    );
    if (replacesId) {
      handOverRows(book, replacesId, id);
    }
    const points = isPurchaseReceipt(entry)
      ? settlePoints(account, shared, {...entry, imageHash})
      : null;
    registrations.set(id, {entry, points});
    return {entry, points};
  }

  function edit(id: string, change: EntryChange): Entry {
    const before = findEntry(id);
    const first = edits.get(change.operationId);
    if (first) {
      return asAnswered(first);
    }
    const entry = putEntry(book, {
      ...before,
      ...withKnownPayer(
        people,
        editedContent(before, change, today),
        before.payerId,
      ),
      version: before.version + 1,
      updatedAt: shared.clock.now().toISOString(),
    });
    const photo = photoOf(entry);
    if (photo && isPurchaseReceipt(entry)) {
      const author = shared.accounts.get(entry.authorId ?? '') ?? account;
      recordReceipt(author, shared, {...entry, imageHash: photo.imageHash});
    }
    remember(change.corrections);
    edits.set(change.operationId, entry);
    return entry;
  }

  function remove(id: string, baseVersion?: number) {
    if (tombstoneOf(book, 'entry', id)) {
      return checkNotMoved(id);
    }
    const entry = baseVersion ? records.entry.get(id) : findEntry(id);
    if (entry) {
      checkBaseVersion(entry, baseVersion);
      photos.delete(entry.receiptImageKey ?? '');
    }
    deleteRecord(book, 'entry', id);
  }

  return {
    async listEntries(input) {
      const {cursor, ...range} = checked(entryQuerySchema, input);
      const {items, nextCursor} = pageOf(
        entriesOf(book).filter(({date}) => isInPeriod(date, range)),
        cursor,
      );
      return {
        entries: items,
        nextCursor,
        revision: book.head.revision,
        changesCursor: feedCursor(book.head),
        unreadable: [],
      };
    },
    readEntry: async id => findEntry(id),
    addEntry: async input =>
      changeBook(book, () => add(checked(newEntrySchema, input))),
    changeEntry: async (id, input) =>
      changeBook(book, () => edit(id, checked(entryChangeSchema, input))),
    deleteEntry: async (id, baseVersion) =>
      changeBook(book, () => remove(id, baseVersion)),
    listCorrections: async () => correctionsOf(book),
  };
};
