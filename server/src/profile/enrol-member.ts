import {randomUUID} from 'node:crypto';
import type {EntityManager} from 'typeorm';
import {addStarterCategories} from '../categories/starter-categories';
import type {PartnerAccount} from '../partners/sign-in.client';
import {Member} from './member.entity';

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
    await addStarterCategories(manager, newId);
  }
  return member;
}
