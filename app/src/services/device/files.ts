/** An upright picture in a temporary place, fresh from the camera or the gallery. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
  bytes: number;
}

/** A file in the form that `FormData` takes on this platform. */
export type FilePart = Blob | {uri: string; name: string; type: string};

/** Pictures in the documents folder. They go by name, because iOS moves that folder on each update. */
export interface Files {
  keep(temporaryUri: string, name: string): Promise<void>;
  /** Removes a temporary picture that has been kept or is not wanted. It never fails. */
  release(temporaryUri: string): Promise<void>;
  /** Removes every temporary picture, copy of a chosen file and export, so none may be in use. It never fails. */
  clearTemporaries(): Promise<void>;
  /** An address for an `Image` or the text recogniser, or null if there is no such file. */
  locate(name: string): Promise<string | null>;
  /** The file for uploading, or null if there is no such file. */
  formPart(name: string): Promise<FilePart | null>;
  /** The file's SHA-256 in hex, as the server works it out. */
  hash(name: string): Promise<string>;
  /** Succeeds if the file is already gone. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}
