import type {MigrationInterface, QueryRunner} from 'typeorm';

export class DeletedAccounts1799280000013 implements MigrationInterface {
  name = 'DeletedAccounts1799280000013';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      'CREATE TABLE deleted_accounts (digest text PRIMARY KEY)',
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE deleted_accounts');
  }
}
