import {knownWordsIn} from '../../categoriser/known-words';
import type {Row} from '../rows/row';
import type {PricedRow} from '../sums/priced-rows';

/** The rows around an item's amount that no other item has taken. */
export interface Surroundings {
  /** Those that spell its name. */
  naming: Row[];
  overName: Row[];
  /** From the name down to the amount, without the amount's own row. */
  underName: Row[];
  /** From the amount down to the next name. */
  below: Row[];
}

/** How many rows above or below its amount an item's details can stand. */
export const REACH = 4;
const WRAPPING_LENGTH = 14;

// A model number, colour or size, printed under the name that it belongs to.
const PARTICULARS =
  /^(?=.*(?:\d\d|-.*\d))[A-Z\d/-]{5,}$|^(?:カラー|色|サイズ|color|size)\s?[:/]/i;

const isDetail = (row: Row) => row.kind === 'text';

export const isNaming = (row: Row): boolean => row.name !== '' && !row.isAside;

const isWord = (name: string) =>
  knownWordsIn(name).some(({length}) => length === name.length);

/** A few characters after a full row are the rest of its name, and so are one or two after any name, unless they are a word. */
function wrapsInto(previous: Row, last: Row): boolean {
  const longestRest = previous.name.length >= WRAPPING_LENGTH ? 6 : 2;
  return (
    previous.amount?.form !== 'money' &&
    previous.name.length > 4 &&
    last.name.length <= longestRest &&
    (longestRest > 2 || !isWord(last.name))
  );
}

function namingRows(rows: readonly Row[]): Row[] {
  const worded = rows.filter(({name}) => !PARTICULARS.test(name));
  const named = worded.length > 0 ? worded : rows;
  const [previous, last] = named.slice(-2);
  return previous && last && wrapsInto(previous, last)
    ? [previous, last]
    : named.slice(-1);
}

/** Looks at the rows from index `from` up to but not including `to`. */
export function surroundingsOf(
  own: PricedRow,
  rows: readonly Row[],
  from: number,
  to: number,
): Surroundings {
  const above = rows
    .slice(Math.max(from, own.at - REACH), own.at)
    .filter(isDetail);
  const after = rows.slice(own.at + 1, Math.min(to, own.at + REACH));
  const naming = namingRows([
    ...above.filter(isNaming),
    ...(own.name ? [own] : []),
  ]);
  const nameAt = above.findIndex(row => row === naming[0]);
  const nextAt = after.findIndex(row => isNaming(row) || !isDetail(row));
  return {
    naming,
    overName: nameAt < 0 ? above : above.slice(0, nameAt),
    underName: nameAt < 0 ? [] : above.slice(nameAt),
    below: nextAt < 0 ? after : after.slice(0, nextAt),
  };
}
