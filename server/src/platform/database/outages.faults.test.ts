import {otherServersOf} from '../../test/another-server';
import {call} from '../../test/call';
import {startDatabaseRelay} from '../../test/database-relay';
import {eventually} from '../../test/eventually';
import {creditedTo, holdingUp, sql, stackForTests} from '../../test/harness';
import {newMember} from '../../test/members';

const LEFT_OPEN = `select from pg_stat_activity
  where datname = current_database() and state = 'idle in transaction' and backend_xid is not null`;

const stack = stackForTests({ROLE: 'api'});
const startServer = otherServersOf(stack);
let relay;
beforeAll(async () => {
  relay = await startDatabaseRelay(stack.databaseUrl);
});
afterAll(() => relay.stop());

const behindRelay = variables =>
  startServer({
    DATABASE_URL: relay.url,
    DATABASE_POOL_SIZE: '1',
    DATABASE_TIMEOUT_MS: '1500',
    ...variables,
  });
const healthOf = async server => (await call(server, 'GET /health')).status;

test('a restart that ends a connection as it leaves the pool fails that request alone', async () => {
  const server = await behindRelay();

  await relay.whileShuttingDown(async () => {
    expect([await healthOf(server), await healthOf(server)]).toEqual([
      500, 500,
    ]);
  });

  expect(await healthOf(server)).toBe(200);
});

test('after its connections go silent, all in line for one lock, the server registers and credits again', async () => {
  const server = await behindRelay({ROLE: 'both', DATABASE_POOL_SIZE: '3'});
  const me = await newMember(stack);
  const receipt = await me.receipt();
  const register = () =>
    call(server, 'POST /entries', {token: me.accessToken, body: receipt});

  let cutOff;
  await holdingUp(stack, 'counted_days', async untilStuck => {
    cutOff = Promise.all([register(), register(), register()]);
    await untilStuck(3);
    relay.goSilent();
  });

  await eventually(
    async () => expect(await healthOf(server)).toBe(200),
    15_000,
  );
  expect((await cutOff).map(({status}) => status)).toEqual([500, 500, 500]);
  // Sooner than PostgreSQL would end the last of them by itself.
  await eventually(
    async () => expect(await sql(stack, LEFT_OPEN)).toEqual([]),
    1000,
  );
  expect((await register()).body.points.result).toBe('earned');
  expect(await creditedTo(stack, me.card)).toBe(1);
});

test('a statement that is merely long is not cut off', async () => {
  const server = await behindRelay();

  expect(await sql(server, 'select 1 as done from pg_sleep(3.5)')).toEqual([
    {done: 1},
  ]);
});
