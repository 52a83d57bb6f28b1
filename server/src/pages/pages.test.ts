import {randomUUID} from 'node:crypto';
import {startStack} from '@tsumoreshi/dev/src/stack/start-stack';
import {
  formBrowser,
  passSignInPage,
} from '@tsumoreshi/dev/src/stack/walk-sign-in';
import {call} from '../test/call';
import {everyRow, stackForTests} from '../test/harness';

const stack = stackForTests({
  ROLE: 'api',
  OPERATOR_NAME: 'Midori <Retail> & Co',
  CONTACT_EMAIL: 'help@midori.example',
});

async function load(path, init = {}, {url} = stack) {
  const response = await fetch(url + path, {redirect: 'manual', ...init});
  const {status, headers} = response;
  return {status, headers, text: await response.text()};
}

async function startVisit() {
  const {headers} = await load('/delete-account/sign-in?language=en');
  return {
    cookie: headers.get('set-cookie').split(';')[0],
    partnerPage: headers.get('location'),
  };
}

/** Signs in at the partner's page, in a browser that holds the cookie. */
async function signIn(email, visit) {
  const {cookie, partnerPage} = visit ?? (await startVisit());
  const submit = formBrowser(partnerPage, [cookie]);
  await submit();
  const {html} = await passSignInPage(submit, stack.mailbox, email);
  return {cookie, html, token: /name="token" value="(.+?)"/.exec(html)?.[1]};
}

const confirm = ({cookie = '', token}) =>
  load('/delete-account/confirm', {
    method: 'POST',
    headers: {cookie},
    body: `token=${token}\r\n`,
  });

async function newMember() {
  const email = `${randomUUID()}@example.com`;
  const {accessToken: token} = await stack.signIn(email);
  const exists = async () =>
    (await call(stack, 'GET /profile', {token})).status === 200;
  return {email, token, exists};
}

test.each([
  ['?language=en', 'en', 'Privacy notice'],
  ['', 'ja', 'プライバシーポリシー'],
  ['?language=<b>', 'ja', 'プライバシーポリシー'],
])(
  '/privacy%s names the operator and all who receive data',
  async (query, language, title) => {
    const {text} = await load(`/privacy${query}`);
    for (const part of [
      `<html lang="${language}">`,
      `<h1>${title}</h1>`,
      'Midori &lt;Retail&gt; &amp; Co',
      'Midori Point',
      'Kaimono Review',
      'Bugsnag',
      'ML Kit',
    ]) {
      expect(text).toContain(part);
    }
    expect((await load(`/contact${query}`)).text).toContain(
      'mailto:help@midori.example',
    );
  },
);

test("an operator's own notice replaces ours, and with no other new setting members are asked to write to the sender", async () => {
  const other = await startStack({
    settings: {
      ROLE: 'api',
      PRIVACY_URL: 'https://midori.example/個人情報',
      OIDC_REDIRECT_URIS: '',
      CONTACT_EMAIL: '',
    },
  });
  try {
    const {headers} = await load('/privacy', {}, other);
    expect(headers.get('location')).toBe(
      encodeURI('https://midori.example/個人情報'),
    );
    for (const path of ['/contact', '/delete-account']) {
      expect((await load(path, {}, other)).text).toContain(
        '"mailto:no-reply@tsumoreshi.example"',
      );
    }
  } finally {
    await other.stop();
  }
});

test('an account is deleted only once its member has confirmed, which they can repeat', async () => {
  const member = await newMember();
  const asked = await signIn(member.email);
  expect(asked.html).toContain(member.email);
  expect(await member.exists()).toBe(true);
  expect((await call(stack, 'GET /profile', {token: asked.token})).status).toBe(
    401,
  );

  for (const {text} of await Promise.all([confirm(asked), confirm(asked)])) {
    expect(text).toContain('Your account has been deleted');
  }
  expect(await member.exists()).toBe(false);
});

test('someone with no account is told so, and gets none', async () => {
  const before = await everyRow(stack);
  const {html, token} = await signIn(`${randomUUID()}@example.com`);
  expect(html).toContain('There is nothing to delete');
  expect(token).toBeUndefined();
  expect(await everyRow(stack)).toEqual(before);
});

test('a confirmation needs both the token and the browser that it was given to', async () => {
  const member = await newMember();
  const {cookie, token} = await signIn(member.email);
  for (const forged of [
    {token},
    {token, cookie: (await startVisit()).cookie},
    {cookie, token: ''},
    {cookie, token: member.token},
  ]) {
    expect((await confirm(forged)).status).toBe(400);
  }
  expect(await member.exists()).toBe(true);
});

test('a sign-in that another browser began, or that was cancelled, leads to no question', async () => {
  const {email} = await newMember();
  const {cookie} = await startVisit();
  const {html} = await signIn(email, {...(await startVisit()), cookie});
  const cancelled = await load('/delete-account/confirm?error=access_denied', {
    headers: {cookie},
  });
  for (const page of [html, cancelled.text]) {
    expect(page).toContain('Please sign in again');
  }
  expect(cancelled.headers.get('content-security-policy')).toContain(
    "frame-ancestors 'self'",
  );
});
