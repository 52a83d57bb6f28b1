import {randomUUID} from 'node:crypto';
import {newBookCategories} from '../../book/categories';
import {draftFromReading} from '../draft';
import {readReceipt} from '../read-receipt';

export const CATEGORIES = newBookCategories(randomUUID);

export const NO_CORRECTIONS = {stores: [], items: []};

export const categoryId = starterKey =>
  CATEGORIES.find(category => category.starterKey === starterKey).id;

export const draftOf = (
  lines,
  {categories = CATEGORIES, corrections = NO_CORRECTIONS, shops = []} = {},
) =>
  draftFromReading(readReceipt(lines), {
    categories,
    corrections,
    shops,
    newId: randomUUID,
  });
