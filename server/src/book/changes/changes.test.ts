import {holdingUp, raceAt, stackForTests} from '../../test/harness';
import {editOf, newMember} from '../../test/members';

// What the feed tells is in the contract suite. These are the races that only a database has.
const stack = stackForTests({ROLE: 'api'});

test('a cursor that is read while writes are under way passes over none of them', async () => {
  const me = await newMember(stack);
  const writes = [];
  let cursor;
  await holdingUp(stack, 'entries', async untilStuck => {
    writes.push(me.enter());
    await untilStuck(1);
    writes.push(me.addCategory('ねこ'));
    await untilStuck(2);
    ({cursor} = await me.api.readChanges());
  });
  const [entry, category] = await Promise.all(writes);

  expect(await me.api.readChanges(cursor)).toMatchObject({
    entries: [entry],
    categories: [category],
  });
});

test('writes that lock the book, the member or both never wait for each other in a circle', async () => {
  const me = await newMember(stack);
  const {entry} = await me.register();
  const receipt = await me.receipt();

  const [edited, , registered] = await raceAt(stack, 'entries', [
    () => me.api.changeEntry(entry.id, editOf(entry, {storeName: 'あおば'})),
    () => me.api.changeProfile({monthStartDay: 25}),
    () => me.api.addEntry(receipt),
    () => me.api.unlinkCard(),
  ]);
  expect(registered.entry.revision).toBeGreaterThan(edited.revision);
  expect(await me.api.readProfile()).toMatchObject({
    monthStartDay: 25,
    cardLinkedAt: null,
  });
});
