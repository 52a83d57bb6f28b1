/**
 * Attaches the photo and reads all that decides whether a new entry is accepted. It cannot be part of
 * the statement that takes the member's lock, which sees the book as it was before the wait.
 *
 * $1 member, $2 entry, $3 photo key or null
 */
export const PREPARE_ENTRY = `
  WITH stored AS (
    SELECT FROM entries WHERE id = $2 AND member_id = $1
  ), photo AS (
    UPDATE photos SET attached = true
    WHERE key = $3 AND member_id = $1 AND NOT EXISTS (SELECT FROM stored)
    RETURNING image_hash
  )
  SELECT
    EXISTS (SELECT FROM stored) AS stored,
    EXISTS (SELECT FROM tombstones WHERE entry_id = $2 AND member_id = $1) AS deleted,
    (SELECT image_hash FROM photo) AS "uploadedHash",
    (
      SELECT json_agg(category) FROM (
        SELECT id, kind, starter_key AS "starterKey" FROM categories WHERE member_id = $1
      ) category
    ) AS categories`;

/**
 * Any number of entries with their lines.
 *
 * $1 member, $2 the time, $3 entries as JSON
 */
export const INSERT_ENTRIES = `
  WITH entry AS (
    SELECT * FROM jsonb_to_recordset($3) AS (
      id uuid, kind text, source text, date date, "storeName" text, "totalYen" integer,
      "categoryId" uuid, memo text, refund boolean, "receiptImageKey" uuid, "recurringId" uuid,
      "importId" uuid, "pointOutcome" json, "foldedText" text, "foldedHeading" text,
      "foldedItems" text[], "bookedYen" bigint[], lines jsonb
    )
  ), stored AS (
    INSERT INTO entries (
      member_id, registered_at, updated_at, version, id, kind, source, date, store_name, total_yen,
      category_id, memo, refund, receipt_image_key, recurring_id, import_id, point_outcome,
      folded_text, folded_heading, folded_items, booked_yen
    )
    SELECT
      $1, $2, $2, 1, id, kind, source, date, "storeName", "totalYen",
      "categoryId", memo, refund, "receiptImageKey", "recurringId", "importId", "pointOutcome",
      "foldedText", "foldedHeading", "foldedItems", "bookedYen"
    FROM entry
  )
  INSERT INTO line_items (
    member_id, entry_id, id, role, name, barcode, quantity, unit_price_yen, category_id,
    tax_rate, parent_line_id, ocr_confidence, name_source, position
  )
  SELECT $1, entry.id, item.* FROM entry, ROWS FROM (
    jsonb_to_recordset(entry.lines) AS (
      id uuid, role text, name text, barcode text, quantity integer, "unitPriceYen" integer, "categoryId" uuid,
      "taxRate" float8, "parentLineId" uuid, "ocrConfidence" float8, "nameSource" text
    )
  ) WITH ORDINALITY item`;
