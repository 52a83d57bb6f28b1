import type {MigrationInterface, QueryRunner} from 'typeorm';

export class DirectoryMark1799280000012 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('CREATE TABLE directory_mark (name text PRIMARY KEY)');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE directory_mark');
  }
}
