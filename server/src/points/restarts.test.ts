import {addDays} from '@tsumoreshi/core/dates';
import {otherServersOf} from '../test/another-server';
import {creditedTo, jobsDone, sql, stackForTests, TODAY} from '../test/harness';
import {newMember} from '../test/members';

const stack = stackForTests({POINTS_TIERS: '2:5,9:10'});
const restartWith = otherServersOf(stack);

const pointsIn = ({points}) => points.awards.map(award => award.points);

async function memberWithDays(...days) {
  const member = await newMember(stack);
  for (const day of days) {
    stack.clock.setToday(addDays('2027-02-28', day));
    await member.register();
  }
  stack.clock.setToday(TODAY);
  return member;
}

test('a month keeps the rules that it began with, and the next takes the new ones', async () => {
  const me = await memberWithDays(8, 9);
  const {url, log} = await restartWith({
    POINTS_TIERS: '1:7',
    POINTS_PER_DAY: '2',
  });
  const api = me.apiAt(url);
  const seen = async () => ({
    paid: pointsIn(await api.addEntry(await me.receipt())),
    perDay: (await api.readPointSummary()).rules.pointsPerDay,
    faq: (await api.listFaq('en')).find(({id}) => id === 'bonus').answer,
  });

  expect(log).toMatchObject([{msg: expect.stringContaining('next month')}]);
  expect(await seen()).toEqual({
    paid: [1],
    perDay: 1,
    faq: expect.stringContaining('2 days: 5 points'),
  });

  stack.clock.setToday('2027-04-10');
  expect(await seen()).toEqual({
    paid: [2, 7],
    perDay: 2,
    faq: expect.stringContaining('1 day: 7 points'),
  });
  // This process still has the old settings.
  expect((await me.api.readPointSummary()).rules.pointsPerDay).toBe(2);
});

describe('a month that release 1.0.0 began', () => {
  beforeAll(() => memberWithDays(4, 5, 6));
  beforeEach(() => sql(stack, 'DELETE FROM point_months'));

  test.each([
    {POINTS_TIERS: '1:5,9:10'},
    {POINTS_TIERS: '2:5,3:10'},
    {POINTS_PER_DAY: '2'},
    {POINTS_FIRST_EARNING_DAY: '4'},
    {POINTS_FIRST_EARNING_DAY: '6'},
  ])('is not taken over with %j', async variables => {
    await expect(restartWith(variables)).rejects.toThrow('other rules');
  });

  test('is taken over with its own rules, which it then keeps', async () => {
    await restartWith();
    const {url} = await restartWith({POINTS_PER_DAY: '2'});
    const api = (await newMember(stack)).apiAt(url);
    expect((await api.readPointSummary()).rules.pointsPerDay).toBe(1);
  });
});

test.each([
  ['that day', TODAY, 7],
  ['a day later', addDays(TODAY, 1), 8],
])(
  'after a restore, registering again %s pays no day or bonus twice',
  async (_when, day, total) => {
    const me = await memberWithDays(9);
    await jobsDone(stack);
    const restore = await stack.backUp();
    await me.register();
    expect(await creditedTo(stack, me.card)).toBe(7);

    await restore();
    stack.clock.setToday(day);

    expect(pointsIn(await me.register())).toEqual([1, 5]);
    expect(await creditedTo(stack, me.card)).toBe(total);
  },
);

test('the server refuses to start with another CARD_HASH_SECRET, and starts with its own', async () => {
  await expect(restartWith({CARD_HASH_SECRET: 'x'.repeat(32)})).rejects.toThrow(
    'CARD_HASH_SECRET is not the one',
  );
  await expect(restartWith()).resolves.toHaveProperty('url');
});
