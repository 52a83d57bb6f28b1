import type {Entry, EntryContent} from '@tsumoreshi/core/api/entries';
import {contentOf} from '@tsumoreshi/core/book/merge';
import {insertRows, jointInsert} from '../../platform/database/insert-rows';
import {ABSENT} from '../../platform/database/optional-column';
import {refuseTakenId} from '../../platform/database/taken-id';
import type {BookWrite} from '../change-book';
import {searchColumns} from '../search/search-columns';
import {EntryEdit} from './entry-edit.entity';
import {EntryEntity} from './entry.entity';
import {LineItem} from './line-item.entity';

type Origin = Pick<
  EntryEntity,
  | 'version'
  | 'authorId'
  | 'registeredAt'
  | 'registeredRevision'
  | 'receiptImageKey'
  | 'imageHash'
  | 'pointOutcome'
  | 'recurringId'
  | 'importId'
  | 'statement'
>;

/** The columns and lines that follow from an entry's content. */
const contentColumns = (
  {bookId, revision}: BookWrite,
  entryId: string,
  content: EntryContent,
) => ({
  ...content,
  ...searchColumns(content),
  revision,
  lines: content.lines.map((line, at): LineItem => ({
    bookId,
    entryId,
    position: at + 1,
    ...line,
  })),
});

/** The row of a new entry, which must name only the book's own categories. */
export const newEntryRow = (
  write: BookWrite,
  now: Date,
  entry: EntryContent & {id: string} & Partial<Origin>,
): EntryEntity => ({
  bookId: write.bookId,
  version: 1,
  registeredAt: now,
  registeredRevision: write.revision,
  updatedAt: now,
  receiptImageKey: null,
  pointOutcome: null,
  recurringId: null,
  importId: null,
  statement: null,
  ...entry,
  ...contentColumns(write, entry.id, entry),
});

const insertWithLines = jointInsert(EntryEntity, LineItem);

/** The one way to make an entry. */
export async function insertEntries(
  {manager}: BookWrite,
  rows: EntryEntity[],
): Promise<void> {
  await insertWithLines(
    manager,
    rows,
    rows.flatMap(row => row.lines),
  ).catch(refuseTakenId);
}

async function replaceLines(
  {manager}: BookWrite,
  entryId: string,
  lines: LineItem[],
) {
  await manager.delete(LineItem, {entryId});
  await insertRows(manager, LineItem, lines);
}

/** Makes the entry's next version. */
export async function updateEntry(
  write: BookWrite,
  now: Date,
  before: EntryEntity,
  content: EntryContent,
): Promise<EntryEntity> {
  const {manager} = write;
  const {id} = before;
  const {lines, ...columns} = {
    ...contentColumns(write, id, content),
    version: before.version + 1,
    updatedAt: now,
  };
  await manager.update(EntryEntity, {id}, columns);
  await replaceLines(write, id, lines);
  return {...before, ...columns, lines};
}

/** Puts another book's entry into this one. The revisions of its first answers must lose to any of this book's. */
export async function transferEntry(
  write: BookWrite,
  entry: Entry,
): Promise<void> {
  const {manager, bookId} = write;
  const {id, authorId = ABSENT, payerId = ABSENT} = entry;
  const {lines, ...columns} = contentColumns(write, id, contentOf(entry));
  await manager.update(
    EntryEntity,
    {id},
    {
      ...columns,
      bookId,
      authorId,
      payerId,
      receiptImageKey: entry.receiptImageKey,
      recurringId: entry.recurringId,
      importId: null,
      registeredRevision: 0,
    },
  );
  await manager.update(EntryEdit, {entryId: id}, {revision: 0});
  await replaceLines(write, id, lines);
}

/** Remembers which operation made the row's present version. */
export async function recordEdit(
  {manager}: BookWrite,
  operationId: string,
  {id: entryId, version, revision, updatedAt}: EntryEntity,
): Promise<void> {
  await manager.insert(EntryEdit, {
    entryId,
    operationId,
    version,
    revision,
    updatedAt,
  });
}
