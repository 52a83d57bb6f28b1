import {ApiError, validated} from '../../api/api-error';
import {
  entryContentSchema,
  type Entry,
  type EntryChange,
  type EntryContent,
  type NewEntry,
  type Restoration,
} from '../../api/entries';
import type {Day} from '../../dates';
import {LIMITS} from '../../limits';
import {receiptDateFault} from '../receipt-date';

const DATE_REASONS = {
  receipt_in_future: 'A receipt cannot be dated in the future',
  receipt_too_old: `A receipt can be at most ${LIMITS.receiptAgeDays} days old`,
};

function checkReceiptDate({source, date}: EntryContent, today: Day): void {
  const fault = source === 'receipt' && receiptDateFault(date, today);
  if (fault) {
    throw new ApiError(fault, DATE_REASONS[fault], [
      {path: 'date', message: DATE_REASONS[fault]},
    ]);
  }
}

/** `uploadedHash` is of the book's photo with the entry's key, if there is one. */
export function checkNewEntry(
  entry: NewEntry,
  uploadedHash: string | undefined,
  today: Day,
): void {
  checkReceiptDate(entry, today);
  if (entry.receiptImageKey && !uploadedHash) {
    throw new ApiError(
      'photo_missing',
      'The photo is no longer here. Upload it again',
    );
  }
  if (entry.receiptImageKey && uploadedHash !== entry.imageHash) {
    throw new ApiError(
      'photo_hash_mismatch',
      'imageHash is not the hash of the uploaded photo',
    );
  }
}

export const entryOvertaken = (): ApiError =>
  new ApiError(
    'entry_overtaken',
    'This entry has been changed on another phone',
  );

/** An edit or a delete must have seen every edit before it. A delete that names no base is not checked. */
export function checkBaseVersion(
  {version}: Pick<Entry, 'version'>,
  baseVersion = version,
): void {
  if (baseVersion !== version) {
    throw entryOvertaken();
  }
}

/** The entry with an edit's fields laid over it, unchecked. */
export function withEdit(
  entry: Entry,
  {
    operationId,
    baseVersion,
    corrections,
    restored,
    source,
    ...fields
  }: EntryChange,
): Entry {
  return {...entry, ...fields};
}

/** What an edit makes of an entry, if it is accepted. */
export function editedContent(
  entry: Entry,
  change: EntryChange,
  today: Day,
): EntryContent {
  checkBaseVersion(entry, change.baseVersion);
  const content = validated(entryContentSchema, withEdit(entry, change));
  if (content.date !== entry.date && !change.restored) {
    checkReceiptDate(content, today);
  }
  return content;
}

/** Above every version that the entry has had, so that no late edit or delete takes it for its base. */
export const restoredVersion = (
  {baseVersion}: Restoration,
  deletedVersion = 0,
): number => Math.max(baseVersion, deletedVersion) + 1;
