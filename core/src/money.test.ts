import fc from 'fast-check';
import {formatYen, parseWhole, spreadYen, sumOf} from './money';

describe('parseWhole', () => {
  it.each([
    ['1280', 1280],
    ['￥１，２８０', 1280],
    [' 1,280 円', 1280],
    ['\\1、280', 1280],
    ['1280.00', 1280],
    ['+500', 500],
    ['▲100', -100],
    ['¥−100', -100],
    ['-0', 0],
  ])('reads %s', (typed, yen) => expect(parseWhole(typed)).toBe(yen));

  it.each(['', '12あ', '1.280', '1.000', '12.5', '1,28', '1e3', '-¥-5'])(
    'does not guess at "%s"',
    typed => expect(parseWhole(typed)).toBeNull(),
  );

  it('reads back whatever formatYen writes', () => {
    fc.assert(
      fc.property(fc.integer(), yen => {
        expect(parseWhole(formatYen(yen))).toBe(yen);
      }),
    );
  });
});

it('formats with separators and the sign first', () => {
  expect([0, 999, 1_000, -1_234_567].map(formatYen)).toEqual([
    '¥0',
    '¥999',
    '¥1,000',
    '-¥1,234,567',
  ]);
});

describe('spreadYen', () => {
  it('gives the odd yen to the largest remainders', () => {
    expect(spreadYen(10, [1, 2, 4])).toEqual([1, 3, 6]);
  });

  it('loses no yen, whatever the weights', () => {
    const yen = fc.integer({min: -99_999_999, max: 99_999_999});
    fc.assert(
      fc.property(
        yen,
        fc.array(yen, {minLength: 1, maxLength: 60}),
        (amount, weights) => {
          const shares = spreadYen(amount, weights);
          expect(sumOf(shares, share => share)).toBe(amount);
          expect(shares.every(Number.isInteger)).toBe(true);
        },
      ),
    );
  });
});
