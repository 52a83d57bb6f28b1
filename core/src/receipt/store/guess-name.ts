import {sumOf} from '../../money';
import {namePlausibility, PLAUSIBLE} from '../lines/name-plausibility';
import {bestOf} from '../ranking';
import type {Row} from '../rows/row';
import {pairsIn} from '../text/outline';
import {candidatesIn, type Candidate} from './candidates';
import {PHONE_NUMBER} from './shop-keys';
import {isMostlyTrade, isOnlyTrade, tradeInName, withoutTrade} from './trades';
import {
  BRANCH,
  COMPANY,
  isAddress,
  isDirections,
  withoutBranch,
} from './wording';

export interface GuessedName {
  /** Empty if no row looks like one. */
  name: string;
  isClear: boolean;
  /** The other rows that may name the shop. */
  others: string[];
}

const LOGO_ROWS = 5;
const LONGEST_SIGN = 22;
const NEARLY_AS_GOOD = 1.1;
const GARBLED = 0.6;

const SLOGAN =
  /の.*(屋さん|お店)$|の店$|専門店$|[をにへ]$|^(創業|since|est\b)/i;
const MALL =
  /モール|タウン|ららぽーと|アトレ|ルミネ|パルコ|アリオ|エキュート|アウトレット|ショッピング|地下街|商店街|空港|\b(mall|lalaport|atre|lumine|parco|ario|ecute|outlets?)\b/i;
const PLACE_WORDS =
  /JR|駅前?|[東西南北]口|中央|通り?|[\d一二三四五六七八九]+(号線?|丁目)|本?店$|営業所$/g;
const PLACE = /^(.{0,3}|.{2,4}[台丘町野原田川橋山])$/;

// A misread letter seldom keeps to its word's script, and can hide in a long run of kanji.
const PLAIN_WORD =
  /^の?(?:[ぁ-んー]*|[ァ-ヶー・]+|[A-Za-z'&]+|[一-鿿]{1,3})[の屋堂亭館店処所]?$/;

// On the first line there is nothing above for it to be a branch of.
const isBranch = ({at, name}: Candidate) =>
  at > 0 && BRANCH.test(name) && !name.includes(' ');

/** 若葉台駅前店 says where the shop is, and not which. */
function isOnlyBranch({name}: Candidate, rows: readonly Row[]): boolean {
  const place = name.replace(PLACE_WORDS, '');
  return (
    BRANCH.test(name) &&
    !/[屋家堂亭]|..本店$/.test(name) &&
    tradeInName(name) === undefined &&
    (PLACE.test(place) ||
      rows.some(
        ({text}) =>
          isAddress(text) && !BRANCH.test(text) && text.includes(place),
      ))
  );
}

const isRepeated = (candidate: Candidate, all: readonly Candidate[]) =>
  candidate.outline.length > 2 &&
  !isBranch(candidate) &&
  all.some(
    other =>
      other.at !== candidate.at && other.outline.includes(candidate.outline),
  );

/** Plain type reads better than a logo, so of two near spellings the later is the likelier. */
function echoes(later: Candidate, logo: Candidate): boolean {
  const mayEcho =
    logo.at < LOGO_ROWS &&
    later.at > logo.at &&
    later.outline.length >= logo.outline.length - 1;
  const pairs = mayEcho ? [...pairsIn(logo.outline)] : [];
  const shared = pairs.filter(pair => later.outline.includes(pair));
  return shared.length >= Math.max(2, pairs.length / 2.5);
}

/** 製麺所 is no name without the row beside it, and under 手打ちそば a short word is the name. */
const completes = (word: Candidate, trade: Candidate) =>
  isOnlyTrade(trade.name) ||
  (word.at > trade.at &&
    word.name.length <= trade.name.length &&
    isMostlyTrade(trade.name));

/** A logo in Latin capitals is often stacked, a word to a row. */
function withLogoJoined(candidates: readonly Candidate[]): Candidate[] {
  const joined: Candidate[] = [];
  for (const word of candidates) {
    const above = joined.at(-1);
    if (
      above?.at === word.at - 1 &&
      word.at < LOGO_ROWS &&
      /^([A-Z]{3,8} ?){2,3}$/.test(`${above.name} ${word.name}`)
    ) {
      joined.splice(-1, 1, {
        ...word,
        name: `${above.name} ${word.name}`,
        outline: above.outline + word.outline,
      });
    } else {
      joined.push(word);
    }
  }
  return joined;
}

/** A name is near the top or the phone number, in large letters, says the trade, or is printed twice. */
function scoreOf(candidate: Candidate, all: readonly Candidate[]): number {
  const {row, at, name, isInHeading, isNearPhone, isAboveAddress} = candidate;
  const plausibility = namePlausibility(name);
  const isEcho = all.some(other => echoes(candidate, other));
  const signs: [applies: boolean, weight: number][] = [
    [isInHeading, 1.5 - Math.min(at * 0.2, 1.2)],
    [candidate.isLabelled, 1],
    [candidate.isSpokenOf, -2],
    [isNearPhone, 0.6],
    [PHONE_NUMBER.test(row.text) && !isBranch(candidate), 0.5],
    [plausibility < GARBLED, -1],
    [isAboveAddress, 0.4],
    [
      tradeInName(name) !== undefined || /ショップ|商店|[屋堂館]$/.test(name),
      1,
    ],
    [isEcho || isRepeated(candidate, all), 1.2],
    [isBranch(candidate) && !isEcho, -1],
    [COMPANY.test(row.text), -0.3],
    [SLOGAN.test(name), -1.6],
    [MALL.test(name), -1],
    [isDirections(name), -2],
    // A logo is often read as a scrap of two or three characters.
    [name.length < 4, -0.8],
    [name.length < 3, -0.6],
  ];
  const size = Math.min(row.scale ?? 1, 2) / 2;
  return (
    size +
    3 * Math.min(plausibility, PLAUSIBLE) +
    sumOf(signs, ([applies, weight]) => (applies ? weight : 0))
  );
}

/** For a shop that is in no dictionary: the line that looks most like a name, with the other half of a two-line sign. */
export function guessName(
  heading: readonly Row[],
  foot: readonly Row[],
): GuessedName {
  const rows = [...heading, ...foot];
  const scored = withLogoJoined(candidatesIn(heading, foot))
    .filter(candidate => !isOnlyBranch(candidate, rows))
    .map((candidate, _, all) => ({
      ...candidate,
      score: scoreOf(candidate, all),
    }));
  const best = bestOf(scored, ({score}) => score);
  if (!best) {
    return {name: '', isClear: false, others: []};
  }
  const halves = scored.filter(
    other =>
      Math.abs(other.at - best.at) === 1 &&
      !other.isSpokenOf &&
      (completes(other, best) ||
        (other.score >= best.score - NEARLY_AS_GOOD &&
          other.name.length + best.name.length < LONGEST_SIGN)) &&
      namePlausibility(other.name) >= GARBLED &&
      !best.outline.includes(other.outline) &&
      !echoes(best, other) &&
      !echoes(other, best),
  );
  const half = bestOf(halves.reverse(), other => -Number(isBranch(other)));
  const sign = [best, ...(half ? [half] : [])].sort((a, b) => a.at - b.at);
  const name = sign.map(part => part.name).join(' ');
  const isLetterhead =
    !best.isSpokenOf &&
    tradeInName(name) !== undefined &&
    !isOnlyTrade(name) &&
    withoutTrade(withoutBranch(name))
      .split(' ')
      .every(word => PLAIN_WORD.test(word)) &&
    sign.some(part => part.isAboveAddress || part.isNearPhone);
  return {
    name,
    others: scored.map(other => other.name).filter(other => other !== name),
    isClear:
      namePlausibility(name) >= PLAUSIBLE &&
      (isLetterhead || sign.every(part => isRepeated(part, scored))),
  };
}
