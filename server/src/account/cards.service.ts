import {Injectable} from '@nestjs/common';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import type {Profile} from '@tsumoreshi/core/api/profile';
import {DataSource, QueryFailedError} from 'typeorm';
import {readProfile} from '../book/read-profile';
import {CardHasher} from '../members/card-hasher.service';
import {changeMember} from '../members/change-member';
import {findMember} from '../members/find-member';
import {ONE_ACCOUNT_PER_CARD} from '../members/member.entity';
import {queueNotice} from '../platform/mail/notice.jobs';
import {LoyaltyClient} from '../platform/partners/loyalty.client';

@Injectable()
export class CardsService {
  constructor(
    private readonly hasher: CardHasher,
    private readonly database: DataSource,
    private readonly loyalty: LoyaltyClient,
  ) {}

  /** The programme is asked first, so only someone it accepts for the card learns that it is in use. */
  async link(
    memberId: string,
    cardNumber: string,
    acceptLanguage: string,
  ): Promise<Profile> {
    const {authUserId} = await findMember(this.database.manager, memberId);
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

  unlink(memberId: string): Promise<Profile> {
    return changeMember(this.database, memberId, async (manager, member) => {
      if (member.cardHash === null) {
        return readProfile(manager, memberId);
      }
      member.cardHash = null;
      member.cardReference = null;
      member.cardLinkedAt = null;
      await queueNotice(manager, member.email, {
        kind: 'card_unlinked',
        card: member.cardNumberMasked,
      });
      await manager.save(member);
      return readProfile(manager, memberId);
    });
  }

  private keep(memberId: string, cardNumber: string, cardReference: string) {
    const cardHash = this.hasher.hash(cardNumber);
    return changeMember(this.database, memberId, async (manager, member) => {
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
      await manager.save(member);
      return readProfile(manager, memberId);
    });
  }
}
