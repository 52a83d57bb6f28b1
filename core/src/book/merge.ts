import {dequal} from 'dequal/lite';
import {entryContentSchema, type EntryContent} from '../api/entries';

/** Two edits of one record, and the copy that both began from. */
interface Versions<Value> {
  base: Partial<Value>;
  mine: Value;
  theirs: Value;
}

interface Merge<Value> {
  /** Has my value wherever there is a conflict. */
  merged: Value;
  /** Both changed one field, and not in the same way. */
  conflict: boolean;
}

/** Each side keeps what it changed. The fields of `together` count as one. */
export function mergeFields<Value extends object>(
  {base, mine, theirs}: Versions<Value>,
  together: (keyof Value)[] = [],
): Merge<Value> {
  const merged = {...theirs};
  let conflict = false;
  for (const field of Object.keys(mine) as (keyof Value)[]) {
    const group = together.includes(field) ? together : [field];
    const differ = (a: Partial<Value>, b: Partial<Value>) =>
      group.some(one => !dequal(a[one], b[one]));
    if (differ(mine, base)) {
      merged[field] = mine[field];
      conflict ||= differ(theirs, base) && differ(theirs, mine);
    }
  }
  return {merged, conflict};
}

/** Edits that are each valid but not together, such as income and a refund, are a conflict too. */
export function mergeEntry(
  versions: Versions<EntryContent>,
): Merge<EntryContent> {
  const merge = mergeFields(versions, ['totalYen', 'lines']);
  return entryContentSchema.safeParse(merge.merged).success
    ? merge
    : {merged: versions.mine, conflict: true};
}

/** The fields of `value` that `other` does not have in the same way. */
export const differingFields = <Value extends object>(
  value: Value,
  other: Partial<Value> | null | undefined,
): Partial<Value> =>
  Object.fromEntries(
    Object.entries(value).filter(
      ([field, own]) => !dequal(own, other?.[field as keyof Value]),
    ),
  ) as Partial<Value>;

/** Those fields of a record that a schema names, without checking them. */
export const fieldsOf = <Value extends object>(
  schema: {shape: Record<keyof Value, unknown>},
  record: NoInfer<Value>,
): Value =>
  Object.fromEntries(
    Object.entries(record).filter(([field]) => field in schema.shape),
  ) as Value;

export const contentOf = (entry: EntryContent): EntryContent =>
  fieldsOf<EntryContent>(entryContentSchema, entry);
