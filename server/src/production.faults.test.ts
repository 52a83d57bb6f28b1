import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, symlink, writeFile} from 'node:fs/promises';
import {request} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';
import {startBucket} from '@tsumoreshi/dev/src/buckets/start-bucket';
import {newTestCard} from '@tsumoreshi/dev/src/partners/test-cards';
import {call} from './test/call';
import {eventually} from './test/eventually';
import {everyRow, jobsDone, sql, stackForTests, TODAY} from './test/harness';
import {newFounder, newMember} from './test/members';

const ROOT = join(__dirname, '../..');

// This server runs no jobs, so those that get done are done by the built one.
const stack = stackForTests({ROLE: 'api'});
const servers = [];
let release;

const node = (args, options) =>
  new Promise(resolve =>
    execFile(process.execPath, args, options, (error, stdout, stderr) =>
      resolve({code: error?.code ?? 0, stdout, stderr}),
    ),
  );

const withVariables = variables => ({
  cwd: release,
  env: {...process.env, INIT_CWD: release, ...stack.environment, ...variables},
});
const operate = (...args) =>
  node(['dist/operate.js', ...args], withVariables());

async function serve(variables) {
  const child = spawn(
    process.execPath,
    ['dist/main.js'],
    withVariables({LOG_LEVEL: 'info', ...variables}),
  );
  const exited = once(child, 'exit');
  const stop = () => {
    child.kill('SIGTERM');
    return exited;
  };
  servers.push({stop});
  const [line] = await once(createInterface(child.stdout), 'line');
  return {url: JSON.parse(line).url, stop};
}

beforeAll(async () => {
  release = await mkdtemp(join(tmpdir(), 'tsumoreshi-release-'));
  await symlink(join(ROOT, 'node_modules'), join(release, 'node_modules'));
  const built = await node(
    ['-r', '@swc-node/register', 'build.ts', join(release, 'dist')],
    {cwd: join(ROOT, 'server')},
  );
  expect(built).toMatchObject({code: 0});
});
afterEach(() => Promise.all(servers.splice(0).map(({stop}) => stop())));
afterAll(() => rm(release, {recursive: true}));

test.each([
  [{TOKEN_SECRET: ''}, 'TOKEN_SECRET: Must be set'],
  [{MEDIA_DIRECTORY: 'not-mounted'}, 'MEDIA_DIRECTORY must be an existing'],
])('with %j the server exits and says why', async (variables, cause) => {
  expect(await node(['dist/main.js'], withVariables(variables))).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(cause),
  });
});

test('a long answer is compressed for a phone that accepts it', async () => {
  const server = await serve({ROLE: 'api'});
  const {accessToken: token} = await stack.signIn();
  const get = (path, encoding) =>
    call(server, `GET ${path}`, {
      token,
      headers: {'accept-encoding': encoding},
    });

  const replies = [
    await get('/changes', 'gzip'),
    await get('/changes', 'identity'),
  ];
  expect(
    replies.map(({status, headers}) => [
      status,
      headers.get('content-encoding'),
    ]),
  ).toEqual([
    [200, 'gzip'],
    [200, null],
  ]);
  expect(replies[0].body).toEqual(replies[1].body);
});

test('on SIGTERM the request and the job in hand are finished', async () => {
  const server = await serve({ROLE: 'both'});
  const {accessToken: token} = await stack.signIn('leaving@example.com');
  const body = {cardNumber: newTestCard()};
  const link = () => call(server, 'POST /card/link', {token, body});

  Object.assign(stack.mailbox, {mode: 'slow', slowMs: 1500});
  await link();
  await eventually(() =>
    expect(stack.mailbox.to('leaving@example.com')).toHaveLength(2),
  );
  Object.assign(stack.loyalty, {mode: 'slow', slowMs: 3000, attempts: 0});
  const inFlight = link();
  await eventually(() => expect(stack.loyalty.attempts).toBe(1));

  expect(await server.stop()).toEqual([0, null]);
  stack.mailbox.setMode('up');
  expect((await inFlight).status).toBe(200);
  expect(
    await sql(
      stack,
      "select from graphile_worker.jobs where task_identifier = 'send_notice'",
    ),
  ).toEqual([]);
});

test('an operator lists a job that gave up and retries it, in a process that serves only health', async () => {
  const {accessToken: token} = await stack.signIn('retried@example.com');
  await call(stack, 'DELETE /account', {token});
  const [{id}] = await sql(
    stack,
    "select id from graphile_worker.jobs where task_identifier = 'send_notice'",
  );
  await sql(
    stack,
    'select graphile_worker.reschedule_jobs($1, max_attempts => 1)',
    [id],
  );
  stack.mailbox.setMode('refusing');

  const worker = await serve({ROLE: 'jobs'});
  expect((await call(worker, 'GET /health')).status).toBe(200);
  expect((await call(worker, 'GET /partners')).status).toBe(500);
  await eventually(async () =>
    expect((await operate('failed-jobs')).stdout).toMatch(
      new RegExp(`^${id}\tsend_notice\t.*gave up.*554`),
    ),
  );

  stack.mailbox.setMode('up');
  expect(await operate('retry-jobs', 'nonsense')).toMatchObject({
    code: 1,
    stdout: 'Queued again: 0\n',
  });
  expect(await operate('retry-jobs', id)).toMatchObject({
    code: 0,
    stdout: 'Queued again: 1\n',
  });
  await jobsDone(stack);
  expect(stack.mailbox.to('retried@example.com')).toHaveLength(2);
});

test('an operator migrates, loads products, and is told of each row left out', async () => {
  expect(await operate('migrate')).toMatchObject({
    code: 0,
    stdout: 'The database is up to date.\n',
  });
  await writeFile(
    join(release, 'a.csv'),
    'JAN,商品名\n4901234567894,牛乳\n49123456,ガム',
  );
  await writeFile(
    join(release, 'b.csv'),
    'JAN,商品名\n4901234567894,低脂肪乳\n49123456,ガム\n4.9E+12,パン',
  );

  expect(await operate('load-products', 'a.csv', 'b.csv')).toEqual({
    code: 1,
    stdout:
      'a.csv: 2 added or renamed, 0 unchanged, 0 skipped\nb.csv: 1 added or renamed, 1 unchanged, 1 skipped\n',
    stderr: expect.stringContaining('b.csv, row 4: A spreadsheet has rounded'),
  });
  expect(
    await sql(stack, 'select name from products order by barcode'),
  ).toEqual([{name: '低脂肪乳'}, {name: 'ガム'}]);
});

test('on SIGTERM a stalled upload is not waited for beyond the time-out', async () => {
  const server = await serve({ROLE: 'api', SHUTDOWN_TIMEOUT_MS: '1000'});
  const {accessToken} = await stack.signIn();
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': 100_000,
      expect: '100-continue',
    },
  });
  const cutOff = once(upload, 'error');
  await once(upload, 'continue');
  upload.write('--b\r\n');

  const exit = await Promise.race([
    server.stop(),
    sleep(15_000, 'running', {ref: false}),
  ]);
  upload.destroy();
  await cutOff;
  expect(exit).toEqual([0, null]);
});

test("an operator looks a member's points up, and deletes the account only on confirming", async () => {
  const me = await newFounder(stack);
  const {points} = await me.register();
  const [{email}] = await sql(
    stack,
    'select email from members where id = $1',
    me.id,
  );

  const {stdout} = await operate(
    'member-points',
    me.card.replace(/\d{4}\B/g, '$&-'),
  );
  expect(stdout).toContain(`Member\t${me.id}\n`);
  expect(stdout).toMatch(
    new RegExp(
      `Not yet credited\t1\n${TODAY}\tday\t1\tnot credited\t.+\t${points.awards[0].id}\n`,
    ),
  );
  expect(await operate('member-points', 'nobody@example.com')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No member'),
  });

  expect(await operate('delete-account', email.toUpperCase())).toMatchObject({
    code: 1,
    stdout: expect.stringContaining(me.id),
  });
  expect(await me.entries()).toHaveLength(1);
  expect(await operate('delete-account', me.id, '--confirm')).toMatchObject({
    code: 0,
  });
  expect((await everyRow(stack)).join()).not.toMatch(
    new RegExp(`${me.id}|${me.bookId}`),
  );
});

test('an operator moves the photos to a bucket, and is told of a wrong key', async () => {
  await (await newMember(stack)).receipt();
  const {variables, stop} = await startBucket();
  servers.push({stop});
  const move = changes =>
    node(
      ['dist/operate.js', 'move-photos'],
      withVariables({...variables, ...changes}),
    );

  expect(await move({S3_ACCESS_KEY_ID: 'wrong'})).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('status 403'),
  });
  expect(await move()).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/^Moved: [1-9]/),
  });
});
