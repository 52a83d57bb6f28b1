import {weekdayOf, type Day} from '@tsumoreshi/core/dates';
import {formatYen, groupDigits, sumOf} from '@tsumoreshi/core/money';
import type {Random} from '../random';
import type {Sale, SoldItem} from './sale';

/** A row of the paper: its text, and what stands at the right margin. */
export type PaperRow = [left: string, right?: string];

function dateRow(day: Day, random: Random): PaperRow {
  const [year = 0, month, date] = day.split('-').map(Number);
  const weekday = `(${'日月火水木金土'[weekdayOf(day)]})`;
  const spelling = random.pick([
    `${year}年${month}月${date}日${weekday}`,
    `${day.replaceAll('-', '/')}${weekday} `,
    day.replaceAll('-', '/'),
    `${day} `,
    `令和${year - 2018}年 ${month}月 ${date}日 `,
    `${day.slice(2).replaceAll('-', '.')} `,
  ]);
  return [`${spelling}${random.whole(10, 21)}:${random.whole(10, 59)}`];
}

/** A till keeps to one way of printing items. */
function itemPrinter(
  {reducedRate}: Sale,
  random: Random,
): (item: SoldItem) => PaperRow[] {
  const price = random.pick([formatYen, formatYen, groupDigits]);
  const mark = random.pick(['※', '*', '軽']);
  const isMarkFirst = mark !== '軽' && random.chance(0.4);
  const hasDepartments = random.chance(0.25);
  const hasProductCodes = random.chance(0.2);
  const amountRow = random.pick(['name', 'count', 'same']);
  const count = random.pick<(item: SoldItem) => string>([
    item => `${item.quantity}コ×単${item.unitYen}`,
    item => `(${item.quantity}個 × @${groupDigits(item.unitYen)})`,
    item => `単${item.unitYen}×${item.quantity}個`,
    item => `@${item.unitYen}x ${item.quantity}`,
    item => `${groupDigits(item.unitYen)} ${item.quantity}個`,
  ]);

  function pricedRows(item: SoldItem): PaperRow[] {
    const ownMark = item.rate === reducedRate ? mark : '';
    const name = `${hasDepartments ? `0${random.whole(100, 999)} ` : ''}${isMarkFirst ? ownMark : ''}${item.name}`;
    const amount = price(item.amountYen) + (isMarkFirst ? '' : ownMark);
    if (item.quantity === 1) {
      return [[name, amount]];
    }
    if (amountRow === 'same') {
      return [[`${name} ${count(item)}`, amount]];
    }
    return amountRow === 'name'
      ? [[name, amount], [count(item)]]
      : [[name], [count(item), amount]];
  }

  const minus = random.pick(['-', '-', '▲', '−']);
  return item => {
    const rows = pricedRows(item);
    if (hasProductCodes) {
      rows.push([`20${random.whole(1e10, 9e10)}`]);
    }
    if (item.discountYen > 0) {
      rows.push([
        item.percentOff === 50 ? '半額' : `割引 ${item.percentOff}%`,
        minus + groupDigits(item.discountYen),
      ]);
    }
    return rows;
  };
}

function sumRows(sale: Sale, random: Random): PaperRow[] {
  const total: PaperRow = [
    random.pick(['合計', '合計', '合 計', 'お買上計', '総合計']),
    formatYen(sale.totalYen),
  ];
  const subtotal: PaperRow = [
    '小計',
    formatYen(sale.totalYen - sale.addedTaxYen),
  ];
  const recap: PaperRow[] =
    sale.discountYen > 0 && random.chance(0.3)
      ? [['(値引合計', `-${groupDigits(sale.discountYen)})`]]
      : [];
  if (!sale.isTaxAdded) {
    const breakdown = sale.taxes.flatMap(({rate, baseYen, yen}): PaperRow[] => [
      [`(${rate}%対象`, `${formatYen(baseYen)})`],
      ['(内消費税', `${formatYen(yen)})`],
    ]);
    return [
      ...recap,
      ...(random.chance(0.6) ? [subtotal] : []),
      total,
      ...breakdown,
    ];
  }
  const word = random.pick(['外税', '消費税']);
  const taxes = sale.taxes.flatMap(({rate, baseYen, yen}): PaperRow[] => [
    [`${rate}%対象額`, formatYen(baseYen)],
    [`${word} ${rate}%`, formatYen(yen)],
  ]);
  const taxRecap: PaperRow[] = random.chance(0.5)
    ? [['(税合計', `${formatYen(sale.addedTaxYen)})`]]
    : [];
  return [...recap, subtotal, ...taxes, ...taxRecap, total];
}

function paymentRows({totalYen}: Sale, random: Random): PaperRow[] {
  const pointsYen = random.chance(0.15)
    ? random.whole(1, Math.floor(totalYen / 2))
    : 0;
  const points: PaperRow[] =
    pointsYen > 0 ? [['ポイント利用', formatYen(pointsYen)]] : [];
  const dueYen = totalYen - pointsYen;
  if (random.chance(0.4)) {
    return [
      ...points,
      [random.pick(['クレジット', '電子マネー']), formatYen(dueYen)],
    ];
  }
  const noteYen = random.pick([100, 1000, 10_000]);
  const tenderYen = Math.ceil(dueYen / noteYen) * noteYen;
  return [
    ...points,
    [random.pick(['お預り', '現金']), formatYen(tenderYen)],
    ['お釣り', formatYen(tenderYen - dueYen)],
  ];
}

/** The sale as one of many tills would print it. */
export const printSale = (sale: Sale, random: Random): PaperRow[] => [
  [sale.store],
  ['みどり台店'],
  [`TEL 03-5550-${random.whole(1000, 9999)}`],
  ['毎月1日は2,000円以上でポイント5倍!'],
  ['領収書'],
  dateRow(sale.date, random),
  ['レジ 02', `No.${random.whole(1000, 9999)}`],
  ...sale.items.flatMap(itemPrinter(sale, random)),
  ...sumRows(sale, random),
  ...paymentRows(sale, random),
  ['お買上点数', `${sumOf(sale.items, item => item.quantity)}点`],
  ['ポイント残高', `${random.whole(1, 999)}P`],
  ['有効期限 2029年3月31日'],
];
