import {readdir} from 'node:fs/promises';
import {furnishedMember, samplesFor, send} from '../test/every-route';
import {everyRow, jobsDone, raceAt, stackForTests} from '../test/harness';

const stack = stackForTests();

const storedFiles = async () =>
  (
    await readdir(stack.mediaDirectory, {recursive: true, withFileTypes: true})
  ).filter(entry => entry.isFile());

const sendAs = (own, route) =>
  send(stack, own.accessToken, route, samplesFor(own)[route]);

test('removes the book and photos, leaves nothing that names the member, and says so by mail', async () => {
  const own = await furnishedMember(stack);
  await stack.signIn(own.email);
  expect(await storedFiles()).toHaveLength(2);

  await own.make('DELETE /account');
  await jobsDone(stack);

  const rows = await everyRow(stack);
  expect(new Set(rows.map(row => row.split(' ')[0]))).toEqual(
    new Set([
      'counted_days',
      'deleted_accounts',
      'directory_mark',
      'point_awards',
      'receipt_fingerprints',
      'sessions',
      'migrations',
      'point_months',
      'secret_checks',
      'products',
    ]),
  );
  expect(rows.join()).not.toContain(own.profile.id);
  expect(await storedFiles()).toEqual([]);
  expect(stack.mailbox.to(own.email).map(({subject}) => subject)).toContain(
    '【つもレシ】アカウントを削除しました / Your account is deleted',
  );
  expect(stack.loyalty.credits).toMatchObject([
    {cardReference: stack.loyalty.referenceOf(own.cardNumber), points: 1},
  ]);
});

test('signing in again starts an empty book, whose card has already earned that day', async () => {
  const own = await furnishedMember(stack);
  await own.make('DELETE /account');

  Object.assign(own, await stack.signIn(own.email));
  expect(own.profile.cardNumberMasked).toBe('');
  expect((await own.make('GET /entries')).entries).toEqual([]);
  await own.make('POST /card/link');
  await own.upload();
  own.word = 'another shop';
  expect((await own.make('POST /entries')).points).toMatchObject({
    result: 'already_earned',
    awards: [],
  });
});

test.each([
  'POST /entries',
  'POST /media',
  'PUT /profile',
  'POST /card/link',
  'DELETE /account',
])('%s, overtaken by the deletion, gets a 401', async route => {
  const own = await furnishedMember(stack);
  await jobsDone(stack);
  const [deletion, overtaken] = await raceAt(stack, 'sessions', [
    () => sendAs(own, 'DELETE /account'),
    () => sendAs(own, route),
  ]);
  expect([deletion.status, overtaken.status]).toEqual([204, 401]);
  await jobsDone(stack);
});
