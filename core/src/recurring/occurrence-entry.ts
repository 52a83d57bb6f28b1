import {v5 as uuidFrom} from 'uuid';
import type {EntryContent} from '../api/entries';
import type {Recurring} from '../api/recurring';
import type {Occurrence} from './occurrences';

/** Its id follows from the rule and the month, so one that a restored server makes again is the one that phones hold. */
export const occurrenceEntry = (
  rule: Recurring,
  {month, date}: Occurrence,
): EntryContent & {id: string; recurringId: string} => ({
  id: uuidFrom(month, rule.id),
  recurringId: rule.id,
  kind: rule.kind,
  source: 'manual',
  date,
  storeName: rule.storeName,
  totalYen: rule.amountYen,
  categoryId: rule.categoryId,
  memo: rule.memo,
  refund: false,
  payment: rule.payment,
  counting: 'ordinary',
  lines: [],
  ...(rule.payerId && {authorId: rule.payerId, payerId: rule.payerId}),
});
