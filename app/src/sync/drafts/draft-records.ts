import {z} from 'zod';
import type {PileItem} from '../../models/draft';
import type {Services} from '../../services/services';
import {parseStored} from '../../utils/stored-json';
import {draftPrefix, namesUnder} from '../storage-keys';

const named = z.object({entryId: z.string(), photoName: z.string()});
const itemSchema = z.custom<PileItem>(item => named.safeParse(item).success);

const recordSchema = z.object({
  format: z.literal(2),
  position: z.number(),
  item: itemSchema,
});

// Format 1 held one draft for each account, all in one value.
const FORMAT_1_KEY = 'persist:draft';
const format1Schema = z.object({byMember: z.string()});
const byMemberSchema = z.record(z.string(), itemSchema);

/** One account's drafts in storage. Each has a value of its own, since 50 would not fit into one. */
export function createDraftRecords(
  {crashReporter, storage}: Pick<Services, 'crashReporter' | 'storage'>,
  accountKey: string,
) {
  const prefix = draftPrefix(accountKey);
  const positions = new Map<string, number>();

  function textOf(item: PileItem): string {
    const position =
      positions.get(item.entryId) ?? Math.max(0, ...positions.values()) + 1;
    positions.set(item.entryId, position);
    return JSON.stringify({format: 2, position, item});
  }

  async function upgrade() {
    const old = parseStored(format1Schema, await storage.getItem(FORMAT_1_KEY));
    const {[accountKey]: own, ...others} =
      parseStored(byMemberSchema, old?.byMember ?? null) ?? {};
    if (own) {
      await storage.setMany({
        [prefix + own.entryId]: textOf(own),
        [FORMAT_1_KEY]: JSON.stringify({byMember: JSON.stringify(others)}),
      });
    }
  }

  return {
    /** In the order in which they were photographed. */
    async readAll(): Promise<PileItem[]> {
      // A phone that is too full for it tries again at the next launch.
      await upgrade().catch(() => {});
      const records: z.infer<typeof recordSchema>[] = [];
      // Singly, so that one value that cannot be read leaves the others readable.
      await Promise.allSettled(
        namesUnder(prefix, await storage.getAllKeys()).map(async id => {
          const text = await storage.getItem(prefix + id);
          const record = parseStored(recordSchema, text);
          if (record) {
            positions.set(id, record.position);
            records.push(record);
          } else {
            crashReporter.report(new Error('A stored draft is damaged'));
          }
        }),
      );
      return records
        .sort((a, b) => a.position - b.position)
        .map(({item}) => item);
    },

    write: (item: PileItem) =>
      storage.setItem(prefix + item.entryId, textOf(item)),

    remove: (entryId: string) => storage.removeItem(prefix + entryId),
  };
}
