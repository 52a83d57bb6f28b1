import {randomBytes} from 'node:crypto';
import type {Membership} from '@tsumoreshi/core/book/writes/households';
import type {DataSource, EntityManager} from 'typeorm';
import {changeMember} from '../members/change-member';
import type {Member} from '../members/member.entity';
import {checkAccess, type BookAccess} from './book-access';
import {BookRevision} from './changes/book-revision.entity';

export interface BookRead {
  manager: EntityManager;
  bookId: string;
}

/** A transaction that holds a book's lock. It stamps every row that it touches with its revision. */
export interface BookWrite extends BookRead {
  revision: number;
}

/** A write that a member asked for, and may make. */
export type MemberWrite = BookWrite & Membership;

/** $1 book, $2 token */
const TAKE_REVISION = `
  WITH book AS (
    UPDATE books SET last_revision = last_revision + 1 WHERE id = $1 RETURNING id, last_revision
  )
  INSERT INTO book_revisions (book_id, revision, token) SELECT id, last_revision, $2 FROM book
  RETURNING revision`;

/**
 * Locks the book's row until the transaction ends, and takes its next revision. Writes to one book thus
 * take turns across all processes and commit in the order of their revisions, which the feed relies on.
 */
export async function lockBookIfAny(
  manager: EntityManager,
  bookId: string,
): Promise<BookWrite | undefined> {
  const [taken] = await manager.query<{revision: number}[]>(TAKE_REVISION, [
    bookId,
    randomBytes(8).toString('hex'),
  ]);
  return taken && {manager, bookId, revision: taken.revision};
}

/** A book that went in mid-request took the session or the access with it, and that is what the caller is told. */
function bookDeleted(): never {
  throw new Error('The book has been deleted');
}

export const lockBook = async (
  manager: EntityManager,
  bookId: string,
): Promise<BookWrite> =>
  (await lockBookIfAny(manager, bookId)) ?? bookDeleted();

export async function lockWithAccess(
  manager: EntityManager,
  access: BookAccess,
): Promise<MemberWrite> {
  const write = await lockBookIfAny(manager, access.bookId);
  const membership = await checkAccess(manager, access);
  access.heldUnderLock = true;
  return {...(write ?? bookDeleted()), ...membership};
}

/** A member's write to a book, as one transaction. What `work` reads stays true until it commits. */
export const changeBook = <Result>(
  database: DataSource,
  access: BookAccess,
  work: (write: MemberWrite) => Promise<Result>,
): Promise<Result> =>
  database.transaction(async manager =>
    work(await lockWithAccess(manager, access)),
  );

/** For a write that can also earn points. */
export const changeMemberAndBook = <Result>(
  database: DataSource,
  access: BookAccess,
  work: (write: MemberWrite, member: Member) => Promise<Result>,
): Promise<Result> =>
  changeMember(database, access.memberId, async (manager, member) =>
    work(await lockWithAccess(manager, access), member),
  );

/** False if the book has had that operation before. Otherwise this write is remembered as it. */
export async function isNewOperation(
  {manager, bookId, revision}: BookWrite,
  operationId?: string,
): Promise<boolean> {
  if (operationId) {
    if (await manager.existsBy(BookRevision, {bookId, operationId})) {
      return false;
    }
    await manager.update(BookRevision, {bookId, revision}, {operationId});
  }
  return true;
}
