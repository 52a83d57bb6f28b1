import type {Payment} from '../api/fields';
import {paymentNamedIn} from '../receipt/rows/payment-words';

const BANK =
  /銀行|信金|金庫|信用組合|ゆうちょ|ろうきん|JAバンク|口座|預金|\bbank\b/i;
const DEBIT = /デビット|debit/i;
const PURSE = /財布|さいふ|サイフ|小遣い|wallet/i;
const IC_CARD = /IC$/;

/** The way of paying that the name of an account in another app tells. The name itself is not kept. */
export function paymentFromAccount(account: string): Payment | null {
  const name = account.normalize('NFKC');
  if (BANK.test(name)) {
    return DEBIT.test(name) ? 'card' : 'bank';
  }
  if (IC_CARD.test(name)) {
    return 'emoney';
  }
  return paymentNamedIn(name) ?? (PURSE.test(name) ? 'cash' : null);
}
