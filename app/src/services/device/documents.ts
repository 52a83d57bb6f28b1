import type {Pause} from '@tsumoreshi/core/csv/pace';

export interface PickedDocument {
  name: string;
  /** Known before reading, so that a file past the limit is never loaded. */
  bytes: number;
  /** `pause` is awaited between the pieces of a long file. */
  read(pause: Pause): Promise<Uint8Array>;
}

export interface Documents {
  /** Null if the member cancels. */
  pickCsv(): Promise<PickedDocument | null>;
}
