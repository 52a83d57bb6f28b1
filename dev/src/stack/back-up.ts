import type {DataSource, EntityMetadata} from 'typeorm';

/** Each table comes after those that it refers to. */
const parentsFirst = (entities: EntityMetadata[]): string[] => [
  ...new Set(
    entities.flatMap(({foreignKeys, tableName}) => [
      ...parentsFirst(foreignKeys.map(key => key.referencedEntityMetadata)),
      tableName,
    ]),
  ),
];

/**
 * Copies every table aside, and returns the function that puts those rows back, as restoring a backup would.
 * The server keeps running, and photo files and queued jobs stay as they are.
 */
export async function backUp(
  database: DataSource,
): Promise<() => Promise<void>> {
  const tables = parentsFirst(database.entityMetadatas);
  const saved = await database.transaction('REPEATABLE READ', async manager => {
    const rowsOf = new Map<string, string>();
    for (const table of tables) {
      const [{rows}] = await manager.query<[{rows: string}]>(
        `SELECT json_agg(saved)::text AS rows FROM ${table} saved`,
      );
      rowsOf.set(table, rows);
    }
    return rowsOf;
  });
  return () =>
    database.transaction(async manager => {
      for (const table of [...tables].reverse()) {
        await manager.query(`DELETE FROM ${table}`);
      }
      for (const [table, rows] of saved) {
        await manager.query(
          `INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1)`,
          [rows],
        );
      }
    });
}
