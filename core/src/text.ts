const HIRAGANA_TO_KATAKANA = 0x60;

/** One spelling for text that differs only in width, case, kana or spacing. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[ぁ-ゖ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA),
    );

/** Cuts to a number of characters without splitting one such as 𠮷. */
export const clipText = (text: string, length: number): string =>
  text.length <= length ? text : Array.from(text).slice(0, length).join('');

/** A number as printed on a card or under a barcode, without width, spaces or hyphens. */
export const withoutSeparators = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\s\p{Pd}−ー]/gu, '');
