import {Injectable} from '@nestjs/common';
import {InjectRepository} from '@nestjs/typeorm';
import type {ProfileChange} from '@tsumoreshi/core/api/profile';
import {Repository, type EntityManager} from 'typeorm';
import {notSignedIn} from '../auth/caller';
import {queueNotice} from '../mail/notice.jobs';
import {removePhotos} from '../media/photo-removals';
import {Member} from './member.entity';

/** The row is gone only if the account was deleted while this request was on its way. */
function existing(member: Member | null): Member {
  if (!member) {
    throw notSignedIn();
  }
  return member;
}

@Injectable()
export class MembersService {
  constructor(
    @InjectRepository(Member) private readonly members: Repository<Member>,
  ) {}

  async read(id: string): Promise<Member> {
    return existing(await this.members.findOneBy({id}));
  }

  change(id: string, change: ProfileChange): Promise<Member> {
    return this.withLocked(id, (member, manager) => {
      manager.merge(Member, member, change);
      member.reviewConsentAt = member.reviewSharing
        ? (member.reviewConsentAt ?? new Date())
        : null;
      return manager.save(member);
    });
  }

  /** The book goes with the row, and the sessions end. What stops a card earning twice stays. */
  remove(id: string): Promise<void> {
    return this.withLocked(id, async (member, manager) => {
      await removePhotos(manager, {memberId: id});
      await queueNotice(manager, member.email, {kind: 'account_deleted'});
      await manager.delete(Member, {id});
    });
  }

  /** One transaction that holds the member's row, as registering an entry does. */
  withLocked<Result>(
    id: string,
    work: (member: Member, manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    return this.members.manager.transaction(async manager => {
      const member = await manager.findOne(Member, {
        where: {id},
        lock: {mode: 'pessimistic_write'},
      });
      return work(existing(member), manager);
    });
  }
}
