import {createServer} from 'node:http';
import {listen} from '@tsumoreshi/dev/src/partners/listen';
import {otherServersOf} from '../../test/another-server';
import {call} from '../../test/call';
import {jobsDone, stackForTests} from '../../test/harness';
import {newMember} from '../../test/members';
import {withoutDatabase} from '../../test/without-database';

const stack = stackForTests({ROLE: 'api'});
const startServer = otherServersOf(stack);

async function measuredServer(variables) {
  const free = await listen(createServer(), {host: '127.0.0.1'});
  await free.stop();
  const server = await startServer({
    METRICS_PORT: new URL(free.url).port,
    ...variables,
  });
  return {
    ...server,
    scrape: async () => (await call(free, 'GET /metrics')).body,
  };
}

test('requests, the pool, jobs and points are measured off the public port, with nothing personal', async () => {
  const server = await measuredServer();
  const me = await newMember(stack);
  const token = me.accessToken;
  const {entry} = await me.apiAt(server.url).addEntry(await me.receipt());
  await call(server, `GET /entries/${entry.id}`, {token});
  await call(server, 'GET /private-word?q=private-word', {token});

  const waiting = await server.scrape();
  expect(waiting.split('\n')).toEqual(
    expect.arrayContaining([
      'tsumoreshi_request_duration_seconds_count{method="GET",route="/entries/:id",status="200"} 1',
      expect.stringMatching(/^tsumoreshi_pool_connections{state="idle"} \d/),
      'tsumoreshi_pool_waiting 0',
      'tsumoreshi_jobs_backlog{task="credit_award"} 1',
      expect.stringMatching(
        /^tsumoreshi_jobs_backlog_age_seconds{task="credit_award"} \d+\.\d/,
      ),
      'tsumoreshi_jobs_given_up{task="credit_award"} 0',
      'tsumoreshi_points_uncredited 1',
    ]),
  );
  for (const personal of [me.id, me.card, entry.id, 'private-word']) {
    expect(waiting).not.toContain(personal);
  }
  expect((await call(server, 'GET /metrics', {token})).status).toBe(404);

  const worker = await measuredServer({ROLE: 'jobs'});
  await jobsDone(stack);
  expect((await worker.scrape()).split('\n')).toEqual(
    expect.arrayContaining([
      'tsumoreshi_jobs_backlog{task="credit_award"} 0',
      'tsumoreshi_points_uncredited 0',
      'tsumoreshi_points_credited_total 1',
    ]),
  );
});

test('without the database, what it would have told is left out and the rest is served', async () => {
  const server = await measuredServer();
  await server.scrape();

  const metrics = await withoutDatabase(stack, server.scrape);

  expect(metrics).toMatch(/^tsumoreshi_pool_waiting /m);
  expect(metrics).not.toMatch(/^tsumoreshi_(jobs_|points_uncredited)/m);
});
