import {chainNamed} from '../receipt/store/identify-shop';
import {BRANCH, COMPANY} from '../receipt/store/wording';
import {outlineOf, pairsIn} from '../receipt/text/outline';

/** `unsure` where a name is missing, or the two could be one name in two scripts. */
type ShopVerdict = 'same' | 'unsure' | 'different';

const COMPANIES = new RegExp(COMPANY, 'g');
const KANJI = /[一-鿿]/;
const LATIN = /^[a-z\d]+$/;

function partsOf(name: string) {
  const words = name
    .normalize('NFKC')
    .replace(COMPANIES, ' ')
    .trim()
    .split(/\s+/);
  const hasBranch = words.length > 1 && BRANCH.test(words.at(-1) ?? '');
  const branch = hasBranch ? outlineOf(words.pop() ?? '').slice(0, -1) : '';
  return {shop: outlineOf(words.join('')), branch};
}

// Two kana, as in セリ, are in many names by chance. Two kanji are not.
const holds = (whole: string, part: string) =>
  part.length >= (KANJI.test(part) ? 2 : 3) && whole.includes(part);

/** Statements spell a branch in kana, so only two in kanji can be told apart. */
const areOtherBranches = (a: string, b: string) =>
  KANJI.test(a) &&
  KANJI.test(b) &&
  !a.includes(b) &&
  !b.includes(a) &&
  ![...pairsIn(a)].some(pair => b.includes(pair));

const scriptOf = (outline: string) =>
  KANJI.test(outline) ? 'kanji' : LATIN.test(outline) ? 'latin' : 'kana';

/** Whether two names are one shop's, however each was typed, printed or cut short. */
export function compareShops(
  a: string | null,
  b: string | null,
  mayBeRespelt: boolean,
): ShopVerdict {
  if (!a || !b) {
    return 'unsure';
  }
  if (a === b) {
    return 'same';
  }
  const [first, second] = [partsOf(a), partsOf(b)];
  if (areOtherBranches(first.branch, second.branch)) {
    return 'different';
  }
  if (
    first.shop === second.shop ||
    holds(first.shop, second.shop) ||
    holds(second.shop, first.shop)
  ) {
    return 'same';
  }
  const [firstChain, secondChain] = [chainNamed(a), chainNamed(b)];
  if (firstChain && secondChain) {
    return firstChain.name === secondChain.name ? 'same' : 'different';
  }
  return mayBeRespelt && scriptOf(first.shop) !== scriptOf(second.shop)
    ? 'unsure'
    : 'different';
}
