import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {addDays, dayInJapan} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {StuckJobsService} from '../platform/jobs/stuck-jobs.service';
import {eventually} from '../test/eventually';
import {creditedTo, holdingUp, sql, stackForTests} from '../test/harness';
import {newFounder, newMember, newPartner, newPicture} from '../test/members';
import {startServerProcess} from '../test/server-process';

const AT_ONCE = 50;
const POOL_SIZE = 5;
const LONGEST_TEST_MS = 120_000;

// The processes keep the real time, so these rules pay a day and a tier on any date.
// The stack's own server only sets members up and reads the results.
const stack = stackForTests({
  ROLE: 'api',
  POINTS_FIRST_EARNING_DAY: '1',
  POINTS_TIERS: '1:5',
});
const DAY_AND_TIER = 6;

let processes;
let urls;
beforeEach(async () => {
  stack.clock.setToday(null);
  const untilMidnight =
    Date.parse(`${addDays(dayInJapan(new Date()), 1)}T00:00+09:00`) -
    Date.now();
  await sleep(untilMidnight < LONGEST_TEST_MS ? untilMidnight : 0);
  processes = [0, 1].map(() =>
    startServerProcess(stack, {
      ROLE: 'both',
      DATABASE_POOL_SIZE: String(POOL_SIZE),
    }),
  );
  urls = await Promise.all(processes.map(({url}) => url));
});
afterEach(() => Promise.all(processes.map(({kill}) => kill())));

const CUT_CONNECTIONS = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`;

async function manyOf(make) {
  const made = [];
  while (made.length < AT_ONCE) {
    made.push(await make());
  }
  return made;
}

/** Sends them all at once and, like a phone, again unchanged until each has an answer. */
async function registerThroughFaults(sends) {
  let attempts = 0;
  let answered = 0;
  let answers;
  // The first transaction has written its day and awards, but not yet its entry, when the faults strike.
  await holdingUp(stack, 'entries', async (untilStuck, gate) => {
    answers = Promise.all(
      sends.map(async ({member, receipt}, turn) => {
        const answer = await eventually(() => {
          attempts += 1;
          return member.apiAt(urls[turn++ % 2]).addEntry(receipt);
        }, LONGEST_TEST_MS);
        // These cuts fall wherever the others happen to be, commits and jobs included.
        if (answered++ % 15 === 0) {
          await eventually(() => sql(stack, CUT_CONNECTIONS));
        }
        return answer;
      }),
    );
    await untilStuck(POOL_SIZE + 1);
    await processes[0].kill();
    await gate.query(CUT_CONNECTIONS);
  });
  const results = (await answers).map(({points}) => points.result);
  expect(attempts).toBeGreaterThan(sends.length);
  await finishJobs();
  return results.sort();
}

// Stands in for the minutes after which the server itself frees the jobs of a lost worker, and retries.
const finishJobs = () =>
  eventually(async () => {
    await sql(
      stack,
      `SELECT graphile_worker.force_unlock_workers(ARRAY(
        SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '3 seconds'))`,
    );
    await stack.server.get(StuckJobsService).retry('all');
    expect(await sql(stack, 'SELECT FROM graphile_worker.jobs')).toEqual([]);
  });

test('50 receipts at once for one member are each saved once, and pay one day and one tier', async () => {
  const member = await newMember(stack);
  const sends = await manyOf(async () => ({
    member,
    receipt: await member.receipt(),
  }));

  const results = await registerThroughFaults(sends);

  expect(results).toEqual([
    ...Array(AT_ONCE - 1).fill('already_earned'),
    'earned',
  ]);
  expect((await member.entries()).map(({lines}) => lines.length)).toEqual(
    Array(AT_ONCE).fill(1),
  );
  expect(await member.api.readPointSummary()).toMatchObject({
    balance: DAY_AND_TIER,
    registrationDays: 1,
  });
  expect(await creditedTo(stack, member.card)).toBe(DAY_AND_TIER);
});

test('one receipt from 50 members at once is saved for each, and pays one of them', async () => {
  const photo = await newPicture().png().toBuffer();
  const sends = await manyOf(async () => {
    const member = await newMember(stack);
    return {member, receipt: await member.receipt({photo})};
  });

  const results = await registerThroughFaults(sends);

  expect(results).toEqual([...Array(AT_ONCE - 1).fill('duplicate'), 'earned']);
  const balances = [];
  for (const {member} of sends) {
    const {balance} = await member.api.readPointSummary();
    expect(await member.entries()).toHaveLength(1);
    expect(await creditedTo(stack, member.card)).toBe(balance);
    balances.push(balance);
  }
  expect(balances.filter(Boolean)).toEqual([DAY_AND_TIER]);
});

test('six people who register and move entries at once get exact entries and points, with no deadlock', async () => {
  const people = [await newFounder(stack)];
  while (people.length < LIMITS.householdPeople) {
    people.push(await newPartner(stack, people[0]));
  }
  const calls = [];
  const expected = [];
  for (let round = 0; round < 5; round++) {
    for (const me of people) {
      const receipt = await me.receipt();
      const leaving = await me.enter();
      const {entry: coming} = await me.ownApi.addEntry(me.manual());
      const moveTo = toBookId => ({operationId: randomUUID(), toBookId});
      calls.push(
        url => me.apiAt(url).addEntry(receipt),
        url => me.apiAt(url).addEntry(receipt),
        url => me.apiAt(url).moveEntry(leaving.id, moveTo(me.id)),
        url => me.apiAt(url, me.id).moveEntry(coming.id, moveTo(me.bookId)),
        url => me.apiAt(url).changeProfile({reviewSharing: round % 2 === 0}),
      );
      expected.push([receipt.id, me.id], [coming.id, me.id]);
    }
  }

  // None is sent again, so a deadlock would fail its call.
  await Promise.all(calls.map((call, turn) => call(urls[turn % 2])));

  const entries = await people[0].entries();
  expect(entries.map(({id, authorId}) => [id, authorId]).sort()).toEqual(
    expected.sort(),
  );
  for (const {api, card} of people) {
    expect((await api.readPointSummary()).balance).toBe(DAY_AND_TIER);
    expect(await creditedTo(stack, card)).toBe(DAY_AND_TIER);
  }
});

test('two processes that come up after a long downtime make each occurrence once', async () => {
  const member = await newMember(stack);
  stack.clock.setToday('2019-12-31');
  await member.api.saveRecurring(randomUUID(), {
    kind: 'income',
    amountYen: 250_000,
    categoryId: member.category('salary', 'income'),
    storeName: null,
    memo: '給料',
    dayOfMonth: 25,
    startMonth: '2020-01',
    endMonth: '2021-12',
  });

  const found = await Promise.all(
    Array.from({length: AT_ONCE}, (_, turn) =>
      member.apiAt(urls[turn % 2]).search({q: '給料'}),
    ),
  );

  expect(found.map(({count}) => count)).toEqual(Array(AT_ONCE).fill(24));
});
