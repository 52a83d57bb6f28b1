import {randomBytes} from 'node:crypto';
import type {Language} from '@tsumoreshi/core/book/starter-categories';
import {parseCookie, stringifySetCookie} from 'cookie';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {pageLanguage} from './page';

// With this prefix, a browser takes the cookie from no other host, not even a sibling domain.
const COOKIE = '__Host-deletion';

const secret = z.string().min(32);
const visitSchema = z.object({
  language: pageLanguage,
  /** Appears in no address, unlike the state. */
  id: secret,
  state: secret,
  nonce: secret,
  codeVerifier: secret,
});

/** One browser's way through the deletion pages. */
type Visit = z.infer<typeof visitSchema>;

const newSecret = () => randomBytes(32).toString('base64url');

export function startVisit(reply: FastifyReply, language: Language): Visit {
  const visit = {
    language,
    id: newSecret(),
    state: newSecret(),
    nonce: newSecret(),
    codeVerifier: newSecret(),
  };
  reply.header(
    'set-cookie',
    stringifySetCookie({
      name: COOKIE,
      value: new URLSearchParams(visit).toString(),
      path: '/',
      secure: true,
      httpOnly: true,
      // Not strict, since the partner's page sends the member back.
      sameSite: 'lax',
      maxAge: 30 * 60,
    }),
  );
  return visit;
}

export function visitOf({headers}: FastifyRequest): Visit | undefined {
  const fields = new URLSearchParams(parseCookie(headers.cookie ?? '')[COOKIE]);
  return visitSchema.safeParse(Object.fromEntries(fields)).data;
}
