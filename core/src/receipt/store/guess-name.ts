import {sumOf} from '../../money';
import {namePlausibility, PLAUSIBLE} from '../lines/name-plausibility';
import {bestOf} from '../ranking';
import type {Row} from '../rows/row';
import {pairsIn} from '../text/outline';
import {candidatesIn, type Candidate} from './candidates';
import {PHONE_NUMBER} from './shop-keys';
import {isMostlyTrade, tradeInName} from './trades';
import {ADDRESS, BRANCH, COMPANY} from './wording';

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
  /モール|タウン|ららぽーと|アトレ|ルミネ|パルコ|アリオ|エキュート|アウトレット|ショッピング|地下街|商店街|空港/;
const PLACE_WORDS = /JR|駅前?|[東西南北]口|中央|通り?|\d+(号線?|丁目)|本?店$/g;
const PLACE = /^(.{0,3}|.{2,4}[台丘町野原田川橋山])$/;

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
          ADDRESS.test(text) && !BRANCH.test(text) && text.includes(place),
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

/** 手打ちそば is only the trade, and the short word under it is the name. */
const completes = (below: Candidate, trade: Candidate) =>
  below.at > trade.at &&
  below.name.length <= trade.name.length &&
  isMostlyTrade(trade.name);

/** A name is near the top or the phone number, in large letters, says the trade, or is printed twice. */
function scoreOf(candidate: Candidate, all: readonly Candidate[]): number {
  const {row, at, name, isInHeading, isNearPhone, isAboveAddress} = candidate;
  const plausibility = namePlausibility(name);
  const isEcho = all.some(other => echoes(candidate, other));
  const signs: [applies: boolean, weight: number][] = [
    [isInHeading, 1.5 - Math.min(at * 0.2, 1.2)],
    [candidate.isLabelled, 1],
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
  const scored = candidatesIn(heading, foot)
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
      (other.score >= best.score - NEARLY_AS_GOOD || completes(other, best)) &&
      namePlausibility(other.name) >= GARBLED &&
      other.name.length + best.name.length < LONGEST_SIGN &&
      !best.outline.includes(other.outline) &&
      !echoes(best, other) &&
      !echoes(other, best),
  );
  const sign = [best, ...halves.slice(-1)].sort((a, b) => a.at - b.at);
  const name = sign.map(half => half.name).join(' ');
  const isLetterhead =
    tradeInName(name) !== undefined &&
    sign.some(half => half.isAboveAddress || half.isNearPhone);
  return {
    name,
    others: scored.map(other => other.name).filter(other => other !== name),
    isClear:
      namePlausibility(name) >= PLAUSIBLE &&
      (isLetterhead || sign.every(half => isRepeated(half, scored))),
  };
}
