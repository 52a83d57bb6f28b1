import {Inject, Injectable} from '@nestjs/common';
import {text} from '@tsumoreshi/core/api/fields';
import {z} from 'zod';
import {SETTINGS, type Settings} from '../settings/settings';
import {PartnerHttp} from './partner-http';

const verdictSchema = z.union([
  z.object({
    status: z.literal([200, 201]),
    body: z.object({cardReference: text(200).min(1)}),
  }),
  z.object({
    status: z.literal(422),
    body: z.object({reason: text(1000).min(1)}),
  }),
]);

@Injectable()
export class LoyaltyClient {
  private readonly http: PartnerHttp;

  constructor(@Inject(SETTINGS) {loyalty, partnerTimeoutMs}: Settings) {
    this.http = new PartnerHttp(
      'The loyalty programme',
      loyalty,
      partnerTimeoutMs,
    );
  }

  /** The programme's reference for the card, or its reason for rejecting it, in one of those languages. */
  async linkCard(
    link: {accountId: string; cardNumber: string},
    acceptLanguage: string,
  ): Promise<{cardReference: string} | {reason: string}> {
    const answer = await this.http.post('/card-links', link, {
      'accept-language': acceptLanguage,
    });
    const verdict = verdictSchema.safeParse(answer);
    if (!verdict.success) {
      throw this.http.unexpected(answer.status);
    }
    return verdict.data.body;
  }

  /** Rejects unless the programme has credited the points under that key. */
  creditPoints(
    idempotencyKey: string,
    {cardReference, points}: {cardReference: string; points: number},
  ): Promise<void> {
    return this.http.deliver('/credits', idempotencyKey, {
      cardReference,
      points,
    });
  }
}
