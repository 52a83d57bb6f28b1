// Far wider than any till roll, and short enough to keep every pattern fast.
const LONGEST_LINE = 120;

const DIGIT_OF: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
};

// Recognisers that also know Chinese return its forms of these characters.
const JAPANESE_OF: Record<string, string> = {
  计: '計',
  稅: '税',
  內: '内',
  对: '対',
  對: '対',
  额: '額',
  预: '預',
  钓: '釣',
  买: '買',
  单: '単',
  值: '値',
  现: '現',
  轻: '軽',
  费: '費',
  领: '領',
  收: '収',
  个: '個',
};

const withoutSpaces = (text: string) => text.replace(/ /g, '');

const withDigits = (text: string) =>
  text.replace(/[A-Za-z]/g, letter => DIGIT_OF[letter] ?? letter);

/** One spelling for widths, yen and minus signs, and figures that were spaced out or read as letters. */
export const cleanText = (text: string): string =>
  text
    .slice(0, LONGEST_LINE)
    .normalize('NFKC')
    .slice(0, LONGEST_LINE)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .replace(
      /[计稅內对對额预钓买单值现轻费领收个]/g,
      form => JAPANESE_OF[form] ?? form,
    )
    .replace(/言 ?十/g, '計')
    .replace(/[✕✖╳]/g, '×')
    .replace(/[\\¥]+ ?|(?:^|(?<= ))[Y羊半](?=\d[\d,. ]*[)※*軽内外]?$)/g, '¥')
    .replace(
      /[−‐‑–—―]|[▲△] ?(?=¥?\d)|(?:^|(?<=[ ¥]))[ー一-] ?(?=¥?\d[\d,.]*\D?$)/g,
      '-',
    )
    .replace(/¥(?:[\d,.] ?|[OoDIlSB])*[\dOo](?![A-Za-z])/g, withDigits)
    .replace(/\d ?[,.] ?(?=\d ?\d ?\d(?!\d)|\d+%)|\d %/g, withoutSpaces)
    .replace(
      /(?:¥(?:\d )*[\d,.]+(?: [\d,.]{1,2})*|^\d(?: [\d,]){2,})(?= ?[^\d\s点個コ]?$)/,
      withoutSpaces,
    )
    .trim();
