const KATAKANA_OF: Record<string, string> = {
  一: 'ー',
  '-': 'ー',
  力: 'カ',
  口: 'ロ',
  夕: 'タ',
  工: 'エ',
  二: 'ニ',
  八: 'ハ',
  才: 'オ',
  へ: 'ヘ',
  り: 'リ',
};

/** Inside a word in katakana, a character that looks like one is one. */
export const withKatakanaRestored = (text: string): string =>
  text.replace(
    /(?<=[ァ-ヶ])[^ァ-ヶー](?=[ァ-ヶー])/g,
    other => KATAKANA_OF[other] ?? other,
  );

const PRODUCT_CODE = /\d[\d-]{6,}\s?(JAN)?/g;
const MARKS = '[\\s*※#★☆◆◇●○◎■□・.,:;!|_=~「」、。)]';
// Digits before a counter or a size are part of the name: 100円, 500ml.
const DEPARTMENT_CODE =
  /^(0\d+|\d{4,}(?![\d円年gm])|\d{3}(?=[\s*※#軽内外]))\s?([軽内外非][a-z]?)?/;
const LEADING_MARKS = new RegExp(
  `^(${MARKS}|[軽内外非]\\d{0,2}(?=[\\s*※]|$))+`,
);
const TRAILING_MARKS = /([\s*※.,:;|_=、。¥(-]|\s[軽内外非]|\([軽内外非]\))+$/;
const FIGURES =
  /\d ?[円引点個コ本枚名Llg](?![ァ-ー])|数量|単価|\(\w*\)|^\S?[軽内外]$/g;
const WORD = /[ぁ-んァ-ヶ一-鿿]|[A-Za-z].*[A-Za-z]/;

/** The label without codes and tax marks. Empty if no word is left. */
export function nameOf(label: string): string {
  const name = withKatakanaRestored(label)
    .replace(PRODUCT_CODE, ' ')
    .replace(/(?<=\d)m[1I|]/, 'ml')
    .replace(LEADING_MARKS, '')
    .replace(DEPARTMENT_CODE, '')
    .replace(LEADING_MARKS, '')
    .replace(TRAILING_MARKS, '')
    .replace(/(?<=(?<!\w)\w) (?=\d(?!\d)|[A-Za-z]\b)/g, '')
    .replace(/\s+/g, ' ');
  return WORD.test(name.replace(FIGURES, '')) ? name : '';
}
