import type {Book} from '@tsumoreshi/core/api/books';
import type {Budget} from '@tsumoreshi/core/api/budgets';
import type {Category} from '@tsumoreshi/core/api/categories';
import type {Deletion, RecordKind} from '@tsumoreshi/core/api/changes';
import type {Corrections} from '@tsumoreshi/core/api/corrections';
import type {
  Entry,
  EntryContent,
  Registration,
} from '@tsumoreshi/core/api/entries';
import type {IssuedInvitation, Person} from '@tsumoreshi/core/api/households';
import type {Import} from '@tsumoreshi/core/api/imports';
import type {Upload} from '@tsumoreshi/core/api/media';
import type {Recurring} from '@tsumoreshi/core/api/recurring';
import {newBookCategories} from '@tsumoreshi/core/book/categories';
import {FIRST_REVISION, type RevisionMark} from '@tsumoreshi/core/book/feed';
import type {StoredRow} from '@tsumoreshi/core/book/writes/imports';
import {withKnownCategories} from '@tsumoreshi/core/book/writes/known-categories';
import type {Clock} from '@tsumoreshi/core/dates';
import {mergeCorrections} from '@tsumoreshi/core/receipt/corrections';
import {newestFirst} from '@tsumoreshi/core/search/newest-first';
import {v4 as uuid} from 'uuid';

export interface ImportRecord extends Import {
  categoryIds: string[];
  entryIds: string[];
  rowCount: number;
}

interface Records {
  entry: Entry;
  category: Category;
  budget: Budget;
  recurring: Recurring;
  import: ImportRecord;
}

export interface MemoryBook {
  settings: Book;
  /** None in a member's own book. */
  people: Person[];
  invitations: IssuedInvitation[];
  records: {[Kind in RecordKind]: Map<string, Records[Kind]>};
  tombstones: Map<string, Deletion & {version?: number}>;
  head: RevisionMark;
  /** Of every revision so far. */
  tokens: Map<number, string>;
  operations: Set<string>;
  /** First answers, by entry id and by operation id. */
  registrations: Map<string, Registration>;
  edits: Map<string, Entry>;
  photos: Map<
    string,
    Upload & {file: Blob; memberId: string; uploadId?: string}
  >;
  importedRows: Map<string, StoredRow & {importId: string}>;
  /** As each write brought them, oldest first. */
  corrections: (Corrections & {revision: number})[];
}

const newMark = (revision: number) => ({revision, token: uuid().slice(-12)});

export function newBook(id: string): MemoryBook {
  const head = newMark(FIRST_REVISION);
  return {
    settings: {id, monthStartDay: 1, revision: head.revision},
    people: [],
    invitations: [],
    records: {
      entry: new Map(),
      category: new Map(newBookCategories(uuid).map(one => [one.id, one])),
      budget: new Map(),
      recurring: new Map(),
      import: new Map(),
    },
    tombstones: new Map(),
    head,
    tokens: new Map([[head.revision, head.token]]),
    operations: new Set(),
    registrations: new Map(),
    edits: new Map(),
    photos: new Map(),
    importedRows: new Map(),
    corrections: [],
  };
}

/** Runs a write under the book's next revision. If it refuses, it must do so before it changes anything. */
export function changeBook<Result>(
  book: MemoryBook,
  work: () => Result,
): Result {
  const before = book.head;
  book.head = newMark(before.revision + 1);
  try {
    const result = work();
    book.tokens.set(book.head.revision, book.head.token);
    return result;
  } catch (refusal) {
    book.head = before;
    throw refusal;
  }
}

/** Does nothing if the book has had that operation before. */
export function changeBookOnce(
  book: MemoryBook,
  operationId: string | undefined,
  work: () => void,
): void {
  changeBook(book, () => {
    if (!operationId || !book.operations.has(operationId)) {
      work();
    }
  });
  if (operationId) {
    book.operations.add(operationId);
  }
}

export const allOf = <Kind extends RecordKind>(
  book: MemoryBook,
  kind: Kind,
): Records[Kind][] => [...book.records[kind].values()];

export function putRecord<Kind extends RecordKind>(
  book: MemoryBook,
  kind: Kind,
  record: Records[Kind],
): Records[Kind] {
  const stamped = {...record, revision: book.head.revision};
  book.records[kind].set(record.id, stamped);
  book.tombstones.delete(kind + record.id);
  return stamped;
}

export function deleteRecord(
  book: MemoryBook,
  kind: RecordKind,
  id: string,
): void {
  const version = book.records.entry.get(id)?.version;
  book.records[kind].delete(id);
  book.tombstones.set(kind + id, {
    kind,
    id,
    revision: book.head.revision,
    version,
  });
}

export const tombstoneOf = (book: MemoryBook, kind: RecordKind, id: string) =>
  book.tombstones.get(kind + id);

export const putEntry = (book: MemoryBook, entry: Entry): Entry =>
  putRecord(book, 'entry', withKnownCategories(allOf(book, 'category'), entry));

export function insertEntry(
  book: MemoryBook,
  clock: Clock,
  entry: EntryContent & Pick<Entry, 'id'> & Partial<Entry>,
): Entry {
  const now = clock.now().toISOString();
  return putEntry(book, {
    version: 1,
    revision: 0,
    status: 'registered',
    receiptImageKey: null,
    recurringId: null,
    statement: null,
    registeredAt: now,
    updatedAt: now,
    ...entry,
  });
}

export const entriesOf = (book: MemoryBook): Entry[] =>
  allOf(book, 'entry').reverse().sort(newestFirst);

export const correctionsOf = (book: MemoryBook, since = 0): Corrections =>
  book.corrections
    .filter(({revision}) => revision > since)
    .reduce<Corrections>(mergeCorrections, {stores: [], items: []});
