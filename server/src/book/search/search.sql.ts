import {FIELD_BREAK} from '@tsumoreshi/core/search/search-entries';

const STORE = `split_part(folded_heading, '${FIELD_BREAK}', 1)`;

/**
 * The rule of core's `matchEntry`, over a whole book. Its queries scan that book's own entries, since
 * no text index helps with two-character Japanese words.
 */
export function matchRule(
  bookId: string,
  foldedWords: string[],
  exclude: string[],
) {
  const patterns = foldedWords.map((word, at) => [
    `word${at}`,
    `%${word.replace(/[\\%_]/g, '\\$&')}%`,
  ]);
  const everyWordIn = (...columns: string[]) =>
    patterns
      .map(([name]) => columns.map(column => `${column} LIKE :${name}`))
      .map(tests => `(${tests.join(' OR ')})`)
      .join(' AND ');
  const nameAddsWord = patterns
    .map(([word]) => `name LIKE :${word} AND ${STORE} NOT LIKE :${word}`)
    .join(' OR ');

  const mayMatch = `book_id = :bookId AND id <> ALL(:exclude) AND ${everyWordIn('folded_text')}`;
  // Null when no single item holds the words.
  const matchedYen = `
    CASE WHEN ${everyWordIn(STORE)} THEN total_yen ELSE coalesce(
      (
        SELECT sum(yen::float8) FROM (SELECT unnest(folded_items) AS name, unnest(booked_yen) AS yen) item
        WHERE (${nameAddsWord}) AND ${everyWordIn('name', 'folded_heading')}
      ),
      CASE WHEN ${everyWordIn('folded_heading')} THEN total_yen END
    ) END`;

  return {
    parameters: {bookId, exclude, ...Object.fromEntries(patterns)},
    isMatch: `${mayMatch} AND ${matchedYen} IS NOT NULL`,
    // Without the OFFSET, each use of `yen` would work it out again.
    amounts: `(SELECT kind, refund, ${matchedYen} AS yen FROM entries WHERE ${mayMatch} OFFSET 0)`,
  };
}

/** Selected from a rule's `amounts`. */
export const MATCH_TOTALS = `
  count(yen)::integer AS count,
  coalesce(sum(CASE WHEN refund THEN 0 - yen ELSE yen END) FILTER (WHERE kind = 'expense'), 0) AS "expenseYen",
  coalesce(sum(yen) FILTER (WHERE kind = 'income'), 0) AS "incomeYen"`;

/**
 * The rule of core's `purchasesOf`, over a whole book.
 *
 * $1 book, $2 folded name, $3 barcode or null
 */
export const FIND_PURCHASES = `
  WITH same_item AS (
    SELECT id AS entry_id, unnest(array_positions(folded_items, $2::text)) AS position
    FROM entries WHERE book_id = $1 AND strpos(folded_text, $2) > 0
    UNION
    SELECT entry_id, position FROM line_items WHERE book_id = $1 AND barcode = $3
  )
  SELECT
    entry.id AS "entryId", item.id AS "lineId", to_char(entry.date, 'YYYY-MM-DD') AS date,
    entry.store_name AS "storeName", item.quantity, item.unit_price_yen AS "unitPriceYen",
    entry.booked_yen[position]::float8 AS "paidYen"
  FROM same_item
  JOIN line_items item USING (entry_id, position)
  JOIN entries entry ON entry.id = entry_id
  WHERE entry.book_id = $1 AND item.role = 'item' AND entry.kind = 'expense' AND NOT entry.refund
  ORDER BY entry.date DESC, entry.registered_at DESC, entry.id DESC, position`;
