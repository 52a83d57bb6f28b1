import type {EntityManager, ObjectLiteral, ObjectType} from 'typeorm';

/**
 * Inserts any number of rows, into every column that their entity declares. They travel as one JSON
 * value: `manager.insert` binds each cell on its own, which is slower and fails past 65,535 of them.
 */
export async function insertRows<Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: ObjectType<Row>,
  rows: readonly NoInfer<Row>[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const {columns, tableName} = manager.dataSource.getMetadata(entity);
  const records = rows.map(row => {
    const record: ObjectLiteral = {};
    for (const {databaseName, propertyName} of columns) {
      record[databaseName] = row[propertyName];
    }
    return record;
  });
  await manager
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
          `(SELECT * FROM jsonb_populate_recordset(null::${tableName}, :records))`,
          'record',
        )
        .setParameters({records: JSON.stringify(records)}),
    )
    .updateEntity(false)
    .execute();
}
