import {errorSchema} from '@tsumoreshi/core/api/errors';
import {LIMITS} from '@tsumoreshi/core/limits';
import fc from 'fast-check';
import {
  fieldsOf,
  furnishedMember,
  OUTLINES,
  ROUTES,
  samplesFor,
  send,
  withField,
} from './test/every-route';
import {stackForTests, TODAY} from './test/harness';
import {watchWrites} from './test/watch-writes';

const NEVER_VALID = ['a\0b', 'あ'.repeat(2001)];
const NEVER_VALID_IN_JSON = ['\ud83d', 2 ** 31, -(2 ** 31) - 1, 1e308, [[[]]]];
const SUSPECT = [
  ...[
    undefined,
    null,
    true,
    {},
    [],
    '',
    ' ',
    0,
    -1,
    0.5,
    5e-324,
    32_768,
    LIMITS.entryYen,
  ],
  ...[
    '2027-02-30',
    '0000-01-01',
    '9999-12-31',
    '2027-13',
    '1970-01',
    '2099-12-31',
  ],
  ...[
    "'; --",
    '%_\\',
    '{"a",NULL}',
    '__proto__',
    '㍿'.repeat(100),
    '00000000-0000-0000-0000-000000000000',
  ],
  // Shaped like cursors.
  ...['2027-02-30_1_x', '2027-02-30:99999999999999999999:1', '9'.repeat(100)],
  ...fc.sample(fc.jsonValue({maxDepth: 2, stringUnit: 'binary'}), {
    seed: 1,
    numRuns: 8,
  }),
];

// With no jobs running, the database changes only when a request changes it.
const stack = stackForTests({ROLE: 'api'});

let own;
let takeWrites;
beforeAll(async () => {
  takeWrites = await watchWrites(stack);
});

/** One member for the tests of a `describe`. */
function withNewMember() {
  beforeAll(async () => {
    stack.clock.setToday(TODAY);
    own = await furnishedMember(stack);
    expect(await takeWrites()).toEqual(
      expect.arrayContaining(['members', 'entries', '_private_jobs']),
    );
  });
  afterAll(() => own.make('DELETE /account'));
}

/** Sends the route's sample with one field replaced. A refusal must have the one shape and write nothing. */
async function tryField(route, at, value) {
  const {status, body} = await send(
    stack,
    own.accessToken,
    route,
    withField(samplesFor(own)[route], at, value),
  );
  expect({at, value, fault: status >= 500}).toEqual({at, value, fault: false});
  if (status >= 400) {
    expect(errorSchema.parse(body).reason).not.toBe('');
    expect({at, value, written: await takeWrites()}).toEqual({
      at,
      value,
      written: [],
    });
  } else {
    // Keeps the sample valid, so that the next attempt gets as far as this one.
    own.version = body.version ?? own.version;
    if (body.entry) {
      await own.upload();
    }
    await takeWrites();
  }
  return {at, value, status, body};
}

const inputsOf = route =>
  fieldsOf(OUTLINES[route])
    .filter(({at}) => at[0] !== 'headers')
    .filter(({at}) => at.length > 1 || at[0] === 'body')
    .map(({at}) => [at.join('.'), at]);

// A test for each field, so that none comes near the time limit on a slow machine.
describe.each(ROUTES.filter(route => inputsOf(route).length > 0))(
  '%s',
  route => {
    withNewMember();

    test.each(inputsOf(route))(
      'takes any value in %s without a fault or a partial write',
      async (_field, at) => {
        const inBody = at[0] === 'body';
        for (const value of [
          ...NEVER_VALID,
          ...(inBody ? NEVER_VALID_IN_JSON : []),
        ]) {
          const reason = expect.stringContaining(
            inBody ? at.slice(1).join('.') : '',
          );
          expect(await tryField(route, at, value)).toMatchObject({
            at,
            value,
            status: 400,
            body: {reason},
          });
        }
        for (const value of SUSPECT) {
          await tryField(route, at, value);
        }
      },
    );
  },
);

const times = (count, [first]) => Array(count).fill(first);

describe('a value past its limit', () => {
  withNewMember();

  test.each([
    ['POST /entries', 'lines', LIMITS.linesPerEntry, times],
    ['POST /entries', 'totalYen', LIMITS.entryYen, Number],
    ['POST /entries', 'lines.0.quantity', LIMITS.quantity, Number],
    [
      'POST /entries',
      'lines.0.name',
      LIMITS.nameLength,
      count => '名'.repeat(count),
    ],
    ['POST /entries', 'memo', LIMITS.memoLength, count => '名'.repeat(count)],
    [
      'POST /categories',
      'name',
      LIMITS.categoryNameLength,
      count => '名'.repeat(count),
    ],
    ['POST /imports', 'categories', LIMITS.categories, times],
    ['PUT /budgets', 'amountYen', LIMITS.entryYen, Number],
  ])(
    '%s names the limit of %s, which is %d',
    async (route, field, limit, ofSize) => {
      const value = ofSize(limit + 1, samplesFor(own)[route].body[field]);
      const {body} = await tryField(
        route,
        ['body', ...field.split('.')],
        value,
      );
      expect(body.fields).toContainEqual({
        path: field,
        message: expect.stringContaining(String(limit)),
      });
    },
  );
});
