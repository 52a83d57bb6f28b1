import {randomUUID} from 'node:crypto';
import {StuckJobsService} from '../../platform/jobs/stuck-jobs.service';
import {eventually} from '../../test/eventually';
import {jobsDone, sql, stackForTests} from '../../test/harness';
import {editOf, newMember} from '../../test/members';

const barcode = '4901234567894';
const stack = stackForTests();
let me;
let lines;
beforeEach(async () => {
  me = await newMember(stack);
  lines = [me.line('緑茶', 100, {barcode}), me.line('おにぎり', 100)];
  stack.review.shares.length = 0;
});

async function statusesOf(entry) {
  await jobsDone(stack);
  const rows = await sql(
    stack,
    'SELECT status FROM review_shares WHERE entry_id = $1',
    entry.id,
  );
  return rows.map(({status}) => status);
}

test('with sharing on, a line with a barcode is sent once, under a pseudonym', async () => {
  await me.api.changeProfile({reviewSharing: true});
  const receipt = await me.receipt({lines});
  await me.api.addEntry(receipt);
  await me.api.addEntry(receipt);

  expect(await statusesOf(receipt)).toEqual(['sent']);
  expect(stack.review.shares).toMatchObject([{barcode, name: '緑茶'}]);
  expect(JSON.stringify(stack.review.shares)).not.toMatch(
    new RegExp(`${me.id}|${receipt.id}`),
  );
});

test("a shop's own barcode, which holds the price, is skipped", async () => {
  await me.api.changeProfile({reviewSharing: true});
  const {entry} = await me.register({
    lines: [me.line('豚こま', 580, {barcode: '0212345005804'})],
  });

  expect(await statusesOf(entry)).toEqual(['skipped']);
  expect(stack.review.shares).toEqual([]);
});

test('a line renamed after a lost reply is shared once', async () => {
  const jobs = stack.server.get(StuckJobsService);
  await me.api.changeProfile({reviewSharing: true});
  stack.review.setMode('reply-lost');
  const {entry} = await me.register({lines});
  await eventually(async () => expect(await jobs.listFailed()).toHaveLength(1));

  await me.api.changeEntry(
    entry.id,
    editOf(entry, {lines: [{...lines[0], name: '麦茶'}, lines[1]]}),
  );
  stack.review.setMode('up');
  await jobs.retry('all');

  expect(await statusesOf(entry)).toEqual(['sent']);
  expect(stack.review.shares).toHaveLength(1);
});

test('with sharing off it is skipped, and agreeing later does not send it', async () => {
  const {entry} = await me.register({lines});
  await me.api.changeProfile({reviewSharing: true});

  expect(await statusesOf(entry)).toEqual(['skipped']);
  expect(stack.review.shares).toEqual([]);
});

test('manual entries, refunds and imported receipts are never shared', async () => {
  await me.api.changeProfile({reviewSharing: true});
  await me.enter({lines});
  await me.register({lines, refund: true});
  const {id} = await me.api.startImport({
    id: randomUUID(),
    fileName: 'a.csv',
    categories: [],
  });
  await me.api.addImportedEntries(id, [
    {...(await me.receipt({lines})), rowKeys: ['row']},
  ]);
  await jobsDone(stack);

  expect(stack.review.shares).toEqual([]);
});

test.each([
  [
    'consent is withdrawn',
    ['skipped'],
    () => me.api.changeProfile({reviewSharing: false}),
  ],
  [
    'the line is removed',
    ['skipped'],
    entry =>
      me.api.changeEntry(
        entry.id,
        editOf(entry, {lines: [lines[1]], totalYen: 100}),
      ),
  ],
  ['the entry is deleted', [], entry => me.api.deleteEntry(entry.id)],
])('a waiting line is not sent once %s', async (_what, statuses, withdraw) => {
  const jobs = stack.server.get(StuckJobsService);
  await me.api.changeProfile({reviewSharing: true});
  stack.review.setMode('down');
  const {entry} = await me.register({lines});
  await eventually(async () => expect(await jobs.listFailed()).toHaveLength(1));

  await withdraw(entry);
  stack.review.setMode('up');
  await jobs.retry('all');

  expect(await statusesOf(entry)).toEqual(statuses);
  expect(stack.review.shares).toEqual([]);
});
