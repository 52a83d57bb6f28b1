import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {linesSchema} from '../api/lines';
import {newBookCategories} from '../book/categories';
import {
  withCategory,
  linesYen,
  newLine,
  putLine,
  removeLine,
  restoreLine,
  taxRatesOf,
  withScan,
} from './lines';
import {supermarketDraft} from './test/supermarket';

const {lines} = supermarketDraft(newBookCategories(randomUUID), '2027-03-10');
const [milk, pork, porkDiscount] = lines;
const added = fields => ({
  ...newLine(randomUUID(), milk.categoryId),
  name: 'new',
  ...fields,
});
const placeOf = line => putLine(lines, line).indexOf(line);

describe('putLine', () => {
  test('adds an item before the tax, a discount under its item and anything else last', () => {
    expect(placeOf(added({}))).toBe(7);
    expect(placeOf(added({role: 'discount', parentLineId: pork.id}))).toBe(3);
    expect(placeOf(added({role: 'discount'}))).toBe(9);
    expect(placeOf(added({role: 'adjustment'}))).toBe(9);
  });

  test('changes a line in its place and leaves the others the same objects', () => {
    const after = putLine(lines, {...pork, unitPriceYen: 680});
    expect(after.filter((line, at) => line !== lines[at])).toEqual([
      {...pork, unitPriceYen: 680},
    ]);
  });

  test('moves a discount that is given to another item', () => {
    expect(placeOf({...porkDiscount, parentLineId: milk.id})).toBe(1);
  });

  test('gives a discount to the basket when its item becomes something else', () => {
    const after = putLine(lines, {...pork, role: 'tax'});
    expect(after[2]).toEqual({...porkDiscount, parentLineId: null});
  });
});

describe('removing', () => {
  test('takes an item with its discount', () => {
    expect(linesYen(removeLine(lines, pork.id))).toBe(1616 - 580 + 116);
  });

  test.each(lines)('$name is undone exactly', ({id}) => {
    expect(restoreLine(removeLine(lines, id), lines, id)).toEqual(lines);
  });

  test('is undone without losing a later edit', () => {
    const edited = putLine(removeLine(lines, pork.id), {
      ...milk,
      name: '低脂肪乳',
    });
    expect(restoreLine(edited, lines, pork.id)).toEqual([
      {...milk, name: '低脂肪乳'},
      ...lines.slice(1),
    ]);
  });

  test('and undoing in any order leaves lines that the server accepts', () => {
    const step = fc.tuple(fc.boolean(), fc.constantFrom(...lines));
    fc.assert(
      fc.property(fc.array(step), steps => {
        const after = steps.reduce(
          (now, [undo, {id}]) =>
            undo ? restoreLine(now, lines, id) : removeLine(now, id),
          lines,
        );
        expect(linesSchema.safeParse(after).error).toBeUndefined();
      }),
      {seed: 1},
    );
  });
});

test('withCategory moves every line, or only those picked', () => {
  const id = randomUUID();
  const moved = after => after.filter(line => line.categoryId === id).length;
  expect(moved(withCategory(lines, id))).toBe(lines.length);
  expect(
    moved(withCategory(lines, id, line => line.categoryId === milk.categoryId)),
  ).toBe(3);
});

describe('withScan', () => {
  const barcode = '4599999000017';

  test('renames the line and ends doubt about its name, but not about its price', () => {
    const scan = {barcode, name: 'おいしい牛乳'};
    expect(withScan({...milk, doubt: 'name_unclear'}, scan)).toEqual({
      ...milk,
      ...scan,
      nameSource: 'barcode',
      doubt: null,
    });
    expect(withScan({...milk, doubt: 'amount_unclear'}, scan).doubt).toBe(
      'amount_unclear',
    );
  });

  test('keeps only the code of a product with no name', () => {
    expect(withScan(milk, {barcode, name: null})).toEqual({...milk, barcode});
  });
});

test('taxRatesOf offers only the rates that are marked', () => {
  expect(taxRatesOf(lines)).toEqual([8, 10]);
  expect(taxRatesOf([added({})])).toEqual([]);
});
