import {medicalKind} from '../api/medical';
import {asText, BYTE_ORDER_MARK, unparse} from '../csv/spreadsheet';
import {groupsOf} from '../groups';
import {clipText, foldText} from '../text';
import type {MedicalCost} from './costs';
import {sumsOf} from './summary';

/** Those of the tax agency's 医療費集計フォーム, so they are Japanese in either language. */
const COLUMNS = [
  '医療を受けた人',
  '病院・薬局などの名称',
  '診療・治療',
  '医薬品購入',
  '介護保険サービス',
  'その他の医療費',
  '支払った医療費の金額',
  '左のうち、補填される金額',
  '支払年月日',
];
const PAYEE_LENGTH = 20;
const APPLIES = '該当する';

/**
 * A row for each day, from one person's costs of one kind at one payee, newest first. The form has no
 * refunds, so each comes off the days before it. What those cannot cover stays, to keep the total true.
 */
function dailyRows(costs: MedicalCost[]): MedicalCost[] {
  const days = groupsOf(costs, ({entry}) => entry.date).map(own => ({
    ...own[0],
    ...sumsOf(own),
  }));
  days.forEach((day, at) => {
    for (const earlier of day.paidYen < 0 ? days.slice(at + 1) : []) {
      const room = Math.max(earlier.paidYen - earlier.reimbursedYen, 0);
      const yen = Math.min(room, -day.paidYen);
      earlier.paidYen -= yen;
      day.paidYen += yen;
    }
  });
  return days.filter(day => day.paidYen !== 0 || day.reimbursedYen !== 0);
}

/** Takes costs newest first, and writes those that qualify oldest first. */
export function taxFormCsv(costs: readonly MedicalCost[]): string {
  const rows = groupsOf(
    costs.filter(({qualifies}) => qualifies),
    ({person, payee, kind}) => [person, payee, kind].map(foldText).join('\n'),
  )
    .flatMap(dailyRows)
    .sort((a, b) => a.entry.date.localeCompare(b.entry.date))
    .map(({entry, person, payee, kind, paidYen, reimbursedYen}) => [
      asText(person),
      asText(clipText(payee.replace(/\s+/g, ' '), PAYEE_LENGTH)),
      ...medicalKind.options.map(one => (one === kind ? APPLIES : '')),
      paidYen,
      reimbursedYen || '',
      entry.date.replace(/-/g, '/'),
    ]);
  return BYTE_ORDER_MARK + unparse([COLUMNS, ...rows]);
}
