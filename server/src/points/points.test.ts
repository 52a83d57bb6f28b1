import {addDays} from '@tsumoreshi/core/dates';
import {newTestCard} from '@tsumoreshi/dev/src/partners/test-cards';
import {
  creditedTo,
  jobsDone,
  raceAt,
  refusalOf,
  runScheduled,
  sql,
  stackForTests,
  TODAY,
} from '../test/harness';
import {everyPage, newMember, newPicture} from '../test/members';

const stack = stackForTests({POINTS_TIERS: '2:5,4:10'});
let me;
beforeEach(async () => {
  me = await newMember(stack);
});

const pointsIn = ({points}) => points.awards.map(award => award.points);

async function registerOn(member, ...days) {
  const answers = [];
  for (const day of days) {
    stack.clock.setToday(addDays('2027-02-28', day));
    answers.push(await member.register());
  }
  return answers;
}

test('the 5th begins at midnight in Japan', async () => {
  stack.clock.setNow('2027-03-04T14:30Z');
  expect((await me.register({date: '2027-03-04'})).points).toMatchObject({
    result: 'before_first_day',
    awards: [],
  });

  stack.clock.setNow('2027-03-04T15:30Z');
  expect((await me.register({date: '2027-03-05'})).points).toMatchObject({
    result: 'earned',
    registrationDays: 2,
  });
});

test('a day earns once, whatever dates its receipts carry', async () => {
  await me.register({date: '2027-03-01'});

  expect((await me.register({date: '2027-03-09'})).points).toMatchObject({
    result: 'already_earned',
    registrationDays: 1,
  });
  expect(await me.api.readPointSummary()).toMatchObject({
    balance: 1,
    countedDays: [TODAY],
  });
  expect(await creditedTo(stack, me.card)).toBe(1);
});

test('two receipts that arrive together earn once, and both are saved', async () => {
  const receipts = [await me.receipt(), await me.receipt()];

  const answers = await raceAt(
    stack,
    'counted_days',
    receipts.map(receipt => () => me.api.addEntry(receipt)),
  );

  expect(answers.map(({points}) => points.result)).toEqual([
    'earned',
    'already_earned',
  ]);
});

test('early days count toward the bonus, which waits for the 5th, and a new calendar month starts afresh', async () => {
  await me.api.changeProfile({monthStartDay: 25});

  expect((await registerOn(me, 1, 2, 6, 31)).map(pointsIn)).toEqual([
    [],
    [],
    [1, 5],
    [1, 10],
  ]);
  expect(await me.api.readPointSummary()).toMatchObject({
    balance: 17,
    monthRegistrationPoints: 2,
    monthBonusPoints: 15,
    countedDays: ['2027-03-01', '2027-03-02', '2027-03-06', '2027-03-31'],
    nextBonusDays: null,
  });

  stack.clock.setToday('2027-04-01');
  expect(await me.api.readPointSummary()).toMatchObject({
    balance: 17,
    monthKey: '2027-04',
    monthBonusPoints: 0,
    registrationDays: 0,
    nextBonusDays: 2,
  });
  expect(await creditedTo(stack, me.card)).toBe(17);
});

test('manual entries, refunds and receipts without a card are saved and count for nothing', async () => {
  expect((await me.register({source: 'manual'})).points).toBeNull();
  expect((await me.register({refund: true})).points).toBeNull();
  await me.api.unlinkCard();
  expect((await me.register()).points.result).toBe('no_card');

  expect(await me.entries()).toHaveLength(3);
  expect(await me.api.readPointSummary()).toMatchObject({
    balance: 0,
    registrationDays: 0,
  });
});

describe('a duplicate', () => {
  let photo;
  beforeEach(async () => {
    photo = await newPicture().png().toBuffer();
  });

  test('is saved without points, for any member, even once the first entry and its account are gone', async () => {
    const {entry} = await me.register({photo});
    await me.api.deleteEntry(entry.id);
    stack.clock.setToday(addDays(TODAY, 1));
    expect((await me.register({photo, date: TODAY})).points).toMatchObject({
      result: 'duplicate',
      registrationDays: 1,
    });
    await me.api.deleteAccount();

    const other = await newMember(stack);
    expect((await other.register({photo, date: TODAY})).points).toMatchObject({
      result: 'duplicate',
      registrationDays: 0,
    });
    expect(await other.entries()).toHaveLength(1);
  });

  test('cannot pass for new by claiming another hash', async () => {
    await me.register({photo});

    expect(
      await refusalOf(me.register({photo, imageHash: 'f'.repeat(64)})),
    ).toBe('photo_hash_mismatch');
  });

  test('that two members send together pays one of them', async () => {
    const other = await newMember(stack);
    const [mine, theirs] = [
      await me.receipt({photo}),
      await other.receipt({photo}),
    ];

    const answers = await raceAt(stack, 'counted_days', [
      () => me.api.addEntry(mine),
      () => other.api.addEntry(theirs),
    ]);

    expect(answers.map(({points}) => points.result)).toEqual([
      'earned',
      'duplicate',
    ]);
  });
});

test.each(['unlinkCard', 'deleteAccount'])(
  'after %s, the card earns neither the day nor the tier again in another account',
  async leave => {
    expect((await registerOn(me, 9, 10)).map(pointsIn)).toEqual([[1], [1, 5]]);
    await me.api[leave]();
    const next = await newMember(stack, me.card);

    expect((await registerOn(next, 10, 11, 12)).map(pointsIn)).toEqual([
      [],
      [1],
      [1],
    ]);
    expect(await creditedTo(stack, me.card)).toBe(9);
  },
);

test('a member earns neither the day nor the tier again with another card', async () => {
  await registerOn(me, 9, 10);
  const card = newTestCard();
  await me.api.linkCard(card, 'en');

  expect((await registerOn(me, 10, 11)).map(pointsIn)).toEqual([[], [1]]);
  expect([
    await creditedTo(stack, me.card),
    await creditedTo(stack, card),
  ]).toEqual([7, 1]);
});

test("a deleted account's card is forgotten once its month is long over, but not an award that is still owed", async () => {
  const [
    ,
    {
      points: {awards},
    },
  ] = await registerOn(me, 9, 10);
  const [{card_hash: card}] = await sql(
    stack,
    'SELECT card_hash FROM members WHERE id = $1',
    me.id,
  );
  const stays = await newMember(stack);
  await stays.register();
  await me.api.deleteAccount();
  await jobsDone(stack);
  await sql(
    stack,
    'UPDATE point_awards SET credited_at = NULL WHERE id = $1',
    awards[0].id,
  );
  async function leftOn(day) {
    stack.clock.setToday(day);
    await runScheduled(stack, 'forget_deleted_accounts_points');
    const count = async table =>
      (await sql(stack, `SELECT FROM ${table} WHERE card_hash = $1`, card))
        .length;
    return {
      days: await count('counted_days'),
      awards: await count('point_awards'),
    };
  }

  expect(await leftOn('2027-04-30')).toEqual({days: 2, awards: 3});
  expect(await leftOn('2027-05-01')).toEqual({days: 0, awards: 1});
  expect((await stays.api.readPointSummary()).balance).toBe(1);
});

test('awards page newest first, and say nothing of the card', async () => {
  const answers = await registerOn(
    me,
    ...Array.from({length: 61}, (_, at) => at + 1),
  );

  const pages = await everyPage(async cursor =>
    (
      await me.fetch(`/points/awards${cursor ? `?cursor=${cursor}` : ''}`)
    ).json(),
  );

  expect(pages).toHaveLength(2);
  expect(pages.flatMap(page => page.awards)).toMatchObject(
    answers.flatMap(({points}) => points.awards).reverse(),
  );
});

describe('should the code ever ask twice, the database itself refuses', () => {
  const AWARD =
    'gen_random_uuid(), %, card_reference, type, points, award_date, month_key, tier_days';

  test.each([
    ["a member's day", 'counted_days', "'other card', day, member_id"],
    ["a card's day", 'counted_days', 'card_hash, day, NULL'],
    [
      "a member's tier",
      'point_awards',
      AWARD.replace('%', "member_id, 'other card'"),
    ],
    ["a card's tier", 'point_awards', AWARD.replace('%', 'NULL, card_hash')],
  ])('%s', async (_what, table, columns) => {
    await registerOn(me, 9, 10);

    await expect(
      sql(
        stack,
        `INSERT INTO ${table} SELECT ${columns} FROM ${table} WHERE member_id = $1`,
        me.id,
      ),
    ).rejects.toMatchObject({code: '23505'});
  });
});
