import {sumOf} from '../../money';
import {namePlausibility} from '../lines/name-plausibility';
import {bestOf} from '../ranking';
import type {Row} from '../rows/row';
import {outlineOf} from '../text/outline';
import {PHONE_NUMBER} from './shop-keys';
import {tradeInName} from './trades';
import {BRANCH, COMPANY, SENTENCE} from './wording';

const LONGEST_NAME = 30;
const LONGEST_SIGN = 22;
const NEARLY_AS_GOOD = 1.1;

const ADDRESS =
  /〒|丁目|番地|[都道府県].+[市区町村郡]|[市区町].*\d|\d[-ー]\d|\d[F階]$|ビル.{0,3}$/;
const FORMALITY =
  /[領収].?[書証]|領収|レシート|明細|控え?$|伝票|番号|No[.:\d]|担当|責|レジ|営業|定休|様$|但し|印紙|税|http|www|\.(com|jp)|\d[:年月/]|¥|receipt|thank|welcome|いらっしゃい/i;

const SLOGAN = /の.*(屋さん|お?店)$|専門店$|[をにへ]$/;

const EDGES =
  /^[^A-Za-z\dぁ-んァ-ヶ一-鿿]+|[^A-Za-zÀ-ÿ\dぁ-んァ-ヶ一-鿿ー々]+$/g;

const nameIn = (text: string) =>
  text
    .replace(PHONE_NUMBER, '')
    .replace(/(\bTEL|\bFAX|電話).*/i, '')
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
      row.amount?.form !== 'money' && (isNearPhone || COMPANY.test(row.text));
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

/** A name is near the top or the phone number, in large letters, says the trade, or is printed twice. */
function scoreOf(
  {row, at, name, outline, isInHeading, isNearPhone, isAboveAddress}: Candidate,
  all: readonly Candidate[],
): number {
  const signs: [applies: boolean, weight: number][] = [
    [isInHeading, 1.5 - Math.min(at * 0.2, 1.2)],
    [isNearPhone, 0.6],
    [isAboveAddress, 0.4],
    [
      tradeInName(name) !== undefined || /ショップ|商店|[屋堂館]$/.test(name),
      1,
    ],
    [
      outline.length > 2 &&
        all.some(other => other.at !== at && other.outline.includes(outline)),
      1.2,
    ],
    // On the first line there is nothing above for it to be a branch of.
    [at > 0 && BRANCH.test(name) && !name.includes(' '), -1],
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
): string {
  const scored = candidatesIn(heading, foot).map((candidate, _, all) => ({
    ...candidate,
    score: scoreOf(candidate, all),
  }));
  const best = bestOf(scored, ({score}) => score);
  if (!best) {
    return '';
  }
  const halves = scored.filter(
    ({at, name, outline, score}) =>
      Math.abs(at - best.at) === 1 &&
      score >= best.score - NEARLY_AS_GOOD &&
      name.length + best.name.length < LONGEST_SIGN &&
      !best.outline.includes(outline),
  );
  return [best, ...halves.slice(-1)]
    .sort((a, b) => a.at - b.at)
    .map(({name}) => name)
    .join(' ');
}
