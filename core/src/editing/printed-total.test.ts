import {randomUUID} from 'node:crypto';
import {linesYen, newLine} from './lines';
import {
  isMismatch,
  matchPrintedTotal,
  missingYen,
  totalChoices,
  withPrintedTotal,
} from './printed-total';

const line = unitPriceYen => ({
  ...newLine(randomUUID(), randomUUID()),
  name: '品',
  unitPriceYen,
});
const lines = [line(1000), line(916)];

test.each([
  [1616, -300, true],
  [1914, -2, true],
  [1915, -1, false],
  [1916, 0, false],
  [1917, 1, false],
  [1918, 2, true],
  [null, 0, false],
])(
  'lines of ¥1,916 against a printed %s lack %d, a mismatch: %s',
  (printedTotalYen, missing, mismatch) => {
    const draft = {lines, printedTotalYen};
    expect([missingYen(draft), isMismatch(draft)]).toEqual([missing, mismatch]);
  },
);

test.each([
  [{printedTotalYen: null}, []],
  [{printedTotalYen: 1001}, []],
  [{printedTotalYen: 1200}, [1200, 1000]],
  [{printedTotalYen: 800}, [800, 1000]],
  [{printedTotalYen: 1201}, [1000, 1201]],
  [{printedTotalYen: 1100, totalDoubted: true}, [1000, 1100]],
  [{printedTotalYen: 1000, totalDoubted: true}, [1000]],
])('lines of ¥1,000 with %j can be registered at %j', (read, amounts) => {
  expect(
    totalChoices({...read, lines: [line(1000)]}).map(({yen}) => yen),
  ).toEqual(amounts);
});

describe('a total that reads as ¥1,430 or ¥41,430', () => {
  const read = {...line(1430), ocrConfidence: 0.5};
  const draft = {
    lines: [{...read, name: 'ランチ'}],
    printedTotalYen: 1430,
    totalDoubted: true,
    otherTotal: {
      printedTotalYen: 41_430,
      lines: [{...read, unitPriceYen: 41_430}],
      insteadOf: [read],
    },
  };

  test('is asked about until the member has chosen', () => {
    expect(totalChoices(draft).map(({yen}) => yen)).toEqual([1430, 41_430]);
    expect(totalChoices(withPrintedTotal(draft, 1430))).toEqual([]);
    expect(totalChoices(withPrintedTotal(draft, 41_430))).toEqual([]);
  });

  test('takes the other amounts, keeps what was typed, and can be changed back', () => {
    const typed = {...draft, lines: [...draft.lines, line(5)]};
    const other = withPrintedTotal(typed, 41_430);
    expect(other.lines).toMatchObject([
      {name: 'ランチ', unitPriceYen: 41_430},
      {unitPriceYen: 5},
    ]);
    expect(withPrintedTotal(other, 1430).lines).toEqual(typed.lines);
  });

  test('leaves a line removed, and a price corrected that both readings share', () => {
    const [removed, misread] = [line(70), line(800)];
    const corrected = {...misread, unitPriceYen: 300};
    const edited = {
      ...draft,
      lines: [...draft.lines, corrected],
      otherTotal: {
        printedTotalYen: 41_430,
        lines: [...draft.otherTotal.lines, removed, misread],
        insteadOf: [read, removed, misread],
      },
    };
    expect(withPrintedTotal(edited, 41_430).lines).toMatchObject([
      {unitPriceYen: 41_430},
      corrected,
    ]);
  });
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
