import {useNavigation} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type {RootRoutes} from '../models/routes';

export const Stack = createNativeStackNavigator<RootRoutes>();

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<RootRoutes>>();
