import type {
  EntityManager,
  InsertQueryBuilder,
  ObjectLiteral,
  ObjectType,
} from 'typeorm';
import {builtOnce, type Statement} from './built-once';

/** Fills every column that the entity declares, from the parameter that `rowsAsJson` gives. */
function insertFromJson<Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: ObjectType<Row>,
): InsertQueryBuilder<Row> {
  const {columns, tableName} = manager.dataSource.getMetadata(entity);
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
        ),
    )
    .updateEntity(false);
}

function rowsAsJson<Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: ObjectType<Row>,
  rows: readonly Row[],
): ObjectLiteral {
  const {columns, tableName} = manager.dataSource.getMetadata(entity);
  const records = rows.map(row => {
    const record: ObjectLiteral = {};
    for (const {databaseName, propertyName} of columns) {
      record[databaseName] = row[propertyName];
    }
    return record;
  });
  return {[`${tableName}_json`]: JSON.stringify(records)};
}

/**
 * An insert of any number of rows, into every column that their entity declares. They travel as one JSON
 * value: `manager.insert` binds each cell on its own, which is slower and fails past 65,535 of them.
 */
export const bulkInsert = <Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: ObjectType<Row>,
  rows: readonly NoInfer<Row>[],
): InsertQueryBuilder<Row> =>
  insertFromJson(manager, entity).setParameters(
    rowsAsJson(manager, entity, rows),
  );

const inserts = new Map<unknown, Statement<ObjectLiteral, unknown>>();

export async function insertRows<Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: ObjectType<Row>,
  rows: readonly NoInfer<Row>[],
): Promise<void> {
  if (rows.length > 0) {
    const insert =
      inserts.get(entity) ?? builtOnce(first => insertFromJson(first, entity));
    inserts.set(entity, insert);
    await insert(manager, rowsAsJson(manager, entity, rows));
  }
}

/** Makes a function that inserts rows of two entities in one statement, which saves a round trip while a lock is held. */
export function jointInsert<
  First extends ObjectLiteral,
  Second extends ObjectLiteral,
>(first: ObjectType<First>, second: ObjectType<Second>) {
  const insert = builtOnce(manager =>
    insertFromJson(manager, second).addCommonTableExpression(
      insertFromJson(manager, first),
      'first',
    ),
  );
  return (
    manager: EntityManager,
    firstRows: readonly First[],
    secondRows: readonly Second[],
  ): Promise<unknown> =>
    insert(manager, {
      ...rowsAsJson(manager, first, firstRows),
      ...rowsAsJson(manager, second, secondRows),
    });
}
