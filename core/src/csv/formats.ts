import type {Language} from '../book/starter-categories';

/** The services whose files can be told by their headings. The last five are only named, and not read. */
export const FORMAT_NAMES = {
  zaim: {ja: 'Zaim', en: 'Zaim'},
  moneyForward: {ja: 'マネーフォワード ME', en: 'Money Forward ME'},
  tsumoreshi: {ja: 'つもレシ', en: 'Tsumoreshi'},
  payPay: {ja: 'PayPay', en: 'PayPay'},
  payPayCard: {ja: 'PayPayカード', en: 'PayPay Card'},
  rakutenCard: {ja: '楽天カード', en: 'Rakuten Card'},
  vpass: {ja: '三井住友カード', en: 'SMBC Vpass'},
  jcb: {ja: 'JCB', en: 'JCB'},
  aeonCard: {ja: 'イオンカード', en: 'AEON Card'},
  epos: {ja: 'エポスカード', en: 'EPOS Card'},
  viewCard: {ja: 'ビューカード', en: 'View Card'},
  saisonCard: {ja: 'セゾンカード', en: 'Saison Card'},
  auPayCard: {ja: 'au PAY カード', en: 'au PAY Card'},
  mufgCard: {ja: '三菱UFJカード', en: 'MUFG Card'},
  amex: {ja: 'アメリカン・エキスプレス', en: 'American Express'},
  bank: {ja: '銀行口座', en: 'a bank account'},
} as const satisfies Record<string, Record<Language, string>>;

export type Format = keyof typeof FORMAT_NAMES;

/** Account books, which may hold a purchase however it was paid. Every other file is a statement. */
const BOOK_FORMATS = ['zaim', 'moneyForward', 'tsumoreshi'] as const;

export const isBook = (source: string): boolean =>
  BOOK_FORMATS.some(book => book === source);

/** A card's rows have no time of day, and its statements divide them by when the shop reported them. */
export const isCard = (format: Format): boolean =>
  !isBook(format) && format !== 'payPay';

/** Headings that give away a layout which is not read. */
export const REFUSED_HEADINGS: [Format, string[]][] = [
  ['saisonCard', ['ご利用店名及び商品名', '本人・家族区分']],
  ['auPayCard', ['利用日', '利用店舗', '利用額…']],
  ['mufgCard', ['確定情報', 'お支払日']],
  ['amex', ['ご利用日', 'データ処理日', 'ご利用内容']],
  ['bank', ['お引出し', 'お預入れ']],
  ['bank', ['支払い金額', '預かり金額', '差引残高']],
  ['bank', ['出金金額…', '入金金額…', '残高…']],
];
