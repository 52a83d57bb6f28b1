import {Injectable} from '@nestjs/common';
import type {NewEntry} from '@tsumoreshi/core/api/entries';
import {isInStoreCode} from '@tsumoreshi/core/barcode';
import {EntityManager} from 'typeorm';
import type {BookOwner} from '../book/change-book';
import {LineItem} from '../entries/line-item.entity';
import {JobHandler} from '../jobs/job.decorators';
import {ReviewClient} from '../partners/review.client';
import {Member} from '../profile/member.entity';
import {ReviewShare} from './review-share.entity';

const SHARE_PRODUCT = 'share_product';

/**
 * A job for each line, so that a product which the service refuses holds up no other.
 *
 * $1 entry, $2 line ids, $3 status, $4 job name
 */
const RECORD_SHARES = `
  WITH shares AS (
    INSERT INTO review_shares (id, entry_id, line_item_id, status)
    SELECT gen_random_uuid(), $1, unnest($2::uuid[]), $3
    RETURNING id, status
  )
  SELECT count(graphile_worker.add_job($4, json_build_object('shareId', id)))
  FROM shares WHERE status = 'pending'`;

@Injectable()
export class ReviewSharesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly reviews: ReviewClient,
  ) {}

  /** Belongs in the `changeBook` that stores the receipt. */
  async offer(
    manager: EntityManager,
    owner: BookOwner,
    receipt: NewEntry,
  ): Promise<void> {
    const lineIds = receipt.lines
      .filter(line => line.barcode)
      .map(line => line.id);
    if (lineIds.length > 0) {
      const status = owner.reviewSharing ? 'pending' : 'skipped';
      await manager.query(RECORD_SHARES, [
        receipt.id,
        lineIds,
        status,
        SHARE_PRODUCT,
      ]);
    }
  }

  /** Goes by the line and the consent as they are now, since either may have changed while it waited. */
  @JobHandler(SHARE_PRODUCT)
  async send({shareId: id}: {shareId: string}): Promise<void> {
    const share = await this.manager.findOneBy(ReviewShare, {
      id,
      status: 'pending',
    });
    if (!share) {
      return;
    }
    const line = await this.manager.findOneBy(LineItem, {
      entryId: share.entryId,
      id: share.lineItemId,
    });
    const member =
      line && (await this.manager.findOneBy(Member, {id: line.memberId}));
    let status: ReviewShare['status'] = 'skipped';
    // A shop's own barcode names no product elsewhere, and its digits often hold the price.
    if (
      line?.barcode &&
      !isInStoreCode(line.barcode) &&
      member?.reviewSharing
    ) {
      await this.reviews.shareProduct(id, {
        reviewerId: member.reviewId,
        barcode: line.barcode,
        name: line.name,
      });
      status = 'sent';
    }
    await this.manager.update(ReviewShare, {id}, {status});
  }
}
