import {distance} from 'fastest-levenshtein';
import type {Corrections} from '../api/corrections';
import {knownWordsIn} from '../categoriser/known-words';
import {clipText, foldText} from '../text';
import {outlineOf} from './text/outline';

export type ItemCorrection = Corrections['items'][number];

// Short enough that a key made of the widest characters still fits.
const LONGEST_KEYED_NAME = 80;
const MISREAD_SHARE = 0.3;

/** A key is `name@unit price`. The name finds a correction, and the price vouches for a name read differently. */
const nameIn = (key: string) => key.slice(0, key.lastIndexOf('@'));

/** Whether a name is the corrected item misread in another way, and not its sibling: おにぎり梅 beside おにぎり鮭. */
function isSameItem(name: string, correction: ItemCorrection): boolean {
  const spellings = [nameIn(correction.key), foldText(correction.name ?? '')];
  const outline = outlineOf(name);
  return (
    outline !== '' &&
    spellings.some(
      spelling =>
        distance(outline, outlineOf(spelling)) <=
        outline.length * MISREAD_SHARE,
    ) &&
    knownWordsIn(name).every(({word}) =>
      spellings.some(spelling => spelling.includes(word)),
    )
  );
}

/** The member's latest correction of an item, under the key of how it was read this time. */
export function recallItem(
  oldestFirst: readonly ItemCorrection[],
  readName: string,
  unitPriceYen: number,
): ItemCorrection {
  const name = clipText(foldText(readName), LONGEST_KEYED_NAME);
  const price = `@${unitPriceYen}`;
  const found =
    oldestFirst
      .filter(({key}) => key.startsWith(name) && nameIn(key) === name)
      .at(-1) ??
    oldestFirst
      .filter(
        correction =>
          correction.key.endsWith(price) && isSameItem(name, correction),
      )
      .at(-1);
  return {name: null, categoryId: null, ...found, key: name + price};
}

/** The earlier keys are the more particular: a phone number is one shop's, a registration number a company's. */
export const recallStore = (
  stores: Corrections['stores'],
  keys: readonly string[],
): string | undefined =>
  keys
    .map(key => stores.find(store => store.key === key)?.storeName)
    .find(Boolean);
