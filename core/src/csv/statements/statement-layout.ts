import {parseWhole} from '../../money';
import type {Cells} from '../cells';
import {RowFault} from '../faults';
import type {FileRow, Layout, SkipReason} from '../layout';
import {remembered} from '../pace';
import {assemblePurchase} from '../purchases';
import {contentKeys} from '../row-keys';
import {plainName} from './plain-name';
import {shopOf} from './shops';
import {
  NOT_SHOPS,
  type Meaning,
  type Statement,
  type StatementColumn,
} from './statements';

type RowCells = Cells<StatementColumn>;

const SUM = /合計|小計|総額|請求金?額|支払金額/;
const FIGURE = /^\P{L}*\p{Nd}/u;
const LETTER = /[A-Za-zＡ-Ｚａ-ｚ]/;
const DASH = /^[-−－―]$/;

/** A row with no date is a note if it has no amount, and a total if it says so or has nothing else. */
function isTotalOrNote(cells: RowCells, statement: Statement): boolean {
  const filled = cells.row.cells.filter(cell => cell.trim());
  const numbers = filled.map(parseWhole);
  const hasAmount = numbers.some(Boolean) || FIGURE.test(cells.raw('amount'));
  if (!hasAmount || /\p{Nd}/u.test(cells.raw('date'))) {
    return !hasAmount;
  }
  const isDiscount =
    statement.hasUndatedDiscounts && (cells.whole('amount') ?? 0) < 0;
  return (
    filled.some(cell => SUM.test(cell)) ||
    (!numbers.includes(null) && !isDiscount)
  );
}

/** Only foreign names have commas, and neither an amount nor a holder after them has a letter. */
function rejoinShop({row, header}: RowCells): void {
  const at = header.positions.shop ?? 0;
  const {cells} = row;
  while (cells.length > header.width && LETTER.test(cells[at + 1] ?? '')) {
    cells.splice(at, 2, cells.slice(at, at + 2).join());
  }
}

/** Statements end in empty columns, which would hide that 1,280 has fallen into two cells. */
function checkAmountIsWhole({row, header}: RowCells): void {
  const {amount = 0, moneyIn = amount} = header.positions;
  const isSplitAt = (at: number) =>
    /^-?\d{1,3},\d{3}$/.test(row.cells.slice(at, at + 2).join());
  if (row.cells.length > header.width && [amount, moneyIn].some(isSplitAt)) {
    throw new RowFault('cell_count', {row: row.number});
  }
}

/** Above zero for money that went out. */
function yenOut(cells: RowCells): number {
  const hasMoneyIn = cells.raw('moneyIn') !== '';
  const column =
    cells.raw('amount') === '' && cells.raw('billed') ? 'billed' : 'amount';
  const out = hasMoneyIn && cells.raw(column) === '' ? 0 : cells.yen(column);
  return out - (hasMoneyIn ? Math.abs(cells.yen('moneyIn')) : 0);
}

const wordsOf = (cell: string) => cell.normalize('NFKC').replace(/\s/g, '');

function meaningOf(cells: RowCells, {types}: Statement): Meaning {
  const type = wordsOf(cells.raw('type'));
  const meaning = types
    ? types.find(([pattern]) => pattern.test(type))?.[1]
    : 'purchase';
  if (!meaning) {
    throw cells.fault('unknown_value', 'type');
  }
  return meaning;
}

/** To the minute, which a spreadsheet keeps. */
const timeIn = (date: string) => /0?(\d?\d:\d\d)/.exec(date)?.[1] ?? '';

/** The one reader of statements. It serves a single file, as a row's meaning can depend on those above it. */
export function statementLayout(statement: Statement): Layout<StatementColumn> {
  const {format, byCard} = statement;
  const payeeOf = remembered(printed => {
    const plain = plainName(printed);
    const skip = NOT_SHOPS.find(([pattern]) => pattern.test(plain))?.[1];
    return {plain, skip, ...shopOf(plain)};
  });
  const keys = new Set<string>();
  let keyOf = contentKeys();
  let isRefund = false;
  let above: FileRow | undefined;

  function readPurchase(cells: RowCells): FileRow | SkipReason {
    const meaning = meaningOf(cells, statement);
    if (
      meaning !== 'purchase' &&
      meaning !== 'sent' &&
      meaning !== 'received'
    ) {
      return meaning;
    }
    const payee = payeeOf(cells.text('shop'));
    if (payee.skip) {
      return payee.skip;
    }
    const date = cells.day('date');
    const out = isRefund ? 0 - Math.abs(yenOut(cells)) : yenOut(cells);
    const moment = `${date} ${timeIn(cells.raw('date'))}`;
    const key = keyOf(`${format}|${moment}|${out}`, [payee.plain]);
    if (keys.has(key)) {
      return 'repeated';
    }
    keys.add(key);
    const kind = meaning === 'received' && out < 0 ? 'income' : 'expense';
    return {
      number: cells.row.number,
      key,
      group: key,
      date,
      kind,
      yen: kind === 'income' ? 0 - out : out,
      storeName: payee.name,
      itemName: '',
      memo: '',
      subcategory: '',
      category: cells.category({
        kind,
        name: payee.chain,
        starter: payee.starter,
        isShop: true,
      }),
      payment: statement.payment ?? 'card',
      counting: meaning === 'purchase' ? 'ordinary' : 'excluded',
      statement: byCard?.method.test(wordsOf(cells.raw('method')))
        ? byCard.statement
        : format,
    };
  }

  return {
    ...statement,
    unwrap: cell => (DASH.test(cell) ? '' : cell),
    mend: statement.hasBareCommas ? rejoinShop : undefined,
    isNote(cells) {
      if (cells.hasDay('date') || !isTotalOrNote(cells, statement)) {
        return false;
      }
      const note = wordsOf(cells.row.cells.join(''));
      isRefund ||= Boolean(statement.refundsBelow?.test(note));
      if (statement.repeatsBelow?.test(note)) {
        keyOf = contentKeys();
      }
      return true;
    },
    read(cells) {
      const purchase = above;
      above = undefined;
      checkAmountIsWhole(cells);
      if (statement.hasUndatedDiscounts && cells.raw('date') === '') {
        if (!purchase || cells.yen('amount') > 0) {
          throw cells.fault('date', 'date');
        }
        purchase.yen += cells.yen('amount');
        above = purchase;
        return null;
      }
      const read = readPurchase(cells);
      above = typeof read === 'string' ? undefined : read;
      return read;
    },
    bonds: {
      of: row => row.key,
      possibleFor: row =>
        statement.hasUndatedDiscounts && !row.cells[0]?.trim() && row.above
          ? [row.above.key]
          : [],
    },
    assemble: assemblePurchase,
  };
}
