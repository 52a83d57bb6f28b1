import type {EntryContent} from '@tsumoreshi/core/api/entries';
import type {ErrorBody} from '@tsumoreshi/core/api/errors';

/** An entry as screens show it: the server's copy with any unsent change laid over it. */
export interface BookEntry extends EntryContent {
  id: string;
  status: 'queued' | 'registered' | 'failed';
  /** Why the server refused it, while it is failed. */
  failure?: ErrorBody;
  /** The server's version that this builds on. Null until the entry has arrived there. */
  version: number | null;
  /** Who added it to a household. */
  authorId?: string;
  receiptImageKey: string | null;
  imageHash?: string;
  /** The photo's file on this phone, until the server has it. */
  photoName?: string;
  recurringId: string | null;
  /** When it was first saved. Orders the entries of one day. */
  registeredAt: string;
}
