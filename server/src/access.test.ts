import {randomUUID} from 'node:crypto';
import {BOOK_HEADER} from '@tsumoreshi/core/api/books';
import {decodeJwt, SignJWT, UnsecuredJWT} from 'jose';
import {call} from './test/call';
import {
  BOOK_ROUTES,
  fieldsOf,
  furnishedMember,
  ROUTES,
  samplesFor,
  send,
  withField,
} from './test/every-route';
import {everyRow, stackForTests} from './test/harness';

const PUBLIC = [
  'GET /health',
  'GET /health/ping',
  'GET /partners',
  'POST /auth/deleted-accounts',
  'POST /auth/refresh',
  'POST /auth/session',
  'POST /auth/sign-out',
];
const CLOSED = ROUTES.filter(route => !PUBLIC.includes(route));

// With no jobs running, the database changes only when a request changes it.
const stack = stackForTests({ROLE: 'api'});

test('the sample requests cover the OpenAPI document, and only the expected routes are public', async () => {
  const {paths} = (await call(stack, 'GET /openapi.json')).body;
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      route: `${method.toUpperCase()} ${path}`,
    })),
  );
  const routesOf = some => some.map(({route}) => route).sort();
  expect(routesOf(operations)).toEqual(ROUTES.toSorted());
  expect(
    routesOf(operations.filter(({security}) => security?.length === 0)),
  ).toEqual(PUBLIC);

  const own = await furnishedMember(stack);
  for (const {route, parameters, requestBody} of operations) {
    const {path, query, body} = samplesFor(own)[route];
    const names = parameters
      .filter(each => each.in !== 'header')
      .map(({name}) => name);
    expect([route, names.sort(), Boolean(requestBody)]).toEqual([
      route,
      Object.keys({...path, ...query}).sort(),
      Boolean(body),
    ]);
  }
  await own.makeEveryCall();
});

const resigned = (
  {accessToken},
  claims,
  secret = stack.environment.TOKEN_SECRET,
) =>
  new SignJWT({...decodeJwt(accessToken), ...claims})
    .setProtectedHeader({alg: 'HS256', typ: 'at+jwt'})
    .sign(Buffer.from(secret));

test('a token signed again with nothing changed is accepted', async () => {
  const token = await resigned(await stack.signIn(), {});
  expect((await call(stack, 'GET /profile', {token})).status).toBe(200);
});

test.each([
  ['no token', () => undefined],
  ['a token signed with another key', own => resigned(own, {}, 'x'.repeat(43))],
  [
    'an unsigned token',
    own => new UnsecuredJWT(decodeJwt(own.accessToken)).encode(),
  ],
  [
    'an expired token',
    own => resigned(own, {exp: Math.floor(Date.now() / 1000) - 1}),
  ],
  [
    'the token of an ended session',
    own => own.make('POST /auth/sign-out').then(() => own.accessToken),
  ],
  [
    'the token of a deleted account',
    own => own.make('DELETE /account').then(() => own.accessToken),
  ],
])('every closed route refuses %s', async (_case, tokenOf) => {
  const own = await furnishedMember(stack);
  const token = await tokenOf(own);
  const before = await everyRow(stack);
  for (const route of CLOSED) {
    const {status, body} = await send(
      stack,
      token,
      route,
      samplesFor(own)[route],
    );
    expect([route, status, body.code]).toEqual([route, 401, 'unauthorised']);
  }
  expect(await everyRow(stack)).toEqual(before);
});

test.each([
  ['a stranger', false],
  ['a partner, from their household', true],
])(
  "another member's ids, sent in any field of any route by %s, read nothing and change nothing of theirs",
  async (_who, inHousehold) => {
    const other = await furnishedMember(stack);
    const theirRows = (await everyRow(stack)).filter(
      row => !inHousehold || !row.includes(other.householdId),
    );
    const own = await furnishedMember(
      stack,
      inHousehold ? {host: other, inHousehold} : {},
    );
    const [award] = (await other.make('GET /points/awards')).awards;
    const {cardNumberMasked, authUserId} = await other.make('GET /profile');
    // Their word is in their e-mail address and in all that their book holds.
    const secrets = [other.word, authUserId, award.id, cardNumberMasked].filter(
      secret => !secret.endsWith(own.cardNumber.slice(-4)),
    );
    // A phone may choose any id for its own lines and tombstones, but can never hold one of these.
    const unreachable = [
      other.categoryId,
      other.photoKey,
      other.budgetId,
      other.importId,
      other.recurringId,
    ];
    const theirIds = [...unreachable, other.entryId, other.lineId];
    const counterpartOf = id =>
      other[Object.keys(own).find(key => own[key] === id)];

    for (const route of CLOSED) {
      const sample = () => samplesFor(own)[route];
      const idFields = fieldsOf(sample()).filter(
        ({value}) => typeof value === 'string' && /^[\da-f-]{36}$/.test(value),
      );
      const attempt = async request => {
        const {status, body} = await send(stack, own.accessToken, route, {
          headers: own.headers,
          ...request,
        });
        expect([route, status < 500]).toEqual([route, true]);
        expect([
          route,
          secrets.filter(secret => JSON.stringify(body).includes(secret)),
        ]).toEqual([route, []]);
        own.version = body.version ?? own.version;
        if (body.entry) {
          await own.upload();
        }
        return status;
      };

      for (const {at, value} of idFields.filter(
        field => ![undefined, field.value].includes(counterpartOf(field.value)),
      )) {
        const before = await everyRow(stack);
        const status = await attempt(
          withField(sample(), at, counterpartOf(value)),
        );
        const written = (await everyRow(stack)).filter(
          row => !before.includes(row),
        );
        expect([route, route.startsWith('GET') && status !== 404]).toEqual([
          route,
          false,
        ]);
        expect(
          written.filter(row => unreachable.some(id => row.includes(id))),
        ).toEqual([]);
      }
      for (const {at} of idFields.filter(
        field => !counterpartOf(field.value),
      )) {
        for (const id of theirIds) {
          await attempt(withField(sample(), at, id));
        }
      }
      await attempt(
        route.startsWith('GET') ? samplesFor(other)[route] : sample(),
      );

      const rows = await everyRow(stack);
      expect([route, theirRows.filter(row => !rows.includes(row))]).toEqual([
        route,
        [],
      ]);
    }
  },
);

test("every route about a book refuses even a partner's own as it does one that is not there", async () => {
  const other = await furnishedMember(stack);
  const {accessToken} = await furnishedMember(stack, {host: other});
  const before = await everyRow(stack);
  for (const route of BOOK_ROUTES) {
    for (const bookId of [other.profile.id, randomUUID(), 'mine', '']) {
      const {status, body} = await send(stack, accessToken, route, {
        ...samplesFor(other)[route],
        headers: {[BOOK_HEADER]: bookId},
      });
      expect([route, status, body.code]).toEqual([
        route,
        404,
        'book_not_found',
      ]);
    }
  }
  expect(await everyRow(stack)).toEqual(before);
});
