import type {MigrationInterface, QueryRunner} from 'typeorm';

const DASHES = '-‐‒–—―−─';

/** Search reads any dash as the long vowel mark, so the text that it keeps is folded that way too. */
export class SearchDashes1799280000005 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `UPDATE entries SET
        folded_text = translate(folded_text, $1, $2),
        folded_heading = translate(folded_heading, $1, $2),
        folded_items = translate(folded_items::text, $1, $2)::text[]
      WHERE folded_text ~ ('[' || $1 || ']')`,
      [DASHES, 'ー'.repeat(DASHES.length)],
    );
  }

  /** The schema and the entries' own text are unchanged. An entry is folded again when it is next saved. */
  async down(): Promise<void> {}
}
