import {dayFromParts, type Day} from '../dates';
import {parseWhole} from '../money';
import type {Reading} from './reading';
import type {TextLine} from './text-line';

/** Reads recognised text as a receipt. `today` only helps to choose between dates. */
export function readReceipt(lines: readonly TextLine[], _today?: Day): Reading {
  const rows = lines.map(line => line.text.normalize('NFKC').trim());
  const priced = rows.flatMap(row => {
    const [, name = '', amount = ''] = /^(.+?)\s+(\S+)$/.exec(row) ?? [];
    const amountYen = parseWhole(amount);
    return amountYen === null ? [] : [{name, amountYen}];
  });
  const end = priced.findIndex(row => /[小合]\s*計/.test(row.name));
  const [, year, month, day] =
    /(20\d\d)[年/] ?(\d+)[月/] ?(\d+)/.exec(rows.join('\n')) ?? [];
  const date = dayFromParts(Number(year), Number(month), Number(day));
  return {
    store: {
      name: rows[0] ?? '',
      kind: 'unknown',
      doubt: rows[0] ? 'guessed' : 'missing',
      keys: [],
    },
    date,
    dateDoubt: date ? null : 'missing',
    totalYen: priced.find(row => /合\s*計/.test(row.name))?.amountYen ?? null,
    lines: priced.slice(0, end < 0 ? undefined : end).map(row => ({
      ...row,
      role: row.amountYen < 0 ? 'discount' : 'item',
      quantity: 1,
      taxRate: null,
      barcode: null,
      parent: null,
      confidence: 1,
      doubt: null,
    })),
  };
}
