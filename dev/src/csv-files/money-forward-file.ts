import Papa from 'papaparse';

export interface MoneyForwardRow {
  id: string;
  date: string;
  /** Below zero for spending. */
  yen: number;
  content?: string;
  category?: string;
  subcategory?: string;
  memo?: string;
  excluded?: boolean;
  transfer?: boolean;
}

const cellsOf = (row: MoneyForwardRow) => ({
  計算対象: row.excluded || row.transfer ? 0 : 1,
  日付: row.date.replaceAll('-', '/'),
  内容: row.content ?? 'こだま商店',
  '金額（円）': row.yen,
  保有金融機関: 'やまびこカード',
  大項目: row.category ?? '食費',
  中項目: row.subcategory ?? '未分類',
  メモ: row.memo ?? '',
  振替: row.transfer ? 1 : 0,
  ID: row.id,
});

/** An invented file in Money Forward ME's layout. */
export const moneyForwardFile = (rows: MoneyForwardRow[]): string =>
  `${Papa.unparse(rows.map(cellsOf), {quotes: true})}\r\n`;
