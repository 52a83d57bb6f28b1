import {newMember} from '@tsumoreshi/dev/src/contract/test/members';
import {addManual, manual} from '@tsumoreshi/dev/src/contract/test/samples';
import {joined, started} from '@tsumoreshi/dev/src/contract/test/sharing';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {signedInPhone} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {v4 as uuid} from 'uuid';
import {Unreachable} from '../../middleware/backend-errors';

let server, phone, api, onServer;

beforeEach(async () => {
  ({server, phone, api, onServer} = await signedInPhone());
});

async function start(withContents) {
  await phone.client.householdActions.start({
    operationId: uuid(),
    name: 'あや',
    withContents,
  });
  await phone.refresh();
}

async function join({shared}) {
  const {code} = await shared.createInvitation();
  await phone.client.householdActions.join({code, name: 'けん'});
  await phone.refresh();
}

async function memosSentBack() {
  delete phone.faults.backend;
  phone.network.setOnline(true);
  for (let poll = 0; poll < 3; poll++) {
    await phone.refresh();
    await phone.client.sendDue();
  }
  await phone.settle('requeue');
  expect(phone.unsent()).toEqual([]);
  return (await onServer()).map(({memo}) => memo).sort();
}

describe.each([true, false])(
  'a restore to before the household (started with contents: %s)',
  withContents => {
    let restore;
    beforeEach(async () => {
      await addManual(api, {memo: 'before', date: '2027-03-01'});
      restore = await server.backUp();
      await start(withContents);
    });

    test('offers its entries to the own book', async () => {
      await phone.add(manual({memo: 'since'}));
      await restore();
      await phone.refresh();
      expect(phone.unsent()).toMatchObject([{state: 'offered', book: 'own'}]);
      expect(await memosSentBack()).toEqual(['before', 'since']);
    });

    test('keeps an entry that has an unsent edit', async () => {
      await phone.add(manual({memo: 'since'}));
      phone.network.setOnline(false);
      for (const entry of await phone.shown()) {
        await phone.change(entry, {memo: `${entry.memo}, edited`});
      }
      await restore();
      expect(await memosSentBack()).toEqual([
        withContents ? 'before, edited' : 'before',
        'since, edited',
      ]);
    });

    test('keeps an entry that was accepted after the last pull', async () => {
      phone.faults.backend = failing(/readChanges/, new Unreachable());
      await phone.add(manual({memo: 'since'}));
      await restore();
      expect(await memosSentBack()).toEqual(['before', 'since']);
    });

    test('gives the founder the entries of a deleted account', async () => {
      const shared = phone.client.book.api;
      const ken = await joined(await newMember(server), {shared});
      await addManual(ken.shared, {memo: 'ken'});
      await ken.api.deleteAccount();
      await phone.refresh();
      await restore();
      expect(await memosSentBack()).toEqual(['before', 'ken']);
    });
  },
);

test("a restore to before joining offers the member's entries, and nobody else's", async () => {
  const aya = await started(await newMember(server));
  const restore = await server.backUp();
  await join(aya);
  await addManual(aya.shared, {memo: 'theirs'});
  await phone.add(manual({memo: 'mine'}));
  await restore();
  expect(await memosSentBack()).toEqual(['mine']);
});

test('a removal keeps an own entry that a restore had taken from the household', async () => {
  const aya = await started(await newMember(server));
  await join(aya);
  const restore = await server.backUp();
  await addManual(aya.shared, {memo: 'theirs'});
  await phone.add(manual({memo: 'mine'}));
  await restore();
  await phone.refresh();
  await aya.shared.removePerson(phone.client.memberId);
  expect(await memosSentBack()).toEqual(['mine']);
});
