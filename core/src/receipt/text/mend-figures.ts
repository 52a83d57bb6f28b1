import {withDigits, withoutSpaces} from './digits';

const pattern = (...pieces: string[]) => new RegExp(pieces.join(''), 'g');

// A digit, or a letter that one is read as.
const D = String.raw`[\dOoIl|口]`;
const GROUPED = `${D}{1,3} ?[,.] ?${D} ?${D} ?${D}(?![\\dA-WYZa-wyz])`;
const ROW_END = String.raw`(?= ?[)※*%軽内外非込税円也XxTー-]{0,3}$)`;
// What follows a tax base or a unit price.
const ROW_GOES_ON = String.raw`(?=\)? ?(?:[×xX*] ?\d|\(?内?(?:消費)?税| \d\d?[点個コ ]))`;
const SIGN = '[FYyキギ羊半¢£€]';

const LETTER_AS_SIGN = pattern(
  String.raw`\$ ?(?=-?${D})`,
  `|(?:[FY]|(?<![A-Za-zァ-ー一-鿿])${SIGN})(?=${GROUPED})`,
  `|(?<=^[(-]?|[計額] )${SIGN} (?=\\d[\\d,. ]+${ROW_END})`,
  // After a name, F4 or Y5 is as likely to be a size.
  `|(?<=^|[-(@]|[計額税釣銭り象等袋引%)] ?)${SIGN}(?=-?(?:${D}*\\d${D}*|[Il]?[Oo]+)(?:${ROW_END}|${ROW_GOES_ON}))`,
  `|(?:(?<= )${SIGN}|(?<=[ぁ-鿿*※])[FY])(?=-?[1-9Il](?: ?${D}){1,4}(?:${ROW_END}|${ROW_GOES_ON}))`,
);

const SPLIT_THOUSANDS = pattern(
  `(?:(?<![A-Za-z一-鿿])${D}+|\\d|(?<=¥|${SIGN}|^\\D?)) ?[,、] ?${D} ?${D} ?${D}(?![\\dA-WYZa-wyz])`,
);

const LETTERS_IN_FIGURE = pattern(
  String.raw`¥-?(?:[\d,.] ?|[OoDIlSB|口])*[\dOoIl口](?![A-WYZa-wyz])`,
  `|(?<=^|[ (*※-])(?=${D}*\\d)[1-9Il](?:${D}{2,4}|[Oo])${ROW_END}`,
  `|(?:(?<=(?:^| )-)[1-9Il]${D}+|^[Il]\\d|^\\dI)${ROW_END}`,
);

const SPACED_OUT =
  /(?:¥\d\d \d{3}|¥(?:\d )*[\d,.]+(?: [\d,.]{1,2})*|^\d(?: [\d,]+(?<!\d\d)){2,}|^\d(?: \d)+ \d,\d{3})(?= ?[^\d\s点個コ]?$)/;

// No rate is above 100%, and none that stands by itself is as odd as 88%.
const MARK_AS_PERCENT =
  /(?<=¥[\d,]+|(?:^| )(?!100)[1-9][\d,]{2,}|^[3-9][1-46-9])%$/;

/** Undoes what recognisers do to amounts: a yen sign or a digit read as a letter, and spaces anywhere. */
export const mendFigures = (text: string): string =>
  text
    .replace(/[\\¥]+ ?|JPY ?(?=\d)/g, '¥')
    .replace(/(?<=\d) ?(?:JPY|yen)$/i, '円')
    .replace(/[−‐‑–—―]|[▲△] ?(?=[¥$FY]?[\dIl])/g, '-')
    .replace(LETTER_AS_SIGN, '¥')
    .replace(SPLIT_THOUSANDS, figure =>
      withDigits(withoutSpaces(figure)).replace('、', ','),
    )
    .replace(LETTERS_IN_FIGURE, withDigits)
    .replace(
      /\d ?\. ?(?=\d ?\d ?\d(?!\d))|\d ?[,.] ?(?=\d+%)|\d [%円]/g,
      withoutSpaces,
    )
    .replace(SPACED_OUT, withoutSpaces)
    .replace(/(?:^|(?<=[ ¥]))[ー一-] ?(?=¥?\d[\d,.]*\D?$)/g, '-')
    .replace(MARK_AS_PERCENT, '※');
