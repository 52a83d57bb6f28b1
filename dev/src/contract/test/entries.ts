import {LIMITS} from '@tsumoreshi/core/limits';
import {v4 as uuid} from 'uuid';
import {pictureFile} from '../../memory-device/memory-files';
import {expectRefusal, newMember} from './members';
import {addManual, edit, item, MARCH} from './samples';

export function entryContract(server) {
  test('a new book is empty', async () => {
    const {api} = await newMember(server);
    expect(await api.listEntries(MARCH)).toMatchObject({
      entries: [],
      nextCursor: null,
    });
  });

  test('a range includes both its days, newest first', async () => {
    const {api} = await newMember(server);
    for (const date of [
      '2027-03-01',
      '2027-04-01',
      '2027-03-31',
      '2027-02-28',
    ]) {
      await addManual(api, {date});
    }
    expect((await api.listEntries(MARCH)).entries).toMatchObject([
      {date: '2027-03-31'},
      {date: '2027-03-01'},
    ]);
  });

  test('a repeated create gets its first answer, even after an edit', async () => {
    const {api, newReceipt} = await newMember(server);
    const sent = await newReceipt();
    const first = await api.addEntry(sent);
    const edited = await edit(api, first.entry, {memo: 'later'});
    expect(await api.addEntry(sent)).toEqual(first);
    expect(edited.imageHash).toBe(sent.imageHash);
    expect((await api.listEntries(MARCH)).entries).toEqual([edited]);
    expect((await api.listAwards()).awards).toMatchObject(first.points.awards);
  });

  test('a create repeated with other content is answered with what was stored', async () => {
    const {api} = await newMember(server);
    const entry = await addManual(api);
    expect(await addManual(api, {id: entry.id, memo: 'other'})).toEqual(entry);
  });

  test('a repeated edit gets its first answer, and an overtaken one is refused', async () => {
    const {api} = await newMember(server);
    const entry = await addManual(api);
    const change = {operationId: uuid(), totalYen: 600};
    const second = await edit(api, entry, change);
    const third = await edit(api, second, {totalYen: 700});
    expect(await edit(api, entry, change)).toEqual(second);
    await expectRefusal(edit(api, entry, {totalYen: 800}), 'entry_overtaken');
    expect(await api.readEntry(entry.id)).toEqual({...third, version: 3});
  });

  test('an edit keeps each field that it leaves out, and must leave a valid entry', async () => {
    const {api, register} = await newMember(server);
    const {entry} = await register({
      memo: 'kept',
      payment: 'qr',
      counting: 'special',
    });
    const change = (fields, baseVersion) =>
      api.changeEntry(entry.id, {operationId: uuid(), baseVersion, ...fields});

    const {version, revision, updatedAt} = await change(
      {storeName: 'あおば'},
      1,
    );
    expect(await api.readEntry(entry.id)).toEqual({
      ...entry,
      storeName: 'あおば',
      version,
      revision,
      updatedAt,
    });
    await expectRefusal(change({totalYen: 1}, 2), 'invalid_input');
    expect((await change({payment: null}, 2)).payment).toBeNull();
  });

  test('a delete with a base is refused after a newer edit, and stops a create that comes late', async () => {
    const {api} = await newMember(server);
    const entry = await addManual(api);
    const edited = await edit(api, entry, {totalYen: 6000});
    await expectRefusal(api.deleteEntry(entry.id, 1), 'entry_overtaken');
    expect(await api.readEntry(entry.id)).toEqual(edited);
    await api.deleteEntry(entry.id, 2);
    await expectRefusal(api.readEntry(entry.id), 'entry_deleted');

    const id = uuid();
    await api.deleteEntry(id, 1);
    await expectRefusal(addManual(api, {id}), 'entry_deleted');
  });

  test('an upload whose reply was lost is found by its id, in that book alone', async () => {
    const {api} = await newMember(server);
    const uploadId = uuid();
    expect(await api.findUpload(uploadId)).toBeNull();
    const upload = await api.uploadPhoto(pictureFile('one'), uploadId);
    expect(await api.findUpload(uploadId)).toEqual(upload);
    expect(await (await newMember(server)).api.findUpload(uploadId)).toBeNull();
  });

  test('a receipt is a duplicate also as it was edited', async () => {
    const {api, register} = await newMember(server);
    const changes = [
      [{}, {storeName: 'あおば'}],
      [{}, {date: '2027-03-09'}],
      [{}, {totalYen: 100, lines: [item('パン', 100)]}],
      [{refund: true}, {refund: false}],
    ].map(([sent, edited]) => ({sent, edited, photo: uuid()}));
    for (const {sent, edited, photo} of changes) {
      await edit(api, (await register(sent, photo)).entry, edited);
    }
    server.clock.setToday('2027-03-11');
    for (const {edited, photo} of changes) {
      expect((await register(edited, photo)).points.result).toBe('duplicate');
    }
  });

  test('a search leaves out the entries that it is told to, from its sums too', async () => {
    const {api} = await newMember(server);
    const fare = totalYen => addManual(api, {memo: 'fare', totalYen});
    const [first, second, entry] = [
      await fare(1),
      await fare(2),
      await fare(4),
    ];
    expect(
      await api.search({q: 'fare', exclude: [first.id, second.id]}),
    ).toMatchObject({matches: [{entry}], count: 1, expenseYen: 4});
    expect((await api.search({q: 'fare', exclude: []})).count).toBe(3);
  });

  test('a deleted entry stays deleted, loses its photo and keeps its points', async () => {
    const {api, newReceipt} = await newMember(server);
    const sent = await newReceipt();
    const {entry} = await api.addEntry(sent);
    await api.deleteEntry(entry.id);
    await api.deleteEntry(entry.id);
    await api.deletePhoto(entry.receiptImageKey);
    await expectRefusal(api.addEntry(sent), 'entry_deleted');
    await expectRefusal(edit(api, entry, {}), 'entry_deleted');
    await expectRefusal(api.readEntry(entry.id), 'entry_deleted');
    await expectRefusal(api.downloadPhoto(entry.receiptImageKey), 'not_found');
    expect((await api.readPointSummary()).balance).toBe(1);
  });

  test('a refused create can be mended under the same id, and earns', async () => {
    const {api, newReceipt} = await newMember(server);
    const sent = await newReceipt();
    await expectRefusal(
      api.addEntry({...sent, date: '2027-03-11'}),
      'receipt_in_future',
    );
    await expectRefusal(
      api.addEntry({...sent, date: '2026-12-09'}),
      'receipt_too_old',
    );
    await expectRefusal(api.addEntry({...sent, totalYen: 1}), 'invalid_input');
    await expectRefusal(
      api.addEntry({...sent, receiptImageKey: uuid()}),
      'photo_missing',
    );
    await expectRefusal(
      api.addEntry({...sent, imageHash: '0'.repeat(64)}),
      'photo_hash_mismatch',
    );
    await expectRefusal(api.deleteEntry(sent.id), 'not_found');
    expect((await api.addEntry(sent)).points.result).toBe('earned');
  });

  test('an old receipt stays editable, except for its date and source', async () => {
    const {api, register} = await newMember(server);
    const {entry} = await register();
    server.clock.setToday('2027-09-01');
    await expectRefusal(
      edit(api, entry, {date: '2027-03-09'}),
      'receipt_too_old',
    );
    expect(
      await edit(api, entry, {memo: 'still mine', source: 'manual'}),
    ).toMatchObject({memo: 'still mine', source: 'receipt'});
  });

  test("another member's entry and photo are not there", async () => {
    const {entry} = await (await newMember(server)).register();
    const {api} = await newMember(server);
    await expectRefusal(api.readEntry(entry.id), 'not_found');
    await expectRefusal(edit(api, entry, {}), 'not_found');
    await expectRefusal(api.deleteEntry(entry.id), 'not_found');
    await expectRefusal(api.downloadPhoto(entry.receiptImageKey), 'not_found');
    await expectRefusal(addManual(api, {id: entry.id}), 'id_taken');
  });

  test('a photo comes back as an image until it is deleted', async () => {
    const {api} = await newMember(server);
    const {key} = await api.uploadPhoto(pictureFile('one'));
    const photo = await api.downloadPhoto(key);
    expect([photo.type.split('/')[0], photo.size > 0]).toEqual(['image', true]);
    await api.deletePhoto(key);
    await expectRefusal(api.downloadPhoto(key), 'not_found');
  });

  test('a photo that an entry shows cannot be deleted on its own', async () => {
    const {api, newReceipt} = await newMember(server);
    const {receiptImageKey} = (await api.addEntry(await newReceipt())).entry;
    await api.deletePhoto(receiptImageKey);
    expect((await api.downloadPhoto(receiptImageKey)).size).toBeGreaterThan(0);
  });

  test('a file that is no picture, or too large, is refused', async () => {
    const {api} = await newMember(server);
    await expectRefusal(
      api.uploadPhoto(new Blob(['words'], {type: 'image/jpeg'})),
      'photo_unreadable',
    );
    const large = new Blob(
      [pictureFile(''), new Uint8Array(LIMITS.photoBytes)],
      {type: 'image/png'},
    );
    await expectRefusal(api.uploadPhoto(large), 'photo_too_large');
  });

  test('corrections that come with a receipt are remembered, the latest winning', async () => {
    const {api, register, starter} = await newMember(server);
    const stores = [{key: '0312345678', storeName: 'みどり商店'}];
    const items = [
      {key: '牛孔', name: '低脂肪乳', categoryId: starter('food')},
    ];
    await register({
      corrections: {stores, items: [{...items[0], name: '牛乳'}]},
    });
    await register({corrections: {stores: [], items}});
    expect(await api.listCorrections()).toEqual({stores, items});
  });
}
