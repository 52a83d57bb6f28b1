/**
 * Claims the receipt's fingerprint and reads the month so far. Two members who send one receipt hold
 * different locks, so there the primary key decides: the second insert waits, then adds nothing.
 *
 * $1 member, $2 card hash, $3 today, $4 its month, $5 fingerprint or null to claim none
 */
export const READ_STANDING = `
  WITH claimed AS (
    INSERT INTO receipt_fingerprints (digest)
    SELECT sha256(convert_to($5, 'UTF8')) WHERE $5 IS NOT NULL
    ON CONFLICT DO NOTHING RETURNING digest
  )
  SELECT
    NOT EXISTS (SELECT FROM claimed) AS duplicate,
    ARRAY(
      SELECT to_char(day, 'YYYY-MM-DD') FROM counted_days
      WHERE member_id = $1 AND day > $3::date - 31 AND to_char(day, 'YYYY-MM') = $4 ORDER BY day
    ) AS "countedDays",
    EXISTS (SELECT FROM counted_days WHERE card_hash = $2 AND day = $3) AS "cardCountedToday",
    ARRAY(
      SELECT tier_days FROM point_awards
      WHERE (member_id = $1 OR card_hash = $2) AND month_key = $4 AND tier_days IS NOT NULL
    ) AS "paidTiers"`;

/**
 * Counts the day, and records its awards with a job to credit each.
 *
 * $1 member, $2 card hash, $3 today, $4 card reference, $5 awards as JSON, $6 job name
 */
export const RECORD_DAY = `
  WITH counted AS (
    INSERT INTO counted_days (member_id, card_hash, day) VALUES ($1, $2, $3)
  ), awarded AS (
    INSERT INTO point_awards
      (member_id, card_hash, award_date, card_reference, id, type, points, month_key, tier_days, entry_id)
    SELECT $1, $2, $3, $4, award.* FROM jsonb_to_recordset($5)
      AS award (id uuid, type text, points integer, "monthKey" text, "tierDays" integer, "entryId" uuid)
    RETURNING id
  )
  SELECT FROM awarded, graphile_worker.add_job($6, json_build_object('awardId', awarded.id))`;
