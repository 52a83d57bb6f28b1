import {BOOK_HEADER} from '@tsumoreshi/core/api/books';
import {
  BOOK_ROUTES,
  furnishedMember,
  samplesFor,
  send,
} from '../../test/every-route';
import {everyRow, holdingUp, sql, stackForTests} from '../../test/harness';

// With no jobs running, the database changes only when a request changes it.
const stack = stackForTests({ROLE: 'api'});

const SET_HAS_LEFT = 'UPDATE people SET has_left = $2 WHERE member_id = $1';

let founder;
let guest;
beforeEach(async () => {
  founder = await furnishedMember(stack);
  // Every id that they try is of something that they made there themselves.
  guest = await furnishedMember(stack, {host: founder, inHousehold: true});
});

async function attempt(route, {accessToken} = guest) {
  const sample = samplesFor(guest)[route];
  const {status, body} = await send(stack, accessToken, route, {
    ...sample,
    ...(sample.body?.toBookId && {
      body: {...sample.body, toBookId: guest.profile.id},
    }),
    headers: {[BOOK_HEADER]: founder.householdId},
  });
  return [route, status, body.code];
}

test.each([
  ['a stranger', () => furnishedMember(stack)],
  [
    'someone who left',
    () => guest.make('POST /household/leave').then(() => guest),
  ],
  [
    'someone who was removed',
    () =>
      founder
        .make('POST /household/people/{id}/remove', {path: guest.profile})
        .then(() => guest),
  ],
])(
  "every route about a household's book refuses %s",
  async (_who, intruderOf) => {
    const intruder = await intruderOf();
    const before = await everyRow(stack);
    for (const route of BOOK_ROUTES) {
      expect(await attempt(route, intruder)).toEqual([
        route,
        404,
        'book_not_found',
      ]);
    }
    expect(await everyRow(stack)).toEqual(before);
  },
);

test("every route about a household's book refuses someone who is removed while it is in flight", async () => {
  // Their upload is stored, but nobody is told its key and the sweep takes it.
  const rowsOfBooks = async () =>
    (await everyRow(stack)).filter(row => !/^photos .*,f,/.test(row));
  const before = await rowsOfBooks();
  for (const route of BOOK_ROUTES) {
    let answer;
    // The request is let in, and then waits at the first of the book's tables that it needs.
    await holdingUp(stack, 'books', async (untilStuck, gate) => {
      await gate.query(
        `LOCK books, book_revisions, budgets, categories, corrections, entries, imported_rows, imports,
          invitations, photos, recurring_rules`,
      );
      answer = attempt(route);
      await untilStuck(1);
      await gate.query(SET_HAS_LEFT, [guest.profile.id, true]);
    });
    expect(await answer).toEqual([route, 404, 'book_not_found']);
    await sql(stack, SET_HAS_LEFT, guest.profile.id, false);
  }
  expect(await rowsOfBooks()).toEqual(before);
});
