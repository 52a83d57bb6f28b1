import {parsedRows} from '../test/paper';
import {readStore} from './read-store';

test.each([
  [
    'a chain',
    'ウエルシア\nりんご  ¥120',
    {name: 'ウエルシア', kind: 'drugstore', doubt: null},
  ],
  [
    'a shop that says its trade',
    'ひばり食堂\n定食  ¥800\nニトリの隣',
    {name: 'ひばり食堂', kind: 'restaurant', doubt: 'guessed'},
  ],
  [
    'a shop whose receipt gives its trade away',
    'こもれび\n定食  ¥800\n2名',
    {name: 'こもれび', kind: 'restaurant'},
  ],
  [
    'no shop in a product named after one',
    '領収書\nスターバックス ラテ  ¥220',
    {name: '', doubt: 'missing'},
  ],
])('reads %s', (_, paper, store) => {
  expect(readStore(parsedRows(paper), 1, 2)).toMatchObject(store);
});

test.each([
  ['こもれびマート', 'supermarket', null],
  ['喫茶ポプラ', 'restaurant', null],
  ['こも"れびマート', 'supermarket', 'guessed'],
  ['こも乳びマート', 'supermarket', 'guessed'],
  ['こもれび', 'unknown', 'guessed'],
])('reads %s above an address as a %s, with doubt %s', (name, kind, doubt) => {
  const rows = parsedRows(`${name}\n緑市若葉町1-2-3\nTEL 03-5550-1234`);
  expect(readStore(rows, 3, 3)).toMatchObject({name, kind, doubt});
});

test.each([
  ['ひばり食堂\nイトーヨーカドー若葉店', {name: 'ひばり食堂'}],
  ['アトリエこもれび\nイオン若葉店', {name: 'アトリエこもれび'}],
  ['スーパーマーケット\nヤオコー若葉店', {name: 'ヤオコー'}],
  ['マツモト干ヨシ\n若葉店', {name: 'マツモトキヨシ'}],
  ['ダイソー イトーヨーカドー若葉店', {name: 'ダイソー'}],
  ['DAISO\nStandard Products', {name: 'ダイソー'}],
  ['とんかつ花 ヨドバシ若葉店', {kind: 'restaurant'}],
  ['ライフ薬局 若葉店', {name: 'ライフ薬局 若葉店', kind: 'drugstore'}],
  ['喫茶ポプラ\n若葉店', {name: '喫茶ポプラ'}],
  ['コープわかば\n緑店', {name: 'コープわかば', kind: 'supermarket'}],
  ['ひだまり\n西友若葉店内', {name: 'ひだまり'}],
  ['ひだまり\n若葉郵便局となり', {name: 'ひだまり'}],
  ['ひだまり\n緑区若葉1-2-3 ヨドバシ若葉ビル', {name: 'ひだまり'}],
  ['えきそば若葉\n(株)JR東日本クロスステーション', {name: 'えきそば若葉'}],
  ['領収書\nドトール 若葉ビル 1F', {name: 'ドトールコーヒー'}],
  ['お、ねだん以上。\n若葉店', {name: 'ニトリ'}],
  ['COFFEE\n緑区若葉1-2-3', {doubt: 'guessed'}],
])('reads the heading %j as %j', (heading, store) => {
  expect(readStore(parsedRows(heading), 2, 2)).toMatchObject(store);
});

test.each([
  ['若葉二丁目店', {name: 'ローソン', kind: 'convenience', doubt: 'guessed'}],
  ['ひだまり', {name: 'ひだまり'}],
])('with a chain’s own brand, reads %s as %j', (heading, store) => {
  const rows = parsedRows(`${heading}\nからあげクン  ¥248`);
  expect(readStore(rows, 1, 2)).toMatchObject(store);
});
