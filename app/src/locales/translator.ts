// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type {Language} from '@tsumoreshi/core/book/starter-categories';
import {createInstance} from 'i18next';
import {en} from './en';
import {ja} from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createTranslator(language: Language) {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: {en: {translation: en}, ja: {translation: ja}},
    initAsync: false,
    // React shows text as text.
    interpolation: {escapeValue: false},
  });
  return translator;
}
