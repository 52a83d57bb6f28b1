import {knownWordsIn} from '../../categoriser/known-words';
import {bestOf} from '../ranking';
import {nameOf} from '../rows/item-name';

interface Named {
  name: string;
  /** With its codes and marks. */
  printedName: string;
  isMarked: boolean;
}

const MOST_ROWS = 0.6;

// Digits before a measure belong to the name: 84円切手.
const LEADING_CODE =
  /^[\s*※#★軽内外]*([A-Z]{0,2}\d{2,}|\d(?=[\s.)]\D))(?![\d円%]|[個本枚][入切組]|時間|[kmc]?[gml]\b)/i;
const TRAILING_CODE = /\s(?!\d[05]0$)[A-Z]{0,2}\d{3,}$/;
const SPACED_CODE = /^\d\d\s[^\d]{2}/;

const LEGEND = /(?<![A-Za-z])([A-Za-z])[\s」)\]"]*(?:印|マーク|は).{0,3}軽減/;
// A mark at one end of a name, and what it is misread as at that end.
const END_MARKS = [
  [/^[\d\s]*[*※★☆X]/, /^[米水木火大太友衣文女天Xメネ](?=[^A-Za-zー]{2})/],
  [/[*※X]\s*$/, /(?<=[ぁ-鿿)])X$/],
] as const;

const isColumn = (rows: number, items: readonly Named[]) =>
  rows >= Math.max(2, MOST_ROWS * items.length);

/** Codes have one width, so the digits past it are the name's: 2153連プリン. */
function withoutLeadingCodes<T extends Named>(items: readonly T[]): T[] {
  const codes = items.map(
    ({printedName}) => LEADING_CODE.exec(printedName)?.[1] ?? '',
  );
  const widths = codes.map(code => code.length).filter(Boolean);
  const width =
    bestOf(
      new Set(widths),
      own => widths.filter(other => other === own).length - own / 100,
    ) ?? 0;
  // Some codes are recognised apart from their names, so three alike are enough on a long receipt.
  const areCodes =
    isColumn(widths.length, items) ||
    widths.filter(own => own === width).length >=
      Math.max(3, items.length / 4) ||
    (items.length === 1 && /^\d{3}$/.test(codes.join()));
  return items.map((item, at) => {
    const {name, printedName} = item;
    const code = codes[at] ?? '';
    // By itself, a long run of digits was taken off whole.
    const whole = printedName.includes(code + name) ? code + name : name;
    const isCode = areCodes || (width === 2 && SPACED_CODE.test(name));
    return isCode && code && whole.startsWith(code)
      ? {
          ...item,
          name: whole
            .slice(Math.min(code.length, width))
            .replace(/^[xX×](?![A-Za-z])/, ''),
        }
      : item;
  });
}

/** The letter that the small print explains as the reduced rate's mark, at either end of a name. */
function letterMarkIn(texts: readonly string[]): RegExp | undefined {
  const letter = texts.map(text => LEGEND.exec(text)?.[1]).find(Boolean);
  return letter
    ? new RegExp(`^\\s*${letter}(?![A-Za-z]|シャツ)|(?<!\\w)${letter}$`)
    : undefined;
}

/** The 米 of 米キャベツ is a misread ※, but that of 米こうじ is part of a word. */
const standsApart = (name: string) =>
  /^X|X$/.test(name) ||
  knownWordsIn(name).find(({length}) => length > 1)?.at === 1;

/** For each item, the lookalikes that stand where the other rows have their marks. */
function misreadMarks(items: readonly Named[]): RegExp[][] {
  const used = END_MARKS.filter(([mark, lookalike]) => {
    const marked = items.filter(({printedName}) => mark.test(printedName));
    const alike = items.filter(
      item => mark.test(item.printedName) || lookalike.test(item.name),
    );
    return marked.length > 0 && alike.length >= Math.max(2, items.length / 4);
  });
  return items.map(({name, printedName}) =>
    used
      .map(([, lookalike]) => lookalike)
      .filter(
        lookalike =>
          lookalike.test(printedName.replace(/^[\d\s]+|\s+$/g, '')) &&
          standsApart(name),
      ),
  );
}

/** Takes from names what only the other rows show to be a code or a mark. */
export function withoutColumnMarks<T extends Named>(
  items: readonly T[],
  rowTexts: readonly string[],
): T[] {
  const uncoded = withoutLeadingCodes(items);
  const misread = misreadMarks(uncoded);
  const letterMark = letterMarkIn(rowTexts);
  const coded = items.filter(({printedName}) =>
    TRAILING_CODE.test(printedName.trim()),
  );
  const shared = [
    ...(letterMark ? [letterMark] : []),
    ...(isColumn(coded.length, items) ? [TRAILING_CODE] : []),
  ];
  return uncoded.map((item, at) => {
    const bare = [...shared, ...(misread[at] ?? [])].reduce(
      (name, mark) => name.replace(mark, ''),
      item.name,
    );
    return {
      ...item,
      // A code or a count that was taken off may have hidden more marks.
      name: nameOf(bare) || item.name,
      isMarked: item.isMarked || Boolean(letterMark?.test(item.name)),
    };
  });
}
