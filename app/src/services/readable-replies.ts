import {changesSchema, type RecordKind} from '@tsumoreshi/core/api/changes';
import {entryPageSchema} from '@tsumoreshi/core/api/entries';
import {z} from 'zod';
import type {UnreadableRecord} from './backend';

const anyList = z.array(z.unknown());
const textIfAny = z.string().optional().catch(undefined);
const outline = z.object({id: textIfAny, date: textIfAny}).catch({});

/** Reads lists record by record, so that one which a newer app wrote costs only itself. */
function createListReader() {
  const unreadable: UnreadableRecord[] = [];
  const read = <Item>(
    kind: RecordKind,
    list: {element: z.ZodType<Item>},
    records: unknown[],
  ) =>
    records.flatMap(record => {
      const result = list.element.safeParse(record);
      if (result.success) {
        return [result.data];
      }
      unreadable.push({kind, ...outline.parse(record)});
      return [];
    });
  return {read, unreadable};
}

export const readableEntryPage = entryPageSchema
  .extend({entries: anyList})
  .transform(page => {
    const {read, unreadable} = createListReader();
    const entries = read('entry', entryPageSchema.shape.entries, page.entries);
    return {...page, entries, unreadable};
  });

export const readableChanges = changesSchema
  .extend({
    categories: anyList,
    budgets: anyList,
    recurring: anyList,
    imports: anyList,
    entries: anyList,
    deleted: anyList,
  })
  .transform(page => {
    const {read, unreadable} = createListReader();
    const {shape} = changesSchema;
    return {
      ...page,
      categories: read('category', shape.categories, page.categories),
      budgets: read('budget', shape.budgets, page.budgets),
      recurring: read('recurring', shape.recurring, page.recurring),
      imports: read('import', shape.imports, page.imports),
      entries: read('entry', shape.entries, page.entries),
      // This app holds no record of a kind that it does not know, so nothing is missed.
      deleted: page.deleted.flatMap(
        deletion => shape.deleted.element.safeParse(deletion).data ?? [],
      ),
      unreadable,
    };
  });
