import {z} from 'zod';
import type {EntryContent} from '../api/entries';
import {
  counting,
  day,
  id,
  memo,
  payment,
  positiveYen,
  text,
  typedNumber,
  type Kind,
} from '../api/fields';
import type {Line} from '../api/lines';
import {mainCategoryId} from '../book/main-category';
import type {Language} from '../book/starter-categories';
import type {Day} from '../dates';
import {LIMITS} from '../limits';
import {typedYen} from './amount-keys';
import {linesYen, newLine} from './lines';

/** The line that holds what the items don't cover of the amount. */
export const REST_NAMES: Record<Language, string> = {ja: 'その他', en: 'Other'};

export const manualFormSchema = z.object({
  type: z.enum(['expense', 'income', 'refund']),
  amount: z
    .string()
    .overwrite(typed => String(typedYen(typed) ?? typed))
    .pipe(typedNumber(positiveYen)),
  categoryId: id.nullable(),
  date: day,
  storeName: text(LIMITS.nameLength),
  memo,
  payment: payment.nullable(),
  counting,
});

export type TypedEntry = z.input<typeof manualFormSchema>;
export type CheckedEntry = z.output<typeof manualFormSchema>;

export const kindOfType = (type: TypedEntry['type']): Kind =>
  type === 'income' ? 'income' : 'expense';

export const blankEntry = (date: Day): TypedEntry => ({
  type: 'expense',
  amount: '',
  categoryId: null,
  date,
  storeName: '',
  memo: '',
  payment: null,
  counting: 'ordinary',
});

export const typedEntryOf = (entry: EntryContent): TypedEntry => ({
  type: entry.refund ? 'refund' : entry.kind,
  amount: String(entry.totalYen),
  categoryId: entry.categoryId,
  date: entry.date,
  storeName: entry.storeName ?? '',
  memo: entry.memo,
  payment: entry.payment,
  counting: entry.counting,
});

/** A saved entry's lines without the one for the rest, which is worked out again at each save. */
export const itemsOf = (entry: {id: string; lines: readonly Line[]}): Line[] =>
  entry.lines.filter(line => line.id !== entry.id);

/** The start of a new entry like this one, on another day. Its lines are its own, and none was read from a photo. */
export function copyOf(
  entry: EntryContent & {id: string},
  date: Day,
  newId: () => string,
): {typed: TypedEntry; items: Line[]} {
  const ids = new Map<string, string>();
  const renewed = (old: string) => {
    const own = ids.get(old) ?? newId();
    ids.set(old, own);
    return own;
  };
  const categoryId = entry.categoryId ?? mainCategoryId(entry);
  return {
    typed: typedEntryOf({...entry, date, categoryId}),
    items: itemsOf(entry).map(line => ({
      ...line,
      id: renewed(line.id),
      parentLineId: line.parentLineId && renewed(line.parentLineId),
      ocrConfidence: null,
      nameSource: line.nameSource === 'ocr' ? 'manual' : line.nameSource,
    })),
  };
}

/** What the items leave uncovered. An entry with no items needs no line for it. */
export const restYen = (amountYen: number, items: readonly Line[]): number =>
  items.length === 0 ? 0 : Math.max(amountYen - linesYen(items), 0);

/**
 * Items that exceed the amount raise it. What they don't cover is one more line, in the entry's category.
 * That line has the entry's own id, which tells it from one that the member gave the same name.
 */
export function manualContent(
  {type, amount, storeName, ...typed}: CheckedEntry & {categoryId: string},
  items: readonly Line[],
  {entryId, language}: {entryId: string; language: Language},
): EntryContent {
  const unitPriceYen = restYen(amount, items);
  const restLine = {
    ...newLine(entryId, typed.categoryId),
    name: REST_NAMES[language],
    unitPriceYen,
  };
  return {
    ...typed,
    kind: kindOfType(type),
    refund: type === 'refund',
    source: 'manual',
    storeName: storeName || null,
    totalYen: Math.max(amount, linesYen(items)),
    lines: unitPriceYen > 0 ? [...items, restLine] : [...items],
  };
}
