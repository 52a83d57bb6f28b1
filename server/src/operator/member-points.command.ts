import {Inject} from '@nestjs/common';
import {dayInJapan, type Clock} from '@tsumoreshi/core/dates';
import {sumOf} from '@tsumoreshi/core/money';
import {Command, CommandRunner} from 'nest-commander';
import {EntityManager} from 'typeorm';
import {CLOCK} from '../platform/clock';
import {Award} from '../points/award.entity';
import {readStanding} from '../points/standing';
import {
  describeMember,
  MEMBER_ARGUMENT,
  MemberFinder,
} from './member-finder.service';

const describeAward = (award: Award) =>
  [
    award.awardDate,
    award.tierDays === null ? 'day' : `${award.tierDays}-day bonus`,
    award.points,
    award.creditedAt
      ? `credited ${award.creditedAt.toISOString()}`
      : 'not credited',
    award.cardReference,
    award.id,
  ].join('\t');

@Command({
  name: 'member-points',
  ...MEMBER_ARGUMENT,
  description: "List a member's awards, and whether each has reached the card",
})
export class MemberPointsCommand extends CommandRunner {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly members: MemberFinder,
    private readonly manager: EntityManager,
  ) {
    super();
  }

  async run([name = '']: string[]): Promise<void> {
    const member = await this.members.find(name);
    const today = dayInJapan(this.clock.now());
    const {countedDays} = await readStanding(this.manager, member, today);
    const awards = await this.manager
      .createQueryBuilder(Award, 'award')
      .addSelect('award.cardReference')
      .where({memberId: member.id})
      .orderBy('award.awardDate')
      .addOrderBy('award.tierDays', 'ASC', 'NULLS FIRST')
      .getMany();
    const uncredited = awards.filter(({creditedAt}) => !creditedAt);
    console.log(
      [
        describeMember(member),
        `Days this month\t${countedDays.join(' ') || 'none'}`,
        `Points awarded\t${sumOf(awards, ({points}) => points)}`,
        `Not yet credited\t${sumOf(uncredited, ({points}) => points)}`,
        ...awards.map(describeAward),
      ].join('\n'),
    );
  }
}
