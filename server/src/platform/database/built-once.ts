import type {EntityManager, ObjectLiteral, QueryBuilder} from 'typeorm';

type Built = Pick<QueryBuilder<ObjectLiteral>, 'getQuery'>;

export type Statement<Values, Result> = (
  manager: EntityManager,
  values: Values,
) => Promise<Result>;

/**
 * For the statements of the busiest routes, since building one takes longer than running it. It is built
 * at its first use, with a `:name` for each value, and its result is raw, as that of `manager.query` is.
 */
export function builtOnce<Values extends ObjectLiteral, Result = unknown>(
  build: (manager: EntityManager) => Built,
): Statement<Values, Result> {
  let sql: string | undefined;
  return (manager, values) => {
    sql ??= build(manager).getQuery();
    return manager.query<Result>(
      ...manager.dataSource.driver.escapeQueryWithParameters(sql, values),
    );
  };
}
