import type {ImportedEntry} from '../api/imports';
import type {Line} from '../api/lines';
import type {MedicalDetails} from '../api/medical';
import type {FileCategory} from './layout';

export interface FileLine extends Omit<
  Line,
  'id' | 'categoryId' | 'parentLineId'
> {
  category: FileCategory;
  /** The position of the item that a discount belongs to. */
  parent: number | null;
}

/** An entry before its categories are mapped to the book's and it is given ids. */
export interface FileEntry extends Omit<
  ImportedEntry,
  'id' | 'categoryId' | 'lines' | 'medical'
> {
  category: FileCategory | null;
  lines: FileLine[];
  /** Each with the position of its line, or null for the entry itself. */
  medical?: (MedicalDetails & {line: number | null})[];
}

const hex = (number: number, digits: number) =>
  number.toString(16).padStart(digits, '0');

/**
 * Ids count up from one random id. So a batch that is sent again has the same ids, a day's
 * entries keep the file's order, and a phone is spared a native call for each.
 */
export function toEntry(
  {category, lines, medical, ...content}: FileEntry,
  idSeed: string,
  position: number,
  categoryIdOf: (category: FileCategory) => string,
): ImportedEntry {
  const stem = idSeed.slice(0, -8) + hex(position, 5);
  const lineId = (at: number) => stem + hex(at + 1, 3);
  const linkTo = (at: number | null) => (at === null ? null : lineId(at));
  return {
    ...content,
    ...(medical && {
      medical: medical.map(({line, ...details}) => ({
        ...details,
        lineId: linkTo(line),
      })),
    }),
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
      parentLineId: linkTo(line.parent),
      ocrConfidence: line.ocrConfidence,
      nameSource: line.nameSource,
    })),
  };
}
