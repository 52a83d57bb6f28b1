import type {MigrationInterface, QueryRunner} from 'typeorm';

/** An imported row names the entry that it became or was paired with. Rows from before name none. */
export class ImportPairs1799280000008 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE entries ADD statement text;
      ALTER TABLE imports ADD file_key text;
      ALTER TABLE imported_rows ADD entry_id uuid, ADD twin_source text, ADD twin_date date;
      CREATE INDEX imported_rows_by_twin ON imported_rows (book_id, entry_id) WHERE twin_source IS NOT NULL;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE imported_rows DROP entry_id, DROP twin_source, DROP twin_date;
      ALTER TABLE imports DROP file_key;
      ALTER TABLE entries DROP statement;
    `);
  }
}
