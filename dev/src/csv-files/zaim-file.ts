import Papa from 'papaparse';

export interface ZaimRow {
  date: string;
  yen: number | string;
  method?: 'payment' | 'income' | 'transfer' | 'balance';
  category?: string;
  subcategory?: string;
  account?: string;
  item?: string;
  memo?: string;
  shop?: string;
  currency?: string;
  original?: number;
  counting?: '常に集計に含める' | '年の集計にのみ含める' | '集計に含めない';
}

function cellsOf({method = 'payment', account = 'お財布', ...row}: ZaimRow) {
  const yenIf = (own: ZaimRow['method']) => (method === own ? row.yen : 0);
  return {
    日付: row.date,
    方法: method,
    カテゴリ: row.category ?? '食費',
    カテゴリの内訳: row.subcategory ?? '-',
    支払元: method === 'income' ? '-' : account,
    入金先: method === 'income' ? account : '-',
    品目: row.item ?? '',
    メモ: row.memo ?? '',
    お店: row.shop ?? '',
    通貨: row.currency ?? 'JPY',
    収入: yenIf('income'),
    支出: yenIf('payment'),
    振替: yenIf('transfer'),
    残高調整: yenIf('balance'),
    通貨変換前の金額: row.original ?? row.yen,
    集計の設定: row.counting ?? '常に集計に含める',
  };
}

/** An invented file in Zaim's layout. */
export const zaimFile = (rows: ZaimRow[]): string =>
  `${Papa.unparse(rows.map(cellsOf), {newline: '\n'})}\n`;
