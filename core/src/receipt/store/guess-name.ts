import {sumOf} from '../../money';
import {namePlausibility} from '../lines/name-plausibility';
import {bestOf} from '../ranking';
import type {Row} from '../rows/row';
import {outlineOf, pairsIn} from '../text/outline';
import {PHONE_NUMBER} from './shop-keys';
import {tradeInName} from './trades';
import {BRANCH, COMPANY, SENTENCE} from './wording';

const LONGEST_NAME = 30;
const LONGEST_SIGN = 22;
const NEARLY_AS_GOOD = 1.1;
const PLAUSIBLE = 0.8;

const ADDRESS =
  /〒|丁目|番地|[都道府県].+[市区町村郡]|[市区町].*\d|\d[-ー]\d|\d[F階]$|ビル.{0,3}$/;
const FORMALITY =
  /[領収].?[書証]|領収|レシート|明細|控え?$|伝票|番号|No[.:\d]|担当|責|レジ|営業|定休|様$|但し|印紙|税|http|www|\.(com|jp)|\d[:年月/]|¥|receipt|thank|welcome|いらっしゃい/i;

const SLOGAN = /の.*(屋さん|お?店)$|専門店$|[をにへ]$/;

const EDGES = /^(?:[^\p{L}\d]|ー)+|[^\p{L}\d]+$/gu;

const nameIn = (text: string) =>
  text
    .replace(PHONE_NUMBER, '')
    .replace(/(\bTEL|\bFAX|電話).*/i, '')
    .replace(/^(登録|事業者|加盟店|店舗?|会社)名称?|^(発行者|屋号)/, '')
    .replace(COMPANY, '')
    .replace(/\s+/g, ' ')
    .replace(/ (?=\S(?: |$))/g, '')
    .replace(EDGES, '');

const canBeName = (name: string) =>
  name.length <= LONGEST_NAME &&
  outlineOf(name.replace(/\d/g, '')).length >= 2 &&
  !ADDRESS.test(name) &&
  !FORMALITY.test(name.replace(/ /g, ''));

interface Candidate {
  row: Row;
  at: number;
  name: string;
  outline: string;
  isInHeading: boolean;
  isNearPhone: boolean;
  isAboveAddress: boolean;
}

function candidatesIn(
  heading: readonly Row[],
  foot: readonly Row[],
): Candidate[] {
  const rows = [...heading, ...foot];
  const phoneAt = rows.findIndex(row => PHONE_NUMBER.test(row.text));
  return rows.flatMap((row, at) => {
    const isInHeading = at < heading.length;
    const isNearPhone = at <= phoneAt && at >= phoneAt - 3;
    const isSignature =
      row.amount?.form !== 'money' &&
      !row.count &&
      (isNearPhone || COMPANY.test(row.text));
    const name =
      (isInHeading || isSignature) && !SENTENCE.test(row.text)
        ? nameIn(row.text)
        : '';
    return canBeName(name)
      ? {
          row,
          at,
          name,
          outline: outlineOf(name),
          isInHeading,
          isNearPhone,
          isAboveAddress: ADDRESS.test(rows[at + 1]?.text ?? ''),
        }
      : [];
  });
}

// On the first line there is nothing above for it to be a branch of.
const isBranch = ({at, name}: Candidate) =>
  at > 0 && BRANCH.test(name) && !name.includes(' ');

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
    later.at > logo.at && later.outline.length >= logo.outline.length - 1;
  const pairs = mayEcho ? [...pairsIn(logo.outline)] : [];
  const shared = pairs.filter(pair => later.outline.includes(pair));
  return shared.length >= Math.max(2, pairs.length / 2.5);
}

/** A name is near the top or the phone number, in large letters, says the trade, or is printed twice. */
function scoreOf(candidate: Candidate, all: readonly Candidate[]): number {
  const {row, at, name, isInHeading, isNearPhone, isAboveAddress} = candidate;
  const isEcho = all.some(other => echoes(candidate, other));
  const signs: [applies: boolean, weight: number][] = [
    [isInHeading, 1.5 - Math.min(at * 0.2, 1.2)],
    [isNearPhone, 0.6],
    [isAboveAddress, 0.4],
    [
      tradeInName(name) !== undefined || /ショップ|商店|[屋堂館]$/.test(name),
      1,
    ],
    [isEcho || isRepeated(candidate, all), 1.2],
    [isBranch(candidate) && !isEcho, -1],
    [COMPANY.test(row.text), -0.3],
    [SLOGAN.test(name), -1.6],
    // A logo is often read as a scrap of two or three characters.
    [name.length < 4, -0.8],
    [name.length < 3, -0.6],
  ];
  const size = Math.min(row.scale ?? 1, 2) / 2;
  return (
    size +
    2 * namePlausibility(name) +
    sumOf(signs, ([applies, weight]) => (applies ? weight : 0))
  );
}

/** For a shop that is in no dictionary: the line that looks most like a name, with the other half of a two-line sign. */
export function guessName(
  heading: readonly Row[],
  foot: readonly Row[],
): {name: string; isClear: boolean} {
  const scored = candidatesIn(heading, foot).map((candidate, _, all) => ({
    ...candidate,
    score: scoreOf(candidate, all),
  }));
  const best = bestOf(scored, ({score}) => score);
  if (!best) {
    return {name: '', isClear: false};
  }
  const halves = scored.filter(
    other =>
      Math.abs(other.at - best.at) === 1 &&
      other.score >= best.score - NEARLY_AS_GOOD &&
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
    isClear:
      namePlausibility(name) >= PLAUSIBLE &&
      (isLetterhead || sign.every(half => isRepeated(half, scored))),
  };
}
