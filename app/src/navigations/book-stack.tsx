import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useEffectEvent, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useBook} from '../context/book.context';
import {usePalette} from '../context/palette.context';
import {useSync} from '../context/sync.context';
import {useToast} from '../context/toast.context';
import type {RootRoutes} from '../models/routes';
import {CardLinkScreen} from '../screens/account/card-link.screen';
import {HouseholdScreen} from '../screens/household/household.screen';
import {UnsentScreen} from '../screens/unsent/unsent.screen';
import {newEntryScreens, savedEntryScreens} from './entry/screens';
import {historyScreens} from './history/screens';
import {MainTabs} from './main-tabs';
import {settingsScreens} from './settings/screens';
import {Stack} from './stack';
import {transferScreens} from './transfer/screens';

/** Counts the times that the open book has been taken away, and tells the member of each, wherever they are. */
function useTimesClosed(isToldAlready: () => boolean) {
  const {t} = useTranslation();
  const toast = useToast();
  const {timesClosed} = useSync();
  const tell = useEffectEvent(
    () =>
      isToldAlready() ||
      toast({status: 'warning', message: t('household.ending.closed')}),
  );
  useEffect(() => {
    if (timesClosed > 0) {
      tell();
    }
  }, [timesClosed]);
  return timesClosed;
}

export function BookStack() {
  const navigation = useNavigationContainerRef<RootRoutes>();
  const timesClosed = useTimesClosed(
    () => navigation.getCurrentRoute()?.name === 'Household',
  );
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
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {hasEverLinked && (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            {newEntryScreens}
            <Stack.Screen name="Household" component={HouseholdScreen} />
            {/* These close with their book. A new entry's form stays, and goes on in the member's own. */}
            <Stack.Group navigationKey={String(timesClosed)}>
              {savedEntryScreens}
              {historyScreens}
              {settingsScreens}
              {transferScreens}
            </Stack.Group>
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
