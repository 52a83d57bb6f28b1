import {entryContentSchema} from '@tsumoreshi/core/api/entries';
import {counting, payment} from '@tsumoreshi/core/api/fields';
import {lineYen} from '@tsumoreshi/core/api/lines';
import {
  newBookCategories,
  uncategorisedOf,
} from '@tsumoreshi/core/book/categories';
import {addDays} from '@tsumoreshi/core/dates';
import {sumOf} from '@tsumoreshi/core/money';
import {isInPeriod, periodContaining} from '@tsumoreshi/core/periods';
import {item, manual} from '@tsumoreshi/dev/src/contract/test/samples';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {overlay} from '../../../sync/entries/overlay';

const categories = newBookCategories(randomUUID).reverse();
export const book = {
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
      counting: fc.constantFrom('ordinary', ...counting.options),
      payment: fc.constantFrom(null, ...payment.options),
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

export const forAnyBook = check =>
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
        const entriesIn = days => overlay(all, new Map(), days);
        const period = periodContaining(today, startDay);
        /** The right answer, by plain addition. */
        const addUp = (days, ...ways) =>
          sumOf(
            all.filter(
              entry =>
                entry.kind === kind &&
                ways.includes(entry.counting) &&
                isInPeriod(entry.date, days),
            ),
            ({refund, totalYen}) => (refund ? -totalYen : totalYen),
          );
        check({
          all,
          kind,
          startDay,
          today,
          period,
          entries: entriesIn(period),
          entriesIn,
          addUp,
        });
      },
    ),
    {seed: 20270325, numRuns: 100},
  );
