import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import type {Category} from '../../api/categories';
import {entryContentSchema} from '../../api/entries';
import {counting, payment} from '../../api/fields';
import {lineYen} from '../../api/lines';
import {medicalKind} from '../../api/medical';
import {newBookCategories} from '../../book/categories';
import {addDays} from '../../dates';
import {sumOf} from '../../money';
import {foldText} from '../../text';
import {ownCategory} from './importing';

const AWKWARD = [
  ...['=1+1', '+81', '-', '@home', '＝A1', "'", "'=x", '#N/A', 'a;=1'],
  ...['007', '1-2', '4901234567894', 'true', '合計', '日付', 'Date'],
  ...['a, "b"\nc', '髙﨑①', '𠮷野家 🍺', 'ﾌﾞﾀｺﾏ'],
];

const text = (maxLength: number) =>
  fc
    .oneof(
      fc.constantFrom(...AWKWARD),
      fc.string({maxLength}),
      fc.string({unit: 'binary', maxLength}),
    )
    .map(value => value.replace(/(?!\n)\p{Cc}/gu, '').trim())
    .filter(value => foldText(value) !== '');

const starters = newBookCategories(randomUUID);

const categories = fc
  .uniqueArray(
    fc.record({name: text(20), kind: fc.constantFrom('expense', 'income')}),
    {selector: ({name}) => foldText(name), maxLength: 8},
  )
  .map(own => [...starters, ...own.map(ownCategory)]);

function linesIn(categoryId: fc.Arbitrary<string>) {
  const line = fc.record({
    id: fc.constant(null).map(() => randomUUID()),
    role: fc.constantFrom('item', 'item', 'discount', 'tax', 'adjustment'),
    name: text(100),
    barcode: fc.constantFrom(
      null,
      '4901234567894',
      '0036000291452',
      '49123456',
    ),
    quantity: fc.integer({min: 1, max: 9}),
    unitPriceYen: fc.nat(9999),
    categoryId,
    taxRate: fc.constantFrom(null, 0, 8, 10, 2.5),
    ocrConfidence: fc.option(fc.double({min: 0, max: 1, noNaN: true})),
    nameSource: fc.constantFrom('ocr', 'barcode', 'manual'),
    parent: fc.nat(4),
  });
  return fc.array(line, {maxLength: 5}).map(lines =>
    lines.map(({parent, ...own}) =>
      own.role === 'discount'
        ? {
            ...own,
            unitPriceYen: 0 - (own.unitPriceYen % 500),
            parentLineId:
              lines[parent]?.role === 'item' ? lines[parent].id : null,
          }
        : {...own, parentLineId: null},
    ),
  );
}

const medicalDetails = fc.record({
  person: fc.constantFrom('', '花子', '=1'),
  kind: fc.constantFrom(...medicalKind.options),
  reimbursedYen: fc.nat(9999),
  qualifies: fc.boolean(),
});

function entryOf(book: Category[], kind: Category['kind']) {
  const categoryId = fc.constantFrom(
    ...book.filter(category => category.kind === kind).map(({id}) => id),
  );
  return fc
    .record({
      source: fc.constantFrom('manual', 'receipt'),
      date: fc.nat(47_000).map(days => addDays('1970-01-01', days)),
      storeName: fc.option(text(100)),
      totalYen: fc.integer({min: 1, max: 99_999_999}),
      categoryId,
      memo: fc.oneof(fc.constant(''), text(200)),
      refund: fc.boolean(),
      payment: fc.constantFrom(null, ...payment.options),
      counting: fc.constantFrom(...counting.options),
      medical: fc.option(medicalDetails),
      lines: linesIn(categoryId),
    })
    .map(({medical, ...entry}) => ({
      ...entry,
      ...(medical && {
        medical: [{...medical, lineId: entry.lines.at(-1)?.id ?? null}],
      }),
      id: randomUUID(),
      kind,
      categoryId: entry.source === 'receipt' ? null : entry.categoryId,
      totalYen:
        entry.lines.length > 0 ? sumOf(entry.lines, lineYen) : entry.totalYen,
    }))
    .filter(entry => entryContentSchema.safeParse(entry).success);
}

export const arbitraryBook = categories.chain(book =>
  fc.record({
    categories: fc.constant(book),
    entries: fc.array(
      fc.oneof(entryOf(book, 'expense'), entryOf(book, 'income')),
      {minLength: 1},
    ),
  }),
);
