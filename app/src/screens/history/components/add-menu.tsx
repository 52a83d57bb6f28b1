import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform, Pressable, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {AppText} from '../../../components/app-text';
import {Icon, IconTile} from '../../../components/icon';
import {useAppNavigation} from '../../../navigations/stack';
import {SHADOWS} from '../../../utils/palette';

/** Ends whatever scrolls under the button, so that its last row can be reached. */
export const CLEAR_OF_ADD_MENU = 'pb-24';

const WAYS = [
  {route: 'ManualEntry', icon: 'create-outline', label: 'common.manualEntry'},
  {route: 'ReceiptCamera', icon: 'camera', label: 'common.scanReceipt'},
] as const;

/** The floating button that fans out into the two ways to add an entry. */
export function AddMenu() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);
  const spread = useSharedValue(0);
  const turn = useAnimatedStyle(() => ({
    transform: [{rotate: `${spread.get() * 45}deg`}],
  }));
  const rise = useAnimatedStyle(() => ({
    opacity: spread.get(),
    transform: [{translateY: (1 - spread.get()) * 32}],
  }));

  useEffect(
    () => spread.set(withTiming(open ? 1 : 0, {duration: 160})),
    [open, spread],
  );
  useFocusEffect(useCallback(() => close, [close]));
  useEffect(() => {
    if (!open || Platform.OS !== 'android') {
      return;
    }
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [open, close]);

  return (
    <View
      pointerEvents="box-none"
      accessibilityViewIsModal={open}
      onAccessibilityEscape={close}
      className="absolute inset-0 items-end justify-end gap-3 p-4">
      {open && (
        <>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={close}
            className="absolute inset-0 bg-black/60"
          />
          <Animated.View style={rise}>
            <View className="items-end gap-3">
              {WAYS.map(({route, icon, label}) => (
                <Pressable
                  key={route}
                  role="button"
                  aria-label={t(label)}
                  style={SHADOWS.floating}
                  onPress={() => {
                    close();
                    navigation.navigate(route);
                  }}
                  className="min-h-14 flex-row items-center gap-3 rounded-full border border-edge bg-card pl-5 pr-[9px] active:opacity-80">
                  <AppText variant="strong">{t(label)}</AppText>
                  <IconTile round name={icon} />
                </Pressable>
              ))}
            </View>
          </Animated.View>
        </>
      )}
      <Pressable
        role="button"
        aria-label={t('history.add')}
        aria-expanded={open}
        style={SHADOWS.floating}
        onPress={() => setOpen(!open)}
        className="h-[60px] w-[60px] items-center justify-center rounded-full bg-accent active:opacity-80">
        <Animated.View style={turn}>
          <Icon name="add" tone="white" size={30} />
        </Animated.View>
      </Pressable>
    </View>
  );
}
