import type {EntryContent} from '../api/entries';
import type {ImportedEntry} from '../api/imports';
import type {Line} from '../api/lines';
import type {FileCategory} from './layout';

export interface DraftLine extends Omit<
  Line,
  'id' | 'categoryId' | 'parentLineId'
> {
  category: FileCategory;
  /** The position of the item that a discount belongs to. */
  parent: number | null;
}

/** An entry before its categories are mapped to the book's and it is given ids. */
export interface Draft extends Omit<EntryContent, 'categoryId' | 'lines'> {
  category: FileCategory | null;
  lines: DraftLine[];
  rowKeys: string[];
}

const hex = (number: number, digits: number) =>
  number.toString(16).padStart(digits, '0');

/**
 * Ids count up from the import's own random id. So a batch that is sent again has the same ids, a day's
 * entries keep the file's order, and a phone is spared a native call for each.
 */
export function toEntry(
  {category, lines, ...content}: Draft,
  importId: string,
  position: number,
  categoryIdOf: (category: FileCategory) => string,
): ImportedEntry {
  const stem = importId.slice(0, -8) + hex(position, 5);
  const lineId = (at: number) => stem + hex(at + 1, 3);
  return {
    ...content,
    id: stem + hex(0, 3),
    categoryId: category && categoryIdOf(category),
    lines: lines.map((line, at) => ({
      id: lineId(at),
      role: line.role,
      name: line.name,
      barcode: line.barcode,
      quantity: line.quantity,
      unitPriceYen: line.unitPriceYen,
      categoryId: categoryIdOf(line.category),
      taxRate: line.taxRate,
      parentLineId: line.parent === null ? null : lineId(line.parent),
      ocrConfidence: line.ocrConfidence,
      nameSource: line.nameSource,
    })),
  };
}
