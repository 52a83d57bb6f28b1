import type {MigrationInterface, QueryRunner} from 'typeorm';

// References to categories and photos are checked at commit: deleting a member reaches those
// tables before it reaches the rows that name them.
export class Book1799280000002 implements MigrationInterface {
  name = 'Book1799280000002';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE imports (
        id uuid PRIMARY KEY,
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        file_name text NOT NULL,
        entry_count integer NOT NULL,
        row_count integer NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX imports_by_member ON imports (member_id);

      CREATE TABLE imported_rows (
        member_id uuid NOT NULL,
        row_key text COLLATE "C" NOT NULL,
        import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
        PRIMARY KEY (member_id, row_key)
      );
      CREATE INDEX imported_rows_by_import ON imported_rows (import_id);

      CREATE TABLE categories (
        id uuid PRIMARY KEY,
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        kind text NOT NULL,
        name text NOT NULL,
        icon text NOT NULL,
        colour smallint NOT NULL,
        sort_order integer NOT NULL,
        hidden boolean NOT NULL,
        starter_key text,
        renamed boolean NOT NULL,
        import_id uuid REFERENCES imports ON DELETE SET NULL
      );
      CREATE INDEX categories_by_member ON categories (member_id);
      CREATE INDEX categories_by_import ON categories (import_id) WHERE import_id IS NOT NULL;

      CREATE TABLE budgets (
        id uuid PRIMARY KEY,
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        category_id uuid REFERENCES categories ON DELETE CASCADE,
        amount_yen integer NOT NULL
      );
      CREATE INDEX budgets_by_member ON budgets (member_id);
      CREATE UNIQUE INDEX budgets_one_per_category ON budgets (category_id);
      CREATE UNIQUE INDEX budgets_one_overall ON budgets (member_id) WHERE category_id IS NULL;

      CREATE TABLE photos (
        key uuid PRIMARY KEY,
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        image_hash text NOT NULL,
        attached boolean NOT NULL,
        uploaded_at timestamptz NOT NULL
      );
      CREATE INDEX photos_by_member ON photos (member_id);
      CREATE INDEX photos_unattached ON photos (uploaded_at) WHERE NOT attached;

      CREATE TABLE recurring_rules (
        id uuid PRIMARY KEY,
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        kind text NOT NULL,
        amount_yen integer NOT NULL,
        category_id uuid NOT NULL REFERENCES categories DEFERRABLE INITIALLY DEFERRED,
        store_name text,
        memo text NOT NULL,
        day_of_month smallint NOT NULL,
        start_month text NOT NULL,
        end_month text,
        next_date date
      );
      CREATE INDEX recurring_rules_by_member ON recurring_rules (member_id);
      CREATE INDEX recurring_rules_by_category ON recurring_rules (category_id);
      CREATE INDEX recurring_rules_by_next_date ON recurring_rules (next_date);

      CREATE TABLE occurrences (
        recurring_id uuid NOT NULL REFERENCES recurring_rules ON DELETE CASCADE,
        month_key text NOT NULL,
        PRIMARY KEY (recurring_id, month_key)
      );

      CREATE TABLE entries (
        id uuid PRIMARY KEY,
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        version integer NOT NULL,
        date date NOT NULL,
        registered_at timestamptz(3) NOT NULL,
        updated_at timestamptz(3) NOT NULL,
        total_yen integer NOT NULL,
        refund boolean NOT NULL,
        kind text NOT NULL,
        source text NOT NULL,
        folded_text text NOT NULL,
        folded_heading text NOT NULL,
        folded_items text[] NOT NULL,
        booked_yen bigint[] NOT NULL,
        store_name text,
        memo text NOT NULL,
        category_id uuid REFERENCES categories DEFERRABLE INITIALLY DEFERRED,
        receipt_image_key uuid REFERENCES photos DEFERRABLE INITIALLY DEFERRED,
        recurring_id uuid REFERENCES recurring_rules ON DELETE SET NULL,
        import_id uuid REFERENCES imports ON DELETE CASCADE,
        point_outcome json
      );
      CREATE INDEX entries_by_date ON entries (member_id, date, registered_at, id);
      CREATE INDEX entries_by_category ON entries (category_id) WHERE category_id IS NOT NULL;
      CREATE INDEX entries_by_photo ON entries (receipt_image_key) WHERE receipt_image_key IS NOT NULL;
      CREATE INDEX entries_by_rule ON entries (recurring_id) WHERE recurring_id IS NOT NULL;
      CREATE INDEX entries_by_import ON entries (import_id) WHERE import_id IS NOT NULL;

      CREATE TABLE line_items (
        entry_id uuid NOT NULL REFERENCES entries ON DELETE CASCADE,
        position integer NOT NULL,
        id uuid NOT NULL,
        member_id uuid NOT NULL,
        category_id uuid NOT NULL REFERENCES categories DEFERRABLE INITIALLY DEFERRED,
        quantity integer NOT NULL,
        unit_price_yen integer NOT NULL,
        role text NOT NULL,
        name text NOT NULL,
        name_source text NOT NULL,
        barcode text,
        tax_rate double precision,
        ocr_confidence double precision,
        parent_line_id uuid,
        PRIMARY KEY (entry_id, position)
      );
      CREATE INDEX line_items_by_category ON line_items (category_id);
      CREATE INDEX line_items_by_barcode ON line_items (member_id, barcode) WHERE barcode IS NOT NULL;

      CREATE TABLE entry_edits (
        entry_id uuid NOT NULL REFERENCES entries ON DELETE CASCADE,
        operation_id uuid NOT NULL,
        version integer NOT NULL,
        updated_at timestamptz NOT NULL,
        PRIMARY KEY (entry_id, operation_id)
      );

      CREATE TABLE tombstones (
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        entry_id uuid NOT NULL,
        PRIMARY KEY (member_id, entry_id)
      );

      CREATE TABLE corrections (
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        subject text NOT NULL,
        key text NOT NULL,
        name text,
        category_id uuid REFERENCES categories DEFERRABLE INITIALLY DEFERRED,
        turn bigserial,
        PRIMARY KEY (member_id, subject, key)
      );
      CREATE INDEX corrections_by_category ON corrections (category_id);

      CREATE TABLE review_shares (
        id uuid PRIMARY KEY,
        entry_id uuid NOT NULL REFERENCES entries ON DELETE CASCADE,
        line_item_id uuid NOT NULL,
        status text NOT NULL
      );
      CREATE INDEX review_shares_by_entry ON review_shares (entry_id);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE review_shares, corrections, tombstones, entry_edits, line_items, entries,
        occurrences, recurring_rules, photos, budgets, categories, imported_rows, imports
    `);
  }
}
