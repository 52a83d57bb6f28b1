import {v4 as uuid} from 'uuid';
import {expectRefusal, newMember} from './members';
import {addManual, edit, rentRule} from './samples';
import {householdOf, joined, namesIn, newCouple} from './sharing';

export function leavingContract(server) {
  test('the founder removes people, the longest-standing succeeds, and the last keeps the book', async () => {
    const {aya, ken} = await newCouple(server);
    const mio = await joined(await newMember(server), ken, 'みお');
    const entry = await addManual(aya.shared);
    await aya.shared.saveRecurring(uuid(), rentRule(uuid()));
    await aya.shared.createInvitation();
    await expectRefusal(
      ken.shared.removePerson(mio.profile.id),
      'founder_only',
    );
    await expectRefusal(
      aya.shared.removePerson(aya.profile.id),
      'invalid_input',
    );
    await expectRefusal(aya.shared.deleteHousehold(), 'others_remain');

    const leaving = uuid();
    await aya.shared.leaveHousehold(leaving);
    expect(await householdOf(aya)).toBeNull();
    await expectRefusal(aya.shared.readChanges(), 'book_not_found');
    await expectRefusal(aya.api.addEntry(entry), 'id_taken');
    expect(await ken.shared.readEntry(entry.id)).toEqual(entry);
    expect(await ken.shared.listInvitations()).toEqual([]);
    expect((await ken.shared.listRecurring())[0].payerId).toBeUndefined();
    expect(namesIn(await householdOf(ken))).toEqual(['(あや)', 'けん', 'みお']);

    await joined(aya, mio, 'あや');
    await aya.shared.leaveHousehold(leaving);
    await aya.shared.createInvitation();
    const household = await ken.shared.removePerson(mio.profile.id);
    expect(household.founderId).toBe(ken.profile.id);
    expect(namesIn(household)).toEqual(['けん', '(みお)', 'あや']);
    expect(await ken.shared.listInvitations()).toEqual([]);

    await ken.shared.leaveHousehold();
    await expectRefusal(aya.shared.leaveHousehold(), 'last_person');
    await aya.shared.deleteHousehold();
    expect(await householdOf(aya)).toBeNull();
    await expectRefusal(aya.shared.deleteHousehold(), 'book_not_found');
  });

  test.each(['while in it', 'after leaving'])(
    'deleting an account %s takes its name and photos off the entries, which stay',
    async when => {
      const {aya, ken} = await newCouple(server);
      const {entry: hers} = await aya.inHousehold.register();
      const {entry: his} = await ken.inHousehold.register({
        payerId: aya.profile.id,
      });
      const {cursor} = await ken.shared.readChanges();
      if (when === 'after leaving') {
        await aya.shared.leaveHousehold();
      }
      await aya.api.deleteAccount();

      const {entries, household, revision} =
        await ken.shared.readChanges(cursor);
      expect(household).toMatchObject({
        founderId: ken.profile.id,
        people: [{name: 'けん'}],
      });
      expect(new Set(entries)).toEqual(
        new Set([
          {
            ...hers,
            revision,
            authorId: undefined,
            payerId: undefined,
            receiptImageKey: null,
            imageHash: undefined,
          },
          {...his, revision, payerId: undefined},
        ]),
      );
      await expectRefusal(
        ken.shared.downloadPhoto(hers.receiptImageKey),
        'not_found',
      );
      await ken.shared.downloadPhoto(his.receiptImageKey);
      expect(
        (await edit(ken.shared, hers, {memo: '後で'})).payerId,
      ).toBeUndefined();
    },
  );
}
