import {LIMITS} from '@tsumoreshi/core/limits';
import {v4 as uuid} from 'uuid';
import {expectRefusal, newMember} from './members';
import {addManual, edit, manual, MARCH, rentRule} from './samples';
import {householdOf, joined, namesIn, newCouple, started} from './sharing';

export function householdContract(server) {
  test('a code shows whose household it is, lets one person in however it is typed, and both feeds tell of them', async () => {
    const aya = await started(await newMember(server));
    const ken = await newMember(server);
    expect(await householdOf(ken)).toBeNull();
    const {code, ...invitation} = await aya.shared.createInvitation();
    expect(code).toMatch(/^\w{4}-\w{4}-\w{4}$/);
    expect(await aya.shared.listInvitations()).toEqual([invitation]);
    expect(await ken.api.previewInvitation(`コード：${code} です`)).toEqual({
      founderName: 'あや',
      peopleCount: 1,
    });

    await expectRefusal(
      ken.api.joinHousehold({code, name: ' あや '}),
      'display_name_taken',
    );
    const joining = {
      code: code.toLowerCase().replaceAll('-', ' '),
      name: 'け\nん',
    };
    const household = await ken.api.joinHousehold(joining);
    const person = (member, name) => ({
      id: member.profile.id,
      name,
      joinedAt: expect.any(String),
      hasLeft: false,
    });
    expect(household).toEqual({
      id: aya.householdId,
      founderId: aya.profile.id,
      people: [person(aya, 'あや'), person(ken, 'け ん')],
    });
    expect(await ken.api.joinHousehold(joining)).toEqual(household);
    expect(await householdOf(ken)).toEqual(household);
    expect((await aya.shared.readChanges()).household).toEqual(household);
    expect(await aya.shared.listInvitations()).toEqual([]);

    await expectRefusal(
      aya.shared.changeDisplayName('け ん'),
      'display_name_taken',
    );
    expect(namesIn(await aya.shared.changeDisplayName('ママ'))).toEqual([
      'ママ',
      'け ん',
    ]);
  });

  test('a used, expired, revoked or guessed code gets one and the same refusal', async () => {
    const aya = await started(await newMember(server));
    const invite = () => aya.shared.createInvitation();
    const expired = await invite();
    server.clock.setToday('2027-03-11');
    expect(await aya.shared.listInvitations()).toHaveLength(1);
    const [used, revoked] = [await invite(), await invite()];
    await (await newMember(server)).api.joinHousehold({...used, name: 'けん'});
    await aya.shared.revokeInvitation(revoked.id);

    const {api} = await newMember(server);
    const refusals = new Set();
    async function present(code) {
      for (const call of [
        () => api.previewInvitation(code),
        () => api.joinHousehold({code, name: 'あや'}),
      ]) {
        const {status, body} = await call().catch(refusal => refusal);
        refusals.add(JSON.stringify({status, ...body, requestId: ''}));
      }
    }
    for (const code of [used.code, revoked.code, '0123-4567-89AB', 'はい']) {
      await present(code);
    }
    server.clock.setToday('2027-03-13');
    await present(expired.code);
    expect([...refusals]).toEqual([
      expect.stringContaining('invitation_invalid'),
    ]);
  });

  test('a member has one household, and a household six people', async () => {
    const aya = await newMember(server);
    const start = {operationId: uuid(), name: 'あや', withContents: false};
    await started(aya, start);
    expect((await aya.api.startHousehold(start)).id).toBe(aya.householdId);
    await expectRefusal(started(aya), 'already_in_household');
    const {code} = await aya.shared.createInvitation();
    const other = await started(await newMember(server));
    await expectRefusal(
      other.api.joinHousehold({code, name: '他'}),
      'already_in_household',
    );

    for (let count = 1; count < LIMITS.householdPeople; count++) {
      await joined(await newMember(server, {card: false}), aya, `子${count}`);
    }
    await other.shared.deleteHousehold();
    await expectRefusal(
      other.api.joinHousehold({code, name: '他'}),
      'household_full',
    );
    await expectRefusal(aya.shared.createInvitation(), 'household_full');
  });

  test('the own feed tells of a restore that undoes joining', async () => {
    const aya = await started(await newMember(server));
    const ken = await newMember(server);
    const restore = await server.backUp();
    const {cursor} = await (await joined(ken, aya)).api.readChanges();
    await restore();
    await expectRefusal(ken.api.readChanges(cursor), 'book_restored');
  });

  test('an own book is no household', async () => {
    const {api} = await started(await newMember(server));
    await expectRefusal(api.createInvitation(), 'not_found');
    await expectRefusal(api.changeDisplayName('あ'), 'not_found');
    await expectRefusal(api.removePerson(uuid()), 'not_found');
    await expectRefusal(api.leaveHousehold(), 'not_found');
    await expectRefusal(api.deleteHousehold(), 'not_found');
  });

  test('entries say who added them and who paid, however they were made', async () => {
    const {aya, ken} = await newCouple(server);
    const [ayaId, kenId] = [aya.profile.id, ken.profile.id];
    const names = ({authorId, payerId}) => [authorId, payerId];

    const lunch = await addManual(ken.shared);
    expect(names(lunch)).toEqual([kenId, kenId]);
    expect(names(await addManual(ken.shared, {payerId: ayaId}))).toEqual([
      kenId,
      ayaId,
    ]);
    expect(names(await addManual(aya.shared, {payerId: uuid()}))).toEqual([
      ayaId,
      ayaId,
    ]);
    const paidByAya = await edit(aya.shared, lunch, {payerId: ayaId});
    expect(names(await edit(ken.shared, paidByAya, {payerId: uuid()}))).toEqual(
      [kenId, ayaId],
    );
    expect(names(await addManual(ken.api, {payerId: ayaId}))).toEqual([
      undefined,
      undefined,
    ]);

    const {authorId, registeredAt} = lunch;
    const restored = {
      operationId: uuid(),
      baseVersion: 1,
      recurringId: null,
      authorId,
      registeredAt,
    };
    expect(names(await addManual(aya.shared, {restored}))).toEqual([
      kenId,
      kenId,
    ]);

    const [importId, id] = [uuid(), uuid()];
    await ken.shared.startImport({
      id: importId,
      fileName: 'a.csv',
      categories: [],
    });
    await ken.shared.addImportedEntries(importId, [
      {...manual(), id, rowKeys: ['a']},
    ]);
    expect(names(await aya.shared.readEntry(id))).toEqual([kenId, kenId]);

    const rule = await ken.shared.saveRecurring(uuid(), rentRule(uuid()));
    await aya.shared.saveRecurring(rule.id, {dayOfMonth: 1});
    const {entries} = await aya.shared.listEntries(MARCH);
    expect(entries.filter(one => one.recurringId).map(names)).toEqual([
      [kenId, kenId],
    ]);
  });

  test('a search can be held to what one person paid', async () => {
    const {aya, ken} = await newCouple(server);
    const payerId = ken.profile.id;
    await addManual(aya.shared, {totalYen: 100});
    const {id} = await addManual(aya.shared, {totalYen: 20, payerId});
    expect(await aya.shared.search({payerId})).toMatchObject({
      expenseYen: 20,
      matches: [{entry: {id}}],
    });
  });

  test('each earns their own points, once a day over both books, and only the author is told of them', async () => {
    const {aya, ken} = await newCouple(server);
    const hers = await aya.inHousehold.newReceipt();
    expect((await aya.shared.addEntry(hers)).points.result).toBe('earned');
    expect((await ken.shared.addEntry(hers)).points).toBeNull();
    await expectRefusal(
      ken.shared.addEntry({...hers, id: uuid()}),
      'photo_missing',
    );
    expect((await ken.inHousehold.register()).points.result).toBe('earned');
    expect((await ken.register()).points.result).toBe('already_earned');
    for (const {shared, profile} of [aya, ken]) {
      expect(await shared.readPointSummary()).toMatchObject({
        userId: profile.id,
        balance: 1,
      });
    }
  });
}
