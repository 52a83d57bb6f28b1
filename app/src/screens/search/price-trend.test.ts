import {addDays} from '@tsumoreshi/core/dates';
import fc from 'fast-check';
import {AXIS_SECTIONS, priceAxis, priceTrend} from './price-trend';

const bought = (date, paidYen, quantity = 1) => ({
  date,
  paidYen,
  quantity,
  storeName: null,
});

it("averages one day's purchases by the piece", () => {
  expect(
    priceTrend([
      bought('2027-03-01', 600, 3),
      bought('2027-03-01', 240),
      bought('2027-03-08', 220),
    ]),
  ).toEqual({
    monthly: false,
    points: [
      {date: '2027-03-01', yen: 210},
      {date: '2027-03-08', yen: 220},
    ],
  });
});

it('draws ten years of weekly purchases as one point a month', () => {
  const {monthly, points} = priceTrend(
    Array.from({length: 521}, (_, week) =>
      bought(addDays('2017-01-01', week * 7), 200),
    ),
  );
  expect(monthly).toBe(true);
  expect(points).toHaveLength(120);
});

it('encloses any prices in round guides', () => {
  const yen = fc.oneof(fc.integer({min: -5, max: 400}), fc.nat(99_999_999));
  fc.assert(
    fc.property(fc.array(yen, {minLength: 2, maxLength: 4}), prices => {
      const {lowestYen, stepYen} = priceAxis(prices);
      expect(String(stepYen)).toMatch(/^[125]0*$/);
      expect(Number.isInteger(lowestYen / stepYen)).toBe(true);
      expect(lowestYen).toBeLessThanOrEqual(Math.min(...prices));
      expect(lowestYen + stepYen * AXIS_SECTIONS).toBeGreaterThanOrEqual(
        Math.max(...prices),
      );
    }),
    {seed: 1, numRuns: 2_000},
  );
});
