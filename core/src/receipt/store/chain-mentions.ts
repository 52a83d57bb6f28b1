import {distance} from 'fastest-levenshtein';
import {outlineOf, pairsIn} from '../text/outline';
import {allChains, type Chain} from './chains';

export interface Mention {
  chain: Chain;
  /** 1 for the name as it is spelt, less for a likely misread of it. */
  certainty: number;
  /** How many characters of the text's outline it takes up. */
  length: number;
  /** Too long to occur by chance inside other words. */
  isDistinctive: boolean;
}

interface Spelling {
  chain: Chain;
  text: string;
  outline: string;
  isDistinctive: boolean;
  misreadsAllowed: number;
  /** How many of its pairs of characters a text must share to be worth comparing. A misread spoils two. */
  pairsNeeded: number;
}

// Many shops share these, so one misread beside them would turn one shop into another.
const TRADE_WORDS =
  /スーパー|ドラッグ|くすりの|クスリの|ストアー?|マート|ショップ|センター|ラーメン|うどん|コーヒー|カフェ|クリーニング|薬局|書店|百貨店|珈琲|寿司|ホーム|ホテル|タクシー|レンタカー|ベーカリー|レストラン|キッチン|ステーキ|カラオケ|スポーツ|とんかつ|ペット|コープ|市?交通局?|電鉄|鉄道|食堂|製麺|書房|生鮮|市場|焼肉|本店|CAFE|COFFEE|STORE|HOUSE|BURGER|KITCHEN/gi;

const SCRIPTS = [/[a-z]/, /[ァ-ヶー]/, /[ぁ-ん]/];

/** A kanji tells more than a kana, and a kana more than a letter. */
const informationIn = (outline: string) =>
  outline.length +
  0.7 * outline.replace(/[^一-鿿]/g, '').length -
  0.2 * outline.replace(/\W/g, '').length;

const DISTINCTIVE = 4.6;

function spellingOf(chain: Chain, text: string): Spelling {
  const outline = outlineOf(text);
  const information = informationIn(outline) / DISTINCTIVE;
  const ownLength = text.replace(TRADE_WORDS, '').length;
  const misreadsAllowed = Math.floor(Math.min(information, ownLength / 4, 2));
  return {
    chain,
    text: text.toLowerCase(),
    outline,
    isDistinctive: information >= 1,
    misreadsAllowed,
    pairsNeeded: Math.max(pairsIn(outline).size - 2 * misreadsAllowed, 1),
  };
}

function indexByPair(): Map<string, Spelling[]> {
  const index = new Map<string, Spelling[]>();
  for (const chain of allChains()) {
    for (const spelling of chain.spellings.map(text =>
      spellingOf(chain, text),
    )) {
      for (const pair of pairsIn(spelling.outline)) {
        const sharing = index.get(pair) ?? [];
        sharing.push(spelling);
        index.set(pair, sharing);
      }
    }
  }
  return index;
}

// Built for the first receipt, so that it adds nothing to start-up.
let byPair: Map<string, Spelling[]> | undefined;

function candidatesFor(outline: string): Spelling[] {
  byPair ??= indexByPair();
  const shared = new Map<Spelling, number>();
  const candidates: Spelling[] = [];
  for (const pair of pairsIn(outline)) {
    for (const spelling of byPair.get(pair) ?? []) {
      const count = (shared.get(spelling) ?? 0) + 1;
      shared.set(spelling, count);
      if (count === spelling.pairsNeeded) {
        candidates.push(spelling);
      }
    }
  }
  return candidates;
}

function isNearlyIn(
  outline: string,
  {outline: wanted, misreadsAllowed}: Spelling,
): boolean {
  // A short name is nearly in many long words, so it must start the text.
  const lastAt =
    wanted.length < 7 ? 0 : outline.length - wanted.length + misreadsAllowed;
  for (let at = 0; at <= lastAt; at++) {
    for (const extra of [0, -1, 1]) {
      if (
        distance(outline.slice(at, at + wanted.length + extra), wanted) <=
        misreadsAllowed
      ) {
        return true;
      }
    }
  }
  return false;
}

/** A misread keeps most letters as they were, where a like-sounding name in another script keeps none. */
function sharesLetters(text: string, spelling: Spelling): boolean {
  const own = [...spelling.text.replace(TRADE_WORDS, '')];
  return 2 * own.filter(letter => text.includes(letter)).length >= own.length;
}

/** Japanese has no spaces, so a word ends where the script changes. */
const isWordEdge = (text: string, at: number) =>
  !SCRIPTS.some(
    script => script.test(text.charAt(at - 1)) && script.test(text.charAt(at)),
  );

function certaintyOf(
  spelling: Spelling,
  text: string,
  outline: string,
): number {
  const at = text.indexOf(spelling.text);
  const startsWord = at >= 0 && isWordEdge(text, at);
  if (outline.includes(spelling.outline)) {
    if (
      // さくら寿司 holds くら寿司.
      (spelling.isDistinctive &&
        (at < 0 || startsWord || spelling.text.length > 4)) ||
      (startsWord && isWordEdge(text, at + spelling.text.length))
    ) {
      return 1;
    }
    const standsAlone = [
      text,
      ...text.split(/\s|(?<=[ァ-ー])(?=[丁-鿿])/),
    ].some(word => outlineOf(word) === spelling.outline);
    return spelling.outline.length > 2 &&
      (standsAlone || (startsWord && spelling.text.length > 3))
      ? 0.7
      : 0;
  }
  return spelling.misreadsAllowed > 0 &&
    sharesLetters(text, spelling) &&
    isNearlyIn(outline, spelling)
    ? Math.min(0.1 * spelling.outline.length, 0.8)
    : 0;
}

/** The chains that a row of text names, or nearly names. */
export function chainMentions(text: string): Mention[] {
  const outline = outlineOf(text);
  return candidatesFor(outline).flatMap(spelling => {
    const certainty = certaintyOf(spelling, text.toLowerCase(), outline);
    return certainty > 0
      ? {...spelling, certainty, length: spelling.outline.length}
      : [];
  });
}
