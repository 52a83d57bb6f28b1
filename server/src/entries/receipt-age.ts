import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {receiptDateFault} from '@tsumoreshi/core/book/receipt-date';
import type {Day} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {ApiError} from '../common/api-error';

const REASONS = {
  receipt_in_future: 'A receipt cannot be dated in the future',
  receipt_too_old: `A receipt can be at most ${LIMITS.receiptAgeDays} days old`,
};

export function checkReceiptAge(
  {source, date}: EntryContent,
  today: Day,
): void {
  const fault = source === 'receipt' && receiptDateFault(date, today);
  if (fault) {
    throw new ApiError(fault, REASONS[fault], [
      {path: 'date', message: REASONS[fault]},
    ]);
  }
}
