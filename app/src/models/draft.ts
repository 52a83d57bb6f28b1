import type {ScannedReceipt} from '@tsumoreshi/core/twins/receipt-twins';

interface Photographed {
  /** Fixed from the start, so that registering a draft twice makes one entry. */
  entryId: string;
  photoName: string;
  /** The key of the book that it will go to. Absent for the member's own. */
  book?: string;
}

export type Draft = ScannedReceipt & Photographed;

export type DraftChange = (current: Draft) => Partial<Draft>;

/** A receipt that is still to be read. */
export interface UnreadDraft extends Photographed {
  /** From the top down. A lone shot is the photo itself, and several are joined into it. */
  shots: {name: string; width: number; height: number}[];
  /** The member is waiting for it, so it does not queue behind the others. */
  isAwaited: boolean;
  /** How many launches have begun to read it. */
  attempts: number;
}

export type PileItem = Draft | UnreadDraft;

export const isUnread = (item: PileItem): item is UnreadDraft =>
  'shots' in item;

export const isRead = (item: PileItem): item is Draft => !isUnread(item);

/** The files that it has now, from the top down. */
export const picturesOf = (item: PileItem): string[] =>
  isUnread(item) ? item.shots.map(({name}) => name) : [item.photoName];
