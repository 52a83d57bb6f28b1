import {withoutSpaces} from './digits';
import {mendFigures} from './mend-figures';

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

// Some recognisers take every character for a word.
const SPACED_LETTERS = /(?<![ぁ-鿿])[ぁ-鿿](?: [ぁ-鿿]){3,}(?![ぁ-鿿])/g;

/** Restores the words that a lookalike character has spoilt. */
const mendWords = (text: string) =>
  text
    .replace(CHINESE_FORM, form => JAPANESE_OF.get(form) ?? form)
    .replace(/Æ/g, 'AE')
    .replace(/言 ?十/g, '計')
    .replace(/(?<![ぁ-鿿])[反仮坂板近逆辺](?= ?品)/g, '返')
    .replace(/(?<=返 ?)[晶昂唱]/g, '品')
    .replace(/令?頁(?= ?収)/g, '領')
    .replace(
      /(?<![ァ-ー])[カ力][口ロ]?(?=[盟算工湿])|(?<=[追参添])[カ力][口ロ]?(?![ァ-ー])/g,
      '加',
    )
    .replace(
      /(?<=[A-Z][口ロ]?)[口ロ](?=[口ロ]?[A-Z])|(?<=[A-Z]{2})口(?![一-鿿])|(?<![ァ-鿿])口(?=[A-Z]{2})/g,
      'O',
    )
    .replace(/(?<=[ァ-ヲ])(?<!ント|ビキ|オフ)-(?= ?[¥\\]?\d[\d,.]*\D?$)/, 'ー')
    .replace(/[✕✖╳]/g, '×');

/** One spelling for widths, words, yen and minus signs, and figures that were spaced out or read as letters. */
export function cleanText(text: string): string {
  const plain = text
    .slice(0, LONGEST_LINE)
    // Normalised, the number of a list item would pass for a count.
    .replace(/^[①-⑳]/, '')
    .normalize('NFKC')
    .slice(0, LONGEST_LINE)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  const worded = mendWords(plain.replace(SPACED_LETTERS, withoutSpaces));
  return /[\d\\¥$]|[Oo]\)?$/.test(worded) ? mendFigures(worded) : worded;
}
