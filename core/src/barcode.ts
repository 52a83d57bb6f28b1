import {withoutSeparators} from './text';

function hasRightCheckDigit(code: string): boolean {
  let sum = 0;
  for (let i = 0; i < code.length; i++) {
    sum += Number(code[i]) * ((code.length - i) % 2 === 0 ? 3 : 1);
  }
  return sum % 10 === 0;
}

/**
 * The stored form of an EAN-13, EAN-8 or UPC-A code, or null if it is none.
 * Scanners report UPC-A with 12 or 13 digits, so it is always padded to 13.
 */
export function normaliseBarcode(scanned: string): string | null {
  const code = withoutSeparators(scanned);
  if (!/^(\d{8}|\d{12,13})$/.test(code) || !hasRightCheckDigit(code)) {
    return null;
  }
  return code.length === 12 ? `0${code}` : code;
}

/** GS1 leaves these prefixes to each shop, so the code means nothing elsewhere. */
export const isInStoreCode = (code: string): boolean =>
  (code.length === 8 ? /^[02]/ : /^(2|02|04)/).test(code);
