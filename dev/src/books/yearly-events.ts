import type {Counting} from '@tsumoreshi/core/api/fields';
import type {MedicalDetails} from '@tsumoreshi/core/api/medical';
import {dayOfMonth, type Day} from '@tsumoreshi/core/dates';
import type {Transaction} from './household';
import type {Inventor} from './invented-basket';
import {transaction} from './invented-entries';

interface YearlyEvent extends Transaction {
  day: number;
  months: readonly number[];
  counting?: Counting;
  medical?: Omit<MedicalDetails, 'qualifies'>;
}

// prettier-ignore
const EVENTS: readonly YearlyEvent[] = [
  {day: 2, months: [1, 5, 8, 11], counting: 'special', category: 'leisure', storeName: '旅館ゆけむり荘', memo: '家族旅行', payment: 'card', yen: [48_000, 96_000]},
  {day: 3, months: [3, 7, 12], counting: 'special', category: 'housing', storeName: 'でんきのひかり屋', memo: '家電の買い替え', payment: 'card', yen: [32_000, 98_000]},
  {day: 4, months: [2, 4, 6, 9, 10], counting: 'special', category: 'social', storeName: null, memo: 'お祝い', payment: 'cash', yen: [30_000, 30_000]},
  {day: 5, months: [1, 4, 7, 10], counting: 'excluded', category: 'transport', storeName: null, memo: '出張の立替', payment: 'card', yen: [28_340, 28_340]},
  {day: 26, months: [1, 4, 7, 10], counting: 'excluded', category: 'otherIncome', storeName: null, memo: '立替の精算', payment: 'bank', yen: [28_340, 28_340]},
  {day: 28, months: [5], counting: 'special', category: 'taxes', storeName: null, memo: '自動車税', payment: 'qr', yen: [30_500, 30_500]},
  {day: 7, months: [1, 3, 6, 9], category: 'health', storeName: 'すずらん歯科', memo: '', payment: 'card', yen: [6_800, 14_500], medical: {person: '花子', kind: 'treatment', reimbursedYen: 0}},
  {day: 6, months: [1, 2, 4, 8, 11], category: 'health', storeName: 'わかば台薬局', memo: '処方薬', payment: 'qr', yen: [1_200, 3_400], medical: {person: 'はると', kind: 'medicine', reimbursedYen: 0}},
  {day: 18, months: [10], counting: 'special', category: 'health', storeName: 'みどり野病院', memo: '日帰り手術', payment: 'card', yen: [42_000, 58_000], medical: {person: '太郎', kind: 'treatment', reimbursedYen: 25_000}},
];

/** What lifts a year out of the everyday: trips, money fronted for work, and the doctor. */
export const yearlyEventsOn = (inventor: Inventor, date: Day) =>
  EVENTS.filter(
    ({day, months}) =>
      day === dayOfMonth(date) && months.includes(Number(date.slice(5, 7))),
  ).map(({counting = 'ordinary', medical, ...event}) => ({
    ...transaction(inventor, event, date),
    counting,
    ...(medical && {medical: [{...medical, lineId: null, qualifies: true}]}),
  }));
