import {correctionsOf} from '../corrections';
import {shopsOf} from '../store/known-shops';
import {categoryId, draftOf} from '../test/member';
import {textLines} from '../test/paper';

const read = (shop, line, book) =>
  draftOf(
    textLines(
      `${shop}\nTEL 03-5550-${line}\n登録番号 T1234567890123\nふわりん ¥340\n合計 ¥340`,
    ),
    book,
  );

const renamed = (shop, storeName) => ({
  corrections: correctionsOf({...read(shop, 1111), storeName}),
});

test.each([
  ['ライフ', 'ライフ 若葉店', 'ライフ', null],
  ['ライフ', '駅前のスーパー', 'ライフ', null],
  ['ゑもれひ', 'ライフ若葉店', 'ライフ', 'guessed'],
  ['ゑもれひ', 'こもれび 若葉店', 'こもれび', 'guessed'],
  ['ゑもれひ', 'こもれび若葉店', 'ゑもれひ', 'guessed'],
])(
  'once %s is named %s, another branch is %s with doubt %s',
  (shop, typed, storeName, storeDoubt) => {
    const book = renamed(shop, typed);
    expect(read(shop, 1111, book)).toMatchObject({
      storeName: typed,
      storeDoubt: null,
    });
    expect(read(shop, 2222, book)).toMatchObject({storeName, storeDoubt});
  },
);

test("a shop's corrected name also tells what it sells", () => {
  const {lines} = read('ゑもれひ', 1111, renamed('ゑもれひ', 'こもれび食堂'));
  expect(lines[0].categoryId).toBe(categoryId('dining'));
});

test.each([
  ['アトリ工こもれひ', 'アトリエこもれび', null],
  ['アトリエこもゑび', 'アトリエこもれび', 'guessed'],
  ['ひばり精肉', 'ひばり精肉', null],
  ['つぐみマート南口店', 'つぐみマート南口店', null],
])(
  "among the book's shops, %s is %s with doubt %s",
  (shop, storeName, storeDoubt) => {
    const shops = shopsOf(
      ['アトリエこもれび 若葉店', 'ひばり青果', 'つぐみマート北口店', null].map(
        name => ({kind: 'expense', storeName: name}),
      ),
    );
    expect(read(shop, 1111, {shops})).toMatchObject({storeName, storeDoubt});
  },
);
