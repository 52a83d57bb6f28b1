import type {EntityManager} from 'typeorm';
import {builtOnce} from '../platform/database/built-once';
import {selectProperties} from '../platform/database/select-properties';
import {notSignedIn} from '../platform/http/caller';
import {Member} from './member.entity';

const selectLocked = builtOnce<{id: string}, Member[]>(manager =>
  selectProperties(manager, Member, 'member')
    .where('member.id = :id')
    .setLock('for_no_key_update'),
);

/** The row is gone only if the account was deleted while this request was on its way. */
function accountDeleted(): never {
  throw notSignedIn();
}

export const findMember = async (
  manager: EntityManager,
  id: string,
): Promise<Member> =>
  (await manager.findOneBy(Member, {id})) ?? accountDeleted();

/** For `changeMember`, which keeps the order of locks. */
export const lockMember = async (
  manager: EntityManager,
  id: string,
): Promise<Member> =>
  Object.assign(
    new Member(),
    (await selectLocked(manager, {id}))[0] ?? accountDeleted(),
  );
