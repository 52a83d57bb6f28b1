import {randomUUID} from 'node:crypto';
import {LIMITS} from '@tsumoreshi/core/limits';
import {
  raceAt,
  refusalOf,
  runScheduled,
  sql,
  stackForTests,
} from '../../test/harness';
import {newMember} from '../../test/members';

const stack = stackForTests();
let me;
let id;
beforeEach(async () => {
  me = await newMember(stack);
  id = randomUUID();
});

const rent = (more = {}) => ({
  kind: 'expense',
  amountYen: 80_000,
  categoryId: me.category('housing'),
  storeName: null,
  memo: '家賃',
  dayOfMonth: 31,
  startMonth: '2027-01',
  endMonth: null,
  ...more,
});
const dates = async () =>
  (await me.entries()).map(entry => entry.date).reverse();
// Not through the API, where reading would itself make what is due.
const storedCount = async member =>
  (await sql(stack, 'SELECT FROM entries WHERE book_id = $1', member.id))
    .length;

test('rent on the 31st falls on 31 January, 28 February and 31 March, as soon as each is due', async () => {
  expect(await me.api.saveRecurring(id, rent())).toEqual({
    ...rent(),
    id,
    payment: null,
    onHoliday: 'keep',
    nextDate: '2027-03-31',
    madeMonths: ['2027-01', '2027-02'],
    revision: 2,
  });
  expect(await storedCount(me)).toBe(2);

  stack.clock.setNow('2027-03-30T15:00Z');

  expect(await dates()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  expect((await me.entries())[0]).toMatchObject({
    totalYen: 80_000,
    categoryId: me.category('housing'),
    recurringId: id,
  });
  expect(await me.api.listRecurring()).toMatchObject([
    {nextDate: '2027-04-30'},
  ]);
  expect(await me.api.readPointSummary()).toMatchObject({
    balance: 0,
    registrationDays: 0,
  });
});

test('the schedule and a reader that come together make each occurrence once', async () => {
  await me.api.saveRecurring(id, rent());
  stack.clock.setToday('2027-05-01');

  const [found] = await raceAt(stack, 'entries', [
    () => me.api.search({q: '家賃'}),
    () => me.api.listRecurring(),
    () => runScheduled(stack, 'make_occurrences'),
  ]);

  expect(found.count).toBe(4);
  expect(await dates()).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('a deleted occurrence stays deleted when the rule is changed, and earlier ones keep their amount', async () => {
  await me.api.saveRecurring(id, rent());
  await me.api.deleteEntry((await me.entries())[0].id);

  await me.api.saveRecurring(id, rent({dayOfMonth: 5, amountYen: 82_000}));

  expect(await me.entries()).toMatchObject([
    {date: '2027-03-05', totalYen: 82_000},
    {date: '2027-01-31', totalYen: 80_000},
  ]);
});

test('a rule stops at its end month, and its entries outlive it', async () => {
  await me.api.saveRecurring(id, rent({endMonth: '2027-03'}));
  stack.clock.setToday('2027-12-01');

  await me.api.deleteRecurring(id);

  expect(await me.api.listRecurring()).toEqual([]);
  expect(await dates()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('a book has a limit on rules, and after downtime the schedule makes up for all of every member', async () => {
  const other = await newMember(stack);
  const later = rent({startMonth: '2027-04'});
  for (let made = 0; made < LIMITS.recurringEntries; made++) {
    await me.api.saveRecurring(randomUUID(), later);
  }
  await other.api.saveRecurring(randomUUID(), later);
  expect(await refusalOf(me.api.saveRecurring(id, later))).toBe(
    'too_many_recurring',
  );

  stack.clock.setToday('2027-07-01');
  await runScheduled(stack, 'make_occurrences');

  expect([await storedCount(me), await storedCount(other)]).toEqual([
    3 * LIMITS.recurringEntries,
    3,
  ]);
});

test("another member's rule cannot be changed or deleted, nor their category used", async () => {
  const other = await newMember(stack);
  const theirs = await other.api.saveRecurring(id, rent());

  expect(theirs.categoryId).toBe(other.category('uncategorised'));
  expect(await refusalOf(me.api.saveRecurring(id, rent({amountYen: 1})))).toBe(
    'id_taken',
  );
  expect(await refusalOf(me.api.deleteRecurring(id))).toBe('not_found');
  expect([
    await me.api.listRecurring(),
    await other.api.listRecurring(),
  ]).toEqual([[], [theirs]]);
});
