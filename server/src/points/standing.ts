import {createHash} from 'node:crypto';
import {firstDayOf, lastDayOf, monthOf, type Day} from '@tsumoreshi/core/dates';
import {fingerprintOf, type Standing} from '@tsumoreshi/core/points/earning';
import type {EntityManager} from 'typeorm';
import type {Member} from '../members/member.entity';
import {builtOnce} from '../platform/database/built-once';
import {Award} from './award.entity';
import {CountedDay} from './counted-day.entity';
import {Fingerprint} from './fingerprint.entity';

type Receipt = Parameters<typeof fingerprintOf>[0];

const digestOf = (receipt: Receipt) =>
  createHash('sha256').update(fingerprintOf(receipt)).digest();

/** Two members who send one receipt hold different locks, so the primary key decides: the second insert waits, then adds nothing. */
const fingerprintInsert = (manager: EntityManager) =>
  manager
    .createQueryBuilder()
    .insert()
    .into(Fingerprint)
    .values({digest: () => ':digest'})
    .orIgnore()
    .updateEntity(false);

/** Records that a member with a card has had this receipt. */
export async function recordReceipt(
  manager: EntityManager,
  {cardHash}: Member,
  receipt: Receipt,
): Promise<void> {
  if (cardHash !== null) {
    await fingerprintInsert(manager)
      .setParameters({digest: digestOf(receipt)})
      .execute();
  }
}

type DayRow = CountedDay & Pick<Award, 'tierDays'>;

function monthOfMember({id: memberId, cardHash}: Member, today: Day) {
  const monthKey = monthOf(today);
  return {
    memberId,
    cardHash,
    monthKey,
    first: firstDayOf(monthKey),
    last: lastDayOf(monthKey),
  };
}

type MemberMonth = ReturnType<typeof monthOfMember>;

/** A day comes once for each bonus that was paid on it. */
const daysQuery = (manager: EntityManager) =>
  manager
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
    .andWhere('counted.day BETWEEN :first AND :last');

const selectDays = builtOnce<MemberMonth, DayRow[]>(daysQuery);

const addFingerprintAndSelectDays = builtOnce<
  MemberMonth & Fingerprint,
  [{duplicate: boolean; days: DayRow[] | null}]
>(manager =>
  manager
    .createQueryBuilder()
    .addCommonTableExpression(
      fingerprintInsert(manager).returning('digest'),
      'added',
    )
    .select('count(*) = 0', 'duplicate')
    .addSelect(
      `(SELECT json_agg(one) FROM (${daysQuery(manager).getQuery()}) one)`,
      'days',
    )
    .from('added', 'added'),
);

function standingOf(
  {id: memberId, cardHash}: Member,
  today: Day,
  days: DayRow[],
): Omit<Standing, 'duplicate'> {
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

/** The month so far, of the member and of their card. */
export const readStanding = async (
  manager: EntityManager,
  member: Member,
  today: Day,
): Promise<Omit<Standing, 'duplicate'>> =>
  standingOf(
    member,
    today,
    await selectDays(manager, monthOfMember(member, today)),
  );

/** `recordReceipt` and `readStanding` in one round trip, which also says whether the receipt was recorded before. */
export async function claimReceipt(
  manager: EntityManager,
  member: Member,
  receipt: Receipt,
  today: Day,
): Promise<Standing> {
  if (member.cardHash === null) {
    return {...(await readStanding(manager, member, today)), duplicate: false};
  }
  const [{duplicate, days}] = await addFingerprintAndSelectDays(manager, {
    ...monthOfMember(member, today),
    digest: digestOf(receipt),
  });
  return {...standingOf(member, today, days ?? []), duplicate};
}
