import {DefaultNamingStrategy, type Table} from 'typeorm';

/** Names things as PostgreSQL itself would, so that migrations and queries can be plain SQL. */
export class PostgresNaming extends DefaultNamingStrategy {
  override columnName(property: string, given?: string): string {
    return (
      given ??
      property.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`)
    );
  }

  override primaryKeyName(table: Table | string): string {
    return this.nameOf(table, [], 'pkey');
  }

  override uniqueConstraintName(
    table: Table | string,
    columns: string[],
  ): string {
    return this.nameOf(table, columns, 'key');
  }

  override foreignKeyName(table: Table | string, columns: string[]): string {
    return this.nameOf(table, columns, 'fkey');
  }

  override indexName(table: Table | string, columns: string[]): string {
    return this.nameOf(table, columns, 'idx');
  }

  private nameOf(table: Table | string, columns: string[], suffix: string) {
    return [this.getTableName(table), ...columns, suffix].join('_');
  }
}
