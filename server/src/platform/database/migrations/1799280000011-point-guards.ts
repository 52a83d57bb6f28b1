import type {MigrationInterface, QueryRunner} from 'typeorm';

// The first server to start fills both tables from its settings.
export class PointGuards1799280000011 implements MigrationInterface {
  name = 'PointGuards1799280000011';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE point_months (
        month_key text PRIMARY KEY,
        rules jsonb NOT NULL
      );

      CREATE TABLE secret_checks (
        name text PRIMARY KEY,
        digest text NOT NULL
      );

      CREATE INDEX point_awards_uncredited ON point_awards (member_id) WHERE credited_at IS NULL;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP INDEX point_awards_uncredited;
      DROP TABLE point_months, secret_checks;
    `);
  }
}
