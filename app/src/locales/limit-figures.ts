import {LIMITS} from '@tsumoreshi/core/limits';
import {formatYen, groupDigits} from '@tsumoreshi/core/money';

const MEGABYTE = 1024 * 1024;

/** The limits as error texts quote them, by the names of their placeholders. */
export const LIMIT_FIGURES = {
  yen: formatYen(LIMITS.entryYen),
  first: LIMITS.firstDate.slice(0, 4),
  last: LIMITS.lastDate.slice(0, 4),
  days: LIMITS.receiptAgeDays,
  categories: LIMITS.categories,
  budgets: LIMITS.budgetsPerCategory,
  recurring: LIMITS.recurringEntries,
  people: LIMITS.householdPeople,
  rows: groupDigits(LIMITS.importRows),
  bodyMegabytes: LIMITS.jsonBytes / MEGABYTE,
  photoMegabytes: LIMITS.photoBytes / MEGABYTE,
  megapixels: LIMITS.photoPixels / 1_000_000,
  progressiveMegapixels: LIMITS.progressivePhotoPixels / 1_000_000,
  heavyMegapixels: LIMITS.heavyPhotoPixels / 1_000_000,
  photoSide: groupDigits(LIMITS.photoSide),
};
