import type {NewEntry} from '@tsumoreshi/core/api/entries';
import type {
  PointAward,
  PointOutcome,
  PointRules,
} from '@tsumoreshi/core/api/points';
import {dayInJapan, monthOf} from '@tsumoreshi/core/dates';
import {sumOf} from '@tsumoreshi/core/money';
import {awardIdOf} from '@tsumoreshi/core/points/award-id';
import {fingerprintOf, settleReceipt} from '@tsumoreshi/core/points/earning';
import {progressOf} from '@tsumoreshi/core/points/progress';
import {pageOf} from './pages';
import type {Account, Calls, Shared} from './records';

export const POINT_RULES: PointRules = {
  firstEarningDay: 5,
  pointsPerDay: 1,
  tiers: [
    {days: 10, points: 5},
    {days: 15, points: 10},
    {days: 20, points: 20},
    {days: 25, points: 30},
  ],
};

function standingOf({card, profile}: Account, shared: Shared) {
  const today = dayInJapan(shared.clock.now());
  const thisMonth = shared.countedDays.filter(
    ({day}) => monthOf(day) === monthOf(today),
  );
  const own = thisMonth.filter(({memberId}) => memberId === profile.id);
  const ofCard = thisMonth.filter(counted => counted.card === card);
  return {
    today,
    hasCard: card !== null,
    countedDays: own.map(({day}) => day).sort(),
    cardCountedToday: ofCard.some(({day}) => day === today),
    paidTiers: [...own, ...ofCard].flatMap(({paidTiers}) => paidTiers),
  };
}

export function pointsMarkOf(account: Account, shared: Shared): string {
  const {today, countedDays} = standingOf(account, shared);
  const uncredited = account.awards.filter(({credited}) => !credited);
  return [monthOf(today), countedDays.length, uncredited.length].join('/');
}

export function recordReceipt(
  {card}: Account,
  {fingerprints}: Shared,
  receipt: NewEntry,
): void {
  if (card) {
    fingerprints.add(fingerprintOf(receipt));
  }
}

export function settlePoints(
  account: Account,
  shared: Shared,
  receipt: NewEntry,
): PointOutcome {
  const {card, profile} = account;
  const {today, ...standing} = standingOf(account, shared);
  const duplicate = shared.fingerprints.has(fingerprintOf(receipt));
  const {countsDay, ...outcome} = settleReceipt(POINT_RULES, today, {
    ...standing,
    duplicate,
  });
  recordReceipt(account, shared, receipt);
  if (!card || !countsDay) {
    return {...outcome, awards: []};
  }
  const awards = outcome.awards.map(award => ({
    ...award,
    id: awardIdOf(card, award),
    entryId: receipt.id,
  }));
  const paidTiers = awards.flatMap(({tierDays}) => tierDays ?? []);
  shared.countedDays.push({
    memberId: profile.id,
    card,
    day: today,
    paidTiers,
  });
  awards.forEach(award =>
    account.awards.unshift({...award, credited: shared.isCrediting}),
  );
  return {...outcome, awards};
}

/** Awards wait while the programme takes no credits, and all reach their cards when it does again. */
export function setCrediting(shared: Shared, isCrediting: boolean): void {
  shared.isCrediting = isCrediting;
  for (const {awards} of shared.accounts.values()) {
    for (const award of awards) {
      award.credited ||= isCrediting;
    }
  }
}

export const pointCalls: Calls<'readPointSummary' | 'listAwards'> = (
  {account},
  shared,
) => ({
  async readPointSummary() {
    const {today, countedDays, paidTiers} = standingOf(account, shared);
    const monthKey = monthOf(today);
    const thisMonth = (type: PointAward['type']) =>
      sumOf(account.awards, award =>
        award.monthKey === monthKey && award.type === type ? award.points : 0,
      );
    return {
      ...progressOf(POINT_RULES, countedDays.length, paidTiers),
      userId: account.profile.id,
      balance: sumOf(account.awards, ({points}) => points),
      monthKey,
      monthRegistrationPoints: thisMonth('registration'),
      monthBonusPoints: thisMonth('bonus'),
      countedDays,
      rules: POINT_RULES,
      asOf: shared.clock.now().toISOString(),
    };
  },

  async listAwards(cursor) {
    const {items, nextCursor} = pageOf(account.awards, cursor);
    return {awards: items, nextCursor};
  },
});
