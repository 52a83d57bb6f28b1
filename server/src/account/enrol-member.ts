import {randomUUID} from 'node:crypto';
import type {EntityManager} from 'typeorm';
import {addStarterCategories, createBook} from '../book/create-book';
import {Member} from '../members/member.entity';
import type {PartnerAccount} from '../platform/partners/sign-in.client';

/** The member with that partner account, made with a new book on the first sign-in. Call it in a transaction. */
export async function enrolMember(
  manager: EntityManager,
  {id: authUserId, email}: PartnerAccount,
): Promise<Member> {
  const newId = randomUUID();
  await manager
    .createQueryBuilder()
    .insert()
    .into(Member)
    .values({id: newId, authUserId, email, reviewId: randomUUID()})
    .orUpdate(['email'], ['auth_user_id'])
    .execute();
  const member = await manager.findOneByOrFail(Member, {authUserId});
  if (member.id === newId) {
    await addStarterCategories(await createBook(manager, newId));
  }
  return member;
}
