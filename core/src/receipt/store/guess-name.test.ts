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
  ['in spaced letters', 'H I B A R I', 'HIBARI'],
  ['nowhere', '領収書\n2026/11/03 12:30', ''],
])('finds a name that stands %s', (_, heading, name) => {
  expect(guessName(parsedRows(heading), []).name).toBe(name);
});

test('finds a name that is signed at the foot', () => {
  expect(
    guessName(
      parsedRows('領収書'),
      parsedRows('合計  ¥500\n有限会社ひばり工房'),
    ).name,
  ).toBe('ひばり工房');
});
