import {moneyForwardFile} from '@tsumoreshi/dev/src/csv-files/money-forward-file';
import {asShiftJis, throughExcel} from '@tsumoreshi/dev/src/csv-files/saving';
import {STATEMENT_FILES} from '@tsumoreshi/dev/src/csv-files/statement-files';
import {zaimFile} from '@tsumoreshi/dev/src/csv-files/zaim-file';
import {readBookFile} from './read-file';
import {hashOf} from './row-keys';
import {keysOf, planOf} from './test/importing';

const date = '2026-03-24';
const fare = {date, yen: 230, category: '交通'};

test('two ¥230 fares on one day are ¥460, also when imported twice', async () => {
  const file = zaimFile([fare, fare]);
  expect((await planOf(file)).expenseYen).toBe(460);
  expect(await planOf(file, await keysOf(file))).toMatchObject({
    fileEntries: [],
    knownRows: 2,
  });
});

test('an overlapping file adds only its new rows, also within a receipt', async () => {
  const milk = {date, shop: 'こだま市場', item: '牛乳', yen: 198};
  const known = await keysOf(zaimFile([fare, milk]));
  const plan = await planOf(
    zaimFile([fare, fare, milk, {...milk, item: 'パン', yen: 150}]),
    known,
  );
  expect(plan.knownRows).toBe(2);
  expect(plan.fileEntries.map(fileEntry => fileEntry.totalYen)).toEqual([
    230, 150,
  ]);
});

test('keys outlast Excel rereading cells and saving as Shift-JIS', async () => {
  const texts = [
    '1-2',
    '007',
    '4901234567894',
    '+α',
    '−20%割引',
    'true',
    '𠮷野 🍺 café〜',
  ];
  const file = zaimFile(texts.map(item => ({date, yen: 100, item})));
  expect(await keysOf(asShiftJis(throughExcel(file)))).toEqual(
    await keysOf(file),
  );
});

test('keys stay as books have stored them', async () => {
  const files = [
    zaimFile([{...fare, shop: 'ＪＲ東 ﾊﾞｽ', memo: 'a 1'}]),
    moneyForwardFile([
      {id: '-x', date, yen: -230, excluded: true},
      ...['abc', '-abc'].map(id => ({id, date, yen: -230})),
    ]),
    STATEMENT_FILES.rakutenCard,
  ];
  const [[zaim], [, ...moneyForward], [card]] = await Promise.all(
    files.map(async file => (await readBookFile(Buffer.from(file))).rows),
  );
  expect([zaim.releasedKey, ...moneyForward.map(row => row.key)]).toEqual([
    'row1:1n22grx1sciqa81f84z4m-1',
    'mf1:0qxi8sa12fdwrg1r0boc5',
    'row1:1wfcvkm1kfud551rwgb9v-1',
  ]);
  expect([zaim.key, card.key]).toEqual([
    'row1:0zf1s951pdpyfa0taznsg-1',
    'row1:0apwm39038keie1rce1gd-1',
  ]);
});

test('each third of the hash spreads similar rows as evenly as chance would', () => {
  const hashes = Array.from({length: 100_000}, (_, at) =>
    hashOf(`zaim|${date}|expense|${at % 1000}|品${Math.floor(at / 1000)}`),
  );
  expect(new Set(hashes).size).toBe(100_000);
  for (const start of [0, 7, 14]) {
    const lane = new Set(hashes.map(hash => hash.slice(start, start + 7)));
    // Among 100,000 values of 32 bits, about one pair is expected to meet.
    expect(lane.size).toBeGreaterThan(99_990);
  }
});
