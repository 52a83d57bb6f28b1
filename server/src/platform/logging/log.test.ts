import {startStack} from '@tsumoreshi/dev/src/stack/start-stack';
import {call} from '../../test/call';
import {eventually} from '../../test/eventually';
import {
  BARCODE,
  furnishedMember,
  ROUTES,
  samplesFor,
  send,
} from '../../test/every-route';
import {sql} from '../../test/harness';

let stack;
let log = '';
beforeAll(async () => {
  stack = await startStack({logStream: {write: line => (log += line)}});
});
afterAll(() => stack.stop());

const entries = () =>
  log
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

const leaksOf = own =>
  [
    own.word,
    own.accessToken,
    own.refreshToken,
    own.cardNumber,
    own.displayName,
    own.issuedCode,
    own.signIn.code,
    own.signIn.codeVerifier,
    own.profile.id,
    own.entryId,
    own.photoKey,
    BARCODE,
    stack.loyalty.apiKey,
  ].filter(secret => log.includes(secret));

test('every route is logged by its pattern, with nothing private', async () => {
  const own = await furnishedMember(stack);
  await call(stack, `GET /${own.word}?q=${own.word}`);
  await call(stack, 'POST /card/link', {
    token: own.accessToken,
    body: Buffer.from(`{"cardNumber":${own.cardNumber}x}`),
  });
  await own.makeEveryCall();
  expect(
    entries().map(
      ({method, route}) => `${method} ${route?.replace(/:(\w+)/, '{$1}')}`,
    ),
  ).toEqual(expect.arrayContaining(ROUTES));
  expect(leaksOf(own)).toEqual([]);
});

test('a database error that quotes a purchase is logged without it, under the request id', async () => {
  const own = await furnishedMember(stack);
  // PostgreSQL's message for a failed cast holds the value.
  await sql(
    stack,
    'alter table line_items add constraint broken check (name::int > 0) not valid',
  );
  const {body} = await send(
    stack,
    own.accessToken,
    'POST /entries',
    samplesFor(own)['POST /entries'],
  );
  await sql(stack, 'alter table line_items drop constraint broken');

  expect(body.code).toBe('server_fault');
  const {error} = entries().find(({requestId}) => requestId === body.requestId);
  expect(error.what).toContain('code=22P02');
  expect(error.where).not.toEqual([]);
  expect(leaksOf(own)).toEqual([]);
});

test('failing partners and jobs are logged without what was being sent', async () => {
  const own = await furnishedMember(stack);
  for (const partner of [stack.loyalty, stack.review, stack.mailbox]) {
    partner.setMode('down');
  }
  await own.make('POST /entries');
  await own.make('DELETE /card/link');
  await send(
    stack,
    own.accessToken,
    'POST /card/link',
    samplesFor(own)['POST /card/link'],
  );

  await eventually(() => {
    expect(log).toContain('The loyalty programme could not be reached');
    expect(log).toContain('The review service could not be reached');
    expect(log).toContain('"job":"send_notice"');
  });
  expect(leaksOf(own)).toEqual([]);
});
