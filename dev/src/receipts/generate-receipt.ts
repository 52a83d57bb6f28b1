import type {TextLine} from '@tsumoreshi/core/receipt/text-line';
import {seededRandom} from '../random';
import {misread} from './misread';
import {withMlKitHabits} from './ml-kit-habits';
import {printSale} from './print-sale';
import {randomSale, type Sale} from './sale';
import {scanAsText, scanWithCorners, scanWithFrames} from './scan';

/** What is left out is chosen by the seed. */
interface Options {
  itemCount?: number;
  geometry?: 'corners' | 'frames' | 'none';
  /** The share of the text that is misread. */
  misreadShare?: number;
  /** Misreads it as ML Kit does instead. */
  hasMlKitHabits?: boolean;
  /** Leaves the first item off the paper, so that the receipt cannot balance. */
  losesAnItem?: boolean;
}

/** A made-up receipt as a recogniser would return it, with the sale that it should be read as. */
export function generateReceipt(
  seed: number,
  options: Options = {},
): {sale: Sale; lines: TextLine[]} {
  const random = seededRandom(seed);
  const sale = randomSale(random, options.itemCount);
  const {
    geometry = random.pick(['corners', 'frames', 'none']),
    misreadShare = random.pick([0, 0.1, 0.3]),
  } = options;
  const printed = printSale(
    options.losesAnItem ? {...sale, items: sale.items.slice(1)} : sale,
    random,
  );
  const rows = options.hasMlKitHabits
    ? withMlKitHabits(printed, random)
    : misread(printed, misreadShare, random);
  if (geometry === 'none') {
    return {sale, lines: scanAsText(rows, random.whole(1, 6))};
  }
  const pose = {
    turn: random.pick([0, 0, 90, 180, 270]) + random.between(-8, 8),
    curl: random.between(-0.05, 0.05),
  };
  const scan = geometry === 'corners' ? scanWithCorners : scanWithFrames;
  return {sale, lines: random.shuffle(scan(rows, pose))};
}
