import type {EntityManager, UpdateQueryBuilder} from 'typeorm';
import type {MemberWrite} from '../change-book';
import {Photo} from './photo.entity';

/** The statement of `attachPhoto`, which takes `:key`, `:bookId` and `:memberId`. */
export const attachPhotoQuery = (
  manager: EntityManager,
): UpdateQueryBuilder<Photo> =>
  manager
    .createQueryBuilder()
    .update(Photo)
    .set({attached: () => 'true'})
    .where('key = :key AND bookId = :bookId AND memberId = :memberId')
    .returning('image_hash')
    .updateEntity(false);

/** Keeps the member's photo of that key from the sweep, and gives its hash. Undefined if there is none. */
export async function attachPhoto(
  {manager, bookId, memberId}: MemberWrite,
  key: string | null,
): Promise<string | undefined> {
  if (key === null) {
    return undefined;
  }
  const {raw} = await attachPhotoQuery(manager)
    .setParameters({key, bookId, memberId})
    .execute();
  return raw[0]?.image_hash;
}
