import {knownWordsIn} from '../../categoriser/known-words';
import {bestOf} from '../ranking';
import {nameOf, withoutTrailingMarks} from '../rows/item-name';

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
const TRAILING_CODE = /\s[A-Z]{0,2}\d{3,}$/;
const LONE_CODE = /^(\d\d\s|\d{3}[ぁ-鿿]{2})/;

const LEGEND = /(?<![A-Za-z])([A-Za-z])[\s」)\]"]*(?:印|マーク|は).{0,3}軽減/;
const MARK = /^[\d\s]*[*※★☆]|[*※]\s*$/;
const LIKE_A_MARK =
  /^[米水木火大太友衣文女天Xメネ](?=[^A-Za-zー]{2})|(?<=[ぁ-鿿)])X$/;

const isColumn = (rows: number, items: readonly Named[]) =>
  rows >= Math.max(2, MOST_ROWS * items.length);

/** Codes have one width, so the digits past it are the name's: 2153連プリン. */
function withoutLeadingCodes(items: readonly Named[]): string[] {
  const codes = items.map(
    ({printedName}) => LEADING_CODE.exec(printedName)?.[1] ?? '',
  );
  const widths = codes.map(code => code.length).filter(Boolean);
  const width = bestOf(
    new Set(widths),
    own => widths.filter(other => other === own).length - own / 100,
  );
  return items.map(({name}, at) => {
    const code = codes[at]?.slice(0, width) ?? '';
    const isCode =
      items.length === 1
        ? LONE_CODE.test(name)
        : isColumn(widths.length, items);
    return isCode && name.startsWith(code)
      ? name.slice(code.length).replace(/^[xX×](?![A-Za-z])/, '')
      : name;
  });
}

/** The letter that the small print explains as the reduced rate's mark, at either end of a name. */
function letterMarkIn(texts: readonly string[]): RegExp | undefined {
  const letter = texts.map(text => LEGEND.exec(text)?.[1]).find(Boolean);
  return letter
    ? new RegExp(`^\\s*${letter}(?![A-Za-z]|シャツ)|(?<!\\w)${letter}$`)
    : undefined;
}

const hasMisreadMark = ({name, printedName}: Named) =>
  !MARK.test(printedName) &&
  LIKE_A_MARK.test(name) &&
  (name.endsWith('X') ||
    knownWordsIn(name).find(({length}) => length > 1)?.at === 1 ||
    name.startsWith('X'));

/** Takes from names what only the other rows show to be a code or a mark. */
export function withoutColumnMarks<T extends Named>(
  items: readonly T[],
  rowTexts: readonly string[],
): T[] {
  const uncoded = withoutLeadingCodes(items);
  const letterMark = letterMarkIn(rowTexts);
  const marked = items.filter(
    ({name, printedName}) => MARK.test(printedName) || LIKE_A_MARK.test(name),
  );
  const hasMarks =
    marked.length >= Math.max(2, items.length / 4) &&
    items.some(
      ({printedName}) =>
        MARK.test(printedName) || /^X|X$/.test(printedName.trim()),
    );
  const codesTrail = isColumn(
    items.filter(({printedName}) => TRAILING_CODE.test(printedName.trim()))
      .length,
    items,
  );
  return items.map((item, at) => {
    // A count that was taken off the end may have hidden marks.
    const name = withoutTrailingMarks(uncoded[at] ?? item.name);
    const bare = [
      letterMark,
      hasMarks && hasMisreadMark(item) && LIKE_A_MARK,
      codesTrail && TRAILING_CODE,
    ].reduce<string>(
      (text, mark) => (mark ? text.replace(mark, '') : text),
      name,
    );
    return bare === item.name
      ? item
      : {
          ...item,
          name: nameOf(bare) || item.name,
          isMarked: item.isMarked || Boolean(letterMark?.test(name)),
        };
  });
}
