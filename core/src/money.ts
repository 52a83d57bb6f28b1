export function sumOf<T>(
  items: readonly T[],
  valueOf: (item: T) => number,
): number {
  let sum = 0;
  for (const item of items) {
    sum += valueOf(item);
  }
  return sum;
}

export const groupDigits = (whole: number): string =>
  String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatYen = (yen: number): string =>
  `${yen < 0 ? '-' : ''}¥${groupDigits(Math.abs(yen))}`;

const MINUS = /[-−‐‑–—―ー▲△]/g;
const AMOUNT = /^(-?)[¥\\]?(-?)(\d+|\d{1,3}(?:,\d{3})+)(?:\.0{1,2})?円?$/;

/**
 * Reads a whole number as people type it: `￥１，２８０`, `1280円`, `▲100`.
 * Null for anything else, so that `12あ` and `1.280` are never guessed at.
 */
export function parseWhole(typed: string): number | null {
  const plain = typed
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/、/g, ',')
    .replace(MINUS, '-')
    .replace(/^\+/, '');
  const [, before, after, digits] = AMOUNT.exec(plain) ?? [];
  if (!digits || (before && after)) {
    return null;
  }
  const size = Number(digits.replace(/,/g, ''));
  return (before || after) && size > 0 ? -size : size;
}

/** Splits whole yen in proportion to the weights, by largest remainder. The shares sum to `yen`. */
export function spreadYen(yen: number, weights: readonly number[]): number[] {
  const positive = weights.map(weight => Math.max(weight, 0));
  const used = positive.some(weight => weight > 0)
    ? positive
    : weights.map(() => 1);
  const whole = sumOf(used, weight => weight);
  const size = Math.abs(yen);
  const shares = used.map(weight => {
    const exact = (size * weight) / whole;
    return {yen: Math.floor(exact), remainder: exact % 1};
  });
  const left = size - sumOf(shares, share => share.yen);
  for (const share of [...shares]
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, left)) {
    share.yen += 1;
  }
  return shares.map(share => (yen < 0 ? 0 - share.yen : share.yen));
}
