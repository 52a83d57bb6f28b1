import {monthOf} from '@tsumoreshi/core/dates';
import assert from 'node:assert/strict';
import {BOTH_MONTHS} from '../../memory-device/test/phone';

/** Two fields, so that some edits merge and others conflict. */
export const MARKED_FIELDS = ['memo', 'storeName'];

export const marksOf = (entry, fields = MARKED_FIELDS) =>
  fields.flatMap(field => entry?.[field]?.split(' ') ?? []);

export const revisionsOf = entries =>
  entries
    .map(({id, revision}) => `${id} ${revision}`)
    .sort()
    .join();

/** At any moment, a phone shows what it last confirmed for each entry that only it has touched. */
export async function checkOwnWork({promises}, phone) {
  const {book, memberId, queryClient} = phone.client;
  const isCached = date =>
    queryClient.getQueryData(book.queries.month(monthOf(date)).queryKey) !==
    undefined;
  const cachedMonths = [];
  let shown = null;
  await phone.attempt(async () => {
    await phone.shown();
    cachedMonths.push(
      ...Object.values(BOTH_MONTHS).filter(isCached).map(monthOf),
    );
    shown = await phone.shown();
  });
  for (const [id, {expected, writers, ...promise}] of shown ? promises : []) {
    const copies = shown
      .filter(entry => entry.id === id)
      .map(({memo, storeName, date}) => ({memo, storeName, date}));
    if (promise.memberId !== memberId) {
      assert.deepEqual(copies, [], "Another member's entry is shown");
    } else if (writers.size > 1 || !writers.has(phone) || !expected) {
      continue;
    } else if (expected === 'deleted') {
      assert.deepEqual(copies, [], 'A deleted entry is shown');
    } else if (
      copies.length > 0 ||
      cachedMonths.includes(monthOf(expected.date))
    ) {
      assert.deepEqual(copies, [expected], 'A confirmed change is not shown');
    }
  }
}

/** Signs the member in, and sends all that can be sent. */
export async function finish(run, phone, {email, profile}) {
  if (phone.client?.memberId !== profile.id) {
    await phone.signIn(email);
  }
  phone.client.endUndo();
  // If the keychain failed to keep the newest tokens, the next call ends the session.
  await phone.refresh();
  await run.server.idle();
  if (!phone.client) {
    await phone.signIn(email);
    await phone.refresh();
  }
  await phone.client.sendAll();
}

/** Lets each phone finish, and compares the server with what was promised. */
export async function checkSettled(run, member) {
  const {api, profile} = member;
  const failed = [];
  for (const phone of run.phones) {
    await finish(run, phone, member);
    const left = phone.unsent();
    assert.ok(
      left.every(({state}) => state === 'failed'),
      'Something is still queued',
    );
    failed.push(...left.filter(({kind}) => kind === 'entry'));

    const photos = (await phone.files.list()).filter(name =>
      name.startsWith(profile.id),
    );
    const needed = left.flatMap(({photoName}) => photoName ?? []);
    assert.ok(
      left.every(({photoName}) => !photoName || photos.includes(photoName)),
      "A failed entry's photo is gone",
    );
    assert.ok(
      photos.every(name => needed.includes(name) || run.draftPhotos.has(name)),
      'A photo was left behind',
    );
  }

  const {entries} = await api.listEntries(BOTH_MONTHS);
  for (const {id} of entries) {
    assert.equal(
      run.promises.get(id)?.memberId,
      profile.id,
      'The book holds an entry that its member never saved',
    );
  }
  for (const [id, {memberId, marks, deletes, asked}] of run.promises) {
    const onServer = entries.filter(entry => entry.id === id);
    const waiting = failed.filter(operation => operation.id === id);
    if (
      [...deletes.values()].includes('done') &&
      !asked &&
      waiting.length === 0
    ) {
      assert.equal(onServer.length, 0, 'A deleted entry is on the server');
    }
    // A delete may take with it only what its member saw.
    const accountedFor = [
      ...[...onServer, ...waiting.map(({value}) => value)].flatMap(one =>
        marksOf(one),
      ),
      ...[...deletes].flatMap(([{seen}, told]) =>
        told === 'done' || told === 'killed' ? seen : [],
      ),
    ];
    assert.ok(
      memberId !== profile.id ||
        [...marks].every(mark => accountedFor.includes(mark)),
      'A confirmed change is lost',
    );
  }
  for (const {id, failure} of failed) {
    const isShared = run.promises.get(id).writers.size > 1;
    assert.ok(
      isShared || failure.code === 'receipt_in_future',
      'An entry failed for no reason',
    );
    run.tally(failure.code);
  }

  const receipts = entries.filter(({source}) => source === 'receipt');
  await Promise.all(
    receipts.map(({receiptImageKey}) => api.downloadPhoto(receiptImageKey)),
  );
  const {balance} = await api.readPointSummary();
  assert.ok(
    balance === 1 || (balance === 0 && receipts.length === 0),
    'The day was not paid exactly once',
  );

  for (const phone of run.phones) {
    await phone.refresh();
    const isSent = ({id}) => !phone.unsent().some(one => one.id === id);
    assert.equal(
      revisionsOf((await phone.shown()).filter(isSent)),
      revisionsOf(entries.filter(isSent)),
      'A phone and the server differ',
    );
  }
  entries.forEach(({version}) =>
    run.tally(version > 1 ? 'edited' : 'unedited'),
  );
}
