import {NUMBER, numberOf} from './amount';

/** How many were bought and at what price each, as far as a row says. */
export interface Count {
  quantity: number | null;
  unitYen: number | null;
}

/** Whether the unit price is printed and, with the count if there is one, makes up that amount. */
export const multipliesTo = (count: Count | null, yen: number): boolean =>
  !!count?.unitYen &&
  (count.quantity ?? Math.round(yen / count.unitYen)) * count.unitYen === yen;

const START = String.raw`(?:^|[\s(])`;
const END = String.raw`(?=[\s)¥]|$)`;
const TIMES = '[×xX*メ]';
const COUNTER = '[コ個点ヶケ本枚冊通杯皿袋箱名人]';
const EACH = '(?:単価?|@):?';
const QUANTITY = String.raw`(\d{1,4})`;
const PRICE = String.raw`-?¥?(${NUMBER})円?`;

type Part = keyof Count;

const spelling = (parts: Part[], ...pieces: string[]) => ({
  parts,
  pattern: new RegExp(pieces.join(String.raw`\s?`)),
});

const QUANTITY_FIRST: Part[] = ['quantity', 'unitYen'];
const PRICE_FIRST: Part[] = ['unitYen', 'quantity'];

const SPELLINGS = [
  // 2コ×単150, where the counter may be misread
  spelling(
    QUANTITY_FIRST,
    QUANTITY,
    String.raw`[^\d\s]?`,
    TIMES,
    EACH,
    PRICE + END,
  ),
  // 単150×2個, @150x 2
  spelling(PRICE_FIRST, EACH, PRICE, TIMES, `${QUANTITY}(?: ?${COUNTER})?`),
  // 2コ×150, 2点 @150
  spelling(
    QUANTITY_FIRST,
    QUANTITY,
    COUNTER,
    String.raw`(?:${TIMES}\s?[^\d\s¥]?|[^\d\s]?${EACH})`,
    PRICE,
  ),
  // 2×150
  spelling(
    QUANTITY_FIRST,
    String.raw`(?:^\(?|\t)(\d)`,
    TIMES,
    String.raw`(?=¥?\d[\d,])${PRICE}${END}`,
  ),
  // 150×2, (¥150) *2. A screw of 4x30 is no count.
  spelling(
    PRICE_FIRST,
    `${START}(?!0|\\d\\d?${TIMES}\\d\\d)${PRICE}\\)?`,
    TIMES,
    `${QUANTITY}(?: ?${COUNTER})?${END}`,
  ),
  // 150 2個
  spelling(
    PRICE_FIRST,
    `(?:${START}|${EACH})${PRICE}\\s${QUANTITY}`,
    COUNTER + END,
  ),
  // @150 2, before an amount
  spelling(PRICE_FIRST, EACH, `${PRICE}\\s(\\d\\d?)(?=\\s¥?\\d)`),
  spelling(['unitYen'], START + EACH, `${PRICE}${TIMES}?${END}`),
  // ×2, 数量 2, 2点. Beside a name, 2個 is as likely to be the size of the pack.
  spelling(
    ['quantity'],
    String.raw`(?:(?:^|\s)[xXメ]|^\*(?=\d$)|(?<!\d)×|数量:?)`,
    `(\\d\\d?)${COUNTER}?${END}`,
  ),
  spelling(['quantity'], START + QUANTITY, `点${END}`),
  spelling(
    ['quantity'],
    String.raw`(?:^\(?|\t(?=\d\D))${QUANTITY}`,
    COUNTER + END,
  ),
];

const HAS_SIGN = new RegExp(`${TIMES}|${COUNTER}|[単@量]`);

/** Takes the count out of a row's text. */
export function splitCount(text: string): {count: Count; rest: string} | null {
  if (!HAS_SIGN.test(text)) {
    return null;
  }
  for (const {parts, pattern} of SPELLINGS) {
    const match = pattern.exec(text);
    if (match) {
      const count: Count = {quantity: null, unitYen: null};
      parts.forEach((part, at) => {
        count[part] = numberOf(match[at + 1] ?? '');
      });
      return {
        count,
        rest: text
          .replace(pattern, ' ')
          .replace(/\( \)|(?<!\(.*) \)/, '')
          .trim(),
      };
    }
  }
  return null;
}

// The price in 120円皿 is part of the name.
const TWO_COLUMNS = new RegExp(
  String.raw`(?:^|\s)¥?(${NUMBER})(?!円[一-鿿])[^\d,.]{1,4}(${NUMBER})\D?\s?$`,
);

const COUNT_AFTER_CODE = /^(\d{8,}\s)?([1-9])\s$/;

/**
 * Two numbers before an amount that multiply to it are its count and unit price, whatever is between them.
 * On a row with no name, one digit that divides the amount is its count.
 */
export function splitFactors(
  label: string,
  yen: number,
): {count: Count; rest: string} | null {
  const [, code = '', digit] = COUNT_AFTER_CODE.exec(label) ?? [];
  if (yen % Number(digit) === 0) {
    return {count: {quantity: Number(digit), unitYen: null}, rest: code};
  }
  const factors = TWO_COLUMNS.exec(label)?.slice(1).map(numberOf) ?? [];
  const quantity = Math.min(...factors);
  const unitYen = Math.max(...factors);
  return quantity * unitYen === yen
    ? {count: {quantity, unitYen}, rest: label.replace(TWO_COLUMNS, '')}
    : null;
}
