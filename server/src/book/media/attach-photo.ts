import type {MemberWrite} from '../change-book';
import {Photo} from './photo.entity';

/** Keeps the member's photo of that key from the sweep, and gives its hash. Undefined if there is none. */
export async function attachPhoto(
  {manager, bookId, memberId}: MemberWrite,
  key: string | null,
): Promise<string | undefined> {
  if (key === null) {
    return undefined;
  }
  const {raw} = await manager
    .createQueryBuilder()
    .update(Photo)
    .set({attached: true})
    .where({key, bookId, memberId})
    .returning('image_hash')
    .updateEntity(false)
    .execute();
  return raw[0]?.image_hash;
}
