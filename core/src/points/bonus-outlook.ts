import type {PointSummary} from '../api/points';
import {daysBetween, lastDayOf, type Day} from '../dates';

type Standing = Pick<
  PointSummary,
  'monthKey' | 'registrationDays' | 'nextBonusDays' | 'nextBonusPoints'
>;

export type BonusOutlook = {
  /** The month's count if every day that is left were registered. */
  mostDays: number;
} & (
  | {state: 'ahead'; daysToGo: number; points: number}
  | {state: 'all_earned' | 'out_of_reach'}
);

/** What can still be promised today. The phone works it out, since a stored summary outlives the day it was true on. */
export function bonusOutlook(
  {monthKey, registrationDays, nextBonusDays, nextBonusPoints}: Standing,
  today: Day,
  isTodayCounted: boolean,
): BonusOutlook {
  const daysLeft =
    daysBetween(today, lastDayOf(monthKey)) + (isTodayCounted ? 0 : 1);
  const mostDays = registrationDays + Math.max(daysLeft, 0);
  if (nextBonusDays === null || nextBonusPoints === null) {
    return {state: 'all_earned', mostDays};
  }
  return nextBonusDays > mostDays
    ? {state: 'out_of_reach', mostDays}
    : {
        state: 'ahead',
        mostDays,
        daysToGo: nextBonusDays - registrationDays,
        points: nextBonusPoints,
      };
}
