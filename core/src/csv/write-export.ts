import type {Category} from '../api/categories';
import type {EntryContent} from '../api/entries';
import type {Person} from '../api/households';
import {bookedAmounts} from '../book/booked-amounts';
import {categoryName} from '../book/categories';
import {STARTER_CATEGORIES, type Language} from '../book/starter-categories';
import {OWN_WORDS, type OwnColumn, type OwnWords} from './own-words';
import {asText, BYTE_ORDER_MARK, unparse} from './spreadsheet';

type Exported = EntryContent & {id: string};
type Row = Partial<Record<OwnColumn, string | number | null>>;
type Labels = Map<string | null, {name: string; icon: string | null}>;

function medicalCells(
  {medical}: Exported,
  lineId: string | null,
  words: OwnWords,
): Row {
  const details = medical?.find(one => one.lineId === lineId);
  return details
    ? {
        patient: asText(details.person),
        medicalKind: words.medicalKinds[details.kind],
        reimbursed: details.reimbursedYen,
        deduction: words.deductions[details.qualifies ? 'qualifies' : 'no'],
      }
    : {};
}

function rowsOf(
  entry: Exported,
  labels: Labels,
  words: OwnWords,
  people: readonly Person[],
): Row[] {
  const payer = people.find(({id}) => id === entry.payerId);
  const rowFor = (
    categoryId: string | null,
    yen: number,
    lineId: string | null,
  ): Row => ({
    date: entry.date,
    type: words.types[entry.refund ? 'refund' : entry.kind],
    store: asText(entry.storeName),
    category: asText(labels.get(categoryId)?.name),
    [entry.kind]: entry.refund ? 0 - yen : yen,
    memo: asText(entry.memo),
    icon: asText(labels.get(categoryId)?.icon),
    source: words.sources[entry.source],
    payment: entry.payment && words.payments[entry.payment],
    payer: asText(payer?.name),
    counting: words.countings[entry.counting],
    ...medicalCells(entry, lineId, words),
    id: entry.id,
  });
  if (entry.lines.length === 0) {
    return [rowFor(entry.categoryId, entry.totalYen, null)];
  }
  const booked = bookedAmounts(entry.lines);
  return entry.lines.map((line, at) =>
    Object.assign(rowFor(line.categoryId, booked[at] ?? 0, line.id), {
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

function written(rows: Row[], words: OwnWords): string {
  const columns = Object.keys(words.columns) as OwnColumn[];
  return unparse(rows.map(row => columns.map(column => row[column])));
}

/** The start of an export. */
export const exportHeader = (language: Language): string =>
  BYTE_ORDER_MARK + unparse([Object.values(OWN_WORDS[language].columns)]);

/** A row for each line, or for the entry itself if it has none. */
export function exportRows(
  entries: readonly Exported[],
  categories: readonly Category[],
  language: Language,
  people: readonly Person[] = [],
): string {
  const words = OWN_WORDS[language];
  const labels: Labels = new Map(
    categories.map(category => [
      category.id,
      {
        name: categoryName(category, language),
        icon: category.starterKey && !category.renamed ? null : category.icon,
      },
    ]),
  );
  return written(
    entries.flatMap(entry => rowsOf(entry, labels, words, people)),
    words,
  );
}

/** The end of an export: a row for each category, with neither a date nor an amount. */
export function exportCategories(
  categories: readonly Category[],
  language: Language,
): string {
  const words = OWN_WORDS[language];
  const rows = categories.map((category): Row => ({
    type: words.categoryTypes[category.kind],
    category: asText(categoryName(category, language)),
    line: category.sortOrder + 1,
    icon: asText(category.icon),
    starter:
      category.starterKey && STARTER_CATEGORIES[category.starterKey][language],
    visibility: words.visibilities[category.hidden ? 'hidden' : 'shown'],
  }));
  return written(rows, words);
}
