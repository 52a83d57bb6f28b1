import type {MigrationInterface, QueryRunner} from 'typeorm';

/** An entry gets its medical details, and its lines' categories so that search can filter by them. */
export class MedicalAndFilters1799280000009 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    // Checks left for the commit would stop a later migration from altering the table.
    await runner.query(`
      SET CONSTRAINTS ALL IMMEDIATE;
      ALTER TABLE entries ADD medical jsonb, ADD booked_categories uuid[] NOT NULL DEFAULT '{}';
      ALTER TABLE entries ALTER booked_categories DROP DEFAULT;
      UPDATE entries SET booked_categories = ARRAY(
        SELECT CASE WHEN role = 'item' OR booked_yen[position] <> 0 THEN line.category_id END
        FROM line_items line WHERE entry_id = entries.id ORDER BY position
      ) WHERE booked_yen <> '{}';
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'ALTER TABLE entries DROP medical, DROP booked_categories',
    );
  }
}
