import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {promises as files} from 'node:fs';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {LIMITS} from '@tsumoreshi/core/limits';
import sharp from 'sharp';
import {eventually} from '../../test/eventually';
import {
  jobsDone,
  raceAt,
  refusalOf,
  runScheduled,
  sql,
  stackForTests,
} from '../../test/harness';
import {newMember, newPicture} from '../../test/members';

const UPLOADS_PER_HOUR = 4;
const stack = stackForTests({RATE_LIMIT_UPLOAD: String(UPLOADS_PER_HOUR)});
let me;
beforeEach(async () => {
  me = await newMember(stack);
});

const upload = async bytes =>
  me.api.uploadPhoto(new Blob([await bytes], {type: 'image/jpeg'}));

async function filesOf(key) {
  await jobsDone(stack);
  return (await files.readdir(stack.mediaDirectory, {recursive: true})).filter(
    path => path.includes(key),
  );
}

test('a photo is hashed as it was sent, and kept upright, without its location, in a folder by its key', async () => {
  const sent = await newPicture()
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  expect((await sharp(sent).metadata()).exif).toBeDefined();

  const {key, imageHash} = await upload(sent);
  const kept = await sharp(
    Buffer.from(await (await me.api.downloadPhoto(key)).arrayBuffer()),
  ).metadata();

  expect(imageHash).toBe(createHash('sha256').update(sent).digest('hex'));
  expect(kept).toMatchObject({format: 'jpeg', width: 8, height: 16});
  expect(kept.exif).toBeUndefined();
  expect(await filesOf(key)).toEqual([
    `${key.slice(0, 2)}/${key.slice(2, 4)}/${key}.jpg`,
  ]);
});

// A small JPEG whose header claims 8,000 × 8,000 pixels.
async function hugePicture() {
  const jpeg = await newPicture().jpeg().toBuffer();
  const size = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  jpeg.writeUInt16BE(8000, size);
  jpeg.writeUInt16BE(8000, size + 2);
  return jpeg;
}

test.each([
  ['an empty file', 'photo_unreadable', () => ''],
  ['text', 'photo_unreadable', () => 'not a picture'],
  [
    'an SVG',
    'photo_unreadable',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  ['a GIF', 'photo_unreadable', () => newPicture().gif().toBuffer()],
  [
    'half a JPEG',
    'photo_unreadable',
    async () =>
      (await newPicture().resize(800).jpeg().toBuffer()).subarray(0, 2000),
  ],
  ['too many pixels', 'photo_too_large', hugePicture],
  [
    'too many bytes',
    'photo_too_large',
    () => Buffer.alloc(LIMITS.photoBytes + 1),
  ],
])('%s gives %s, and nothing is kept', async (_what, code, bytes) => {
  expect(await refusalOf(upload(bytes()))).toBe(code);
  expect(
    await sql(stack, 'SELECT FROM photos WHERE book_id = $1', me.id),
  ).toEqual([]);
});

async function stallUpload(bytes) {
  const {accessToken} = await stack.signIn();
  const unfinished = request(`${stack.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
    signal: AbortSignal.timeout(30_000),
  });
  unfinished.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
  );
  unfinished.write(Buffer.alloc(bytes));
  return unfinished;
}

test('stalled uploads wait on disk, let another through, and are let go when their callers hang up', async () => {
  const opening = jest.spyOn(files, 'open');
  const stalled = await Promise.all(Array(4).fill(1_000_000).map(stallUpload));
  const spools = () =>
    Promise.all(opening.mock.results.slice(0, 4).map(({value}) => value));
  await eventually(async () => {
    const stats = await Promise.all((await spools()).map(file => file.stat()));
    expect(stats).toMatchObject(Array(4).fill({size: 1_000_000, nlink: 0}));
  });

  expect(await refusalOf(upload(newPicture().jpeg().toBuffer()))).toBe(
    'accepted',
  );

  await Promise.all(stalled.map(each => once(each.destroy(), 'error')));
  await eventually(async () =>
    expect((await spools()).map(({fd}) => fd)).toEqual(Array(4).fill(-1)),
  );
  opening.mockRestore();
});

test('a photo is refused as it passes the limit, without waiting for the rest', async () => {
  const unfinished = await stallUpload(LIMITS.photoBytes + 1024);

  const [response] = await once(unfinished, 'response');
  const refusal = await json(response);
  unfinished.destroy();
  expect(refusal.code).toBe('photo_too_large');
});

test.each([
  ['application/json', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', '--b--\r\n'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"\r\n\r\ntext\r\n--b--\r\n',
  ],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut sho',
  ],
])('a body without a whole file is refused (%#)', async (type, body) => {
  const response = await me.fetch('/media', {
    method: 'POST',
    headers: {'content-type': type},
    body,
  });

  expect(await response.json()).toMatchObject({
    code: 'invalid_input',
    fields: [{path: 'file'}],
  });
});

test('uploads are rate-limited', async () => {
  const webp = newPicture().webp().toBuffer();
  await Promise.all(Array.from({length: UPLOADS_PER_HOUR}, () => upload(webp)));

  expect(await refusalOf(upload(webp))).toBe('rate_limited');
});

test("another member's photo cannot be read, deleted or attached", async () => {
  const {receiptImageKey, imageHash} = await (await newMember(stack)).receipt();

  expect(await refusalOf(me.api.downloadPhoto(receiptImageKey))).toBe(
    'not_found',
  );
  expect(await refusalOf(me.api.deletePhoto(receiptImageKey))).toBe(
    'not_found',
  );
  expect(await refusalOf(me.register({receiptImageKey, imageHash}))).toBe(
    'photo_missing',
  );
  expect(await filesOf(receiptImageKey)).toHaveLength(1);
});

test('a photo stays while any entry shows it, goes with the last, and can then be deleted again', async () => {
  const receipt = await me.receipt();
  const {receiptImageKey: key, imageHash} = receipt;
  await me.api.addEntry(receipt);
  const second = await me.enter({receiptImageKey: key, imageHash});

  await me.api.deleteEntry(receipt.id);
  await me.api.deletePhoto(key);
  expect(await filesOf(key)).toHaveLength(1);

  await me.api.deleteEntry(second.id);
  expect(await filesOf(key)).toEqual([]);
  expect(await refusalOf(me.api.deletePhoto(key))).toBe('accepted');
  expect(await refusalOf(me.api.downloadPhoto(key))).toBe('not_found');
});

test('a delete that races the entry taking the photo leaves it', async () => {
  const receipt = await me.receipt();

  await raceAt(stack, 'entries', [
    () => me.api.addEntry(receipt),
    () => me.api.deletePhoto(receipt.receiptImageKey),
  ]);

  expect(await filesOf(receipt.receiptImageKey)).toHaveLength(1);
});

test('the sweep takes only old unattached uploads, and their entry still earns after a new upload', async () => {
  const {entry} = await me.register({source: 'manual'});
  const photo = await newPicture().png().toBuffer();
  const late = await me.receipt({photo});
  await sql(
    stack,
    "UPDATE photos SET uploaded_at = now() - interval '25 hours'",
  );
  const fresh = await me.receipt();

  await runScheduled(stack, 'sweep_photos');

  const left = await Promise.all(
    [entry, late, fresh].map(one => filesOf(one.receiptImageKey)),
  );
  expect(left.map(found => found.length)).toEqual([1, 0, 1]);
  expect(await refusalOf(me.api.addEntry(late))).toBe('photo_missing');
  const {key} = await upload(photo);
  expect(
    (await me.api.addEntry({...late, receiptImageKey: key})).points.result,
  ).toBe('earned');
});

test('deleting the account removes its files, attached or not', async () => {
  const {entry} = await me.register();
  const unsent = await me.receipt();

  await me.api.deleteAccount();

  expect([
    await filesOf(entry.receiptImageKey),
    await filesOf(unsent.receiptImageKey),
  ]).toEqual([[], []]);
});
