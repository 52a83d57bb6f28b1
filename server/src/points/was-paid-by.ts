import type {PointRules} from '@tsumoreshi/core/api/points';
import {addDays, firstDayOf, lastDayOf} from '@tsumoreshi/core/dates';
import {Between, IsNull, Not, type EntityManager} from 'typeorm';
import {Award} from './award.entity';
import {CountedDay} from './counted-day.entity';

/** Whether these rules would have paid the month's counted days just as they were paid. */
export async function wasPaidBy(
  manager: EntityManager,
  monthKey: string,
  {firstEarningDay, pointsPerDay, tiers}: PointRules,
): Promise<boolean> {
  const firstEarning = addDays(firstDayOf(monthKey), firstEarningDay - 1);
  const daysFrom = (first: string) =>
    manager
      .createQueryBuilder(CountedDay, 'counted')
      .where({day: Between(first, lastDayOf(monthKey))});

  const paid = await manager
    .createQueryBuilder(Award, 'award')
    .select("to_char(award.awardDate, 'YYYY-MM-DD')", 'day')
    .addSelect('award.tierDays', 'tierDays')
    .addSelect('award.points', 'points')
    .distinct()
    .where({monthKey})
    .getRawMany<{day: string} & Pick<Award, 'tierDays' | 'points'>>();
  const earningDays = await daysFrom(firstEarning)
    .select("to_char(counted.day, 'YYYY-MM-DD')", 'day')
    .distinct()
    .getRawMany<{day: string}>();
  const furthest = await daysFrom(firstDayOf(monthKey))
    .select('CAST(count(*) AS integer)', 'days')
    .andWhere({memberId: Not(IsNull())})
    .groupBy('counted.memberId')
    .having('max(counted.day) >= :firstEarning', {firstEarning})
    .orderBy('days', 'DESC')
    .limit(1)
    .getRawOne<{days: number}>();

  const due = (tierDays: number | null) =>
    tierDays === null
      ? pointsPerDay
      : tiers.find(({days}) => days === tierDays)?.points;
  return (
    paid.every(
      ({day, tierDays, points}) =>
        day >= firstEarning && points === due(tierDays),
    ) &&
    earningDays.every(({day}) => paid.some(award => award.day === day)) &&
    tiers
      .filter(({days}) => days <= (furthest?.days ?? 0))
      .every(({days}) => paid.some(({tierDays}) => tierDays === days))
  );
}
