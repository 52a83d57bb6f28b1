import type {Row} from '../rows/row';
import {wordsOf} from '../rows/row-kind';

const SIGNS = [
  /負担(?:割合|率)|[123]割/,
  /(?:保険|総|合計)点数|点数合?計|\d{3}点/,
  /[初再]診料|医学管理|処方箋料|投薬|画像診断|歯冠修復/,
  /調剤(?:技術|基本)料|薬学管理|薬剤料/,
  /(?:一部|患者|自己|保険分?)負担|負担[金額]/,
  /(?:診療|医療|調剤)費.{0,5}領収/,
];

// What the patient paid, by the surest word first. A plain 合計 may be the whole cost, most of which insurance bears.
const PAID = [
  /領収(?:済み?)?(?:金?額|金|合計)|入金額/,
  /(?:今回|合計|総)請求|請求金?額?合計|(?:支払い?|会計)(?:金?額|合計)/,
  /請求/,
  /負担[金額]*合?計/,
  /^合計金?額?$/,
  /負担(?![割率])/,
];
const NOT_PAID_NOW = /前回|未収|累計|公費|点/;
const PAYING = new Set(['tender', 'change', 'payment']);

/** Whether it is a clinic's or a pharmacy's bill under health insurance, which counts its fees in points. */
export function isMedicalBill(rows: readonly Row[]): boolean {
  const text = rows
    .map(row => row.text)
    .join('\n')
    .replace(/[ \t]/g, '');
  return (
    /負担|診|調剤/.test(text) &&
    SIGNS.filter(sign => sign.test(text)).length >= 2 &&
    /点|負担[割率]/.test(text)
  );
}

/** Ten yen a point is the cost before insurance. */
const isWholeCost = (yen: number, rows: readonly Row[]) =>
  rows.some(({text}) => text.replace(/,/g, '').includes(`${yen / 10}点`));

/** The patient pays one, two or three tenths of the cost, to the nearest ten yen. */
const isShareOfCost = (share: Row, cost: Row) =>
  share.kind !== 'tax' &&
  !PAYING.has(share.kind) &&
  share.amount?.form === 'money' &&
  [1, 2, 3].some(
    tenths =>
      10 * Math.round(((cost.amount?.yen ?? 0) * tenths) / 100) ===
      share.amount?.yen,
  );

/** The bill with no amounts but what the patient paid, and how. */
export function withPatientShareOnly(rows: readonly Row[]): readonly Row[] {
  const sums = rows.filter(
    ({amount, label}) =>
      amount?.yen && amount.form !== 'cut' && !NOT_PAID_NOW.test(label),
  );
  const [labelled] = PAID.flatMap(words =>
    sums.filter(
      ({label, amount}) =>
        words.test(wordsOf(label)) &&
        (!/^合計/.test(wordsOf(label)) ||
          (amount?.form === 'money' && !isWholeCost(amount.yen, rows))),
    ),
  );
  if (!labelled) {
    return rows;
  }
  const below = /^合計/.test(wordsOf(labelled.label))
    ? sums.slice(sums.indexOf(labelled) + 1)
    : [];
  const paid = below.find(row => isShareOfCost(row, labelled)) ?? labelled;
  return rows.map(row => {
    if (
      row.amount &&
      row.amount.yen === paid.amount?.yen &&
      !PAYING.has(row.kind)
    ) {
      return {...row, kind: row === paid ? 'total' : 'sum'};
    }
    return PAYING.has(row.kind) ? row : {...row, amount: null};
  });
}
