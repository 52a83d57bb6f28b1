/* eslint-disable no-bitwise -- a hash works on bits */
import {remembered} from './pace';
import {NOT_KEPT_AS_TEXT} from './spreadsheet';

// Books store these keys. Any change to how they are made would import old files a second time.

const stir = (state: number, input: number, multiplier: number): number => {
  const product = Math.imul(state ^ input, multiplier);
  return product ^ (product >>> 15);
};

const digits = (lane: number) => (lane >>> 0).toString(36).padStart(7, '0');

/** 96 bits in 21 characters. A cryptographic hash takes seconds for a large file on a phone. */
export function hashOf(text: string): string {
  let a = 0x243f6a88;
  let b = 0x13198a2e;
  let c = 0x299f31d0;
  for (let at = 0; at < text.length; at++) {
    const unit = text.charCodeAt(at);
    a = stir(a, unit, 0x9e3779b1);
    b = stir(b, unit, 0x85ebca77);
    c = stir(c, unit, 0xc2b2ae3d);
  }
  return digits(a) + digits(b) + digits(c);
}

/** What is left of a cell after the worst that Excel does: rereading it, and saving it as Shift-JIS. */
function lastingPart(cell: string): string {
  const text = cell.normalize('NFC');
  return NOT_KEPT_AS_TEXT.test(text)
    ? ''
    : text.replace(/[^0-9A-Za-z０-９Ａ-Ｚａ-ｚぁ-んァ-ヶｦ-ﾟ一-龠]/g, '');
}

const CONTENT_PREFIX = 'row1:';

export const isContentKey = (key: string): boolean =>
  key.startsWith(CONTENT_PREFIX);

/** For a row whose own key another purchase has taken. */
export const lookalikeKey = (key: string, payerId = ''): string =>
  `like1:${hashOf(key + payerId)}`;

/** Keys for one file's rows that have no id: their content, and how often it has come so far. */
export function contentKeys(): (facts: string, texts: string[]) => string {
  const lasting = remembered(lastingPart);
  const occurrences = new Map<string, number>();
  return (facts, texts) => {
    const hash = hashOf(`${facts}|${texts.map(lasting).join('|')}`);
    const occurrence = (occurrences.get(hash) ?? 0) + 1;
    occurrences.set(hash, occurrence);
    return `${CONTENT_PREFIX}${hash}-${occurrence}`;
  };
}
