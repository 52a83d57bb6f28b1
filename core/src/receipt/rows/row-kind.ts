import {withKatakanaRestored} from '../names/katakana';
import {PAYMENT_BRANDS} from './payment-words';

export type RowKind =
  /** No keyword: an item, or a label too garbled to know. */
  | 'text'
  | 'discount'
  | 'discountRecap'
  /** Takes back an item rung up before. */
  | 'void'
  /** Points spent: a discount before the total, a way of paying after it. */
  | 'points'
  /** For service or a late hour. It is often a tenth of the subtotal, as tax is. */
  | 'charge'
  | 'subtotal'
  /** A sum that may or may not be the last one. */
  | 'sum'
  | 'total'
  | 'taxBase'
  | 'tax'
  | 'payment'
  | 'tender'
  | 'change'
  | 'itemCount'
  /** The title, date or shop's numbers, which items never stand above. */
  | 'heading'
  | 'note';

const CASHLESS = new RegExp(
  String.raw`レ[ジシ][ッツ]ト|電子マネ|マネー?$|銀聯|交通系|商品券|ギフト券|金券|デビット|プリペイド|決済額?$|^カード(.?.?$|支払|ご?利用)|ペイ$|[a-z]払い|pay\b|^(${PAYMENT_BRANDS}|quo|楽天edy|id\b)(?![か-ん])`,
  'i',
);

// The first that matches decides, so narrower phrases stand before the words they contain.
const KEYWORDS: [RowKind, RegExp][] = [
  [
    'heading',
    /\d年\d\d?月\d|20\d\d[/.-]\d\d?[/.-]\d|\d[/.-]\d\d?[/.-]\d.*:\d\d|^領.?[収書証][書証票]?$|(登録|事業者)番号|^tel|電話(番号)?:?\d|明細書?$|領収[書証]$/i,
  ],
  [
    'note',
    /残高|残額|[まで]す$|ました|ください|下さい|ません|印は|免税額|適用税率|期限|様$|^但|番号|売上票|伝票|控え?$|方法$|区分|会社|当た?り/,
  ],
  [
    'points',
    /([ポボホ]イント|point)(ご?利用|使用|支払|充当|値引|割引)(?!可)|(利用|使用)[ポボ]イント|還元/i,
  ],
  ['note', /[ポボホ]イント|point|マイル/i],
  ['itemCount', /[点品個通]数|数量合?計|\d点買/],
  ['total', /(返品|返金|払い?戻し?)(合計|計)/],
  ['payment', /返金|払い?戻/],
  ['void', /取消|取り消|返品|訂正|void/i],
  ['note', /[値割]引き?(除外|[非不]?対象)|通常価格|(?<!限)定価|元値/],
  ['subtotal', /[値割]引き?[前後]/],
  ['discountRecap', /[値割]引き?額?(合計|計|総額)|合計[値割]引/],
  [
    'discount',
    /[値割]引|値下|半額|ネビキ|ワリビキ|[クグ]ー[ポボホ]ン|[%円]引|[%円]off|[%円]オフ|割$|サービス券|優待(?!券)|^(金額)?調整額?$|^(丸め|まるめ|おまけ)$|端数|切り?捨|discount|coupon/i,
  ],
  ['charge', /^(サービス|奉仕)料(?!.*税)|^深夜(料|割増)/],
  ['change', /[おぉ]釣|釣り?[銭札]|^.?釣り?$|お?つり銭?$|^オ?ツリ$|^change/i],
  ['tender', /預|あずかり|アズカリ|^お..?り合計|現金受|受取|投入|^cash/i],
  [
    'subtotal',
    /小計(?!\+)|^シ[ョヨ]ウケイ|税抜き?(合計|計|金?額)|計税抜|本体(合計|計|価格|金額)|商品(合計|計|代)|sub-?total/i,
  ],
  ['taxBase', /対象(?!.*税[額等]?$)|課税|%税[込抜]|タイショウ/],
  ['total', /税込み?合?計|合計税込/],
  ['sum', /税込み?金?額/],
  [
    'tax',
    /消費税|(ショウヒ|ソト|ウチ)ゼイ|消.税|費税|[内外]税|税[額等率金]|税合?計|^[a-z]?[内外][\d.]+%|%[内外]?税|%[内外]$|対象.*税|^税$|\btax/i,
  ],
  ['payment', /現金|現計|^ゲンキン/],
  ['payment', CASHLESS],
  [
    'total',
    /合計|総計|総額|^ゴウケイ|[買売]い?上げ?(計|金?額)|会計(金?額)?$|請求|領収[金額]|小計\+|^total/i,
  ],
  ['payment', /支払|^(ご?利用|取引)?金額$/],
  ['sum', /^.{0,3}(?<![時温度重圧数設])計[額/]?$|^合.?$|^.?十$|買上高/],
  [
    'note',
    /no[.:\d]|no$|^レジ(?![ァ-ー]|.*[袋バブ])|担当|車[種室番]|^責|責:|取引|テーブル|^卓|[人客]数|\d名|営業時間|..店$|^fax|〒|丁目|http|www|\d:\d\d/i,
  ],
];

const DECORATION = /[\s()[\]<>【】《》「」*※★☆■◆●=!、。]|^[-:.]+|[-:.・…\s]+$/g;

// After an item's name, these only say how the item is taxed.
const TAX_CLASS = /(?<=[^%]{3})([内外]税|非課税|税[込抜])$/;

/** A label without spaces and ornaments, and with the O that was read as a zero. */
export const wordsOf = (label: string): string =>
  withKatakanaRestored(label)
    .replace(DECORATION, '')
    .replace(/(?<=[A-Z%])0(?=[A-Z])/g, 'O');

/** What a row's words say it is. The receipt's sums may still overrule them. */
export function kindOf(label: string): RowKind {
  const words = wordsOf(label).replace(TAX_CLASS, '');
  return (
    (words && KEYWORDS.find(([, pattern]) => pattern.test(words))?.[0]) ||
    'text'
  );
}

const SUMMARY = new Set<RowKind>([
  'subtotal',
  'sum',
  'total',
  'taxBase',
  'tax',
  'tender',
  'change',
]);

/** Whether such a row comes only after the items. */
export const isSummary = (kind: RowKind): boolean => SUMMARY.has(kind);

const DEDUCTIONS = new Set<RowKind>([
  'discount',
  'discountRecap',
  'points',
  'void',
]);

export const isDeduction = (kind: RowKind): boolean => DEDUCTIONS.has(kind);
