import type {Payment} from '../../api/fields';
import {PAYPAY} from '../../twins/are-twins';
import type {Layout, SkipReason} from '../layout';

/** `amount` is as used, and `billed` stands in only where that is empty. `moneyIn` counts against both. */
export type StatementColumn =
  'date' | 'shop' | 'amount' | 'billed' | 'moneyIn' | 'type' | 'method';

/** Money sent to or received from a person comes in as not counted. */
export type Meaning = 'purchase' | 'sent' | 'received' | SkipReason;

/** How one service writes its statement. */
export interface Statement extends Pick<
  Layout<StatementColumn>,
  'format' | 'columns' | 'marks' | 'headless' | 'hasShortDates'
> {
  /** A card, unless it says otherwise. */
  payment?: Payment;
  /** What the `type` column can say. The first that matches decides, and anything else is unreadable. */
  types?: [RegExp, Meaning][];
  /** Rows with such a `method` are on a card's statement too. */
  byCard?: {method: RegExp; statement: string};
  /** Below a note like this, every amount is money back. */
  refundsBelow?: RegExp;
  /** Below a note like this, purchases from above may come again. */
  repeatsBelow?: RegExp;
  /** An undated negative row is a discount on the row above. */
  hasUndatedDiscounts?: boolean;
  /** A comma in a shop's name is not quoted. */
  hasBareCommas?: boolean;
}

const VPASS = {
  format: 'vpass',
  columns: {
    date: 'ご利用日',
    shop: 'ご利用店名',
    amount: 'ご利用金額',
    billed: 'お支払い金額',
  },
  hasBareCommas: true,
} satisfies Statement;

const SHOPPING_OR_CASH: Statement['types'] = [
  [/キャッシング/, 'borrowing'],
  [/^/, 'purchase'],
];

export const STATEMENTS: Statement[] = [
  {
    format: 'payPay',
    payment: 'qr',
    columns: {
      date: '取引日',
      amount: '出金金額…',
      moneyIn: '入金金額…',
      type: '取引内容',
      shop: '取引先',
      method: '取引方法',
    },
    types: [
      [/^(支払い|請求書払い|返金)$/, 'purchase'],
      [/^送った金額$/, 'sent'],
      [/^受け取った金額$/, 'received'],
      [/チャージ/, 'top_up'],
      [/ポイント|獲得/, 'points'],
      [/投資|口座送金|出金|[清精]算|カード/, 'transfer'],
    ],
    byCard: {
      method: /カード|クレジット|あと払い|visa|master|jcb|amex/i,
      statement: PAYPAY.card,
    },
  },
  {
    format: 'payPayCard',
    columns: {
      date: '利用日/キャンセル日',
      shop: '利用店名・商品名',
      amount: '利用金額',
    },
    marks: ['支払区分'],
  },
  {
    format: 'rakutenCard',
    columns: {date: '利用日', shop: '利用店名・商品名', amount: '利用金額'},
    marks: ['支払方法'],
    refundsBelow: /ご利用キャンセル/,
  },
  {
    ...VPASS,
    headless: {
      order: ['date', 'shop', 'amount', null, null, 'billed', null],
      // A card's holder and number, or a purchase that is billed whole in one payment.
      sign: /^[^|]+\|\d{4}-[\d*]{4}-\*{4}-[\d*]{4}\||^[^|]+\|[^|]+\|([^|]+)\|1\|1\|\1\|[^|]*$/,
    },
  },
  {
    ...VPASS,
    headless: {
      order: [
        ...(['date', 'shop', null, null, null, null] as const),
        ...(['amount', 'billed', null, null, null, null, null] as const),
      ],
      sign: /^[^|]+\|[^|]+\|ゴ?(本人|家族)[^|]*(\|[^|]*){2}\|'?\d\d\/\d\d\|/,
    },
  },
  {
    format: 'jcb',
    columns: {
      type: 'カテゴリ',
      date: 'ご利用日',
      shop: 'ご利用先など',
      amount: 'ご利用金額…',
    },
    marks: ['支払区分'],
    types: SHOPPING_OR_CASH,
  },
  {
    format: 'aeonCard',
    columns: {date: 'ご利用日', shop: 'ご利用先', amount: 'ご利用金額'},
    marks: ['利用者区分', '支払方法'],
    hasShortDates: true,
    hasUndatedDiscounts: true,
    repeatsBelow: /分割・ボーナス払い明細/,
  },
  {
    format: 'epos',
    columns: {
      type: '種別…',
      date: 'ご利用年月日',
      shop: 'ご利用場所',
      amount: 'ご利用金額…',
    },
    types: SHOPPING_OR_CASH,
  },
  {
    format: 'viewCard',
    columns: {
      date: 'ご利用年月日',
      shop: 'ご利用箇所',
      amount: 'ご利用額',
      moneyIn: '払戻額',
    },
  },
];

/** Rows that any statement names like a shop, though nothing was bought. */
export const NOT_SHOPS: [RegExp, SkipReason][] = [
  [/(?<!サー|ブル|ルーム|ビス|リ)チ[ャヤ]ージ(?![ャヤ]| ?スポ)/, 'top_up'],
  [/キ[ャヤ][ッツ]シング/, 'borrowing'],
  [/キ[ャヤ][ッツ]シ[ュユ]バ[ッツ]ク|ポイント(交換|充当)/, 'points'],
  [/^PayPay ?(カード|クレジット|あと払い)(請求|$)/i, 'transfer'],
];
