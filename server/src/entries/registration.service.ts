import {Inject, Injectable} from '@nestjs/common';
import type {NewEntry, Registration} from '@tsumoreshi/core/api/entries';
import {dayInJapan, type Clock} from '@tsumoreshi/core/dates';
import {isPurchaseReceipt} from '@tsumoreshi/core/points/earning';
import {DataSource, type EntityManager} from 'typeorm';
import {changeBook} from '../book/change-book';
import {entryDeleted} from '../book/refusals';
import {fileEntry, type OwnCategories} from '../categories/filing';
import {ApiError} from '../common/api-error';
import {CLOCK} from '../common/clock';
import {CorrectionsService} from '../corrections/corrections.service';
import {PointsService} from '../points/points.service';
import {ReviewSharesService} from '../review-shares/review-shares.service';
import {entryAsAnswered, entryOf} from './entry-of';
import {EntryEntity} from './entry.entity';
import {insertEntries} from './insert-entries';
import {checkReceiptAge} from './receipt-age';
import {PREPARE_ENTRY} from './registration.sql';

interface Prepared {
  stored: boolean;
  deleted: boolean;
  uploadedHash: string | null;
  categories: OwnCategories;
}

function checkPhoto(
  {receiptImageKey, imageHash}: NewEntry,
  uploadedHash: string | null,
): void {
  if (receiptImageKey && uploadedHash === null) {
    throw new ApiError(
      'photo_missing',
      'The photo is no longer here. Upload it again',
    );
  }
  if (receiptImageKey && uploadedHash !== imageHash) {
    throw new ApiError(
      'photo_hash_mismatch',
      'imageHash is not the hash of the uploaded photo',
    );
  }
}

async function firstAnswer(
  manager: EntityManager,
  resent: NewEntry,
): Promise<Registration> {
  const row = await manager
    .createQueryBuilder(EntryEntity, 'entry')
    .addSelect('entry.pointOutcome')
    .where({id: resent.id})
    .getOneOrFail();
  return {
    entry: entryAsAnswered(row, resent, {
      version: 1,
      updatedAt: row.registeredAt,
    }),
    points: row.pointOutcome,
  };
}

@Injectable()
export class RegistrationService {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly database: DataSource,
    private readonly points: PointsService,
    private readonly shares: ReviewSharesService,
    private readonly corrections: CorrectionsService,
  ) {}

  /** Stores the entry, its points and their jobs together or not at all. */
  register(
    memberId: string,
    {corrections, ...sent}: NewEntry,
  ): Promise<Registration> {
    return changeBook(this.database, memberId, async (manager, owner) => {
      const [{stored, deleted, uploadedHash, categories}] = await manager.query<
        [Prepared]
      >(PREPARE_ENTRY, [memberId, sent.id, sent.receiptImageKey]);
      if (deleted) {
        throw entryDeleted();
      }
      const entry = fileEntry(categories, sent);
      if (stored) {
        return firstAnswer(manager, entry);
      }

      const now = this.clock.now();
      const today = dayInJapan(now);
      checkReceiptAge(entry, today);
      checkPhoto(entry, uploadedHash);

      const isPurchase = isPurchaseReceipt(entry);
      const pointOutcome = isPurchase
        ? await this.points.earn(manager, owner, entry, today)
        : null;
      await insertEntries(manager, memberId, now, [{...entry, pointOutcome}]);
      if (isPurchase) {
        await this.shares.offer(manager, owner, entry);
      }
      if (corrections) {
        await this.corrections.remember(
          manager,
          memberId,
          categories,
          corrections,
        );
      }
      return {
        entry: entryOf({
          ...entry,
          version: 1,
          recurringId: null,
          registeredAt: now,
          updatedAt: now,
        }),
        points: pointOutcome,
      };
    });
  }
}
