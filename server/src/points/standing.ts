import {createHash} from 'node:crypto';
import {firstDayOf, lastDayOf, monthOf, type Day} from '@tsumoreshi/core/dates';
import {fingerprintOf, type Standing} from '@tsumoreshi/core/points/earning';
import {Between, type EntityManager} from 'typeorm';
import type {Member} from '../members/member.entity';
import {Award} from './award.entity';
import {CountedDay} from './counted-day.entity';
import {Fingerprint} from './fingerprint.entity';

/**
 * Records that a member with a card has had this receipt, and says whether one had before. Two members
 * who send one receipt hold different locks, so the primary key decides: the second insert waits, then adds nothing.
 */
export async function recordReceipt(
  manager: EntityManager,
  {cardHash}: Member,
  receipt: Parameters<typeof fingerprintOf>[0],
): Promise<{duplicate: boolean}> {
  if (cardHash === null) {
    return {duplicate: false};
  }
  const digest = createHash('sha256').update(fingerprintOf(receipt)).digest();
  const {raw} = await manager
    .createQueryBuilder()
    .insert()
    .into(Fingerprint)
    .values({digest})
    .orIgnore()
    .returning('digest')
    .updateEntity(false)
    .execute();
  return {duplicate: raw.length === 0};
}

/** The month so far, of the member and of their card. */
export async function readStanding(
  manager: EntityManager,
  {id: memberId, cardHash}: Member,
  today: Day,
): Promise<Omit<Standing, 'duplicate'>> {
  const monthKey = monthOf(today);
  // A day comes once for each bonus that was paid on it.
  const days = await manager
    .createQueryBuilder(CountedDay, 'counted')
    .leftJoin(
      Award,
      'bonus',
      `bonus.cardHash = counted.cardHash AND bonus.awardDate = counted.day
        AND bonus.monthKey = :monthKey AND bonus.tierDays IS NOT NULL`,
    )
    .select("to_char(counted.day, 'YYYY-MM-DD')", 'day')
    .addSelect('counted.memberId', 'memberId')
    .addSelect('counted.cardHash', 'cardHash')
    .addSelect('bonus.tierDays', 'tierDays')
    .where('(counted.memberId = :memberId OR counted.cardHash = :cardHash)')
    .andWhere({day: Between(firstDayOf(monthKey), lastDayOf(monthKey))})
    .setParameters({memberId, cardHash, monthKey})
    .getRawMany<CountedDay & Pick<Award, 'tierDays'>>();
  const own = days.filter(counted => counted.memberId === memberId);
  return {
    hasCard: cardHash !== null,
    countedDays: [...new Set(own.map(({day}) => day))].sort(),
    cardCountedToday: days.some(
      counted => counted.cardHash === cardHash && counted.day === today,
    ),
    paidTiers: days.flatMap(({tierDays}) => tierDays ?? []),
  };
}
