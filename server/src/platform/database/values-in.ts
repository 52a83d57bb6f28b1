import type {
  EntityManager,
  FindOptionsWhere,
  ObjectLiteral,
  ObjectType,
} from 'typeorm';

/**
 * Those of the values that the column holds, in the rows that `where` picks. Together they must make a key.
 *
 * Each value is looked up on its own. `IN` would be planned from statistics that an import outgrows
 * within seconds, and would then read the whole book for every batch.
 */
export async function valuesIn<Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: ObjectType<Row>,
  where: FindOptionsWhere<Row>,
  column: keyof Row & string,
  values: string[],
): Promise<string[]> {
  if (values.length === 0) {
    return [];
  }
  const type = manager.dataSource
    .getMetadata(entity)
    .findColumnWithPropertyName(column)?.type;
  const lookUp = manager
    .createQueryBuilder(entity, 'stored')
    .select('true')
    .where(where)
    .andWhere(`stored.${column} = wanted.value`);
  const found = await manager
    .createQueryBuilder()
    .select('value')
    .from(
      `(SELECT unnest(CAST(:values AS ${String(type)}[])) AS value)`,
      'wanted',
    )
    .where(`(${lookUp.getQuery()})`)
    .setParameters({...lookUp.getParameters(), values})
    .getRawMany<{value: string}>();
  return found.map(({value}) => value);
}
