import {scanWithCorners} from '@tsumoreshi/dev/src/receipts/scan';
import {paperRows} from '../test/paper';
import {readShots} from './read-shots';

const PAPER = paperRows(`
  スーパーひだまり
  2027年3月10日(水) 12:00
  キャベツ  ¥198
  にんじん  ¥158
  牛乳  ¥248
  牛乳  ¥248
  牛乳  ¥248
  トマト  ¥398
  バナナ  ¥168
  食パン  ¥178
  シャンプー  ¥598
  合計  ¥2,442
  お預り  ¥3,000
  お釣り  ¥558`);
const AMOUNTS = [198, 158, 248, 248, 248, 398, 168, 178, 598];

const shotOf = rows => ({
  lines: scanWithCorners(rows, {turn: 0, curl: 0}),
  width: 520,
  height: rows.length * 30,
});
const read = (...shots) => readShots(shots.map(shotOf));
const amountsOf = ({reading}) => reading.lines.map(line => line.amountYen);

test.each([
  ['repeats inside the overlap', PAPER.slice(0, 8), PAPER.slice(3)],
  ['an overlap of nothing but repeats', PAPER.slice(0, 6), PAPER.slice(5)],
  ['an overlap in the heading', PAPER.slice(0, 2), PAPER],
  ['the same shot twice', PAPER, PAPER],
  ['three shots', PAPER.slice(0, 6), PAPER.slice(3, 10), PAPER.slice(8)],
  [
    'rows cut through by both edges',
    [...PAPER.slice(0, 9), ['良ハ', '¥1']],
    [['十于', '¥2'], ...PAPER.slice(7)],
  ],
  [
    'a price misread in one shot',
    PAPER.slice(0, 11).with(7, ['トマ人', '¥12']),
    PAPER.slice(6),
  ],
  [
    'a row missed in one shot',
    PAPER.slice(0, 11).toSpliced(7, 1),
    PAPER.slice(6),
  ],
])('%s', (_name, ...shots) => {
  const joined = read(...shots);
  expect(amountsOf(joined)).toEqual(AMOUNTS);
  expect(joined.reading).toMatchObject({totalYen: 2442, joinDoubted: false});
});

test.each([
  ['rows between the shots are missing', PAPER.slice(0, 4), PAPER.slice(8)],
  ['the total is out of view', PAPER.slice(0, 8), PAPER.slice(3, 11)],
  ['a shot has no text', PAPER.slice(0, 8), []],
  ['the shots are in the wrong order', PAPER.slice(7), PAPER.slice(0, 9)],
])('it warns when %s', (_name, ...shots) => {
  expect(read(...shots).reading.joinDoubted).toBe(true);
});

test('the slices show each row once, and the frames are in their picture', () => {
  const shots = [PAPER.slice(0, 6), PAPER.slice(3, 10), PAPER.slice(8)];
  const {reading, slices} = read(...shots);
  const nameAt = ({top, height}) => {
    let y = top + height / 2;
    for (const [at, slice] of slices.entries()) {
      if (y < slice.height) {
        return shots[at][Math.floor((slice.top + y) / 30)][0];
      }
      y -= slice.height;
    }
  };
  expect(reading.lines.map(({frame}) => nameAt(frame))).toEqual(
    PAPER.slice(2, 11).map(([name]) => name),
  );
  expect(nameAt(reading.frames.total)).toBe('合計');
  const height = slices.reduce((sum, slice) => sum + slice.height, 0);
  expect(Math.round(height / 30)).toBe(PAPER.length);
});
