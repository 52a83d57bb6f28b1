import {en} from '@tsumoreshi/app/src/locales/en';
import {ja} from '@tsumoreshi/app/src/locales/ja';

/** The walk can change the app's language. */
export const inEachLanguage = <Text>(pick: (words: typeof ja) => Text) =>
  [en, ja].map(pick);
