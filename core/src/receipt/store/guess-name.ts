import {namePlausibility} from '../lines/name-plausibility';
import {bestOf} from '../ranking';
import type {Row} from '../rows/row';
import {outlineOf} from '../text/outline';
import {PHONE_NUMBER} from './shop-keys';
import {tradeInName} from './trades';
import {BRANCH, COMPANY, SENTENCE} from './wording';

const LONGEST_NAME = 30;

const ADDRESS =
  /〒|丁目|番地|[都道府県].+[市区町村郡]|[市区町].*\d|\d[-ー]\d|\d[F階]$/;
const FORMALITY =
  /[領収].?[書証]|領収|レシート|明細|控え?$|伝票|番号|No[.:\d]|担当|責|レジ|営業|定休|様$|但し|印紙|税|http|www|\.(com|jp)|\d[:年月/]|¥|receipt|thank|welcome|いらっしゃい/i;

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
  !FORMALITY.test(name);

/**
 * For a shop that is in no dictionary: the line that looks most like a name. Such a line is near the top or
 * the phone number, in large letters, says the trade, or comes again in the company's name.
 */
export function guessName(
  heading: readonly Row[],
  foot: readonly Row[],
): string {
  const rows = [...heading, ...foot];
  const phoneAt = rows.findIndex(row => PHONE_NUMBER.test(row.text));
  const candidates = rows
    .map((row, at) => ({
      row,
      at,
      name: nameIn(row.text),
      isNearPhone: phoneAt - at >= 0 && phoneAt - at <= 3,
    }))
    .filter(
      ({row, at, isNearPhone}) =>
        at < heading.length ||
        (row.amount?.form !== 'money' &&
          (isNearPhone || COMPANY.test(row.text))),
    )
    .filter(({row, name}) => canBeName(name) && !SENTENCE.test(row.text))
    .map(candidate => ({...candidate, outline: outlineOf(candidate.name)}));

  const best = bestOf(candidates, ({row, at, name, outline, isNearPhone}) => {
    const signs: [boolean, number][] = [
      [at < heading.length, 1.5 - Math.min(at * 0.2, 1.2)],
      [isNearPhone, 0.6],
      [
        tradeInName(name) !== undefined || /ショップ|商店|[屋堂館]$/.test(name),
        1,
      ],
      [
        candidates.some(
          other =>
            other.at !== at &&
            outline.length > 2 &&
            other.outline.includes(outline),
        ),
        1.2,
      ],
      [BRANCH.test(name) && !name.includes(' '), -1],
      [COMPANY.test(row.text), -0.3],
      [/の.*(屋さん|お?店)$|専門店$|[をにへ]$/.test(name), -1.6],
      // A logo is often read as a scrap of two or three characters.
      [outline.length < 4, -0.8],
      [outline.length < 3, -0.6],
    ];
    const size = Math.min(row.scale ?? 1, 2) / 2;
    return signs.reduce(
      (score, [applies, weight]) => score + (applies ? weight : 0),
      size + 2 * namePlausibility(name),
    );
  });
  return best?.name ?? '';
}
