import type {Language} from '@tsumoreshi/core/book/starter-categories';
import {groupDigits} from '@tsumoreshi/core/money';

// A seventh of a small phone's width.
const MOST_CHARACTERS = 6;

const UNITS: Record<Language, Record<string, number>> = {
  en: {k: 1e3, M: 1e6, B: 1e9},
  ja: {万: 1e4, 億: 1e8, 兆: 1e12},
};

/** An amount for a calendar cell or a bar: exact where that fits, else rounded as 31.2万 or 312k. */
export function compactYen(
  yen: number,
  language: Language,
  plus: '+' | '' = '',
): string {
  const sign = yen < 0 ? '-' : plus;
  const exact = sign + groupDigits(Math.abs(yen));
  if (exact.length > MOST_CHARACTERS) {
    for (const [unit, size] of Object.entries(UNITS[language])) {
      const units = Math.abs(yen) / size;
      const rounded = Number(units.toFixed(units < 100 ? 1 : 0));
      if (rounded < 1_000) {
        return `${sign}${rounded}${unit}`;
      }
    }
  }
  return exact;
}
