import {foldText} from '../text';

/**
 * Tills and keyboards put any dash for the long vowel mark, as in ｺ-ﾋ-. This is apart from `foldText`,
 * whose results are kept in fingerprints and keys. The server stores this one's, so a change needs a migration.
 */
export const foldForSearch = (text: string): string =>
  foldText(text).replace(/[-‐‒–—―−─]/g, 'ー');
