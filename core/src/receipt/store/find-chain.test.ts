import {allChains} from './chains';
import {findChain} from './find-chain';

const nameIn = (heading, foot = []) => findChain(heading, foot)?.chain.name;

test('knows over a thousand chains, each by every one of its spellings', () => {
  const chains = allChains();
  const unknown = chains.flatMap(({name, spellings}) =>
    spellings.filter(spelling => nameIn([spelling]) !== name),
  );
  expect(chains.length).toBeGreaterThan(1000);
  expect(unknown).toEqual([]);
});

test.each([
  [['マッモトキョシ'], 'マツモトキヨシ'],
  [['イトーヨー刀ドー みどり台店'], 'イトーヨーカドー'],
  [['MINlST0P'], 'ミニストップ'],
  [['MOS', 'BURGER'], 'モスバーガー'],
  [['LAWSON', 'ローソンストア100 みどり台店'], 'ローソンストア100'],
  [['AEON', 'まいばすけっと みどり台店'], 'まいばすけっと'],
  [['Seria', 'イトーヨーカドーみどり台店'], 'セリア'],
])('finds in %j the chain %s', (heading, name) => {
  expect(nameIn(heading)).toBe(name);
});

test('finds a chain in the small print when its logo was not read', () => {
  expect(nameIn(['みどり台店'], ['株式会社ヤオコー'])).toBe('ヤオコー');
});

test('the heading outweighs an advert', () => {
  expect(nameIn(['ガスト', 'バーミヤンでも使えます!'], ['バーミヤン'])).toBe(
    'ガスト',
  );
});

test.each([
  'イオンモールみどり台店',
  'イオンカード',
  'セブン銀行',
  'カーライフみどり',
  '緑市宇佐美1-2-3',
  'スーパーみどり',
  'さくら寿司',
  'フジ商店',
  'くすりのふじや',
  'SUNNY SIDE',
  'やましたストア',
])('sees no chain in %s', text => {
  expect(nameIn([text])).toBeUndefined();
});
