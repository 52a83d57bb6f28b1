import type {MigrationInterface, QueryRunner} from 'typeorm';

export class Households1799280000010 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE books ALTER owner_id DROP NOT NULL;
      ALTER TABLE entries ADD author_id uuid, ADD payer_id uuid;
      ALTER TABLE recurring_rules ADD payer_id uuid;
      -- So far every photo is in its uploader's own book.
      ALTER TABLE photos ADD member_id uuid NOT NULL GENERATED ALWAYS AS (book_id) STORED;
      ALTER TABLE photos ALTER member_id DROP EXPRESSION;

      CREATE TABLE people (
        book_id uuid NOT NULL REFERENCES books ON DELETE CASCADE,
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        name text NOT NULL,
        joined_at timestamptz NOT NULL,
        joined_revision integer NOT NULL,
        code_hash text,
        has_left boolean NOT NULL,
        PRIMARY KEY (book_id, member_id)
      );
      CREATE INDEX people_by_member ON people (member_id);
      CREATE UNIQUE INDEX people_in_one_household ON people (member_id) WHERE NOT has_left;

      CREATE TABLE invitations (
        id uuid PRIMARY KEY,
        book_id uuid NOT NULL REFERENCES books ON DELETE CASCADE,
        inviter_id uuid NOT NULL,
        code_hash text NOT NULL UNIQUE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX invitations_by_book ON invitations (book_id);
    `);
  }

  /** Fails while there is a household, which the earlier schema has no place for. */
  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE books ALTER owner_id SET NOT NULL;
      ALTER TABLE entries DROP author_id, DROP payer_id;
      ALTER TABLE recurring_rules DROP payer_id;
      ALTER TABLE photos DROP member_id;
      DROP TABLE invitations, people;
    `);
  }
}
