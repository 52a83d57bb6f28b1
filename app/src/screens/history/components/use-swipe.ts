import {useEffect, useLayoutEffect} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

// Two squares and their gaps.
const OPEN_X = -136;
const SETTLE = {duration: 180};
// A flick counts for where it would be this many seconds later.
const FLICK_SECONDS = 0.1;

interface Swipe {
  /** What the row shows. The list reuses rows for other entries. */
  id: string;
  open: boolean;
  onChange: (id: string, open: boolean) => void;
}

/** Slides a row to the left. The library's Swipeable needs three gestures a row, and setting them up slows the list. */
export function useSwipe({id, open, onChange}: Swipe) {
  const x = useSharedValue(0);

  const gesture = usePanGesture({
    activeOffsetX: [-12, 12],
    failOffsetY: [-12, 12],
    onActivate: () => scheduleOnRN(onChange, id, true),
    onUpdate: ({changeX}) => x.set(clamp(x.get() + changeX, OPEN_X, 0)),
    onDeactivate: ({velocityX}) => {
      const opens = x.get() + velocityX * FLICK_SECONDS < OPEN_X / 2;
      x.set(
        withTiming(opens ? OPEN_X : 0, SETTLE, finished => {
          if (finished && !opens) {
            scheduleOnRN(onChange, id, false);
          }
        }),
      );
    },
  });

  useEffect(
    () => (open ? () => x.set(withTiming(0, SETTLE)) : undefined),
    [open, x],
  );

  // The next entry must not arrive with Delete showing.
  useLayoutEffect(
    () => () => {
      x.set(0);
      onChange(id, false);
    },
    [id, onChange, x],
  );

  const style = useAnimatedStyle(() => ({transform: [{translateX: x.get()}]}));
  return {gesture, style, isAside: () => open || x.get() !== 0};
}
