import {id} from '@tsumoreshi/core/api/fields';
import {OWN_ROW_PREFIX, type ImportedEntry} from '@tsumoreshi/core/api/imports';
import type {EntityManager} from 'typeorm';

// These look up each value on its own. As joins they would be planned from statistics that an import
// outgrows within seconds, and read the member's whole book for every batch.
const KNOWN_ROW_KEYS = `
  SELECT wanted FROM unnest($2::text[]) wanted
  WHERE (SELECT true FROM imported_rows WHERE member_id = $1 AND row_key = wanted)`;
const LIVE_ENTRY_IDS = `
  SELECT wanted FROM unnest($2::uuid[]) wanted
  WHERE (SELECT member_id FROM entries WHERE id = wanted) = $1`;
const USED_ENTRY_IDS = `${LIVE_ENTRY_IDS}
  OR (SELECT true FROM tombstones WHERE member_id = $1 AND entry_id = wanted)`;

async function among(
  manager: EntityManager,
  sql: string,
  memberId: string,
  values: string[],
): Promise<string[]> {
  const found = await manager.query<{wanted: string}[]>(sql, [
    memberId,
    values,
  ]);
  return found.map(({wanted}) => wanted);
}

const exportedEntryId = (rowKey: string) =>
  rowKey.startsWith(OWN_ROW_PREFIX)
    ? id.safeParse(rowKey.slice(OWN_ROW_PREFIX.length)).data
    : undefined;

/** The rows that an import has brought in, or that were exported from an entry which the book still has. */
export async function knownRows(
  manager: EntityManager,
  memberId: string,
  rowKeys: string[],
): Promise<string[]> {
  const imported = await among(manager, KNOWN_ROW_KEYS, memberId, rowKeys);
  const exported = await among(
    manager,
    LIVE_ENTRY_IDS,
    memberId,
    rowKeys.flatMap(key => exportedEntryId(key) ?? []),
  );
  const known = new Set([
    ...imported,
    ...exported.map(entryId => OWN_ROW_PREFIX + entryId),
  ]);
  return rowKeys.filter(key => known.has(key));
}

/** The entries whose id and rows are in neither the book nor an earlier entry of the batch. */
export async function newEntries(
  manager: EntityManager,
  memberId: string,
  batch: ImportedEntry[],
): Promise<ImportedEntry[]> {
  const rows = new Set(
    await knownRows(
      manager,
      memberId,
      batch.flatMap(entry => entry.rowKeys),
    ),
  );
  const ids = new Set(
    await among(
      manager,
      USED_ENTRY_IDS,
      memberId,
      batch.map(entry => entry.id),
    ),
  );
  return batch.filter(entry => {
    const isNew =
      !ids.has(entry.id) && !entry.rowKeys.some(key => rows.has(key));
    if (isNew) {
      ids.add(entry.id);
      entry.rowKeys.forEach(key => rows.add(key));
    }
    return isNew;
  });
}
