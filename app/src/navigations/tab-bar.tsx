import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../components/app-text';
import {Icon} from '../components/icon';
import type {TabRoutes} from '../models/routes';
import {SHADOWS} from '../utils/palette';

const ICONS = {
  Home: 'home',
  History: 'receipt',
  Points: 'ribbon',
  Settings: 'settings',
} as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row bg-card"
      style={[SHADOWS.upward, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, at) => {
        const name = route.name as keyof TabRoutes;
        const label = t(`common.tabs.${name}`);
        const selected = at === state.index;
        const tone = selected ? 'link' : 'muted';
        const open = () => {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            onPress={open}
            className="flex-1 items-center gap-0.5 py-2 active:opacity-60">
            <View
              className={`h-8 w-14 items-center justify-center rounded-card ${selected ? 'bg-link/10' : 'bg-transparent'}`}>
              <Icon
                name={selected ? ICONS[name] : `${ICONS[name]}-outline`}
                tone={tone}
                size={22}
              />
            </View>
            <AppText variant="tag" tone={tone} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
