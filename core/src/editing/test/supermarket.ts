import {randomUUID} from 'node:crypto';
import type {Category} from '../../api/categories';
import type {DraftLine, ReceiptDraft} from '../../receipt/draft';
import {newLine} from '../lines';

/** ¥1,616 with discounts and added tax: food ¥1,250 and household ¥366. */
export function supermarketDraft(
  categories: readonly Category[],
  date: string,
): ReceiptDraft & {memo: string} {
  const line = (starterKey: string, fields: Partial<DraftLine>) => ({
    ...newLine(
      randomUUID(),
      categories.find(
        category =>
          category.starterKey === starterKey && category.kind === 'expense',
      )?.id ?? '',
    ),
    nameSource: 'ocr' as const,
    ...fields,
  });
  const food = (name: string, unitPriceYen: number, quantity = 1) =>
    line('food', {name, unitPriceYen, quantity, taxRate: 8});
  const household = (name: string, unitPriceYen: number) =>
    line('household', {name, unitPriceYen, taxRate: 10});
  const discounted = (item: DraftLine, name: string, unitPriceYen: number) => [
    item,
    line('uncategorised', {
      role: 'discount',
      name,
      unitPriceYen,
      parentLineId: item.id,
    }),
  ];
  const tax = (taxRate: number, unitPriceYen: number) =>
    line('uncategorised', {role: 'tax', name: '外税', unitPriceYen, taxRate});

  return {
    storeName: 'スーパーひだまり',
    storeDoubt: null,
    filledInStoreName: 'スーパーひだまり',
    storeKeys: [],
    date,
    dateDoubt: null,
    printedTotalYen: 1616,
    memo: '',
    lines: [
      food('牛乳', 198, 2),
      ...discounted(food('豚こま', 580), '割引20%', -116),
      ...discounted(food('ヨーグルト', 108, 3), 'まとめ値引', -26),
      household('洗剤', 328),
      household('レジ袋', 5),
      tax(8, 92),
      tax(10, 33),
    ],
  };
}
