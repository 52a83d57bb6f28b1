import type {EntryContent} from '../api/entries';

/** With nobody, the field is absent, as it is in the server's copy. */
export function paidBy<Paid extends Pick<EntryContent, 'payerId'>>(
  {payerId: _before, ...record}: Paid,
  payerId: string | undefined,
): Paid {
  return {...record, ...(payerId && {payerId})} as Paid;
}
