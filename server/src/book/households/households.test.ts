import {randomUUID} from 'node:crypto';
import {LIMITS} from '@tsumoreshi/core/limits';
import {BARCODE, furnishedMember} from '../../test/every-route';
import {
  everyRow,
  jobsDone,
  raceAt,
  refusalOf,
  stackForTests,
} from '../../test/harness';
import {editOf, newFounder, newMember, newPartner} from '../../test/members';

const stack = stackForTests();

async function raceToJoin(codes) {
  const calls = [];
  for (const [at, {code}] of codes.entries()) {
    const {api} = await newMember(stack, null);
    calls.push(() => refusalOf(api.joinHousehold({code, name: `人${at}`})));
  }
  return raceAt(stack, 'people', calls);
}

const moveOf = (api, {id}, toBookId) =>
  api.moveEntry(id, {operationId: randomUUID(), toBookId});

test('of two who race for one code, one gets in', async () => {
  const invitation = await (await newFounder(stack)).api.createInvitation();
  expect(await raceToJoin([invitation, invitation])).toEqual([
    'accepted',
    'invitation_invalid',
  ]);
});

test('of two who race for the last place, one gets in', async () => {
  const founder = await newFounder(stack);
  for (let count = 1; count < LIMITS.householdPeople - 1; count++) {
    await newPartner(stack, founder);
  }
  const invite = () => founder.api.createInvitation();
  expect(await raceToJoin([await invite(), await invite()])).toEqual([
    'accepted',
    'household_full',
  ]);
  expect(await founder.api.listInvitations()).toHaveLength(1);
});

test('a member who takes up two invitations at once is in one household', async () => {
  const {api} = await newMember(stack);
  const joining = async () => {
    const {code} = await (await newFounder(stack)).api.createInvitation();
    return () => refusalOf(api.joinHousehold({code, name: 'けん'}));
  };
  expect(
    await raceAt(stack, 'people', [await joining(), await joining()]),
  ).toEqual(['accepted', 'already_in_household']);
});

test('a code whose household is being deleted is refused like any other', async () => {
  const founder = await newFounder(stack);
  const {code} = await founder.api.createInvitation();
  const {api} = await newMember(stack);
  expect(
    await raceAt(stack, 'photos', [
      () => refusalOf(founder.api.deleteHousehold()),
      () => refusalOf(api.joinHousehold({code, name: 'けん'})),
    ]),
  ).toEqual(['accepted', 'invitation_invalid']);
});

test.each([
  ['leaveHousehold', 'last_person', true],
  ['deleteAccount', 'accepted', false],
])(
  'when the last two call %s at once, no book is left without a person',
  async (call, second, bookStays) => {
    const founder = await newFounder(stack);
    const both = [founder, await newPartner(stack, founder)];
    await Promise.all(both.map(member => member.register()));
    expect(
      await raceAt(
        stack,
        'people',
        both.map(
          ({api}) =>
            () =>
              refusalOf(api[call]()),
        ),
      ),
    ).toEqual(['accepted', second]);
    expect((await everyRow(stack)).join().includes(founder.bookId)).toBe(
      bookStays,
    );
  },
);

test('moves in both directions at once do not deadlock', async () => {
  const me = await newFounder(stack);
  const shared = await me.enter();
  const {entry: own} = await me.ownApi.addEntry(me.manual());
  await raceAt(stack, 'book_revisions', [
    () => moveOf(me.api, shared, me.id),
    () => moveOf(me.ownApi, own, me.bookId),
  ]);
  expect(await me.entries()).toMatchObject([{id: own.id}]);
});

test('the founder is told once by mail who joined, whoever invited them, and no code is stored', async () => {
  const founder = await furnishedMember(stack);
  const partner = await furnishedMember(stack, {host: founder});
  const {api} = await newMember(stack);
  const joining = {code: partner.issuedCode, name: 'みお\r\nBcc: x'};
  await api.joinHousehold(joining);
  await api.joinHousehold(joining);
  await jobsDone(stack);

  const toldTo = ({email}) =>
    stack.mailbox
      .to(email)
      .flatMap(({text}) => /“(.*)” has joined/.exec(text)?.[1] ?? []);
  expect(toldTo(founder).sort()).toEqual([partner.displayName, 'みお Bcc: x']);
  expect(toldTo(partner)).toEqual([]);
  expect((await everyRow(stack)).join()).not.toContain(partner.issuedCode);
});

test("only the author's consent shares a receipt's products, and a move shares nothing", async () => {
  const willing = await newFounder(stack);
  const unwilling = await newPartner(stack, willing);
  await willing.api.changeProfile({reviewSharing: true});
  const register = (author, name, payer) =>
    author.register({
      payerId: payer.id,
      lines: [author.line(name, 198, {barcode: BARCODE})],
    });

  const {entry: kept} = await register(unwilling, '内緒の品', willing);
  await willing.api.changeEntry(kept.id, editOf(kept, {memo: '見た'}));
  const {entry: told} = await register(willing, '共有の品', unwilling);
  await jobsDone(stack);
  await moveOf(willing.api, told, willing.id);
  await jobsDone(stack);

  expect(
    stack.review.shares
      .map(({name}) => name)
      .filter(name => name.endsWith('の品')),
  ).toEqual(['共有の品']);
});

test('nothing names a member who was in a household once their account is deleted', async () => {
  const host = await furnishedMember(stack);
  const guest = await furnishedMember(stack, {host, inHousehold: true});
  await guest.make('DELETE /account');
  await jobsDone(stack);

  const traces = [
    guest.profile.id,
    guest.displayName,
    guest.email,
    guest.photoKey,
  ];
  expect(
    (await everyRow(stack)).filter(row =>
      traces.some(trace => row.includes(trace)),
    ),
  ).toEqual([]);
});
