import type {
  EntityManager,
  InsertQueryBuilder,
  ObjectLiteral,
  ObjectType,
} from 'typeorm';

/**
 * An insert of any number of rows, into every column that their entity declares. They travel as one JSON
 * value: `manager.insert` binds each cell on its own, which is slower and fails past 65,535 of them.
 */
export function bulkInsert<Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: ObjectType<Row>,
  rows: readonly NoInfer<Row>[],
): InsertQueryBuilder<Row> {
  const {columns, tableName} = manager.dataSource.getMetadata(entity);
  const records = rows.map(row => {
    const record: ObjectLiteral = {};
    for (const {databaseName, propertyName} of columns) {
      record[databaseName] = row[propertyName];
    }
    return record;
  });
  return manager
    .createQueryBuilder()
    .insert()
    .into(
      entity,
      columns.map(({propertyName}) => propertyName),
    )
    .valuesFromSelect(select =>
      select
        .select(columns.map(({databaseName}) => `"${databaseName}"`).join())
        .from(
          `(SELECT * FROM jsonb_populate_recordset(null::${tableName}, :${tableName}_json))`,
          'record',
        )
        .setParameters({[`${tableName}_json`]: JSON.stringify(records)}),
    )
    .updateEntity(false);
}

export async function insertRows<Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: ObjectType<Row>,
  rows: readonly NoInfer<Row>[],
): Promise<void> {
  if (rows.length > 0) {
    await bulkInsert(manager, entity, rows).execute();
  }
}

/** Runs two inserts as one statement, which saves a round trip while a lock is held. */
export async function insertBoth<
  First extends ObjectLiteral,
  Second extends ObjectLiteral,
>(
  first: InsertQueryBuilder<First>,
  second: InsertQueryBuilder<Second>,
): Promise<void> {
  await second.addCommonTableExpression(first, 'first').execute();
}
