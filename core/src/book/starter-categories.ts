import type {Kind} from '../api/fields';

export type Language = 'ja' | 'en';

type Starter = {kinds: readonly Kind[]; icon: string} & Record<
  Language,
  string
>;

const EXPENSE = ['expense'] as const;
const INCOME = ['income'] as const;

/** The categories that every book starts with, in their first order. */
export const STARTER_CATEGORIES = {
  food: {kinds: EXPENSE, icon: 'basket', ja: '食費', en: 'Food'},
  dining: {kinds: EXPENSE, icon: 'restaurant', ja: '外食', en: 'Eating out'},
  household: {kinds: EXPENSE, icon: 'cart', ja: '日用品', en: 'Household'},
  transport: {kinds: EXPENSE, icon: 'train', ja: '交通費', en: 'Transport'},
  health: {kinds: EXPENSE, icon: 'medkit', ja: '健康・医療', en: 'Health'},
  clothing: {
    kinds: EXPENSE,
    icon: 'shirt',
    ja: '衣服・美容',
    en: 'Clothes & beauty',
  },
  leisure: {
    kinds: EXPENSE,
    icon: 'game-controller',
    ja: '趣味・娯楽',
    en: 'Leisure',
  },
  social: {kinds: EXPENSE, icon: 'gift', ja: '交際費', en: 'Gifts & social'},
  education: {
    kinds: EXPENSE,
    icon: 'school',
    ja: '教養・教育',
    en: 'Education',
  },
  housing: {kinds: EXPENSE, icon: 'home', ja: '住まい', en: 'Housing'},
  utilities: {
    kinds: EXPENSE,
    icon: 'flash',
    ja: '水道・光熱費',
    en: 'Utilities',
  },
  phone: {
    kinds: EXPENSE,
    icon: 'phone-portrait',
    ja: '通信費',
    en: 'Phone & internet',
  },
  insurance: {
    kinds: EXPENSE,
    icon: 'shield-checkmark',
    ja: '保険',
    en: 'Insurance',
  },
  children: {kinds: EXPENSE, icon: 'happy', ja: '子ども', en: 'Children'},
  taxes: {
    kinds: EXPENSE,
    icon: 'document-text',
    ja: '税・社会保険',
    en: 'Tax & pension',
  },
  salary: {kinds: INCOME, icon: 'briefcase', ja: '給与', en: 'Salary'},
  bonus: {kinds: INCOME, icon: 'sparkles', ja: '賞与', en: 'Bonus'},
  otherIncome: {
    kinds: INCOME,
    icon: 'wallet',
    ja: '臨時収入',
    en: 'Other income',
  },
  uncategorised: {
    kinds: ['expense', 'income'],
    icon: 'help-circle',
    ja: '未分類',
    en: 'Uncategorised',
  },
} as const satisfies Record<string, Starter>;

export type StarterKey = keyof typeof STARTER_CATEGORIES;

export const STARTER_KEYS = Object.keys(STARTER_CATEGORIES) as StarterKey[];

/** Goods for children stand among household goods, in a shop and in a book that has no category for them. */
export const broaderStarter = (key: StarterKey): StarterKey =>
  key === 'children' ? 'household' : key;
