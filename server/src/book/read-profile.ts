import type {Profile} from '@tsumoreshi/core/api/profile';
import type {EntityManager} from 'typeorm';
import {findMember} from '../members/find-member';
import type {Member} from '../members/member.entity';
import {BookEntity} from './book.entity';

/** What a phone may see of its member, with the month start day of their own book. */
export async function profileOf(
  manager: EntityManager,
  member: Member,
): Promise<Profile> {
  const {id} = member;
  const {monthStartDay} = await manager.findOneByOrFail(BookEntity, {id});
  return {
    id,
    authUserId: member.authUserId,
    cardNumberMasked: member.cardNumberMasked,
    cardLinkedAt: member.cardLinkedAt?.toISOString() ?? null,
    monthStartDay,
    wallpaperKey: member.wallpaperKey,
    reviewSharing: member.reviewSharing,
    createdAt: member.createdAt.toISOString(),
  };
}

export const readProfile = async (
  manager: EntityManager,
  id: string,
): Promise<Profile> => profileOf(manager, await findMember(manager, id));
