import {withKatakanaRestored} from '../names/katakana';

const anyOf = (...patterns: RegExp[]) =>
  patterns.map(({source}) => source).join('|');

const CODES_AND_NOTES = new RegExp(
  anyOf(
    /(?:JAN|ISBN|SKU|PLU|品番|型番|商品(?:コード|番号|CD)|(?<![ァ-ヶー一-鿿])コード)[\s:.]*[A-Z-]*\d[A-Z\d-]{2,}/,
    /[([<][A-Z#]{0,3}-?\d{4}[\d-]*[)\]>]/,
    /(?:\b[A-Z]{1,2})?\d[\d-]{6,}\s?(?:JAN)?/,
    /[([<【](?:(?:[軽内外非込※*]|軽減|[内外]税|税[込抜]|非課税) ?(?:(?:0?8|10)%?)?|(?:8|10)%[軽内外]?)[)\]>】]/,
  ),
  'g',
);

// Few words begin or end with a tax mark's character, so any other is the mark.
const LEADING_TAX_MARK =
  /(?:[内外]税|軽減|非課税)(?=\s|$)|軽(?![食量油井羹自快石減いやくさめ])|内(?![祝服科容側臓蔵装用訳視履釜]|もも|モモ)|外(?![用来国食郎付袋装科出貨壁側反]|もも|モモ)|[非特込](?=[\s*※\d]|$)/;
const TRAILING_TAX_MARK =
  /[内外]税|非課税|税[込抜]|軽減|(?<![手気津超])軽|(?<![案店以国市都県道室車格のノ戸庄稚口腸体区場館院屋河比構間])内|(?<![形型屋海以間格象院険除野国市県])外|\s[非特込]/;

const LEADING_MARKS = new RegExp(
  `^(?:${anyOf(
    /[\s*※#★☆◆◇●○◎■□▲△▼▽♪・.,:;!|_=~^'"`”’「」、。)\]】>]/,
    new RegExp(
      `(?:${LEADING_TAX_MARK.source})(?: ?(?:0?8|10)%|(?:0?8|10)(?![\\d個本枚円])|[a-z](?=[\\s*※]))?`,
    ),
    /(?:8|10)%(?=\s)/,
    // A hotel dates each charge.
    /(?:0\d|1[0-2])\/[0-3]\d(?=\s)/,
    // ※ is read as x or %, and a speck as one kana.
    /[x×%](?=\s|[ぁ-鿿])|\((?![^)]*\))|X(?=\s)|ー+(?![\d])|-(?!\d)|(?![おご])[ぁ-ん](?=\s+[ァ-鿿]{2})|[ノメネン](?=\s+[ぁ-ん一-鿿]{2})/,
  )})+`,
);

const TRAILING_MARKS = new RegExp(
  `(?:${anyOf(
    /[\s*※#★☆◆●■.,:;|_=、。¥@([【「<-]/,
    new RegExp(`(?:${TRAILING_TAX_MARK.source})(?: ?(?:0?8|10)%?)?`),
    /(?<![料金引割増])\s(?:8|10)%|(?<=[\sぁ-鿿)])[x×%]|\sー|\t[ぁ-ん]/,
    // A stock number, or the weight that the scales showed.
    /\s#?\d{5,}|\s#\d+|\s\d+\. ?\dg/,
  )})$`,
);

// Digits before a counter or a size are part of the name: 100円, 500ml.
const DEPARTMENT_CODE =
  /^(?:0\d+(?:-\d+)*|\d{4,}(?![\d円年gm])(?:-\d+)*|(?:\d{2,3}(?:-\d{2,})+|\d-\d{3,})(?=\s)|\d{3}(?=\s)|\d{2,3}(?=\s?[*※#★軽内外非])|\d(?=[*※])|\d{2,3}(?=\s?[xX×]\s?[^\w\s]))(?:\s?X(?![A-Za-z]))?/;

const FIGURES =
  /\d ?[円引点個コ本枚名Llg](?![ァ-ー])|数量|単価|当た?り|\(\w*\)|^\S?[軽内外]$/g;
const WORD = /[ぁ-んァ-ヶ一-鿿]|[A-Za-z].*[A-Za-z]/;

function withoutTrailingMarks(name: string): string {
  const shorter = name.replace(TRAILING_MARKS, '');
  return shorter === name ? name : withoutTrailingMarks(shorter);
}

/** The label without what is a code or a tax mark on any receipt. Empty if no word is left. */
export function nameOf(label: string): string {
  const name = withoutTrailingMarks(
    withKatakanaRestored(label)
      .replace(CODES_AND_NOTES, ' ')
      .replace(/(?<=\d)m[1I|]/, 'ml')
      .replace(LEADING_MARKS, '')
      .replace(DEPARTMENT_CODE, '')
      .replace(LEADING_MARKS, ''),
  )
    .replace(/(?<=(?<!\w)\w) (?=\d(?!\d)|[A-Za-z]\b)/g, '')
    .replace(/\s+/g, ' ');
  return WORD.test(name.replace(FIGURES, '')) ? name : '';
}
