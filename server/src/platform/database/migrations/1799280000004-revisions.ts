import type {MigrationInterface, QueryRunner} from 'typeorm';

const OWNED = [
  'imports',
  'categories',
  'budgets',
  'photos',
  'recurring_rules',
  'entries',
  'tombstones',
  'corrections',
];
/** They name the book too, but go with their import or entry. */
const DEPENDENT = ['imported_rows', 'line_items'];
const INDEXED = ['imports', 'categories', 'budgets', 'recurring_rules'];

/** Each with the value that the rows already there get. */
const NEW_COLUMNS = [
  ...OWNED.filter(table => table !== 'photos').map(table => [
    table,
    'revision',
    'integer NOT NULL DEFAULT 1',
  ]),
  // An answer that was given before there were revisions loses to every stamped copy.
  ['entry_edits', 'revision', 'integer NOT NULL DEFAULT 0'],
  ['entries', 'registered_revision', 'integer NOT NULL DEFAULT 0'],
  ['entries', 'payment', 'text'],
  ['entries', 'counting', "text NOT NULL DEFAULT 'ordinary'"],
  ['tombstones', 'kind', "text NOT NULL DEFAULT 'entry'"],
  ['tombstones', 'version', 'integer NOT NULL DEFAULT 0'],
  ['recurring_rules', 'made_months', "text[] NOT NULL DEFAULT '{}'"],
  ['corrections', 'barcode', 'text'],
  ['photos', 'upload_id', 'uuid'],
  ['review_shares', 'member_id', 'uuid REFERENCES members ON DELETE CASCADE'],
];

async function changeOwner(runner: QueryRunner, from: string, to: string) {
  for (const table of [...OWNED, ...DEPENDENT]) {
    await runner.query(`ALTER TABLE ${table} RENAME ${from}_id TO ${to}_id`);
  }
  for (const table of OWNED) {
    await runner.query(`
      ALTER TABLE ${table} DROP CONSTRAINT ${table}_${from}_id_fkey,
        ADD FOREIGN KEY (${to}_id) REFERENCES ${to}s ON DELETE CASCADE`);
  }
  for (const table of INDEXED) {
    await runner.query(
      `ALTER INDEX ${table}_by_${from} RENAME TO ${table}_by_${to}`,
    );
  }
}

// A member's own book takes the member's id, so no entry or line is rewritten. All that it holds is its first revision.
export class Revisions1799280000004 implements MigrationInterface {
  name = 'Revisions1799280000004';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE books (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL UNIQUE REFERENCES members ON DELETE CASCADE,
        month_start_day smallint NOT NULL DEFAULT 1 CHECK (month_start_day BETWEEN 1 AND 28),
        revision integer NOT NULL,
        last_revision integer NOT NULL
      );
      INSERT INTO books SELECT id, id, month_start_day, 1, 1 FROM members;
      ALTER TABLE members DROP month_start_day;

      CREATE TABLE book_revisions (
        book_id uuid NOT NULL REFERENCES books ON DELETE CASCADE,
        revision integer NOT NULL,
        token text NOT NULL,
        operation_id uuid,
        PRIMARY KEY (book_id, revision)
      );
      CREATE UNIQUE INDEX book_revisions_by_operation ON book_revisions (book_id, operation_id)
        WHERE operation_id IS NOT NULL;
      INSERT INTO book_revisions SELECT id, 1, right(gen_random_uuid()::text, 12) FROM books;
    `);
    await changeOwner(runner, 'member', 'book');
    for (const [table, column, definition] of NEW_COLUMNS) {
      await runner.query(`
        ALTER TABLE ${table} ADD ${column} ${definition};
        ALTER TABLE ${table} ALTER ${column} DROP DEFAULT`);
    }
    await runner.query(`
      CREATE INDEX entries_by_revision ON entries (book_id, revision, id);
      DROP INDEX photos_by_member;
      CREATE INDEX photos_by_book ON photos (book_id, upload_id);

      ALTER TABLE tombstones RENAME entry_id TO id;
      ALTER TABLE tombstones DROP CONSTRAINT tombstones_pkey, ADD PRIMARY KEY (book_id, id, kind);
      CREATE INDEX tombstones_by_revision ON tombstones (book_id, revision, id);
      -- They did not say whether an entry or a rule was deleted, and kept both from coming back.
      INSERT INTO tombstones (book_id, id, kind, revision, version)
        SELECT book_id, id, 'recurring', revision, version FROM tombstones;

      UPDATE review_shares SET member_id = book_id FROM entries WHERE entries.id = entry_id;
      ALTER TABLE review_shares ALTER member_id SET NOT NULL;
      CREATE INDEX review_shares_by_member ON review_shares (member_id);

      UPDATE recurring_rules SET made_months = ARRAY(
        SELECT month_key FROM occurrences WHERE recurring_id = id ORDER BY month_key
      );
      DROP TABLE occurrences;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE occurrences (
        recurring_id uuid NOT NULL REFERENCES recurring_rules ON DELETE CASCADE,
        month_key text NOT NULL,
        PRIMARY KEY (recurring_id, month_key)
      );
      INSERT INTO occurrences SELECT id, unnest(made_months) FROM recurring_rules;

      DELETE FROM tombstones one USING tombstones other
        WHERE (one.book_id, one.id) = (other.book_id, other.id) AND one.kind > other.kind;
      ALTER TABLE tombstones RENAME id TO entry_id;

      ALTER TABLE members ADD month_start_day smallint NOT NULL DEFAULT 1 CHECK (month_start_day BETWEEN 1 AND 28);
      UPDATE members SET month_start_day = books.month_start_day FROM books WHERE books.id = members.id;
    `);
    for (const [table, column] of NEW_COLUMNS) {
      await runner.query(`ALTER TABLE ${table} DROP ${column}`);
    }
    await changeOwner(runner, 'book', 'member');
    await runner.query(`
      ALTER TABLE tombstones ADD PRIMARY KEY (member_id, entry_id);
      CREATE INDEX photos_by_member ON photos (member_id);
      DROP TABLE book_revisions, books;
    `);
  }
}
