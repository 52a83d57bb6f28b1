import type {KnownCategories} from '@tsumoreshi/core/book/writes/known-categories';
import {builtOnce} from '../../platform/database/built-once';
import {knownCategoriesQuery} from '../categories/read-categories';
import type {MemberWrite} from '../change-book';
import {Tombstone} from '../changes/tombstone.entity';
import {attachPhotoQuery} from '../media/attach-photo';
import {EntryEntity} from './entry.entity';

interface Prepared {
  categories: KnownCategories;
  /** The book has an entry of that id. */
  stored: boolean;
  /** It had one. */
  deleted: boolean;
  /** Null unless a photo was attached. */
  uploadedHash: string | null;
}

const prepare = builtOnce<
  {bookId: string; memberId: string; id: string; key: string | null},
  [Prepared]
>(manager => {
  const stored = manager
    .createQueryBuilder(EntryEntity, 'entry')
    .select('entry.bookId = :bookId')
    .where('entry.id = :id');
  const isStored = `(${stored.getQuery()}) IS TRUE`;
  const deleted = manager
    .createQueryBuilder(Tombstone, 'gone')
    .select('true')
    .where("gone.bookId = :bookId AND gone.id = :id AND gone.kind = 'entry'");
  return manager
    .createQueryBuilder()
    .addCommonTableExpression(
      attachPhotoQuery(manager).andWhere(`NOT (${isStored})`),
      'photo',
    )
    .select('json_agg(known)', 'categories')
    .addSelect(isStored, 'stored')
    .addSelect(`EXISTS (${deleted.getQuery()})`, 'deleted')
    .addSelect('(SELECT image_hash FROM photo)', 'uploadedHash')
    .from(`(${knownCategoriesQuery(manager).getQuery()})`, 'known');
});

/** Reads what every registration asks, and attaches the photo unless the entry is stored already. One round trip. */
export async function prepareInsert(
  {manager, bookId, memberId}: MemberWrite,
  id: string,
  photoKey: string | null,
): Promise<Prepared> {
  const [prepared] = await prepare(manager, {
    bookId,
    memberId,
    id,
    key: photoKey,
  });
  return prepared;
}
