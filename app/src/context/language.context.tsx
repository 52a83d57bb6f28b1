import type {Language} from '@tsumoreshi/core/book/starter-categories';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {AppState} from 'react-native';
import {useAppSelector} from '../features/store';
import {createTranslator} from '../locales/translator';
import {useServices} from './services.context';

const LanguageContext = createContext<Language>('en');

// The phone's language can only have changed while the app was in the background.
function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function LanguageProvider({children}: PropsWithChildren) {
  const {locale} = useServices();
  const chosen = useAppSelector(state => state.preferences.language);
  const system = useSyncExternalStore(onAppStateChange, () =>
    locale.language(),
  );
  const language = chosen === 'system' ? system : chosen;
  const [translator] = useState(() => createTranslator(language));

  useEffect(() => {
    if (translator.language !== language) {
      void translator.changeLanguage(language);
    }
  }, [translator, language]);

  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={translator}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export const useLanguage = () => useContext(LanguageContext);
