import type {transfer as english} from '../en/transfer';
import type {Japanese} from '../japanese';

export const transfer: Japanese<typeof english> = {};
