import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {NativeModules} from 'react-native';

const root = fs.mkdtempSync(join(tmpdir(), 'phone-'));

// On a real folder, and as strict as iOS: it copies onto nothing, and removes only what is there.
NativeModules.ReactNativeFs = {
  getConstants: () => ({
    DocumentDirectoryPath: `${root}/documents`,
    CachesDirectoryPath: `${root}/caches`,
    TemporaryDirectoryPath: `${root}/tmp/`,
    FileTypeRegular: 'file',
    FileTypeDirectory: 'folder',
  }),
  exists: async path => fs.existsSync(path),
  mkdir: async path => fs.mkdirSync(path, {recursive: true}),
  copyFile: async (from, to) =>
    fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL),
  writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
  unlink: async path => fs.rmSync(path, {recursive: true}),
  readDir: async path =>
    fs.readdirSync(path, {withFileTypes: true}).map(item => ({
      name: item.name,
      path: join(path, item.name),
      type: item.isFile() ? 'file' : 'folder',
    })),
};
NativeModules.RNShare = {
  getConstants: () => ({}),
  open: async () => ({success: true}),
};
// The libraries look their native modules up as they load.
const {files} = jest.requireActual('./files.service');
const {shareSheet} = jest.requireActual('./share-sheet.service');

function put(name, content = name) {
  const path = join(root, name);
  fs.mkdirSync(dirname(path), {recursive: true});
  fs.writeFileSync(path, content);
  return `file://${path}`;
}

const everyFile = () =>
  fs
    .readdirSync(root, {recursive: true})
    .filter(name => fs.statSync(join(root, name)).isFile())
    .sort();

afterEach(() => fs.rmSync(root, {recursive: true, force: true}));

test('keeps a picture under its name, in place of an earlier one', async () => {
  for (const content of ['first', 'retaken']) {
    const uri = put('tmp/shot.jpg', content);
    await files.keep(uri, 'a.jpg');
    await files.release(uri);
  }
  const {uri, ...part} = await files.formPart('a.jpg');
  expect(fs.readFileSync(uri.replace('file://', ''), 'utf8')).toBe('retaken');
  expect(part).toEqual({name: 'a.jpg', type: 'image/jpeg'});
  expect(await files.list()).toEqual(['a.jpg']);
  await files.remove('a.jpg');
  expect(everyFile()).toEqual([]);
});

test('nothing fails on a phone with no files yet, but keeping a picture that is gone', async () => {
  await files.remove('a.jpg');
  await files.release(`file://${root}/tmp/gone.jpg`);
  await files.clearTemporaries();
  expect([await files.list(), await files.locate('a.jpg')]).toEqual([[], null]);
  await expect(
    files.keep(`file://${root}/tmp/gone.jpg`, 'a.jpg'),
  ).rejects.toThrow('ENOENT');
});

test('clears stranded shots, picked files and the last export, and nothing that is kept', async () => {
  const kept = [
    'caches/bugsnag/errors/unsent.json',
    'documents/pictures/draft.jpg',
  ];
  [
    ...kept,
    'tmp/part-of-a-long-receipt.jpg',
    'tmp/jp.tsumoreshi.app-Inbox/明細.csv',
    'caches/nitro_image_1.jpg',
    'caches/rn_image_picker_lib_temp_1.heic',
    'caches/3F2504E0-4F89-41D3-9A0C-0305E82C3301/import.csv',
  ].forEach(name => put(name));
  await shareSheet.shareCsv('医療費 2026.csv', '花子,1200');
  expect(fs.readFileSync(`${root}/caches/export/医療費 2026.csv`, 'utf8')).toBe(
    '花子,1200',
  );

  await files.clearTemporaries();
  expect(everyFile()).toEqual(kept);
});
