import type {Picture} from './files';

export interface Gallery {
  /** A JPEG or PNG scaled down for reading. Null if the member cancels; rejects if the file is no picture. */
  pick(): Promise<Picture | null>;
}
