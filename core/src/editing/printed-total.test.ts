import {randomUUID} from 'node:crypto';
import {linesYen, newLine} from './lines';
import {matchPrintedTotal, missingYen} from './printed-total';

const line = unitPriceYen => ({
  ...newLine(randomUUID(), randomUUID()),
  name: '品',
  unitPriceYen,
});
const lines = [line(1000), line(916)];

test.each([
  [1616, -300],
  [1914, -2],
  [1915, 0],
  [1916, 0],
  [1917, 0],
  [1918, 2],
  [null, 0],
])('lines of ¥1,916 against a printed %s lack %d', (printed, missing) => {
  expect(missingYen(lines, printed)).toBe(missing);
});

test('one adjustment brings the lines to the printed total and bends none of them', () => {
  expect(matchPrintedTotal(lines, 1616, line(0))).toEqual([
    ...lines,
    expect.objectContaining({role: 'adjustment', unitPriceYen: -300}),
  ]);
});

test('adjusting again changes that line, and removes it once it is not needed', () => {
  const adjusted = matchPrintedTotal(lines, 1616, line(0));
  const again = matchPrintedTotal(adjusted, 2000, line(0));
  expect([again.length, linesYen(again)]).toEqual([3, 2000]);
  expect(matchPrintedTotal(adjusted, 1916, line(0))).toEqual(lines);
});
