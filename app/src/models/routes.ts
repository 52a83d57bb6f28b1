import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Day} from '@tsumoreshi/core/dates';
import type {EntryRoutes} from '../navigations/entry/routes';
import type {HistoryRoutes} from '../navigations/history/routes';
import type {SettingsRoutes} from '../navigations/settings/routes';
import type {TransferRoutes} from '../navigations/transfer/routes';

export type TabRoutes = {
  Home: undefined;
  /** With a day, it turns to that day's period. */
  History: {day?: Day} | undefined;
  Points: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CardLink: undefined;
  Household: undefined;
  Unsent: undefined;
} & EntryRoutes &
  HistoryRoutes &
  SettingsRoutes &
  TransferRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;
