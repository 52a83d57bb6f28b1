import type {Picture} from './files';

export interface Gallery {
  /**
   * JPEGs or PNGs scaled down for reading, with null for a file that is no picture. Empty if the member cancels.
   * The picker of an older Android lets them choose more than `most`.
   */
  pick(most: number): Promise<(Picture | null)[]>;
}
