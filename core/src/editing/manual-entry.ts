import {z} from 'zod';
import type {EntryContent} from '../api/entries';
import {
  day,
  id,
  memo,
  positiveYen,
  text,
  typedNumber,
  type Kind,
} from '../api/fields';
import type {Line} from '../api/lines';
import type {Language} from '../book/starter-categories';
import type {Day} from '../dates';
import {LIMITS} from '../limits';
import {linesYen, newLine} from './lines';

/** The line that holds what the items don't cover of the amount. */
export const REST_NAMES: Record<Language, string> = {ja: 'その他', en: 'Other'};

export const manualFormSchema = z.object({
  type: z.enum(['expense', 'income', 'refund']),
  amount: typedNumber(positiveYen),
  categoryId: id.nullable(),
  date: day,
  storeName: text(LIMITS.nameLength),
  memo,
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
});

export const typedEntryOf = (entry: EntryContent): TypedEntry => ({
  type: entry.refund ? 'refund' : entry.kind,
  amount: String(entry.totalYen),
  categoryId: entry.categoryId,
  date: entry.date,
  storeName: entry.storeName ?? '',
  memo: entry.memo,
});

/** A saved entry's lines without the one for the rest, which is worked out again at each save. */
export function itemsOf({lines, categoryId}: EntryContent): Line[] {
  const last = lines.at(-1);
  const endsWithRest =
    lines.length > 1 &&
    last?.role === 'item' &&
    last.quantity === 1 &&
    last.categoryId === categoryId &&
    Object.values(REST_NAMES).includes(last.name);
  return endsWithRest ? lines.slice(0, -1) : lines;
}

/** What the items leave uncovered. An entry with no items needs no line for it. */
export const restYen = (amountYen: number, items: readonly Line[]): number =>
  items.length === 0 ? 0 : Math.max(amountYen - linesYen(items), 0);

/** Items that exceed the amount raise it. What they don't cover is one more line, in the entry's category. */
export function manualContent(
  {type, amount, storeName, ...typed}: CheckedEntry & {categoryId: string},
  items: readonly Line[],
  rest: {id: string; language: Language},
): EntryContent {
  const unitPriceYen = restYen(amount, items);
  const restLine = {
    ...newLine(rest.id, typed.categoryId),
    name: REST_NAMES[rest.language],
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
