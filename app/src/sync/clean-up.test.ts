import {receipt} from '@tsumoreshi/dev/src/contract/test/samples';
import {openBareSession} from '@tsumoreshi/dev/src/memory-device/bare-session';
import {
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';

let server, phone;

beforeEach(async () => {
  ({server, phone} = await signedInPhone());
});

/** Gives a function that lists what the phone still holds for that member. */
async function signOutWithUnsent(email) {
  await phone.signIn(email);
  await phone.refresh();
  const {accountKey} = phone.client;
  phone.network.setOnline(false);
  await phone.add(receipt());
  await phone.session.signOut();
  phone.network.setOnline(true);
  return async () =>
    [
      ...(await phone.storage.getAllKeys()),
      ...(await phone.files.list()),
    ].filter(name => name.includes(accountKey));
}

async function deleteElsewhere(email) {
  const {api} = await openBareSession(
    server.backend,
    await server.authorise(email),
  );
  await api.deleteAccount();
}

test.each([
  ['a launch', () => phone.restart()],
  ['signing out', () => phone.session.signOut()],
  ['deleting the account', () => phone.session.deleteAccount()],
])('%s clears the temporaries', async (_event, happen) => {
  phone.newPicture();
  await happen();
  expect(phone.temporaryFiles()).toEqual([]);
});

test("a signed-out phone wipes a deleted account's unsent work at its next launch, and keeps another's", async () => {
  const deleted = await signOutWithUnsent('gone@example.com');
  const other = await signOutWithUnsent('stays@example.com');
  const kept = await other();
  await deleteElsewhere('gone@example.com');
  await phone.restart();
  await quiet();
  expect(kept).toContainEqual(expect.stringMatching(/^outbox/));
  expect([await deleted(), await other()]).toEqual([[], kept]);
});

test('a member who deleted their account elsewhere and joins again starts with nothing', async () => {
  const held = await signOutWithUnsent('again@example.com');
  await deleteElsewhere('again@example.com');
  await phone.signIn('again@example.com');
  expect(await held()).toEqual([]);
});

test('an account that a restored server lacks keeps its work, until it is deleted under its new id', async () => {
  const restore = await server.backUp();
  const held = await signOutWithUnsent('late@example.com');
  const before = await held();
  await restore();
  await phone.restart();
  await quiet();
  expect(await held()).toEqual(before);

  await phone.signIn('late@example.com');
  await phone.session.signOut();
  await deleteElsewhere('late@example.com');
  await phone.restart();
  await quiet();
  expect(await held()).toEqual([]);
});
