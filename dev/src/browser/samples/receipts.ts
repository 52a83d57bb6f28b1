/** A printed row: text at the left, and perhaps an amount at the right. An empty row is a gap. */
type Row = readonly [left?: string, right?: string];

export interface Printout {
  store: string;
  branch: string;
  /** A corrected store is remembered by this. No real exchange begins with 1. */
  phone: string;
  rows: readonly Row[];
}

const yen = (amount: number) => `¥${amount.toLocaleString('en')}`;

const WEEKLY_SHOP = Object.entries({
  キャベツ: 198,
  にんじん: 158,
  たまねぎ: 248,
  じゃがいも: 228,
  トマト: 398,
  ほうれん草: 178,
  もやし: 38,
  しめじ: 108,
  バナナ: 168,
  りんご: 198,
  みかん: 498,
  鶏もも肉: 548,
  豚バラ肉: 612,
  ウインナー: 358,
  さけ切身: 428,
  バター: 268,
  木綿豆腐: 88,
  ひきわり納豆: 98,
  ヨーグルト: 158,
  スライスチーズ: 258,
  食パン: 178,
  うどん: 128,
  本みりん: 298,
  マヨネーズ: 288,
  オレンジジュース: 218,
  チョコレート: 138,
  せんべい: 188,
  ティッシュ: 328,
  シャンプー: 598,
  スポンジ: 118,
});
const WEEKLY_TOTAL = WEEKLY_SHOP.reduce((sum, [, price]) => sum + price, 0);

/** Invented shops. */
export const SAMPLES = {
  supermarket: {
    title: 'Supermarket',
    note: '¥1,616, tax added',
    printout: {
      store: 'スーパーひだまり',
      branch: 'さくら台店',
      phone: '03-1234-5671',
      rows: [
        ['牛乳※', '¥396'],
        ['　単198 × 2個'],
        ['豚こま※', '¥580'],
        ['　値引 20%', '-116'],
        ['ヨーグルト※', '¥324'],
        ['　単108 × 3個'],
        ['　まとめ値引', '-26'],
        ['洗剤', '¥328'],
        ['レジ袋', '¥5'],
        [],
        ['小計', '¥1,491'],
        ['8%対象 1,158 外税', '¥92'],
        ['10%対象 333 外税', '¥33'],
        ['合計', '¥1,616'],
        ['ポイント支払', '¥116'],
        ['お預り', '¥2,000'],
        ['お釣り', '¥500'],
        [],
        ['※は軽減税率対象です'],
      ],
    },
  },
  convenience: {
    title: 'Corner shop',
    note: '¥810, tax included',
    printout: {
      store: 'こもれびマート',
      branch: 'みなと駅前店',
      phone: '03-1234-5672',
      rows: [
        ['ツナおにぎり※', '¥162'],
        ['ミックスサンド※', '¥324'],
        ['コーヒー※', '¥184'],
        ['のどあめ※', '¥140'],
        [],
        ['合計', '¥810'],
        ['(内消費税等 8%', '¥60)'],
        ['お預り', '¥1,000'],
        ['お釣り', '¥190'],
        [],
        ['※は軽減税率対象です'],
      ],
    },
  },
  long: {
    title: '30 lines',
    note: `${yen(WEEKLY_TOTAL)}, a week's shop`,
    printout: {
      store: 'あおぞらストア',
      branch: 'みどり野店',
      phone: '03-1234-5673',
      rows: [
        ...WEEKLY_SHOP.map(([name, price]): Row => [name, yen(price)]),
        [],
        ['合計', yen(WEEKLY_TOTAL)],
        ['お預り', yen(10_000)],
        ['お釣り', yen(10_000 - WEEKLY_TOTAL)],
      ],
    },
  },
  return: {
    title: 'Return',
    note: '¥2,178 comes back',
    printout: {
      store: 'あおぞらストア',
      branch: 'みどり野店',
      phone: '03-1234-5673',
      rows: [
        ['返品レシート'],
        [],
        ['フライパン', '-1,580'],
        ['シャンプー', '-598'],
        [],
        ['合計', '-2,178'],
        ['ご返金', '¥2,178'],
      ],
    },
  },
  blank: {title: 'No text', note: 'An empty table', printout: null},
} satisfies Record<
  string,
  {title: string; note: string; printout: Printout | null}
>;

export type SampleName = keyof typeof SAMPLES;
