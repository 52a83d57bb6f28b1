// Row keys are made from this name, so a change here makes rows that a book knows look new.

/** Card and account numbers, masked or not. */
const NUMBERS = /[\d*]{4}([- ][\d*]{4}){2,3}|\*{3,}\d*|\d{7,}/g;

/** How it was paid or billed. Some of these go once the month is settled. */
const PREFIXES =
  /^(?:\S{0,6}国内利用 (?:[A-Z]{1,3} )?|\S{0,6}海外利用 (?:\d |[A-Z]{2} )?|\((?:分割|リボ)変更\)|(?:QP|iD)\/|(?:楽天SP|PayPay) )+/;
const SUFFIXES = / ?(?:利用国[A-Z]{2,3}|\/(?:iD|NFC|QP))$/i;

/** A statement's name for a shop, in ordinary width and without what the card company adds. */
export const plainName = (printed: string): string =>
  printed
    .normalize('NFKC')
    .replace(NUMBERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(PREFIXES, '')
    .replace(SUFFIXES, '')
    .replace(/(?<=[ァ-ヶ])[-‐–—―−]/g, 'ー')
    .trim();
