import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {useBook} from '../context/book.context';
import {usePalette} from '../context/palette.context';
import {CardLinkScreen} from '../screens/account/card-link.screen';
import {UnsentScreen} from '../screens/unsent/unsent.screen';
import {entryScreens} from './entry/screens';
import {historyScreens} from './history/screens';
import {MainTabs} from './main-tabs';
import {settingsScreens} from './settings/screens';
import {Stack} from './stack';
import {transferScreens} from './transfer/screens';

export function BookStack() {
  const {scheme, page} = usePalette();
  const hasEverLinked = useBook().profile.cardNumberMasked !== '';
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {...DefaultTheme.colors, background: page},
    }),
    [scheme, page],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {hasEverLinked && (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            {entryScreens}
            {historyScreens}
            {settingsScreens}
            {transferScreens}
            <Stack.Screen name="Unsent" component={UnsentScreen} />
          </>
        )}
        {/* Until a card has been linked this is the only screen. The key's change then closes it. */}
        <Stack.Screen
          name="CardLink"
          component={CardLinkScreen}
          navigationKey={String(hasEverLinked)}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
