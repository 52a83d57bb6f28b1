import type {MigrationInterface, QueryRunner} from 'typeorm';

// These rows outlive the account, so that its card cannot earn the same day or tier again.
export class Points1799280000003 implements MigrationInterface {
  name = 'Points1799280000003';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE receipt_fingerprints (
        digest bytea PRIMARY KEY
      );

      CREATE TABLE counted_days (
        card_hash text NOT NULL,
        day date NOT NULL,
        member_id uuid REFERENCES members ON DELETE SET NULL,
        PRIMARY KEY (card_hash, day)
      );
      CREATE UNIQUE INDEX counted_days_once_per_member ON counted_days (member_id, day);

      CREATE TABLE point_awards (
        id uuid PRIMARY KEY,
        member_id uuid REFERENCES members ON DELETE SET NULL,
        card_hash text NOT NULL,
        card_reference text NOT NULL,
        type text NOT NULL,
        points integer NOT NULL,
        award_date date NOT NULL,
        month_key text NOT NULL,
        tier_days integer,
        entry_id uuid,
        credited_at timestamptz
      );
      CREATE UNIQUE INDEX point_awards_tier_once_per_member ON point_awards (member_id, month_key, tier_days);
      CREATE UNIQUE INDEX point_awards_tier_once_per_card ON point_awards (card_hash, month_key, tier_days)
        WHERE tier_days IS NOT NULL;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE point_awards, counted_days, receipt_fingerprints',
    );
  }
}
