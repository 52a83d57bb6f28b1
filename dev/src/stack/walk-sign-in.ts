import {createHash, randomBytes, randomUUID} from 'node:crypto';
import {
  partnersSchema,
  sessionSchema,
  type Session,
  type SignIn,
} from '@tsumoreshi/core/api/auth';
import {PHONE_REDIRECT_URI} from '@tsumoreshi/server/src/platform/settings/settings';
import type {Mailbox} from '../partners/mailbox';

async function jsonFrom(url: string, init?: RequestInit): Promise<unknown> {
  const response = await fetch(url, init);
  if (!response.ok) {
    throw new Error(
      `${url} answered ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

/** Enough of a browser for the partner's forms: it keeps cookies and follows redirects until one leaves the web. */
export function formBrowser(start: string, held: string[] = []) {
  const cookies = new Map<string, string>();
  const keep = (cookie: string) =>
    cookies.set(cookie.replace(/[=].*/, ''), cookie.replace(/;.*/, ''));
  held.forEach(keep);
  let url = new URL(start);
  return async function load(
    form?: Record<string, string>,
  ): Promise<{url: URL; html: string}> {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: {
        cookie: [...cookies.values()].join('; '),
        'accept-language': 'en',
      },
      redirect: 'manual',
    });
    response.headers.getSetCookie().forEach(keep);
    const html = await response.text();
    const next = response.headers.get('location');
    url = new URL(next ?? url, url);
    return next && url.protocol === 'http:' ? load() : {url, html};
  };
}

/** Opens the partner's sign-in page as the phone would. `submit` posts its form. */
export async function openSignInPage(serverUrl: string) {
  const {signIn: partner} = partnersSchema.parse(
    await jsonFrom(`${serverUrl}/partners`),
  );
  const proof = {
    codeVerifier: randomBytes(32).toString('base64url'),
    nonce: randomUUID(),
    redirectUri: PHONE_REDIRECT_URI,
  };
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: partner.clientId,
    scope: partner.scopes.join(' '),
    redirect_uri: proof.redirectUri,
    code_challenge: createHash('sha256')
      .update(proof.codeVerifier)
      .digest('base64url'),
    code_challenge_method: 'S256',
    nonce: proof.nonce,
  });
  const submit = formBrowser(`${partner.authorizationEndpoint}?${query}`);
  await submit();
  return {proof, submit};
}

/** Types the address and then the code that is mailed to it. Gives where the partner sent the browser. */
export async function passSignInPage(
  submit: ReturnType<typeof formBrowser>,
  mailbox: Mailbox,
  email: string,
) {
  await submit({email});
  const mail = mailbox
    .to(email.toLowerCase())
    .findLast(({subject}) => subject.includes('sign-in code'));
  return submit({code: mail?.text.match(/\d{6}/)?.[0] ?? ''});
}

/** Goes through the partner's page and its mailed code, and gives the body for POST /auth/session. */
export async function walkSignIn(
  serverUrl: string,
  mailbox: Mailbox,
  email: string,
): Promise<SignIn> {
  const {proof, submit} = await openSignInPage(serverUrl);
  const {url} = await passSignInPage(submit, mailbox, email);
  const code = url.searchParams.get('code');
  if (!code) {
    throw new Error(
      `The partner did not sign ${email} in. The mailbox is ${mailbox.mode}.`,
    );
  }
  return {...proof, code};
}

export const openSession = async (
  serverUrl: string,
  signIn: SignIn,
): Promise<Session> =>
  sessionSchema.parse(
    await jsonFrom(`${serverUrl}/auth/session`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(signIn),
    }),
  );
