import {setTimeout as sleep} from 'node:timers/promises';
import {DataSource} from 'typeorm';
import {eventually} from '../../test/eventually';
import {jobsDone, runScheduled, sql, stackForTests} from '../../test/harness';
import {withoutDatabase} from '../../test/without-database';
import {queueNotice} from '../mail/notice.jobs';

const stack = stackForTests();

const notify = (to, manager = stack.server.get(DataSource).manager) =>
  queueNotice(manager, to, {kind: 'account_deleted'});

test('a job whose transaction rolls back never runs', async () => {
  const failing = stack.server.get(DataSource).transaction(async manager => {
    await notify('undone@example.com', manager);
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');
  await jobsDone(stack);
  expect(stack.mailbox.to('undone@example.com')).toEqual([]);
});

test('the queue carries on after losing the database with a job in hand', async () => {
  Object.assign(stack.mailbox, {mode: 'slow', slowMs: 1500});
  await notify('during@example.com');
  await eventually(() =>
    expect(stack.mailbox.to('during@example.com')).toHaveLength(1),
  );
  await withoutDatabase(stack, () => sleep(4000));

  stack.mailbox.setMode('up');
  await notify('after@example.com');
  await jobsDone(stack);
  expect(stack.mailbox.to('after@example.com')).toHaveLength(1);
});

test("a killed process's job is handed on, and a busy one's is not", async () => {
  await stack.server.get(DataSource).transaction(async manager => {
    for (const [pool, age] of [
      ['killed', '16 minutes'],
      ['busy', '1 minute'],
    ]) {
      await notify(`${pool}@example.com`, manager);
      await manager.query(
        `update graphile_worker._private_jobs set locked_by = $1, locked_at = now() - $2::interval
         where payload->>'to' = $1 || '@example.com'`,
        [pool, age],
      );
    }
  });
  await runScheduled(stack, 'release_abandoned_jobs');
  await eventually(async () =>
    expect(
      await sql(stack, 'select locked_by from graphile_worker.jobs'),
    ).toEqual([{locked_by: 'busy'}]),
  );
  expect(stack.mailbox.to('killed@example.com')).toHaveLength(1);
});
