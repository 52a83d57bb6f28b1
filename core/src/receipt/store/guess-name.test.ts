import {parsedRows} from '../test/paper';
import {guessName} from './guess-name';

test.each([
  [
    'under a greeting',
    '毎度ありがとうございます\nこもれび商店\n緑市若葉町1-2-3',
    'こもれび商店',
  ],
  [
    'under a slogan',
    '旬のおいしさを\nひばり青果\nTEL 03-5550-1234',
    'ひばり青果',
  ],
  ['under a scrap of its logo', 'ゑ門\nアトリエこもれび', 'アトリエこもれび'],
  [
    'beside its phone number',
    '領収書\n◆ひばり青果◆ 03-5550-1234',
    'ひばり青果',
  ],
  [
    'on two lines',
    '手打ちそば\nこもれび\n緑市若葉町1-2-3\n若葉ビル',
    '手打ちそば こもれび',
  ],
  [
    'again under its misread logo',
    'アトリエこもゑび\nアトリエこもれび若葉店\nTEL 03-5550-1234',
    'アトリエこもれび若葉店',
  ],
  ['after a label', '事業者名:株式会社ひばり工房', 'ひばり工房'],
  [
    'under its label, among those of a card slip',
    '取引区分 売上\n加盟店名\nひばり工房/係員3\n支払区分 一括',
    'ひばり工房',
  ],
  [
    'with レジ in it, over column headings',
    'ひばりレジャー\n品名  数量  金額',
    'ひばりレジャー',
  ],
  [
    'under a garbled logo',
    'ピ"ハゑり\nこもれび屋\nTEL 03-5550-1234',
    'こもれび屋',
  ],
  ['under its trade', '御食事処\nひばり', '御食事処 ひばり'],
  ['nowhere, though a branch does', '若葉台駅前店\nTEL 03-5550-1234', ''],
  [
    'over a wrapped address',
    'Hibari\n緑県緑市若葉2丁目\n3番4号\nTEL 03-5550-1234',
    'Hibari',
  ],
  [
    'over the word for its trade',
    '鶴亀\n製麺所\nTEL 03-5550-1234',
    '鶴亀 製麺所',
  ],
  ['a word to a row', 'BLUE\nDOOR\nCOFFEE\n緑区若葉1-2-3', 'BLUE DOOR COFFEE'],
  ['only in a greeting', '若葉店\nいつもまるよしをご利用いただき', 'まるよし'],
  ['only in a web address', '若葉店\nhttps://www.hibariya.co.jp', 'hibariya'],
  ['before its address', 'よろずや 東京都緑区若葉1-2-3', 'よろずや'],
  [
    'over its two trades',
    'Fika\nBOOKS & COFFEE\n03-5550-1234',
    'Fika BOOKS & COFFEE',
  ],
  ['before the title', 'よろずや 領収書', 'よろずや'],
  ['with a numbered branch', '市場食堂 2号店', '市場食堂 2号店'],
  ['in spaced letters', 'H I B A R I', 'HIBARI'],
  ['nowhere', '領収書\n2026/11/03 12:30', ''],
])('finds a name that stands %s', (_, heading, name) => {
  expect(guessName(parsedRows(heading), []).name).toBe(name);
});

test.each([
  ['有限会社ひばり工房', 'ひばり工房'],
  ['(株)ひばり工房 登録番号 T0000000000000', 'ひばり工房'],
  ['ひばり工房\n緑市若葉町1-2-3', 'ひばり工房'],
  ['TEL 03-5550-1234\nひばり工房', 'ひばり工房'],
  ['ひばり工房 若葉店', 'ひばり工房 若葉店'],
  ['ひばり歯科', 'ひばり歯科'],
])('finds a name that is signed at the foot as %j', (signature, name) => {
  const heading = parsedRows('領収書\n再診料  58点');
  const foot = parsedRows(`合計  ¥500\n${signature}`);
  expect(guessName(heading, foot).name).toBe(name);
});
