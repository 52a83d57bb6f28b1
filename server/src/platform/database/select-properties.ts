import type {
  EntityManager,
  ObjectLiteral,
  ObjectType,
  SelectQueryBuilder,
} from 'typeorm';

/** Selects every column under its property's name, so that a raw row has the entity's shape. No transformer runs. */
export function selectProperties<Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: ObjectType<Row>,
  alias: string,
): SelectQueryBuilder<Row> {
  const query = manager.createQueryBuilder(entity, alias).select([]);
  for (const {propertyName} of manager.dataSource.getMetadata(entity).columns) {
    query.addSelect(`${alias}.${propertyName}`, propertyName);
  }
  return query;
}
