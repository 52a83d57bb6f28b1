import type {Day} from '@tsumoreshi/core/dates';

export type EntryRoutes = {
  ReceiptCamera: undefined;
  ReceiptReview: undefined;
  ManualEntry: {date?: Day} | undefined;
  EntryDetail: {entryId: string};
};
