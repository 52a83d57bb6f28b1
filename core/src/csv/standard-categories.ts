import type {Kind} from '../api/fields';
import {STARTER_KEYS, type StarterKey} from '../book/starter-categories';
import type {FileCategory} from './layout';

/** What Zaim and Money Forward ME call our starter categories. */
const THEIR_NAMES: Record<StarterKey, string[]> = {
  food: ['食費'],
  dining: ['外食', 'カフェ'],
  household: ['日用雑貨', '日用品'],
  transport: ['交通', '交通費'],
  health: ['医療・保険', '健康・医療'],
  clothing: ['美容・衣服', '衣服・美容'],
  leisure: ['エンタメ', '趣味・娯楽'],
  social: ['交際費'],
  education: ['教育・教養', '教養・教育'],
  housing: ['住まい', '住宅'],
  utilities: ['水道・光熱', '水道・光熱費'],
  phone: ['通信', '通信費'],
  insurance: ['保険', '生命保険', '医療保険'],
  children: [
    '子ども',
    '子供',
    'こども',
    '子ども関連',
    '子供関連',
    '子育て用品',
  ],
  taxes: ['税金', '税・社会保障'],
  salary: ['給与所得', '給与'],
  bonus: ['賞与'],
  otherIncome: ['臨時収入', '一時所得', 'その他入金'],
  uncategorised: ['', '未分類', '不明な入金'],
};

const STARTERS = new Map(
  STARTER_KEYS.flatMap(key => THEIR_NAMES[key].map(name => [name, key])),
);

/** Icons for their standard categories that a book may lack. */
const ICONS = new Map([
  ['クルマ', 'car'],
  ['自動車', 'car'],
  ['税金', 'document-text'],
  ['税・社会保障', 'document-text'],
  ['保険', 'umbrella'],
  ['大型出費', 'diamond'],
  ['特別な支出', 'diamond'],
  ['現金・カード', 'card'],
  ['立替金返済', 'cash'],
  ['年金', 'cash'],
  ['事業所得', 'storefront'],
  ['事業・副業', 'storefront'],
  ['配当所得', 'trending-up'],
  ['不動産所得', 'business'],
]);

const SPLIT_OFF: [StarterKey, StarterKey][] = [
  ['food', 'dining'],
  ['health', 'insurance'],
  ['household', 'children'],
];

/** Their two levels as our one: the upper, unless the lower has a category of its own here. */
export function standardCategory(
  kind: Kind,
  main: string,
  sub: string,
): FileCategory {
  const isOwn = SPLIT_OFF.some(
    ([upper, lower]) =>
      STARTERS.get(main) === upper && STARTERS.get(sub) === lower,
  );
  const name = isOwn ? sub : main;
  return {kind, name, starter: STARTERS.get(name), icon: ICONS.get(name)};
}

/** Empty for their catch-alls, which say nothing about a purchase. */
export const tellingSubcategory = (sub: string): string =>
  sub.startsWith('その他') || sub === '未分類' ? '' : sub;
