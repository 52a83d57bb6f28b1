import type {EntityManager, FindOneOptions} from 'typeorm';
import {notSignedIn} from '../platform/http/caller';
import {Member} from './member.entity';

/** The row is gone only if the account was deleted while this request was on its way. */
export async function findMember(
  manager: EntityManager,
  id: string,
  lock?: FindOneOptions['lock'],
): Promise<Member> {
  const member = await manager.findOne(Member, {where: {id}, lock});
  if (!member) {
    throw notSignedIn();
  }
  return member;
}
