import {LIMITS} from '../../limits';

export interface Amount {
  /** Without its sign. */
  yen: number;
  isNegative: boolean;
  /** What else the same characters may have said. */
  otherYen: number[];
  /**
   * `money` has a yen sign, a minus, a comma or a tax mark; `bare` is a number by itself; `glued` ends a word;
   * `implied` is a count times a unit price; `cut` has lost its thousands, and stands for the least that it can be.
   */
  form: 'money' | 'bare' | 'glued' | 'implied' | 'cut';
  /** `guessed` is a leading 4 taken for one. */
  yenSign: 'read' | 'guessed' | null;
}

/** Whole yen, whose comma may have been read as a dot. */
export const NUMBER = String.raw`\d{1,3}(?:[,.]\d{3})+|\d+`;

export const numberOf = (digits: string): number =>
  Number(digits.replace(/\D/g, ''));

// What follows a number that is no money: a size, a count, a date, points.
const MEASURE =
  /^ ?([%点個コ本枚冊通名人袋箱入缶杯皿玉束粒錠包巻組足丁尾切片株房斤畳連度食円回倍号番階年月日時分秒才歳割gLlPpF]|m[lLm]?|k|cm|ML)/;
const TAX_MARK = /[※*軽内外非込税円]/;
const RATE_MARK = /^\(?[内外軽](8|10)\)?$/;
const LAST_NUMBER = /^(.*?)(-?¥?-?[*※]?)(\d[\d,.]*\d|\d)(円?)(\D{0,6})$/;
const WELL_GROUPED = new RegExp(`^4?(?:${NUMBER})$`);
const SET_APART = /(^|[\s:※*軽内外非込計額税金賃])\(?$/;

// What is left of a yen sign and the thousands, with their comma.
const LOST_THOUSANDS =
  /(?:(?<=^|[\s(計額])[^\s\d(-]{1,2}|(?<!\d)[¥キギ羊半当FY]|(?<!\d ?)), ?$/;

/** A yen sign is read as a digit or fuses with a leading 1, and a mark behind the price is read as a digit. */
function otherReadings(
  digits: string,
  hasYenSign: boolean,
  isGlued: boolean,
): number[] {
  return [
    !hasYenSign &&
      !isGlued &&
      /^[1479][,.]?[1-9]/.test(digits) &&
      digits.slice(1),
    isGlued && digits.length <= 3 && `1${digits}`,
    /^\d{4,}$/.test(digits) && digits.slice(0, -1),
  ].flatMap(reading => (reading ? numberOf(reading) : []));
}

function formOf(
  before: string,
  sign: string,
  digits: string,
  after: string,
): Amount['form'] {
  const isMarked = /[*※]/.test(sign) && /[ぁ-鿿]$/.test(before);
  if (sign.includes('¥') || (isMarked && digits.length > 2)) {
    return 'money';
  }
  if (!SET_APART.test(before) && !(sign === '-' && /[引%)]$/.test(before))) {
    return 'glued';
  }
  return sign !== '' || digits.includes(',') || TAX_MARK.test(after)
    ? 'money'
    : 'bare';
}

/** Splits off the amount that ends a row, with the marks and specks that cling to it. */
export function splitAmount(
  text: string,
): {before: string; amount: Amount; marks: string} | null {
  const [, before = '', sign = '', printed = '', unit = '', after = ''] =
    LAST_NUMBER.exec(text) ?? [];
  // A fourth digit after a comma can only be a misread mark or bracket.
  const digits = printed.replace(/([,.]\d{3})\d$/, '$1');
  if (
    digits.length === 3 &&
    sign === '' &&
    !MEASURE.test(after) &&
    LOST_THOUSANDS.test(before)
  ) {
    const label = before.replace(LOST_THOUSANDS, '');
    return {
      before: label,
      marks: after,
      amount: {
        yen: 1000 + numberOf(digits),
        isNegative: label.endsWith('-'),
        otherYen: [],
        form: 'cut',
        yenSign: null,
      },
    };
  }
  const hasYenSign = sign.includes('¥');
  const form = formOf(before, sign, digits, unit + after);
  const isOtherNumber =
    !WELL_GROUPED.test(digits) ||
    MEASURE.test(after) ||
    after.replace(/[\s()※*軽内外非込税-]|区間/g, '').length > 1 ||
    /\d[:/]$/.test(before) ||
    (/\d$/.test(before) && sign === '-') ||
    /^\d{7}/.test(digits) ||
    RATE_MARK.test(text) ||
    (form === 'glued' &&
      (digits.length < 2 || /[A-Za-z#][.-]?$/.test(before))) ||
    (/^0\d/.test(digits) && !/[,.]$/.test(before));
  if (
    digits === '' ||
    numberOf(digits) > LIMITS.entryYen ||
    (isOtherNumber && !hasYenSign)
  ) {
    return null;
  }
  return {
    before,
    marks: sign + after,
    amount: {
      yen: numberOf(digits),
      // After a yen sign, a closing dash only guards against added digits: ¥1,000-.
      isNegative: sign.includes('-') || (!hasYenSign && after.startsWith('-')),
      otherYen: unit ? [] : otherReadings(digits, hasYenSign, form === 'glued'),
      form,
      yenSign: hasYenSign ? 'read' : null,
    },
  };
}
