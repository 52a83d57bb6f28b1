import type {Readable} from 'node:stream';

/** Where the photos' files are. Every process shares it. A store that cannot be reached fails every call. */
export interface PhotoStore {
  /** A photo is never seen half written. */
  write(key: string, jpeg: Buffer): Promise<void>;
  /** Null if there is no such photo. */
  read(key: string): Promise<Readable | null>;
  /** Does nothing if there is no such photo. */
  remove(key: string): Promise<void>;
  /** What keeps it from taking photos, in words for the operator. Null if nothing does. */
  findTrouble(): Promise<string | null>;
}

/** The same in a directory and a bucket. 65,536 folders keep each small with hundreds of millions of photos. */
export const photoPath = (key: string): string =>
  `${key.slice(0, 2)}/${key.slice(2, 4)}/${key}.jpg`;
