import {Inject, Injectable} from '@nestjs/common';
import {alreadyDeleted} from '@tsumoreshi/core/api/api-error';
import type {
  EntryContent,
  NewEntry,
  Registration,
} from '@tsumoreshi/core/api/entries';
import {checkNewEntry} from '@tsumoreshi/core/book/writes/entries';
import {withKnownCategories} from '@tsumoreshi/core/book/writes/known-categories';
import {withKnownPeople} from '@tsumoreshi/core/book/writes/known-people';
import {dayInJapan, type Clock} from '@tsumoreshi/core/dates';
import {isPurchaseReceipt} from '@tsumoreshi/core/points/earning';
import {DataSource} from 'typeorm';
import {CLOCK} from '../../platform/clock';
import {PointsService} from '../../points/points.service';
import type {BookAccess} from '../book-access';
import {changeMemberAndBook, type MemberWrite} from '../change-book';
import {rememberCorrections} from '../corrections/corrections';
import {handOverRows} from '../imports/hand-over-rows';
import {ReviewSharesService} from '../review-shares/review-shares.service';
import {entryAsAnswered, entryOf} from './entry-of';
import {prepareInsert} from './prepare-insert';
import {checkNotMoved, entriesWithLines} from './read-entries';
import {restoreEntry} from './restore-entry';
import {insertEntries, newEntryRow} from './write-entries';

async function firstAnswer(
  {manager, bookId, memberId}: MemberWrite,
  id: string,
  resent: EntryContent,
): Promise<Registration> {
  const row = await entriesWithLines(manager)
    .addSelect(['entry.pointOutcome', 'entry.registeredRevision'])
    .where({id})
    .getOneOrFail();
  return {
    entry: entryAsAnswered(entryOf(row), resent, {
      version: 1,
      revision: row.registeredRevision,
      updatedAt: row.registeredAt,
    }),
    // What an entry earned is its author's business alone.
    points: (row.authorId ?? bookId) === memberId ? row.pointOutcome : null,
  };
}

@Injectable()
export class RegistrationService {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly database: DataSource,
    private readonly points: PointsService,
    private readonly shares: ReviewSharesService,
  ) {}

  /** Stores the entry, its points and their jobs together or not at all. */
  register(
    access: BookAccess,
    {corrections, replacesId, restored, ...sent}: NewEntry,
  ): Promise<Registration> {
    return changeMemberAndBook(this.database, access, async (write, member) => {
      const {manager} = write;
      const now = this.clock.now();
      const {categories, stored, deleted, ...photo} = await prepareInsert(
        write,
        sent.id,
        // A restoration sees to its own photo.
        restored ? null : sent.receiptImageKey,
      );
      const entry = withKnownPeople(write, {
        ...withKnownCategories(categories, sent),
        authorId: restored?.authorId,
      });
      const {id, receiptImageKey, imageHash, ...content} = entry;
      if (deleted) {
        await checkNotMoved(write, id);
      }
      if (restored) {
        return {
          entry: await restoreEntry(
            write,
            now,
            {id, receiptImageKey, ...restored},
            content,
          ),
          points: null,
        };
      }
      if (deleted) {
        throw alreadyDeleted('entry');
      }
      if (stored) {
        return firstAnswer(write, id, content);
      }

      const today = dayInJapan(now);
      const uploadedHash = photo.uploadedHash ?? undefined;
      checkNewEntry(entry, uploadedHash, today);
      const isPurchase = isPurchaseReceipt(entry);
      const pointOutcome = isPurchase
        ? await this.points.earn(manager, member, entry, today)
        : null;
      const row = newEntryRow(write, now, {
        ...content,
        id,
        receiptImageKey,
        imageHash: uploadedHash,
        pointOutcome,
      });
      await insertEntries(write, [row]);
      if (replacesId) {
        await handOverRows(write, replacesId, id);
      }
      if (isPurchase) {
        await this.shares.offer(manager, member, entry);
      }
      if (corrections) {
        await rememberCorrections(write, categories, corrections);
      }
      return {entry: entryOf(row), points: pointOutcome};
    });
  }
}
