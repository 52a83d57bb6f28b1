import type {Frame} from '../text-line';

/** The pieces of text that were printed on one line of the paper. */
export interface PrintedRow {
  /** From left to right, with a tab between pieces that were recognised apart. */
  text: string;
  /** Whether it runs as far right as the prices do. Unknown without geometry. */
  reachesPrices?: boolean;
  /** The height of its letters, where ordinary text is 1. Unknown without geometry. */
  scale?: number;
  /** Where it lies in the photo. Unknown without geometry. */
  frame?: Frame | null;
}
