import {withDigits, withoutSpaces} from './digits';

// Far wider than any till roll, and short enough to keep every pattern fast.
const LONGEST_LINE = 120;

// Recognisers that also know Chinese return the first of each pair for the second.
const JAPANESE_OF = new Map(
  `计計 稅税 內内 对対 對対 额額 预預 钓釣 买買 单単 值値 现現 轻軽 輕軽 费費 领領 收収 个個 总総 减減 卜ト
  无無 药薬 东東 乐楽 业業 务務 烧焼 鸡鶏 鱼魚 饭飯 汤湯 盐塩 鲜鮮 场場 馆館 园園 书書 电電 话話 號号 區区`
    .split(/\s+/)
    .map(pair => [pair.charAt(0), pair.charAt(1)]),
);
const CHINESE_FORM = new RegExp(`[${[...JAPANESE_OF.keys()].join('')}]`, 'g');

/** One spelling for widths, yen and minus signs, and figures that were spaced out or read as letters. */
export const cleanText = (text: string): string =>
  text
    .slice(0, LONGEST_LINE)
    .normalize('NFKC')
    .slice(0, LONGEST_LINE)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .replace(CHINESE_FORM, form => JAPANESE_OF.get(form) ?? form)
    .replace(/Æ/g, 'AE')
    .replace(/言 ?十/g, '計')
    .replace(/[✕✖╳]/g, '×')
    .replace(/[\\¥]+ ?|(?<![^ -])[Y羊半](?=\d[\d,. ]*[)※*軽内外]?$)/g, '¥')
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
