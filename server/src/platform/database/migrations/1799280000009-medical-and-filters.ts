import type {MigrationInterface, QueryRunner} from 'typeorm';

export class MedicalAndFilters1799280000009 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE entries ADD medical jsonb');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE entries DROP medical');
  }
}
