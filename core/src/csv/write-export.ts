import Papa from 'papaparse';
import type {Category} from '../api/categories';
import type {EntryContent} from '../api/entries';
import {bookedAmounts} from '../book/booked-amounts';
import {categoryName} from '../book/categories';
import type {Language} from '../book/starter-categories';
import {OWN_WORDS, type OwnColumn, type OwnWords} from './own-words';
import {asText} from './spreadsheet';

type Exported = EntryContent & {id: string};
type Row = Partial<Record<OwnColumn, string | number | null>>;
type Labels = Map<string | null, {name: string; icon: string | null}>;

// Without it, Japanese Excel reads the file as Shift-JIS.
export const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';

function rowsOf(entry: Exported, labels: Labels, words: OwnWords): Row[] {
  const rowFor = (categoryId: string | null, yen: number): Row => ({
    date: entry.date,
    type: words.types[entry.refund ? 'refund' : entry.kind],
    store: asText(entry.storeName),
    category: asText(labels.get(categoryId)?.name),
    [entry.kind]: entry.refund ? 0 - yen : yen,
    memo: asText(entry.memo),
    icon: asText(labels.get(categoryId)?.icon),
    source: words.sources[entry.source],
    id: entry.id,
  });
  if (entry.lines.length === 0) {
    return [rowFor(entry.categoryId, entry.totalYen)];
  }
  const booked = bookedAmounts(entry.lines);
  return entry.lines.map((line, at) =>
    Object.assign(rowFor(line.categoryId, booked[at] ?? 0), {
      item: asText(line.name),
      quantity: line.quantity,
      unitPrice: line.unitPriceYen,
      taxRate: line.taxRate,
      barcode: asText(line.barcode),
      line: at + 1,
      role: words.roles[line.role],
      parent:
        line.parentLineId &&
        entry.lines.findIndex(({id}) => id === line.parentLineId) + 1,
      nameSource: words.nameSources[line.nameSource],
      confidence: line.ocrConfidence,
      entryCategory: asText(labels.get(entry.categoryId)?.name),
    } satisfies Row),
  );
}

export const unparse = (rows: unknown[][]) =>
  rows.length === 0
    ? ''
    : Papa.unparse(rows, {
        newline: NEWLINE,
        // Some spreadsheets also split at these, which would let a formula start mid-cell.
        quotes: (cell: unknown) =>
          typeof cell === 'string' && /[;\t|]/.test(cell),
      }) + NEWLINE;

/** The start of an export. */
export const exportHeader = (language: Language): string =>
  BYTE_ORDER_MARK + unparse([Object.values(OWN_WORDS[language].columns)]);

/** A row for each line, or for the entry itself if it has none. */
export function exportRows(
  entries: readonly Exported[],
  categories: readonly Category[],
  language: Language,
): string {
  const words = OWN_WORDS[language];
  const columns = Object.keys(words.columns) as OwnColumn[];
  const labels: Labels = new Map(
    categories.map(category => [
      category.id,
      {
        name: categoryName(category, language),
        icon: category.starterKey && !category.renamed ? null : category.icon,
      },
    ]),
  );
  return unparse(
    entries
      .flatMap(entry => rowsOf(entry, labels, words))
      .map(row => columns.map(column => row[column])),
  );
}
