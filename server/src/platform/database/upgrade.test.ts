import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {createHttpBackend} from '@tsumoreshi/app/src/services/http-backend.service';
import {searchEntries} from '@tsumoreshi/core/search/search-entries';
import {pictureFile} from '@tsumoreshi/dev/src/memory-device/memory-files';
import {DataSource} from 'typeorm';
import {TokensService} from '../../members/tokens.service';
import {otherServersOf} from '../../test/another-server';
import {eventually} from '../../test/eventually';
import {refusalOf, sql, stackForTests} from '../../test/harness';
import {editOf} from '../../test/members';
import {migrate} from './migrate';
import {migrations} from './migrations';
import released from './test/release-1.0.0.json';

const RELEASED_MIGRATIONS = 3;
const ALL_YEARS = {from: '2000-01-01', to: '2099-12-31'};

const {answers} = released;
const receipt = answers.entries.find(({source}) => source === 'receipt');
const stack = stackForTests({ROLE: 'api'});
const startServer = otherServersOf(stack);
let api;

beforeAll(async () => {
  const database = stack.server.get(DataSource);
  for (let left = migrations.length; left > RELEASED_MIGRATIONS; left--) {
    await database.undoLastMigration();
  }
  await database.query(
    readFileSync(join(__dirname, 'test/release-1.0.0.sql'), 'utf8'),
  );
  await migrate(stack.databaseUrl);

  const [session] = await sql(
    stack,
    'SELECT id AS "sessionId", member_id AS "memberId", generation FROM sessions',
  );
  const token = async () =>
    stack.server.get(TokensService).access.sign(session);
  api = createHttpBackend({baseUrl: stack.url}).forMember({
    current: token,
    renew: token,
  });
});

test('the session of release 1.0.0 reads all that it read then', async () => {
  const stamped = (records, more) =>
    records.map(record => ({...record, revision: 1, ...more}));
  expect({
    profile: await api.readProfile(),
    categories: await api.listCategories(),
    budgets: await api.listBudgets(),
    recurring: await api.listRecurring(),
    imports: await api.listImports(),
    corrections: await api.listCorrections(),
    entries: (await api.listEntries(ALL_YEARS)).entries,
    awards: await api.listAwards(),
  }).toEqual({
    ...answers,
    awards: {
      ...answers.awards,
      awards: answers.awards.awards.map(award => ({...award, credited: false})),
    },
    categories: stamped(answers.categories),
    budgets: stamped(answers.budgets, {month: '1970-01', once: false}),
    recurring: stamped(answers.recurring, {
      payment: null,
      onHoliday: 'keep',
      madeMonths: ['2027-02', '2027-03'],
    }),
    imports: stamped(answers.imports, {fileKey: null}),
    entries: stamped(answers.entries, {
      payment: null,
      counting: 'ordinary',
      statement: null,
    }).map(entry => ({
      ...entry,
      ...(entry.receiptImageKey && {imageHash: expect.any(String)}),
    })),
  });
  expect((await api.search({q: '牛乳'})).expenseYen).toBe(198);
  expect(await api.findKnownRows(['row-1', 'row-2'])).toEqual({
    rowKeys: ['row-1'],
    entries: [],
  });
  expect(
    await sql(stack, 'SELECT member_id, status FROM review_shares'),
  ).toEqual([{member_id: answers.profile.id, status: 'pending'}]);
  expect(await sql(stack, 'SELECT DISTINCT member_id FROM photos')).toEqual([
    {member_id: answers.profile.id},
  ]);
});

test('search finds its entries by category', async () => {
  const {entries} = await api.listEntries(ALL_YEARS);
  for (const {id: categoryId} of answers.categories) {
    expect(await api.search({categoryId})).toMatchObject(
      searchEntries(entries, {categoryId}, answers.categories),
    );
  }
});

test('what its phones send again is answered, and applied no second time', async () => {
  const [rule] = answers.recurring;
  const created = {...receipt, imageHash: '0'.repeat(64)};
  expect(await api.addEntry(created)).toMatchObject({
    entry: {version: 1, revision: 0},
    points: released.points,
  });
  expect(
    await api.changeEntry(
      receipt.id,
      editOf(receipt, {operationId: released.editId, baseVersion: 1}),
    ),
  ).toMatchObject(receipt);
  expect([
    await refusalOf(api.addEntry({...created, id: released.deletedEntryId})),
    await refusalOf(api.saveRecurring(released.deletedRuleId, rule)),
  ]).toEqual(['entry_deleted', 'entry_deleted']);
});

test.each([
  ['registered', 'ライフ'],
  ['edited', receipt.storeName],
])('its receipt is a duplicate as it was %s', async (_how, storeName) => {
  const {key, imageHash} = await api.uploadPhoto(pictureFile('released'));
  const {points} = await api.addEntry({
    ...receipt,
    id: randomUUID(),
    storeName,
    receiptImageKey: key,
    imageHash,
  });
  expect(points.result).toBe('duplicate');
});

test('its book has a feed, and its rule goes on from the months that it made', async () => {
  const {book, cursor} = await api.readChanges();
  expect(book).toEqual({
    id: answers.profile.id,
    monthStartDay: 25,
    revision: 1,
  });
  stack.clock.setToday('2027-04-01');
  expect((await api.readChanges(cursor)).entries).toMatchObject([
    {date: '2027-04-01', memo: '家賃'},
  ]);
});

test('its waiting credit keeps its key', async () => {
  const [{id}] = answers.awards.awards;
  await sql(stack, "SELECT graphile_worker.add_job('credit_award', $1)", {
    awardId: id,
  });

  await startServer({ROLE: 'jobs'});

  await eventually(async () =>
    expect((await api.listAwards()).awards).toMatchObject([
      {id, credited: true},
    ]),
  );
  expect(stack.loyalty.credits).toMatchObject([{key: id, points: 1}]);
});
