import type {Payment} from '@tsumoreshi/core/api/fields';
import type {StarterKey} from '@tsumoreshi/core/book/starter-categories';

type Some<T> = readonly [T, ...T[]];

/** The price is before tax, at the start of 2027. */
export type Good = readonly [name: string, yen: number, category: StarterKey];

export interface Shop {
  name: string;
  payment: Payment;
  goods: Some<Good>;
  priceLevel: number;
  /** Adds tax at the till (外税), where other shops include it in each price. */
  addsTax: boolean;
  mostItems: number;
}

export interface Transaction {
  category: StarterKey;
  storeName: string | null;
  memo: string;
  payment: Payment;
  yen: readonly [least: number, most: number];
}

// prettier-ignore
const SNACKS: Some<Good> = [
  ['牛乳 1L', 238, 'food'], ['食パン 6枚切', 178, 'food'], ['緑茶 500ml', 98, 'food'],
  ['ヨーグルト', 158, 'food'], ['チョコレート', 198, 'food'], ['おにぎり 鮭', 138, 'food'],
];

// prettier-ignore
const FRESH: Some<Good> = [
  ['たまご 10個', 268, 'food'], ['豚こま切れ', 498, 'food'], ['鶏もも肉', 548, 'food'], ['生鮭 2切', 458, 'food'],
  ['キャベツ', 198, 'food'], ['玉ねぎ 3個', 218, 'food'], ['トマト', 298, 'food'], ['バナナ', 168, 'food'],
  ['絹ごし豆腐', 78, 'food'], ['納豆 3P', 108, 'food'], ['冷凍うどん', 298, 'food'], ['合わせみそ', 358, 'food'],
];

// prettier-ignore
const SUPPLIES: Some<Good> = [
  ['洗濯洗剤 詰替', 398, 'household'], ['トイレットペーパー', 498, 'household'], ['食品ラップ', 218, 'household'],
];

// prettier-ignore
const TOILETRIES: Some<Good> = [
  ['歯みがき粉', 248, 'household'], ['シャンプー 詰替', 548, 'clothing'], ['目薬', 598, 'health'], ['マスク 30枚', 398, 'health'],
];

const GROCERIES: Some<Good> = [...SNACKS, ...FRESH, ...SUPPLIES];

// prettier-ignore
export const SHOPS: Some<Shop> = [
  {name: 'スーパーひだまり', payment: 'card', goods: GROCERIES, priceLevel: 1, addsTax: true, mostItems: 12},
  {name: 'やまびこストア', payment: 'cash', goods: GROCERIES, priceLevel: 0.92, addsTax: true, mostItems: 14},
  {name: 'こもれびマート', payment: 'emoney', goods: SNACKS, priceLevel: 1.18, addsTax: false, mostItems: 3},
  {name: 'くすりのあおば堂', payment: 'qr', goods: [...SNACKS, ...SUPPLIES, ...TOILETRIES], priceLevel: 0.95, addsTax: true, mostItems: 5},
];

// prettier-ignore
export const ERRANDS: Some<Transaction> = [
  {category: 'dining', storeName: '食堂まんぷく亭', memo: 'ランチ', payment: 'cash', yen: [780, 1_280]},
  {category: 'dining', storeName: 'Cafe Komichi', memo: '', payment: 'qr', yen: [480, 1_100]},
  {category: 'dining', storeName: '回転寿司しおさい', memo: '家族で夕食', payment: 'card', yen: [2_600, 4_400]},
  {category: 'transport', storeName: null, memo: '電車', payment: 'emoney', yen: [180, 620]},
  {category: 'transport', storeName: null, memo: 'バス', payment: 'emoney', yen: [230, 230]},
];

// prettier-ignore
export const CLOTHES: Transaction = {category: 'clothing', storeName: '衣料のつむぎ屋', memo: '', payment: 'card', yen: [1_990, 6_990]};

// prettier-ignore
export const OCCASIONS: Some<Transaction> = [
  CLOTHES,
  {category: 'health', storeName: 'わかば台クリニック', memo: '診察', payment: 'cash', yen: [900, 2_800]},
  {category: 'leisure', storeName: 'シネマほしぞら', memo: '映画', payment: 'card', yen: [2_000, 4_000]},
  {category: 'social', storeName: '菓子処こはる', memo: '手みやげ', payment: 'qr', yen: [1_600, 3_800]},
  {category: 'education', storeName: 'しおり坂書店', memo: '', payment: 'qr', yen: [700, 2_600]},
];

/** Paid on that day of every month, or only of the months named. */
// prettier-ignore
export const BILLS_AND_PAY: readonly (Transaction & {day: number; months?: readonly number[]})[] = [
  {day: 1, category: 'housing', storeName: null, memo: '家賃', payment: 'bank', yen: [82_000, 82_000]},
  {day: 6, category: 'utilities', storeName: 'あかつき電力', memo: '電気代', payment: 'bank', yen: [6_200, 12_800]},
  {day: 8, category: 'otherIncome', storeName: null, memo: 'フリマの売上', payment: 'qr', yen: [800, 6_000]},
  {day: 10, months: [6, 12], category: 'bonus', storeName: null, memo: 'ボーナス', payment: 'bank', yen: [380_000, 460_000]},
  {day: 12, category: 'utilities', storeName: 'ともしびガス', memo: 'ガス代', payment: 'bank', yen: [3_400, 7_600]},
  {day: 20, category: 'phone', storeName: 'そよかぜモバイル', memo: '', payment: 'card', yen: [6_980, 7_480]},
  {day: 25, category: 'salary', storeName: null, memo: 'お給料', payment: 'bank', yen: [286_000, 312_000]},
];
