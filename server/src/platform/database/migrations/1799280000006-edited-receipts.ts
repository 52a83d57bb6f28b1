import {fingerprintOf} from '@tsumoreshi/core/points/earning';
import type {MigrationInterface, QueryRunner} from 'typeorm';

// An older receipt can no longer be registered at all.
const EDITED_RECEIPTS = `
  SELECT store_name AS "storeName", to_char(date, 'YYYY-MM-DD') AS date, total_yen AS "totalYen",
    image_hash AS "imageHash"
  FROM entries
  JOIN members ON members.id = entries.book_id
  WHERE version > 1 AND source = 'receipt' AND NOT refund AND card_hash IS NOT NULL
    AND date >= (SELECT max(registered_at)::date - 91 FROM entries)`;

// A receipt is a duplicate also as it was edited, so an entry keeps its photo's hash. This also records the
// edits that were made before that rule.
export class EditedReceipts1799280000006 implements MigrationInterface {
  name = 'EditedReceipts1799280000006';

  async up(runner: QueryRunner): Promise<void> {
    // The update's deferred checks are run now, or no later migration could alter the table.
    await runner.query(`
      ALTER TABLE entries ADD image_hash text;
      UPDATE entries SET image_hash = photos.image_hash FROM photos WHERE key = receipt_image_key;
      SET CONSTRAINTS ALL IMMEDIATE;
      SET CONSTRAINTS ALL DEFERRED`);
    const receipts: Parameters<typeof fingerprintOf>[0][] =
      await runner.query(EDITED_RECEIPTS);
    await runner.query(
      `INSERT INTO receipt_fingerprints
      SELECT sha256(convert_to(unnest($1::text[]), 'UTF8')) ON CONFLICT DO NOTHING`,
      [receipts.map(fingerprintOf)],
    );
  }

  // Fingerprints stay for good.
  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE entries DROP image_hash');
  }
}
