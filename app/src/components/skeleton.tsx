import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Card} from './card';

/** Pulsing blocks in the shape of list cards, under a hero card if the screen has one. */
export function Skeleton({rows = 4, hero}: {rows?: number; hero?: boolean}) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, {duration: 800}), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulse}>
      <View className="gap-3">
        {hero && (
          <Card hero className="items-center gap-4 p-6">
            <View className="h-3 w-24 rounded bg-rule" />
            <View className="h-9 w-44 rounded-lg bg-rule" />
            <View className="h-3 w-full rounded-full bg-rule" />
          </Card>
        )}
        {Array.from({length: rows}, (_, row) => (
          <Card key={row} className="h-16 flex-row items-center gap-3 px-3">
            <View className="h-10 w-10 rounded-card bg-rule" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded bg-rule" />
              <View className="h-2.5 w-2/5 rounded bg-rule" />
            </View>
            <View className="h-4 w-14 rounded bg-rule" />
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}
