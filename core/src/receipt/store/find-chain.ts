import {withKatakanaRestored} from '../names/katakana';
import {bestOf} from '../ranking';
import {outlineOf} from '../text/outline';
import {chainMentions, type Mention} from './chain-mentions';
import type {Chain} from './chains';
import {isOnlyTrade, tradeInName} from './trades';
import {
  BRANCH,
  COMPANY,
  isDirections,
  SENTENCE,
  TITLE,
  withoutBranch,
} from './wording';

export interface FoundChain {
  chain: Chain;
  /** Above 3 for a clear name in the heading, and about 2 for one in the small print. */
  score: number;
  /** Only a likely misread of its name was found. */
  isNearMatch: boolean;
}

// Malls, banks, groups, subsidiaries and ways of paying that carry a chain's name onto other shops' receipts.
const BORROWED_NAMES =
  /(イオン|AEON) ?(モール|タウン|カード|クレジット|銀行|レイクタウン|MALL|TOWN|CARD|PAY)|(ローソン|セブン)銀行|ファミペイ|JR[一-鿿]{2,3}(?=[ァ-ー]{3})|UNIV\b.*|\S+グループ|.*(カード(会社|名)|ギフト券|商品券|Suica|VISA|MASTER|マスター|担当|責).*/gi;

// Many chains share their name with a place.
const STREET = /[市区郡][^\s\d]*(\d+[-ー]\d.*|\d|丁目)/;

const LONGER_NAME =
  /^.{2,4}(屋|堂|商店)$|^(?!.*(super|store|shop|japan))[a-z]{4,} [a-z]{4,}$/i;

const LEAST_SCORE = 1.7;
const CLEAR_SCORE = 2.6;
const SURE = 0.7;

export const isClear = (found: FoundChain | undefined): boolean =>
  (found?.score ?? 0) >= CLEAR_SCORE;

/** A short name is an everyday word, which shops of other trades take too: 喫茶ポプラ is no convenience store. */
function isNamesake(
  {chain, isDistinctive, length}: Mention,
  text: string,
): boolean {
  const name = withoutBranch(text);
  if (isDistinctive || BRANCH.test(name)) {
    return false;
  }
  const trade = tradeInName(name);
  const isLonger = outlineOf(name).length > length;
  if (isOnlyTrade(chain.name)) {
    return isLonger;
  }
  return trade
    ? trade !== chain.kind && trade !== tradeInName(chain.name)
    : LONGER_NAME.test(name) && isLonger;
}

function scoreOf(
  {chain, certainty, length}: Mention,
  text: string,
  isHeading: boolean,
): number {
  const share = Math.min(length / outlineOf(text).length, 1);
  const isSignature =
    COMPANY.test(text) || BRANCH.test(text) || /www|http/.test(text);
  // A branch is often named after the shop it lodges in, so in the heading a logo counts for more.
  const place =
    isHeading && !SENTENCE.test(text)
      ? 3.2 - 0.3 * Number(BRANCH.test(text))
      : 1.8 + 0.5 * Number(isSignature);
  // Of two names in one place, such as a chain and its sub-brand, the longer says more.
  return (
    certainty * (place + share + length / 20) * (chain.isLandlord ? 0.62 : 1)
  );
}

/** The chain that the receipt names most clearly and most often, in its heading or under its items. */
export function findChain(
  heading: readonly string[],
  foot: readonly string[],
): FoundChain | undefined {
  // A logo is often set on two lines.
  const stacked = heading
    .slice(1, 4)
    .map((text, above) =>
      [heading[above], text].join(BRANCH.test(text) ? ' ' : ''),
    )
    .filter(text => text.length <= 16);
  const firstSignAt =
    stacked.length +
    heading.findIndex(text => !TITLE.test(text) && !SENTENCE.test(text));
  const scores = new Map<Chain, number>();
  const spelt = new Set<Chain>();
  [...stacked, ...heading, ...foot].forEach((row, at) => {
    const text = withKatakanaRestored(row)
      .replace(BORROWED_NAMES, ' ')
      .replace(STREET, '');
    const isLandmark = at !== firstSignAt && isDirections(text);
    const mentions = chainMentions(text).filter(
      mention => !isLandmark && !isNamesake(mention, text),
    );
    for (const mention of mentions) {
      const score = scoreOf(
        mention,
        text,
        at < stacked.length + heading.length,
      );
      if (mention.certainty >= SURE) {
        spelt.add(mention.chain);
      }
      const earlier = scores.get(mention.chain) ?? 0;
      const isRepeat = mention.certainty === 1 && !mention.chain.isLandlord;
      scores.set(
        mention.chain,
        Math.max(score, earlier) +
          (isRepeat ? Math.min(score, earlier) / 50 : 0),
      );
    }
  });
  const found = [...scores]
    .map(([chain, score]) => ({chain, score, isNearMatch: !spelt.has(chain)}))
    .filter(({score}) => score >= LEAST_SCORE);
  const best = bestOf(found, ({score}) => score);
  const subBrand = found.find(
    ({chain, score}) =>
      best &&
      chain !== best.chain &&
      score > 3 &&
      chain.name.includes(best.chain.name),
  );
  return subBrand ?? best;
}
