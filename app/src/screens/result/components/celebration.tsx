import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import {Icon, type IconName} from '../../../components/icon';
import {usePalette} from '../../../context/palette.context';

const SCRAPS = 16;

function Scrap({place, burst}: {place: number; burst: SharedValue<number>}) {
  // The first category colour is grey.
  const backgroundColor = usePalette().categories[place + 1];
  const angle = ((place + 0.5) / SCRAPS) * 2 * Math.PI;
  const reach = place % 2 === 0 ? 1 : 0.8;
  const flight = useAnimatedStyle(() => ({
    transform: [
      {translateX: Math.cos(angle) * 112 * reach * burst.get()},
      {translateY: Math.sin(angle) * 66 * reach * burst.get()},
      {rotate: `${place * 67 * burst.get()}deg`},
    ],
  }));
  return (
    <Animated.View
      style={[
        place % 3 === 0 ? styles.dot : styles.strip,
        {backgroundColor},
        flight,
      ]}
    />
  );
}

/** A medal that springs up in a burst of confetti. With reduced motion it is simply there. */
export function Celebration({icon}: {icon: IconName}) {
  const burst = useSharedValue(0);
  const pop = useAnimatedStyle(() => ({transform: [{scale: burst.get()}]}));

  useEffect(
    () => burst.set(withSpring(1, {duration: 700, dampingRatio: 0.55})),
    [burst],
  );

  return (
    <View aria-hidden className="h-36 w-full items-center justify-center">
      {Array.from({length: SCRAPS}, (_, place) => (
        <Scrap key={place} place={place} burst={burst} />
      ))}
      <Animated.View style={pop}>
        <View className="rounded-full bg-accent/20 p-2">
          <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-accent">
            <Icon name={icon} tone="white" size={38} />
          </View>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {position: 'absolute', width: 8, height: 8, borderRadius: 4},
  strip: {position: 'absolute', width: 12, height: 5, borderRadius: 2},
});
