const FIRST_WORD = 6;

/**
 * The rule of core's `matchEntry`, over a whole book: the count, the sums and the ids of one page.
 * It scans the member's own entries, since no text index helps with two-character Japanese words.
 *
 * $1 member, $2 page size, $3–$5 the cursor's key or nulls, then each folded word
 */
export function findMatches(wordCount: number): string {
  const everyWordIn = (...columns: string[]) =>
    Array.from({length: wordCount}, (_, at) =>
      columns.map(column => `strpos(${column}, $${FIRST_WORD + at}) > 0`),
    )
      .map(tests => `(${tests.join(' OR ')})`)
      .join(' AND ');

  return `
    WITH candidate AS MATERIALIZED (
      SELECT id, date, registered_at, kind, refund,
        CASE WHEN ${everyWordIn('folded_heading')} THEN total_yen ELSE (
          SELECT sum(yen::float8) FROM (SELECT unnest(folded_items) AS name, unnest(booked_yen) AS yen) item
          WHERE ${everyWordIn('name', 'folded_heading')}
        ) END AS yen
      FROM entries WHERE member_id = $1 AND ${everyWordIn('folded_text')}
    )
    SELECT
      count(yen)::integer AS count,
      coalesce(sum(CASE WHEN refund THEN 0 - yen ELSE yen END) FILTER (WHERE kind = 'expense'), 0) AS "expenseYen",
      coalesce(sum(yen) FILTER (WHERE kind = 'income'), 0) AS "incomeYen",
      ARRAY(
        SELECT id FROM candidate
        WHERE yen IS NOT NULL AND ((date, registered_at, id) < ($3, $4, $5)) IS NOT FALSE
        ORDER BY date DESC, registered_at DESC, id DESC LIMIT $2
      ) AS ids
    FROM candidate`;
}

/**
 * The rule of core's `purchasesOf`, over a whole book.
 *
 * $1 member, $2 folded name, $3 barcode or null
 */
export const FIND_PURCHASES = `
  WITH same_item AS (
    SELECT id AS entry_id, unnest(array_positions(folded_items, $2::text)) AS position
    FROM entries WHERE member_id = $1 AND strpos(folded_text, $2) > 0
    UNION
    SELECT entry_id, position FROM line_items WHERE member_id = $1 AND barcode = $3
  )
  SELECT
    entry.id AS "entryId", item.id AS "lineId", to_char(entry.date, 'YYYY-MM-DD') AS date,
    entry.store_name AS "storeName", item.quantity, item.unit_price_yen AS "unitPriceYen",
    entry.booked_yen[position]::float8 AS "paidYen"
  FROM same_item
  JOIN line_items item USING (entry_id, position)
  JOIN entries entry ON entry.id = entry_id
  WHERE entry.member_id = $1 AND item.role = 'item' AND entry.kind = 'expense' AND NOT entry.refund
  ORDER BY entry.date DESC, entry.registered_at DESC, entry.id DESC, position`;
