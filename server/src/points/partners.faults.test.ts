import {newTestCard} from '@tsumoreshi/dev/src/partners/test-cards';
import {StuckJobsService} from '../platform/jobs/stuck-jobs.service';
import {eventually} from '../test/eventually';
import {
  creditedTo,
  jobsDone,
  runScheduled,
  sql,
  stackForTests,
} from '../test/harness';
import {newMember} from '../test/members';

const stack = stackForTests({PARTNER_TIMEOUT_MS: '3000'});
let me;
let operator;
beforeEach(async () => {
  me = await newMember(stack);
  operator = stack.server.get(StuckJobsService);
  await me.api.changeProfile({reviewSharing: true});
  stack.review.shares.length = 0;
});

function setPartners(mode) {
  stack.loyalty.setMode(mode);
  stack.review.setMode(mode);
}

async function registerWhile(mode) {
  setPartners(mode);
  const {entry, points} = await me.register({
    lines: [me.line('緑茶', 100, {barcode: '4901234567894'})],
  });
  expect(points.result).toBe('earned');
  await eventually(async () =>
    expect((await operator.listFailed()).map(job => job.name).sort()).toEqual([
      'credit_award',
      'share_product',
    ]),
  );
  return entry;
}

const deliveriesOf = entry =>
  sql(
    stack,
    `SELECT credited_at IS NOT NULL AS credited, status
     FROM point_awards JOIN review_shares USING (entry_id) WHERE entry_id = $1`,
    entry.id,
  );

async function expectDeliveredOnce(entry) {
  expect(await creditedTo(stack, me.card)).toBe(1);
  expect(stack.review.shares).toHaveLength(1);
  expect(await deliveriesOf(entry)).toEqual([{credited: true, status: 'sent'}]);
}

test.each(['down', 'slow', 'refusing', 'reply-lost'])(
  'with the partners %s a receipt still earns, and each gets its part once when they recover',
  async mode => {
    const entry = await registerWhile(mode);
    expect((await me.api.readPointSummary()).balance).toBe(1);
    expect(await deliveriesOf(entry)).toEqual([
      {credited: false, status: 'pending'},
    ]);

    setPartners('up');

    await expectDeliveredOnce(entry);
  },
);

test('an operator can list the jobs that gave up, and retry them', async () => {
  const entry = await registerWhile('reply-lost');
  const gaveUp = await eventually(async () => {
    // Skips the days of back-off, to each job's last attempt.
    await sql(
      stack,
      `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => now(), attempts => max_attempts - 1)
       FROM graphile_worker.jobs WHERE attempts < max_attempts - 1`,
    );
    const failed = await operator.listFailed();
    expect(failed).toMatchObject([{gaveUp: true}, {gaveUp: true}]);
    return failed;
  });

  setPartners('up');
  await operator.retry(gaveUp.map(job => job.id));

  await expectDeliveredOnce(entry);
});

test('a job that runs again after it succeeded does not call the programme', async () => {
  const {points} = await me.register();
  await jobsDone(stack);
  const {attempts} = stack.loyalty;

  await sql(stack, "SELECT graphile_worker.add_job('credit_award', $1)", {
    awardId: points.awards[0].id,
  });
  await jobsDone(stack);

  expect(stack.loyalty.attempts).toBe(attempts);
});

test.each([
  ['replaced', () => me.api.linkCard(newTestCard(), 'en')],
  ['gone with the account', () => me.api.deleteAccount()],
])(
  'a waiting award is paid to the card that earned it, though that is %s',
  async (_what, leave) => {
    await registerWhile('down');
    const postpone = () =>
      sql(
        stack,
        `SELECT FROM graphile_worker.reschedule_jobs(
        ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'credit_award'), run_at => now() + interval '1 hour')`,
      );
    await eventually(async () => expect(await postpone()).toHaveLength(1));
    setPartners('up');

    await leave();
    await operator.retry('all');

    expect(await creditedTo(stack, me.card)).toBe(1);
  },
);

test('an award shows whether it has reached the card, and the feed tells when it does', async () => {
  const read = async () => ({
    awards: (await me.api.listAwards()).awards,
    mark: (await me.api.readChanges()).pointsMark,
  });
  await registerWhile('refusing');
  const waiting = await read();
  expect(waiting.awards).toMatchObject([{credited: false}]);

  setPartners('up');
  await operator.retry('all');
  await jobsDone(stack);

  const paid = await read();
  expect(paid.awards).toMatchObject([{credited: true}]);
  expect(paid.mark).not.toBe(waiting.mark);
});

test('a review service that hangs delays no credit, notice or scheduled job', async () => {
  const SHARES = 12;
  Object.assign(stack.review, {mode: 'slow', attempts: 0});
  await me.register({
    lines: Array.from({length: SHARES}, () =>
      me.line('緑茶', 100, {barcode: '4901234567894'}),
    ),
  });
  await eventually(() => expect(stack.review.attempts).toBeGreaterThan(0));

  const other = await newMember(stack);
  await other.register();
  await runScheduled(stack, 'sweep_sessions');
  await eventually(async () =>
    expect(
      await sql(
        stack,
        'SELECT DISTINCT task_identifier FROM graphile_worker.jobs',
      ),
    ).toEqual([{task_identifier: 'share_product'}]),
  );

  expect(stack.review.attempts).toBeLessThan(SHARES);
});
