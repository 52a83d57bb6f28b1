import assert from 'node:assert/strict';
import {monthOf} from '@tsumoreshi/core/dates';
import {BOTH_MONTHS} from '../../memory-device/test/phone';

export const marksOf = entry => entry?.memo.split(' ') ?? [];

/** At any moment, a phone shows what it last confirmed for each entry that only it has touched. */
export async function checkOwnWork({promises}, phone) {
  const {memberId, queryClient} = phone.member;
  const isCached = date =>
    queryClient.getQueryData(['month', monthOf(date)]) !== undefined;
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
      .map(({memo, date}) => ({memo, date}));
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

/** Signs the member in on each phone, lets it finish, and compares the server with what was promised. */
export async function checkSettled(run, {api, email, profile}) {
  const failed = [];
  for (const phone of run.phones) {
    if (phone.member?.memberId !== profile.id) {
      await phone.signIn(email);
    }
    phone.member.endUndo();
    // If the keychain failed to keep the newest tokens, the next call ends the session.
    await Promise.allSettled([
      phone.member.sendAll(),
      phone.member.api.readProfile(),
    ]);
    await run.server.idle();
    if (!phone.member) {
      await phone.signIn(email);
    }
    await phone.member.sendAll();
    const left = phone.member.outbox.list();
    assert.ok(
      left.every(pending => pending.failure && !pending.removal),
      'Something is still queued',
    );
    failed.push(
      ...(await phone.shown()).filter(({status}) => status === 'failed'),
    );

    const photos = (await phone.files.list()).filter(name =>
      name.startsWith(profile.id),
    );
    const needed = left.flatMap(({photoName}) => photoName ?? []);
    assert.ok(
      // An entry that was deleted elsewhere had arrived, and so had its photo.
      left.every(
        ({photoName, failure}) =>
          !photoName ||
          photos.includes(photoName) ||
          failure.code === 'entry_deleted',
      ),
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
  for (const [id, {memberId, marks, deletes}] of run.promises) {
    const onServer = entries.filter(entry => entry.id === id);
    const told = [...deletes.values()];
    if (told.includes('done')) {
      assert.equal(onServer.length, 0, 'A deleted entry is on the server');
    } else if (memberId === profile.id && !told.includes('killed')) {
      const kept = [
        ...onServer,
        ...failed.filter(entry => entry.id === id),
      ].flatMap(marksOf);
      assert.ok(
        [...marks].every(mark => kept.includes(mark)),
        'A confirmed change is lost',
      );
    }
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

  const versions = list =>
    list
      .map(({id, version}) => `${id} ${version}`)
      .sort()
      .join();
  for (const phone of run.phones) {
    await phone.fetchMonths();
    const isSent = ({id}) => !phone.member.outbox.find(id);
    assert.equal(
      versions((await phone.shown()).filter(isSent)),
      versions(entries.filter(isSent)),
      'A phone and the server differ',
    );
  }
  entries.forEach(({version}) =>
    run.tally(version > 1 ? 'edited' : 'unedited'),
  );
}
