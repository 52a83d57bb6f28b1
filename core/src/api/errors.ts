import {z} from 'zod';

/** Every error code with its HTTP status. Codes are stable: the app translates them. */
export const ERROR_STATUS = {
  invalid_input: 400,
  unauthorised: 401,
  sign_in_refused: 401,
  session_ended: 401,
  account_deleted: 401,
  founder_only: 403,
  author_only: 403,
  not_found: 404,
  book_not_found: 404,
  product_unknown: 404,
  invitation_invalid: 404,
  id_taken: 409,
  card_in_use: 409,
  category_name_taken: 409,
  entry_overtaken: 409,
  entry_moved: 409,
  book_restored: 409,
  already_in_household: 409,
  household_full: 409,
  display_name_taken: 409,
  last_person: 409,
  others_remain: 409,
  entry_deleted: 410,
  body_too_large: 413,
  photo_too_large: 413,
  photo_unreadable: 415,
  card_rejected: 422,
  category_protected: 422,
  category_unmatched: 422,
  too_many_categories: 422,
  too_many_budgets: 422,
  too_many_recurring: 422,
  too_many_rows: 422,
  receipt_in_future: 422,
  receipt_too_old: 422,
  photo_missing: 422,
  photo_hash_mismatch: 422,
  rate_limited: 429,
  server_fault: 500,
  partner_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  // Not an enum, so that a phone can still show the reason for a code added later.
  code: z.string(),
  reason: z.string(),
  fields: z.array(z.object({path: z.string(), message: z.string()})),
  requestId: z.string(),
});

export type ErrorBody = z.infer<typeof errorSchema>;
