import assert from 'node:assert/strict';
import {BOTH_MONTHS} from '../../memory-device/test/phone';
import {finish} from './checks';
import {settingsIn} from './settings';

const described = entries =>
  entries
    .map(({id, date, memo, storeName}) => [id, date, memo, storeName].join('|'))
    .sort();

/** The server goes back to a backup from the middle of the run. Sending back what the phones offer makes it whole. */
export async function checkRestore(run, member, restore) {
  const {phones, server} = run;
  async function settleAll(way) {
    for (const phone of phones) {
      await finish(run, phone, member);
      phone.unsent().forEach(({state}) => run.tally(state));
    }
    for (const phone of phones) {
      await phone.settle(way);
    }
    await server.idle();
    await Promise.all(phones.map(phone => phone.refresh()));
    const {api} = phones[0].client;
    return {
      entries: described((await api.listEntries(BOTH_MONTHS)).entries),
      settings: settingsIn(await api.readChanges()),
    };
  }

  const before = await settleAll('discard');
  await restore();
  const after = await settleAll('requeue');
  // A phone that signed in after a delete may not be able to tell that it was undone.
  const wasDeleted = entry =>
    !before.entries.some(kept => kept.split('|')[0] === entry.split('|')[0]);
  assert.deepEqual(
    after.entries.filter(entry => !wasDeleted(entry)),
    before.entries,
  );
  for (const [key, value] of before.settings) {
    // A category that was deleted after the backup is back, and so in the order again.
    assert.ok(
      key.startsWith('order') || after.settings.get(key) === value,
      `The restore lost ${key}`,
    );
  }
  for (const phone of phones) {
    assert.deepEqual(described(await phone.shown()), after.entries);
  }
}
