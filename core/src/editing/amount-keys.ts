import {LIMITS} from '../limits';
import {parseWhole} from '../money';

export const ERASE = 'erase';
export const PLUS = '+';
export const MINUS = '−';

/** An amount on the pad, which may be two that are being added or subtracted. */
export interface Sum {
  first: number;
  sign: typeof PLUS | typeof MINUS | '';
  second: number;
}

const TWO_TERMS = /^(.*\d[^+\-−ー]*)([+\-−ー])([^+\-−ー]*)$/;
const NOTHING: Sum = {first: 0, sign: '', second: 0};

/** Null for text that is neither an amount nor a sum of two. */
export function parseSum(typed: string): Sum | null {
  const [, left = typed, sign, right = ''] =
    TWO_TERMS.exec(typed.normalize('NFKC')) ?? [];
  const first = parseWhole(left);
  const second = right.trim() === '' ? 0 : parseWhole(right);
  return first === null || second === null
    ? null
    : {first, second, sign: !sign ? '' : sign === PLUS ? PLUS : MINUS};
}

const resultOf = ({first, sign, second}: Sum) =>
  sign === MINUS ? first - second : first + second;

/** What the pad's text comes to. */
export function typedYen(typed: string): number | null {
  const sum = parseSum(typed);
  return sum && resultOf(sum);
}

function withKey(sum: Sum, key: string): Sum {
  if (key === PLUS || key === MINUS) {
    const first = resultOf(sum);
    return first === 0 ? NOTHING : {first, sign: key, second: 0};
  }
  const term = sum.sign ? 'second' : 'first';
  const yen = Math.max(sum[term], 0);
  if (key !== ERASE) {
    return {...sum, [term]: Number(`${yen}${key}`)};
  }
  return sum.sign && yen === 0
    ? {...sum, sign: ''}
    : {...sum, [term]: Math.floor(yen / 10)};
}

/** The pad's text after one key: digits, `PLUS`, `MINUS` or `ERASE`. Null if the key would take it past the limit. */
export function pressKey(typed: string, key: string): string | null {
  // The keys cannot mend pasted text that is no amount, so they start afresh.
  const next = withKey(parseSum(typed) ?? NOTHING, key);
  if (Math.max(Math.abs(resultOf(next)), next.second) <= LIMITS.entryYen) {
    return `${next.first || ''}${next.sign}${next.second || ''}`;
  }
  return key === ERASE ? '' : null;
}
