import {LIMITS} from '../limits';
import {parseWhole} from '../money';

export const ERASE = 'erase';

/** The amount after one key: digits, or `ERASE`. Null if the key would take it past the limit. */
export function pressKey(typed: string, key: string): string | null {
  // The keys cannot mend pasted text that is no amount, so they start afresh.
  const yen = Math.max(parseWhole(typed) ?? 0, 0);
  const next = key === ERASE ? Math.floor(yen / 10) : Number(`${yen}${key}`);
  if (next <= LIMITS.entryYen) {
    return next === 0 ? '' : String(next);
  }
  return key === ERASE ? '' : null;
}
