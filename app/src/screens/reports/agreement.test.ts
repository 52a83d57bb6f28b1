import {entryContentSchema} from '@tsumoreshi/core/api/entries';
import {lineYen} from '@tsumoreshi/core/api/lines';
import {
  newBookCategories,
  uncategorisedOf,
} from '@tsumoreshi/core/book/categories';
import {totalsOf} from '@tsumoreshi/core/book/totals';
import {addDays, daysBetween, weekdayOf} from '@tsumoreshi/core/dates';
import {sumOf} from '@tsumoreshi/core/money';
import {periodContaining} from '@tsumoreshi/core/periods';
import {breakdownOf} from '@tsumoreshi/core/reports/breakdown';
import {partsInCategory} from '@tsumoreshi/core/reports/category-parts';
import {byCategory} from '@tsumoreshi/core/reports/groupings';
import {periodsUpTo} from '@tsumoreshi/core/reports/spans';
import {kindTrend} from '@tsumoreshi/core/reports/trend';
import {item, manual} from '@tsumoreshi/dev/src/contract/test/samples';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {overlay} from '../../sync/entries/overlay';
import {bookDays, calendarWeeks, dayTotals} from '../history/figures/days';

const categories = newBookCategories(randomUUID).reverse();
const book = {
  categories,
  categoryOf: (id, kind) =>
    categories.find(category => category.id === id) ??
    uncategorisedOf(categories, kind),
};

// Eight months around a new year and a leap day.
const anyDay = fc.nat(240).map(days => addDays('2027-09-01', days));

// One of them has since been deleted.
const anyCategoryId = kind =>
  fc.constantFrom(
    randomUUID(),
    ...categories.filter(category => category.kind === kind).map(({id}) => id),
  );

const anyLines = kind =>
  fc
    .array(
      fc.record({
        role: fc.constantFrom(
          'item',
          'item',
          'item',
          'discount',
          'tax',
          'adjustment',
        ),
        yen: fc.nat(50_000),
        quantity: fc.integer({min: 1, max: 5}),
        categoryId: anyCategoryId(kind),
        taxRate: fc.constantFrom(null, 8, 10),
        coin: fc.boolean(),
      }),
      {maxLength: 8},
    )
    .map(drawn =>
      drawn.reduce((lines, {yen, coin, ...rest}) => {
        const isDiscount = rest.role === 'discount';
        const lowers = isDiscount || (rest.role === 'adjustment' && coin);
        const parent =
          isDiscount && coin
            ? lines.find(({role}) => role === 'item')
            : undefined;
        return [
          ...lines,
          item('品物', lowers ? 0 - yen : yen, {
            ...rest,
            parentLineId: parent?.id ?? null,
          }),
        ];
      }, []),
    );

const anyEntryOf = kind =>
  fc
    .record({
      date: anyDay,
      refund: kind === 'expense' ? fc.boolean() : fc.constant(false),
      totalYen: fc.integer({min: 1, max: 99_999_999}),
      categoryId: fc.option(anyCategoryId(kind)),
      lines: anyLines(kind),
    })
    .map(drawn => ({
      ...manual({...drawn, kind}),
      totalYen:
        drawn.lines.length > 0 ? sumOf(drawn.lines, lineYen) : drawn.totalYen,
      id: randomUUID(),
      version: 1,
      revision: 1,
      registeredAt: `${drawn.date}T03:00:00.000Z`,
    }))
    .filter(entry => entryContentSchema.safeParse(entry).success);

const forAnyBook = check =>
  fc.assert(
    fc.property(
      fc.array(fc.oneof(anyEntryOf('expense'), anyEntryOf('income')), {
        maxLength: 80,
        size: 'max',
      }),
      fc.integer({min: 1, max: 28}),
      anyDay,
      fc.constantFrom('expense', 'income'),
      (all, startDay, today, kind) => {
        const entriesIn = period => overlay(all, new Map(), period);
        const period = periodContaining(today, startDay);
        const homeOn = day =>
          totalsOf(entriesIn(periodContaining(day, startDay)))[`${kind}Yen`];
        check({
          all,
          kind,
          today,
          period,
          entries: entriesIn(period),
          entriesIn,
          homeOn,
        });
      },
    ),
    {seed: 20270325, numRuns: 100},
  );

const barsUpTo = ({period, entriesIn, kind}) => {
  const periods = periodsUpTo(period, 6);
  return kindTrend(periods.flatMap(entriesIn), periods, kind);
};

const categoryRing = (entries, kind) =>
  breakdownOf(entries, byCategory(book, kind, 'period'), null);

it('shows the same yen on Home, in the list, the calendar, the ring and the last bar', () =>
  forAnyBook(drawn => {
    const {kind, today, period, entries, homeOn} = drawn;
    const sumOfDays = days =>
      sumOf(days.flatMap(dayTotals), total =>
        total.kind === kind ? total.yen : 0,
      );
    const home = homeOn(today);
    expect({
      list: sumOfDays(bookDays(entries)),
      calendar: sumOfDays(
        calendarWeeks(period, entries).flat().filter(Boolean),
      ),
      ring: categoryRing(entries, kind).totalYen,
      bar: barsUpTo(drawn).at(-1).yen,
    }).toEqual({list: home, calendar: home, ring: home, bar: home});
  }));

it('counts each entry in one bar, which shows what Home showed then', () =>
  forAnyBook(drawn => {
    const bars = barsUpTo(drawn);
    const covered = drawn.all.filter(
      ({date, kind}) =>
        kind === drawn.kind &&
        date >= bars[0].period.from &&
        date <= drawn.period.to,
    );
    expect(bars).toHaveLength(6);
    expect(bars.map(({yen}) => yen)).toEqual(
      bars.map(({period}) => drawn.homeOn(period.to)),
    );
    expect(sumOf(bars, ({yen}) => yen)).toBe(
      sumOf(covered, ({refund, totalYen}) => (refund ? -totalYen : totalYen)),
    );
  }));

it("gives each category the sum of its entries, in the member's order, and a slice only above zero", () =>
  forAnyBook(({kind, entries}) => {
    const {legend, slices} = categoryRing(entries, kind);
    const named = legend.map(({group}) => group);
    expect(named).toEqual(
      categories.filter(category => named.includes(category)),
    );
    for (const figure of legend) {
      expect(
        sumOf(partsInCategory(entries, figure.group, book), ({yen}) => yen),
      ).toBe(figure.yen);
      expect(slices.includes(figure)).toBe(figure.yen > 0);
    }
    expect(sumOf(legend, ({share}) => share)).toBeCloseTo(
      Math.sign(slices.length),
    );
  }));

it("puts every day of the period under its weekday, with the list's entries for it", () =>
  forAnyBook(({period, entries}) => {
    const places = calendarWeeks(period, entries).flat();
    const days = places.filter(Boolean);
    expect(days).toHaveLength(daysBetween(period.from, period.to) + 1);
    expect(days.map(({day}) => weekdayOf(day))).toEqual(
      days.map(day => places.indexOf(day) % 7),
    );
    expect(days.filter(day => day.entries.length > 0).reverse()).toEqual(
      bookDays(entries),
    );
  }));
