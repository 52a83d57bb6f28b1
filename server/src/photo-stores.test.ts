import {randomBytes, randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {startBucket} from '@tsumoreshi/dev/src/buckets/start-bucket';
import {listen} from '@tsumoreshi/dev/src/partners/listen';
import {EntityManager} from 'typeorm';
import {StoreCheck} from './book/media/store-check.service';
import {MovePhotosCommand} from './operator/move-photos.command';
import {BucketStore} from './platform/photos/bucket-store';
import {DirectoryStore} from './platform/photos/directory-store';
import {MovingStore} from './platform/photos/moving-store';
import {PHOTO_STORE} from './platform/photos/photo-files.service';
import {call} from './test/call';
import {jobsDone, stackForTests} from './test/harness';
import {newMember} from './test/members';

// A SeaweedFS that has just started can take 20 seconds over a write.
const PATIENCE_MS = 60_000;
jest.setTimeout(3 * PATIENCE_MS);

const onBoth = {PARTNER_TIMEOUT_MS: String(PATIENCE_MS)};
const onBucket = {...onBoth, MEDIA_DIRECTORY: ''};
let s3, bucket, directory;

const bucketWith = (changes, timeoutMs = PATIENCE_MS) =>
  new BucketStore({...s3.settings, ...changes}, timeoutMs);
const unmounted = () => new DirectoryStore(join(directory.path, 'mounted'));

beforeAll(async () => {
  s3 = await startBucket();
  Object.assign(onBucket, s3.variables);
  Object.assign(onBoth, s3.variables);
  bucket = bucketWith({});
  directory = new DirectoryStore(
    await mkdtemp(join(tmpdir(), 'tsumoreshi-media-')),
  );
  await directory.mark();
});
afterAll(async () => {
  await s3.stop();
  await rm(directory.path, {recursive: true});
});
afterEach(() => jest.restoreAllMocks());

const holds = async (store, key, bytes) =>
  bytes.equals(await buffer(await store.read(key)));

describe.each([
  ['a directory', () => directory],
  ['a bucket', () => bucket],
  ['both', () => new MovingStore(directory, bucket)],
])('%s', (_, store) => {
  test.each([1, 600_000, 12_000_000])(
    'gives back the %d bytes that were written last',
    async size => {
      const [key, bytes] = [randomUUID(), randomBytes(size)];
      await store().write(key, Buffer.from('earlier'));
      await store().write(key, bytes);

      expect(await holds(store(), key, bytes)).toBe(true);
    },
  );

  test('removes one photo and not its neighbour, and can do so twice', async () => {
    const [key, bytes] = [randomUUID(), randomBytes(9)];
    const neighbour = key.slice(0, 4) + randomUUID().slice(4);
    await Promise.all([key, neighbour].map(each => store().write(each, bytes)));

    await store().remove(key);
    await store().remove(key);

    expect(await store().read(key)).toBeNull();
    expect(await holds(store(), neighbour, bytes)).toBe(true);
  });

  test('has no trouble, and no photo that was never written', async () => {
    expect(await store().findTrouble()).toBeNull();
    expect(await store().read(randomUUID())).toBeNull();
  });
});

test.each([
  ['a directory that is not mounted', unmounted, 'not mounted'],
  [
    'a bucket with the wrong key',
    () => bucketWith({accessKeyId: 'wrong'}),
    '403',
  ],
])('%s fails every call, and says why', async (_, open, cause) => {
  const [store, key] = [open(), randomUUID()];

  expect(await store.findTrouble()).toContain(cause);
  await expect(store.write(key, randomBytes(9))).rejects.toBeDefined();
  await expect(store.read(key)).rejects.toBeDefined();
  await expect(store.remove(key)).rejects.toBeDefined();
});

test('a bucket that is missing or silent is trouble', async () => {
  const silent = await listen(createServer(), {host: '127.0.0.1'});
  const trouble = await bucketWith({endpoint: silent.url}, 50).findTrouble();
  await silent.stop();

  expect(trouble).toContain('not answering');
  expect(await bucketWith({name: 'missing'}).findTrouble()).toContain('404');
});

describe('a server with a bucket and no directory', () => {
  const stack = stackForTests(onBucket);

  test('is healthy, keeps a photo there, serves it and deletes it', async () => {
    const me = await newMember(stack);
    const {id, receiptImageKey: key} = (await me.register()).entry;
    const served = await (await me.api.downloadPhoto(key)).arrayBuffer();

    expect((await call(stack, 'GET /health')).status).toBe(200);
    expect(await holds(bucket, key, Buffer.from(served))).toBe(true);
    await me.api.deleteEntry(id);
    await jobsDone(stack);
    expect(await bucket.read(key)).toBeNull();
  });
});

describe('moving a directory to a bucket', () => {
  const stack = stackForTests(onBoth);
  let store;
  beforeEach(() => {
    store = stack.server.get(PHOTO_STORE);
  });

  async function oldPhoto() {
    const [key, bytes] = [randomUUID(), randomBytes(5000)];
    await store.directory.write(key, bytes);
    return {key, bytes};
  }

  async function movePhotos() {
    const log = jest.spyOn(console, 'log').mockImplementation();
    jest.spyOn(console, 'error').mockImplementation();
    await new MovePhotosCommand(
      store,
      stack.server.get(StoreCheck),
      stack.server.get(EntityManager),
    ).run();
    const {exitCode = 0} = process;
    process.exitCode = undefined;
    const left = await Readable.from(store.directory.keys()).toArray();
    return {exitCode, said: log.mock.lastCall[0], left: left.length};
  }

  test('keeps the photos that the bucket refused or spoiled, and a second run takes those', async () => {
    const photos = await Promise.all(Array.from({length: 20}, oldPhoto));
    jest
      .spyOn(store.bucket, 'write')
      .mockRejectedValueOnce(new Error('Full'))
      .mockImplementationOnce(key => bucket.write(key, Buffer.from('spoiled')));
    const allAreIn = async place =>
      (
        await Promise.all(
          photos.map(({key, bytes}) => holds(place, key, bytes)),
        )
      ).every(Boolean);

    expect(await movePhotos()).toEqual({
      exitCode: 1,
      said: 'Moved: 18',
      left: 2,
    });
    expect(await allAreIn(store)).toBe(true);
    expect(await movePhotos()).toEqual({
      exitCode: 0,
      said: 'Moved: 2',
      left: 0,
    });
    expect(await movePhotos()).toEqual({
      exitCode: 0,
      said: 'Moved: 0',
      left: 0,
    });
    expect(await allAreIn(bucket)).toBe(true);
  });

  test('does not bring back a photo that is deleted meanwhile', async () => {
    const {key, bytes} = await oldPhoto();
    jest.spyOn(store.bucket, 'write').mockImplementationOnce(async () => {
      await store.remove(key);
      await bucket.write(key, bytes);
    });

    await movePhotos();

    expect(await store.read(key)).toBeNull();
  });
});
