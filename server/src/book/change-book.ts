import type {DataSource, EntityManager} from 'typeorm';
import {notSignedIn} from '../auth/caller';
import type {Member} from '../profile/member.entity';

export type BookOwner = Pick<
  Member,
  'id' | 'cardHash' | 'cardReference' | 'reviewSharing'
>;

export const LOCK_MEMBER = `
  SELECT id, card_hash AS "cardHash", card_reference AS "cardReference", review_sharing AS "reviewSharing"
  FROM members WHERE id = $1 FOR NO KEY UPDATE`;

/**
 * Every change to a book is one transaction that first locks its member's row. Changes to one book
 * thus take turns across all processes, and what `work` reads stays true until it commits.
 */
export function changeBook<Result>(
  database: DataSource,
  memberId: string,
  work: (manager: EntityManager, owner: BookOwner) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async manager => {
    const [owner] = await manager.query<BookOwner[]>(LOCK_MEMBER, [memberId]);
    if (!owner) {
      throw notSignedIn();
    }
    return work(manager, owner);
  });
}
