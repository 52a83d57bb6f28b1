import type {DataSource, EntityManager} from 'typeorm';
import {lockMember} from './find-member';
import type {Member} from './member.entity';

/**
 * One transaction that holds the member's row, so that changes to their card, consent and points take
 * turns. It begins with that lock, which therefore always comes before any book's.
 */
export const changeMember = <Result>(
  database: DataSource,
  id: string,
  work: (manager: EntityManager, member: Member) => Promise<Result>,
): Promise<Result> =>
  database.transaction(async manager =>
    work(manager, await lockMember(manager, id)),
  );
