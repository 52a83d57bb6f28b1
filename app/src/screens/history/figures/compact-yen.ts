import type {Language} from '@tsumoreshi/core/book/starter-categories';
import {groupDigits} from '@tsumoreshi/core/money';

// A seventh of a small phone's width.
const MOST_CHARACTERS = 6;

const UNITS: Record<Language, Record<string, number>> = {
  en: {k: 1e3, M: 1e6, B: 1e9},
  ja: {万: 1e4, 億: 1e8, 兆: 1e12},
};

/** The smallest unit in which the amount has at most three digits. None where it fits as it is. */
function unitFor(yen: number, language: Language, plus: string) {
  const exact = (yen < 0 ? '-' : plus) + groupDigits(Math.abs(yen));
  return exact.length > MOST_CHARACTERS
    ? Object.entries(UNITS[language]).find(
        ([, size]) => Math.round(Math.abs(yen) / size) < 1_000,
      )
    : undefined;
}

/** An amount for a calendar cell or a bar: exact where that fits, else rounded as 31.2万 or 312k. Bars share their largest's unit. */
export function compactYen(
  yen: number,
  language: Language,
  plus: '+' | '' = '',
  largestYen = yen,
): string {
  const sign = yen < 0 ? '-' : plus;
  const [unit, size] =
    unitFor(Math.abs(yen) < largestYen ? largestYen : yen, language, plus) ??
    [];
  if (!size) {
    return sign + groupDigits(Math.abs(yen));
  }
  const units = Math.abs(yen) / size;
  return units < 0.05
    ? compactYen(yen, language, plus)
    : `${sign}${Number(units.toFixed(units < 100 ? 1 : 0))}${unit}`;
}
