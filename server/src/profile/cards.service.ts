import {createHmac} from 'node:crypto';
import {Inject, Injectable} from '@nestjs/common';
import {QueryFailedError} from 'typeorm';
import {ApiError} from '../common/api-error';
import {queueNotice} from '../mail/notice.jobs';
import {LoyaltyClient} from '../partners/loyalty.client';
import {SETTINGS, type Settings} from '../settings/settings';
import {ONE_ACCOUNT_PER_CARD, type Member} from './member.entity';
import {MembersService} from './members.service';

@Injectable()
export class CardsService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly members: MembersService,
    private readonly loyalty: LoyaltyClient,
  ) {}

  /** The programme is asked first, so only someone it accepts for the card learns that it is in use. */
  async link(
    memberId: string,
    cardNumber: string,
    acceptLanguage: string,
  ): Promise<Member> {
    const {authUserId} = await this.members.read(memberId);
    const verdict = await this.loyalty.linkCard(
      {accountId: authUserId, cardNumber},
      acceptLanguage,
    );
    if ('reason' in verdict) {
      throw new ApiError('card_rejected', verdict.reason);
    }
    try {
      return await this.keep(memberId, cardNumber, verdict.cardReference);
    } catch (error) {
      if (
        error instanceof QueryFailedError &&
        error.driverError.constraint === ONE_ACCOUNT_PER_CARD
      ) {
        throw new ApiError(
          'card_in_use',
          'This card is linked to another account. Unlink it there first',
        );
      }
      throw error;
    }
  }

  unlink(memberId: string): Promise<Member> {
    return this.members.withLocked(memberId, async (member, manager) => {
      if (member.cardHash === null) {
        return member;
      }
      member.cardHash = null;
      member.cardReference = null;
      member.cardLinkedAt = null;
      await queueNotice(manager, member.email, {
        kind: 'card_unlinked',
        card: member.cardNumberMasked,
      });
      return manager.save(member);
    });
  }

  private keep(memberId: string, cardNumber: string, cardReference: string) {
    const cardHash = createHmac('sha256', this.settings.cardHashSecret)
      .update(cardNumber)
      .digest('hex');
    return this.members.withLocked(memberId, async (member, manager) => {
      member.cardReference = cardReference;
      if (member.cardHash !== cardHash) {
        member.cardHash = cardHash;
        member.cardNumberMasked = `**** **** **** ${cardNumber.slice(-4)}`;
        member.cardLinkedAt = new Date();
        await queueNotice(manager, member.email, {
          kind: 'card_linked',
          card: member.cardNumberMasked,
        });
      }
      return manager.save(member);
    });
  }
}
