// The export's headings and words. Members keep these files, so every format must stay readable.
// Formats are told apart by the number in the last heading.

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
    payment: '支払い方法',
    payer: '支払った人',
    counting: '集計',
    patient: '医療を受けた人',
    medicalKind: '医療費の区分',
    reimbursed: '補填される金額',
    deduction: '医療費控除',
    starter: '元のカテゴリ',
    visibility: 'カテゴリの表示',
    id: 'つもレシID（形式2）',
  },
  types: {expense: '支出', income: '収入', refund: '返金'},
  roles: {item: '商品', discount: '値引', tax: '外税', adjustment: '調整'},
  nameSources: {manual: '手入力', ocr: '読取', barcode: 'バーコード'},
  sources: {manual: '手入力', receipt: 'レシート'},
  payments: {
    cash: '現金',
    card: 'カード',
    qr: 'QR決済',
    emoney: '電子マネー',
    bank: '銀行',
  },
  countings: {ordinary: '通常', special: '特別費', excluded: '集計しない'},
  medicalKinds: {
    treatment: '診療・治療',
    medicine: '医薬品購入',
    care: '介護保険サービス',
    other: 'その他の医療費',
  },
  deductions: {qualifies: '対象', no: '対象外'},
  categoryTypes: {expense: '支出カテゴリ', income: '収入カテゴリ'},
  visibilities: {shown: '表示', hidden: '非表示'},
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
    payment: 'Paid by',
    payer: 'Payer',
    counting: 'Counts as',
    patient: 'Patient',
    medicalKind: 'Medical kind',
    reimbursed: 'Reimbursed',
    deduction: 'Medical deduction',
    starter: 'Starter category',
    visibility: 'Category visibility',
    id: 'Tsumoreshi ID (format 2)',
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
  payments: {
    cash: 'Cash',
    card: 'Card',
    qr: 'QR code',
    emoney: 'E-money',
    bank: 'Bank',
  },
  countings: {
    ordinary: 'Ordinary',
    special: 'Special',
    excluded: 'Not counted',
  },
  medicalKinds: {
    treatment: 'Treatment',
    medicine: 'Medicine',
    care: 'Nursing care',
    other: 'Other',
  },
  deductions: {qualifies: 'Qualifies', no: 'Does not qualify'},
  categoryTypes: {expense: 'Expense category', income: 'Income category'},
  visibilities: {shown: 'Shown', hidden: 'Hidden'},
};

export const OWN_WORDS = {ja, en};

export type OwnWords = typeof ja;
export type OwnColumn = keyof OwnWords['columns'];

const SINCE_FORMAT_2: string[] = [
  'payment',
  'payer',
  'counting',
  'patient',
  'medicalKind',
  'reimbursed',
  'deduction',
  'starter',
  'visibility',
] satisfies OwnColumn[];

export const format1Columns = ({
  columns,
}: OwnWords): Partial<OwnWords['columns']> => ({
  ...Object.fromEntries(
    Object.entries(columns).filter(([key]) => !SINCE_FORMAT_2.includes(key)),
  ),
  id: columns.id.replace('2', '1'),
});
