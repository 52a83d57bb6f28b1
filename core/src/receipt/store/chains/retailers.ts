export const DRUGSTORES = `
マツモトキヨシ/Matsumoto Kiyoshi/マツキヨ, ココカラファイン, ウエルシア/welcia, ハックドラッグ, ツルハドラッグ/ツルハ/TSURUHA, サンドラッグ/SUNDRUG,
スギ薬局/スギドラッグ, ドラッグストアコスモス/コスモス薬品/ドラッグコスモス/コスモス, クリエイトSD/クリエイトエス・ディー, クスリのアオキ, カワチ薬品, ドラッグセイムス/セイムス/SEIMS,
トモズ/Tomod's, キリン堂, ダイコクドラッグ, コクミン/KOKUMIN, ゲンキー/GENKY, V・ドラッグ/V-drug, サツドラ/サッポロドラッグストアー, 薬王堂, くすりの福太郎,
ドラッグストアモリ, ドラッグイレブン, ドラッグ新生堂/新生堂薬局, サンキュードラッグ, 大賀薬局, レデイ薬局/くすりのレデイ, ウォンツ, ザグザグ/ZAGZAG, 杏林堂, ドラッグユタカ,
ドラッグスギヤマ, ドラッグストアセキ, どらっぐぱぱす, アカカベ, オーエスドラッグ, ドラッグトップス, ヤックスドラッグ, ウェルパーク, アインズ&トルペ, セガミ, B&Dドラッグストア`;

export const PHARMACIES = `アイン薬局, 日本調剤, クオール薬局, さくら薬局, そうごう薬局, なの花薬局, アイセイ薬局, 阪神調剤薬局, アイシティ`;

export const HOME_GOODS = `
ダイソー/DAISO/大創産業, セリア/Seria, キャンドゥ/Can★Do, ワッツ/Watts, 3COINS/スリーコインズ, Standard Products, THREEPPY,
無印良品/MUJI/良品計画, ニトリ/NITORI, デコホーム, IKEA/イケア, ロフト/LOFT, ハンズ/HANDS/東急ハンズ, Francfranc/フランフラン, フライングタイガー/Flying Tiger,
ドン・キホーテ/Don Quijote/ドンキ/majica, MEGAドン・キホーテ, 長崎屋, 東京インテリア, ナチュラルキッチン, アフタヌーンティー/Afternoon Tea, 中川政七商店,
カインズ/CAINZ, コーナン, コメリ/KOMERI, DCM, ホーマック/Homac, カーマ, ダイキ, ケーヨーデイツー, ナフコ/NAFCO, ビバホーム/VIVA HOME, スーパービバホーム,
ジョイフル本田, 島忠/シマチュウ, ロイヤルホームセンター, ホームセンタームサシ, グッデイ/GooDay, ハンズマン, ジュンテンドー, ユニディ/Unidy, アヤハディオ, ダイユーエイト,
サンデー, カンセキ, エンチョー, セキチュー, 伊東屋/Itoya, ユザワヤ, オカダヤ, 世界堂`;

export const ELECTRONICS = `
ヤマダデンキ/ヤマダ電機/LABI, ビックカメラ/BIC CAMERA, ヨドバシカメラ/ヨドバシ/yodobashi, ケーズデンキ, エディオン/EDION, ジョーシン/Joshin/上新電機,
ノジマ/Nojima, コジマ, ベスト電器, ソフマップ/Sofmap, ドスパラ, パソコン工房, ツクモ/TSUKUMO, じゃんぱら, カメラのキタムラ, Apple Store, 秋月電子通商`;

export const CLOTHING = `
ユニクロ/UNIQLO, GU/ジーユー, しまむら, アベイル/Avail, バースデイ, 西松屋, アカチャンホンポ/赤ちゃん本舗, ワークマン/WORKMAN, ZARA, H&M, GAP, ハニーズ/Honeys,
ライトオン/Right-on, マックハウス, グローバルワーク/GLOBAL WORK, ニコアンド/niko and, ローリーズファーム/LOWRYS FARM, WEGO, ビームス/BEAMS, シップス/SHIPS,
ユナイテッドアローズ/UNITED ARROWS, アーバンリサーチ/URBAN RESEARCH, 洋服の青山, AOKI, はるやま, コナカ, スーツカンパニー, パシオス, サンキ,
ABCマート/ABC-MART, 東京靴流通センター, シュープラザ, 靴下屋, チュチュアンナ/tutuanna, JINS/ジンズ, Zoff/ゾフ, 眼鏡市場, セカンドストリート/2nd STREET, アットコスメ`;

export const SALONS = `QBハウス/QB HOUSE, 白洋舍/白洋舎, ホワイト急便, ポニークリーニング, うさちゃんクリーニング, プラージュ`;

export const BOOKSHOPS = `
紀伊國屋書店/紀伊国屋書店/Kinokuniya, 丸善/MARUZEN, ジュンク堂書店/ジュンク堂, 三省堂書店, 有隣堂, くまざわ書店, 未来屋書店, 文教堂, 宮脇書店, 蔦屋書店, 啓文堂書店,
ブックファースト, 旭屋書店, 大垣書店, 明屋書店, 八重洲ブックセンター, 三洋堂書店, 精文館書店, コーチャンフォー, リブロ, ブックオフ/BOOKOFF`;

export const LEISURE = `
TSUTAYA/ツタヤ, ゲオ/GEO, タワーレコード/TOWER RECORDS, HMV, アニメイト/animate, ヴィレッジヴァンガード/VILLAGE VANGUARD, まんだらけ, 駿河屋, メロンブックス,
ハードオフ/HARD OFF, トイザらス, キデイランド, ポケモンセンター/Pokemon Center, ディズニーストア, サンリオ, 島村楽器, スーパースポーツゼビオ/ゼビオ/XEBIO, スポーツデポ,
アルペン, ヒマラヤ, スポーツオーソリティ, モンベル/mont-bell, 好日山荘, ゴルフ5, 上州屋, サイクルベースあさひ, TOHOシネマズ, イオンシネマ, ユナイテッド・シネマ,
109シネマズ, MOVIX, ラウンドワン/ROUND1, ビッグエコー, カラオケ館, まねきねこ, ジャンカラ, 快活CLUB, 極楽湯, コナミスポーツ`;

export const TRANSPORT = `
ENEOS/エネオス/EneJet, 出光/IDEMITSU, apollostation/アポロステーション, コスモ石油, 昭和シェル, キグナス, SOLATO, 宇佐美, JA-SS, オートバックス/AUTOBACS, イエローハット,
タイムズ/タイムズ24, 三井のリパーク/リパーク, 名鉄協商, ナビパーク, トヨタレンタカー, ニッポンレンタカー, オリックスレンタカー, NEXCO, 首都高速, 阪神高速,
JR北海道/北海道旅客鉄道, JR東日本/東日本旅客鉄道, JR東海/東海旅客鉄道, JR西日本/西日本旅客鉄道, JR四国/四国旅客鉄道, JR九州/九州旅客鉄道,
東京メトロ/東京地下鉄, Osaka Metro, 日本交通, 第一交通, 国際自動車`;

export const CARRIERS = `郵便局/日本郵便/JAPAN POST, ヤマト運輸, 佐川急便, ドコモショップ, auショップ, ソフトバンクショップ`;

/** These also let space to other shops, or head a group whose name the other shops print. */
export const LANDLORDS = {
  supermarket: `イオン/AEON, ゆめタウン`,
  unknown: `
三越/MITSUKOSHI, 伊勢丹/ISETAN, 高島屋/髙島屋/タカシマヤ/Takashimaya, 大丸/DAIMARU, 松坂屋/Matsuzakaya, そごう/SOGO, 西武百貨店, 阪急百貨店, 阪神百貨店,
近鉄百貨店, 東急百貨店, 小田急百貨店, 京王百貨店, 東武百貨店, 京阪百貨店, 名鉄百貨店, 丸井今井, 藤崎, 天満屋, 福屋, 岩田屋, 井筒屋, 鶴屋百貨店, 山形屋, トキハ`,
};
