import type {StarterKey} from '../../book/starter-categories';

/** Companies that bill a card but print no receipts. Written as the lists of chains are. */
export const BILLERS: [StarterKey | undefined, string][] = [
  [
    undefined,
    `Amazon/アマゾン, 楽天市場/ラクテンイチバ, メルカリ/MERCARI, Apple/APPLE COM BILL, Google, PayPal/ペイパル,
    Yahoo!ショッピング/ヤフーショッピング`,
  ],
  [
    'leisure',
    `Netflix/ネットフリックス, Spotify, YouTube/GOOGLE YOUTUBE, Amazonプライム/AMAZON PRIME, U-NEXT/ユーネクスト, Hulu, DAZN,
    ディズニープラス/DISNEY PLUS, 任天堂/ニンテンドー/NINTENDO, PlayStation/プレイステーション, Steam/STEAMGAMES, じゃらん,
    楽天トラベル/ラクテントラベル, チケットぴあ`,
  ],
  [
    'phone',
    `NTTドコモ/ドコモ/DOCOMO, KDDI, ソフトバンク/SOFTBANK, 楽天モバイル/ラクテンモバイル, ワイモバイル, UQ mobile/UQモバイル, ahamo,
    povo, LINEMO, IIJmio, mineo, NTT, BIGLOBE/ビッグローブ, So-net/ソネット, J:COM/ジェイコム, NHK`,
  ],
  [
    'utilities',
    `東京電力/トウキョウデンリョク, 関西電力/カンサイデンリョク, 中部電力/チュウブデンリョク, 九州電力/キュウシュウデンリョク,
    東北電力/トウホクデンリョク, 東京ガス/トウキョウガス, 大阪ガス/オオサカガス, 東邦ガス/トウホウガス`,
  ],
  [
    'transport',
    `モバイルSuica/モバイルスイカ, モバイルPASMO/モバイルパスモ, スマートEX/スマートイーエックス, えきねっと,
    全日空/ゼンニックウ, 日本航空/ニホンコウクウ`,
  ],
  ['dining', 'Uber Eats/ウーバーイーツ, 出前館/デマエカン'],
  ['clothing', 'ZOZOTOWN/ゾゾタウン'],
];

/** Chains that statements spell in kana, as no receipt does. */
export const CHAIN_READINGS = `
吉野家/ヨシノヤ, すき家/スキヤ, 松屋/マツヤフーズ, なか卯/ナカウ, 丸亀製麺/マルガメセイメン, 大戸屋/オオトヤ, 日高屋/ヒダカヤ,
餃子の王将/ギョウザノオウショウ, くら寿司/クラズシ, はま寿司/ハマズシ, 鳥貴族/トリキゾク, やよい軒/ヤヨイケン, 西友/セイユウ,
業務スーパー/ギョウムスーパー, 成城石井/セイジョウイシイ, 東急ストア/トウキュウストア, 平和堂/ヘイワドウ, 無印良品/ムジルシリョウヒン,
スギ薬局/スギヤッキョク, 西松屋/ニシマツヤ, 紀伊國屋書店/キノクニヤショテン, 出光/イデミツ, 三越/ミツコシ, 伊勢丹/イセタン,
JR東日本/ジェイアールヒガシニホン, JR東海/ジェイアールトウカイ, JR西日本/ジェイアールニシニホン, ローソン`;

/** What a bill's own words say that it is for. The first that matches decides. */
export const BILL_WORDS: [RegExp, StarterKey][] = [
  [/[^免]税(?!込)|ノウゼイ|年金|ネンキン|健康保険/, 'taxes'],
  [/保険(?!薬局|調剤)|ホケン|生命|セイメイ|損保|ソンポ|共済/, 'insurance'],
  [
    /電力|デンリ[ョヨ]ク|電気[料代]|デンキリ[ョヨ]ウ|ガス(?![ァ-ー])|水道(?!橋)|スイドウ(?!バシ)/,
    'utilities',
  ],
  [/家賃|ヤチン|賃料|管理費|不動産|フドウサン/, 'housing'],
  [/電話料|通信料|携帯/, 'phone'],
  [/^ETC|定期券|乗車券/, 'transport'],
];

/** Many statements have no small kana. These words get theirs back. */
export const WORDS_WITH_SMALL_KANA = `ジャパン ショップ ショッピング ショウテン ショテン ショクドウ ドラッグ カフェ マーケット クリニック
ヤッキョク キッチン ステーション コーポレーション トウキョウ シンジュク チョウメ チケット ブック ネット`;
