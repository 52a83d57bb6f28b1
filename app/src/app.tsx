import {useState} from 'react';
import {StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {CrashBoundary} from './components/crash-boundary';
import {LanguageProvider} from './context/language.context';
import {PaletteProvider} from './context/palette.context';
import {ServicesProvider} from './context/services.context';
import {SessionProvider} from './context/session.context';
import {ToastProvider} from './context/toast.context';
import {openStore} from './features/store';
import {Root} from './navigations/root';
import type {Services} from './services/services';

export function App({services}: {services: Services}) {
  const [{store, persistor}] = useState(() => openStore(services.storage));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider value={services}>
          <StoreProvider store={store}>
            <PersistGate persistor={persistor}>
              <PaletteProvider>
                <LanguageProvider>
                  <PhoneColumn services={services} />
                </LanguageProvider>
              </PaletteProvider>
            </PersistGate>
          </StoreProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** On a tablet the app keeps a phone's width. */
function PhoneColumn({services}: {services: Services}) {
  return (
    <View className="flex-1 items-center bg-raised">
      <StatusBar barStyle="light-content" />
      <View className="w-full max-w-phone flex-1 overflow-hidden bg-page">
        <CrashBoundary reporter={services.crashReporter}>
          <SessionProvider>
            <ToastProvider>
              <Root />
            </ToastProvider>
          </SessionProvider>
        </CrashBoundary>
      </View>
    </View>
  );
}
