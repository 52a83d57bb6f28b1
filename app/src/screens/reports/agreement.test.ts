import {counting, payment} from '@tsumoreshi/core/api/fields';
import {categoryName} from '@tsumoreshi/core/book/categories';
import {totalsOf} from '@tsumoreshi/core/book/totals';
import {exportHeader, exportRows} from '@tsumoreshi/core/csv/write-export';
import {daysBetween, weekdayOf} from '@tsumoreshi/core/dates';
import {sumOf} from '@tsumoreshi/core/money';
import {breakdownOf} from '@tsumoreshi/core/reports/breakdown';
import {partsInCategory} from '@tsumoreshi/core/reports/category-parts';
import {comparisonOf} from '@tsumoreshi/core/reports/comparison';
import {byCategory, byField} from '@tsumoreshi/core/reports/groupings';
import {recapOf} from '@tsumoreshi/core/reports/recap';
import {periodsUpTo, yearOfPeriod} from '@tsumoreshi/core/reports/spans';
import {categoryTrend, kindTrend} from '@tsumoreshi/core/reports/trend';
import {yearReport} from '@tsumoreshi/core/reports/year';
import {searchEntries} from '@tsumoreshi/core/search/search-entries';
import {rowsByHeading} from '@tsumoreshi/dev/src/csv-files/opening';
import {bookDays, calendarWeeks, dayTotals} from '../history/figures/days';
import {book, forAnyBook} from './test/any-book';

const EXPORTED_AS = {
  ordinary: 'Ordinary',
  special: 'Special',
  excluded: 'Not counted',
};

const yenOf = figures => sumOf(figures, ({yen}) => yen);

const byPayment = (kind, scope) =>
  byField(
    [...payment.options, null].map(id => ({id})),
    entry => entry.payment,
    kind,
    scope,
  );

function searched({all, kind}, filters) {
  const found = searchEntries(all, filters, book.categories);
  const key = `${kind}Yen`;
  return {
    ordinary: found[key],
    special: found.special[key],
    excluded: found.excluded[key],
  };
}

/** What a spreadsheet sums from the period's export for each way of counting, in one category or in all. */
function exported({entries, kind}, category?) {
  const rows = rowsByHeading(
    exportHeader('en') + exportRows(entries, book.categories, 'en'),
  ).filter(
    row =>
      !category ||
      (row.Category || categoryName(book.categoryOf(null, kind), 'en')) ===
        categoryName(category, 'en'),
  );
  const column = kind === 'expense' ? 'Spending' : 'Income';
  return Object.fromEntries(
    counting.options.map(way => [
      way,
      sumOf(rows, row =>
        row['Counts as'] === EXPORTED_AS[way] ? Number(row[column]) : 0,
      ),
    ]),
  );
}

const expectAll = (views, yen) =>
  expect(views).toEqual(
    Object.fromEntries(Object.keys(views).map(view => [view, yen])),
  );

it("shows a period's same yen in every view, with each way of counting", () =>
  forAnyBook(drawn => {
    const {all, kind, today, period, entries, addUp} = drawn;
    const comparison = comparisonOf(all, period, today);
    const ring = grouping =>
      breakdownOf(entries, grouping, comparison).totalYen;
    const sumOfDays = days =>
      yenOf(days.flatMap(dayTotals).filter(total => total.kind === kind));
    const [bar] = kindTrend(all, [period], kind);
    const recap = recapOf(all, period, book, today);
    const [search, file] = [searched(drawn, period), exported(drawn)];
    expectAll(
      {
        home: totalsOf(entries)[`${kind}Yen`],
        list: sumOfDays(bookDays(entries)),
        calendar: sumOfDays(
          calendarWeeks(period, entries).flat().filter(Boolean),
        ),
        categories: ring(byCategory(book, kind, 'period')),
        payments: ring(byPayment(kind, 'period')),
        bar: bar.yen,
        recap: recap.yen[kind],
        search: search.ordinary,
        file: file.ordinary,
      },
      addUp(period, 'ordinary'),
    );
    expectAll(
      {
        home: totalsOf(entries, 'special')[`${kind}Yen`],
        bar: bar.specialYen,
        recap: recap.special[`${kind}Yen`],
        search: search.special,
        file: file.special,
      },
      addUp(period, 'special'),
    );
    expectAll(
      {search: search.excluded, file: file.excluded},
      addUp(period, 'excluded'),
    );
  }));

it('makes a year of what Home showed in its periods, with their special entries', () =>
  forAnyBook(drawn => {
    const {all, kind, today, startDay, entriesIn, addUp} = drawn;
    const year = yearReport(all, yearOfPeriod(drawn.period), startDay, today);
    const ring = grouping =>
      breakdownOf(year.entries, grouping, year.comparison).totalYen;
    const {ordinary, special} = searched(drawn, year.days);
    expectAll(
      {
        total: year.yen[kind],
        periods: sumOf(year.periods, ({yen}) => yen[kind]),
        categories: ring(byCategory(book, kind, 'year')),
        payments: ring(byPayment(kind, 'year')),
        search: ordinary + special,
      },
      addUp(year.days, 'ordinary', 'special'),
    );
    expect(year.periods.map(({period}) => period)).toContainEqual(drawn.period);
    for (const row of year.periods) {
      expect(row.yen[kind] - row.special[`${kind}Yen`]).toBe(
        totalsOf(entriesIn(row.period))[`${kind}Yen`],
      );
    }
  }));

it('counts each entry in one bar', () =>
  forAnyBook(({all, kind, period, addUp}) => {
    const periods = periodsUpTo(period, 6);
    const bars = kindTrend(all, periods, kind);
    expect(bars.map(({yen}) => yen)).toEqual(
      periods.map(one => addUp(one, 'ordinary')),
    );
    expect(yenOf(bars)).toBe(
      addUp({...period, from: periods[0].from}, 'ordinary'),
    );
  }));

it('gives a category the same yen in the graph, on its page, in search and in the export', () =>
  forAnyBook(drawn => {
    const {kind, period, entries} = drawn;
    const {legend} = breakdownOf(
      entries,
      byCategory(book, kind, 'period'),
      null,
    );
    for (const category of book.categories.filter(one => one.kind === kind)) {
      const parts = partsInCategory(entries, category, book);
      const page = Object.fromEntries(
        counting.options.map(way => [
          way,
          yenOf(parts.filter(({entry}) => entry.counting === way)),
        ]),
      );
      expect(yenOf(legend.filter(({group}) => group === category))).toBe(
        page.ordinary,
      );
      expect(categoryTrend(entries, [period], category, book)).toEqual([
        {period, yen: page.ordinary, specialYen: page.special},
      ]);
      expect(searched(drawn, {...period, categoryId: category.id})).toEqual(
        page,
      );
      expect(exported(drawn, category)).toEqual(page);
    }
  }));

it('gives a way of paying the same yen in the graph and in search', () =>
  forAnyBook(drawn => {
    const {kind, period, entries} = drawn;
    const {legend} = breakdownOf(entries, byPayment(kind, 'period'), null);
    for (const {group, yen} of legend) {
      expect(
        searched(drawn, {...period, payment: group.id ?? 'none'}).ordinary,
      ).toBe(yen);
    }
  }));

it("lists categories in the member's order, with a slice only above zero", () =>
  forAnyBook(({kind, entries}) => {
    const {legend, slices} = breakdownOf(
      entries,
      byCategory(book, kind, 'period'),
      null,
    );
    const named = legend.map(({group}) => group);
    expect(named).toEqual(book.categories.filter(one => named.includes(one)));
    expect(slices).toEqual(legend.filter(({yen}) => yen > 0));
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
