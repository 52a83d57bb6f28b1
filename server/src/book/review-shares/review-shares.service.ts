import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import type {NewEntry} from '@tsumoreshi/core/api/entries';
import {isInStoreCode} from '@tsumoreshi/core/barcode';
import {EntityManager} from 'typeorm';
import {Member} from '../../members/member.entity';
import {insertRows} from '../../platform/database/insert-rows';
import {PartnerJobHandler} from '../../platform/jobs/job.decorators';
import {queueJob} from '../../platform/jobs/queue-job';
import {ReviewClient} from '../../platform/partners/review.client';
import {LineItem} from '../entries/line-item.entity';
import {ReviewShare} from './review-share.entity';

const SHARE_PRODUCT = 'share_product';

@Injectable()
export class ReviewSharesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly reviews: ReviewClient,
  ) {}

  /** Belongs in the transaction that stores the receipt. */
  async offer(
    manager: EntityManager,
    member: Member,
    receipt: NewEntry,
  ): Promise<void> {
    const status: ReviewShare['status'] = member.reviewSharing
      ? 'pending'
      : 'skipped';
    const shares = receipt.lines
      .filter(line => line.barcode)
      .map(line => ({
        id: randomUUID(),
        entryId: receipt.id,
        memberId: member.id,
        lineItemId: line.id,
        status,
      }));
    await insertRows(manager, ReviewShare, shares);
    if (member.reviewSharing) {
      // A job for each line, so that a product which the service refuses holds up no other.
      await queueJob(
        manager,
        SHARE_PRODUCT,
        ...shares.map(({id}) => ({shareId: id})),
      );
    }
  }

  /** Goes by the line and the consent as they are now, since either may have changed while it waited. */
  @PartnerJobHandler(SHARE_PRODUCT)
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
    const member = await this.manager.findOneBy(Member, {id: share.memberId});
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
