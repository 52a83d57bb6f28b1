import {fingerprintOf, isPurchaseReceipt, settleReceipt} from './earning';

const rules = {
  firstEarningDay: 5,
  pointsPerDay: 1,
  tiers: [
    {days: 10, points: 5},
    {days: 15, points: 10},
    {days: 20, points: 20},
    {days: 25, points: 30},
  ],
};
const fresh = {
  hasCard: true,
  duplicate: false,
  countedDays: [],
  cardCountedToday: false,
  paidTiers: [],
};
const march = day => `2027-03-${String(day).padStart(2, '0')}`;
const firstDays = count =>
  Array.from({length: count}, (_, at) => march(at + 1));

function registerOn(days, ownRules = rules) {
  const standing = {...fresh, countedDays: [], paidTiers: []};
  return days.map(day => {
    const settled = settleReceipt(ownRules, day, standing);
    if (settled.countsDay) {
      standing.countedDays.push(day);
    }
    standing.paidTiers.push(
      ...settled.awards.flatMap(award => award.tierDays ?? []),
    );
    return settled;
  });
}

test('the 4th counts but pays nothing, and the 5th pays once', () => {
  expect(registerOn([4, 4, 5, 5].map(march))).toMatchObject([
    {
      result: 'before_first_day',
      countsDay: true,
      awards: [],
      registrationDays: 1,
    },
    {
      result: 'before_first_day',
      countsDay: false,
      awards: [],
      registrationDays: 1,
    },
    {
      result: 'earned',
      awards: [
        {
          type: 'registration',
          points: 1,
          awardDate: march(5),
          monthKey: '2027-03',
        },
      ],
      registrationDays: 2,
      nextBonusDays: 10,
      nextBonusPoints: 5,
    },
    {
      result: 'already_earned',
      countsDay: false,
      awards: [],
      registrationDays: 2,
    },
  ]);
});

test('a full month pays 27 days, and each tier on the day it is reached', () => {
  const month = registerOn(firstDays(31));
  const awards = month.flatMap(settled => settled.awards);

  expect(awards.filter(award => award.type === 'registration')).toHaveLength(
    27,
  );
  expect(
    awards
      .filter(award => award.type === 'bonus')
      .map(award => [award.awardDate, award.points]),
  ).toEqual([
    [march(10), 5],
    [march(15), 10],
    [march(20), 20],
    [march(25), 30],
  ]);
  expect(month.at(-1)).toMatchObject({
    nextBonusDays: null,
    nextBonusPoints: null,
  });
});

test('tiers reached before the first earning day are paid with the first receipt after it', () => {
  const early = {
    ...rules,
    tiers: [
      {days: 2, points: 7},
      {days: 3, points: 9},
    ],
  };
  const points = registerOn([1, 2, 3, 8, 9].map(march), early).map(settled =>
    settled.awards.map(award => award.points),
  );

  expect(points).toEqual([[], [], [], [1, 7, 9], [1]]);
});

test.each([
  ['no_card', {hasCard: false}],
  ['duplicate', {duplicate: true}],
  ['already_earned', {cardCountedToday: true}],
])('%s counts for nothing', (result, standing) => {
  expect(
    settleReceipt(rules, march(10), {
      ...fresh,
      countedDays: firstDays(9),
      ...standing,
    }),
  ).toMatchObject({result, countsDay: false, awards: [], registrationDays: 9});
});

test('a tier that the card was already paid is neither promised nor paid', () => {
  const standing = {...fresh, paidTiers: [10]};

  expect(settleReceipt(rules, march(11), standing).nextBonusDays).toBe(15);
  expect(
    settleReceipt(rules, march(20), {...standing, countedDays: firstDays(9)})
      .awards,
  ).toMatchObject([{type: 'registration'}]);
});

test('manual entries and refunds are not purchase receipts', () => {
  expect(isPurchaseReceipt({source: 'receipt', refund: false})).toBe(true);
  expect(isPurchaseReceipt({source: 'receipt', refund: true})).toBe(false);
  expect(isPurchaseReceipt({source: 'manual', refund: false})).toBe(false);
});

test('a fingerprint follows store, date, total and photo, but not how the store is spelt', () => {
  const receipt = {
    storeName: 'ライフ 中野',
    date: march(5),
    totalYen: 100,
    imageHash: 'a',
  };
  const others = [
    {storeName: '西友'},
    {date: march(6)},
    {totalYen: 101},
    {imageHash: 'b'},
  ];

  expect(fingerprintOf({...receipt, storeName: 'ﾗｲﾌ中野'})).toBe(
    fingerprintOf(receipt),
  );
  expect(
    others.map(other => fingerprintOf({...receipt, ...other})),
  ).not.toContain(fingerprintOf(receipt));
});
