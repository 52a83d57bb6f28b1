import {formatYen} from '@tsumoreshi/core/money';
import {MONTHLY_SHOP, WEEKLY_SHOP} from './groceries';
import {paidInCash, totalOf, type Printout} from './printout';
import {WEEK} from './week';

const AOZORA = {
  store: 'あおぞらストア',
  branch: 'みどり野店',
  phone: '03-1234-5673',
};

const THREE_VIEWS = [
  [0, 21],
  [17, 44],
  [40, Infinity],
] as const;

/** Invented shops. */
export const SAMPLES = {
  supermarket: {
    title: 'Supermarket',
    note: '¥1,616, tax added',
    photos: [
      {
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
    ],
  },
  convenience: {
    title: 'Corner shop',
    note: '¥810, tax included',
    photos: [
      {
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
    ],
  },
  long: {
    title: '30 lines',
    note: `${formatYen(totalOf(WEEKLY_SHOP))}, a week's shop`,
    photos: [{...AOZORA, rows: paidInCash(WEEKLY_SHOP)}],
  },
  threeShots: {
    title: '60 lines',
    note: `${formatYen(totalOf(MONTHLY_SHOP))}, in 3 shots`,
    photos: THREE_VIEWS.map(inView => ({
      ...AOZORA,
      rows: paidInCash(MONTHLY_SHOP),
      inView,
    })),
  },
  week: {title: 'Pile', note: '8 receipts in turn', photos: WEEK},
  faded: {
    title: 'Faded',
    note: 'A line is lost',
    photos: [
      {
        ...AOZORA,
        rows: paidInCash(WEEKLY_SHOP.slice(0, 3)).map((row, at) =>
          at === 1 ? [] : row,
        ),
      },
    ],
  },
  rubbed: {
    title: 'Rubbed',
    note: '¥1,340, names to check',
    photos: [
      {
        store: 'スーパーひだまり',
        branch: 'さくら台店',
        phone: '03-1234-5671',
        rows: [
          ['牛乳', '¥198'],
          ['　　ンナー', '¥158'],
          ['食パン', '¥178'],
          ['　ンドイッチ', '¥328'],
          ['りんご', '¥190'],
          ['　ンバーグ', '¥288'],
          [],
          ['合計', '¥1,340'],
          ['お預り', '¥2,000'],
          ['お釣り', '¥660'],
        ],
      },
    ],
  },
  return: {
    title: 'Return',
    note: '¥2,178 comes back',
    photos: [
      {
        ...AOZORA,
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
    ],
  },
  blank: {title: 'No text', note: 'An empty table', photos: [null]},
} satisfies Record<
  string,
  {title: string; note: string; photos: (Printout | null)[]}
>;

export type SampleName = keyof typeof SAMPLES;
