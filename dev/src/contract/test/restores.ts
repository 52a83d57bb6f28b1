import {v4 as uuid} from 'uuid';
import {expectRefusal, newMember} from './members';
import {addManual, edit, MARCH, rentRule} from './samples';

const copyOf = entry => ({
  ...entry,
  imageHash: null,
  restored: {
    operationId: uuid(),
    baseVersion: entry.version,
    registeredAt: entry.registeredAt,
    recurringId: entry.recurringId,
  },
});

export function restoreContract(server) {
  test('a cursor from after the backup is refused, even once its revision is used again', async () => {
    const {api} = await newMember(server);
    const early = await api.readChanges();
    const restore = await server.backUp();
    await addManual(api);
    const late = await api.readChanges(early.cursor);
    const joiner = await server.backend.openSession(await server.authorise());
    await restore();

    await expectRefusal(api.readChanges(late.cursor), 'book_restored');
    const entry = await addManual(api);
    expect(entry.revision).toBe(late.revision);
    await expectRefusal(api.readChanges(late.cursor), 'book_restored');
    expect((await api.readChanges(early.cursor)).entries).toEqual([entry]);
    await expectRefusal(
      server.backend.refreshSession(joiner.refreshToken),
      'session_ended',
    );
  });

  test('what is sent back needs no photo, has no age limit and earns nothing', async () => {
    const {api, register} = await newMember(server);
    const kept = (await register()).entry;
    const restore = await server.backUp();
    const lost = (await register()).entry;
    await restore();
    server.clock.setToday('2027-09-10');

    const {entry, points} = await api.addEntry(copyOf(lost));
    const {revision, updatedAt} = entry;
    expect([await api.readEntry(lost.id), points]).toEqual([
      {
        ...lost,
        receiptImageKey: null,
        imageHash: undefined,
        version: 2,
        revision,
        updatedAt,
      },
      null,
    ]);
    expect(
      await edit(api, kept, {date: '2027-03-09', restored: true}),
    ).toMatchObject({date: '2027-03-09'});
    expect((await edit(api, entry, {memo: 'mine'})).source).toBe('receipt');
    expect((await api.readPointSummary()).balance).toBe(1);
  });

  test('a deleted entry can be sent back, once, and no late write touches it', async () => {
    const {api} = await newMember(server);
    const held = await addManual(api);
    const {cursor} = await api.readChanges();
    await edit(api, held, {memo: 'theirs'});
    await api.deleteEntry(held.id, 2);

    const copy = copyOf({...held, memo: 'mine'});
    const answer = await api.addEntry(copy);
    expect(await api.addEntry(copy)).toEqual(answer);
    await expectRefusal(api.deleteEntry(held.id, 2), 'entry_overtaken');
    await expectRefusal(api.addEntry(copyOf(held)), 'entry_overtaken');
    expect(await api.readChanges(cursor)).toMatchObject({
      entries: [{memo: 'mine', version: 3}],
      deleted: [],
    });

    await api.deleteEntry(held.id, 3);
    await expectRefusal(api.addEntry(copy), 'entry_deleted');
  });

  test('a rule that is sent back makes the same entries, not twins of them', async () => {
    const {api, starter} = await newMember(server);
    const restore = await server.backUp();
    const rule = await api.saveRecurring(
      uuid(),
      rentRule(starter('food'), {dayOfMonth: 1}),
    );
    const [made] = (await api.listEntries(MARCH)).entries;
    const sendRule = () => api.saveRecurring(rule.id, rule);
    const sendEntry = () => api.addEntry(copyOf(made));

    for (const sends of [[sendRule], [sendEntry, sendRule]]) {
      await restore();
      for (const send of sends) {
        await send();
      }
      expect((await api.listEntries(MARCH)).entries).toMatchObject([
        {id: made.id},
      ]);
    }
  });
}
