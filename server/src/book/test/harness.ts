import {setTimeout as sleep} from 'node:timers/promises';
import {startStack} from '@tsumoreshi/dev/src/stack/start-stack';
import {DataSource} from 'typeorm';
import {JobCatalogue} from '../../jobs/job-catalogue.service';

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

export async function eventually(check, withinMs = 20_000) {
  const deadline = Date.now() + withinMs;
  while (Date.now() < deadline) {
    try {
      return await check();
    } catch {
      await sleep(25);
    }
  }
  return check();
}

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
  const {parsedCronItems} = stack.server.get(JobCatalogue).collect();
  expect(parsedCronItems.map(item => item.task)).toContain(name);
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

/** Makes a race certain: starts each call in turn while writes to the table are held up, then lets all go. */
export async function raceAt(stack, table, calls) {
  const started = [];
  await stack.server.get(DataSource).transaction(async gate => {
    await gate.query(`LOCK ${table} IN SHARE MODE`);
    for (const call of calls) {
      started.push(call());
      await eventually(async () => {
        await gate.query('SELECT pg_stat_clear_snapshot()');
        const waiting = await gate.query(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        );
        expect(waiting.length).toBeGreaterThanOrEqual(started.length);
      });
    }
  });
  return Promise.all(started);
}
