import type {Corrections} from '../api/corrections';
import {clipText, foldText} from '../text';

export type ItemCorrection = Corrections['items'][number];

export const itemKey = (readName: string, unitPriceYen: number): string =>
  `${clipText(foldText(readName), 80)}@${unitPriceYen}`;

export const itemRecall =
  (corrections: readonly ItemCorrection[]) =>
  (key: string): ItemCorrection =>
    corrections.find(item => item.key === key) ?? {
      key,
      name: null,
      categoryId: null,
    };

export const recallStore = (
  stores: Corrections['stores'],
  keys: readonly string[],
): string | undefined =>
  stores.find(store => keys.includes(store.key))?.storeName;
