// The export's headings and words. Members keep these files, so format 1 must always stay readable.
// A new format gets its own words, and is told apart by the number in the last heading.

const ja = {
  columns: {
    date: '日付',
    type: '種類',
    store: 'お店',
    category: 'カテゴリ',
    item: '品名',
    expense: '支出',
    income: '収入',
    memo: 'メモ',
    quantity: '数量',
    unitPrice: '単価',
    taxRate: '税率',
    barcode: 'バーコード',
    line: '明細番号',
    role: '明細の種類',
    parent: '値引の対象',
    nameSource: '品名の入力',
    confidence: '読み取り精度',
    icon: 'アイコン',
    entryCategory: '記録のカテゴリ',
    source: '記録の入力',
    id: 'つもレシID（形式1）',
  },
  types: {expense: '支出', income: '収入', refund: '返金'},
  roles: {item: '商品', discount: '値引', tax: '外税', adjustment: '調整'},
  nameSources: {manual: '手入力', ocr: '読取', barcode: 'バーコード'},
  sources: {manual: '手入力', receipt: 'レシート'},
};

const en: typeof ja = {
  columns: {
    date: 'Date',
    type: 'Type',
    store: 'Store',
    category: 'Category',
    item: 'Item',
    expense: 'Spending',
    income: 'Income',
    memo: 'Memo',
    quantity: 'Quantity',
    unitPrice: 'Unit price',
    taxRate: 'Tax rate',
    barcode: 'Barcode',
    line: 'Line',
    role: 'Line type',
    parent: 'Discount on line',
    nameSource: 'Item source',
    confidence: 'Confidence',
    icon: 'Icon',
    entryCategory: 'Entry category',
    source: 'Entry source',
    id: 'Tsumoreshi ID (format 1)',
  },
  types: {expense: 'Expense', income: 'Income', refund: 'Refund'},
  roles: {
    item: 'Item',
    discount: 'Discount',
    tax: 'Added tax',
    adjustment: 'Adjustment',
  },
  nameSources: {manual: 'Typed', ocr: 'Read', barcode: 'Barcode'},
  sources: {manual: 'Manual', receipt: 'Receipt'},
};

export const OWN_WORDS = {ja, en};

export type OwnWords = typeof ja;
export type OwnColumn = keyof OwnWords['columns'];
