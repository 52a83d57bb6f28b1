import type {MigrationInterface, QueryRunner} from 'typeorm';

// A budget that is there holds from the first month, and so in every period. A rule keeps its dates.
export class PeriodBudgets1799280000007 implements MigrationInterface {
  name = 'PeriodBudgets1799280000007';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE budgets
        ADD month text NOT NULL DEFAULT '1970-01',
        ADD once boolean NOT NULL DEFAULT false,
        ALTER amount_yen DROP NOT NULL;
      ALTER TABLE budgets ALTER month DROP DEFAULT, ALTER once DROP DEFAULT;
      DROP INDEX budgets_one_per_category, budgets_one_overall;
      CREATE UNIQUE INDEX budgets_one_per_category ON budgets (category_id, month, once);
      CREATE UNIQUE INDEX budgets_one_overall ON budgets (book_id, month, once) WHERE category_id IS NULL;

      ALTER TABLE recurring_rules ADD payment text, ADD on_holiday text NOT NULL DEFAULT 'keep';
      ALTER TABLE recurring_rules ALTER on_holiday DROP DEFAULT;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE recurring_rules DROP payment, DROP on_holiday;

      DELETE FROM budgets WHERE once OR amount_yen IS NULL OR EXISTS (
        SELECT FROM budgets later
        WHERE later.book_id = budgets.book_id AND later.category_id IS NOT DISTINCT FROM budgets.category_id
          AND later.month > budgets.month AND NOT later.once
      );
      ALTER TABLE budgets DROP month, DROP once, ALTER amount_yen SET NOT NULL;
      CREATE UNIQUE INDEX budgets_one_per_category ON budgets (category_id);
      CREATE UNIQUE INDEX budgets_one_overall ON budgets (book_id) WHERE category_id IS NULL;
    `);
  }
}
