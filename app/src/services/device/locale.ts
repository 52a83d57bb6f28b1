import type {Language} from '@tsumoreshi/core/book/starter-categories';

export interface Locale {
  /** The phone's best match among the app's languages. */
  language(): Language;
}
