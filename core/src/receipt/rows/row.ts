import {isInStoreCode, normaliseBarcode} from '../../barcode';
import {LIMITS} from '../../limits';
import type {PrintedRow} from '../layout/printed-row';
import {splitAmount, type Amount} from './amount';
import {splitCount, splitFactors, type Count} from './count';
import {nameOf} from './item-name';
import {kindOf, type RowKind} from './row-kind';

/** All that one printed row says by itself. */
export interface Row extends PrintedRow {
  kind: RowKind;
  /** The text without its count and amount. */
  label: string;
  /** The label as an item's name. Empty if it has no words. */
  name: string;
  amount: Amount | null;
  count: Count | null;
  percent: number | null;
  barcode: string | null;
  /** Has the mark of the reduced tax rate. */
  isMarked: boolean;
  /** Is in brackets, as a breakdown of other rows is. */
  isAside: boolean;
}

function barcodeIn(text: string): string | null {
  // Without its JAN suffix, a longer run of digits is some other number.
  const [digits] =
    /\d{13}(?=\s?JAN)|(?<![\dA-Za-z-])(\d{12,13}|\d{8})(?![\d-])/.exec(text) ??
    [];
  const code = digits ? normaliseBarcode(digits) : null;
  return code && !isInStoreCode(code) ? code : null;
}

function percentIn(text: string): number | null {
  const [, percent] = /(?<![\d.])(\d\d?(?:\.\d+)?)%/.exec(text) ?? [];
  return percent ? Number(percent) : null;
}

/** A count times its unit price is a second printing of the amount. */
function checkedBy(
  count: Count | undefined,
  amount: Amount | undefined,
): Amount | null {
  const yen = (count?.quantity ?? 0) * (count?.unitYen ?? 0);
  if (yen === 0 || yen > LIMITS.entryYen) {
    return amount ?? null;
  }
  if (!amount) {
    return {
      yen,
      isNegative: false,
      otherYen: [],
      form: 'implied',
      yenSign: null,
    };
  }
  const isRestOfIt = amount.form === 'cut' && (yen - amount.yen) % 1000 === 0;
  return isRestOfIt || [amount.yen, ...amount.otherYen].includes(yen)
    ? {...amount, yen, otherYen: [], form: 'money'}
    : {...amount, otherYen: [...amount.otherYen, yen]};
}

// The wide digits of a total can be recognised one by one.
const SPLIT_DIGITS = /¥\d+[,.][\d\t]+$|¥\d+(\t\d)+(\t\d)$/;

// Stamps, pen marks and the table beneath are recognised as scraps to the right of a price.
const SCRAPS = /(?<=¥[\d,.]+[^\d\t]{0,2})(\t[^¥\t※*軽税]{1,3})+$/;

// What an amount includes, or how it was paid.
const REMARK =
  /(?<=¥[\d,.]+[円-]?|\d円|,\d{3}-?)\s?(?:\((?:[^\d)]|\d+%){2,}\)|也)$|(?<=\d円?)\s?を?含む(?=\)?$)|(?<=\s\d{2,})\s?\((?:税込|税抜|[内外]税|軽減?|8%|10%)\)$/;

// A formal receipt closes its one amount with a dash or 也, so that no digit can be added. A ticket names its fare.
const FORMAL_SUM = /^(金額?\s?)?[¥金]\s?[\d,.]+円?\s?[-ー一也]$|\d円区間$/;

const GARBLED_RATE = /^\D{0,4}(8|10)%\D{0,6}$/;

/** Where the words say nothing, the row's shape may. */
function kindOfRow(
  text: string,
  label: string,
  amount: Amount | undefined,
): RowKind {
  if (FORMAL_SUM.test(text)) {
    return 'total';
  }
  const kind = kindOf(label);
  return kind === 'text' &&
    amount?.isNegative === false &&
    GARBLED_RATE.test(label)
    ? 'taxBase'
    : kind;
}

// Either bracket may have been lost.
const ASIDE = /^\((?![^)]*\).*[\dぁ-鿿])|^[^(]*¥[\d,.]+\)$/;

/** No rate follows an item's name in the column of prices, so that % is the mark of the reduced rate. */
const withMarkRestored = ({text, reachesPrices}: PrintedRow) =>
  reachesPrices &&
  /^[^¥%]{2,}\t[1-9]\d%$/.test(text) &&
  !/[1-5]0%$/.test(text) &&
  kindOf(text) === 'text'
    ? text.replace('%', '※')
    : text;

export function parseRow(printed: PrintedRow): Row {
  const {reachesPrices, scale, frame} = printed;
  const text = withMarkRestored(printed);
  const counted = splitCount(text);
  const rest = counted?.rest ?? text;
  const priced = splitAmount(
    rest
      .replace(REMARK, '')
      .replace(SPLIT_DIGITS, digits => digits.replace(/\t/g, ''))
      .replace(SCRAPS, ''),
  );
  const factored =
    priced && !counted ? splitFactors(priced.before, priced.amount.yen) : null;
  // Digits that end a word stay in it, in case they turn out to be no price.
  const label =
    factored?.rest ??
    (priced && priced.amount.form !== 'glued' ? priced.before : rest);
  const kind = kindOfRow(text, label, priced?.amount);
  return {
    text,
    reachesPrices,
    scale,
    frame,
    kind,
    label,
    name: nameOf(label),
    amount: checkedBy((counted ?? factored)?.count, priced?.amount),
    count: (counted ?? factored)?.count ?? null,
    percent: percentIn(label + (REMARK.exec(rest)?.[0] ?? '')),
    barcode: kind === 'text' ? barcodeIn(text) : null,
    isMarked:
      /[※*軽Xx]/.test(priced?.marks ?? '') ||
      /^[\d\s]*[※*軽]|[※*軽]\)?\s*$/.test(label),
    isAside: ASIDE.test(text) && !counted,
  };
}
