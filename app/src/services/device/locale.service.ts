import {findBestLanguageTag} from 'react-native-localize';
import type {Locale} from './locale';

export const locale: Locale = {
  language: () => findBestLanguageTag(['ja', 'en'])?.languageTag ?? 'en',
};
