import {daysBetween, type Day} from '../dates';
import {LIMITS} from '../limits';

/** Why a receipt of that date cannot be registered today, if it cannot. */
export function receiptDateFault(
  date: Day,
  today: Day,
): 'receipt_in_future' | 'receipt_too_old' | null {
  if (date > today) {
    return 'receipt_in_future';
  }
  return daysBetween(date, today) > LIMITS.receiptAgeDays
    ? 'receipt_too_old'
    : null;
}
