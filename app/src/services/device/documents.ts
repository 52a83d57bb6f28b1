export interface PickedDocument {
  name: string;
  /** Known before reading, so that a file past the limit is never loaded. */
  bytes: number;
  read(): Promise<Uint8Array>;
}

export interface Documents {
  /** Null if the member cancels. */
  pickCsv(): Promise<PickedDocument | null>;
}
