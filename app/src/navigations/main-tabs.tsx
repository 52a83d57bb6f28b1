import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useLanguage} from '../context/language.context';
import {useFaq} from '../hooks/use-faq';
import type {TabRoutes} from '../models/routes';
import {HistoryScreen} from '../screens/history/history.screen';
import {HomeScreen} from '../screens/home/home.screen';
import {PointsScreen} from '../screens/points/points.screen';
import {SettingsMenuScreen} from '../screens/settings/settings-menu.screen';
import {TabBar} from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function MainTabs() {
  // Fetched ahead, since a queued receipt points to it when there is no connection.
  useFaq(useLanguage());

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Points" component={PointsScreen} />
      <Tab.Screen name="Settings" component={SettingsMenuScreen} />
    </Tab.Navigator>
  );
}
