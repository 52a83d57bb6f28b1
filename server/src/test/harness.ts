import {sumOf} from '@tsumoreshi/core/money';
import {startStack} from '@tsumoreshi/dev/src/stack/start-stack';
import {DataSource} from 'typeorm';
import {JobCatalogue} from '../platform/jobs/job-catalogue.service';
import {eventually} from './eventually';

export const TODAY = '2027-03-10';

/** One server for the file. Each test starts on `TODAY`, with the partners up. */
export function stackForTests(settings = {}) {
  const stack = {};
  beforeAll(async () => {
    Object.assign(stack, await startStack({settings}));
  });
  beforeEach(() => {
    stack.clock.setToday(TODAY);
    stack.loyalty.setMode('up');
    stack.review.setMode('up');
  });
  afterAll(() => stack.stop());
  return stack;
}

export const sql = (stack, text, ...values) =>
  stack.server.get(DataSource).query(text, values);

export const refusalOf = call =>
  call.then(
    () => 'accepted',
    error => error.message,
  );

export const jobsDone = stack =>
  eventually(async () =>
    expect(
      await sql(
        stack,
        'SELECT task_identifier, last_error FROM graphile_worker.jobs',
      ),
    ).toEqual([]),
  );

/** Runs a scheduled job now. */
export async function runScheduled(stack, name) {
  const scheduled = stack.server
    .get(JobCatalogue)
    .lanes()
    .flatMap(lane => lane.parsedCronItems);
  expect(scheduled.map(item => item.task)).toContain(name);
  await sql(stack, 'SELECT graphile_worker.add_job($1)', name);
  await eventually(async () =>
    expect(
      await sql(
        stack,
        'SELECT last_error FROM graphile_worker.jobs WHERE task_identifier = $1',
        name,
      ),
    ).toEqual([]),
  );
}

/** Holds up every write to the table during `work`, which can wait until so many statements are stuck. */
export const holdingUp = (stack, table, work) =>
  stack.server.get(DataSource).transaction(async gate => {
    await gate.query(`LOCK ${table} IN SHARE MODE`);
    const untilStuck = count =>
      eventually(async () => {
        await gate.query('SELECT pg_stat_clear_snapshot()');
        const stuck = await gate.query(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        );
        expect(stuck.length).toBeGreaterThanOrEqual(count);
      });
    await work(untilStuck, gate);
  });

/** Makes a race certain: starts each call in turn while writes to the table are held up, then lets all go. */
export async function raceAt(stack, table, calls) {
  const started = [];
  await holdingUp(stack, table, async untilStuck => {
    for (const call of calls) {
      started.push(call());
      await untilStuck(started.length);
    }
  });
  return Promise.all(started);
}

export async function creditedTo(stack, card) {
  await jobsDone(stack);
  const reference = stack.loyalty.referenceOf(card);
  return sumOf(stack.loyalty.credits, credit =>
    credit.cardReference === reference ? credit.points : 0,
  );
}

/** Every stored row and queued job as text, apart from the counts of calls. */
export async function everyRow(stack) {
  const tables = await sql(
    stack,
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'",
  );
  const selects = [
    ...tables.map(({tablename}) => tablename),
    'graphile_worker.jobs',
  ].map(table => `select '${table} ' || t::text as row from ${table} t`);
  return (await sql(stack, selects.join(' union all ')))
    .map(({row}) => row)
    .sort();
}
