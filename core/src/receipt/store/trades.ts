import type {ShopKind} from '../../categoriser/shop-kind';

type Signs = [ShopKind, RegExp][];

const IN_NAME: Signs = [
  ['clinic', /病院|医院|クリニック|歯科|診療所|調剤|整骨院|[内眼]科/],
  ['drugstore', /ドラッグ|薬局|薬品|くすり|クスリ|drug/i],
  [
    'restaurant',
    /食堂|レストラン|カフェ|珈琲|喫茶|ラーメン|らーめん|麺|うどん|そば|蕎麦|寿司|鮨|焼肉|焼鳥|酒場|居酒屋|飯店|料理|ダイニング|ビストロ|キッチン|[亭庵軒]$|caf[eé]|coffee|restaurant|dining|bistro|kitchen|\bbar\b/i,
  ],
  [
    'grocer',
    /ベーカリー|パン(屋|工房)|菓子|製菓|精肉|鮮魚|青果|酒店|弁当|直売所|道の駅|bakery|boulangerie|patisserie/i,
  ],
  ['homeGoods', /ホームセンター|雑貨|金物|家具|文具/],
  [
    'supermarket',
    /スーパー|ストア|マート|市場|マルシェ|生協|食品館|\bmart\b|market/i,
  ],
  ['books', /書店|書房|ブック|\bbooks?\b/i],
  ['salon', /美容[室院]|理容|ヘアー?サロン|クリーニング|\bhair\b|salon/i],
  [
    'transport',
    /タクシー|交通(?!系)|鉄道|電鉄|駐車場|パーキング|石油|給油所|料金所/,
  ],
  [
    'leisure',
    /シネマ|劇場|美術館|博物館|水族館|動物園|温泉|ホテル|旅館|カラオケ|ミュージアム/,
  ],
];

const IN_BODY: Signs = [
  ['post', /郵便物|定形外|書留|ゆうパック/],
  ['clinic', /診療|調剤|処方箋|負担割合/],
  ['transport', /給油|ハイオク|軽油|運賃|駐車料金|通行料金/],
  ['restaurant', /テーブル(?![ァ-ー])|卓番|[人客]数|\d名|イートイン|店内飲食/],
];

const kindBy = (signs: Signs, text: string) =>
  signs.find(([, pattern]) => pattern.test(text))?.[0];

/** The trade that a shop's name declares, as 〇〇薬局 does. */
export const tradeInName = (name: string): ShopKind | undefined =>
  kindBy(IN_NAME, name);

/** The trade that the rest of a receipt gives away, as a table number does. */
export const tradeInBody = (text: string): ShopKind | undefined =>
  kindBy(IN_BODY, text);
