import type {Day} from '@tsumoreshi/core/dates';

export type EntryRoutes = {
  ReceiptCamera: undefined;
  ReceiptReview: undefined;
  RegistrationResult: {entryId: string};
  ManualEntry: {date?: Day} | undefined;
  EntryDetail: {entryId: string};
  EntryEdit: {entryId: string};
  /** The id is that of the purchase. */
  EntryRefund: {entryId: string};
};
