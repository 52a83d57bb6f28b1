import {receiptDateFault} from './receipt-date';

it.each([
  ['2027-04-02', 'receipt_in_future'],
  ['2027-04-01', null],
  ['2027-01-01', null],
  ['2026-12-31', 'receipt_too_old'],
])('on 1 April, finds a receipt of %s %s', (date, fault) =>
  expect(receiptDateFault(date, '2027-04-01')).toBe(fault),
);
