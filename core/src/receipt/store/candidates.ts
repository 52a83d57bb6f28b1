import type {Row} from '../rows/row';
import {withKatakanaRestored} from '../names/katakana';
import {outlineOf} from '../text/outline';
import {PHONE_NUMBER} from './shop-keys';
import {ADDRESS, COMPANY, SENTENCE} from './wording';

/** A row that may name the shop. */
export interface Candidate {
  row: Row;
  at: number;
  name: string;
  outline: string;
  isInHeading: boolean;
  /** Follows a label such as 加盟店名. */
  isLabelled: boolean;
  isNearPhone: boolean;
  isAboveAddress: boolean;
}

const LONGEST_NAME = 30;

const SHOP_LABEL =
  /^[\s[(【<]*(?:(?:登録)?事業者名|登録名|加盟店名?|(?:ご?利用|お?取扱)店舗?名?|店舗?名|会社名|発行[者元]|販売[者店]|屋号|merchant)称?[\s\])】>:]*(?:merchant)?/i;

const TITLE =
  /[領収頁].?[書証]|[領頁]収|レシート|明細|控え?$|伝票|[上用]票|計算書|請求書|納品書|証明書|再発行|^(お?会計|お?買い?上げ?|返品|免税|テイクアウト|イートイン|お?持ち?帰り|店内.{0,2})$|receipt|invoice|thank|welcome|いらっしゃい/i;
const FIELD_LABEL =
  /番号|No[.:\d]|担当|責|係員|レジ(?![ァ-ー])|^(REG|POS)\d|営業[時中日]|定休|年中無休|様$|但し|印紙|税(?!理士)|有効期限|区分|[取承][引認]|端末|カード(会社|名|種)|クレジット|支払|一括|日[時付]|[人客]数|^テーブル.{0,3}$|^売上$|^(AID|ATC|JCB|VISA|AMEX|Master(card)?|OPEN)$|http|www|@\w|\.(com|jp)|\d[:年月/]|\d{7}|XX|¥/i;
const COLUMN_HEADINGS =
  /^(?:商?品[名目]?|項目|内[容訳]|摘要|単価|数量?|[点個]数|金額|価格|[小合]?計|備考|item|qty|price|amount|total)+$/i;

// Marks, and the lone kana that a speck or a scrap of the logo is read as.
const EDGES = /^(?:[^\p{L}\d]|ー|[ぁ-んァ-ヶ](?= \S{3}))+|[^\p{L}\d]+$/gu;

const nameIn = (text: string) =>
  withKatakanaRestored(text)
    .replace(PHONE_NUMBER, '')
    .replace(
      /(\bT ?E ?L(?![A-Za-z])|\bFAX|電話|\/ ?係員|\s(店舗?)?(No|#)[\s.:]*\d).*/i,
      '',
    )
    .replace(COMPANY, '')
    .replace(/\s+/g, ' ')
    .replace(/ (?=\S(?: |$))/g, '')
    .replace(EDGES, '');

function canBeName(name: string): boolean {
  const unspaced = name.replace(/ /g, '');
  return (
    name.length <= LONGEST_NAME &&
    outlineOf(name.replace(/\d/g, '')).length >= 2 &&
    // A branch may be named after its block: 銀座3丁目店.
    !ADDRESS.test(name.replace(/\d*(丁目|[F階])店$/, '')) &&
    ![TITLE, FIELD_LABEL, COLUMN_HEADINGS].some(other => other.test(unspaced))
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
    const isSignature =
      row.amount?.form !== 'money' &&
      !row.count &&
      (isLabelled || isNearPhone || COMPANY.test(text));
    const name =
      (isInHeading || isSignature) && !SENTENCE.test(text) ? nameIn(text) : '';
    return canBeName(name)
      ? {
          row,
          at,
          name,
          outline: outlineOf(name),
          isInHeading,
          isLabelled,
          isNearPhone,
          isAboveAddress: ADDRESS.test(rows[at + 1]?.text ?? ''),
        }
      : [];
  });
}
