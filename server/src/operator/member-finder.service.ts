import {Injectable} from '@nestjs/common';
import {cardLinkSchema} from '@tsumoreshi/core/api/profile';
import {EntityManager, Raw, type FindOptionsWhere} from 'typeorm';
import {z} from 'zod';
import {CardHasher} from '../members/card-hasher.service';
import {Member} from '../members/member.entity';

export const MEMBER_ARGUMENT = {
  arguments: '<member>',
  argsDescription: {
    member:
      "An e-mail address, a linked card's number, a partner account's id or a member's id",
  },
};

export const describeMember = (member: Member): string =>
  [
    `Member\t${member.id}`,
    `Partner account\t${member.authUserId}`,
    `E-mail\t${member.email ?? 'none'}`,
    `Card\t${member.cardHash ? member.cardNumberMasked : 'none'}`,
  ].join('\n');

/** Finds a member by whatever they gave the help desk. */
@Injectable()
export class MemberFinder {
  constructor(
    private readonly manager: EntityManager,
    private readonly cards: CardHasher,
  ) {}

  async find(given: string): Promise<Member> {
    const [member, ...others] = await this.manager.findBy(
      Member,
      this.meaningsOf(given.trim()),
    );
    if (!member) {
      throw new Error('No member has that address, card or id.');
    }
    if (others.length > 0) {
      throw new Error(
        [
          "Several members match. Give one member's id.",
          ...[member, ...others].map(describeMember),
        ].join('\n\n'),
      );
    }
    return member;
  }

  private meaningsOf(name: string): FindOptionsWhere<Member>[] {
    const card = cardLinkSchema.safeParse({cardNumber: name}).data;
    return [
      {authUserId: name},
      {email: Raw(email => `lower(${email}) = lower(:name)`, {name})},
      ...(z.uuid().safeParse(name).success ? [{id: name}] : []),
      ...(card ? [{cardHash: this.cards.hash(card.cardNumber)}] : []),
    ];
  }
}
