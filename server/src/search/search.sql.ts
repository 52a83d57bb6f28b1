/**
 * The rule of core's `matchEntry`, over a whole book: the count, the sums and the ids of one page.
 * It scans the member's own entries, since no text index helps with two-character Japanese words.
 *
 * $1 member, $2 a LIKE pattern for each word, $3 the field break, $4 page size, $5–$7 the cursor's key or nulls
 */
export const FIND_MATCHES = `
  WITH candidate AS MATERIALIZED (
    SELECT id, date, registered_at, kind, refund,
      CASE WHEN folded_heading LIKE ALL ($2) THEN total_yen ELSE (
        SELECT sum(yen)::bigint
        FROM (SELECT unnest(string_to_array(folded_items, $3)) AS name, unnest(booked_yen) AS yen) item
        WHERE name LIKE ANY ($2) AND folded_heading || $3 || name LIKE ALL ($2)
      ) END AS yen
    FROM entries
    WHERE member_id = $1 AND folded_heading || $3 || folded_items LIKE ALL ($2)
  )
  SELECT
    count(yen)::integer AS count,
    coalesce(sum(CASE WHEN refund THEN -yen ELSE yen END) FILTER (WHERE kind = 'expense'), 0)::float8 AS "expenseYen",
    coalesce(sum(yen) FILTER (WHERE kind = 'income'), 0)::float8 AS "incomeYen",
    ARRAY(
      SELECT id FROM candidate
      WHERE yen IS NOT NULL AND ((date, registered_at, id) < ($5, $6, $7)) IS NOT FALSE
      ORDER BY date DESC, registered_at DESC, id DESC LIMIT $4
    ) AS ids
  FROM candidate`;

/**
 * The rule of core's `purchasesOf`, over a whole book.
 *
 * $1 member, $2 folded name, $3 the field break, $4 barcode or null
 */
export const FIND_PURCHASES = `
  WITH same_item AS (
    SELECT id AS entry_id, unnest(array_positions(string_to_array(folded_items, $3), $2)) AS position
    FROM entries WHERE member_id = $1 AND strpos(folded_items, $2) > 0
    UNION
    SELECT entry_id, position FROM line_items WHERE member_id = $1 AND barcode = $4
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
