import type {EntryContent, NewEntry} from '../api/entries';
import type {PointAward, PointOutcome, PointRules} from '../api/points';
import {dayOfMonth, monthOf, type Day} from '../dates';
import {foldText} from '../text';
import {progressOf} from './progress';

/** What is on record for this calendar month when a receipt arrives. */
export interface Standing {
  hasCard: boolean;
  /** Any member with a card has registered a receipt with this fingerprint. */
  duplicate: boolean;
  /** The member's own days. A card does not bring its days along, or they would pay two members' bonuses. */
  countedDays: readonly Day[];
  /** Under any account, deleted ones too. */
  cardCountedToday: boolean;
  /** The `days` of each tier paid to the member, or to the card under any account. */
  paidTiers: readonly number[];
}

type DueAward = Omit<PointAward, 'id' | 'entryId'>;

type Settlement = Omit<PointOutcome, 'awards'> & {
  /** Today is to be recorded, for the member and for the card. */
  countsDay: boolean;
  awards: DueAward[];
};

/** Only these earn points or are shared for review. */
export const isPurchaseReceipt = (
  entry: Pick<EntryContent, 'source' | 'refund'>,
): boolean => entry.source === 'receipt' && !entry.refund;

/** Equal for two receipts exactly when one is a duplicate of the other. */
export const fingerprintOf = (
  receipt: Pick<NewEntry, 'storeName' | 'date' | 'totalYen' | 'imageHash'>,
): string =>
  [
    foldText(receipt.storeName ?? ''),
    receipt.date,
    receipt.totalYen,
    receipt.imageHash,
  ].join(' ');

// Every unpaid tier within reach, since one reached before the first earning day is still owed.
function awardsDue(
  rules: PointRules,
  today: Day,
  days: number,
  paidTiers: readonly number[],
): DueAward[] {
  const when = {awardDate: today, monthKey: monthOf(today)};
  const bonuses = rules.tiers
    .filter(tier => tier.days <= days && !paidTiers.includes(tier.days))
    .map((tier): DueAward => ({
      type: 'bonus',
      points: tier.points,
      tierDays: tier.days,
      ...when,
    }));
  return [
    {type: 'registration', points: rules.pointsPerDay, tierDays: null, ...when},
    ...bonuses,
  ];
}

/** What one receipt, accepted today, comes to. */
export function settleReceipt(
  rules: PointRules,
  today: Day,
  standing: Standing,
): Settlement {
  const {hasCard, duplicate, countedDays, paidTiers} = standing;
  const countsDay =
    hasCard &&
    !duplicate &&
    !standing.cardCountedToday &&
    !countedDays.includes(today);
  const days = countedDays.length + (countsDay ? 1 : 0);
  const settled = (result: Settlement['result'], awards: DueAward[] = []) => ({
    result,
    countsDay,
    awards,
    firstEarningDay: rules.firstEarningDay,
    ...progressOf(rules, days, paidTiers),
  });

  if (!hasCard) {
    return settled('no_card');
  }
  if (duplicate) {
    return settled('duplicate');
  }
  if (dayOfMonth(today) < rules.firstEarningDay) {
    return settled('before_first_day');
  }
  return countsDay
    ? settled('earned', awardsDue(rules, today, days, paidTiers))
    : settled('already_earned');
}
