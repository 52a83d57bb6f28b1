import type {EntryContent} from '../api/entries';
import type {RecurringChange} from '../api/recurring';
import type {Day} from '../dates';

export const occurrenceEntry = (
  rule: RecurringChange,
  date: Day,
): EntryContent => ({
  kind: rule.kind,
  source: 'manual',
  date,
  storeName: rule.storeName,
  totalYen: rule.amountYen,
  categoryId: rule.categoryId,
  memo: rule.memo,
  refund: false,
  payment: null,
  counting: 'ordinary',
  lines: [],
});
