import {FIELD_BREAK} from '@tsumoreshi/core/search/search-entries';
import type {SearchRule} from '@tsumoreshi/core/search/search-rule';

const STORE = `split_part(folded_heading, '${FIELD_BREAK}', 1)`;

/** One for each line, or the entry's own if it has no lines. */
const CATEGORIES = `
  CASE WHEN booked_categories <> '{}' THEN booked_categories ELSE ARRAY[coalesce(
    category_id, CAST(CASE kind WHEN 'income' THEN :income ELSE :expense END AS uuid)
  )] END`;

/** The amount of the item where `:onlyWord` first occurs, or null if that is in the heading's two fields. */
const FIRST_HOLDER_YEN = `booked_yen[
  cardinality(string_to_array(split_part(folded_text, :onlyWord, 1), '${FIELD_BREAK}')) - 2
]`;

/** Each is named for the filter that switches it on, and takes that as its parameter. */
type Conditions = Partial<Record<keyof SearchRule, string>>;

const ENTRY_FILTERS: Conditions = {
  from: 'date >= :from',
  to: 'date <= :to',
  payment: "coalesce(payment, 'none') = :payment",
  payerId: 'payer_id = :payerId',
  categoryId: `:categoryId = ANY(${CATEGORIES})`,
};

const switchedOn = (conditions: Conditions, rule: SearchRule) =>
  Object.entries(conditions).flatMap(([filter, condition]) =>
    rule[filter as keyof SearchRule] === undefined ? [] : condition,
  );

const allOf = (conditions: string[]) => conditions.join(' AND ') || 'true';

/**
 * The rule of core's `matchEntry`, over a whole book. Its queries scan that book's own entries, since
 * no text index helps with two-character Japanese words.
 */
export function matchSql(bookId: string, rule: SearchRule, exclude: string[]) {
  const {words: searched, knownIds, uncategorised, ...filters} = rule;
  const words = searched.map(({folded, categoryIds}, at) => {
    const isIn = (column: string) => `${column} LIKE :word${at}`;
    const or = (inText: string, inCategory: string) =>
      categoryIds.length > 0 ? `(${inText} OR ${inCategory})` : inText;
    return {
      inStore: isIn(STORE),
      inHeading: isIn('folded_heading'),
      inEntry: or(isIn('folded_text'), `${CATEGORIES} && :named${at}`),
      inPart: or(isIn('name'), `category = ANY(:named${at})`),
      parameters: [
        [`word${at}`, `%${folded.replace(/[\\%_]/g, '\\$&')}%`],
        [`named${at}`, categoryIds],
      ],
    };
  });

  // Opening an array takes most of a search's time, so only those that it needs are opened.
  const usesCategories =
    rule.categoryId || searched.some(word => word.categoryIds.length > 0);
  const partColumns = [
    'unnest(booked_yen) AS yen',
    ...(words.length > 0 ? ['unnest(folded_items) AS name'] : []),
    ...(usesCategories ? [`unnest(${CATEGORIES}) AS category`] : []),
  ];
  const inCategory = switchedOn({categoryId: 'category = :categoryId'}, rule);
  const sumOfParts = (...conditions: string[]) => `(
    SELECT sum(coalesce(yen, total_yen)::float8) FROM (SELECT ${partColumns.join()}) part
    WHERE ${allOf([...inCategory, ...conditions])}
  )`;

  const whole = rule.categoryId ? sumOfParts() : 'total_yen::float8';
  const sumOfHolders = sumOfParts(
    `(${words.map(word => `${word.inPart} AND NOT ${word.inStore}`).join(' OR ')})`,
    ...words.map(word => `(${word.inPart} OR ${word.inHeading})`),
  );
  // The usual search is for one word, which most entries hold just once. Its place then names the item.
  const onlyWord =
    words.length === 1 && !usesCategories ? searched[0]?.folded : undefined;
  const found = onlyWord
    ? `CASE WHEN folded_text LIKE (:word0 || :word0) THEN ${sumOfHolders} ELSE ${FIRST_HOLDER_YEN} END`
    : sumOfHolders;
  // Null when no single item holds the words.
  const matchedYen =
    words.length === 0
      ? whole
      : `CASE WHEN ${allOf(words.map(word => word.inStore))} THEN ${whole} ELSE coalesce(
          ${found}, CASE WHEN ${allOf(words.map(word => word.inHeading))} THEN ${whole} END
        ) END`;

  const mayMatch = allOf([
    'book_id = :bookId AND id <> ALL(:exclude)',
    ...switchedOn(ENTRY_FILTERS, rule),
    ...words.map(word => word.inEntry),
  ]);
  const isWanted = (yen: string) =>
    switchedOn(
      {minYen: `${yen} >= :minYen`, maxYen: `${yen} <= :maxYen`},
      rule,
    ).join(' AND ') || `${yen} IS NOT NULL`;

  return {
    parameters: {
      bookId,
      exclude,
      onlyWord,
      ...filters,
      ...uncategorised,
      ...Object.fromEntries(words.flatMap(word => word.parameters)),
    },
    isMatch: `${mayMatch} AND ${isWanted(matchedYen)}`,
    // Without the OFFSET, each use of `yen` would work it out again.
    sums: `(
      SELECT kind, refund, counting, count(*)::integer AS count, sum(yen) AS "totalYen"
      FROM (SELECT kind, refund, counting, ${matchedYen} AS yen FROM entries WHERE ${mayMatch} OFFSET 0) matched
      WHERE ${isWanted('yen')} GROUP BY kind, refund, counting
    )`,
  };
}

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
