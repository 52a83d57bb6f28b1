import {newTestCard} from '@tsumoreshi/dev/src/partners/test-cards';
import {createServer} from '../../create-server';
import {call} from '../../test/call';
import {eventually} from '../../test/eventually';
import {jobsDone, stackForTests} from '../../test/harness';
import {StuckJobsService} from '../jobs/stuck-jobs.service';
import {readSettings} from '../settings/settings';

const FAULTS = ['down', 'slow', 'refusing', 'reply-lost'];

const stack = stackForTests({PARTNER_TIMEOUT_MS: '2000'});

const link = (token, cardNumber = newTestCard()) =>
  call(stack, 'POST /card/link', {token, body: {cardNumber}});

test.each(FAULTS)(
  'with the loyalty programme %s, the old card stays and the new one links later',
  async mode => {
    const {accessToken: token} = await stack.signIn();
    const {body: before} = await link(token);
    const card = newTestCard();

    stack.loyalty.setMode(mode);
    expect(await link(token, card)).toMatchObject({
      status: 503,
      body: {code: 'partner_unavailable'},
    });
    expect((await call(stack, 'GET /profile', {token})).body).toEqual(before);

    stack.loyalty.setMode('up');
    expect((await link(token, card)).body.cardNumberMasked).toContain(
      card.slice(-4),
    );
  },
);

test.each(FAULTS)(
  'with the mail server %s, the account still changes, and each notice later arrives once',
  async mode => {
    const email = `${mode}@example.com`;
    const {accessToken: token} = await stack.signIn(email);
    const jobs = stack.server.get(StuckJobsService);
    await jobsDone(stack);

    stack.mailbox.setMode(mode);
    expect((await link(token)).status).toBe(200);
    expect((await call(stack, 'DELETE /card/link', {token})).status).toBe(200);
    expect((await call(stack, 'DELETE /account', {token})).status).toBe(204);
    await eventually(async () =>
      expect(await jobs.listFailed()).toHaveLength(3),
    );

    stack.mailbox.setMode('up');
    await jobsDone(stack);
    const notices = stack.mailbox.to(email).slice(1);
    expect(notices.map(({subject}) => subject.split(' / ')[1]).sort()).toEqual([
      'Your account is deleted',
      'Your card is linked',
      'Your card is unlinked',
    ]);
  },
);

test.each([
  ['is down', () => ({OIDC_ISSUER: stack.review.url}), 'down'],
  ['is slow', () => ({OIDC_ISSUER: stack.review.url}), 'slow'],
  ['refuses our secret', () => ({OIDC_CLIENT_SECRET: 'stale'}), 'up'],
])(
  'when the sign-in service %s, the member is not blamed and sessions go on',
  async (_case, variables, mode) => {
    const session = await stack.signIn();
    stack.review.setMode(mode);
    const settings = readSettings({
      ...stack.environment,
      ROLE: 'api',
      ...variables(),
    });
    const server = await createServer({settings, clock: stack.clock});
    const post = (url, payload) =>
      server.inject({method: 'POST', url, payload});
    try {
      expect(
        (await post('/auth/session', await stack.authorise())).json().code,
      ).toBe('partner_unavailable');
      expect((await post('/auth/refresh', session)).statusCode).toBe(200);
    } finally {
      await server.close();
    }
  },
);
