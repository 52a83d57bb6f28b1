import type {Row} from '../rows/row';
import {withKatakanaRestored} from '../names/katakana';
import {outlineOf} from '../text/outline';
import {PHONE_NUMBER} from './shop-keys';
import {COMPANY, isAddress, SENTENCE, TITLE, withoutBranch} from './wording';

/** A row that may name the shop. */
export interface Candidate {
  row: Row;
  at: number;
  name: string;
  outline: string;
  isInHeading: boolean;
  /** Follows a label such as 加盟店名. */
  isLabelled: boolean;
  /** Is only spoken of, in a greeting, an advert or a web address. */
  isSpokenOf: boolean;
  isNearPhone: boolean;
  isAboveAddress: boolean;
}

const LONGEST_NAME = 30;

const SHOP_LABEL =
  /^[\s[(【<]*(?:(?:登録)?事業者名|登録名|加盟店名?|(?:ご?利用|お?取扱)店舗?名?|店舗?名|ショップ名|会社名|発行[者元]|販売[者店]|屋号|merchant)称?[\s\])】>:]*(?:merchant)?/i;

const FIELD_LABEL =
  /番号|No[.:\d]|担当|責|係員|レジ(?![ァ-ー])|^(REG|POS)\d|営業[時中日]|定休|年中無休|様$|但し|印紙|税(?!理士)|有効期限|区分|[取承][引認]|端末|カード(会社|名|種)|クレジット|支払|一括|日[時付]|[人客]数|^テーブル.{0,3}$|^(売上|代表|直通)$|^(AID|ATC|JCB|VISA|AMEX|Master(card)?|OPEN)$|http|www|@\w|\.(com|jp)|\d[:年月/]|\d{7}|XX|¥/i;
const FEES =
  /[診術理剤箋車行]料|料金(?!所)|\d点(?!心)|負担|患者|医学管理|投薬|処置|画像診断|歯冠/;
const COLUMN_HEADINGS =
  /^(?:商?品[名目]?|項目|内[容訳]|摘要|単価|数量?|[点個]数|金額|価格|[小合]?計|備考|item|qty|price|amount|total)+$/i;

// A doctor's bill is signed under the amount.
const PRACTICE = /.(医院|病院|クリニック|診療所|薬局|[内外眼歯児膚喉]科)$/;

// Where a sentence holds the shop's name.
const SPOKEN_OF = [
  /^(?:いつも|毎度|本日[はも]|この(?:度|たび)は)?[、\s]*「?(?!当|弊)([^\s、。をは]{3,14}?)」?(?:をご利用|[にへ]の?ご来店)(?:いただ|頂|.{0,3}(?:ありがと|有難))/,
  /^welcome to (.{3,})/i,
  /(?:www\.|https?:\/\/(?!www))([a-z][a-z-]{3,})\.(?:co\.jp|com|jp|net)\/?$/i,
];

// What a till prints behind the name, on the same row.
const TRAILER =
  /(\bT ?E ?L(?![A-Za-z])|\bFAX|電話|\/ ?係員|\s(店舗?)?(No|#)[\s.:]*\d|(?<=\S{3})\s([登事]\S{1,2}番号|領収[書証]$|〒|(東京都|北海道|(京都|大阪)府|\S{2,3}県)\S+[市区郡町].*\d)).*/i;

// Marks, and the lone kana that a speck or a scrap of the logo is read as.
const EDGES = /^(?:[^\p{L}\d]|ー|[ぁ-んァ-ヶ](?= \S{3}))+|[^\p{L}\d]+$/gu;

const nameIn = (text: string) =>
  withKatakanaRestored(text)
    .replace(PHONE_NUMBER, '')
    .replace(TRAILER, '')
    .replace(COMPANY, '')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[^\s&](?: |$))/g, '')
    .replace(EDGES, '');

function canBeName(name: string): boolean {
  const unspaced = name.replace(/ /g, '');
  return (
    name.length <= LONGEST_NAME &&
    outlineOf(name.replace(/\d/g, '')).length >= 2 &&
    !isAddress(name) &&
    ![TITLE, FIELD_LABEL, FEES, COLUMN_HEADINGS].some(other =>
      other.test(unspaced),
    )
  );
}

/** Any row of the heading may name the shop, but below the items only one that signs the receipt. */
export function candidatesIn(
  heading: readonly Row[],
  foot: readonly Row[],
): Candidate[] {
  const rows = [...heading, ...foot];
  const phoneAt = rows.findIndex(({text}) => PHONE_NUMBER.test(text));
  return rows.flatMap((row, at) => {
    const text = row.text.replace(SHOP_LABEL, '');
    const isInHeading = at < heading.length;
    const isLabelled =
      text !== row.text || rows[at - 1]?.text.replace(SHOP_LABEL, '') === '';
    const isNearPhone = at <= phoneAt && at >= phoneAt - 3;
    const isAboveAddress = isAddress(rows[at + 1]?.text ?? '');
    const isSignature =
      row.amount?.form !== 'money' &&
      !row.count &&
      (isLabelled ||
        isNearPhone ||
        (phoneAt >= 0 && at === phoneAt + 1) ||
        (isAboveAddress && /[市区郡]/.test(rows[at + 1]?.text ?? '')) ||
        COMPANY.test(text) ||
        PRACTICE.test(text) ||
        withoutBranch(text) !== text);
    const spoken = SPOKEN_OF.map(words => words.exec(text)?.[1]).find(Boolean);
    const isSign = (isInHeading || isSignature) && !SENTENCE.test(text);
    const name = nameIn(spoken ?? (isSign ? text : ''));
    return canBeName(name)
      ? {
          row,
          at,
          name,
          outline: outlineOf(name),
          isInHeading,
          isLabelled,
          isSpokenOf: spoken !== undefined,
          isNearPhone,
          isAboveAddress,
        }
      : [];
  });
}
