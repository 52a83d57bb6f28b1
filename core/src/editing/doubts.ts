import type {DraftLine} from '../receipt/draft';
import {isNameDoubted} from './lines';

/** The lines to check, in turn. A wrong amount makes the book wrong, so those come before the names. */
export const doubtedLines = (lines: readonly DraftLine[]): DraftLine[] => [
  ...lines.filter(line => line.doubt && !isNameDoubted(line)),
  ...lines.filter(isNameDoubted),
];
