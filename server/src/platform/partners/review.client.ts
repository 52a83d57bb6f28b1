import {Inject, Injectable} from '@nestjs/common';
import {SETTINGS, type Settings} from '../settings/settings';
import {PartnerHttp} from './partner-http';

/** All that a member agrees to share. */
interface SharedProduct {
  reviewerId: string;
  barcode: string;
  name: string;
}

@Injectable()
export class ReviewClient {
  private readonly http: PartnerHttp;

  constructor(@Inject(SETTINGS) {review, partnerTimeoutMs}: Settings) {
    this.http = new PartnerHttp('The review service', review, partnerTimeoutMs);
  }

  /** Rejects unless the service has the product under that key. */
  shareProduct(
    idempotencyKey: string,
    {reviewerId, barcode, name}: SharedProduct,
  ): Promise<void> {
    return this.http.deliver('/shares', idempotencyKey, {
      reviewerId,
      barcode,
      name,
    });
  }
}
