import type {MigrationInterface, QueryRunner} from 'typeorm';

export class LastWithdrawal1799280000014 implements MigrationInterface {
  name = 'LastWithdrawal1799280000014';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE members ADD last_withdrawal uuid');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE members DROP last_withdrawal');
  }
}
