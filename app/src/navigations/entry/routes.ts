import type {Day} from '@tsumoreshi/core/dates';

/** One receipt in one shot, many receipts, or one receipt in several shots. */
export type CameraMode = 'single' | 'pile' | 'long';

export type EntryRoutes = {
  /** `retakes` is the entry id of the draft that the new photo replaces. */
  ReceiptCamera: {mode?: CameraMode; retakes?: string} | undefined;
  Pile: undefined;
  PileResult: {entryIds: string[]};
  ReceiptReview: {entryId: string};
  RegistrationResult: {entryId: string};
  ManualEntry: {date?: Day} | undefined;
  EntryDetail: {entryId: string};
  EntryEdit: {entryId: string};
  /** The id is that of the original. */
  EntryCopy: {entryId: string};
  /** The id is that of the purchase. */
  EntryRefund: {entryId: string};
};
