import type {ShopKind} from '../../categoriser/shop-kind';

type Signs = [ShopKind, RegExp][];

// The first that matches decides: 製麺所 is a restaurant, but ブックストア no supermarket.
const IN_NAME: Signs = [
  [
    'clinic',
    /病院|医院|クリニック|診療所|医療|調剤|[整接]骨院|整体|鍼灸|治療院|[内外眼歯児膚喉人]科|clinic/i,
  ],
  [
    'drugstore',
    /ドラッグ|薬局|薬品|薬店|薬舗|くすり|クスリ|ファーマシー|drug|pharmacy/i,
  ],
  [
    'restaurant',
    /食堂|レストラン|カフェ|珈琲|コーヒー|喫茶|茶[屋房寮]|ラーメン|らー?[あぁ]?めん|麺|うどん|饂飩|そば|蕎麦|寿司|[すず]し(?![ぁ-ん])|鮨|焼き?[肉鳥]|やきと[りん]|串[焼揚カか]|炭火|炉端|ホルモン|もつ[鍋焼]|酒場|居酒屋|[酒飯菜]家|飯店|菜館|中華|料理|割烹|[和洋定]食|[お御]?食事処|[味み酒]処|とんかつ|天ぷら|天麩羅|うなぎ|餃子|カレー|ステーキ|バーグ|バーガー|お好み?焼|鉄板|しゃぶ|パスタ|スパゲッ?ティ|ピッツ|ダイニング|ダイナー|グリル|ビストロ|トラットリア|オステリア|リストランテ|キッチン|バル(?![ァ-ー])|[亭庵軒](?=\s|$)|caf[eéè]|coffee|restaurant|ristorante|trattoria|osteria|pizz|dining|diner|bistro|kitchen|grill|burger|curry|ramen|sushi|\b(?:bar|pub)\b/i,
  ],
  [
    'grocer',
    /ベーカリー|ベイク|ブー?ランジェ|パティスリー|(?:パン|ぱん)(?:屋|工房|の)|製パン|ケーキ|菓[子匠舗]|製菓|精肉|肉[店の]|鮮魚|魚店|水産|青果|八百|果[実物]|農[園場]|ファーム|豆腐|米[店穀]|茶[舗園]|酒[店販造の]|リカー|弁当|惣菜|直売|産直|物産|道の駅|bakery|bread|boulangerie|p[aâ]tisserie|sweets/i,
  ],
  [
    'homeGoods',
    /ホームセンター|雑貨|金物|家具|インテリア|文具|文房具|100円|百円|ペット/,
  ],
  ['discount', /ディスカウント/],
  ['books', /書店|書房|書林|古書|ブック|\bbooks?/i],
  ['electronics', /電[機器]|電気店|デンキ|でんき|カメラ|パソコン/],
  [
    'clothing',
    /洋品|[洋呉]服|衣料|古着|ブティック|ファッション|靴|シューズ|メガネ|眼鏡|化粧品|boutique/i,
  ],
  [
    'leisure',
    /シネマ|映画|劇場|[術物族学念]館|[動植]物園|遊園地|温泉|の湯|銭湯|サウナ|ホテル|旅館|民宿|カラオケ|ミュージアム|ゴルフ|ボウル|スキー場|キャンプ|スポーツ|釣具|楽器|レコード|ホビー|模型|玩具|手芸|生花|花[店屋]|フラワー|園芸|cinema|museum|hotel|flower/i,
  ],
  [
    'supermarket',
    /スーパー|ストア|マート|マーケット|市場|マルシェ|生協|生活協同組合|コープ|生鮮|食[品料彩鮮]|フーズ|\bmart\b|market/i,
  ],
  [
    'salon',
    /美容[室院]|理[容髪]|ヘアー?(?:サロン|メイク)|ネイル|クリーニング|ランドリー|\bhair\b|salon|barber/i,
  ],
  [
    'transport',
    /タクシー|ハイヤー|交通(?!系)|自動車|モビリティ|鉄道|電鉄|バス(?![ァ-ー])|汽船|フェリー|レンタカー|駐[車輪]場|パーキング(?!エリア)|石油|給油所|料金所|高速道路|taxi|parking/i,
  ],
];

const IN_BODY: Signs = [
  ['post', /郵便物|定形外|書留|ゆうパック/],
  ['clinic', /診療|調剤|処方箋|負担割合/],
  ['transport', /給油|ハイオク|軽油|運賃|駐車料金|通行料金|入庫|車両番号|車番/],
  [
    'restaurant',
    /(?<![ァ-鿿])テーブル(?![ァ-ー])|卓番|卓No|[人客]数|\d ?名|イートイン|店内飲食|\btable\b/i,
  ],
  ['salon', /^(カット|パーマ)\s|指名料|スタイリスト/m],
  ['drugstore', /セルフメディケーション|登録販売者/],
];

const kindBy = (signs: Signs, text: string) =>
  signs.find(([, pattern]) => pattern.test(text))?.[0];

/** The trade that a shop's name declares, as 〇〇薬局 does. */
export const tradeInName = (name: string): ShopKind | undefined =>
  kindBy(IN_NAME, name);

/** The name with a space for each word that tells a trade. */
export const withoutTrade = (name: string): string =>
  IN_NAME.reduce((rest, [, pattern]) => rest.split(pattern).join(' '), name);

const ownLengthOf = (name: string) =>
  withoutTrade(name).replace(/[ &・]/g, '').length;

export const isMostlyTrade = (name: string): boolean =>
  2 * ownLengthOf(name) < name.length;

export const isOnlyTrade = (name: string): boolean =>
  ownLengthOf(name.replace(/^製|(ショップ|[所店屋])$/g, '')) === 0;

/** The trade that the rest of a receipt gives away, as a table number does. */
export const tradeInBody = (text: string): ShopKind | undefined =>
  kindBy(IN_BODY, text);
