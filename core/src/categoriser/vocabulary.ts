import type {StarterKey} from '../book/starter-categories';
import * as clothing from './words/clothing';
import {ALCOHOL, DINING, SOFT_DRINKS} from './words/drinks';
import * as freshFood from './words/fresh-food';
import * as health from './words/health';
import {BAGS, CLEANING, HOME_GOODS, PETS, TOILETRIES} from './words/household';
import * as other from './words/other';
import * as preparedFood from './words/prepared-food';

/** Alcohol is food that bears the standard tax rate, and a bag says nothing about the shop that sells it. */
export type Goods = StarterKey | 'alcohol' | 'bag';

/**
 * Words stand between spaces. One spelling covers hiragana, katakana and both widths, so only kanji need their
 * reading added. A closing `?` marks a hint: a word that other goods use too.
 */
export const vocabulary = (): [Goods, string[]][] => [
  [
    'food',
    [...Object.values(freshFood), ...Object.values(preparedFood), SOFT_DRINKS],
  ],
  ['alcohol', [ALCOHOL]],
  ['dining', [DINING]],
  ['bag', [BAGS]],
  ['household', [CLEANING, TOILETRIES, HOME_GOODS, PETS]],
  ['health', Object.values(health)],
  ['clothing', Object.values(clothing)],
  ['leisure', [other.LEISURE]],
  ['social', [other.SOCIAL]],
  ['education', [other.EDUCATION]],
  ['transport', [other.TRANSPORT]],
  ['housing', [other.HOUSING]],
  ['utilities', [other.UTILITIES]],
  ['phone', [other.POST_AND_PHONE]],
  ['insurance', [other.INSURANCE]],
  ['children', [other.CHILDREN]],
  ['taxes', [other.TAXES]],
];
