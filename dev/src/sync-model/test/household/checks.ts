import assert from 'node:assert/strict';
import {marksOf, revisionsOf} from '../checks';

/** Each entry on the server, with the member whose own book has it, if it is not the household's. */
async function entriesOnServer({entriesIn, householdId, members}) {
  const insider = members.find(({household}) => household);
  const found = insider ? await entriesIn(insider.apiOf(householdId)) : [];
  for (const owner of members) {
    found.push(
      ...(await entriesIn(owner.api)).map(entry => ({...entry, owner})),
    );
  }
  return found;
}

export async function checkBooks(run) {
  const onServer = await entriesOnServer(run);
  const waiting = run.phones.flatMap(phone => phone.unsent());
  assert.ok(
    onServer.every(({id}) => run.promises.has(id)),
    'A book holds an entry that nobody saved',
  );
  assert.ok(
    waiting.every(({state}) => state === 'failed'),
    'Something is still queued',
  );

  for (const [id, {author, edits, mayBeShared, ...promise}] of run.promises) {
    const copies = onServer.filter(entry => entry.id === id);
    const failed = waiting.filter(operation => operation.id === id);
    assert.ok(copies.length <= 1, 'An entry is doubled');
    assert.ok(
      copies.every(({owner}) => (owner ? owner === author : mayBeShared)),
      'An entry is in a book that it was never meant for',
    );
    if (promise.isConfirmed && !promise.mayBeDeleted) {
      assert.equal(copies.length, 1, 'A confirmed entry is lost');
      const marks = [...copies, ...failed.map(({value}) => value)].flatMap(
        one => marksOf(one),
      );
      assert.ok(
        edits.every(
          ({mark, by}) =>
            marks.includes(mark) || (mayBeShared && by.mayHaveBeenOut),
        ),
        'A confirmed edit is lost',
      );
    }
  }
}

export async function checkPhone(run, phone) {
  const {apiOf, household} = phone.member;
  const {books, outbox, queryClient} = phone.client;
  assert.equal(books.get().household?.id, household?.id);
  if (books.get().ending?.kept > 0) {
    run.tally('kept');
  }
  if (run.householdId && !household) {
    const traces = [
      ...(await phone.storage.getAllKeys()),
      ...outbox.list(),
      ...queryClient.getQueriesData({}).filter(([, data]) => data),
    ].filter(held => JSON.stringify(held).includes(run.householdId));
    assert.deepEqual(traces, [], 'The household is left on a phone');
  }
  const needed = phone.unsent().map(({photoName}) => photoName);
  assert.ok(
    (await phone.files.list()).every(
      name => needed.includes(name) || run.draftPhotos.has(name),
    ),
    'A photo was left behind',
  );

  const isSent = ({id}) => !phone.unsent().some(one => one.id === id);
  for (const book of books.all()) {
    await books.show(book);
    await phone.refresh();
    const entries = await run.entriesIn(
      apiOf(book === books.own ? undefined : book.key),
    );
    assert.equal(
      revisionsOf((await phone.shown()).filter(isSent)),
      revisionsOf(entries.filter(isSent)),
      'A phone and the server differ',
    );
  }
}
