import {createHash} from 'node:crypto';
import {firstDayOf, lastDayOf, monthOf, type Day} from '@tsumoreshi/core/dates';
import {fingerprintOf, type Standing} from '@tsumoreshi/core/points/earning';
import {Between, IsNull, Not, type EntityManager} from 'typeorm';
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
  const holders = cardHash === null ? [{memberId}] : [{memberId}, {cardHash}];
  const day = Between(firstDayOf(monthKey), lastDayOf(monthKey));
  const days = await manager.findBy(
    CountedDay,
    holders.map(holder => ({...holder, day})),
  );
  // A bonus is only ever paid on a counted day.
  const bonuses =
    days.length === 0
      ? []
      : await manager.findBy(
          Award,
          holders.map(holder => ({
            ...holder,
            monthKey,
            tierDays: Not(IsNull()),
          })),
        );
  return {
    hasCard: cardHash !== null,
    countedDays: days
      .filter(counted => counted.memberId === memberId)
      .map(counted => counted.day)
      .sort(),
    cardCountedToday: days.some(
      counted => counted.cardHash === cardHash && counted.day === today,
    ),
    paidTiers: bonuses.flatMap(({tierDays}) => tierDays ?? []),
  };
}
