import {distance} from 'fastest-levenshtein';
import type {EntryContent} from '../../api/entries';
import {bestOf} from '../ranking';
import {outlineOf} from '../text/outline';
import {BRANCH, withoutBranch} from './wording';

const MOST_SHOPS = 300;
const MISREAD_SHARE = 0.3;
const BRANCH_LENGTH = 4;

/** The shops that a book's expenses name, the most used first. */
export function shopsOf(
  entries: readonly Pick<EntryContent, 'kind' | 'storeName'>[],
): string[] {
  const uses = new Map<string, number>();
  for (const {kind, storeName} of entries) {
    if (kind === 'expense' && storeName) {
      uses.set(storeName, (uses.get(storeName) ?? 0) + 1);
    }
  }
  return [...uses]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MOST_SHOPS)
    .map(([name]) => name);
}

/** 〇〇北口店 is no misread of 〇〇南口店. */
const areTwoBranches = (a: string, b: string) =>
  BRANCH.test(a) &&
  BRANCH.test(b) &&
  a.slice(-BRANCH_LENGTH) !== b.slice(-BRANCH_LENGTH);

/** The known shop, without its branch, that one of a receipt's names for itself spells or nearly spells. */
export function knownShopAmong(
  readNames: readonly string[],
  shops: readonly string[],
): {name: string; isExact: boolean} | undefined {
  const reads = readNames
    .map(withoutBranch)
    .map(name => ({name, outline: outlineOf(name)}));
  const near = shops.map(withoutBranch).flatMap(name => {
    const outline = outlineOf(name);
    return reads
      .filter(read => !areTwoBranches(read.name, name))
      .map(read => distance(read.outline, outline) / outline.length)
      .filter(misreadShare => misreadShare <= MISREAD_SHARE)
      .map(misreadShare => ({name, misreadShare}));
  });
  const best = bestOf(near, ({misreadShare}) => -misreadShare);
  return best && {name: best.name, isExact: best.misreadShare === 0};
}
