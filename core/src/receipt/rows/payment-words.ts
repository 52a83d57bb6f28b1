import type {Payment} from '../../api/fields';

const EMONEY_BRANDS =
  'waon|nanaco|suica|pasmo|icoca|sugoca|nimoca|manaca|toica|kitaca|pitapa|majica|cogca|edy';
const CARD_BRANDS = 'visa|master|jcb|amex|diners|credit';

/** The source of a pattern for the brands that tills print in Latin letters. */
export const PAYMENT_BRANDS = `${EMONEY_BRANDS}|${CARD_BRANDS}`;

const brandsOr = (brands: string, words: RegExp) =>
  new RegExp(`${brands}|${words.source}`, 'i');

// The first that matches decides: QUICPay is no code payment, and nor is a PayPayカード. Airペイ is a terminal for all ways.
const WAYS: [Payment, RegExp][] = [
  [
    'emoney',
    brandsOr(
      EMONEY_BRANDS,
      /quic ?pay|クイック[ペべベ]イ|(apple|google) ?pay|\bquo|\bid\b(?!:|.?番号)|^(ワオン|ナナコ|エディ|はやかけん)|クオ・?カ[ー-]ド|交通系|ic(カ[ー-]ド|支払)|プリ[ペベ]イド|プリカ/,
    ),
  ],
  [
    'qr',
    /(?<!air ?)(pay|[ペべベ]イ)(?![a-zァ-ー])|\bd ?払い|qr|コ[ー-]ド(決済|支払|払)|スマホ決済|wechat/i,
  ],
  ['emoney', /電子マネ|マネ[ー-](?![ァ-ー])/],
  [
    'card',
    brandsOr(
      CARD_BRANDS,
      /[クグ]レ[ジシ]|レ[ジシ][ッツ]ト|クレカ|デ[ビピ]ット|銀聯|信[用販]計?$|(?<!ギフト|図書|[ポボ]イント)カ[ー-]ド(?![ァ-ー])|\bcard\b|\betc\b/,
    ),
  ],
  ['bank', /振込|口座振替|引き?落/],
  ['cash', /現 ?[金計]|ゲンキン|\bcash\b/i],
];

/** The way of paying that these words name. */
export const paymentNamedIn = (words: string): Payment | null =>
  WAYS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
