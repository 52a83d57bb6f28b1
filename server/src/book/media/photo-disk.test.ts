import {promises as files} from 'node:fs';
import {mkdir, readdir, rename, rm, rmdir} from 'node:fs/promises';
import {otherServersOf} from '../../test/another-server';
import {call} from '../../test/call';
import {eventually} from '../../test/eventually';
import {refusalOf, sql, stackForTests} from '../../test/harness';
import {newMember, newPicture} from '../../test/members';

const stack = stackForTests({RATE_LIMIT_UPLOAD: '2'});
const startAnother = otherServersOf(stack);
let me;
beforeEach(async () => {
  me = await newMember(stack);
});
afterEach(() => jest.restoreAllMocks());

const health = async () => (await call(stack, 'GET /health')).status;

async function threeUploads() {
  const photo = new Blob([await newPicture().jpeg().toBuffer()]);
  const upload = () => refusalOf(me.api.uploadPhoto(photo));
  return [await upload(), await upload(), await upload()];
}
const ALL_FAILED = Array(3).fill('server_fault');
const WHOLE_QUOTA = ['accepted', 'accepted', 'rate_limited'];

/** Leaves the empty directory that the volume was mounted on, and checks that it stays empty. */
async function whileUnmounted(work) {
  const {MEDIA_DIRECTORY: directory} = stack.environment;
  await rename(directory, `${directory}-volume`);
  await mkdir(directory);
  try {
    await work();
    expect(await readdir(directory)).toEqual([]);
  } finally {
    await rm(directory, {recursive: true});
    await rename(`${directory}-volume`, directory);
  }
}

test('a volume that is not mounted is unhealthy, takes no photo and costs no quota', async () => {
  await whileUnmounted(async () => {
    expect(await health()).toBe(500);
    expect(await threeUploads()).toEqual(ALL_FAILED);
    await expect(startAnother()).rejects.toThrow('not mounted');
  });

  expect(await health()).toBe(200);
  expect(await threeUploads()).toEqual(WHOLE_QUOTA);
});

test('a photo on a volume that is not mounted is taken neither for lost nor for removed', async () => {
  const {receiptImageKey: key} = await me.receipt();

  await whileUnmounted(async () => {
    expect(await refusalOf(me.api.downloadPhoto(key))).toBe('server_fault');
    await me.api.deletePhoto(key);
    await eventually(async () =>
      expect(
        await sql(
          stack,
          'SELECT task_identifier FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
        ),
      ).toEqual([{task_identifier: 'remove_photo_files'}]),
    );
  });
});

test("a directory from 1.0.0 is taken on by its photos, and an empty one in its place isn't", async () => {
  await me.register();
  await rmdir(`${stack.environment.MEDIA_DIRECTORY}/mounted`);
  await sql(stack, 'DELETE FROM directory_mark');

  await whileUnmounted(() =>
    expect(startAnother()).rejects.toThrow('not mounted'),
  );
  await startAnother();

  expect(await health()).toBe(200);
});

test('a disk without room for a photo is unhealthy', async () => {
  jest.spyOn(files, 'statfs').mockResolvedValue({bsize: 4096, bavail: 100});

  expect(await call(stack, 'GET /health')).toMatchObject({
    status: 500,
    body: {reason: expect.stringContaining('full')},
  });
});

test('a disk that refuses writes is unhealthy until it takes them again, and costs no quota', async () => {
  const writing = jest
    .spyOn(files, 'writeFile')
    .mockRejectedValue(Object.assign(new Error(), {code: 'ENOSPC'}));
  expect(await threeUploads()).toEqual(ALL_FAILED);
  expect(await health()).toBe(500);

  writing.mockRestore();
  expect(await health()).toBe(200);
  expect(await threeUploads()).toEqual(WHOLE_QUOTA);
});

test("a refusal that is the member's own doing still counts", async () => {
  await refusalOf(me.api.uploadPhoto(new Blob(['words'])));

  expect((await threeUploads())[1]).toBe('rate_limited');
});
