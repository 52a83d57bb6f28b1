import {Injectable} from '@nestjs/common';
import type {Entry} from '@tsumoreshi/core/api/entries';
import type {EntryMove} from '@tsumoreshi/core/api/households';
import {checkIsOtherBook, movedEntry} from '@tsumoreshi/core/book/writes/moves';
import {DataSource, Not, type EntityManager} from 'typeorm';
import {checkAccess, isOwnBook, type BookAccess} from '../book-access';
import {readCategories} from '../categories/read-categories';
import {
  isNewOperation,
  lockWithAccess,
  type BookWrite,
  type MemberWrite,
} from '../change-book';
import {Tombstone} from '../changes/tombstone.entity';
import {leaveTombstones} from '../changes/tombstones';
import {Photo} from '../media/photo.entity';
import {entryOf} from './entry-of';
import {EntryEntity} from './entry.entity';
import {findEntry} from './read-entries';
import {transferEntry} from './write-entries';

/** The member's own book is locked first, whichever way the entry goes. */
async function lockBoth(
  manager: EntityManager,
  source: BookAccess,
  target: BookAccess,
) {
  const lock = (access: BookAccess) => lockWithAccess(manager, access);
  return isOwnBook(source)
    ? {from: await lock(source), to: await lock(target)}
    : {to: await lock(target), from: await lock(source)};
}

const sideOf = async (write: MemberWrite) => ({
  ...write,
  categories: await readCategories(write),
});

/** Gives the key that the entry keeps. A photo that another entry shows too stays with that one. */
async function carryPhoto(
  {manager, bookId}: BookWrite,
  {id, receiptImageKey: key}: Entry,
) {
  if (
    !key ||
    (await manager.existsBy(EntryEntity, {receiptImageKey: key, id: Not(id)}))
  ) {
    return null;
  }
  await manager.update(Photo, {key}, {bookId});
  return key;
}

@Injectable()
export class MovesService {
  constructor(private readonly database: DataSource) {}

  async move(source: BookAccess, id: string, move: EntryMove): Promise<Entry> {
    const target = {memberId: source.memberId, bookId: move.toBookId};
    checkIsOtherBook(source.bookId, move);
    await checkAccess(this.database.manager, target);
    return this.database.transaction(async manager => {
      const {from, to} = await lockBoth(manager, source, target);
      if (await isNewOperation(from, move.operationId)) {
        const entry = movedEntry(
          entryOf(await findEntry(from, id)),
          await sideOf(from),
          await sideOf(to),
          move.categoryIds,
        );
        const receiptImageKey = await carryPhoto(to, entry);
        await transferEntry(to, {...entry, receiptImageKey});
        await leaveTombstones(from, 'entry', [entry]);
        await manager.delete(Tombstone, {bookId: to.bookId, id, kind: 'entry'});
      }
      return entryOf(await findEntry(to, id));
    });
  }
}
