import {Injectable} from '@nestjs/common';
import type {Repeatable} from '@tsumoreshi/core/api/fields';
import type {Profile, ProfileChange} from '@tsumoreshi/core/api/profile';
import {consentAfter} from '@tsumoreshi/core/book/writes/consent';
import {DataSource, In} from 'typeorm';
import {isNewOperation, lockBook} from '../book/change-book';
import {deleteBook} from '../book/delete-book';
import {forgetMember} from '../book/households/departures';
import {readProfile} from '../book/read-profile';
import {saveBookSettings} from '../book/settings/book-settings.service';
import {changeMember} from '../members/change-member';
import {Member} from '../members/member.entity';
import {queueNotice} from '../platform/mail/notice.jobs';
import {DeletedAccount, digestOf} from './deleted-account.entity';

@Injectable()
export class ProfileService {
  constructor(private readonly database: DataSource) {}

  read(id: string): Promise<Profile> {
    return readProfile(this.database.manager, id);
  }

  change(id: string, change: Repeatable<ProfileChange>): Promise<Profile> {
    const {operationId, monthStartDay, wallpaperKey} = change;
    return changeMember(this.database, id, async (manager, member) => {
      const ownBook = await lockBook(manager, id);
      if (await isNewOperation(ownBook, operationId)) {
        manager.merge(Member, member, {
          wallpaperKey,
          ...consentAfter(member, change),
        });
        member.reviewConsentAt = member.reviewSharing
          ? (member.reviewConsentAt ?? new Date())
          : null;
        await manager.save(member);
        if (monthStartDay) {
          await saveBookSettings(ownBook, {monthStartDay});
        }
      }
      return readProfile(manager, id);
    });
  }

  /** Their own book goes too, and the sessions end. What stops a card earning twice stays. */
  deleteAccount(id: string): Promise<void> {
    return changeMember(this.database, id, async (manager, member) => {
      await deleteBook(manager, id);
      await forgetMember(manager, id);
      await queueNotice(manager, member.email, {kind: 'account_deleted'});
      await manager.delete(Member, {id});
      await manager.insert(DeletedAccount, {digest: digestOf(id)});
    });
  }

  /** A phone wipes unsent entries on this answer, so a member who is merely missing, as after a restore, is not in it. */
  async findDeleted(ids: string[]): Promise<string[]> {
    const deleted = await this.database.manager.findBy(DeletedAccount, {
      digest: In(ids.map(digestOf)),
    });
    const digests = new Set(deleted.map(({digest}) => digest));
    return ids.filter(id => digests.has(digestOf(id)));
  }
}
